import type {Usual} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {isUsual} from './usual';

/** A space groups digits on any phone. This one never breaks a line. */
const SPACE = '\u00a0';

/**
 * Settles a lone separator before three digits, as in "1,200", by which reading is usual. If both
 * are, the unit decides. If neither is, nothing does. The readings are in base units.
 */
export function separatorMeans(
  readings: {readonly grouped: number; readonly decimal: number},
  unit: Unit,
  usual?: Usual,
): 'grouped' | 'decimal' | 'either' {
  const byUnit = unit.thousands ? 'grouped' : 'decimal';
  if (!usual) return byUnit;
  const fits = isUsual(usual, readings.decimal);
  if (isUsual(usual, readings.grouped)) return fits ? byUnit : 'grouped';
  // Any small number fits a range that runs through zero, so that says nothing.
  return fits && (usual[0] > 0 || !unit.thousands) ? 'decimal' : 'either';
}

const grouped = (digits: string, separator: string) =>
  digits.replace(/^-?\d{5,}/, whole => whole.replace(/\B(?=(?:\d{3})+$)/g, separator));

/** Plain digits such as "-12345.6" in the device's notation, grouped from five digits up. */
const written = (digits: string, {decimalSeparator}: Pick<Notation, 'decimalSeparator'>) =>
  decimalSeparator === '.'
    ? grouped(digits, ',')
    : grouped(digits.replace('.', decimalSeparator), SPACE);

/** The same for a measure, but with a space where a lone comma would be read back as a decimal. */
export function writtenIn(digits: string, unit: Unit, notation: Notation, usual?: Usual): string {
  const base = Number(digits) * unit.factor;
  const isMisread =
    /^-?\d{5,6}$/.test(digits) &&
    separatorMeans({grouped: base, decimal: base / 1000}, unit, usual) !== 'grouped';
  return isMisread ? grouped(digits, SPACE) : written(digits, notation);
}

const ENGLISH_FIGURE = /\d{1,3}(?:,\d{3})+(?!\d)(?:\.\d+)?|\d*\.\d+|\d+/g;

/**
 * Rewrites the figures of an English sentence as this device writes them, so that one copied
 * into a box reads rightly. Apply it once, and before any formatted number is put in.
 */
export const localizeFigures = (english: string, notation: Pick<Notation, 'decimalSeparator'>) =>
  english.replace(ENGLISH_FIGURE, figure =>
    // Bare digits may be a name, such as a year or a part number.
    /^\d+$/.test(figure) ? figure : written(figure.replace(/,/g, ''), notation),
  );
