// One wheel's upright in front view, held by a lower arm and by an upper arm or a strut.
// Axes are the body's, from the contact patch at ride height: x outward, y up.
import type {Point} from '../../../types/diagram';
import {dot, magnitude, minus, PARALLEL_SINE, scaled} from '../../geometry/plane';

export interface Corner {
  readonly trackMm: number;
  readonly staticCamberDeg: number;
  readonly isStrut: boolean;
  readonly lowerInner: Point;
  readonly lowerOuter: Point;
  /** On the body: the upper arm's pivot, or the strut's top mount. */
  readonly upperInner: Point;
  /** On the upright: the upper ball joint, or a point on the strut's axis. */
  readonly upperOuter: Point;
}

export interface Pose {
  /** The patch's move from ride height, up and outward. */
  readonly rise: number;
  readonly slide: number;
  /** Sine of the upright's turn from ride height. Positive leans the top inward. */
  readonly sine: number;
  /** Slide for each mm of rise. */
  readonly slideRate: number;
  /** Radians of turn for each mm of rise. Exactly 0 when the link lines are parallel. */
  readonly turnRate: number;
  /** Zero where the patch can rise no further. Its sign names the assembly branch. */
  readonly determinant: number;
  /** Along each link line: an arm from pivot to ball joint, or a strut's unit normal. */
  readonly lowerX: number;
  readonly lowerY: number;
  readonly upperX: number;
  readonly upperY: number;
}

export interface Upright {
  /**
   * The pose nearest to a guess, or undefined if none is near. The patch may only slip along the
   * ground, whose slope is `tilt`.
   */
  readonly settle: (rise: number, slide: number, sine: number, tilt: number) => Pose | undefined;
  readonly lowerLength: number;
  /** 1 for a strut. */
  readonly upperLength: number;
  readonly shortestArm: number;
  /** From the patch to the farthest joint. */
  readonly size: number;
}

const MAX_ITERATIONS = 8;
/** Newton's method doubles its digits, so a correction this small leaves only rounding. */
const SETTLED_SQUARED = 1e-8 ** 2;

/** At right angles to the strut, such that a quarter turn counterclockwise points up it. */
function strutNormal({upperInner, upperOuter, lowerOuter}: Corner): Point {
  const axis = minus(upperInner, upperOuter);
  const upward = dot(axis, minus(upperInner, lowerOuter)) < 0 ? -1 : 1;
  return scaled({x: axis.y, y: -axis.x}, upward / magnitude(axis));
}

/**
 * Each link forbids motion along one line. With n along that line, m its moment about the patch
 * and e its stretch, a small move obeys nx·slide + ny·rise + m·turn = −e. The same two equations
 * correct a guess and then give the rates, from which the instant center follows.
 */
export function uprightOf(corner: Corner): Upright {
  const {isStrut, lowerInner, lowerOuter, upperInner, upperOuter} = corner;
  const lower = minus(lowerOuter, lowerInner);
  const upper = isStrut ? strutNormal(corner) : minus(upperOuter, upperInner);
  const lowerSquared = dot(lower, lower);
  const upperSquared = dot(upper, upper);
  const lowerLength = Math.sqrt(lowerSquared);
  const upperLength = Math.sqrt(upperSquared);
  const shortestArm = isStrut ? lowerLength : Math.min(lowerLength, upperLength);
  const parallel = PARALLEL_SINE * lowerLength * upperLength;
  const slideWeight = 1 / (shortestArm * shortestArm);
  const strutOffset = dot(upper, upperInner);

  // Plain numbers rather than points: this is the inner loop of every sweep.
  const {x: pivotX, y: pivotY} = lowerInner;
  const {x: ballX, y: ballY} = lowerOuter;
  const {x: mountX, y: mountY} = upperInner;
  const {x: turningX, y: turningY} = isStrut ? upper : upperOuter;
  const {sqrt} = Math;

  function settle(rise: number, slide: number, sine: number, tilt: number): Pose | undefined {
    for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
      const cosine = sqrt(1 - sine * sine);
      const toPivotX = pivotX - slide;
      const toPivotY = pivotY - rise;
      const lowerX = ballX * cosine - ballY * sine - toPivotX;
      const lowerY = ballX * sine + ballY * cosine - toPivotY;
      const lowerStretch = (lowerX * lowerX + lowerY * lowerY - lowerSquared) / 2;
      const lowerMoment = toPivotX * lowerY - toPivotY * lowerX;

      const toMountX = mountX - slide;
      const toMountY = mountY - rise;
      let upperX = turningX * cosine - turningY * sine;
      let upperY = turningX * sine + turningY * cosine;
      let upperStretch;
      if (isStrut) {
        upperStretch = strutOffset - (upperX * toMountX + upperY * toMountY);
      } else {
        upperX -= toMountX;
        upperY -= toMountY;
        upperStretch = (upperX * upperX + upperY * upperY - upperSquared) / 2;
      }
      const upperMoment = toMountX * upperY - toMountY * upperX;

      const lowerAlong = tilt === 0 ? lowerX : lowerX + tilt * lowerY;
      const upperAlong = tilt === 0 ? upperX : upperX + tilt * upperY;
      const divisor = lowerAlong * upperMoment - upperAlong * lowerMoment;
      const slideBy = (upperStretch * lowerMoment - lowerStretch * upperMoment) / divisor;
      const turnBy = (lowerStretch * upperAlong - upperStretch * lowerAlong) / divisor;
      slide += slideBy;
      sine += cosine * turnBy;
      if (tilt !== 0) rise += tilt * slideBy;
      if (slideBy * slideBy * slideWeight + turnBy * turnBy < SETTLED_SQUARED) {
        const determinant = tilt === 0 ? divisor : lowerX * upperMoment - upperX * lowerMoment;
        const spread = lowerY * upperX - upperY * lowerX;
        return {
          rise,
          slide,
          sine,
          slideRate: (upperY * lowerMoment - lowerY * upperMoment) / determinant,
          turnRate: spread < parallel && spread > -parallel ? 0 : spread / determinant,
          determinant,
          lowerX,
          lowerY,
          upperX,
          upperY,
        };
      }
    }
    return undefined;
  }

  const size = Math.max(magnitude(lowerInner), magnitude(lowerOuter), magnitude(upperInner));
  return {settle, lowerLength, upperLength, shortestArm, size};
}

/** The pose at ride height, or undefined if the patch cannot move up or down from there. */
export function restPose({settle, lowerLength, upperLength, size}: Upright): Pose | undefined {
  const pose = settle(0, 0, 0, 0);
  const least = PARALLEL_SINE * lowerLength * upperLength * size;
  return pose && Math.abs(pose.determinant) > least ? pose : undefined;
}
