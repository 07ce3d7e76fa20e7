import type {Calculator, Form, Results} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import type {Layers} from './entries';
import {exampleFields, originOf} from './entries';

/** Results to compare with, and the examples that they rest on. */
export interface Baseline {
  readonly results: Results;
  readonly examples: Inputs;
  readonly hasTypedNumber: boolean;
}

export function baselineOf(calculator: Calculator, setup: Layers & {inputs: Inputs}): Baseline {
  const outcome = calculator.outcome(setup.inputs);
  const examples = exampleFields(calculator, outcome, setup);
  return {
    results: outcome.results,
    examples: Object.fromEntries(examples.map(({key}) => [key, outcome.values[key]])),
    hasTypedNumber: outcome.fields.some(
      field => field.kind === 'number' && originOf(field, outcome, setup) === 'typed',
    ),
  };
}

/**
 * A difference from an example says nothing of the user's part. An example may be on both sides of
 * a comparison, but it cannot be what changed, nor all that there was.
 */
export function isComparable(
  {examples, hasTypedNumber}: Baseline,
  {fields, values}: Form,
): boolean {
  const keys = Object.keys(examples);
  const stillHolds = (key: string) =>
    values[key] === examples[key] && fields.some(field => field.key === key);
  return keys.length === 0 || (hasTypedNumber && keys.every(stillHolds));
}
