// Values resolve as: defaults, then examples, then fallbacks, then the vehicle's, then the user's own.
import type {Calculator} from '../../types/calculator';
import type {Inputs, InputValue} from '../../types/field';
import type {Entries, Setup, Vehicle} from '../../types/records';
import type {UnitSystem} from '../../types/units';
import {merged, startEntries} from '../engine/entries';
import {vehicleValues} from './vehicle';

type Values = Record<string, InputValue | undefined>;

export interface ResolvedSetup {
  /** Every layer merged, for `evaluate`. */
  readonly inputs: Inputs;
  /** By field: the vehicle's value for it, whether or not the user has overridden that. */
  readonly supplied: Inputs;
  /** By field: the fallback that it rests on, since its vehicle has lost that value. */
  readonly kept: Inputs;
}

export function resolveSetup(
  calculator: Calculator,
  vehicle: Vehicle | undefined,
  setup: Entries & Partial<Setup>,
): ResolvedSetup {
  const {inputs, examples, fallbacks = {}} = setup;
  const known = vehicle ? vehicleValues(vehicle) : {};
  const supplied: Values = {};
  const kept: Values = {};
  for (const [key, name] of Object.entries(calculator.follows(merged(setup)))) {
    if (known[name] !== undefined) supplied[key] = known[name];
    else if (fallbacks[name] !== undefined && inputs[key] === undefined)
      kept[key] = fallbacks[name];
  }
  return {inputs: {...examples, ...kept, ...supplied, ...inputs}, supplied, kept};
}

/** What a new configuration starts on: examples that fit the vehicle, in these units. */
export function startSetup(calculator: Calculator, vehicle: Vehicle, system: UnitSystem): Setup {
  const resolve = (entries: Entries) => resolveSetup(calculator, vehicle, entries).inputs;
  return {...startEntries(calculator, {system, vehicleType: vehicle.type, resolve}), fallbacks: {}};
}

/** The fallbacks brought up to date with the vehicle, with all that the setup's form follows. */
export function fallbacksFor(calculator: Calculator, vehicle: Vehicle, setup: Setup): Inputs {
  const known = vehicleValues(vehicle);
  const follows = calculator.follows(merged(setup));
  const {fields} = calculator.form(resolveSetup(calculator, vehicle, setup).inputs);
  const names = fields.flatMap(({key}) => (key in setup.inputs ? [] : (follows[key] ?? [])));
  const fallbacks: Values = {...setup.fallbacks};
  for (const name of [...Object.keys(fallbacks), ...names]) {
    if (known[name] !== undefined) fallbacks[name] = known[name];
  }
  return fallbacks;
}

/** Writes down every shown value: one that nobody gave is an example, and stays one. */
export function setupToSave(calculator: Calculator, vehicle: Vehicle, setup: Setup): Setup {
  const {inputs} = resolveSetup(calculator, vehicle, setup);
  const {fields, values} = calculator.form(inputs);
  const examples: Values = {...setup.examples};
  for (const {key} of fields) if (inputs[key] === undefined) examples[key] = values[key];
  return {inputs: setup.inputs, examples, fallbacks: fallbacksFor(calculator, vehicle, setup)};
}

/** What was typed overrides the vehicle where it differs. An example never does. */
export function setupFromQuickCalc(
  calculator: Calculator,
  vehicle: Vehicle,
  quick: Entries,
): Setup {
  const {supplied} = resolveSetup(calculator, vehicle, quick);
  const own = Object.entries(quick.inputs).filter(([key, value]) => value !== supplied[key]);
  return {inputs: Object.fromEntries(own), examples: quick.examples, fallbacks: {}};
}
