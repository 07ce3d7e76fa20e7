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

/** Closes in on the steepest part of a gap. A smooth change shrinks; a jump stays; a pole grows. */
function probe(valueAt: ValueAt, from: Point, to: Point): 'smooth' | 'break' | 'pole' {
  const rounding = NOISE * Math.max(1, Math.abs(from.y));
  const change = Math.abs(to.y - from.y);
  const steps: number[] = [];
  while (steps.length < PROBES) {
    const x = from.x + OFF_CENTER * (to.x - from.x);
    const middle = {x, y: valueAt(x)};
    if (Number.isNaN(middle.y)) return 'break';
    if (Math.abs(middle.y - from.y) > Math.abs(to.y - middle.y)) to = middle;
    else from = middle;
    const step = Math.abs(to.y - from.y);
    if (step < Math.max(rounding, change / 8)) return 'smooth';
    steps.push(step);
  }
  const [last = 0, earlier = 0] = [steps[PROBES - 1], steps[PROBES / 2]];
  return last > 4 * Math.min(...steps) ? 'pole' : last > earlier / 2 ? 'break' : 'smooth';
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
