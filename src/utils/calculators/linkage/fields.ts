import type {Adaptations, Shown} from '../../../types/definition';
import type {Usual} from '../../../types/field';
import {angle, choice, coordinate} from '../../engine/fields';
import {track, trackAxle} from '../commonFields';

/** A swing beam's pivot lies beyond the centerline. */
const INBOARD: Usual = [-500, 900];
const OUTBOARD: Usual = [200, 1250];
const LOW: Usual = [30, 800];
const HIGH: Usual = [100, 1500];

const across = (
  joint: string,
  initial: number,
  usual: Usual,
  extras?: {heading?: string; hint?: string},
) => coordinate(`${joint}, from centerline`, initial, usual, extras);
const above = (joint: string, initial: number, usual: Usual) =>
  coordinate(`${joint}, above ground`, initial, usual);

const lowerArm = (inner: {y: number; z: number}, outer: {y: number; z: number}) => ({
  axle: trackAxle,
  trackMm: track,
  staticCamberDeg: angle('Static camber', -1, [-8, 5], {hint: 'Negative: the top leans in'}),
  lowerInnerYMm: across('Lower pivot', inner.y, INBOARD, {heading: 'Lower arm, at ride height'}),
  lowerInnerZMm: above('Lower pivot', inner.z, LOW),
  lowerOuterYMm: across('Lower ball joint', outer.y, OUTBOARD),
  lowerOuterZMm: above('Lower ball joint', outer.z, LOW),
});

const position = {
  travelMm: coordinate('Wheel travel', 0, [-400, 400], {
    heading: 'Position',
    hint: 'Bump is positive',
    standard: true,
  }),
  rollDeg: angle('Body roll', 0, [-12, 12], {
    hint: 'Positive leans right, loading the right wheel',
    standard: true,
  }),
};

export const strutFields = {
  ...lowerArm({y: 330, z: 200}, {y: 700, z: 180}),
  strutTopYMm: across('Top mount', 560, OUTBOARD, {heading: 'Strut, at ride height'}),
  strutTopZMm: above('Top mount', 780, [250, 1700]),
  strutBottomYMm: across('Strut base', 620, OUTBOARD, {
    hint: 'Any point low on the strut’s own axis',
  }),
  strutBottomZMm: above('Strut base', 380, [60, 1100]),
  ...position,
};

export const wishboneFields = {
  ...lowerArm({y: 300, z: 160}, {y: 690, z: 150}),
  upperInnerYMm: across('Upper pivot', 400, INBOARD, {heading: 'Upper arm, at ride height'}),
  upperInnerZMm: above('Upper pivot', 400, HIGH),
  upperOuterYMm: across('Upper ball joint', 650, OUTBOARD),
  upperOuterZMm: above('Upper ball joint', 430, HIGH),
  springMount: choice(
    'Spring or coilover',
    [
      {value: 'none', label: 'Leave out'},
      {value: 'lower', label: 'On the lower arm'},
    ],
    {heading: 'Spring, at ride height', hint: 'Its two mounts give the motion ratio'},
  ),
  springArmYMm: across('Spring base', 600, [150, 1250], {
    hint: 'Its bolt or seat on the lower arm',
  }),
  springArmZMm: above('Spring base', 180, LOW),
  springTopYMm: across('Spring top', 430, [50, 1100], {hint: 'Its bolt or seat on the body'}),
  springTopZMm: above('Spring top', 520, [150, 1800]),
  ...position,
};

const hasSpring = ({springMount}: {springMount: 'none' | 'lower'}) => springMount === 'lower';

export const wishboneShown: Shown<typeof wishboneFields> = {
  springArmYMm: hasSpring,
  springArmZMm: hasSpring,
  springTopYMm: hasSpring,
  springTopZMm: hasSpring,
};

export const adapt: Adaptations<{trackMm: typeof track}> = {
  trackMm: (_, vehicleType) =>
    vehicleType === 'motorcycle'
      ? {hint: 'Between the paired tires of a trike or a quad'}
      : undefined,
};
