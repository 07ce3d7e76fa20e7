// A graph's choices are a small form: a variable, a result, min, max and steps.
import type {Calculator, Form, Graph} from '../../types/calculator';
import type {Inputs, Issue, NumberField} from '../../types/field';
import type {VehicleType} from '../../types/records';
import {boxedFields} from '../engine/entries';
import {count} from '../engine/fields';
import {fieldIssues, numberFields, resolveForm, toFields} from '../engine/form';
import {DEFAULT_STEPS} from '../engine/sweep';

/** What is graphed. */
export interface Subject {
  readonly calculator: Calculator;
  readonly inputs: Inputs;
  readonly vehicleType?: VehicleType;
  readonly exampleKeys: readonly string[];
}

const MAX_STEPS = 200;
/** An axis can be labeled up to this size, and down to this span, outright or as a share of its ends. */
const LARGEST_END = 1e12;
const LEAST_SPAN = 1e-3;
const LEAST_SHARE = 1e-5;

/** From, To and Points, in the swept input's own unit and limits. Whole numbers are all taken. */
export function rangeForm(variable: NumberField, range: Inputs): Form {
  const {quantity, min, topic, usual, whole} = variable;
  const like = {quantity, min, max: Math.min(variable.max, LARGEST_END), topic, usual, whole};
  const ends = Object.entries({min: 'From', max: 'To'}).map(([key, label]): NumberField => ({
    ...like,
    kind: 'number',
    default: '',
    key,
    label,
  }));
  const steps = toFields({steps: count(2, MAX_STEPS)('Points', DEFAULT_STEPS, [2, MAX_STEPS])});
  return resolveForm(whole ? ends : [...ends, ...steps], range);
}

function spanIssues(min: number, max: number): Issue[] {
  if (max <= min) return [{key: 'max', message: 'Must be more than From, {0}', limits: [min]}];
  const least = Math.max(LEAST_SPAN, LEAST_SHARE * Math.abs(max));
  const message = 'Too close to From. Leave at least {0} between them';
  return max - min < least ? [{key: 'max', message, limits: [least]}] : [];
}

/** Those that apply at the present inputs or within the range, such as what an empty load would add. */
function plottableResults({calculator, inputs, vehicleType}: Subject, key: string, xs: number[]) {
  const listed = [inputs, ...xs.map(x => ({...inputs, [key]: x}))]
    .flatMap(tried => calculator.outcome(tried, vehicleType).listed)
    .filter(({withheld}) => !withheld);
  return calculator.results.flatMap(result => listed.find(it => it.key === result.key) ?? []);
}

/** `graph` is there when the choices are valid. Undefined: the variable is not a present input. */
export function readGraph(subject: Subject, choices: Inputs) {
  const {calculator, inputs, vehicleType} = subject;
  const given = calculator.form(inputs, vehicleType);
  const variables = numberFields({...given, fields: boxedFields(calculator, given)});
  const variable = variables.find(({key}) => key === choices.variable);
  if (!variable) return undefined;

  const form = rangeForm(variable, choices);
  const [min, max] = [Number(choices.min), Number(choices.max)];
  const steps = variable.whole ? max - min + 1 : Number(form.values.steps);
  const boxIssues = fieldIssues(form);
  const issues = boxIssues.length > 0 ? boxIssues : spanIssues(min, max);
  const isValid = issues.length === 0;

  const tried = isValid ? [min, (min + max) / 2, max] : [];
  const results = plottableResults(subject, variable.key, tried);
  const result =
    results.find(({key}) => key === choices.result) ?? results[0] ?? calculator.results[0];
  const partner = results.find(({key}) => key === result.plotWith);
  const held = given.values[variable.key];
  const present = typeof held === 'number' ? held : undefined;
  const graph: Graph | undefined = isValid
    ? {variable: variable.key, result: result.key, min, max, steps}
    : undefined;
  return {
    variables,
    variable,
    present,
    results,
    result,
    partner,
    values: form.values,
    issues,
    graph,
  };
}

export type GraphReading = NonNullable<ReturnType<typeof readGraph>>;
