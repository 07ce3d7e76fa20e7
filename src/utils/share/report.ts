// A calculation as plain text in the user's units, for someone who does not have the app.
import type {Outcome, ResultField} from '../../types/calculator';
import type {Field, InputValue} from '../../types/field';
import type {Reader} from '../engine/messages';
import {formatMessage} from '../engine/messages';
import {formatInput, unitSuffix} from '../units/format';
import {localizeFigures} from '../units/grouping';
import {resultText} from '../units/resultText';

interface Report {
  readonly title: string;
  readonly fields: readonly Field[];
  readonly exampleKeys: readonly string[];
  readonly outcome: Outcome;
}

/** A number in full with its unit, or a choice's name. Empty for an empty box or for text. */
export function valueText(field: Field, value: InputValue | undefined, {unitOf, notation}: Reader) {
  if (field.kind === 'choice')
    return field.options.find(option => option.value === value)?.label ?? '';
  if (typeof value !== 'number') return '';
  const unit = unitOf(field);
  return formatInput(value, unit, notation, field.usual) + unitSuffix(unit);
}

export function reportText({title, fields, exampleKeys, outcome}: Report, reader: Reader): string {
  const inputLine = (field: Field) => {
    const text = valueText(field, outcome.values[field.key], reader);
    const mark = exampleKeys.includes(field.key) ? ' (example, not measured)' : '';
    return text && `${field.label}: ${text}${mark}`;
  };
  const resultLine = (result: ResultField) => {
    const unit = reader.unitOf(result);
    const {figure, suffix, word, why} = resultText(
      result,
      outcome.raw[result.key],
      unit,
      reader.notation,
    );
    const remark = why ?? word;
    return `${result.label}: ${figure}${suffix}${remark ? ` (${remark})` : ''}`;
  };
  const noteLines = [...fields, ...outcome.listed].flatMap(item =>
    outcome.notes
      .filter(({key}) => key === item.key)
      .map(note => `${item.label}: ${formatMessage(note, reader.unitOf(item), reader)}`),
  );
  const cautions = outcome.cautions.map(caution => localizeFigures(caution, reader.notation));
  const sections = [
    ['Inputs', ...fields.map(inputLine).filter(Boolean)],
    [
      exampleKeys.length > 0 ? 'Results, which rest on examples' : 'Results',
      ...outcome.listed.map(resultLine),
    ],
    ['Notes', ...noteLines, ...cautions],
  ];
  return [title, ...sections.filter(({length}) => length > 1).map(lines => lines.join('\n'))].join(
    '\n\n',
  );
}
