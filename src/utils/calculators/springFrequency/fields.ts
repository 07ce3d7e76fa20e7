import type {Shown, Unchecked} from '../../../types/definition';
import type {VehicleType} from '../../../types/field';
import {angle, choice, count, mass, optional, rate, size, sizeOrZero} from '../../engine/fields';
import {motionRatio, track, USUAL} from '../commonFields';
import {loadExamples, twoDigits} from '../load/examples';
import {loadFields, loadShown, MASS_FROM, USUAL_CORNER_KG} from '../load/fields';

export const USUAL_SAG_MM = [3, 400] as const;

export const fields = {
  springRateNPerMm: rate('Spring rate', 50, USUAL.rateNPerMm, {
    hint: 'Of one spring',
    accepts: 'springRate',
  }),
  ratioFrom: choice('Motion ratio from', [
    {value: 'measured', label: 'Known'},
    {value: 'arm', label: 'Arms'},
    {value: 'solidAxle', label: 'Solid axle', fits: ['car', 'truck', 'boat']},
    {value: 'fork', label: 'Fork', fits: ['motorcycle']},
  ]),
  motionRatio: motionRatio('Spring', 0.8, {accepts: 'motionRatio', includes: ['springAngleDeg']}),
  springArmMm: size('Pivot to spring', 280, [50, 1200], {
    hint: 'Along the arm, to the spring’s mount',
  }),
  wheelArmMm: size('Pivot to wheel', 380, [120, 1500], {
    hint: 'To the ball joint, or to the axle of a swingarm',
  }),
  springSpacingMm: size('Spring spacing', 1000, [300, 2400], {
    hint: 'Between the left and right springs',
  }),
  rakeDeg: angle('Rake', 25, [0, 50], {hint: 'The fork’s lean from vertical'}),
  springAngleDeg: angle('Spring lean', 0, [-60, 60], {
    standard: true,
    hint: 'From the way that its mount travels',
  }),
  springsPerWheel: count(1, 4)('Springs per wheel', 1, [1, 4], {
    standard: true,
    hint: 'Twin shocks and most forks have 2',
  }),
  preloadMm: sizeOrZero('Preload', 0, [0, 250], {
    standard: true,
    hint: 'Spring compression with the wheel hanging',
  }),
  massFrom: choice('Mass known from', [...MASS_FROM, {value: 'sag', label: 'Sag'}]),
  sprungCornerMassKg: mass('Sprung corner mass', 300, USUAL_CORNER_KG, {
    hint: 'The scale reading, less the unsprung mass',
  }),
  ...loadFields('front'),
  measuredSagMm: size('Measured sag', 80, USUAL_SAG_MM, {
    hint: 'From the wheel hanging to fully loaded, on the spring and preload above',
  }),
  measuredFreeSagMm: optional(
    size('Measured free sag', '', [1, 300], {hint: 'The same without the rider or the load'}),
  ),
  bumpTravelMm: optional(
    size('Bump travel', '', [15, 400], {
      hint: 'From ride height to the bump stop. Gives the travel to order',
    }),
  ),
  targetSagMm: optional(
    size('Target sag', '', USUAL_SAG_MM, {
      hint: 'Fully loaded: usually a quarter to a third of the wheel’s travel',
    }),
  ),
  targetFreeSagMm: optional(
    sizeOrZero('Target free sag', '', [0, 300], {
      hint: 'Without the added load: usually a tenth to a fifth of the wheel’s travel',
    }),
  ),
  trackMm: optional({...track, hint: 'Between tire centers. Adds the roll stiffness'}),
  secondSpringNPerMm: optional(
    rate('Second spring', '', USUAL.rateNPerMm, {
      hint: 'Stacked on the first, end to end',
      accepts: 'springRate',
    }),
  ),
  tireRateNPerMm: optional(
    rate('Tire rate', '', USUAL.tireNPerMm, {hint: 'Adds the ride rate and ride frequency'}),
  ),
};

export type Typed = Unchecked<typeof fields>;

const isArm = ({ratioFrom}: Typed) => ratioFrom === 'arm';
const isMeasured = ({ratioFrom}: Typed) => ratioFrom === 'measured';
export const isFork = ({ratioFrom}: Pick<Typed, 'ratioFrom'>) => ratioFrom === 'fork';

export const isWeighedBySag = ({massFrom}: Typed) => massFrom === 'sag';
export const hasAdded = (corner: Typed) =>
  corner.addedLoadKg !== '' || corner.measuredFreeSagMm !== '';

export const shown: Shown<typeof fields> = {
  ...loadShown,
  motionRatio: isMeasured,
  springArmMm: isArm,
  wheelArmMm: isArm,
  springSpacingMm: ({ratioFrom}) => ratioFrom === 'solidAxle',
  rakeDeg: isFork,
  springAngleDeg: corner => !isFork(corner),
  sprungCornerMassKg: ({massFrom}) => massFrom === 'corner',
  addedLoadKg: corner => !isWeighedBySag(corner),
  measuredSagMm: isWeighedBySag,
  measuredFreeSagMm: isWeighedBySag,
  targetFreeSagMm: corner => corner.targetSagMm !== '' && hasAdded(corner),
  trackMm: corner => (isArm(corner) || isMeasured(corner)) && corner.wheelsOnAxle !== 1,
};

// Model-written.
const FORK = {springRateNPerMm: 9, springsPerWheel: 2, preloadMm: 15, measuredSagMm: 40};
const SPRINGS = {
  car: {springRateNPerMm: 50},
  truck: {springRateNPerMm: 110, motionRatio: 0.65, wheelArmMm: 430, springSpacingMm: 1100},
  motorcycle: {
    springRateNPerMm: 90,
    motionRatio: 0.5,
    preloadMm: 10,
    wheelArmMm: 580,
    measuredSagMm: 35,
  },
  boat: {springRateNPerMm: 110, springSpacingMm: 1300},
};

/** The spring suits the wheel's load. The track starts empty, so no sample is in the roll stiffness. */
export function examples(corner: Typed, vehicleType: VehicleType, known: Partial<Typed>) {
  const load = loadExamples(corner, vehicleType, known);
  const spring = isFork(corner) ? FORK : SPRINGS[vehicleType];
  const isBikeFront = vehicleType === 'motorcycle' && corner.axle === 'front';
  return {
    ...load.examples,
    ...spring,
    springRateNPerMm: twoDigits(load.burden * spring.springRateNPerMm),
    ratioFrom: isBikeFront ? 'fork' : vehicleType === 'boat' ? 'solidAxle' : 'measured',
    sprungCornerMassKg: load.cornerKg,
    trackMm: '',
  } as const;
}
