import type {Unchecked} from '../../../types/definition';
import type {End} from '../../../types/field';
import type {VehicleType} from '../../../types/records';
import {defineCalculator} from '../../engine/defineCalculator';
import {allBroken, broken, note} from '../../engine/definition';
import {choice, coordinate, mass, MORE, optional, size, torsionalRate} from '../../engine/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {
  cgHeight,
  elasticModulus,
  motionRatio,
  shearModulus,
  track,
  trackAxle,
  USUAL,
} from '../commonFields';
import {
  barFields,
  barNotes,
  barRate,
  barShown,
  barTorque,
  torsionalRateResult,
  boreExamples,
  BY_BAR,
  byDiameter,
  checkBore,
} from './bar';
import {drawAntiRollBar} from './drawing';
import type {AntiRollBar} from './formula';
import {linkOffsetMm, solveAntiRollBar} from './formula';
import {antiRollBarHelp} from './help';

const springRoll = (label: string, initial: number, end: End) =>
  torsionalRate(label, initial, USUAL.springRollNmPerDeg, {
    accepts: 'springRoll',
    end,
    hint: 'Their roll stiffness, from Rates and frequency',
  });

const fields = {
  ...barFields({outer: 22, inner: 16, wall: 3, arm: 250}),
  bendingArmLengthMm: optional(
    size('Length along the arm', '', [40, 1100], {
      hint: 'From the bend to the link. Leave empty only for separate, rigid arms',
    }),
  ),
  bushSpacingMm: optional(
    size('Bush spacing', '', [120, 2400], {hint: 'Between the two chassis bushes'}),
  ),
  motionRatio: motionRatio('Arm-end', 0.7),
  shearModulusMpa: shearModulus(),
  elasticModulusMpa: elasticModulus({fold: MORE}),
  balance: choice('Balance with the springs', [
    {value: 'off', label: 'Off'},
    {value: 'on', label: 'On'},
  ]),
  axle: trackAxle,
  trackMm: track,
  frontSpringRollNmPerDeg: springRoll('Front springs', 620, 'front'),
  rearSpringRollNmPerDeg: springRoll('Rear springs', 480, 'rear'),
  otherBarNmPerDeg: torsionalRate('Other bar', 150, USUAL.barRollNmPerDeg, {
    aboveMin: false,
    accepts: 'barRoll',
    hint: 'Its roll stiffness, or 0 if there is none',
  }),
  sprungMassKg: mass('Sprung mass', 1140, USUAL.massKg, {
    hint: 'The whole vehicle, less its wheels and axles',
  }),
  cgHeightMm: cgHeight,
  rollAxisHeightMm: coordinate('Roll axis height', 90, [-200, 1200], {
    hint: 'Under the center of gravity',
  }),
};

type Typed = Unchecked<typeof fields>;

const isBalanced = ({balance}: Typed) => balance === 'on';

/** Model-written. `roll` is about what one end's springs give. A motorcycle's is for a sidecar. */
const STARTS = {
  car: {bar: 22, arm: 250, trackMm: 1500, roll: 620, mass: 1140, cg: 500, axis: 90},
  truck: {bar: 32, arm: 300, trackMm: 1700, roll: 1100, mass: 2000, cg: 750, axis: 300},
  motorcycle: {bar: 14, arm: 180, trackMm: 1100, roll: 220, mass: 260, cg: 600, axis: 100},
  boat: {bar: 22, arm: 250, trackMm: 1700, roll: 1600, mass: 840, cg: 900, axis: 350},
};

function examples(typed: Typed, vehicleType: VehicleType = 'car') {
  const start = STARTS[vehicleType];
  const trackMm = Number(typed.trackMm) > 0 ? Number(typed.trackMm) : start.trackMm;
  return {
    ...boreExamples(typed),
    outerDiameterMm: start.bar,
    lengthMm: 50 * Math.ceil((0.6 * trackMm) / 50),
    armLengthMm: start.arm,
    trackMm: start.trackMm,
    frontSpringRollNmPerDeg: start.roll,
    rearSpringRollNmPerDeg: 10 * Math.round(0.078 * start.roll),
    otherBarNmPerDeg: 10 * Math.round(0.024 * start.roll),
    sprungMassKg: start.mass,
    cgHeightMm: start.cg,
    rollAxisHeightMm: start.axis,
  };
}

