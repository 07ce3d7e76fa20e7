// A form's values in words.
import type {Section} from '../../types/calculator';
import type {Field, InputValue} from '../../types/field';
import type {Worksheet} from '../../types/form';
import {END_KEY} from '../engine/fields';
import {numberFields} from '../engine/form';
import {isRowCell} from '../engine/rows';
import {formatInput, unitSuffix} from '../units/format';
import type {Reader} from '../units/messages';
import {UNITS} from '../units/units';

/** A number with the sign that its box gives it. The same turns it back. */
export const signed = (field: Field, value: InputValue): InputValue =>
  field.kind === 'number' && field.negated && typeof value === 'number' ? 0 - value : value;

/** What a field's value means, where its sign alone may not say. */
export const wordFor = (field: Field, value: InputValue | undefined) =>
  field.kind === 'number' && typeof value === 'number' && value !== 0
    ? field.words?.[value > 0 ? 0 : 1]
    : undefined;

/** A number in full with its unit, a choice's name, or the text that was typed. */
export function valueText(field: Field, value: InputValue | undefined, reader: Reader): string {
  if (field.kind === 'choice') return field.options.find(it => it.value === value)?.label ?? '';
  const shown = signed(field, value ?? '');
  if (typeof shown !== 'number') return shown;
  const unit = reader.unitOf(field);
  return formatInput(shown, unit, reader.notation, field.usual) + unitSuffix(unit);
}

const QUARTERS: Readonly<Record<string, string>> = {25: '¼', 5: '½', 75: '¾'};

/** The part in a few words: "5 leaves, 52 × 2½ × 0.291 in". */
export function partText({calculator, fields, values}: Worksheet, reader: Reader): string {
  return calculator.describe(values, (...keys) => {
    const field = fields.find(({key}) => key === keys[0]);
    if (!field) return '';
    if (field.kind === 'choice') return valueText(field, values[field.key], reader);
    const unit = reader.unitOf(field);
    const sizes = keys.map(key => {
      const value = values[key];
      const text = typeof value === 'number' ? formatInput(value, unit, reader.notation) : '?';
      return unit === UNITS.in
        ? text.replace(/([1-9]\d*)[.,](25|5|75)$/, (_, whole, part) => whole + QUARTERS[part])
        : text;
    });
    return sizes.join(' × ') + unitSuffix(unit);
  });
}

/** A box that is empty, or at a 0 that nearly everyone has, says nothing. Nor does a plain row's role. */
export function saysSomething({values, calculator}: Worksheet, field: Field) {
  const value = values[field.key];
  if (field.kind === 'choice')
    return !isRowCell(calculator.rowSet, field.key) || value !== field.default;
  return value !== '' && !(field.standard && value === 0);
}

/** One line for a closed section. */
export function sectionText(sheet: Worksheet, section: Section, reader: Reader): string {
  if (section === sheet.sections[0]) return partText(sheet, reader);
  const {values, origins, boxes} = sheet;
  const mark = section.list?.mark;
  const marked = boxes.filter(({key}) => mark && values[key] === mark.on);
  const numbers = numberFields(section.fields).filter(
    field => origins[field.key] !== 'standard' && saysSomething(sheet, field),
  );
  // A choice that brings no number with it still changes the answer.
  const choices = section.fields.filter(
    ({key, kind, default: usual}) => kind === 'choice' && key !== END_KEY && values[key] !== usual,
  );
  return [...marked, ...numbers, ...choices]
    .map(field => `${field.label} ${valueText(field, values[field.key], reader)}`)
    .join(' · ');
}
