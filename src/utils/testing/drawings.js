import {formatMeasure} from '../units/format';
import {displayUnit} from '../units/units';

const NOTATION = {decimalSeparator: '.', decimals: 2};

/** What a form would say of each key on its screen. */
export const describerOf =
  ({fields, values, listed, results}, system = 'metric') =>
  key => {
    const item = [...fields, ...listed].find(each => each.key === key);
    if (!item) return undefined;
    const value = fields.includes(item) ? values[key] : results[key];
    const unit = displayUnit(item.quantity ?? 'number', system);
    const text = typeof value === 'number' ? formatMeasure(value, unit, NOTATION) : '';
    return {label: item.label, text};
  };

export const dimensionsOf = ({views}) =>
  views.flatMap(({items}) => items.filter(({kind}) => kind === 'dimension'));
