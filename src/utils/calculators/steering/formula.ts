import type {ResultValue} from '../../../types/calculator';
import {DEGREES_PER_RADIAN, RADIANS_PER_DEGREE} from '../../geometry/plane';
import type {SteeringLinkage} from './joints';
import {pivotSpacingOf} from './joints';
import type {SteeringPose} from './linkage';
import {prepareLinkage} from './linkage';

/** All but the outer wheel's angle. */
export interface SteeredAxle extends SteeringLinkage {
  readonly wheelbaseMm: number;
  readonly innerAngleDeg: number;
}

export interface Steering extends SteeredAxle {
  readonly outerAngleDeg: number;
}

/** Under this a wheel is straight ahead, and there is no turn to score. */
const STRAIGHT_DEG = 1e-6;

/** Where the inner wheel's angle comes from: the linkage, or the user's own measurement. */
export function innerWheelOf(car: SteeredAxle) {
  if (car.linkage !== 'measured') return prepareLinkage(car);
  const innerRadians = Math.abs(car.innerAngleDeg) * RADIANS_PER_DEGREE;
  const pose: SteeringPose = {innerRadians, rackShiftMm: 0};
  return {tieRodLengthMm: undefined, steer: () => pose};
}

export type InnerWheel = ReturnType<typeof innerWheelOf>;

const percentOf = (part: number, whole: number) => (whole === 0 ? null : (100 * part) / whole);

/**
 * A wheel rolls around the point where its spindle's line meets the rear axle's. Ackermann's
 * condition is that both have the same one: cot θo − cot θi = pivot spacing / wheelbase.
 *
 * Past the lock it gives that angle, and the results that need no linkage.
 */
export function solveSteering(car: Steering, {steer, tieRodLengthMm}: InnerWheel) {
  const {wheelbaseMm, scrubRadiusMm} = car;
  const pivotSpacingMm = pivotSpacingOf(car);
  const isTurning = Math.abs(car.outerAngleDeg) >= STRAIGHT_DEG;
  const outer = Math.abs(car.outerAngleDeg) * RADIANS_PER_DEGREE;
  const sin = Math.sin(outer);
  // In this form the ideal angle can pass 90°.
  const ideal = Math.atan2(wheelbaseMm * sin, wheelbaseMm * Math.cos(outer) - pivotSpacingMm * sin);
  const idealInnerAngleDeg = ideal * DEGREES_PER_RADIAN;
  const byOuterMm = 2 * (wheelbaseMm / sin + scrubRadiusMm);
  const turningCircleMm: ResultValue = isTurning ? byOuterMm : 'atInfinity';

  const pose = steer(outer);
  if ('lockRadians' in pose) {
    return {
      lockDeg: pose.lockRadians * DEGREES_PER_RADIAN,
      kept: {idealInnerAngleDeg, turningCircleMm, pivotSpacingMm, tieRodLengthMm},
    };
  }

  const inner = pose.innerRadians;
  const actualInnerAngleDeg = inner * DEGREES_PER_RADIAN;
  // The outer tire's circle about the inner wheel's center.
  const acrossMm = wheelbaseMm / Math.tan(inner) + pivotSpacingMm;
  const byInnerMm = 2 * (Math.hypot(acrossMm, wheelbaseMm) + scrubRadiusMm);
  const turningCircleBothMm: ResultValue =
    isTurning && actualInnerAngleDeg >= STRAIGHT_DEG ? (byOuterMm + byInnerMm) / 2 : 'atInfinity';
  const results = {
    ackermannPct: isTurning ? percentOf(inner, ideal) : null,
    ackermannToeOutPct: isTurning ? percentOf(inner - outer, ideal - outer) : null,
    idealInnerAngleDeg,
    actualInnerAngleDeg,
    toeOutOnTurnsDeg: (inner - outer) * DEGREES_PER_RADIAN,
    turningCircleMm,
    turningCircleBothMm,
    pivotSpacingMm,
    tieRodLengthMm,
    rackTravelMm: car.linkage === 'rack' ? Math.abs(pose.rackShiftMm) : undefined,
  };
  return {results, pose};
}

export type SteeringModel = Extract<ReturnType<typeof solveSteering>, {pose: SteeringPose}>;
