import type {Unchecked} from '../../../types/definition';
import {defineCalculator} from '../../engine/defineCalculator';
import {broken, needs, note, roughly} from '../../engine/definition';
import {amount, choice, optional, size} from '../../engine/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {
  axleChoice,
  isKnown,
  knownRate,
  knownSection,
  rateChange,
  rateNames,
  shearModulus,
  USUAL,
} from '../commonFields';
import {drawCoil} from './drawing';
import type {CoilSpring} from './formula';
import {meanDiameterOf, solidHeightOf, solveCoil, WIRES_TO_MEAN} from './formula';
import {help} from './help';

const DIAMETERS = [15, 300] as const;
const USUAL_INDEX = [4, 16] as const;

const LEAST_COILS = 0.5;
/** Beyond what the best suspension wire bears without taking a set. */
const HIGH_STRESS_MPA = 1500;

const WAYS = [
  {value: 'outside', label: 'Outside', hint: 'Across the outside of a middle coil'},
  {value: 'mean', label: 'Mean', hint: 'Wire center to wire center'},
  {value: 'inside', label: 'Inside', hint: 'Across the hole, as coilovers are sold'},
] as const;

const STARTS = {
  car: {},
  truck: {wireDiameterMm: 16, coilDiameterMm: 125, activeCoils: 7},
  motorcycle: {wireDiameterMm: 11, coilDiameterMm: 68, activeCoils: 5},
  boat: {wireDiameterMm: 14, coilDiameterMm: 90, activeCoils: 5},
};

const fields = {
  axle: axleChoice(),
  wireDiameterMm: size('Wire diameter', 12, [2.5, 45]),
  diameterAt: choice('Coil measured at', [
    {value: 'mean', label: 'Wire center'},
    {value: 'outside', label: 'Outside'},
    {value: 'inside', label: 'Inside'},
  ]),
  coilDiameterMm: size('Coil diameter', 100, DIAMETERS),
  activeCoils: amount(LEAST_COILS, 50)('Active coils', 8, [1.5, 50], {
    hint: 'Only the turns that are free to move',
  }),
  shearModulusMpa: shearModulus(),
  inactiveCoils: amount(0, 50)('Dead end coils', 2, [0, 8], {standard: true}),
  freeLengthMm: optional(size('Free length', '', [50, 800], {hint: 'End to end, with no load'})),
  cutCoils: optional(
    amount(0, 50)('Coils to cut off', '', [0.1, 5], {aboveMin: true, hint: 'Free turns only'}),
  ),
  knownRateNPerMm: knownRate(USUAL.rateNPerMm, 'The maker’s or a bench rate, before any cut'),
};

const isCut = ({cutCoils}: Unchecked<typeof fields>) => cutCoils !== '';

