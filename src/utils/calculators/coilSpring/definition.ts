import {defineCalculator} from '../../engine/defineCalculator';
import {broken, note} from '../../engine/definition';
import {amount, choice, MORE, optional, size} from '../../engine/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {shearModulus, USUAL} from '../commonFields';
import {drawCoil} from './drawing';
import type {CoilSpring} from './formula';
import {meanDiameterOf, solidHeightOf, solveCoil, WIRES_TO_MEAN} from './formula';
import {help} from './help';

const DIAMETERS = [15, 300] as const;
const USUAL_INDEX = [4, 16] as const;

const MEASURED = {
  mean: {label: 'Mean diameter', hint: 'Wire center to wire center'},
  outside: {label: 'Outside diameter', hint: 'Across the outside of a middle coil'},
  inside: {label: 'Inside diameter', hint: 'Across the hole, as coilovers are sold'},
};

const STARTS = {
  car: {},
  truck: {wireDiameterMm: 16, coilDiameterMm: 125, activeCoils: 7},
  motorcycle: {wireDiameterMm: 11, coilDiameterMm: 68, activeCoils: 5},
  boat: {wireDiameterMm: 14, coilDiameterMm: 90, activeCoils: 5},
};

const fields = {
  wireDiameterMm: size('Wire diameter', 12, [2.5, 45]),
  diameterAt: choice('Coil measured at', [
    {value: 'mean', label: 'Wire center'},
    {value: 'outside', label: 'Outside'},
    {value: 'inside', label: 'Inside'},
  ]),
  coilDiameterMm: size('Coil diameter', 100, DIAMETERS),
  activeCoils: amount(0.5, 50)('Active coils', 8, [1.5, 50], {
    hint: 'Only the turns that are free to move',
  }),
  shearModulusMpa: shearModulus(),
  inactiveCoils: amount(0, 50)('Dead end coils', 2, [0, 8], {fold: MORE, standard: true}),
  freeLengthMm: optional(
    size('Free length', '', [50, 800], {
      fold: MORE,
      hint: 'Adds travel, load and stress at coil bind',
    }),
  ),
};

function check(coil: CoilSpring) {
  if (meanDiameterOf(coil) <= coil.wireDiameterMm + SAME_POINT_MM) {
    const least = coil.wireDiameterMm * (1 - WIRES_TO_MEAN[coil.diameterAt]);
    return broken('coilDiameterMm', 'Must be more than {0} to leave room for this wire', least);
  }
  const solid = solidHeightOf(coil);
  return coil.freeLengthMm !== '' && coil.freeLengthMm <= solid + SAME_POINT_MM
    ? broken('freeLengthMm', 'Must be more than the solid height, {0}', solid)
    : undefined;
}

function indexNote(index: number) {
  const [least, most] = USUAL_INDEX;
  const side = index < least ? `under ${least}` : `over ${most}`;
  const message = `The spring index is ${side}, which is unusual. Check both diameters and their units`;
  return (index < least || index > most) && note('coilDiameterMm', message);
}

const diameter = (label: string) =>
  ({label, quantity: 'length', usual: DIAMETERS, group: 'Diameters'}) as const;
const group = 'At coil bind';

export const coilSpring = defineCalculator(fields, {
  id: 'coilSpring',
  title: 'Coil spring',
  summary: 'Rate from wire, coil diameter and turns',
  group: 'Springs & bars',
  prepare: check,
  solve: solveCoil,
  results: {
    rateNPerMm: {
      label: 'Spring rate',
      quantity: 'rate',
      usual: USUAL.rateNPerMm,
      offers: 'springRate',
      solveBy: ['wireDiameterMm', 'activeCoils'],
    },
    outsideDiameterMm: diameter('Outside diameter'),
    meanDiameterMm: diameter('Mean diameter'),
    insideDiameterMm: diameter('Inside diameter'),
    springIndex: {
      label: 'Spring index',
      quantity: 'number',
      usual: USUAL_INDEX,
      group: 'Diameters',
    },
    solidHeightMm: {label: 'Solid height', quantity: 'length', usual: [15, 500], group},
    travelToSolidMm: {label: 'Travel to solid', quantity: 'length', usual: [15, 600], group},
    loadAtSolidN: {label: 'Load at solid', quantity: 'force', usual: [100, 150_000], group},
    stressAtSolidMpa: {
      label: 'Stress at solid',
      quantity: 'modulus',
      usual: USUAL.stressMpa,
      group,
    },
  },
  adapt: {coilDiameterMm: ({diameterAt}) => MEASURED[diameterAt]},
  examples: (_, vehicleType = 'car') => STARTS[vehicleType],
  notes: (_, model) => [model && indexNote(model.results.springIndex)],
  graphs: ({wireDiameterMm}) => [
    {
      label: 'By wire diameter',
      result: 'rateNPerMm',
      variable: 'wireDiameterMm',
      min: 0.75 * wireDiameterMm,
      max: 1.25 * wireDiameterMm,
    },
  ],
  draw: drawCoil,
  help,
});
