// Finds where a curve meets zero: it marches outward, and closes in on a crossing or an edge.
import type {Limits, NumberField} from '../../types/field';
import {differs} from '../units/differs';

/** The result less the target, as a share of the target, and NaN where there is no result. */
type MissAt = (x: number) => number;

interface Sample {
  readonly x: number;
  readonly miss: number;
}

const FIRST_STRIDE = 0.03;
const STRIDE_GROWTH = 1.6;
/** A size or rate is sought within this factor of where it is now. */
const WIDEST_FACTOR = 1e6;
/** Misses under this are rounding. */
const NOISE = 1e-11;
/** An answer's miss is under this, so a pole or a jump across the target is never taken for one. */
const TOLERANCE = 1e-7;
const MOST_CLOSINGS = 24;
const MOST_HALVINGS = 10;

const crosses = (a: Sample, b: Sample) => a.miss * b.miss <= 0;
const hasValue = ({miss}: Sample) => !Number.isNaN(miss);

/**
 * How far from `a` to `b` the target lies, given `c` beyond `a`. This is Chandrupatla's rule:
 * inverse quadratic interpolation where that curve runs one way, and else the middle.
 */
function shareToTarget(c: Sample, a: Sample, b: Sample): number {
  const along = (a.x - b.x) / (c.x - b.x);
  const up = (a.miss - b.miss) / (c.miss - b.miss);
  if (!(up * up < along && (1 - up) ** 2 < 1 - along)) return 0.5;
  const towardB = (a.miss / (b.miss - a.miss)) * (c.miss / (b.miss - c.miss));
  const towardC = (a.miss / (c.miss - a.miss)) * (b.miss / (c.miss - b.miss));
  return towardB + (towardC * (c.x - a.x)) / (b.x - a.x);
}

/** Narrows a crossing. The residual says whether it was an answer. */
function closeIn(sample: (x: number) => Sample, near: Sample, far: Sample): Sample | undefined {
  let [c, a, b] = [near, near, far];
  for (let tries = 0; tries < MOST_CLOSINGS; tries++) {
    const next = sample(a.x + shareToTarget(c, a, b) * (b.x - a.x));
    if (!hasValue(next)) return undefined;
    // In a run of answers, such as no sag at all, it goes on to where the run starts.
    const isRun = next.miss === 0 && (a.miss === 0 || b.miss === 0);
    if (Math.abs(next.miss) <= NOISE && !isRun) return next;
    [c, a, b] = Math.sign(next.miss) === Math.sign(a.miss) ? [a, next, b] : [b, next, a];
  }
  return [a, b].find(({miss}) => Math.abs(miss) <= TOLERANCE);
}

/** Results can change fast beside the edge of what is valid, so it is followed while they gain. */
function besideEdge(sample: (x: number) => Sample, valid: Sample, invalid: Sample) {
  let [inside, outside] = [valid, invalid];
  for (let tries = 0; tries < MOST_HALVINGS; tries++) {
    const next = sample((inside.x + outside.x) / 2);
    if (!hasValue(next)) outside = next;
    else if (crosses(inside, next)) return closeIn(sample, inside, next);
    else if (Math.abs(next.miss) >= Math.abs(inside.miss)) return undefined;
    else inside = next;
  }
  return undefined;
}

function answerBetween(sample: (x: number) => Sample, near: Sample, far: Sample) {
  if (crosses(near, far)) return closeIn(sample, near, far);
  if (hasValue(near) === hasValue(far)) return undefined;
  return hasValue(near) ? besideEdge(sample, near, far) : besideEdge(sample, far, near);
}

/** What must stay above zero moves by factors; the rest by amounts of a size usual for it. */
function stridesOf({min, max, aboveMin, usual}: NumberField, start: number): number[] {
  const scale = Math.max(Math.abs(start), Math.min(100, (usual[1] - usual[0]) / 10));
  const away = (by: number) => (aboveMin ? start * Math.exp(by) : start + scale * Math.sinh(by));
  const xs = new Set<number>();
  for (let by = FIRST_STRIDE; by < Math.log(WIDEST_FACTOR); by *= STRIDE_GROWTH) {
    xs.add(Math.min(max, away(by))).add(Math.max(min, away(-by)));
  }
  return [...xs].filter(x => x !== start);
}

const nearestFirst = (xs: number[], start: number) =>
  xs.sort((a, b) => Math.abs(a - start) - Math.abs(b - start));

/** The answer nearest to `start` that a stride brackets. One that is 0 but for rounding is 0. */
export function search(field: NumberField, start: number, missAt: MissAt): Sample | undefined {
  const sample = (x: number) => ({x, miss: missAt(x)});
  const distance = ({x}: Sample) => Math.abs(x - start);
  const first = sample(start);
  if (Math.abs(first.miss) <= NOISE) return first;
  const reached = {below: first, above: first};
  let best: Sample | undefined;
  for (const x of nearestFirst(stridesOf(field, start), start)) {
    const side = x < start ? 'below' : 'above';
    const near = reached[side];
    if (best && distance(near) >= distance(best)) continue;
    reached[side] = sample(x);
    const answer = answerBetween(sample, near, reached[side]);
    if (answer && (!best || distance(answer) < distance(best))) best = answer;
  }
  const zero = best && !differs(0, best.x) && sample(0);
  return zero && Math.abs(zero.miss) <= TOLERANCE ? zero : best;
}

/** The better whole value beside the nearest crossing. */
export function searchWhole({min, max}: Limits, start: number, missAt: MissAt) {
  const samples: Sample[] = [];
  const xs = Array.from({length: max - min + 1}, (_, at) => min + at);
  for (const x of nearestFirst(xs, start)) {
    const here = {x, miss: missAt(x)};
    if (Math.abs(here.miss) <= NOISE) return here;
    const across = samples.find(other => Math.abs(other.x - x) === 1 && crosses(other, here));
    if (across) return Math.abs(across.miss) <= Math.abs(here.miss) ? across : here;
    samples.push(here);
  }
  return undefined;
}
