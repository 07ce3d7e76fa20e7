import type {Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';

/** The user's numbers and choices are the same, whatever the examples under them. */
export const hasSameInputs = (a: Entries, b: Entries) =>
  a.vehicleType === b.vehicleType &&
  [a, b].every(({inputs}) => Object.keys(inputs).every(key => a.inputs[key] === b.inputs[key]));

/**
 * Saving one in place of the other would change no number. Accepting an example is a change, and so
 * is overriding the vehicle; confirming a choice or opening a question is not.
 */
export function isSameWork(a: Worksheet, b: Worksheet): boolean {
  // A number that a choice hides is kept, and so counts.
  const hiddenNumbers = ({entries, fields}: Worksheet) =>
    Object.entries(entries.inputs)
      .filter(([key, value]) => typeof value === 'number' && !fields.some(it => it.key === key))
      .sort()
      .join();
  const isSameField = ({key}: {key: string}) =>
    a.values[key] === b.values[key] && a.leads[key]?.source?.id === b.leads[key]?.source?.id;
  const isSameBox = ({key, kind}: {key: string; kind: string}) =>
    kind === 'choice' || a.values[key] === '' || a.origins[key] === b.origins[key];
  return (
    a.end === b.end &&
    a.fields.length === b.fields.length &&
    a.fields.every(isSameField) &&
    a.boxes.every(isSameBox) &&
    hiddenNumbers(a) === hiddenNumbers(b)
  );
}
