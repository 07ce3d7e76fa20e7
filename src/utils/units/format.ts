import type {Usual} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {writtenIn} from './grouping';

const SMALLEST_PLAIN = 1e-6;
const LARGEST_PLAIN = 1e12;
const EXACT_DIGITS = 7;
const ROUNDED_DIGITS = 4;

/** Given the usual range of the box that it may be typed into, the text reads back the same there. */
type Format = (base: number, unit: Unit, notation: Notation, usual?: Usual) => string;

/** Without trailing zeros, and without an exponent unless the number is extreme. */
function significant(value: number, digits: number): string {
  const size = Math.abs(value);
  const rounded = Number(value.toPrecision(digits));
  const extreme = size >= LARGEST_PLAIN || (size > 0 && size < SMALLEST_PLAIN);
  return extreme ? rounded.toExponential().replace('+', '') : String(rounded);
}

function roundedDigits(value: number): string {
  const size = Math.abs(value);
  if (size < 1000 || size >= 1e6) return significant(value, ROUNDED_DIGITS);
  return String(Number(value.toFixed(size < 10_000 ? 1 : 0)));
}

/** About four significant digits, and all of a whole part that is under a million. */
export const formatRounded: Format = (base, unit, notation, usual) =>
  writtenIn(roundedDigits(base / unit.factor), unit, notation, usual);

/** An input: in full where it is short in this unit (15.875 mm), else rounded (0.4724 in). */
export const formatInput: Format = (base, unit, notation, usual) => {
  const value = base / unit.factor;
  const exact = significant(value, EXACT_DIGITS);
  const isShort = Math.abs(Number(exact) - value) <= Math.abs(value) * 1e-12;
  return writtenIn(isShort ? exact : roundedDigits(value), unit, notation, usual);
};

/** A result, to the user's decimals. One that would read 0 shows two significant digits instead. */
export const formatResult: Format = (base, unit, notation, usual) => {
  const value = base / unit.factor;
  if (Math.abs(value) >= LARGEST_PLAIN) return formatRounded(base, unit, notation);
  const fixed = value.toFixed(notation.decimals);
  const digits = value !== 0 && Number(fixed) === 0 ? significant(value, 2) : fixed;
  return writtenIn(digits, unit, notation, usual);
};

/** What follows the digits: " mm", "°" or nothing. */
export const unitSuffix = ({symbol}: Unit) =>
  symbol === '' || symbol === '°' ? symbol : ` ${symbol}`;

export const formatMeasure: Format = (base, unit, notation, usual) =>
  formatRounded(base, unit, notation, usual) + unitSuffix(unit);
