import type {Measured, Message} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {formatMeasure} from '../units/format';
import {localizeFigures} from '../units/grouping';

/** How this user writes numbers, and the unit that they read each thing in. */
export interface Reader {
  readonly notation: Notation;
  readonly unitOf: (item: Measured) => Unit;
}

/** The message with its limits in the user's units. `unit` is that of what it is about. */
export const formatMessage = ({message, limits = []}: Message, unit: Unit, reader: Reader) =>
  localizeFigures(message, reader.notation).replace(/\{(\d)\}/g, (_, index: string) => {
    const limit = limits[Number(index)] ?? NaN;
    return typeof limit === 'number'
      ? formatMeasure(limit, unit, reader.notation)
      : formatMeasure(limit.value, reader.unitOf({key: '', label: '', ...limit}), reader.notation);
  });
