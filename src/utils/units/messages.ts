import type {Amount, Measured, Message} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {formatMeasure} from './format';
import {localizeFigures} from './grouping';

/** How this user writes numbers, and the unit that they read each thing in. */
export interface Reader {
  readonly notation: Notation;
  readonly unitOf: (item: Measured) => Unit;
}

function amountText(amount: Amount, own: Unit, {notation, unitOf}: Reader) {
  if (typeof amount === 'number') return formatMeasure(amount, own, notation);
  const {value, quantity, isRough} = amount;
  const unit = quantity ? unitOf({key: '', label: '', quantity}) : own;
  const shown = isRough ? Number((value / unit.factor).toPrecision(2)) * unit.factor : value;
  return formatMeasure(shown, unit, notation);
}

/** The message with its limits in the user's units. `unit` is that of what it is about. */
export const formatMessage = ({message, limits = []}: Message, unit: Unit, reader: Reader) =>
  localizeFigures(message, reader.notation).replace(/\{(\d)\}/g, (_, index: string) =>
    amountText(limits[Number(index)] ?? NaN, unit, reader),
  );
