import type {Shown} from '../../../types/definition';
import type {Usual} from '../../../types/field';
import {angle, choice, coordinate} from '../../engine/fields';
import {axleChoice, track, TRAVEL_WORDS} from '../commonFields';

/** A swing beam's pivot lies beyond the centerline. */
const INBOARD: Usual = [-500, 900];
const OUTBOARD: Usual = [200, 1250];
const LOW: Usual = [30, 800];
const HIGH: Usual = [100, 1500];

const AT_RIDE_HEIGHT = 'To its center, at ride height';

const across = (row: string, initial: number, usual: Usual, hint = AT_RIDE_HEIGHT) =>
  coordinate(`${row}, from centerline`, initial, usual, {
    point: {row, column: 'From centerline'},
    hint,
  });
const above = (row: string, initial: number, usual: Usual, hint = AT_RIDE_HEIGHT) =>
  coordinate(`${row}, above ground`, initial, usual, {point: {row, column: 'Above ground'}, hint});

const lowerArm = (inner: {y: number; z: number}, outer: {y: number; z: number}) => ({
  axle: axleChoice(),
  trackMm: track,
  staticCamberDeg: angle('Static camber', -1, [-8, 5], {hint: 'Negative: the top leans in'}),
  lowerInnerYMm: across('Lower pivot', inner.y, INBOARD),
  lowerInnerZMm: above('Lower pivot', inner.z, LOW),
  lowerOuterYMm: across('Lower ball joint', outer.y, OUTBOARD),
  lowerOuterZMm: above('Lower ball joint', outer.z, LOW),
});

const position = {
  travelMm: coordinate('Wheel travel', 0, [-400, 400], {
    hint: 'Bump or lowering is positive: type 40 for a car that is 40 lower',
    words: TRAVEL_WORDS,
    standard: true,
  }),
  rollDeg: angle('Body roll', 0, [-12, 12], {
    hint: 'Positive leans right, loading the right wheel',
    standard: true,
  }),
};

export const strutFields = {
  ...lowerArm({y: 330, z: 200}, {y: 700, z: 180}),
  strutTopYMm: across('Top mount', 560, OUTBOARD),
  strutTopZMm: above('Top mount', 780, [250, 1700]),
  strutBottomYMm: across('Strut base', 620, OUTBOARD, 'Any point low on the strut’s own axis'),
  strutBottomZMm: above('Strut base', 380, [60, 1100]),
  ...position,
};

export const wishboneFields = {
  ...lowerArm({y: 300, z: 160}, {y: 690, z: 150}),
  upperInnerYMm: across('Upper pivot', 400, INBOARD),
  upperInnerZMm: above('Upper pivot', 400, HIGH),
  upperOuterYMm: across('Upper ball joint', 650, OUTBOARD),
  upperOuterZMm: above('Upper ball joint', 430, HIGH),
  springMount: choice('Spring or coilover', [
    {value: 'none', label: 'Leave out'},
    {value: 'lower', label: 'On the lower arm'},
  ]),
  springArmYMm: across('Spring base', 600, [150, 1250], 'Its bolt or seat on the lower arm'),
  springArmZMm: above('Spring base', 180, LOW),
  springTopYMm: across('Spring top', 430, [50, 1100], 'Its bolt or seat on the body'),
  springTopZMm: above('Spring top', 520, [150, 1800]),
  ...position,
};

export const hasSpring = ({springMount}: {springMount: 'none' | 'lower'}) =>
  springMount === 'lower';

export const wishboneShown: Shown<typeof wishboneFields> = {
  springArmYMm: hasSpring,
  springArmZMm: hasSpring,
  springTopYMm: hasSpring,
  springTopZMm: hasSpring,
};
