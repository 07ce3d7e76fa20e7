// Values resolve as: defaults, then what was saved as a fallback, then the vehicle's, then own.
import type {Calculator} from '../../types/calculator';
import type {Inputs, InputValue} from '../../types/field';
import type {Configuration, Vehicle} from '../../types/records';
import {supplies} from './vehicle';

export type Setup = Pick<Configuration, 'inputs' | 'fallbacks'>;

export function resolvedInputs(vehicle: Vehicle, {inputs, fallbacks}: Setup): Inputs {
  const supplied = Object.entries(supplies(vehicle, inputs.axle));
  return {
    ...fallbacks,
    ...Object.fromEntries(supplied.filter(([, value]) => value !== undefined)),
    ...inputs,
  };
}

/** Writes down every value, so that a later change of a default never alters saved work. */
export function setupToSave(calculator: Calculator, vehicle: Vehicle, setup: Setup): Setup {
  const resolved = resolvedInputs(vehicle, setup);
  const shared = supplies(vehicle, setup.inputs.axle);
  const inputs: Record<string, InputValue | undefined> = {...setup.inputs};
  const fallbacks: Record<string, InputValue | undefined> = {};
  for (const [key, value] of Object.entries(calculator.form(resolved).values)) {
    if (key in setup.inputs) continue;
    (key in shared ? fallbacks : inputs)[key] = resolved[key] ?? value;
  }
  return {inputs, fallbacks};
}

/** A Quick calc keeps the numbers on screen: those that differ from the vehicle's override it. */
export function setupFromQuickCalc(calculator: Calculator, vehicle: Vehicle, typed: Inputs): Setup {
  const {fields, values} = calculator.form(typed);
  const shared = supplies(vehicle, values.axle);
  const inputs = {...typed};
  for (const {key} of fields) {
    if (shared[key] === undefined) continue;
    if (shared[key] === values[key]) delete inputs[key];
    else inputs[key] = values[key];
  }
  return {inputs, fallbacks: {}};
}
