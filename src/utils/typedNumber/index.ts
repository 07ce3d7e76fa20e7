import type {InputValue} from '../../types/field';
import type {Notation, Quantity, Unit} from '../../types/units';
import {formatInput, formatRounded, unitSuffix} from '../units/format';
import {QUANTITIES, UNITS} from '../units/units';
import {plainCharacters} from './characters';
import {readDigits} from './digits';
import {startsAUnit, unitSpelled} from './spellings';

const MAX_CHARACTERS = 40;
/** Enough of an oversized paste to keep its message, without filling the device's storage. */
const MAX_HELD_CHARACTERS = 200;
/** Leaves room to convert to any unit without overflow. */
const MAX_SIZE = 1e300;

export interface BoxContext {
  readonly quantity: Quantity;
  readonly unit: Unit;
  readonly decimalSeparator: string;
}

interface Value {
  readonly outcome: 'number';
  readonly base: number;
  /** The unit that it was typed in. */
  readonly unit: Unit;
}

export type Reading =
  | Value
  /** "unfinished" is the start of something valid. Its message is for when typing stops. */
  | {readonly outcome: 'unfinished' | 'rejected'; readonly message: string};

/** Sign, digits and unit. An "e" is the digits' own when it follows one and starts no word. */
const PARTS = /^([-+]?) ?((?:[\d.,/ -]|'(?=\d{3})|e(?![a-z])\+?)*)(.*)$/;
const FEET_AND_INCHES = /^([-+]?) ?(\d+) ?(?:'|ft\.?|foot|feet) ?-? ?(?!\d{3})(\d.*)$/;

/** Endings that finish any unfinished digits: "5/", "1-", "1-3", "1-5/1", "1,234,5". */
const ENDINGS = ['1', '00', '000', '1/2', '/9999999', '9999999'];

function split(text: string) {
  const [, sign = '', digits = '', suffix = ''] = PARTS.exec(text) ?? [];
  // The dash of "1/2-inch" is not part of the number.
  return {sign, digits: (suffix ? digits.replace(/-$/, '') : digits).trim(), suffix};
}

function readSingle(text: string, context: BoxContext): Value | undefined {
  const {sign, digits, suffix} = split(text);
  const unit = suffix ? unitSpelled(suffix, context.quantity) : context.unit;
  if (!unit) return undefined;
  const {decimalSeparator} = context;
  const size = readDigits(digits, {decimalSeparator, thousands: unit.thousands ?? false});
  if (size === undefined) return undefined;
  return {outcome: 'number', base: (sign === '-' ? 0 - size : size) * unit.factor, unit};
}

function readFeetAndInches(text: string, context: BoxContext): Value | undefined {
  const [, sign, feet, rest] = FEET_AND_INCHES.exec(text) ?? [];
  if (rest === undefined || !unitSpelled('ft', context.quantity)) return undefined;
  const inches = readSingle(rest, {...context, unit: UNITS.in});
  if (inches?.unit !== UNITS.in || inches.base >= UNITS.ft.factor) return undefined;
  const size = Number(feet) * UNITS.ft.factor + inches.base;
  return {outcome: 'number', base: sign === '-' ? 0 - size : size, unit: UNITS.ft};
}

const readValue = (text: string, context: BoxContext) =>
  readFeetAndInches(text, context) ?? readSingle(text, context);

const rejected = (message: string): Reading => ({outcome: 'rejected', message});

function wrongUnit(suffix: string, {quantity}: BoxContext): Reading {
  const symbols = QUANTITIES[quantity].offered.map(({symbol}) => symbol).join(', ');
  return {
    outcome: startsAUnit(suffix, quantity) ? 'unfinished' : 'rejected',
    message: symbols
      ? `“${suffix}” is not a unit for this box. Use ${symbols}`
      : `“${suffix}” does not belong here. Type the number alone`,
  };
}

function explain(text: string, context: BoxContext): Reading {
  if (text === '') return {outcome: 'unfinished', message: 'Enter a number'};
  if (ENDINGS.some(ending => readValue(text + ending, context))) {
    const message = /\d[ -]+\d+ ?\/ ?\d/.test(text)
      ? 'The fraction after a whole number must be less than 1'
      : 'This number is unfinished';
    return {outcome: 'unfinished', message};
  }
  if (/\/ ?0+(?!\d)/.test(text)) return rejected('A fraction cannot have 0 underneath');
  if (/\d ?: ?\d/.test(text))
    return rejected('A ratio with “:” can be read two ways. Type one number');

  const inches = FEET_AND_INCHES.exec(text)?.[3];
  const {digits, suffix} = split(inches ?? text);
  const hasNumber = readValue(digits, context) !== undefined;
  if (hasNumber && suffix && !unitSpelled(suffix, context.quantity))
    return wrongUnit(suffix, context);
  if (hasNumber)
    return rejected('Feet take up to 12 inches after them, as in 8 ft 6 in, and only in a length');
  if (/[.,].*[.,]/.test(digits))
    return rejected('Too many separators. Use one decimal point, and groups of three');
  return rejected(`Not a number. Type it like 12${context.decimalSeparator}5 or 1-5/16`);
}

/** Reads a number as builders type it, into base units. It never throws and is never non-finite. */
export function readTypedNumber(typed: string, context: BoxContext): Reading {
  if (typed.length > MAX_CHARACTERS) {
    return rejected(`Too long: a number can have ${MAX_CHARACTERS} characters at most`);
  }
  const text = plainCharacters(typed);
  const value = readValue(text, context);
  if (!value) return explain(text, context);
  return Math.abs(value.base) <= MAX_SIZE ? value : rejected('This number is too large');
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
  return `= ${format(reading.base, context.unit, notation)}${unitSuffix(context.unit)}`;
}
