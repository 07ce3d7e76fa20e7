import {defineCalculator} from '../../engine/defineCalculator';
import {allBroken, broken, note} from '../../engine/definition';
import {SAME_POINT_MM} from '../../geometry/plane';
import {isKnown, knownSection, rateNames, USUAL} from '../commonFields';
import {checkUnsprung} from '../load/checks';
import {adapt, examples, fields, isBalanced, isBent, shown} from './antiRollFields';
import {wheelMassesKg} from './balance';
import {
  BAR_SIZES,
  barNotes,
  barRate,
  barTorque,
  bore,
  BY_BAR,
  byDiameter,
  checkBar,
  describeBar,
  isSwapped,
  swapResults,
  swapSection,
  torsionalRateResult,
} from './bar';
import {drawAntiRollBar} from './drawing';
import type {AntiRollBar, AntiRollModel} from './formula';
import {linkOffsetMm, solveAntiRollBar} from './formula';
import {antiRollBarHelp} from './help';

function check(bar: AntiRollBar) {
  const {bendingArmLengthMm: bent, bushSpacingMm: bushes, armLengthMm, lengthMm} = bar;
  return allBroken([
    checkBar(bar),
    bent !== '' && bent < armLengthMm - SAME_POINT_MM
      ? broken('bendingArmLengthMm', 'Must be at least the arm length, {0}', armLengthMm)
      : undefined,
    bushes !== '' && bushes > lengthMm + SAME_POINT_MM
      ? broken('bushSpacingMm', 'Must be at most the length that twists, {0}', lengthMm)
      : undefined,
    checkUnsprung(bar.unsprungMassKg, Math.min(...wheelMassesKg(bar))),
  ]);
}

function notes(bar: AntiRollBar, model: AntiRollModel | undefined) {
  const linksMm = 2 * linkOffsetMm(bar);
  return [
    ...barNotes(bar),
    linksMm > bar.trackMm &&
      note(
        bar.lengthMm > bar.trackMm ? 'lengthMm' : 'bendingArmLengthMm',
        'The links would be {0} apart, which is outside the track of {1}',
        linksMm,
        bar.trackMm,
      ),
    (model?.results.rollAxisHeightMm ?? -Infinity) >= bar.cgHeightMm &&
      note('cgHeightMm', 'This is below the roll axis, so the body would lean into a turn'),
  ];
}

const SHAPE = [...BAR_SIZES, 'bendingArmLengthMm', 'bushSpacingMm'] as const;
const inBalance = {group: 'Balance', solveBy: BY_BAR};

export const antiRollBar = defineCalculator(fields, {
  id: 'antiRollBar',
  title: 'Anti-roll bar',
  summary: 'Rate of a sway bar, and the front to rear balance',
  group: 'Springs & bars',
  end: {part: 'anti-roll bar'},
  prepare: check,
  solve: solveAntiRollBar,
  results: {
    rateNPerMm: barRate('Rate at the arm end'),
    rateTwistNPerMm: barRate('By twist alone'),
    rollStiffnessNmPerDeg: {
      ...barTorque('Roll stiffness', USUAL.barRollNmPerDeg),
      offers: 'barRoll',
    },
    rollWheelRateNPerMm: barRate('Wheel rate in roll'),
    wheelRateNPerMm: barRate('Wheel rate, one wheel moving'),
    torsionalRateNmPerDeg: torsionalRateResult,
    ...swapResults,
    frontRollSharePct: {label: 'Front share', quantity: 'percent', usual: [15, 90], ...inBalance},
    rollGradientDegPerG: {
      label: 'Roll per g',
      quantity: 'rollGradient',
      usual: [0.1, 15],
      missing: 'The springs and bars are too soft to hold the body upright',
      ...inBalance,
    },
    totalRollNmPerDeg: {
      ...barTorque('Total roll stiffness', USUAL.springRollNmPerDeg),
      group: 'Balance',
    },
    sprungMassKg: {label: 'Sprung mass', quantity: 'mass', usual: USUAL.massKg, group: 'Balance'},
    rollAxisHeightMm: {
      label: 'Roll axis height',
      quantity: 'length',
      usual: USUAL.rollCenterMm,
      signed: true,
      group: 'Balance',
    },
  },
  shown,
  defaults: {otherTrackMm: ({trackMm}) => Number(trackMm)},
  sections: {
    part: {
      title: 'The bar',
      keys: ['construction', 'section', ...SHAPE, 'motionRatio', 'shearModulusMpa'],
      readout: bar => ['rateNPerMm', isBent(bar) && !isKnown(bar) && 'rateTwistNPerMm'],
    },
    balance: {
      title: 'What does it do to roll?',
      keys: bar => [
        isBalanced(bar) && 'axle',
        'frontSpringRollNmPerDeg',
        'rearSpringRollNmPerDeg',
        'otherBarNmPerDeg',
        'tireRateNPerMm',
        'trackMm',
        'otherTrackMm',
        'massKg',
        'frontWeightPct',
        'unsprungMassKg',
        'cgHeightMm',
        'frontRollCenterMm',
        'rearRollCenterMm',
      ],
      readout: () => ['frontRollSharePct', 'rollGradientDegPerG'],
      opens: {balance: 'on'},
      isAnswered: isBalanced,
    },
    swap: swapSection,
    known: knownSection,
  },
  either: [bore],
  adapt: {...adapt, rateNPerMm: rateNames(isSwapped)},
  held: bar => (isKnown(bar) ? [...SHAPE, 'shearModulusMpa', 'elasticModulusMpa'] : []),
  describe: describeBar,
  examples,
  notes,
  cautions: bar => [
    !isKnown(bar) &&
      !isBent(bar) &&
      'The arms are taken as rigid. A bar bent from one piece is softer, at times by more than half.',
    !isKnown(bar) &&
      bar.bushSpacingMm === '' &&
      'The middle of the bar is taken not to bend. Give the bush spacing to count that.',
  ],
  graphs: (bar, question) => {
    const plain = question === 'swap' && bar.knownRateNPerMm !== 0 ? 'rateChangePct' : 'rateNPerMm';
    return [byDiameter(bar, question, question === 'balance' ? 'frontRollSharePct' : plain)];
  },
  draw: drawAntiRollBar,
  help: antiRollBarHelp,
});
