// Decides which neighboring points a line may join.
import type {Point} from '../../types/diagram';

/** Unbroken runs of one result, in base units. */
export type Curve = readonly (readonly Point[])[];

/** NaN where there is no value. */
type ValueAt = (x: number) => number;

const PROBES = 10;
/** Differences under this share of the value, or under this outright, are rounding. */
export const NOISE = 1e-8;
/** A step this many times those beside it may be a jump. */
const ABRUPT = 3;
/** A pole often lies exactly midway between two steps, where it has no value. */
const OFF_CENTER = 0.47;

type Gap = 'smooth' | 'break' | 'pole';

/**
 * Closes in on the steepest part of a gap. A smooth change shrinks; a jump stays; a pole grows.
 * `changes` are those across the wider gaps around this one.
 */
function probe(valueAt: ValueAt, from: Point, to: Point, changes: readonly number[] = []): Gap {
  const change = Math.abs(to.y - from.y);
  const least = Math.max(NOISE, NOISE * Math.abs(from.y), ...changes.slice(0, 2).map(it => it / 8));
  if (changes.length > 0 && change < least) return 'smooth';
  if (changes.length === PROBES) {
    if (change > 4 * Math.min(...changes.slice(1))) return 'pole';
    return change > (changes[PROBES / 2] ?? 0) / 2 ? 'break' : 'smooth';
  }
  const x = from.x + OFF_CENTER * (to.x - from.x);
  const middle = {x, y: valueAt(x)};
  if (Number.isNaN(middle.y)) return 'break';
  const [left, right] = [middle.y - from.y, to.y - middle.y];
  const closer = (a: Point, b: Point) => probe(valueAt, a, b, [...changes, change]);
  const isLeft = Math.abs(left) > Math.abs(right);
  const steeper = isLeft ? closer(from, middle) : closer(middle, to);
  // A peak may be on either side of the middle.
  if (steeper !== 'smooth' || left * right >= 0) return steeper;
  return isLeft ? closer(middle, to) : closer(from, middle);
}

/** A break shows as a change of sign, a turn, or a step unlike those beside it. */
function isSuspect(before: Point | undefined, from: Point, to: Point, after: Point | undefined) {
  const [left, step, right] = [from.y - (before ?? from).y, to.y - from.y, (after ?? to).y - to.y];
  return (
    from.y * to.y < 0 ||
    Math.min(left * step, step * right, left * right) < 0 ||
    Math.abs(step) > ABRUPT * Math.max(Math.abs(left), Math.abs(right))
  );
}

/**
 * Breaks the line at every step that has no value, and at jumps and poles. `valueAt` is left out
 * where nothing lies between the steps.
 */
export function curveOf(steps: readonly Point[], valueAt?: ValueAt) {
  const known = steps.filter(({y}) => !Number.isNaN(y));
  const runs: Point[][] = [];
  let hasPole = false;
  known.forEach((point, at) => {
    const previous = known[at - 1];
    const mayBreak =
      previous && valueAt && isSuspect(known[at - 2], previous, point, known[at + 1]);
    const gap = mayBreak ? probe(valueAt, previous, point) : 'smooth';
    hasPole ||= gap === 'pole';
    if (!previous || gap !== 'smooth' || steps[steps.indexOf(point) - 1] !== previous)
      runs.push([]);
    runs[runs.length - 1]?.push(point);
  });
  return {runs, hasPole};
}
