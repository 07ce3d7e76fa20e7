// The range that a graph starts on, and its steps.
import type {GraphPreset} from '../../types/calculator';
import type {NumberField} from '../../types/field';
import type {Unit} from '../../types/units';
import {within} from '../engine/form';
import {DEFAULT_STEPS, stepValue} from '../engine/sweep';
import {varied} from '../form/reliance';
import type {Graphed} from './reading';
import {withVariable} from './reading';

type Ends = Pick<GraphPreset, 'min' | 'max'>;

const TRIAL_STEPS = 25;

export const stepValues = (range: Ends & {readonly steps: number}) =>
  Array.from({length: range.steps}, (_, index) => stepValue(range, index));

/** The part of an empty input's usual range that the other inputs allow. */
function workingRange(graphed: Graphed, field: NumberField): Ends {
  const [low, high] = [Math.max(field.min, field.usual[0]), Math.min(field.max, field.usual[1])];
  const xs =
    low > 0
      ? stepValues({min: Math.log(low), max: Math.log(high), steps: TRIAL_STEPS}).map(Math.exp)
      : stepValues({min: low, max: high, steps: TRIAL_STEPS});
  const working = xs.filter(varied(withVariable(graphed, field), field.key));
  return working.length > 1
    ? {min: Math.min(...working), max: Math.max(...working)}
    : {min: low, max: high};
}

function rangeAround(graphed: Graphed, field: NumberField, present: number | undefined): Ends {
  const {min, max, whole, aboveMin, usual} = field;
  if (present === undefined) return workingRange(graphed, field);
  const least = whole ? 5 : aboveMin ? 0 : Math.min(50, (usual[1] - usual[0]) / 10);
  const reach = Math.max(Math.abs(present) / 4, least);
  return {min: Math.max(min, present - reach), max: Math.min(max, present + reach)};
}

/** The largest of 1, 2 or 5 times a power of ten that is at most `size`. */
function roundStep(size: number): number {
  const power = 10 ** Math.floor(Math.log10(size));
  return power * ([5, 2].find(digit => digit * power <= size) ?? 1);
}

/** Moves each end to a round number of the unit shown, and loses neither a limit nor the present value. */
function rounded({min, max}: Ends, field: NumberField, {factor}: Unit, present = NaN): Ends {
  const coarsest = field.whole ? 1 : roundStep((max - min) / factor / 8);
  function round(end: number, outward: 1 | -1): number {
    const shown = end / factor;
    if (!field.whole && Math.abs(Number(shown.toPrecision(2)) - shown) < 1e-9) return end;
    const holdsPresent = outward * (end - present) >= 0;
    for (const step of [coarsest, coarsest / 10, roundStep(Math.abs(shown) / 8)]) {
      // It goes outward only a little way, since a preset may end where the linkage does.
      const inner = outward * Math.floor((outward * shown) / step + 0.3);
      const fitting = [inner, inner + outward]
        .map(steps => Number((steps * step).toPrecision(12)) * factor)
        .find(x => within(field)(x) && !(holdsPresent && outward * (x - present) < 0));
      if (fitting !== undefined) return fitting;
    }
    return end;
  }
  return {min: round(min, -1), max: round(max, 1)};
}

/** A preset's range, or else one around the present value. */
export function firstRange(graphed: Graphed, field: NumberField, unit: Unit, preset?: Ends) {
  const held = graphed.sheet.values[field.key];
  const present = typeof held === 'number' ? held : undefined;
  const ends = rounded(preset ?? rangeAround(graphed, field, present), field, unit, present);
  return {variable: field.key, ...ends, steps: DEFAULT_STEPS};
}
