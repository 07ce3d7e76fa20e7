import type {Inputs} from '../../../types/field';
import {defineCalculator} from '../../engine/defineCalculator';
import {broken, NO_ISSUES} from '../../engine/definition';
import {amount, choice, optional, size} from '../../engine/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {shearModulus} from '../commonFields';
import type {CoilSpring} from './formula';
import {coilSpringResults, meanDiameterOf, solidHeightOf, WIRES_TO_MEAN} from './formula';
import {help} from './help';

const withFreeLength = (values: Inputs) => values.freeLengthMm !== '';

function check(coil: CoilSpring) {
  if (meanDiameterOf(coil) <= coil.wireDiameterMm + SAME_POINT_MM) {
    const least = coil.wireDiameterMm * (1 - WIRES_TO_MEAN[coil.diameterAt]);
    return broken('coilDiameterMm', 'Must be more than {0} to leave room for this wire', least);
  }
  const solid = solidHeightOf(coil);
  return coil.freeLengthMm !== '' && coil.freeLengthMm <= solid + SAME_POINT_MM
    ? broken('freeLengthMm', 'Must be more than the solid height, {0}', solid)
    : NO_ISSUES;
}

function notes(coil: CoilSpring) {
  const index = meanDiameterOf(coil) / coil.wireDiameterMm;
  if (index >= 4 && index <= 16) return NO_ISSUES;
  const side = index < 4 ? 'under 4' : 'over 16';
  return broken(
    'coilDiameterMm',
    `The spring index is ${side}, which is unusual. Check both diameters and their units`,
  );
}

export const coilSpring = defineCalculator({
  id: 'coilSpring',
  title: 'Coil spring',
  summary: 'Rate from wire, coil diameter and turns',
  group: 'Springs & bars',
  fields: {
    wireDiameterMm: size('Wire diameter', 12),
    diameterAt: choice('Coil measured at', [
      {value: 'mean', label: 'Wire center'},
      {value: 'outside', label: 'Outside'},
      {value: 'inside', label: 'Inside'},
    ]),
    coilDiameterMm: size('Coil diameter', 100),
    activeCoils: amount(0.5, 50)('Active coils', 8, {hint: 'Only the turns that are free to move'}),
    shearModulusMpa: shearModulus,
    inactiveCoils: amount(0, 50)('Dead end coils', 2, {more: true}),
    freeLengthMm: optional(
      size('Free length', '', {more: true, hint: 'Adds travel, load and stress at coil bind'}),
    ),
  },
  results: {
    rateNPerMm: {label: 'Spring rate', quantity: 'rate'},
    meanDiameterMm: {label: 'Mean coil diameter', quantity: 'length'},
    springIndex: {label: 'Spring index', quantity: 'number'},
    solidHeightMm: {label: 'Solid height', quantity: 'length'},
    travelToSolidMm: {label: 'Travel to solid', quantity: 'length', shown: withFreeLength},
    loadAtSolidN: {label: 'Load at solid', quantity: 'force', shown: withFreeLength},
    stressAtSolidMpa: {label: 'Stress at solid', quantity: 'modulus', shown: withFreeLength},
  },
  check,
  formula: coilSpringResults,
  notes,
  graphs: ({wireDiameterMm}) => [
    {
      label: 'By wire diameter',
      result: 'rateNPerMm',
      variable: 'wireDiameterMm',
      min: 0.75 * wireDiameterMm,
      max: 1.25 * wireDiameterMm,
    },
  ],
  help,
});
