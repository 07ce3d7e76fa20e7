import type {Point} from '../../types/diagram';
import {between, distance, dot, minus, normalTo, plus, scaled, unit} from './plane';

type Polyline = readonly Point[];

export function eachSegment(line: Polyline, visit: (from: Point, to: Point) => void) {
  let from: Point | undefined;
  for (const to of line) {
    if (from) visit(from, to);
    from = to;
  }
}

export function lengthOf(line: Polyline) {
  let sum = 0;
  eachSegment(line, (from, to) => (sum += distance(from, to)));
  return sum;
}

/** The point at a share of the line's length. */
export function pointAlong(line: Polyline, share: number): Point {
  let left = share * lengthOf(line);
  let found = line[0] ?? {x: 0, y: 0};
  eachSegment(line, (from, to) => {
    const step = distance(from, to);
    if (left > 0) found = between(from, to, Math.min(1, left / step));
    left -= step;
  });
  return found;
}

export function distanceTo(line: Polyline, point: Point) {
  let least = line[0] ? distance(line[0], point) : Infinity;
  eachSegment(line, (from, to) => {
    const along = minus(to, from);
    const share = dot(minus(point, from), along) / (dot(along, along) || 1);
    least = Math.min(least, distance(point, between(from, to, Math.min(1, Math.max(0, share)))));
  });
  return least;
}

/** The line moved square to itself, toward its normal, with mitered bends. */
export const offset = (line: Polyline, by: number) =>
  line.map((point, index) => {
    const before = unit(minus(point, line[index - 1] ?? point));
    const after = unit(minus(line[index + 1] ?? point, point));
    const heading = unit(plus(before, after));
    const miter = Math.max(0.5, dot(heading, before), dot(heading, after));
    return plus(point, scaled(normalTo(heading), by / miter));
  });
