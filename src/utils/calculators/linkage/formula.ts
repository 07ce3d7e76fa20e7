// Front-view kinematics of rigid links, with both tires on the ground. Results are in ground axes:
// from where the body's centerline meets the ground, with Y along the ground to the right.
import type {ResultValue} from '../../../types/calculator';
import {areParallel, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE} from '../../geometry/plane';
import type {Path} from './path';
import type {Corner} from './upright';

export interface Position {
  readonly travelMm: number;
  readonly rollDeg: number;
}

interface LinkageResults {
  rollCenterHeightMm: ResultValue;
  rollCenterOffsetMm: ResultValue;
  centerlineHeightMm: number;
  centerlineHeightLeftMm: number;
  camberDeg: number;
  camberLeftDeg: number;
  instantCenterYMm: ResultValue;
  instantCenterZMm: ResultValue;
  swingArmLengthMm: ResultValue;
  camberGainDegPerMm: number;
  trackChangeMm: number;
  kingpinInclinationDeg: number;
  scrubRadiusMm: number;
  motionRatio?: number;
}

/** In body axes the ground is the line z = travel + y·tilt. */
export const tiltOf = (rollDeg: number) => Math.tan(rollDeg * RADIANS_PER_DEGREE);

/** The results as a function of position. Both sides, at every position, share one path. */
export function prepareLinkage(corner: Corner, path: Path) {
  const {isStrut, trackMm, staticCamberDeg} = corner;
  const halfTrack = trackMm / 2;
  const {x: pivotX, y: pivotY} = corner.lowerInner;
  const {x: mountX, y: mountY} = corner.upperInner;
  const {asin, atan, sqrt} = Math;
  const degrees = DEGREES_PER_RADIAN;

  return ({travelMm, rollDeg}: Position): LinkageResults | undefined => {
    const isLevel = rollDeg === 0;
    const tilt = isLevel ? 0 : tiltOf(rollDeg);
    const secant = isLevel ? 1 : sqrt(1 + tilt * tilt);
    const pose = path(travelMm + halfTrack * tilt, tilt);
    if (!pose) return undefined;
    const {rise, slide, slideRate} = pose;

    // Rates are for each mm that the patch rises in the body; this makes them normal to the ground.
    const climb = 1 - tilt * slideRate;
    const turnRate = (pose.turnRate * secant) / climb;
    // The patch moves at right angles to its line to the instant center, which gives that line's
    // slope even when the center is at infinity.
    const slope = (slideRate + tilt) / climb;
    const patch = (halfTrack + slide) * secant;
    const height = patch * slope;
    const camberDeg = staticCamberDeg + rollDeg - asin(pose.sine) * degrees;
    const swingArm = 1 / turnRate;
    const isParallel = turnRate === 0;

    // The steering axis runs from the lower ball joint to the upper one or to the top mount.
    const ballX = pivotX + pose.lowerX;
    const ballY = pivotY + pose.lowerY;
    const lean = isStrut
      ? (ballX - mountX) / (mountY - ballY)
      : (ballX - mountX - pose.upperX) / (mountY + pose.upperY - ballY);

    // Without roll the left side mirrors the right.
    const results: LinkageResults = {
      rollCenterHeightMm: height,
      rollCenterOffsetMm: 0,
      centerlineHeightMm: height,
      centerlineHeightLeftMm: height,
      camberDeg,
      camberLeftDeg: camberDeg,
      instantCenterYMm: isParallel ? 'atInfinity' : patch - swingArm,
      instantCenterZMm: isParallel ? 'atInfinity' : slope * swingArm,
      swingArmLengthMm: isParallel ? 'atInfinity' : swingArm,
      camberGainDegPerMm: 0 - turnRate * degrees,
      trackChangeMm: 2 * slide,
      kingpinInclinationDeg: atan(lean) * degrees - rollDeg,
      scrubRadiusMm: slide - ballX - (ballY - rise) * lean,
    };
    if (isStrut) {
      // The speed, along the strut, of the upright's point that is at the top mount.
      const up = 1 + pose.turnRate * (mountX - slide);
      const outward = slideRate - pose.turnRate * (mountY - rise);
      results.motionRatio = ((up * pose.upperX - outward * pose.upperY) * secant) / climb;
    }
    if (isLevel) return results;

    const left = path(travelMm - halfTrack * tilt, -tilt);
    if (!left) return undefined;
    const leftSlope = (left.slideRate - tilt) / (1 + tilt * left.slideRate);
    const leftPatch = (halfTrack + left.slide) * secant;
    const leftHeight = leftPatch * leftSlope;
    const neverMeet = areParallel({x: 1, y: -slope}, {x: 1, y: leftSlope});
    const offset = (height - leftHeight) / (slope + leftSlope);
    results.rollCenterHeightMm = neverMeet ? 'atInfinity' : height - offset * slope;
    results.rollCenterOffsetMm = neverMeet ? 'atInfinity' : offset;
    results.centerlineHeightLeftMm = leftHeight;
    results.camberLeftDeg = staticCamberDeg - rollDeg - asin(left.sine) * degrees;
    results.trackChangeMm = patch + leftPatch - trackMm;
    results.scrubRadiusMm *= secant / (1 + tilt * lean);
    return results;
  };
}
