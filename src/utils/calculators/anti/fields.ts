import type {Values} from '../../../types/definition';
import type {End, Usual} from '../../../types/field';
import {angle, choice, coordinate, count, MORE, percent, size} from '../../engine/fields';
import {cgHeight, wheelbase} from '../commonFields';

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

const height = (point: string, initial: number, usual = HEIGHT) =>
  coordinate(`${point} height`, initial, usual);

const pivotSpan = (arm: string, initial: number) =>
  size(`${arm} pivot spacing`, initial, [70, 900], {hint: 'Level, from front pivot to rear pivot'});

function sideViewFields(end: End) {
  const {toward, away} = WAYS[end];
  const place = (point: string, initial: number, usual: Usual, heading?: string) =>
    coordinate(`${point}, ${toward} the axle`, initial, usual, {
      heading,
      hint: heading && `Negative if it is ${away} the axle`,
    });
  return {
    instantCenterXMm: place('Instant center', 3000, CENTER_X),
    instantCenterZMm: height('Instant center', end === 'front' ? 250 : 400, CENTER_Z),
    armAngleDeg: angle('Side-view angle', 5, [-50, 70]),
    lowerAxleXMm: place('Lower axle bolt', 0, AT_AXLE, 'Lower link'),
    lowerAxleZMm: height('Lower axle bolt', 200),
    lowerChassisXMm: place('Lower chassis bolt', 600, ON_CHASSIS),
    lowerChassisZMm: height('Lower chassis bolt', 220),
    lowerFrontZMm: height('Lower front pivot', 180),
    lowerRearZMm: height('Lower rear pivot', 192),
    lowerPivotSpanMm: pivotSpan('Lower', 340),
    upperAxleXMm: place('Upper axle bolt', 0, AT_AXLE, 'Upper link'),
    upperAxleZMm: height('Upper axle bolt', 450),
    upperChassisXMm: place('Upper chassis bolt', 400, ON_CHASSIS),
    upperChassisZMm: height('Upper chassis bolt', 420),
    upperFrontZMm: height('Upper front pivot', 420),
    upperRearZMm: height('Upper rear pivot', 404),
    upperPivotSpanMm: pivotSpan('Upper', 240),
    strutTopXMm: place('Top mount', 45, AT_AXLE, 'Strut'),
    strutTopZMm: height('Top mount', 790, [250, 1700]),
    strutLeanDeg: angle('Strut lean', 4, [-25, 25], {
      hint: 'From upright, positive when its top leans toward the rear',
    }),
  };
}

const body = {
  wheelbaseMm: wheelbase,
  cgHeightMm: cgHeight,
  tireRadiusMm: size('Wheel center height', 310, [110, 750]),
};

export const GEOMETRIES = [
  {value: 'instantCenter', label: 'Instant center'},
  {value: 'angle', label: 'Angle'},
  {value: 'wishbones', label: 'Wishbones'},
  {value: 'strut', label: 'Strut'},
  {value: 'links', label: 'Four-link'},
] as const;

const travel = {
  travelMm: coordinate('Wheel travel', 0, [-400, 400], {
    heading: 'Away from ride height',
    hint: 'Bump is positive. The points above stay as measured',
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
  geometry: choice('What you know', [...GEOMETRIES, {value: 'torqueArm', label: 'Torque arm'}]),
  ...sideViewFields('rear'),
  torqueArmXMm: coordinate('Front mount, ahead of the axle', 1200, [400, 2800], {
    heading: 'Torque arm',
    hint: 'Its height does not matter',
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

const teeth = count(8, 120);
const ON_FRAME: Usual = [200, 1100];

export const squatFields = {
  axle: choice('Drive', [
    {value: 'independent', label: 'Independent'},
    {value: 'solid', label: 'Solid axle'},
    {value: 'chain', label: 'Chain'},
  ]),
  rearDrivePct: percent('Drive to the rear', 100, [10, 100], {fold: MORE, standard: true}),
  ...rear,
  swingarmPivotXMm: coordinate('Swingarm pivot, ahead of the axle', 570, ON_FRAME, {
    heading: 'Swingarm and chain',
  }),
  swingarmPivotZMm: height('Swingarm pivot', 430, [100, 750]),
  frontSprocketXMm: coordinate('Front sprocket, ahead of the axle', 655, ON_FRAME),
  frontSprocketZMm: height('Front sprocket', 440, [100, 750]),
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
