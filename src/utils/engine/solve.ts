import type {Calculator} from '../../types/calculator';
import type {Inputs, Limits, NumberField} from '../../types/field';
import type {Sample} from './solveLeads';
import {crosses, isAnswer, leadAt, NOISE} from './solveLeads';
import {isUsual} from './usual';

export interface Goal {
  readonly result: string;
  readonly target: number;
  readonly variable: string;
}

export type Solution =
  /** `reached` differs from the target only for a whole-number input. */
  | {readonly status: 'solved'; readonly value: number; readonly reached: number}
  | {readonly status: 'outOfReach' | 'noEffect'};

/** The result less the target, as a share of the target, and NaN where there is no result. */
type MissAt = (x: number) => number;

const FIRST_STRIDE = 0.03;
const STRIDE_GROWTH = 1.5;
/** A size or rate is sought within this factor of where it is now. */
const WIDEST_FACTOR = 1e9;
/** A mounted leaf spring takes up to a millisecond a sample. Most searches need a third of this. */
const MAX_SAMPLES = 90;

/** What must stay above zero moves by factors; the rest by amounts of a size usual for it. */
function axisOf({min, max, aboveMin, usual}: NumberField, start: number) {
  const scale = Math.max(Math.abs(start), Math.min(100, (usual[1] - usual[0]) / 10));
  const low = aboveMin ? start / WIDEST_FACTOR : min;
  const high = Math.min(max, (aboveMin ? start : scale) * WIDEST_FACTOR);
  const away = (by: number) => (aboveMin ? start * Math.exp(by) : start + scale * Math.sinh(by));
  const valueAt = (by: number) => Math.min(high, Math.max(low, away(by)));
  const byOf = (x: number) => (aboveMin ? Math.log(x / start) : Math.asinh((x - start) / scale));

  function stridesTo(limit: number): number[] {
    const end = byOf(limit);
    const strides = [];
    for (let by = FIRST_STRIDE; by < Math.abs(end); by *= STRIDE_GROWTH) {
      strides.push(Math.sign(end) * by);
    }
    return end === 0 ? strides : [...strides, end];
  }
  return {valueAt, march: [...stridesTo(low), ...stridesTo(high)]};
}

function isFlat(samples: readonly Sample[]): boolean {
  const misses = samples.map(({miss}) => miss).filter(miss => !Number.isNaN(miss));
  const spread = Math.max(...misses) - Math.min(...misses);
  return misses.length > 1 && spread <= NOISE * Math.max(1, Math.abs(misses[0] ?? 0));
}

/**
 * Marches outward, nearest stride first, and follows each lead as it turns up. It ends once
 * nothing is left to try that is nearer than an answer.
 */
function search(field: NumberField, start: number, missAt: MissAt, isZero: boolean) {
  const {valueAt, march} = axisOf(field, start);
  const distance = (by: number) => Math.abs(valueAt(by) - start);
  march.sort((a, b) => distance(a) - distance(b));
  const samples: Sample[] = [];
  let best: Sample | undefined;

  function next(): number | undefined {
    const reach = best && !isFlat(samples) ? distance(best.by) : Infinity;
    let nearest = reach;
    let probe: number | undefined;
    for (let at = 0; at < samples.length; at++) {
      const lead = leadAt(samples, at);
      const from = lead ? Math.min(distance(lead.from), distance(lead.to)) : Infinity;
      if (from < nearest) [nearest, probe] = [from, lead?.probe];
    }
    // A dip shows only once the stride after it is taken.
    while (probe === undefined && march.length > 0) {
      const by = march.shift() ?? 0;
      if (distance(by / STRIDE_GROWTH ** 2) < reach) probe = by;
    }
    return probe;
  }

  for (let by: number | undefined = 0; by !== undefined; by = next()) {
    const x = valueAt(by);
    const isUnusual = !isUsual(field.usual, x);
    const place = by;
    const after = samples.findIndex(other => other.by > place);
    samples.splice(after < 0 ? samples.length : after, 0, {by, x, miss: missAt(x), isUnusual});
    best = samples
      .filter((_, at) => isAnswer(samples, at, isZero))
      .sort((a, b) => distance(a.by) - distance(b.by))[0];
    if (samples.length === MAX_SAMPLES) break;
  }
  return {samples, best};
}

/** The nearest whole value that meets the target, or the better one beside the nearest crossing. */
function searchWhole({min, max}: Limits, start: number, missAt: MissAt) {
  const xs = Array.from({length: max - min + 1}, (_, at) => min + at);
  const samples: Sample[] = [];
  let best: Sample | undefined;
  for (const x of xs.sort((a, b) => Math.abs(a - start) - Math.abs(b - start))) {
    if (best && !isFlat(samples)) break;
    const here = {by: x - start, x, miss: missAt(x)};
    const across = samples.find(other => Math.abs(other.x - x) === 1 && crosses(other, here));
    if (across) best ??= Math.abs(across.miss) <= Math.abs(here.miss) ? across : here;
    else if (Math.abs(here.miss) <= NOISE) best ??= here;
    samples.push(here);
  }
  return {samples, best};
}

/** Finds the value of one input, nearest to its present one, that gives a result its target. */
export function solve(calculator: Calculator, inputs: Inputs, goal: Goal): Solution {
  const {result, target, variable} = goal;
  const {fields, values} = calculator.form(inputs);
  const field = fields.find(({key}) => key === variable);
  const present = values[variable];
  if (field?.kind !== 'number' || typeof present !== 'number') return {status: 'noEffect'};

  const resultsAt = calculator.vary(inputs, variable);
  const size = Math.abs(target) || 1;
  const missAt = (x: number) => {
    const value = resultsAt(x)?.[result];
    return typeof value === 'number' ? (value - target) / size : NaN;
  };
  const start =
    field.aboveMin && present <= 0
      ? field.usual[1]
      : Math.min(field.max, Math.max(field.min, present));
  const {samples, best} = field.whole
    ? searchWhole(field, start, missAt)
    : search(field, start, missAt, target === 0);

  if (isFlat(samples)) return {status: 'noEffect'};
  return best
    ? {status: 'solved', value: best.x, reached: target + best.miss * size}
    : {status: 'outOfReach'};
}
