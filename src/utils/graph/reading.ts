// A graph's choices are a small form: a variable, a result, min, max and steps.
import type {Form, Graph} from '../../types/calculator';
import type {Inputs, Issue, NumberField} from '../../types/field';
import type {Surroundings, Worksheet} from '../../types/form';
import {count} from '../engine/fields';
import {fieldIssues, resolveForm, toFields} from '../engine/form';
import {DEFAULT_STEPS} from '../engine/sweep';
import {reduce} from '../form/reducer';
import {worksheetWith} from '../form/reliance';
import {worksheetOf} from '../form/worksheet';
import {variablesOf} from '../solve/solve';

/** The form that is graphed. */
export interface Graphed {
  readonly surroundings: Surroundings;
  readonly sheet: Worksheet;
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

/** An empty box may bring others with it. The graph has them as the form would, once it was typed in. */
export function withVariable({surroundings, sheet}: Graphed, {key, usual}: NumberField): Worksheet {
  if (sheet.values[key] !== '') return sheet;
  const state = {entries: sheet.entries, undo: []};
  const {entries} = reduce(surroundings, state, {type: 'type', key, value: usual[1]});
  return worksheetOf(surroundings, entries);
}

/** Those that apply at the present inputs or within the range, such as what an empty load would add. */
function plottableResults(sheets: readonly Worksheet[]) {
  const listed = sheets
    .flatMap(({calculator, inputs, vehicleType}) => calculator.outcome(inputs, vehicleType).listed)
    .filter(({withheld}) => !withheld);
  const all = sheets[0]?.calculator.results ?? [];
  return all.flatMap(result => listed.filter(it => it.key === result.key).slice(-1));
}

/** `graph` is there when the choices are valid. Undefined: the variable is not a present input. */
export function readGraph(graphed: Graphed, choices: Inputs) {
  const given = graphed.sheet;
  const variables = variablesOf(given);
  const variable = variables.find(({key}) => key === choices.variable);
  if (!variable) return undefined;
  const sheet = withVariable(graphed, variable);

  const form = rangeForm(variable, choices);
  const [min, max] = [Number(choices.min), Number(choices.max)];
  const steps = variable.whole ? max - min + 1 : Number(form.values.steps);
  const boxIssues = fieldIssues(form);
  const issues = boxIssues.length > 0 ? boxIssues : spanIssues(min, max);
  const isValid = issues.length === 0;

  const tried = isValid ? [min, (min + max) / 2, max] : [];
  const results = plottableResults([
    given,
    ...tried.map(x => worksheetWith(sheet, variable.key, x)),
  ]);
  const result =
    results.find(({key}) => key === choices.result) ?? results[0] ?? sheet.calculator.results[0];
  const partner = results.find(({key}) => key === result.plotWith);
  const held = given.values[variable.key];
  const present = typeof held === 'number' ? held : undefined;
  const graph: Graph | undefined = isValid
    ? {variable: variable.key, result: result.key, min, max, steps}
    : undefined;
  return {
    sheet,
    /** The boxes that are in the graph and not on the form. */
    brought: sheet.boxes.filter(({key}) => !(key in given.origins)),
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
