// Which input Solve changes, when the user has not said.
import type {Calculator, Outcome, ResultField} from '../../types/calculator';
import type {Inputs, NumberField} from '../../types/field';
import {boxedFields} from './entries';
import {numberFields} from './form';
import {solve} from './solve';

/** Each try at a target is a whole search. */
const MOST_TRIES = 3;
const NUDGE = 0.02;

/** The inputs that hold a number, and so can be solved for. */
export const variablesOf = (calculator: Calculator, outcome: Outcome) =>
  numberFields({...outcome, fields: boxedFields(calculator, outcome)}).filter(
    ({key}) => typeof outcome.values[key] === 'number',
  );

function changes(
  calculator: Calculator,
  inputs: Inputs,
  field: NumberField,
  now: number,
  result: string,
) {
  const resultsAt = calculator.vary(inputs, field.key);
  const by = field.whole ? 1 : NUDGE * (Math.abs(now) || field.usual[1]);
  return new Set([now - by, now, now + by].map(x => resultsAt(x)?.[result])).size > 1;
}

/** The first few inputs that move a result: those that it names, those that it is graphed by, the rest. */
export function likelyVariables(
  calculator: Calculator,
  inputs: Inputs,
  outcome: Outcome,
  result: ResultField,
): NumberField[] {
  const variables = variablesOf(calculator, outcome);
  const graphed = outcome.graphs().filter(graph => graph.result === result.key);
  const named = [...(result.solveBy ?? []), ...graphed.map(({variable}) => variable)];
  const ranked = new Set([
    ...named.flatMap(name => variables.filter(({key}) => key === name)),
    ...variables,
  ]);
  if (outcome.status !== 'ok') return [...ranked].slice(0, 1);

  const likely: NumberField[] = [];
  for (const field of ranked) {
    const now = Number(outcome.values[field.key]);
    if (changes(calculator, inputs, field, now, result.key)) likely.push(field);
    if (likely.length === MOST_TRIES) break;
  }
  return likely.length > 0 ? likely : variables.slice(0, 1);
}

/** By the first of `variables` that reaches the target or, if none does, by the first of all. */
export function solveByAny(
  calculator: Calculator,
  inputs: Inputs,
  goal: {readonly result: string; readonly target: number},
  variables: readonly NumberField[],
) {
  let first;
  for (const variable of variables) {
    const tried = {
      variable,
      solution: solve(calculator, inputs, {...goal, variable: variable.key}),
    };
    if (tried.solution.status === 'solved') return tried;
    first ??= tried;
  }
  return first;
}
