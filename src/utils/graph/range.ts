import type {Calculator, Form, Graph} from '../../types/calculator';
import type {Inputs, NumberField} from '../../types/field';
import {count} from '../engine/fields';
import {fieldIssues, numberFields, resolveForm, toFields} from '../engine/form';
import {DEFAULT_STEPS} from '../engine/sweep';

const MAX_STEPS = 200;

/** The results that there are to plot, including any that an empty `variable` would add. */
function plottableResults(calculator: Calculator, inputs: Inputs, variable: NumberField) {
  const filled = variable.optional ? {...inputs, [variable.key]: variable.max} : inputs;
  return calculator.outcome(filled).listed;
}

/** A first range for an input that has no preset. */
export function rangeAround(field: NumberField, value: Inputs[string]) {
  const {min, max, whole, aboveMin, quantity} = field;
  if (whole) return {min, max, steps: max - min + 1};
  const middle = typeof value === 'number' ? value : 400;
  const reach = Math.max(Math.abs(middle) / 4, aboveMin ? 0 : quantity === 'length' ? 50 : 5);
  return {
    min: Math.max(min, middle - reach),
    max: Math.min(max, middle + reach),
    steps: DEFAULT_STEPS,
  };
}

/** From, To and Points, as a form in the swept input's own unit and limits. */
export function rangeForm(variable: NumberField, range: Inputs): Form {
  const {quantity, min, max, topic, usual} = variable;
  const end = (key: string, label: string): NumberField => ({
    kind: 'number',
    default: '',
    key,
    label,
    topic,
    usual,
    quantity,
    min,
    max,
  });
  const steps = toFields({steps: count(2, MAX_STEPS)('Points', DEFAULT_STEPS, [2, MAX_STEPS])});
  return resolveForm([end('min', 'From'), end('max', 'To'), ...steps], range);
}

/**
 * Reads a graph's choices: a variable, a result, min, max and steps. `graph` is there when they
 * are valid. Undefined means that the variable is not one of the present inputs.
 */
export function readGraph(calculator: Calculator, inputs: Inputs, choices: Inputs) {
  const variables = numberFields(calculator.form(inputs));
  const variable = variables.find(({key}) => key === choices.variable);
  if (!variable) return undefined;
  const results = plottableResults(calculator, inputs, variable);
  const result = results.find(({key}) => key === choices.result) ?? calculator.results[0];

  const form = rangeForm(variable, choices);
  const issues = fieldIssues(form);
  const [min, max, steps] = [Number(choices.min), Number(choices.max), Number(choices.steps)];
  if (issues.length === 0 && max <= min) {
    issues.push({key: 'max', message: 'Must be more than From, {0}', limits: [min]});
  }
  const graph: Graph | undefined =
    issues.length === 0 ? {variable: variable.key, result: result.key, min, max, steps} : undefined;
  return {variables, variable, results, result, values: form.values, issues, graph};
}

export type GraphReading = NonNullable<ReturnType<typeof readGraph>>;
