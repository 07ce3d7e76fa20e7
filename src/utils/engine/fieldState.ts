import type {Form} from '../../types/calculator';
import type {Field, FieldState, Fix, Inputs, Issue, Note, NumberField} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {readTypedNumber} from '../typedNumber';
import {formatMeasure} from '../units/format';
import {fieldIssues} from './form';
import type {Reader} from './messages';
import {formatMessage} from './messages';
import {farSide, likelyMeant} from './usual';

export interface Judgement {
  /** The values that `issues` and `notes` are about. They lag behind typing. */
  readonly values: Inputs;
  readonly issues: readonly Issue[];
  readonly notes?: readonly Note[];
}

/** For a form with no rules between its fields. */
export const judgeFields = (form: Form): Judgement => ({
  values: form.values,
  issues: fieldIssues(form),
});

/** All that it takes to read what is typed in a field's box. */
export const boxContext = (field: NumberField, unit: Unit, {decimalSeparator}: Notation) => ({
  quantity: field.quantity,
  usual: field.usual,
  label: field.label,
  reciprocal: field.reciprocal !== undefined,
  unit,
  decimalSeparator,
});

type Remarks = Pick<FieldState, 'error' | 'isUnfinished' | 'note' | 'fixes'>;

const offer = ({key, usual}: NumberField, value: number, unit: Unit, notation: Notation): Fix => ({
  label: `Use ${formatMeasure(value, unit, notation, usual)}`,
  sets: {[key]: value},
});

function onText(field: NumberField, text: string, unit: Unit, notation: Notation): Remarks {
  const reading = readTypedNumber(text, boxContext(field, unit, notation));
  if (reading.outcome === 'number') return {};
  return {
    error: reading.message,
    isUnfinished: reading.outcome === 'unfinished',
    fixes: reading.readings?.map(value => offer(field, value, unit, notation)),
  };
}

function onUnusual(field: NumberField, value: number, unit: Unit, reader: Reader): Remarks {
  const side = farSide(field.usual, value);
  if (!side) return {};
  const meant = likelyMeant(field, value, unit);
  const message = `Far ${side} the usual {0} to {1}. Check the number and its unit`;
  const limits = field.usual.map(end => Number((end / unit.factor).toPrecision(2)) * unit.factor);
  return {
    note: formatMessage({message, limits}, unit, reader),
    fixes: meant && [offer(field, meant.value, meant.unit, reader.notation)],
  };
}

/** A note's words and its correction, in the user's units. */
export function wordedNote(note: Note, unit: Unit, reader: Reader): Remarks {
  const {fix, limits} = note;
  return {
    note: formatMessage(note, unit, reader),
    fixes: fix && [{...fix, label: formatMessage({message: fix.label, limits}, unit, reader)}],
  };
}

function remarksOn(field: Field, judged: Judgement, unit: Unit, reader: Reader): Remarks {
  const held = judged.values[field.key];
  const isNumber = field.kind === 'number' && typeof held === 'number';
  const unusual = isNumber ? onUnusual(field, held, unit, reader) : {};
  const issue = judged.issues.find(({key}) => key === field.key);
  if (issue) {
    const isText = field.kind === 'number' && typeof held === 'string' && !issue.limits;
    return {
      error: formatMessage(issue, unit, reader),
      fixes: unusual.fixes,
      ...(isText && onText(field, held, unit, reader.notation)),
    };
  }
  // A slip of units explains more than anything that follows from it.
  const note = judged.notes?.find(({key}) => key === field.key);
  return note && !unusual.fixes ? wordedNote(note, unit, reader) : unusual;
}

/** Everything that a form shows of each field, with messages in the user's units. */
export function fieldStates(
  {fields, values}: Form,
  judged: Judgement,
  unitOf: Reader['unitOf'],
  notation: Notation,
): FieldState[] {
  const reader = {unitOf, notation};
  return fields.map(field => {
    const unit = unitOf(field);
    return {field, value: values[field.key] ?? '', unit, ...remarksOn(field, judged, unit, reader)};
  });
}
