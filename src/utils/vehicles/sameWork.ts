import type {Calculator} from '../../types/calculator';
import type {Entries} from '../../types/records';
import {merged} from '../engine/entries';

/**
 * Saving one in place of the other would change nothing that the user can see. Accepting an
 * example is a change, and so is overriding the vehicle; a choice that is only confirmed is not.
 */
export function isSameWork(calculator: Calculator, a: Entries, b: Entries): boolean {
  const fields = [...calculator.fields, ...(calculator.rowSet?.rows.flat() ?? [])];
  const [givenA, givenB] = [merged(a), merged(b)];
  const isSameInput = (key: string) => {
    if (a.inputs[key] === b.inputs[key]) return true;
    const field = fields.find(other => other.key === key);
    if (field?.kind !== 'choice' || field.follows) return false;
    return (givenA[key] ?? field.default) === (givenB[key] ?? field.default);
  };
  if (!Object.keys({...a.inputs, ...b.inputs}).every(isSameInput)) return false;
  const [formA, formB] = [calculator.form(givenA), calculator.form(givenB)];
  return formA.fields.every(({key}) => formA.values[key] === formB.values[key]);
}
