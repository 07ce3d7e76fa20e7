import type {InputValue} from '../../types/field';
import type {Notation} from '../../types/units';
import {formatInput, formatRounded, unitSuffix} from '../units/format';
import {plainCharacters} from './characters';
import type {Refusal} from './refusal';
import {ambiguous, refusalOf, rejected} from './refusal';
import type {BoxContext, Value} from './values';
import {readValues} from './values';
import {withoutSizeWords, withoutWords, wrongWayAcross} from './words';

const MAX_CHARACTERS = 40;
/** Enough of an oversized paste to keep its message, without filling the device's storage. */
const MAX_HELD_CHARACTERS = 200;
/** Leaves room to convert to any unit without overflow. */
const MAX_SIZE = 1e300;
const PUNCTUATED = /([^.,])[.,;]$/;

type TypedNumber = (Value & {readonly outcome: 'number'}) | Refusal;

/** Reads a number as builders type it, into base units. It never throws and is never non-finite. */
export function readTypedNumber(typed: string, context: BoxContext): TypedNumber {
  if (typed.length > MAX_CHARACTERS) {
    return rejected(`Too long: a number can have ${MAX_CHARACTERS} characters at most`);
  }
  const plain = withoutWords(plainCharacters(typed, context.decimalSeparator));
  const text = context.quantity === 'length' ? withoutSizeWords(plain) : plain;
  const whole = readValues(text, context);
  // A number copied from a sentence may bring its full stop or comma.
  const values = whole.length > 0 ? whole : readValues(text.replace(PUNCTUATED, '$1'), context);
  const [value] = values;
  if (!value) return refusalOf(text, context);

  const readings = values.map(({base}) => base);
  if (readings.some(base => Math.abs(base) > MAX_SIZE)) return rejected('This number is too large');
  if (readings.length > 1 || value.isGuess) return ambiguous(readings);
  const mismatch = wrongWayAcross(plain, context.across);
  return mismatch ? rejected(mismatch) : {outcome: 'number', ...value};
}

/** What the input map holds for this text: its number, "" for a blank, or else the text. */
export function inputValueOf(typed: string, context: BoxContext): InputValue {
  const reading = readTypedNumber(typed, context);
  if (reading.outcome === 'number') return reading.base;
  return typed.trim() === '' ? '' : typed.slice(0, MAX_HELD_CHARACTERS);
}

/** How the text was read, as in "= 33.34 mm". Undefined where that is just its plain digits. */
export function echoOf(typed: string, context: BoxContext, notation: Notation): string | undefined {
  const isPlain = /^[-+]?\d*$/.test(typed.trim().replace(context.decimalSeparator, ''));
  const reading = isPlain ? undefined : readTypedNumber(typed, context);
  if (reading?.outcome !== 'number') return undefined;
  const format = reading.unit === context.unit ? formatInput : formatRounded;
  return `= ${format(reading.base, context.unit, notation, context.usual)}${unitSuffix(context.unit)}`;
}
