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
