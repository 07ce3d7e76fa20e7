// Shapes of a fixed size on the screen.
import type {Point} from '../../../types/diagram';
import type {Outline} from '../../../types/layout';
import {arc, distance, minus, normalTo, plus, scaled, unit} from '../../geometry/plane';

export const ring = (at: Point, radius: number): Outline => arc(at, radius, 0, 360, 24);

/** A triangle with its tip at `tip`, that points away from `tail`. */
export function arrowhead(tail: Point, tip: Point, length = 6.5, halfWidth = 2.2): Outline {
  const heading = unit(minus(tip, tail));
  const base = minus(tip, scaled(heading, length));
  const across = scaled(normalTo(heading), halfWidth);
  return [tip, plus(base, across), minus(base, across), tip];
}

/** The two dark quarters of a center of gravity. */
export const quarters = (at: Point, radius: number): Outline[] =>
  [90, 270].map(from => [at, ...arc(at, radius, from, 90, 30), at]);

export const HATCH_DEPTH = 4;
const HATCH_PITCH = 6;

/** Short slanting strokes on a segment's right-hand side. */
export function hatching(from: Point, to: Point): Outline[] {
  const heading = unit(minus(to, from));
  const slant = scaled(minus(normalTo(heading), heading), HATCH_DEPTH);
  return Array.from({length: distance(from, to) / HATCH_PITCH}, (_, index) => {
    const start = plus(from, scaled(heading, (index + 1) * HATCH_PITCH));
    return [start, plus(start, slant)];
  });
}
