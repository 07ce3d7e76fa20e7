import type {Form} from '../../types/calculator';
import type {Field, FieldState, Inputs, Issue} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {readTypedNumber} from '../typedNumber';
import {formatIssue} from '../units/format';
import {fieldIssues} from './form';

export interface Judgement {
  /** The values that `issues` and `notes` are about. They lag behind typing. */
  readonly values: Inputs;
  readonly issues: readonly Issue[];
  readonly notes?: readonly Issue[];
}

/** For a form with no rules between its fields. */
export const judgeFields = (form: Form): Judgement => ({
  values: form.values,
  issues: fieldIssues(form),
});

/** Everything that a form shows of each field, with messages in the user's units. */
export function fieldStates(
  {fields, values}: Form,
  judged: Judgement,
  unitOf: (field: Field) => Unit,
  notation: Notation,
): FieldState[] {
  return fields.map(field => {
    const {key} = field;
    const unit = unitOf(field);
    const issue = judged.issues.find(other => other.key === key);
    const note = judged.notes?.find(other => other.key === key);
    const held = judged.values[key];
    const reading =
      issue && field.kind === 'number' && typeof held === 'string'
        ? readTypedNumber(held, {quantity: field.quantity, unit, ...notation})
        : undefined;
    return {
      field,
      value: values[key] ?? '',
      unit,
      error:
        reading && 'message' in reading
          ? reading.message
          : issue && formatIssue(issue, unit, notation),
      isUnfinished: reading?.outcome === 'unfinished',
      note: note && formatIssue(note, unit, notation),
    };
  });
}
