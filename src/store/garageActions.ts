// Saving and deleting vehicles and configurations. Each changes only what it names.
import {shallowEqual} from 'react-redux';
import {newId} from '../api/ids';
import type {Configuration, Entries, Setup, Vehicle} from '../types/records';
import type {Subject} from '../types/routes';
import {calculatorById} from '../utils/calculators';
import {fallbacksFor, setupToSave} from '../utils/vehicles/inheritance';
import {freeName} from '../utils/vehicles/names';
import {commit} from './commit';
import type {State} from './createStore';
import {draftSpent, selectDraft} from './draftActions';
import {selectConfiguration, selectConfigurationsOf, selectVehicle} from './selectors';
import {configurations, drafts, sweeps, vehicles} from './tables';

const now = () => new Date().toISOString();

/** The id and dates of a record made now. */
export const newStamp = () => ({id: newId(), createdAt: now(), updatedAt: now()});

const forgotten = (ids: readonly string[]) => [drafts.remove(ids), sweeps.remove(ids)];

export const addVehicle = (vehicle: Vehicle) => commit(() => ({steps: [vehicles.put(vehicle)]}));

/** It follows each vehicle in turn, and so does its draft. Nothing, if no fallback changes. */
function following(state: State, configuration: Configuration, inTurn: readonly Vehicle[]) {
  const calculator = calculatorById(configuration.calculator);
  let {fallbacks} = configuration;
  for (const vehicle of inTurn) {
    for (const entries of [configuration, selectDraft(state, configuration.id)]) {
      if (entries) fallbacks = fallbacksFor(calculator, vehicle, {...entries, fallbacks});
    }
  }
  return shallowEqual(fallbacks, configuration.fallbacks) ? [] : {...configuration, fallbacks};
}

/** Its configurations first write down what they follow, and so keep any value that it loses. */
export const changeVehicle = (id: string, changes: Partial<Vehicle>) =>
  commit(state => {
    const vehicle = selectVehicle(state, id);
    if (!vehicle) return undefined;
    const changed = {...vehicle, ...changes, updatedAt: now()};
    const followers = selectConfigurationsOf(state, id).flatMap(configuration =>
      following(state, configuration, [vehicle, changed]),
    );
    return {steps: [configurations.put(...followers), vehicles.put(changed)]};
  });

/** The vehicle goes first: configurations without one are recovered at the next launch. */
export const deleteVehicle = (vehicleId: string) =>
  commit(state => {
    const ids = selectConfigurationsOf(state, vehicleId).map(({id}) => id);
    return {
      steps: [vehicles.remove([vehicleId]), configurations.remove(ids)],
      afterward: forgotten(ids),
    };
  });

export const deleteConfiguration = (id: string) =>
  commit(() => ({steps: [configurations.remove([id])], afterward: forgotten([id])}));

function saved(vehicle: Vehicle, configuration: Configuration) {
  const setup = setupToSave(calculatorById(configuration.calculator), vehicle, configuration);
  return configurations.put({...configuration, ...setup, updatedAt: now()});
}

/** Saves these entries in place of its own and of its draft. */
export const saveConfiguration = (id: string, {inputs, examples}: Entries) =>
  commit(state => {
    const configuration = selectConfiguration(state, id);
    const vehicle = selectVehicle(state, configuration?.vehicleId);
    if (!configuration || !vehicle) return undefined;
    return {
      steps: [saved(vehicle, {...configuration, inputs, examples})],
      afterward: [drafts.remove([id])],
    };
  });

export const renameConfiguration = (id: string, name: string) =>
  commit(state => {
    const configuration = selectConfiguration(state, id);
    return (
      configuration && {steps: [configurations.put({...configuration, name, updatedAt: now()})]}
    );
  });

/** The name, or a numbering of it that no configuration of this vehicle has yet. */
export const selectFreeName = (state: State, vehicleId: string, name: string) =>
  freeName(name, new Set(selectConfigurationsOf(state, vehicleId).map(other => other.name)));

export const newConfiguration = (
  vehicleId: string,
  {
    calculator,
    name,
    inputs,
    examples,
    fallbacks,
  }: Setup & Pick<Configuration, 'calculator' | 'name'>,
): Configuration => ({...newStamp(), vehicleId, calculator, name, inputs, examples, fallbacks});

function added(state: State, configuration: Configuration | undefined) {
  const vehicle = selectVehicle(state, configuration?.vehicleId);
  if (!configuration || !vehicle) return undefined;
  const name = selectFreeName(state, vehicle.id, configuration.name);
  return {steps: [saved(vehicle, {...configuration, name})]};
}

/** Saves a new configuration under a free name. */
export const addConfiguration = (configuration: Configuration) =>
  commit(state => added(state, configuration));

export const duplicateConfiguration = (id: string) =>
  commit(state => {
    const original = selectConfiguration(state, id);
    return added(state, original && newConfiguration(original.vehicleId, original));
  });

/** Moves a form's entries to a new configuration, whose vehicle may be new too. */
export const saveAs = (
  copy: Configuration,
  form: Subject & {entries: Entries},
  created?: Vehicle,
) =>
  commit(state => {
    const vehicle = created ?? selectVehicle(state, copy.vehicleId);
    if (!vehicle) return undefined;
    return {
      steps: [...(created ? [vehicles.put(created)] : []), saved(vehicle, copy)],
      afterward: draftSpent(state, form, form.entries),
    };
  });
