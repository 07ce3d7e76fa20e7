// Front-view kinematics of rigid links, with both tires on the ground. Results are in ground axes:
// from where the body's centerline meets the ground, with Y along the ground to the right.
import type {ResultValue} from '../../../types/calculator';
import {
  DEGREES_PER_RADIAN,
  PARALLEL_SINE,
  RADIANS_PER_DEGREE,
  SAME_POINT_MM,
} from '../../geometry/plane';
import type {Corner, Position} from './corner';
import {pathOf} from './path';
import {springOn, strutShortening} from './spring';
import type {Pose} from './upright';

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
  scrubRadiusMm: number | null;
  springLengthMm?: number;
  motionRatio?: number | null;
}

export interface LinkageModel {
  readonly results: LinkageResults;
  readonly right: Pose;
  /** In its own axes, where x is outward too. */
  readonly left: Pose;
}

/** The upright may turn less than 45°. */
const MAX_TURN = Math.PI / 4;

/**
 * The model as a function of position, which is undefined where the links cannot reach. Both sides,
 * at every position, share one path. Undefined if the wheel cannot leave ride height.
 */
export function prepareLinkage(corner: Corner) {
  const path = pathOf(corner, MAX_TURN);
  if (!path) return undefined;
  const {isStrut, trackMm, staticCamberDeg, upperInner} = corner;
  const halfTrack = trackMm / 2;
  const {x: pivotX, y: pivotY} = corner.lowerInner;
  const {x: mountX, y: mountY} = upperInner;
  const springAt = corner.spring && springOn(corner, corner.spring);
  const {abs, atan, sqrt, tan} = Math;
  const {isFinite} = Number;
  const degrees = DEGREES_PER_RADIAN;

  return ({travelMm, rollDeg}: Position): LinkageModel | undefined => {
    // In body axes the ground is the line z = travel + y·tilt. Without roll, left mirrors right.
    const tilt = tan(rollDeg * RADIANS_PER_DEGREE);
    const isLevel = rollDeg === 0;
    const right = path(travelMm + halfTrack * tilt, tilt);
    const left = isLevel ? right : path(travelMm - halfTrack * tilt, -tilt);
    if (!right || !left) return undefined;
    const {slide, slideRate} = right;

    // A pose's rates are for each mm that the patch rises in the body; `normal` makes them for each
    // mm normal to the ground.
    const secant = sqrt(1 + tilt * tilt);
    const climb = 1 - tilt * slideRate;
    const normal = secant / climb;
    const turnRate = right.turnRate * normal;
    const isParallel = turnRate === 0;

    // A patch moves at right angles to its line to the instant center, which gives that line's
    // slope even when the center is at infinity. The roll center is where the two lines meet.
    const slope = (slideRate + tilt) / climb;
    const leftSlope = (left.slideRate - tilt) / (1 + tilt * left.slideRate);
    const patch = (halfTrack + slide) * secant;
    const leftPatch = (halfTrack + left.slide) * secant;
    const height = patch * slope;
    const leftHeight = leftPatch * leftSlope;
    const offset = isLevel ? 0 : (height - leftHeight) / (slope + leftSlope);
    const neverMeet = !isLevel && abs(slope + leftSlope) <= PARALLEL_SINE * (1 + slope * slope);

    // The steering axis runs from the lower ball joint to the upper one or to the top mount.
    const ballX = pivotX + right.lowerX;
    const ballY = pivotY + right.lowerY;
    const lean = isStrut
      ? (ballX - mountX) / (mountY - ballY)
      : (ballX - mountX - right.upperX) / (mountY + right.upperY - ballY);
    const scrub = ((slide - ballX - (ballY - right.rise) * lean) * secant) / (1 + tilt * lean);

    const results: LinkageResults = {
      rollCenterHeightMm: neverMeet ? 'atInfinity' : height - offset * slope,
      rollCenterOffsetMm: neverMeet ? 'atInfinity' : offset,
      centerlineHeightMm: height,
      centerlineHeightLeftMm: leftHeight,
      camberDeg: staticCamberDeg + rollDeg - right.turn * degrees,
      camberLeftDeg: staticCamberDeg - rollDeg - left.turn * degrees,
      instantCenterYMm: isParallel ? 'atInfinity' : patch - 1 / turnRate,
      instantCenterZMm: isParallel ? 'atInfinity' : slope / turnRate,
      swingArmLengthMm: isParallel ? 'atInfinity' : 1 / turnRate,
      camberGainDegPerMm: 0 - turnRate * degrees,
      trackChangeMm: patch + leftPatch - trackMm,
      kingpinInclinationDeg: atan(lean) * degrees - rollDeg,
      scrubRadiusMm: isFinite(scrub) ? scrub : null,
    };
    if (isStrut) results.motionRatio = strutShortening(upperInner, right) * normal;
    if (springAt) {
      const {lengthMm, shortening} = springAt(right);
      results.springLengthMm = lengthMm;
      results.motionRatio = lengthMm > SAME_POINT_MM ? shortening * normal : null;
    }
    return {results, right, left};
  };
}