function check(coil: CoilSpring) {
  if (meanDiameterOf(coil) <= coil.wireDiameterMm + SAME_POINT_MM) {
    const least = coil.wireDiameterMm * (1 - WIRES_TO_MEAN[coil.diameterAt]);
    return broken('coilDiameterMm', 'Must be more than {0} to leave room for this wire', least);
  }
  const mostCut = coil.activeCoils - LEAST_COILS;
  if (coil.cutCoils !== '' && coil.cutCoils > mostCut + 1e-9) {
    return broken('cutCoils', 'Must be at most {0}, to leave half a coil', mostCut);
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
const CUT = 'With the cut';

export const coilSpring = defineCalculator(fields, {
  id: 'coilSpring',
  title: 'Coil spring',
  summary: 'Rate from wire, coil diameter and turns',
  group: 'Springs & bars',
  end: {part: 'coil springs'},
  prepare: check,
  solve: solveCoil,
  results: {
    rateNPerMm: {
      label: 'Spring rate',
      quantity: 'rate',
      usual: USUAL.rateNPerMm,
      offers: 'springRate',
      solveBy: ['cutCoils', 'wireDiameterMm', 'activeCoils'],
    },
    rateChangePct: {...rateChange, group: CUT, solveBy: ['cutCoils']},
    rateBeforeNPerMm: {label: 'Rate before', quantity: 'rate', usual: USUAL.rateNPerMm, group: CUT},
    cutLengthMm: {
      label: 'Free length after the cut',
      quantity: 'length',
      usual: [30, 800],
      group: CUT,
      missing: 'Needs the free length',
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
      quantity: 'stress',
      usual: USUAL.stressMpa,
      group,
    },
  },
  sections: {
    part: {
      title: 'The spring',
      keys: ['wireDiameterMm', 'coilDiameterMm', 'activeCoils', 'shearModulusMpa'],
      readout: () => ['rateNPerMm'],
    },
    bind: {
      title: 'When does it bind?',
      keys: ['freeLengthMm', 'inactiveCoils'],
      readout: () => ['travelToSolidMm', 'loadAtSolidN'],
      needs: ({freeLengthMm}) => freeLengthMm === '' && needs('freeLengthMm', 'the free length'),
    },
    cut: {
      title: 'What if I cut it?',
      keys: ['cutCoils'],
      readout: () => ['rateNPerMm', 'rateChangePct'],
      needs: coil => !isCut(coil) && needs('cutCoils', 'the coils to cut off'),
    },
    known: knownSection,
  },
  either: [
    {
      label: 'Coil diameter',
      by: 'diameterAt',
      ways: WAYS.map(way => ({
        ...way,
        key: 'coilDiameterMm',
        across: way.value,
        drawnAs: `${way.value}DiameterMm`,
      })),
      read: (_, {results}) => ({
        outside: results.outsideDiameterMm,
        mean: results.meanDiameterMm,
        inside: results.insideDiameterMm,
      }),
    },
  ],
  adapt: {
    coilDiameterMm: WAYS.map(({value, label}) => ({
      when: ({diameterAt}) => diameterAt === value,
      label: `${label} diameter`,
      across: value,
      help: help.coilDiameterMm,
    })),
    rateNPerMm: rateNames(isCut),
  },
  held: coil =>
    isKnown(coil) ? ['wireDiameterMm', 'coilDiameterMm', 'activeCoils', 'shearModulusMpa'] : [],
  describe: (coil, say) =>
    `${say('wireDiameterMm')} wire, ${say('coilDiameterMm')} ${coil.diameterAt}, ${say('activeCoils')} coils` +
    (isCut(coil) ? `, less ${say('cutCoils')} cut off` : ''),
  examples: (_, vehicleType) => STARTS[vehicleType],
  notes: (_, model) => [
    model && indexNote(model.results.springIndex),
    (model?.results.stressAtSolidMpa ?? 0) > HIGH_STRESS_MPA &&
      note(
        'stressAtSolidMpa',
        'As a rule of thumb, over {0} the spring loses height before it binds. Check the free length and the coils',
        roughly(HIGH_STRESS_MPA),
      ),
  ],
  graphs: (coil, question) => {
    const {wireDiameterMm: wire, activeCoils, freeLengthMm} = coil;
    if (question === 'bind' && freeLengthMm !== '') {
      const lengths = {min: (solidHeightOf(coil) + freeLengthMm) / 2, max: 1.3 * freeLengthMm};
      return [
        {label: 'By free length', result: 'travelToSolidMm', variable: 'freeLengthMm', ...lengths},
      ];
    }
    const result = 'rateNPerMm';
    const most = Math.min(3, activeCoils / 2);
    return question === 'cut' || isKnown(coil)
      ? [{label: 'By coils cut off', result, variable: 'cutCoils', min: most / 12, max: most}]
      : [
          {
            label: 'By wire diameter',
            result,
            variable: 'wireDiameterMm',
            min: 0.75 * wire,
            max: 1.25 * wire,
          },
        ];
  },
  draw: drawCoil,
  help,
});
