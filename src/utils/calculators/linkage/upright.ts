// One wheel's upright, held by a lower arm and by an upper arm or a strut. Axes are the body's,
// from the contact patch at ride height: x outward, y up.
import type {Point} from '../../../types/diagram';
import {PARALLEL_SINE} from '../../geometry/plane';

export interface Joints {
  readonly isStrut?: boolean;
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
  /** Radians from ride height, counterclockwise, which leans the top inward. */
  readonly turn: number;
  /** Slide for each mm of rise. */
  readonly slideRate: number;
  /** Turn for each mm of rise. Exactly 0 when the link lines are parallel. */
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
   * The pose near a guess, with the patch slipping only along ground of slope `tilt`. Undefined
   * unless the corrections shrink quickly, from under `near`. It stops after one that is under
   * `enough`. Both are squares of mm.
   */
  readonly settle: (
    rise: number,
    slide: number,
    turn: number,
    tilt: number,
    near: number,
    enough: number,
  ) => Pose | undefined;
  /** The pose at ride height. */
  readonly rest: Pose;
  readonly shortestArm: number;
  /** From the patch to the joints. A turn counts as a move of this many mm a radian. */
  readonly size: number;
}

const {abs, cos, max, min, sin, sqrt} = Math;

/** At right angles to the strut, such that a quarter turn counterclockwise points up it. */
function strutNormal({upperInner, upperOuter, lowerOuter}: Joints): Point {
  const x = upperInner.x - upperOuter.x;
  const y = upperInner.y - upperOuter.y;
  const isUpward = x * (upperInner.x - lowerOuter.x) + y * (upperInner.y - lowerOuter.y) >= 0;
  const scale = (isUpward ? 1 : -1) / sqrt(x * x + y * y);
  return {x: y * scale, y: -x * scale};
}

/**
 * Each link forbids motion along one line. With n along that line, m its moment about the patch
 * and e its stretch, a small move obeys nx·slide + ny·rise + m·turn = −e. The same two equations
 * correct a guess and then give the rates, from which the instant center follows.
 *
 * Undefined if the patch cannot move up or down from ride height.
 */
export function uprightOf(joints: Joints): Upright | undefined {
  // Plain numbers rather than points: a sweep of a joint comes here for every position.
  const {isStrut} = joints;
  const {x: pivotX, y: pivotY} = joints.lowerInner;
  const {x: ballX, y: ballY} = joints.lowerOuter;
  const {x: mountX, y: mountY} = joints.upperInner;
  const {x: turningX, y: turningY} = isStrut ? strutNormal(joints) : joints.upperOuter;
  const lowerSquared = (ballX - pivotX) ** 2 + (ballY - pivotY) ** 2;
  const upperSquared = isStrut ? 1 : (turningX - mountX) ** 2 + (turningY - mountY) ** 2;
  const strutOffset = turningX * mountX + turningY * mountY;
  const shortestArm = sqrt(isStrut ? lowerSquared : min(lowerSquared, upperSquared));
  const sizeSquared = max(ballX * ballX + ballY * ballY, mountX * mountX + mountY * mountY);
  const size = sqrt(sizeSquared);
  const parallel = PARALLEL_SINE * sqrt(lowerSquared * upperSquared);

  const settle: Upright['settle'] = (rise, slide, turn, tilt, near, enough) => {
    for (let last = near; ;) {
      const cosine = cos(turn);
      const sine = sin(turn);
      const toPivotX = pivotX - slide;
      const toPivotY = pivotY - rise;
      const lowerX = ballX * cosine - ballY * sine - toPivotX;
      const lowerY = ballX * sine + ballY * cosine - toPivotY;
      const lowerMoment = toPivotX * lowerY - toPivotY * lowerX;

      const toMountX = mountX - slide;
      const toMountY = mountY - rise;
      let upperX = turningX * cosine - turningY * sine;
      let upperY = turningX * sine + turningY * cosine;
      if (!isStrut) {
        upperX -= toMountX;
        upperY -= toMountY;
      }
      const upperMoment = toMountX * upperY - toMountY * upperX;

      if (last <= enough) {
        const determinant = lowerX * upperMoment - upperX * lowerMoment;
        const spread = lowerY * upperX - upperY * lowerX;
        const slideRate = (upperY * lowerMoment - lowerY * upperMoment) / determinant;
        const turnRate = spread < parallel && spread > -parallel ? 0 : spread / determinant;
        return {
          rise,
          slide,
          turn,
          slideRate,
          turnRate,
          determinant,
          lowerX,
          lowerY,
          upperX,
          upperY,
        };
      }

      // Each is twice its e.
      const lowerStretch = lowerX * lowerX + lowerY * lowerY - lowerSquared;
      const upperStretch = isStrut
        ? 2 * (strutOffset - (upperX * toMountX + upperY * toMountY))
        : upperX * upperX + upperY * upperY - upperSquared;
      const lowerAlong = lowerX + tilt * lowerY;
      const upperAlong = upperX + tilt * upperY;
      const divisor = 2 * (lowerAlong * upperMoment - upperAlong * lowerMoment);
      const slideBy = (upperStretch * lowerMoment - lowerStretch * upperMoment) / divisor;
      const turnBy = (lowerStretch * upperAlong - upperStretch * lowerAlong) / divisor;
      const correction = slideBy * slideBy + turnBy * turnBy * sizeSquared;
      if (!(2 * correction < last)) return undefined;
      last = correction;
      rise += tilt * slideBy;
      slide += slideBy;
      turn += turnBy;
    }
  };

  const rest = settle(0, 0, 0, 0, 0, 0);
  return rest && abs(rest.determinant) > parallel * size
    ? {settle, rest, shortestArm, size}
    : undefined;
}