function check(bar: AntiRollBar) {
  const {bendingArmLengthMm: bent, bushSpacingMm: bushes, armLengthMm, lengthMm} = bar;
  return allBroken([
    checkBore(bar),
    bent !== '' && bent < armLengthMm - SAME_POINT_MM
      ? broken('bendingArmLengthMm', 'Must be at least the arm length, {0}', armLengthMm)
      : undefined,
    bushes !== '' && bushes > lengthMm + SAME_POINT_MM
      ? broken('bushSpacingMm', 'Must be at most the length that twists, {0}', lengthMm)
      : undefined,
  ]);
}

function notes(bar: AntiRollBar) {
  const linksMm = 2 * linkOffsetMm(bar, bar.bendingArmLengthMm);
  return [
    ...barNotes(bar),
    linksMm > bar.trackMm &&
      note(
        bar.lengthMm > bar.trackMm ? 'lengthMm' : 'bendingArmLengthMm',
        'The links would be {0} apart, which is outside the track of {1}',
        linksMm,
        bar.trackMm,
      ),
    bar.rollAxisHeightMm >= bar.cgHeightMm &&
      note(
        'rollAxisHeightMm',
        'This is above the center of gravity, so the body would lean into a turn',
      ),
  ];
}

const inBalance = {group: 'Balance', solveBy: BY_BAR};

export const antiRollBar = defineCalculator(fields, {
  id: 'antiRollBar',
  title: 'Anti-roll bar',
  summary: 'Rate of a sway bar, and the front to rear balance',
  group: 'Springs & bars',
  prepare: check,
  solve: solveAntiRollBar,
  results: {
    rateNPerMm: barRate('Rate at the arm end'),
    rateBentNPerMm: {
      ...barRate('Most if bent from one piece'),
      bound: {of: 'rateNPerMm', name: 'Bent from one piece, at most'},
    },
    frontRollSharePct: {
      label: 'Front share',
      quantity: 'percent',
      usual: [15, 90],
      pinned: true,
      ...inBalance,
    },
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
    rollStiffnessNmPerDeg: {
      ...barTorque('Roll stiffness', USUAL.barRollNmPerDeg),
      group: 'This bar',
      offers: 'barRoll',
    },
    rollWheelRateNPerMm: {...barRate('Wheel rate in roll'), group: 'This bar'},
    wheelRateNPerMm: {...barRate('Wheel rate, one wheel moving'), group: 'This bar'},
    torsionalRateNmPerDeg: {...torsionalRateResult, group: 'This bar'},
  },
  shown: {
    ...barShown,
    elasticModulusMpa: bar => bar.bendingArmLengthMm !== '' || bar.bushSpacingMm !== '',
    frontSpringRollNmPerDeg: isBalanced,
    rearSpringRollNmPerDeg: isBalanced,
    otherBarNmPerDeg: isBalanced,
    sprungMassKg: isBalanced,
    cgHeightMm: isBalanced,
    rollAxisHeightMm: isBalanced,
  },
  adapt: {
    axle: bar => (isBalanced(bar) ? {vehicleOnly: false, hint: 'Where this bar is'} : undefined),
    otherBarNmPerDeg: ({axle}) =>
      axle === 'front' ? {label: 'Rear bar', end: 'rear'} : {label: 'Front bar', end: 'front'},
  },
  end: ({axle}) => axle,
  examples,
  notes,
  cautions: ({bendingArmLengthMm, bushSpacingMm}) => [
    bendingArmLengthMm === '' &&
      'The arms are taken as rigid. A bar bent from one piece is softer, at times by more than half: give the length along its arm.',
    bendingArmLengthMm !== '' &&
      bushSpacingMm === '' &&
      'The middle of the bar is taken not to bend. Give the bush spacing to count that.',
  ],
  graphs: bar => [
    ...(isBalanced(bar) ? [byDiameter(bar, 'Front share by diameter', 'frontRollSharePct')] : []),
    byDiameter(bar, 'By diameter', 'rateNPerMm'),
  ],
  draw: drawAntiRollBar,
  help: antiRollBarHelp,
});
