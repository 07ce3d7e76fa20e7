import type {Calculator} from '../../types/calculator';
import type {Notation} from '../../types/units';
import {localizeFigures} from '../units/grouping';

/** The topic of the calculator as a whole. */
export const ABOUT = 'about';

function titleOf(calculator: Calculator, topic: string): string {
  const {rowSet, results, title} = calculator;
  const column = rowSet?.rows[0]?.findIndex(field => field.topic === topic) ?? -1;
  if (rowSet && column >= 0) return `${rowSet.noun} ${rowSet.columnLabels[column]?.toLowerCase()}`;
  const named = [...calculator.fields, ...results].find(({key}) => key === topic);
  return named?.label ?? title;
}

/** A topic's title and its markdown, which has no links or images. */
export function helpTopic(calculator: Calculator, topic: string, notation: Notation) {
  const entry = calculator.help[topic];
  if (!entry) throw new RangeError(`${calculator.id} has no help on "${topic}"`);
  const {meaning, formula, range} = entry;
  const parts = [meaning, '## Formula', formula, '## Typical range, as a rule of thumb', range];
  return {title: titleOf(calculator, topic), body: localizeFigures(parts.join('\n\n'), notation)};
}
