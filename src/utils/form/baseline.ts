import type {Results} from '../../types/calculator';
import type {Worksheet} from '../../types/form';
import {examplesBehind} from './reliance';
import {hasOwnNumber} from './worksheet';

/** A form to compare with. */
export interface Baseline {
  readonly sheet: Worksheet;
  readonly results: Results;
}

export const baselineOf = (sheet: Worksheet): Baseline => ({
  sheet,
  results: sheet.calculator.outcome(sheet.inputs, sheet.vehicleType).results,
});

/**
 * A difference from an example says nothing of the user's part. An example may be on both sides of
 * a comparison, but it cannot be what changed, nor all that there was.
 */
export function isComparable({sheet: then}: Baseline, now: Worksheet, result: string): boolean {
  const examples = examplesBehind(then, [result]);
  const stillHolds = (key: string) =>
    key in now.origins && (now.values[key] === then.values[key] || key in now.shares);
  return examples.length === 0 || (hasOwnNumber(then) && examples.every(stillHolds));
}
