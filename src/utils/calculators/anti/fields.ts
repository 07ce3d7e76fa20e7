import type {Values} from '../../../types/definition';
import type {End, Usual} from '../../../types/field';
import {angle, choice, coordinate, count, percent, size} from '../../engine/fields';
import {cgHeight, track, TRAVEL_WORDS, wheelbase} from '../commonFields';

/** The way to the other axle, and its opposite, in the words of someone standing beside this one. */
export const WAYS = {
  front: {toward: 'behind', away: 'ahead of'},
  rear: {toward: 'ahead of', away: 'behind'},
} as const;

const CENTER_X: Usual = [-10_000, 10_000];
const CENTER_Z: Usual = [-1000, 2500];
const AT_AXLE: Usual = [-350, 350];
const ON_CHASSIS: Usual = [-1500, 1800];
const HEIGHT: Usual = [45, 1300];

const OUTBOARD: Usual = [200, 1250];
const INBOARD: Usual = [-500, 1100];

/** A point's three boxes, as the antis name them at this end. */
export function pointAtEnd(end: End) {
  const {toward, away} = WAYS[end];
  const ahead = end === 'front' ? 'Behind the axle' : 'Ahead of the axle';
  return {
    x: (row: string) => ({
      label: `${row}, ${toward} the axle`,
      point: {row, column: ahead},
      hint: `Level, from the wheel center. Negative if it is ${away} the axle`,
    }),
    y: (row: string) => ({
      label: `${row}, from centerline`,
      point: {row, column: 'From the middle'},
    }),
    z: (row: string) => ({label: `${row} height`, point: {row, column: 'Above the ground'}}),
  };
}

function coordinatesAt(end: End) {
  const {x, y, z} = pointAtEnd(end);
  const along = (axis: typeof y) => (row: string, initial: number, usual: Usual) => {
    const {label, ...extras} = axis(row);
    return coordinate(label, initial, usual, extras);
  };
  return {place: along(x), across: along(y), height: along(z)};
}

const pivotSpan = (arm: string, initial: number) =>
  size(`${arm} pivot spacing`, initial, [70, 900], {
    hint: 'Level, fore and aft, from the front pivot to the rear one',
  });

function sideViewFields(end: End) {
  const {place, across, height} = coordinatesAt(end);
  return {
    instantCenterXMm: place('Instant center', 3000, CENTER_X),
    instantCenterZMm: height('Instant center', end === 'front' ? 250 : 400, CENTER_Z),
    armAngleDeg: angle('Side-view angle', 5, [-50, 70]),
    trackMm: track,
    lowerAxleXMm: place('Lower axle bolt', 0, AT_AXLE),
    lowerAxleYMm: across('Lower ball joint', 750, OUTBOARD),
    lowerAxleZMm: height('Lower axle bolt', 200, HEIGHT),
    lowerChassisXMm: place('Lower chassis bolt', 600, ON_CHASSIS),
    lowerChassisZMm: height('Lower chassis bolt', 220, HEIGHT),
    lowerFrontXMm: place('Lower front pivot', 0, [-800, 800]),
    lowerFrontYMm: across('Lower front pivot', 300, INBOARD),
    lowerFrontZMm: height('Lower front pivot', 180, HEIGHT),
    lowerRearYMm: across('Lower rear pivot', 300, INBOARD),
    lowerRearZMm: height('Lower rear pivot', 192, HEIGHT),
    upperAxleXMm: place('Upper axle bolt', 0, AT_AXLE),
    upperAxleYMm: across('Upper ball joint', 750, OUTBOARD),
    upperAxleZMm: height('Upper axle bolt', 450, HEIGHT),
    upperChassisXMm: place('Upper chassis bolt', 400, ON_CHASSIS),
    upperChassisZMm: height('Upper chassis bolt', 420, HEIGHT),
    upperFrontXMm: place('Upper front pivot', 0, [-800, 800]),
    upperFrontYMm: across('Upper front pivot', 300, INBOARD),
    upperFrontZMm: height('Upper front pivot', 420, HEIGHT),
    upperRearYMm: across('Upper rear pivot', 300, INBOARD),
    upperRearZMm: height('Upper rear pivot', 404, HEIGHT),
    strutTopXMm: place('Top mount', 45, AT_AXLE),
    strutTopYMm: across('Top mount', 750, OUTBOARD),
    strutTopZMm: height('Top mount', 790, [250, 1700]),
    lowerPivotSpanMm: pivotSpan('Lower', 340),
    upperPivotSpanMm: pivotSpan('Upper', 240),
    strutLeanDeg: angle('Strut lean rearward', 4, [-25, 25], {
      hint: 'Seen from the side, from upright. Negative if its top leans forward',
    }),
    strutInwardDeg: angle('Strut lean inward', 0, [-10, 30], {
      hint: 'Seen from the front, from upright',
    }),
  };
}

