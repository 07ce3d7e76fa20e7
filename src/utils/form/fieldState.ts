// What a form says of each box: its error or its note, and the corrections that they offer.
import type {Form} from '../../types/calculator';
import type {Field, Fix, Inputs, Issue, Note, NumberField, Usual} from '../../types/field';
import type {FieldState} from '../../types/form';
import type {Notation, Unit} from '../../types/units';
import {roughly} from '../engine/definition';
import {fieldIssues, numberFields} from '../engine/form';
import {readTypedNumber} from '../typedNumber';
import {formatMeasure} from '../units/format';
import type {Reader} from '../units/messages';
import {formatMessage} from '../units/messages';
import {farSide, likelyMeant} from '../units/usual';
import {signed} from './valueText';

const MOST_FIXES = 3;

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

const usualShown = ({usual, negated}: NumberField): Usual =>
  negated ? [0 - usual[1], 0 - usual[0]] : usual;

/** All that it takes to read what is typed in a field's box. */
export const boxContext = (field: NumberField, unit: Unit, {decimalSeparator}: Notation) => ({
  quantity: field.quantity,
  usual: usualShown(field),
  across: field.across,
  unit,
  decimalSeparator,
});

/** Held text that is a number after all, now that its box has another unit or meaning. */
export const reread = ({fields, values}: Form, {unitOf, notation}: Reader) =>
  numberFields(fields).flatMap(field => {
    const text = values[field.key];
    if (typeof text !== 'string' || text === '') return [];
    const typed = readTypedNumber(text, boxContext(field, unitOf(field), notation));
    return typed.outcome === 'number' ? {key: field.key, value: signed(field, typed.base)} : [];
  });

type Remarks = Pick<FieldState, 'error' | 'isUnfinished' | 'note' | 'fixes'>;

/** `shown` has the sign that the box gives it. */
const offer = (field: NumberField, shown: number, unit: Unit, notation: Notation): Fix => ({
  label: `Use ${formatMeasure(shown, unit, notation, usualShown(field))}`,
  sets: {[field.key]: signed(field, shown)},
});

function onText(field: NumberField, text: string, unit: Unit, notation: Notation): Remarks {
  const typed = readTypedNumber(text, boxContext(field, unit, notation));
  if (typed.outcome === 'number') return {};
  return {
    error: typed.message,
    isUnfinished: typed.outcome === 'unfinished',
    fixes: typed.readings?.map(value => offer(field, value, unit, notation)),
  };
}

function onUnusual(field: NumberField, value: number, unit: Unit, reader: Reader): Remarks {
  const [shown, usual] = [Number(signed(field, value)), usualShown(field)];
  const side = farSide(usual, shown);
  if (!side) return {};
  const message = `Far ${side} the usual {0} to {1}. Check the number and its unit`;
  // A modulus that is far out is as likely to be the other modulus as a slip of units.
  const material = (field.presets ?? [])
    .slice(0, 1)
    .map(preset => ({label: `Use ${preset.label}`, sets: {[field.key]: preset.value}}));
  const readings = likelyMeant({...field, usual}, shown, unit).map(meant =>
    offer(field, meant.value, meant.unit, reader.notation),
  );
  const fixes = [...readings.slice(0, MOST_FIXES - material.length), ...material];
  return {
    note: formatMessage({message, limits: usual.map(roughly)}, unit, reader),
    fixes: fixes.length > 0 ? fixes : undefined,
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

export function remarksOn(field: Field, judged: Judgement, reader: Reader): Remarks {
  const unit = reader.unitOf(field);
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

export const fieldStates = ({fields, values}: Form, judged: Judgement, reader: Reader) =>
  fields.map((field): FieldState => ({
    field,
    value: values[field.key] ?? '',
    unit: reader.unitOf(field),
    ...remarksOn(field, judged, reader),
  }));
