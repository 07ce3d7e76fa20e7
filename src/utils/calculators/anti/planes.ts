// A ball joint moves square to the plane through it and its arm's two pivots, and a strut's upright
// slides square to a plane through its top mount. So the upright turns about the line in which the
// two planes meet, and the side view's instant center is where that line passes the wheel's plane.
// X runs toward the other axle, Y outward from the centerline, and Z up.
import type {Line} from '../../geometry/plane';
import {PARALLEL_SINE, RADIANS_PER_DEGREE} from '../../geometry/plane';
import type {Arm, Millimeters} from './suspension';
import {pointAt} from './suspension';

/** The sign of X toward the vehicle's rear: 1 at the front axle, and −1 at the rear one. */
export type Rearward = 1 | -1;

type Axis = 'X' | 'Y' | 'Z';
export type Wishbone<A extends Arm> =
  Millimeters<`${A}${`${'Axle' | 'Front'}${Axis}` | 'RearY' | 'RearZ' | 'PivotSpan'}`>;
type Strut = Millimeters<`strutTop${Axis}`> & Record<'strutLeanDeg' | 'strutInwardDeg', number>;

interface Place {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export function jointsOf<A extends Arm>(given: Wishbone<A>, arm: A, rearward: Rearward) {
  const at = (joint: 'Axle' | 'Front'): Place => ({
    x: given[`${arm}${joint}XMm`],
    y: given[`${arm}${joint}YMm`],
    z: given[`${arm}${joint}ZMm`],
  });
  const front = at('Front');
  const x = front.x + rearward * given[`${arm}PivotSpanMm`];
  const rear: Place = {x, y: given[`${arm}RearYMm`], z: given[`${arm}RearZMm`]};
  return {ball: at('Axle'), front, rear};
}

/** Where the plane through a point, square to `normal`, cuts the wheel's. */
const cut = ({x, y, z}: Place, normal: Place, trackMm: number): Line => ({
  through: pointAt(x, z - (normal.y * (trackMm / 2 - y)) / normal.z),
  direction: pointAt(1, -normal.x / normal.z),
});

const from = (a: Place, b: Place): Place => ({x: b.x - a.x, y: b.y - a.y, z: b.z - a.z});
const sizeOf = ({x, y, z}: Place) => Math.hypot(x, y, z);

/** Undefined if the arm's three points are in line, or its plane is upright. */
export function wishboneLine<A extends Arm>(
  given: Wishbone<A> & Millimeters<'track'>,
  arm: A,
  rearward: Rearward,
): Line | undefined {
  const {ball, front, rear} = jointsOf<A>(given, arm, rearward);
  const [a, b] = [from(front, rear), from(front, ball)];
  const normal = {x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x};
  const isFlat = Math.abs(normal.z) > PARALLEL_SINE * sizeOf(a) * sizeOf(b);
  return isFlat ? cut(ball, normal, given.trackMm) : undefined;
}

export function strutLine(given: Strut & Millimeters<'track'>, rearward: Rearward): Line {
  const slope = (degrees: number) => Math.tan(degrees * RADIANS_PER_DEGREE);
  const top = {x: given.strutTopXMm, y: given.strutTopYMm, z: given.strutTopZMm};
  const axis = {x: rearward * slope(given.strutLeanDeg), y: -slope(given.strutInwardDeg), z: 1};
  return cut(top, axis, given.trackMm);
}