const body = {
  wheelbaseMm: wheelbase,
  cgHeightMm: cgHeight,
  tireRadiusMm: size('Wheel center height', 310, [110, 750]),
};

const ON_FOUR_WHEELS = ['car', 'truck', 'boat'] as const;

const GEOMETRIES = [
  {value: 'instantCenter', label: 'Instant center'},
  {value: 'angle', label: 'Angle'},
  {value: 'wishbones', label: 'Wishbones', fits: ON_FOUR_WHEELS},
  {value: 'strut', label: 'Strut', fits: ON_FOUR_WHEELS},
  {value: 'links', label: 'Four-link'},
] as const;

const travel = {
  travelMm: coordinate('Wheel travel', 0, [-400, 400], {
    hint: 'Bump or lowering is positive. The points stay as you measured them',
    words: TRAVEL_WORDS,
    standard: true,
  }),
};

const brakes = {
  brakes: choice('Brakes', [
    {value: 'outboard', label: 'Outboard'},
    {value: 'inboard', label: 'Inboard'},
  ]),
  frontBrakePct: percent('Front brake bias', 65, [10, 100], {
    hint: 'The front tires’ share of all braking',
  }),
};

const rear = {
  ...body,
  geometry: choice('What you know', [
    ...GEOMETRIES,
    {value: 'torqueArm', label: 'Torque arm', fits: ON_FOUR_WHEELS},
  ]),
  ...sideViewFields('rear'),
  torqueArmXMm: coordinate('Torque arm’s front mount', 1200, [400, 2800], {
    hint: 'Ahead of the axle. Its height does not matter',
  }),
};

export const diveFields = {
  ...brakes,
  ...body,
  geometry: choice('What you know', GEOMETRIES),
  ...sideViewFields('front'),
  ...travel,
};

export const liftFields = {...brakes, ...rear, ...travel};

const atRear = coordinatesAt('rear');
const teeth = count(8, 120);
const ON_FRAME: Usual = [200, 1100];

export const squatFields = {
  axle: choice('Drive', [
    {value: 'independent', label: 'Independent', fits: ON_FOUR_WHEELS},
    {value: 'solid', label: 'Solid axle'},
    {value: 'chain', label: 'Chain', fits: ['motorcycle']},
  ]),
  rearDrivePct: percent('Drive to the rear', 100, [10, 100], {standard: true}),
  ...rear,
  swingarmPivotXMm: atRear.place('Swingarm pivot', 570, ON_FRAME),
  swingarmPivotZMm: atRear.height('Swingarm pivot', 430, [100, 750]),
  frontSprocketXMm: atRear.place('Front sprocket', 655, ON_FRAME),
  frontSprocketZMm: atRear.height('Front sprocket', 440, [100, 750]),
  frontSprocketTeeth: teeth('Front sprocket teeth', 16, [8, 40]),
  rearSprocketTeeth: teeth('Rear sprocket teeth', 43, [20, 120]),
  chainPitchMm: size('Chain pitch', 15.875, [6, 20], {hint: 'From one pin to the next'}),
  ...travel,
};

type SharedFields = Omit<typeof liftFields, keyof typeof brakes | 'torqueArmXMm'>;

/** What all three calculators have. */
export type Shared = Values<SharedFields>;
export type Rear = Shared & {readonly torqueArmXMm: number};
export type Squat = Values<typeof squatFields>;
