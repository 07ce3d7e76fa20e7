import type {Shown, Unchecked} from '../../../types/definition';
import type {VehicleType} from '../../../types/records';
import {
  angle,
  choice,
  count,
  mass,
  MORE,
  optional,
  rate,
  size,
  sizeOrZero,
} from '../../engine/fields';
import {motionRatio, track, USUAL} from '../commonFields';
import {loadExamples} from '../load/examples';
import {
  addedLoadFields,
  loadShown,
  massFromChoice,
  presentLoadFields,
  USUAL_CORNER_KG,
} from '../load/fields';

export const USUAL_SAG_MM = [3, 400] as const;

export const fields = {
  springRateNPerMm: rate('Spring rate', 50, USUAL.rateNPerMm, {
    hint: 'Of one spring',
    accepts: 'springRate',
  }),
  ratioFrom: choice('Motion ratio from', [
    {value: 'measured', label: 'Known'},
    {value: 'arm', label: 'Arm lengths'},
    {value: 'solidAxle', label: 'Solid axle'},
    {value: 'fork', label: 'Fork'},
  ]),
  motionRatio: motionRatio('Spring', 0.8, {accepts: 'motionRatio'}),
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
    fold: MORE,
    standard: true,
    hint: 'Twin shocks and most forks have 2',
  }),
  preloadMm: sizeOrZero('Preload', 0, [0, 250], {
    standard: true,
    hint: 'Spring compression with the wheel hanging',
  }),
  massFrom: massFromChoice('vehicle'),
  sprungCornerMassKg: mass('Sprung corner mass', 300, USUAL_CORNER_KG, {
    hint: 'The scale reading, less the unsprung mass',
  }),
  ...presentLoadFields('front'),
  ...addedLoadFields({fold: MORE}),
  targetSagMm: optional(
    size('Target sag', '', USUAL_SAG_MM, {
      fold: MORE,
      hint: 'Fully loaded. Gives the preload for it',
    }),
  ),
  targetFreeSagMm: optional(
    sizeOrZero('Target free sag', '', [0, 300], {
      fold: MORE,
      hint: 'Without the added load. Gives the spring for both',
    }),
  ),
  trackMm: optional({...track, fold: MORE, hint: 'Between tire centers. Adds the roll stiffness'}),
  secondSpringNPerMm: optional(
    rate('Second spring', '', USUAL.rateNPerMm, {
      fold: MORE,
      hint: 'Stacked on the first, end to end',
      accepts: 'springRate',
    }),
  ),
  tireRateNPerMm: optional(
    rate('Tire rate', '', [40, 3000], {fold: MORE, hint: 'Adds the ride rate and ride frequency'}),
  ),
};

export type Typed = Unchecked<typeof fields>;

const isArm = ({ratioFrom}: Typed) => ratioFrom === 'arm';
const isMeasured = ({ratioFrom}: Typed) => ratioFrom === 'measured';
export const isFork = ({ratioFrom}: Pick<Typed, 'ratioFrom'>) => ratioFrom === 'fork';

export const shown: Shown<typeof fields> = {
  ...loadShown,
  motionRatio: isMeasured,
  springArmMm: isArm,
  wheelArmMm: isArm,
  springSpacingMm: ({ratioFrom}) => ratioFrom === 'solidAxle',
  rakeDeg: isFork,
  springAngleDeg: corner => !isFork(corner),
  sprungCornerMassKg: ({massFrom}) => massFrom === 'corner',
  targetFreeSagMm: ({targetSagMm, addedLoadKg}) => targetSagMm !== '' && addedLoadKg !== '',
  trackMm: corner => (isArm(corner) || isMeasured(corner)) && corner.wheelsOnAxle !== 1,
};

const HEAVIEST_BIKE_KG = 600;

// Model-written.
const FORK = {springRateNPerMm: 9, springsPerWheel: 2, preloadMm: 15};
const SHOCK = {springRateNPerMm: 90, motionRatio: 0.5, preloadMm: 10, wheelArmMm: 580};
const SPRINGS = {
  car: {},
  truck: {springRateNPerMm: 110, motionRatio: 0.65, wheelArmMm: 430, springSpacingMm: 1100},
  motorcycle: SHOCK,
  boat: {springRateNPerMm: 110, springSpacingMm: 1300},
};

/** A Quick calc is a motorcycle's while it has a fork, and stays so once its one wheel has been weighed. */
function typeOf(corner: Typed, known: Partial<Typed>): VehicleType {
  const isWeighed = Number(known.massKg ?? known.axleMassKg) <= HEAVIEST_BIKE_KG;
  return isFork(corner) || (corner.wheelsOnAxle === 1 && isWeighed) ? 'motorcycle' : 'car';
}

/** The track starts empty, so no sample is in the roll stiffness. */
export function examples(
  corner: Typed,
  vehicleType: VehicleType | undefined,
  known: Partial<Typed>,
) {
  const type = vehicleType ?? typeOf(corner, known);
  const load = loadExamples(corner, type, known);
  const isBikeFront = vehicleType === 'motorcycle' && corner.axle === 'front';
  return {
    ...load.examples,
    ...(isFork(corner) ? FORK : SPRINGS[type]),
    ratioFrom: isBikeFront ? 'fork' : type === 'boat' ? 'solidAxle' : 'measured',
    sprungCornerMassKg: load.cornerKg,
    trackMm: '',
  } as const;
}
