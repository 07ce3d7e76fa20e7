// Which results the readout and the panel show, and in what words.
import type {ResultField} from '../../types/calculator';
import type {ShownResult, SmallLine} from '../../types/form';
import type {Reader} from '../units/messages';
import {differenceText, equivalents, resultText} from '../units/resultText';
import {farSide} from '../units/usual';
import type {Answer} from './answer';
import type {Baseline} from './baseline';
import {isComparable} from './baseline';
import {remarksOn, wordedNote} from './fieldState';

export function shownResult(
  answer: Answer,
  result: ResultField,
  {unitOf, notation}: Reader,
  baseline?: Baseline,
): ShownResult {
  const {key} = result;
  const unit = unitOf(result);
  const values = {value: answer.results[key], baseline: baseline?.results[key]};
  const isCompared = baseline && isComparable(baseline, answer.sheet, key);
  return {
    result,
    text: resultText(result, answer.raw[key], unit, notation),
    difference: isCompared ? differenceText(result, values, unit, notation) : undefined,
  };
}

/** Each note that is about a result, in the user's units. */
export const resultAdvice = ({listed, notes}: Answer, reader: Reader) =>
  notes.flatMap(note => {
    const result = listed.find(({key}) => key === note.key);
    return result
      ? {about: note.key, label: result.label, ...wordedNote(note, reader.unitOf(result), reader)}
      : [];
  });

/** Every note, after the name of what it is about. */
export const noteLines = (answer: Answer, reader: Reader) =>
  [
    ...answer.sheet.boxes.map(field => ({label: field.label, ...remarksOn(field, answer, reader)})),
    ...resultAdvice(answer, reader),
  ].flatMap(({label, note}) => (note ? `${label}: ${note}` : []));

/** The first rate among the figures, in the other units. */
export function equivalentsOf({figures, results}: Answer, {unitOf, notation}: Reader) {
  const [first] = figures;
  return first && equivalents(first, results[first.key], unitOf(first), notation);
}

/** The one thing that most needs saying beside the figures. `comparison` names the baseline. */
export function smallLine(
  answer: Answer,
  figures: readonly ShownResult[],
  reader: Reader,
  comparison?: string,
): SmallLine {
  const why = answer.trouble?.message ?? figures.find(({text}) => text.why)?.text.why;
  if (why) return {testID: 'headline-trouble', words: why};

  const differences = figures.flatMap(({difference}) => difference ?? []);
  if (comparison && differences.length > 0) {
    const words = differences.map(it => (differences.length > 1 ? it.replace(/ \(.*/, '') : it));
    return {
      testID: `difference-${figures[0]?.result.key}`,
      words: `${comparison}: ${words.join(' · ')}`,
    };
  }

  const [advice] = resultAdvice(answer, reader);
  if (advice) return {testID: 'headline-note', words: `Check “${advice.label}”: see its note`};
  for (const {key, label, usual} of answer.figures) {
    const side = farSide(usual, Number(answer.results[key]));
    if (side) return {testID: 'headline-note', words: `${label} is far ${side} the usual`};
  }

  const bound = answer.listed.find(it => it.bound?.of === figures[0]?.result.key);
  if (bound) {
    const shown = shownResult(answer, bound, reader);
    const name = figures.length > 1 ? bound.label : bound.bound?.name;
    return {testID: 'headline-range', words: `${name} `, bound: shown};
  }
  return {testID: 'equivalents', words: equivalentsOf(answer, reader) ?? ''};
}

/** What the readout leaves unsaid, with its question's groups first. */
export function panelResults(listed: readonly ResultField[], {figures}: Answer, line: SmallLine) {
  const said = [...figures, line.bound?.result].map(result => result?.key);
  const rest = listed.filter(({key, isQuiet}) => !isQuiet && !said.includes(key));
  const groups = new Set([...figures, ...rest].map(({group}) => group));
  return [...groups].flatMap(group => rest.filter(result => result.group === group));
}
