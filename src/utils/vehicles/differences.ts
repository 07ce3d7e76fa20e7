import type {Calculator} from '../../types/calculator';
import type {Field, Inputs, InputValue} from '../../types/field';
import type {Setup, Vehicle} from '../../types/records';
import type {Reader} from '../engine/messages';
import {formatMeasure} from '../units/format';
import {resolveSetup} from './inheritance';

const AT_HITCH = 'This is for the front, which on a trailer is the hitch. Its axle is the rear.';

export function valueText(field: Field, value: InputValue | undefined, {unitOf, notation}: Reader) {
  if (field.kind === 'choice') return field.options.find(option => option.value === value)?.label;
  return typeof value === 'number' ? formatMeasure(value, unitOf(field), notation) : 'empty';
}

/** A sentence for each value on screen that is not the vehicle's, saying which of the two is saved. */
export function differences(
  calculator: Calculator,
  {onScreen, vehicle, setup}: {onScreen: Inputs; vehicle: Vehicle; setup: Setup},
  reader: Reader,
): string[] {
  const {inputs, supplied} = resolveSetup(calculator, vehicle, setup);
  const before = calculator.form(onScreen);
  const sentences = calculator.form(inputs, vehicle.type).fields.flatMap(field => {
    const {key, label} = field;
    const wasShown = before.fields.some(shown => shown.key === key);
    if (supplied[key] === undefined || !wasShown) return [];
    const [own, theirs] = [before.values, supplied].map(from =>
      valueText(field, from[key], reader),
    );
    const isUnfilled = before.values[key] === '' && !(key in setup.inputs);
    if (own === theirs || isUnfilled) return [];
    return key in setup.inputs
      ? `${label} stays ${own}. The vehicle has ${theirs}.`
      : `${label} becomes the vehicle’s ${theirs}, not ${own}.`;
  });
  const isAtHitch = vehicle.type === 'boat' && calculator.end(inputs) === 'front';
  return isAtHitch ? [AT_HITCH, ...sentences] : sentences;
}
