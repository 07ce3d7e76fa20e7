import type {Quantity, UnitSystem} from '../../types/units';
import {QUANTITIES} from '../units/units';

/** Up to each size in inches, the fraction that a tape or a catalog would give it in. */
const INCH_STEPS = [
  [0.5, 1 / 16],
  [2, 1 / 8],
  [8, 1 / 4],
  [24, 1 / 2],
] as const;

/** 88.18 goes to 90, 285.5 to 290 and 2,866 to 2,900. */
function stepFor(size: number): number {
  const second = 10 ** (Math.floor(Math.log10(size)) - 1);
  return size / second >= 50 ? 5 * second : second;
}

const isShort = (value: number) => Math.abs(Number(value.toPrecision(5)) - value) < 1e-9;

/** The nearest amount that looks chosen, and not converted, in the user's units. */
export function handy(base: number, quantity: Quantity, system: UnitSystem): number {
  const {factor, symbol} = QUANTITIES[quantity][system];
  const value = base / factor;
  if (isShort(value)) return base;
  const size = Math.abs(value);
  const inches = INCH_STEPS.find(([limit]) => size < limit)?.[1] ?? 1;
  const step = symbol === 'in' ? inches : symbol === 'mm' && size >= 10 ? 1 : stepFor(size);
  return (Math.round(value / step) || Math.sign(value)) * step * factor;
}
