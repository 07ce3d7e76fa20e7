import type {Calculator} from '../../types/calculator';
import type {Inputs, Limits} from '../../types/field';

export interface Goal {
  readonly result: string;
  readonly target: number;
  readonly variable: string;
}

export type Solution =
  /** `reached` differs from the target only for a whole-number input. */
  | {readonly status: 'solved'; readonly value: number; readonly reached: number}
  | {readonly status: 'outOfReach' | 'noEffect'};

/** `miss` is the result less the target, and NaN where there is no result. */
interface Sample {
  readonly x: number;
  readonly miss: number;
}

const FIRST_STRIDE = 0.01;
const STRIDE_GROWTH = 1.4;
/** A size or rate is sought within this factor of where it is now. */
const WIDEST_FACTOR = 1e9;
const SEARCH_HALVINGS = 16;
const CLOSING_HALVINGS = 44;
const MAX_SAMPLES = 400;
/** A turn toward the target by more than this share of the miss may be a pole. */
const SPIKE = 0.002;
/** A residual must be under this share of the target. */
const TOLERANCE = 1e-7;
/** Changes under this share of a result are rounding. */
const NOISE = 1e-11;

/** Values from `start` out to both limits, in growing strides and in ascending order. */
function march({min, max, aboveMin, quantity}: Limits, start: number): number[] {
  // What must stay above zero moves by factors; the rest by amounts of a size usual for its kind.
  const scale = Math.max(Math.abs(start), quantity === 'length' ? 100 : 10);
  const away = (by: number) => (aboveMin ? start * Math.exp(by) : start + by * scale);
  const low = aboveMin ? start / WIDEST_FACTOR : min;
  const high = Math.min(max, (aboveMin ? start : scale) * WIDEST_FACTOR);
  const xs = new Set([low, start, high]);
  for (let by = FIRST_STRIDE; away(-by) > low || away(by) < high; by *= STRIDE_GROWTH) {
    xs.add(Math.max(low, away(-by))).add(Math.min(high, away(by)));
  }
  return [...xs].sort((a, b) => a - b);
}

const crosses = (a?: Sample, b?: Sample) => !!a && !!b && a.miss * b.miss < 0;

/**
 * The curve turns at `here`. Turning back from the target, it may touch it close by; turning
 * sharply toward it, it may be beside a pole that hides a crossing.
 */
function turns(before: number, here: number, after: number, noise: number): boolean {
  if ((here - before) * (after - here) > 0) return false;
  const depth = here < 0 ? 2 * here - before - after : before + after - 2 * here;
  const size = Math.abs(here);
  return depth > noise + NOISE * size || depth < -SPIKE * size;
}

/** Halves every gap that may hold an answer: a crossing, a turn, or the edge of what is valid. */
function refine(samples: Sample[], sampleAt: (x: number) => Sample, noise: number): Sample[] {
  const finer: Sample[] = [];
  let previous: Sample | undefined;
  let turnedBefore = false;
  samples.forEach((here, at) => {
    const before = previous?.miss ?? NaN;
    const turnsHere = turns(before, here.miss, samples[at + 1]?.miss ?? NaN, noise);
    if (previous) {
      const isEdge = Number.isNaN(before) !== Number.isNaN(here.miss);
      const mayHold = isEdge || turnsHere || turnedBefore || before * here.miss < 0;
      const middle = (previous.x + here.x) / 2;
      if (mayHold && middle > previous.x && middle < here.x) finer.push(sampleAt(middle));
    }
    finer.push(here);
    previous = here;
    turnedBefore = turnsHere;
  });
  return finer;
}

/** Closes in on the target between two samples that lie on either side of it. */
function bisect(low: Sample, high: Sample, sampleAt: (x: number) => Sample): Sample[] {
  for (let halving = 0; halving < CLOSING_HALVINGS && crosses(low, high); halving++) {
    const middle = sampleAt((low.x + high.x) / 2);
    if (crosses(middle, high)) low = middle;
    else high = middle;
  }
  return [low, high];
}

/** The residual decides, so a pole or a jump across the target is never taken for an answer. */
function nearestAnswer(
  samples: Sample[],
  sampleAt: (x: number) => Sample,
  target: number,
  start: number,
) {
  const leads = samples
    .map((here, at) => ({here, before: samples[at - 1], after: samples[at + 1]}))
    .sort((a, b) => Math.abs(a.here.x - start) - Math.abs(b.here.x - start));
  const tolerance = TOLERANCE * (Math.abs(target) || 1);
  for (const {before, here, after} of leads) {
    const miss = Math.abs(here.miss);
    if (miss === 0) return here;
    const across = [before, after].find(other => crosses(here, other));
    if (across) {
      const closest = leastBy(bisect(here, across, sampleAt), end => Math.abs(end.miss));
      if (closest && Math.abs(closest.miss) <= tolerance) return closest;
    } else if (miss <= tolerance && target !== 0) {
      // It touches without crossing. Zero is left out: a rate only nears it as a size shrinks.
      if (![before, after].some(other => other && Math.abs(other.miss) < miss)) return here;
    }
  }
  return undefined;
}

/** The whole values on either side of each crossing. */
const wholeAnswers = (samples: Sample[], target: number) =>
  samples.filter(
    (here, at) =>
      Math.abs(here.miss) <= TOLERANCE * Math.abs(target) ||
      crosses(samples[at - 1], here) ||
      crosses(here, samples[at + 1]),
  );

const leastBy = (samples: Sample[], cost: (sample: Sample) => number) =>
  samples.sort((a, b) => cost(a) - cost(b))[0];

function isFlat(samples: Sample[], target: number): boolean {
  const results = samples.map(({miss}) => miss + target).filter(result => !Number.isNaN(result));
  const spread = Math.max(...results) - Math.min(...results);
  return results.length > 1 && spread <= NOISE * Math.abs(results[0] ?? 0);
}

/** Finds the value of one input, nearest to its present one, that gives a result its target. */
export function solve(calculator: Calculator, inputs: Inputs, goal: Goal): Solution {
  const {result, target, variable} = goal;
  const {fields, values} = calculator.form(inputs);
  const field = fields.find(({key}) => key === variable);
  const start = values[variable];
  if (field?.kind !== 'number' || typeof start !== 'number') return {status: 'noEffect'};

  const resultsAt = calculator.vary(inputs, variable);
  const resultAt = (x: number) => {
    const value = resultsAt(x)?.[result];
    return typeof value === 'number' ? value : NaN;
  };
  const sampleAt = (x: number): Sample => ({x, miss: resultAt(x) - target});

  let samples: Sample[];
  let best: Sample | undefined;
  if (field.whole) {
    samples = Array.from({length: field.max - field.min + 1}, (_, at) => sampleAt(field.min + at));
    best = leastBy(wholeAnswers(samples, target), ({miss}) => Math.abs(miss));
  } else {
    const from = field.aboveMin && start <= 0 ? 1 : Math.min(field.max, Math.max(field.min, start));
    samples = march(field, from).map(sampleAt);
    for (let round = 0; round < SEARCH_HALVINGS && samples.length < MAX_SAMPLES; round++) {
      samples = refine(samples, sampleAt, NOISE * Math.max(1, Math.abs(target)));
    }
    best = nearestAnswer(samples, sampleAt, target, start);
  }

  if (isFlat(samples, target)) return {status: 'noEffect'};
  return best
    ? {status: 'solved', value: best.x, reached: resultAt(best.x)}
    : {status: 'outOfReach'};
}
