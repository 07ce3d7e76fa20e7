import type {Point} from '../../types/diagram';

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Two lines are parallel when the sine between them is under this. */
export const PARALLEL_SINE = 1e-9;

/** Two points closer than this are the same point. It absorbs the rounding of unit conversion. */
export const SAME_POINT_MM = 1e-9;

export interface Line {
  readonly through: Point;
  readonly direction: Point;
}

export const plus = (a: Point, b: Point): Point => ({x: a.x + b.x, y: a.y + b.y});
export const minus = (a: Point, b: Point): Point => ({x: a.x - b.x, y: a.y - b.y});
export const scaled = (a: Point, by: number): Point => ({x: a.x * by, y: a.y * by});
export const mirrored = (a: Point): Point => ({x: -a.x, y: a.y});
export const dot = (a: Point, b: Point) => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point) => a.x * b.y - a.y * b.x;
export const magnitude = (a: Point) => Math.sqrt(a.x * a.x + a.y * a.y);
export const coincide = (a: Point, b: Point) =>
  Math.abs(a.x - b.x) < SAME_POINT_MM && Math.abs(a.y - b.y) < SAME_POINT_MM;

/** Turns `a` counterclockwise about the origin. */
export function rotated(a: Point, radians: number): Point {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return {x: a.x * cos - a.y * sin, y: a.x * sin + a.y * cos};
}

export const lineThrough = (a: Point, b: Point): Line => ({through: a, direction: minus(b, a)});

export const areParallel = (a: Point, b: Point) =>
  Math.abs(cross(a, b)) <= PARALLEL_SINE * magnitude(a) * magnitude(b);

export const areOneLine = (a: Line, b: Line) =>
  areParallel(a.direction, b.direction) &&
  (coincide(a.through, b.through) || areParallel(a.direction, minus(b.through, a.through)));

/** Undefined for parallel lines. */
export function intersection(a: Line, b: Line): Point | undefined {
  if (areParallel(a.direction, b.direction)) return undefined;
  const along = cross(minus(b.through, a.through), b.direction) / cross(a.direction, b.direction);
  return plus(a.through, scaled(a.direction, along));
}

/** The closed outline of an upright rectangle about `center`. */
export function rectangle(center: Point, width: number, height: number): Point[] {
  const corner = (x: number, y: number) => plus(center, {x: (x * width) / 2, y: (y * height) / 2});
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1), corner(-1, -1)];
}

/** The zero vector stays as it is. */
export const unit = (a: Point) => scaled(a, 1 / (magnitude(a) || 1));
/** A quarter turn counterclockwise. */
export const normalTo = (a: Point): Point => ({x: -a.y, y: a.x});
export const between = (a: Point, b: Point, share = 0.5) => plus(a, scaled(minus(b, a), share));

/** The direction from one point to another, counterclockwise from the x axis. */
export const bearingDeg = (from: Point, to: Point) =>
  Math.atan2(to.y - from.y, to.x - from.x) * DEGREES_PER_RADIAN;

export const polar = (from: Point, distance: number, degrees: number): Point => ({
  x: from.x + distance * Math.cos(degrees * RADIANS_PER_DEGREE),
  y: from.y + distance * Math.sin(degrees * RADIANS_PER_DEGREE),
});

/** Points on a circle, both ends included, at most `stepDeg` apart. */
export function arc(
  center: Point,
  radius: number,
  fromDeg: number,
  sweepDeg: number,
  stepDeg = 10,
) {
  const steps = Math.ceil(Math.abs(sweepDeg) / stepDeg) || 1;
  return Array.from({length: steps + 1}, (_, step) =>
    polar(center, radius, fromDeg + (sweepDeg * step) / steps),
  );
}

export const distance = (a: Point, b: Point) => magnitude(minus(a, b));
