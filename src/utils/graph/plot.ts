import type {Results, SweepPoint} from '../../types/calculator';
import {varied} from '../form/reliance';
import type {Curve} from './curve';
import {curveOf, NOISE} from './curve';
import {stepValues} from './range';
import type {GraphReading} from './reading';

export interface Plot {
  /** Those that are valid and assemble. */
  readonly points: readonly SweepPoint[];
  /** How many others were tried. */
  readonly dropped: number;
  /** The graph's own result first. */
  readonly curves: readonly Curve[];
  readonly xRange: readonly [number, number];
  readonly yRange: readonly [number, number];
  /** The result passes through infinity, and the y range leaves out the points nearest to it. */
  readonly hasPole: boolean;
  /** The swept input takes only whole numbers. */
  readonly isWhole: boolean;
  /** The result rests on a measurement, and so has one point. */
  readonly isMeasured: boolean;
}

/** Anything larger could overflow on its way to the screen. */
const LARGEST = 1e300;
/** A result that varies by less than this share of itself is drawn flat. */
const FLAT = 1e-5;
/** Beside a pole, the view covers the middle of the values and this much again either side. */
const CORE = [0.1, 0.9];
const MARGIN = 0.25;

function yRangeOf(curves: readonly Curve[], hasPole: boolean): [number, number] {
  const ys = curves.flatMap(curve => curve.flat().map(({y}) => y)).sort((a, b) => a - b);
  const at = (share: number) => ys[Math.round(share * (ys.length - 1))] ?? 0;
  const [low = 0, high = 0] = CORE.map(at);
  const margin = hasPole ? MARGIN * (high - low) : Infinity;
  const [min, max] = [Math.max(at(0), low - margin), Math.min(at(1), high + margin)];
  if (max - min > Math.max(FLAT * Math.abs(max), NOISE)) return [min, max];
  const room = Math.abs(max) > NOISE ? Math.abs(max) / 10 : 1;
  return [min - room, max + room];
}

function plottable(results: Results | undefined, key: string): number {
  const value = Number(results?.[key]);
  return Math.abs(value) < LARGEST ? value : NaN;
}

/** Undefined until the range is valid. */
export function plotOf(reading: GraphReading): Plot | undefined {
  const {graph, variable, result, partner, present} = reading;
  if (!graph) return undefined;
  const measured = reading.results.filter(({measuredAt}) => measuredAt?.includes(variable.key));
  const allAt = varied(reading.sheet, variable.key);
  function resultsAt(x: number): Results | undefined {
    const results = allAt(x);
    if (!results || x === present || measured.length === 0) return results;
    return {...results, ...Object.fromEntries(measured.map(({key}) => [key, undefined]))};
  }

  let xs = stepValues(graph);
  const isMeasured = measured.includes(result);
  if (isMeasured && present !== undefined && present >= graph.min && present <= graph.max) {
    const others = xs.filter(x => Math.abs(x - present) > NOISE);
    xs = [...others, present].sort((a, b) => a - b);
  }
  const steps = xs.map(x => ({x, results: resultsAt(x)}));
  const points = steps.flatMap(({x, results}) => (results ? {x, results} : []));

  const isWhole = variable.whole === true;
  const drawn = (partner ? [result, partner] : [result]).map(({key}) => {
    const {runs, hasPole} = curveOf(
      steps.map(({x, results}) => ({x, y: plottable(results, key)})),
      isWhole ? undefined : x => plottable(resultsAt(x), key),
    );
    const reachesInfinity = points.some(({results}) => results[key] === 'atInfinity');
    return {runs, hasPole: hasPole || (runs.length > 0 && reachesInfinity)};
  });
  const curves = drawn.map(({runs}) => runs);
  const hasPole = drawn.some(each => each.hasPole);
  return {
    points,
    dropped: steps.length - points.length,
    curves,
    xRange: [graph.min, graph.max],
    yRange: yRangeOf(curves, hasPole),
    hasPole,
    isWhole,
    isMeasured,
  };
}

export const isBlank = ({curves}: Plot) => curves.every(runs => runs.length === 0);

/** The index of the point whose x is nearest. */
export function nearestPoint(points: readonly SweepPoint[], x: number): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
