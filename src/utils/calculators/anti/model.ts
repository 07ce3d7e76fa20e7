// From a form's values to its model: the rules between fields, and what cannot be assembled.
import type {Refusal} from '../../../types/definition';
import {broken, cannotAssemble} from '../../engine/definition';
import {areOneLine, distance, magnitude, SAME_POINT_MM} from '../../geometry/plane';
import type {Choices} from './choices';
import {isAtHub} from './choices';
import type {Rear, Shared, Squat} from './fields';
import {antiOf} from './formula';
import type {Rearward} from './planes';
import {strutLine, wishboneLine} from './planes';
import type {Suspension} from './suspension';
import {chain, fourLink, sprocketsOf, torqueArm} from './suspension';

type Fixed<Given> = Omit<Given, 'travelMm'>;

const NO_ARM =
  'Seen from above, this arm’s pivots are in line with its ball joint. Check all three';

const hasNoLength = (suspension: Suspension, arm: 'lower' | 'upper') =>
  magnitude(suspension.atRest[arm].direction) < SAME_POINT_MM;

/** `last` is the field that takes the blame if the two lines are one. */
function checked<const Key extends string>(suspension: Suspension, last: Key) {
  if (hasNoLength(suspension, 'lower')) {
    return broken('lowerChassisZMm', 'The lower link’s two bolts are at the same point');
  }
  if (hasNoLength(suspension, 'upper')) {
    return broken(last, 'The upper link’s two bolts are at the same point');
  }
  return areOneLine(suspension.atRest.lower, suspension.atRest.upper)
    ? broken(last, 'The upper and lower lines are one line, so there is no instant center')
    : suspension;
}

/** Undefined where the instant center or the angle is given outright. */
function suspensionOf(view: Fixed<Shared>, rearward: Rearward) {
  const {geometry} = view;
  if (geometry === 'links') return checked(fourLink(view), 'upperChassisZMm');
  if (geometry !== 'wishbones' && geometry !== 'strut') return undefined;
  const lower = wishboneLine(view, 'lower', rearward);
  if (!lower) return broken('lowerRearYMm', NO_ARM);
  if (geometry === 'strut') {
    return checked({atRest: {lower, upper: strutLine(view, rearward)}}, 'strutLeanDeg');
  }
  const upper = wishboneLine(view, 'upper', rearward);
  return upper
    ? checked({atRest: {lower, upper}}, 'upperPivotSpanMm')
    : broken('upperRearYMm', NO_ARM);
}

export const frontSuspensionOf = (view: Fixed<Shared>) => suspensionOf(view, 1);

export const rearSuspensionOf = (view: Fixed<Rear>) =>
  view.geometry === 'torqueArm' ? checked(torqueArm(view), 'torqueArmXMm') : suspensionOf(view, -1);

export function drivenSuspensionOf(view: Fixed<Squat>) {
  if (view.axle === 'independent' && view.geometry === 'torqueArm') {
    return broken('geometry', 'A torque arm acts only on a solid axle. Change Drive, or this');
  }
  if (view.axle !== 'chain') return rearSuspensionOf(view);
  const sprockets = sprocketsOf(view);
  const {hub, pivot, front, frontRadius, rearRadius} = sprockets;
  if (distance(pivot, hub) < SAME_POINT_MM) {
    return broken('swingarmPivotZMm', 'The swingarm pivot is at the axle itself');
  }
  const room = distance(front, hub) / (frontRadius + rearRadius);
  const overlap = 'The sprockets overlap. Check where the front one is, or use a pitch under {0}';
  return room < 1 ? broken('chainPitchMm', overlap, room * view.chainPitchMm) : chain(sprockets);
}

const stuck = (message: string): Refusal<never, never> => cannotAssemble({message});

function solveAnti(view: Shared & Choices, sharePct: number, suspension: Suspension | undefined) {
  const position = suspension?.at ? suspension.at(view.travelMm) : suspension?.atRest;
  if (suspension && !position) return stuck('The suspension cannot reach this much travel');
  if (view.travelMm >= view.cgHeightMm) {
    return stuck('This much travel puts the center of gravity on the ground');
  }
  if ((position?.shiftMm ?? 0) >= view.wheelbaseMm) {
    return stuck('This much travel takes the axle past the other one');
  }
  return antiOf(view, {isAtHub: isAtHub(view), sharePct}, position);
}

type Braked = Shared & Choices & {readonly frontBrakePct: number};

export const solveDive = (view: Braked, suspension: Suspension | undefined) =>
  solveAnti(view, view.frontBrakePct, suspension);

export const solveLift = (view: Braked, suspension: Suspension | undefined) =>
  solveAnti(view, 100 - view.frontBrakePct, suspension);

export const solveSquat = (view: Squat, suspension: Suspension | undefined) =>
  solveAnti(view, view.rearDrivePct, suspension);
