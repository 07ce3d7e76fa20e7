import type {Calculator, Graph, SweepPoint} from '../../types/calculator';
import type {Point} from '../../types/diagram';
import type {Inputs} from '../../types/field';
import {sweepCalculator} from '../engine/sweep';

/** Unbroken runs of one result, in base units. */
type Curve = readonly (readonly Point[])[];

export interface Plot {
  readonly points: readonly SweepPoint[];
  /** The graph's own result first. */
  readonly curves: readonly Curve[];
  readonly xRange: readonly [number, number];
  readonly yRange: readonly [number, number];
  /** The result passes through infinity, and the y range leaves out the points nearest to it. */
  readonly hasPole: boolean;
}

const PROBES = 10;
/** Anything larger could overflow on its way to the screen. */
const LARGEST = 1e300;
/** Differences under this share of the value, or under this outright, are rounding. */
const NOISE = 1e-8;
/** Beside a pole, the view covers the middle of the values and this much again either side. */
const CORE = [0.1, 0.9];
const MARGIN = 0.25;

/** Closes in on the steepest part of a gap. A smooth change shrinks; a jump stays; a pole grows. */
function probe(valueAt: (x: number) => number, from: Point, to: Point): 'smooth' | 'jump' | 'pole' {
  const change = Math.abs(to.y - from.y);
  if (change < NOISE * Math.max(1, Math.abs(from.y))) return 'smooth';
  for (let round = 0; round < PROBES; round++) {
    const x = (from.x + to.x) / 2;
    const middle = {x, y: valueAt(x)};
    if (Number.isNaN(middle.y)) return 'pole';
    if (Math.abs(middle.y - from.y) > Math.abs(to.y - middle.y)) to = middle;
    else from = middle;
  }
  const growth = Math.abs(to.y - from.y) / change;
  return growth > 4 ? 'pole' : growth > 0.5 ? 'jump' : 'smooth';
}

/** Only a gap in which the curve changes sign or runs against a neighbor can hide a break. */
function isSuspect(before: Point | undefined, from: Point, to: Point, after: Point | undefined) {
  const change = to.y - from.y;
  const against = (other: number) => change * other < 0;
  return (
    from.y * to.y < 0 || against(from.y - (before ?? from).y) || against((after ?? to).y - to.y)
  );
}

function yRangeOf(curves: readonly Curve[], hasPole: boolean): [number, number] {
  const ys = curves.flatMap(curve => curve.flat().map(({y}) => y)).sort((a, b) => a - b);
  const at = (share: number) => ys[Math.round(share * (ys.length - 1))] ?? 0;
  const [low = 0, high = 0] = CORE.map(at);
  const margin = hasPole ? MARGIN * (high - low) : Infinity;
  const [min, max] = [Math.max(at(0), low - margin), Math.min(at(1), high + margin)];
  if (max - min > NOISE * Math.max(Math.abs(max), 1e-3)) return [min, max];
  const room = Math.abs(max) > NOISE ? Math.abs(max) / 10 : 1;
  return [min - room, max + room];
}

/** Sweeps once, and breaks each line at dropped points, missing results, jumps and poles. */
export function plotOf(calculator: Calculator, inputs: Inputs, graph: Graph): Plot {
  const points = sweepCalculator(calculator, inputs, graph);
  const resultsAt = calculator.vary(inputs, graph.variable);
  const variable = calculator.form(inputs).fields.find(({key}) => key === graph.variable);
  const isWhole = variable?.kind === 'number' && variable.whole;
  const widestGap = isWhole ? Infinity : (1.5 * (graph.max - graph.min)) / (graph.steps - 1);
  let hasPole = false;

  function curveOf(key: string): Curve {
    const valueAt = (x: number) => Number(resultsAt(x)?.[key]);
    const known = points
      .map(({x, results}) => ({x, y: Number(results[key])}))
      .filter(({y}) => Math.abs(y) < LARGEST);
    const runs: Point[][] = [];
    known.forEach((point, at) => {
      const previous = known[at - 1];
      let joins = previous !== undefined && point.x - previous.x < widestGap;
      if (previous && !isWhole && isSuspect(known[at - 2], previous, point, known[at + 1])) {
        const gap = probe(valueAt, previous, point);
        hasPole ||= gap === 'pole';
        joins &&= gap === 'smooth';
      }
      if (!joins) runs.push([]);
      runs[runs.length - 1]?.push(point);
    });
    hasPole ||= known.length > 0 && points.some(({results}) => results[key] === 'atInfinity');
    return runs;
  }

  const partner = calculator.results.find(({key}) => key === graph.result)?.plotWith;
  const curves = (partner ? [graph.result, partner] : [graph.result]).map(curveOf);
  return {
    points,
    curves,
    xRange: [graph.min, graph.max],
    yRange: yRangeOf(curves, hasPole),
    hasPole,
  };
}

/** The index of the point whose x is nearest. */
export function nearestPoint(points: readonly SweepPoint[], x: number): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
