// What follows from a form's choices, and which fields they show.
import type {Values} from '../../../types/definition';
import type {diveFields, Shared, Squat} from './fields';

/** The choices that shape a form. Braking has no `axle`, and driving has no `brakes`. */
export type Choices = Pick<Shared, 'geometry'> &
  Partial<Pick<Squat, 'axle'> & Pick<Values<typeof diveFields>, 'brakes'>>;

export const layoutOf = ({axle, geometry}: Choices) => (axle === 'chain' ? axle : geometry);
export type Layout = ReturnType<typeof layoutOf>;

export const isAtHub = (choices: Choices) =>
  choices.brakes === 'inboard' || choices.axle === 'independent';

export function needsWheelCenter(choices: Choices) {
  const layout = layoutOf(choices);
  return layout === 'links' || layout === 'chain' || (layout !== 'angle' && isAtHub(choices));
}

const only =
  (...layouts: Layout[]) =>
  (choices: Choices) =>
    layouts.includes(layoutOf(choices));

const lowerJoint = only('links', 'torqueArm', 'wishbones', 'strut');
const upperJoint = only('links', 'wishbones');
export const hasLowerArm = only('wishbones', 'strut');
export const canTravel = only('links', 'chain');

export const shown = {
  geometry: (choices: Choices) => choices.axle !== 'chain',
  instantCenterXMm: only('instantCenter'),
  instantCenterZMm: only('instantCenter'),
  armAngleDeg: only('angle'),
  lowerAxleXMm: lowerJoint,
  lowerAxleZMm: lowerJoint,
  lowerChassisXMm: only('links', 'torqueArm'),
  lowerChassisZMm: only('links', 'torqueArm'),
  lowerFrontZMm: hasLowerArm,
  lowerRearZMm: hasLowerArm,
  lowerPivotSpanMm: hasLowerArm,
  upperAxleXMm: upperJoint,
  upperAxleZMm: upperJoint,
  upperChassisXMm: only('links'),
  upperChassisZMm: only('links'),
  upperFrontZMm: only('wishbones'),
  upperRearZMm: only('wishbones'),
  upperPivotSpanMm: only('wishbones'),
  strutTopXMm: only('strut'),
  strutTopZMm: only('strut'),
  strutLeanDeg: only('strut'),
  strutTopYMm: only('strut'),
  strutInwardDeg: only('strut'),
  trackMm: hasLowerArm,
  lowerAxleYMm: hasLowerArm,
  lowerFrontXMm: hasLowerArm,
  lowerFrontYMm: hasLowerArm,
  lowerRearYMm: hasLowerArm,
  upperAxleYMm: only('wishbones'),
  upperFrontXMm: only('wishbones'),
  upperFrontYMm: only('wishbones'),
  upperRearYMm: only('wishbones'),
  travelMm: canTravel,
};

export const shownAtRear = {...shown, torqueArmXMm: only('torqueArm')};

export const shownForSquat = {
  ...shownAtRear,
  swingarmPivotXMm: only('chain'),
  swingarmPivotZMm: only('chain'),
  frontSprocketXMm: only('chain'),
  frontSprocketZMm: only('chain'),
  frontSprocketTeeth: only('chain'),
  rearSprocketTeeth: only('chain'),
  chainPitchMm: only('chain'),
};
