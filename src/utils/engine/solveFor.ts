// Which input Solve changes, when the user has not said.
import type {Calculator, Outcome, ResultField} from '../../types/calculator';
import type {Fix, Inputs, NumberField} from '../../types/field';
import {boxedFields} from './entries';
import {numberFields} from './form';
import type {Solution} from './solve';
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

export interface Answer {
  readonly variable: NumberField;
  /** "measured": the result holds only at the present value of this input. */
  readonly solution: Solution | {readonly status: 'measured'};
  /** What must be set with the answer, for the part to stay the same. */
  readonly restated?: Fix;
}

interface Question {
  readonly inputs: Inputs;
  readonly outcome: Outcome;
  readonly result: ResultField;
  readonly target: number;
}

function answerBy(calculator: Calculator, question: Question, variable: NumberField): Answer {
  const {inputs, outcome, result, target} = question;
  // Where nothing stands as it was measured, the search is for a position in which it would.
  const isMeasured = outcome.status === 'ok' && result.measuredAt?.includes(variable.key);
  const restated = isMeasured ? outcome.restated() : undefined;
  if (isMeasured && !restated) return {variable, solution: {status: 'measured'}};
  const goal = {result: result.key, target, variable: variable.key};
  return {variable, restated, solution: solve(calculator, {...inputs, ...restated?.sets}, goal)};
}

/** By the first of `variables` that reaches the target or, if none does, by the first of all. */
export function solveByAny(
  calculator: Calculator,
  question: Question,
  variables: readonly NumberField[],
) {
  let first;
  for (const variable of variables) {
    const answer = answerBy(calculator, question, variable);
    if (answer.solution.status === 'solved') return answer;
    first ??= answer;
  }
  return first;
}
