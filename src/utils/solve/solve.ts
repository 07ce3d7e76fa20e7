// The value of one input that gives a result its target, and which input to try.
import type {ResultField} from '../../types/calculator';
import type {NumberField} from '../../types/field';
import type {Worksheet} from '../../types/form';
import {numberFields} from '../engine/form';
import type {Answer} from '../form/answer';
import {nudges, varied} from '../form/reliance';
import {differs} from '../units/differs';
import {search, searchWhole} from './search';

/** Each try at a target is a whole search. */
const MOST_TRIES = 3;

export type Solution =
  /** `reached` differs from the target only for a whole-number input. */
  | {readonly status: 'solved'; readonly value: number; readonly reached: number}
  | {readonly status: 'outOfReach' | 'noEffect'};

/** The boxes that a graph or Solve may vary. One that is shown negated goes by its stored sign. */
export function variablesOf({calculator, boxes, values}: Worksheet): NumberField[] {
  const held = calculator.held(values);
  return numberFields(boxes)
    .filter(({key}) => !held.includes(key))
    .map(field => (field.negated ? {...field, label: field.negated, negated: undefined} : field));
}

/** Those that hold a number, and that the result does not rest on as a measurement. */
export const solvableBy = (sheet: Worksheet, {measuredAt}: ResultField) =>
  variablesOf(sheet).filter(
    ({key}) => typeof sheet.values[key] === 'number' && !measuredAt?.includes(key),
  );

/** Of several answers, it gives the nearest to the present value. */
export function solve(
  sheet: Worksheet,
  field: NumberField,
  {result, target}: {readonly result: string; readonly target: number},
): Solution {
  const resultsAt = varied(sheet, field.key);
  const size = Math.abs(target) || 1;
  const seen: number[] = [];
  function missAt(x: number) {
    const value = resultsAt(x)?.[result];
    if (typeof value !== 'number') return NaN;
    seen.push(value);
    return (value - target) / size;
  }
  const present = Number(sheet.values[field.key]);
  const start =
    field.aboveMin && present <= 0
      ? field.usual[1]
      : Math.min(field.max, Math.max(field.min, present));
  const best = (field.whole ? searchWhole : search)(field, start, missAt);
  if (best) return {status: 'solved', value: best.x, reached: target + best.miss * size};
  const isFlat = seen.length > 1 && !seen.some(value => differs(seen[0], value));
  return {status: isFlat ? 'noEffect' : 'outOfReach'};
}

/** The first few inputs that move a result: those that it names, those that it is graphed by, the rest. */
export function likelyVariables(answer: Answer, result: ResultField): NumberField[] {
  const {sheet} = answer;
  const variables = solvableBy(sheet, result);
  const graphs = answer.graphs(sheet.question.id);
  const graphed = [...graphs.filter(graph => graph.result === result.key), ...graphs];
  const named = [...(result.solveBy ?? []), ...graphed.map(({variable}) => variable)];
  const ranked = new Set([
    ...named.flatMap(name => variables.filter(({key}) => key === name)),
    ...variables,
  ]);
  if (answer.status !== 'ok') return [...ranked].slice(0, 1);

  const likely: NumberField[] = [];
  for (const field of ranked) {
    const resultsAt = varied(sheet, field.key);
    const moves = (x: number) => {
      const results = resultsAt(x);
      return results && differs(answer.results[result.key], results[result.key]);
    };
    if (nudges(field, Number(sheet.values[field.key])).some(moves)) likely.push(field);
    if (likely.length === MOST_TRIES) break;
  }
  return likely.length > 0 ? likely : variables.slice(0, 1);
}

/** By the first of `variables` that reaches the target or, if none does, by the first of all. */
export function solveByAny(
  sheet: Worksheet,
  variables: readonly NumberField[],
  goal: Parameters<typeof solve>[2],
) {
  let first;
  for (const variable of variables) {
    const solved = {variable, solution: solve(sheet, variable, goal)};
    if (solved.solution.status === 'solved') return solved;
    first ??= solved;
  }
  return first;
}
