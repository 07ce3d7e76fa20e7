import type {ResultValue} from '../../../types/calculator';
import {DEGREES_PER_RADIAN, RADIANS_PER_DEGREE} from '../../geometry/plane';
import type {SteeringLinkage, SteeringPose} from './linkage';
import {pivotSpacingOf, prepareLinkage} from './linkage';

export interface Steering extends SteeringLinkage {
  readonly wheelbaseMm: number;
  readonly outerAngleDeg: number;
  readonly innerAngleDeg: number;
}

/** Under this the wheels are straight ahead, and there is no turn to score. */
const STRAIGHT_DEG = 1e-6;

export const outerRadiansOf = (car: Steering) => Math.abs(car.outerAngleDeg) * RADIANS_PER_DEGREE;

/** cot θo − cot θi = pivot spacing / wheelbase, in a form that can pass 90°. */
export function idealInnerRadians(car: Steering): number {
  const outer = outerRadiansOf(car);
  const sin = Math.sin(outer);
  const {wheelbaseMm} = car;
  return Math.atan2(wheelbaseMm * sin, wheelbaseMm * Math.cos(outer) - pivotSpacingOf(car) * sin);
}

/** Where the inner wheel's angle comes from: the linkage, or the user's own measurement. */
export function innerWheelOf(car: Steering) {
  if (car.linkage !== 'measured') return prepareLinkage(car);
  const innerRadians = Math.abs(car.innerAngleDeg) * RADIANS_PER_DEGREE;
  const pose: SteeringPose = {innerRadians, rackShiftMm: 0};
  return {tieRodLengthMm: undefined, poseAt: () => pose};
}

/** Studies the linkage once, and returns the results as a function of the outer wheel's angle. */
export function prepareSteering(linkage: Steering) {
  const {poseAt, tieRodLengthMm} = innerWheelOf(linkage);

  return (car: Steering) => {
    const outer = outerRadiansOf(car);
    const pose = poseAt(outer);
    if (!pose) return undefined;
    const inner = pose.innerRadians;
    const ideal = idealInnerRadians(car);
    const isTurning = Math.abs(car.outerAngleDeg) >= STRAIGHT_DEG;
    const turningCircleMm: ResultValue = isTurning
      ? 2 * (car.wheelbaseMm / Math.sin(outer) + car.scrubRadiusMm)
      : 'atInfinity';
    return {
      ackermannPct: isTurning ? (100 * inner) / ideal : undefined,
      ackermannToeOutPct: isTurning ? (100 * (inner - outer)) / (ideal - outer) : undefined,
      idealInnerAngleDeg: ideal * DEGREES_PER_RADIAN,
      actualInnerAngleDeg: inner * DEGREES_PER_RADIAN,
      toeOutOnTurnsDeg: (inner - outer) * DEGREES_PER_RADIAN,
      turningCircleMm,
      pivotSpacingMm: pivotSpacingOf(car),
      tieRodLengthMm,
      rackTravelMm: car.linkage === 'rack' ? Math.abs(pose.rackShiftMm) : undefined,
    };
  };
}
