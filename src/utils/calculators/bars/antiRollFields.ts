import type {Adaptations, Shown, Unchecked} from '../../../types/definition';
import type {End, VehicleType} from '../../../types/field';
import {choice, coordinate, optional, rate, size, torsionalRate} from '../../engine/fields';
import {otherEnd} from '../../form/entries';
import {END_NAMES} from '../../vehicles/names';
import {
  cgHeight,
  elasticModulus,
  knownRate,
  motionRatio,
  shearModulus,
  track,
  USUAL,
} from '../commonFields';
import {vehicleExamples} from '../load/examples';
import {vehicleMassFields} from '../load/fields';
import {positiveOr} from '../positiveOr';
import {barFields, barShown, BORE_EXAMPLES} from './bar';

const springRoll = (initial: number, end: End) =>
  torsionalRate(`${END_NAMES[end]} springs`, initial, USUAL.springRollNmPerDeg, {
    accepts: 'springRoll',
    end,
    hint: 'Their roll stiffness, from Rates and frequency',
  });

const rollCenter = (initial: number, end: End) =>
  coordinate(`${END_NAMES[end]} roll center`, initial, USUAL.rollCenterMm, {
    accepts: 'rollCenter',
    end,
    hint: 'Its height, from Strut or Wishbone',
  });

export const fields = {
  construction: choice(
    'Arms',
    [
      {value: 'bent', label: 'Bent from the bar'},
      {value: 'separate', label: 'Separate'},
    ],
    {default: 'separate'},
  ),
  ...barFields({outer: 22, inner: 16, wall: 3, arm: 250}),
  knownRateNPerMm: knownRate(USUAL.rateNPerMm, 'At the arm’s end, or 0 if there is no bar now', {
    aboveMin: false,
  }),
  bendingArmLengthMm: size('Length along the arm', '', [40, 1100], {
    hint: 'From the bend to the link, following the arm',
  }),
  bushSpacingMm: optional(
    size('Bush spacing', '', [120, 2400], {hint: 'Between the two chassis bushes'}),
  ),
  motionRatio: motionRatio('Arm end', 0.7),
  shearModulusMpa: shearModulus(),
  elasticModulusMpa: elasticModulus(),
  balance: choice('Balance with the springs', [
    {value: 'off', label: 'Off'},
    {value: 'on', label: 'On'},
  ]),
  trackMm: track,
  frontSpringRollNmPerDeg: springRoll(620, 'front'),
  rearSpringRollNmPerDeg: springRoll(480, 'rear'),
  otherBarNmPerDeg: torsionalRate('Other bar', 150, USUAL.barRollNmPerDeg, {
    aboveMin: false,
    accepts: 'barRoll',
    end: 'other',
    hint: 'Its roll stiffness, or 0 if there is none',
  }),
  ...vehicleMassFields,
  cgHeightMm: cgHeight,
  frontRollCenterMm: rollCenter(60, 'front'),
  rearRollCenterMm: rollCenter(120, 'rear'),
  tireRateNPerMm: optional(
    rate('Tire rate', '', USUAL.tireNPerMm, {hint: 'Of one tire. Empty means rigid'}),
  ),
  otherTrackMm: {...track, label: 'Other track', end: 'other'} as const,
};

export type Typed = Unchecked<typeof fields>;

export const isBent = ({construction}: Typed) => construction === 'bent';
export const isBalanced = ({balance}: Typed) => balance === 'on';

export const shown = {
  ...barShown,
  bendingArmLengthMm: isBent,
  elasticModulusMpa: bar => isBent(bar) || bar.bushSpacingMm !== '',
  frontSpringRollNmPerDeg: isBalanced,
  rearSpringRollNmPerDeg: isBalanced,
  otherBarNmPerDeg: isBalanced,
  massKg: isBalanced,
  frontWeightPct: isBalanced,
  unsprungMassKg: isBalanced,
  cgHeightMm: isBalanced,
  frontRollCenterMm: isBalanced,
  rearRollCenterMm: isBalanced,
  tireRateNPerMm: isBalanced,
  otherTrackMm: bar => bar.tireRateNPerMm !== '',
} satisfies Shown<typeof fields>;

const ENDS = ['front', 'rear'] as const;

/** Names a box after its end, while the balance says which that is. */
const atEnd = (whose: (barEnd: End) => End, thing: string, explain: (end: End) => string) =>
  ENDS.map(barEnd => ({
    when: (bar: Typed) => isBalanced(bar) && bar.axle === barEnd,
    label: `${END_NAMES[whose(barEnd)]} ${thing}`,
    meaning: whose(barEnd),
    help: {meaning: explain(whose(barEnd))},
  }));

const trackMeaning = (end: End) =>
  `The distance between the centers of the two ${end} tires, at the ground.`;

export const adapt = {
  trackMm: atEnd(end => end, 'track', trackMeaning),
  otherTrackMm: atEnd(otherEnd, 'track', trackMeaning),
  otherBarNmPerDeg: atEnd(
    otherEnd,
    'bar',
    end =>
      `The roll stiffness of the ${end} bar, or 0 if there is none. Work that bar out here and save it, and this box can take its figure.`,
  ),
} satisfies Adaptations<typeof fields>;

/** Model-written. `roll` is about what one end's springs give. A motorcycle's is for a sidecar. */
const STARTS = {
  car: {bar: 22, arm: 250, trackMm: 1500, roll: 620, cg: 500, center: 60, tire: 200},
  truck: {bar: 32, arm: 300, trackMm: 1700, roll: 1100, cg: 750, center: 120, tire: 350},
  motorcycle: {bar: 14, arm: 180, trackMm: 1100, roll: 220, cg: 600, center: 50, tire: 150},
  boat: {bar: 22, arm: 250, trackMm: 1700, roll: 1600, cg: 900, center: 120, tire: 300},
};

export function examples(_: Typed, vehicleType: VehicleType, known: Partial<Typed>) {
  const start = STARTS[vehicleType];
  const {massKg, frontWeightPct, unsprungKg, weight} = vehicleExamples(vehicleType, known);
  const lighterKg = (massKg * Math.min(frontWeightPct, 100 - frontWeightPct)) / 200;
  const roll = (share: number) => Number((share * weight * start.roll).toPrecision(2));
  const trackMm = positiveOr(known.trackMm, start.trackMm);
  return {
    ...BORE_EXAMPLES,
    construction: 'bent',
    axle: vehicleType === 'boat' ? 'rear' : 'front',
    outerDiameterMm: start.bar,
    lengthMm: 50 * Math.ceil((0.6 * trackMm) / 50),
    armLengthMm: start.arm,
    bendingArmLengthMm: {of: 'armLengthMm', share: 1.12},
    bushSpacingMm: {of: 'lengthMm', share: 0.8},
    trackMm,
    otherTrackMm: {of: 'trackMm', share: 1},
    frontSpringRollNmPerDeg: roll(1),
    rearSpringRollNmPerDeg: roll(0.78),
    otherBarNmPerDeg: roll(0.24),
    massKg,
    frontWeightPct,
    unsprungMassKg: unsprungKg(lighterKg),
    cgHeightMm: start.cg,
    frontRollCenterMm: start.center,
    rearRollCenterMm: 2 * start.center,
    tireRateNPerMm: start.tire,
  } as const;
}
