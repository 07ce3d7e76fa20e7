// A calculation, or a vehicle's setup, as plain text for someone who does not have the app.
import type {ResultField} from '../../types/calculator';
import type {Field} from '../../types/field';
import type {Worksheet} from '../../types/form';
import type {Answer} from '../form/answer';
import {answerOf, answerText, keysOf} from '../form/answer';
import {examplesBehind} from '../form/reliance';
import {noteLines} from '../form/shownResults';
import {partText, saysSomething, valueText, wordFor} from '../form/valueText';
import {counted} from '../units/counted';
import {localizeFigures} from '../units/grouping';
import type {Reader} from '../units/messages';
import {resultWords} from '../units/resultText';
import {asksEnd, END_NAMES} from '../vehicles/names';

/** Headed lists, without those that are empty. */
export const listed = (title: string, lists: readonly (readonly string[])[]) =>
  [title, ...lists.filter(({length}) => length > 1).map(lines => lines.join('\n'))].join('\n\n');

/** An example that the answer does not rest on is left out, with the results that it is in. */
export function reportText(title: string, answer: Answer, reader: Reader): string {
  const {sheet, figures, raw} = answer;
  const asked = [...keysOf(figures), ...sheet.sections[0].readout];
  const examples = examplesBehind(sheet, asked);
  const fields = sheet.boxes.filter(
    field =>
      saysSomething(sheet, field) &&
      (sheet.origins[field.key] !== 'example' || examples.includes(field.key)),
  );
  const results = [
    ...new Set([...figures, ...answer.listed.filter(({isQuiet}) => !isQuiet)]),
  ].filter(
    ({key}) =>
      raw[key] !== undefined && examplesBehind(sheet, [key]).every(it => examples.includes(it)),
  );

  function inputLine(field: Field) {
    const value = sheet.values[field.key];
    const remarks = [
      wordFor(field, value),
      examples.includes(field.key) && 'example, not measured',
    ];
    const remark = remarks.filter(Boolean).join('; ');
    return `${field.label}: ${valueText(field, value, reader)}${remark && ` (${remark})`}`;
  }
  const resultLine = (result: ResultField) =>
    `${result.label}: ${resultWords(result, raw[result.key], reader.unitOf(result), reader.notation)}`;
  return listed(title, [
    ['Inputs', ...fields.map(inputLine)],
    [
      examples.length > 0 ? 'Results, which rest on examples' : 'Results',
      ...results.map(resultLine),
    ],
    [
      'Notes',
      ...noteLines(answer, reader),
      ...answer.cautions.map(caution => localizeFigures(caution, reader.notation)),
    ],
  ]);
}

/** A configuration as its vehicle lists it: the part, its answer, and what is uncertain in that. */
export function setupLines(sheet: Worksheet, reader: Reader): string[] {
  const answer = answerOf(sheet);
  const {calculator, end, vehicleType, leads, entries, origins} = sheet;
  const hasEnd = asksEnd(calculator, vehicleType);
  const count = answer.trouble ? 0 : examplesBehind(sheet, keysOf(answer.figures)).length;
  const lost = Object.entries(leads).flatMap(([key, {source, isLost}]) =>
    isLost && key in origins && !(key in entries.inputs) ? `“${source?.name}”` : [],
  );
  return [
    [hasEnd && end && END_NAMES[end], partText(sheet, reader)].filter(Boolean).join(' · '),
    answerText(answer, reader),
    count > 0 ? `Rests on ${counted(count, 'example value')}` : '',
    lost.length > 0 ? `Keeps the last value from ${lost.join(' and ')}` : '',
  ].filter(Boolean);
}
