import type {Calculator} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {Notation} from '../../types/units';
import {localizeFigures} from '../units/grouping';

/** The topic of the calculator as a whole. */
export const ABOUT = 'about';

function entryOf(calculator: Calculator, {key, topic = key, help}: Measured) {
  const entry = calculator.help[key] ?? calculator.help[topic];
  if (!entry) throw new RangeError(`${calculator.id} has no help on "${key}"`);
  return {...entry, ...help};
}

/** Markdown, with no links or images, for one item as it is on screen or for a row of them. */
export function helpText(calculator: Calculator, items: readonly Measured[], notation: Notation) {
  const entries = items.map(item => ({label: item.label, ...entryOf(calculator, item)}));
  const each = (part: 'meaning' | 'range') =>
    entries.map(entry => (entries.length > 1 ? `${entry.label}: ${entry[part]}` : entry[part]));
  const parts = [
    ...each('meaning'),
    '## Formula',
    ...new Set(entries.map(({formula}) => formula)),
    '## Typical range, as a rule of thumb',
    ...each('range'),
  ];
  return localizeFigures(parts.join('\n\n'), notation);
}
