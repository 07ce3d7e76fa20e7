// Catches a number that is valid but is no real part's, such as inches typed as millimeters.
import type {NumberField, Usual} from '../../types/field';
import type {Unit} from '../../types/units';
import {QUANTITIES} from './units';

/** How many times beyond its usual range a value may lie without a note. */
const LEEWAY = 1.5;
/** A range with 0 in it holds a thousandth of any number, so a reading must reach this share of it. */
const LEAST_SHARE = 0.01;

export const isUsual = ([low, high]: Usual, value: number) => value >= low && value <= high;

/** Which way a value is far from usual, if it is. Zero, where it is allowed, means "none". */
export function farSide([low, high]: Usual, value: number): 'below' | 'above' | undefined {
  if (value === 0) return undefined;
  if (value < (low > 0 ? low / LEEWAY : low * LEEWAY)) return 'below';
  return value > (high > 0 ? high * LEEWAY : high / LEEWAY) ? 'above' : undefined;
}

/** Every usual value that the same digits give: in another unit, or with the point moved. */
export function likelyMeant({quantity, usual}: NumberField, value: number, shown: Unit) {
  const {offered} = QUANTITIES[quantity];
  const isShare = quantity === 'percent' || quantity === 'ratio' || quantity === 'number';
  const least = isUsual(usual, 0) ? LEAST_SHARE * Math.max(-usual[0], usual[1]) : 0;
  const readings = [
    ...offered.map(unit => ({value: (value / shown.factor) * unit.factor, unit})),
    ...(isShare ? [100, 0.01] : [1e3, 1e-3, 1e6]).map(by => ({value: value * by, unit: shown})),
  ].filter(reading => isUsual(usual, reading.value) && Math.abs(reading.value) >= least);
  return readings.filter(
    (reading, index) =>
      readings.findIndex(other => Math.abs(other.value / reading.value - 1) < 1e-9) === index,
  );
}
