// What a form answers, for the readout, a vehicle's row and Share alike.
import type {Outcome, ResultField} from '../../types/calculator';
import type {Note} from '../../types/field';
import type {Worksheet} from '../../types/form';
import {roughly} from '../engine/definition';
import {fieldIssues, numberFields} from '../engine/form';
import type {Reader} from '../units/messages';
import {resultWords} from '../units/resultText';
import {farSide} from '../units/usual';
import {hasOwnNumber} from './worksheet';

const CANNOT_ASSEMBLE = 'Geometry cannot be assembled at this position';

/** Why an answer is missing, and the box that can mend that. */
interface Trouble {
  readonly message: string;
  readonly key?: string;
}

export interface Answer extends Outcome {
  readonly sheet: Worksheet;
  /** The one or two results that answer its question. */
  readonly figures: readonly ResultField[];
  readonly trouble?: Trouble;
}

function troubleOf({calculator, question}: Worksheet, outcome: Outcome): Trouble | undefined {
  const {status, fields, values, issues} = outcome;
  if (status === 'ok') return question.need;
  if (status === 'cannotAssemble') return {message: calculator.misfit ?? CANNOT_ASSEMBLE};
  // A rule between fields is more often broken by a slip of units than by the field that it blames.
  const slip =
    fieldIssues(outcome).length === 0 &&
    numberFields(fields).find(({key, usual}) => farSide(usual, Number(values[key])));
  const field = slip || fields.find(({key}) => key === issues[0]?.key);
  return {message: `Check “${field?.label}”`, key: field?.key};
}

/** The first size that no real part gives, unless a note already explains it. */
function impossibleResult({listed, results, notes}: Outcome): Note[] {
  const result = listed.find(
    ({key, usual, signed}) =>
      !signed && usual[0] > 0 && farSide(usual, Number(results[key])) === 'above',
  );
  if (!result || notes.length > 0) return [];
  const message = 'Far above the usual {0} to {1}. Check the inputs and their units';
  return [{key: result.key, message, limits: result.usual.map(roughly)}];
}

export function answerOf(sheet: Worksheet): Answer {
  const outcome = sheet.calculator.outcome(sheet.inputs, sheet.vehicleType);
  return {
    ...outcome,
    sheet,
    // Examples alone are nobody's slip.
    notes: hasOwnNumber(sheet) ? [...outcome.notes, ...impossibleResult(outcome)] : [],
    figures: sheet.question.readout.flatMap(key => outcome.specs.filter(it => it.key === key)),
    trouble: troubleOf(sheet, outcome),
  };
}

export const keysOf = (items: readonly {readonly key: string}[]) => items.map(({key}) => key);

/** The readout as one line. */
export const answerText = ({figures, raw, trouble}: Answer, {unitOf, notation}: Reader) =>
  trouble?.message ??
  figures
    .map(
      result => `${result.label} ${resultWords(result, raw[result.key], unitOf(result), notation)}`,
    )
    .join(' · ');
