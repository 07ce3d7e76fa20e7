import type {RawResult, ResultField, ResultValue} from '../../types/calculator';
import type {ResultText} from '../../types/form';
import type {Notation, Quantity, Unit} from '../../types/units';
import {differs} from './differs';
import {formatResult, unitSuffix} from './format';
import type {Reader} from './messages';
import {QUANTITIES, UNITS} from './units';

export const NO_CHANGE = 'No change';

export const NO_RESULT = '—';
const NO_VALUE = 'It cannot be worked out from these inputs';
const OUT_OF_RANGE = 'These inputs give a number too large to work with';

/** Differences in these are already relative, so a percentage of one would mislead. */
const RELATIVE: readonly Quantity[] = ['angle', 'percent', 'camberGain'];

const crossesZero = (result: ResultField) => result.signed || RELATIVE.includes(result.quantity);

const dash = (why?: string): ResultText => ({figure: NO_RESULT, suffix: '', why});

export function resultText(
  result: ResultField,
  value: RawResult,
  unit: Unit,
  notation: Notation,
): ResultText {
  if (value === undefined) return dash();
  if (result.withheld) return dash(result.withheld);
  if (value === 'atInfinity') return {figure: result.infinity ?? 'At infinity', suffix: ''};
  if (value === null) return dash(result.missing ?? NO_VALUE);
  if (!Number.isFinite(value / unit.factor)) {
    return dash(Number.isNaN(value) ? NO_VALUE : OUT_OF_RANGE);
  }
  const canBeZero = crossesZero(result) || result.quantity === 'length';
  const clean = canBeZero && !differs(0, value) ? 0 : value;
  return {
    figure: formatResult(clean, unit, notation, result.usual),
    suffix: unitSuffix(unit),
    word: result.word?.(clean),
  };
}

/** The figure and its unit as one string. */
export function resultLine(...args: Parameters<typeof resultText>): string {
  const {figure, suffix} = resultText(...args);
  return figure + suffix;
}

/** The same with its word, or with why it has no value. */
export function resultWords(...args: Parameters<typeof resultText>): string {
  const {figure, suffix, word, why} = resultText(...args);
  const remark = why ?? word;
  return figure + suffix + (remark ? ` (${remark})` : '');
}

/** A spring rate in the other two rate units. */
export function equivalents(...[result, value, unit, notation]: Parameters<typeof resultText>) {
  if (result.quantity !== 'rate' || typeof value !== 'number') return undefined;
  return QUANTITIES.rate.offered
    .filter(other => other !== unit)
    .map(other => resultLine(result, value, other, notation))
    .join(' · ');
}

/** The change from a baseline, as in "−14.56 N/mm (−19.6 %)". */
export function differenceText(
  result: ResultField,
  {value, baseline}: {value: ResultValue | undefined; baseline: ResultValue | undefined},
  unit: Unit,
  notation: Notation,
): string | undefined {
  if (value === undefined || baseline === undefined) return undefined;
  if (!differs(baseline, value)) return NO_CHANGE;
  if (typeof value !== 'number' || typeof baseline !== 'number') {
    return `Was ${resultLine(result, baseline, unit, notation)}`;
  }
  const change = value - baseline;
  const sign = change < 0 ? '−' : '+';
  const {figure, suffix} = resultText(result, Math.abs(change), unit, notation);
  // From 20 % to 25 % is 5 points, and not 5 %.
  const amount = sign + figure + (result.quantity === 'percent' ? ' points' : suffix);
  const percent = Math.abs((100 * change) / baseline);
  if (crossesZero(result) || !Number.isFinite(percent)) return amount;
  return `${amount} (${sign}${formatResult(percent, UNITS.percent, {...notation, decimals: 1})} %)`;
}

/** A result as a line beside a picture. Its word goes with its label. */
export function resultReading(result: ResultField, value: RawResult, {unitOf, notation}: Reader) {
  const {figure, suffix, word} = resultText(result, value, unitOf(result), notation);
  return {label: word ? `${result.label}: ${word}` : result.label, text: figure + suffix};
}
