// Saving and deleting vehicles and configurations. Each resolves to whether it was written.
import type {UnknownAction} from '@reduxjs/toolkit';
import {newId} from '../api/ids';
import type {Configuration, Vehicle} from '../types/records';
import {calculatorById} from '../utils/calculators';
import type {Setup} from '../utils/vehicles/inheritance';
import {setupToSave} from '../utils/vehicles/inheritance';
import {freeName} from '../utils/vehicles/names';
import type {State, Thunk} from './createStore';
import {selectConfigurationsOf} from './selectors';
import {configurations, drafts, sweeps, vehicles} from './tables';

type Write = Thunk<Promise<boolean>>;

const now = () => new Date().toISOString();

/** The id and dates of a record made now. */
export const newStamp = () => ({id: newId(), createdAt: now(), updatedAt: now()});

export const flush = (): Thunk<Promise<unknown>> => (_dispatch, _getState, services) =>
  services.flush();

/**
 * Writes `changes` at once, or takes them back, so that nothing unwritten ever looks saved.
 * `afterward` follows only a successful write: a draft must outlive a failed save.
 */
const commit =
  (changes: readonly UnknownAction[], afterward: readonly UnknownAction[] = []): Write =>
  async (dispatch, getState) => {
    const before = getState();
    changes.forEach(change => dispatch(change));
    await dispatch(flush());
    const after = getState();
    const failed = (['vehicles', 'configurations'] as const).some(
      name => after[name].records !== before[name].records && after.health.unwritten[name],
    );
    const rollback = [
      vehicles.restore(before.vehicles.records),
      configurations.restore(before.configurations.records),
    ];
    (failed ? rollback : afterward).forEach(action => dispatch(action));
    await dispatch(flush());
    return !failed;
  };

const touched = (vehicle: Vehicle) => vehicles.put({...vehicle, updatedAt: now()});

const forgotten = (ids: readonly string[]) => [drafts.remove(ids), sweeps.remove(ids)];

export const saveVehicle = (vehicle: Vehicle) => commit([touched(vehicle)]);

export const deleteVehicle =
  (vehicleId: string): Write =>
  (dispatch, getState) => {
    const ids = selectConfigurationsOf(getState(), vehicleId).map(({id}) => id);
    return dispatch(
      commit([configurations.remove(ids), vehicles.remove([vehicleId])], forgotten(ids)),
    );
  };

export const deleteConfiguration = (vehicle: Vehicle, id: string) =>
  commit([configurations.remove([id]), touched(vehicle)], forgotten([id]));

/** Stores the vehicle too, which may be new. `draftId` names the draft that this replaces. */
export function saveConfiguration(
  vehicle: Vehicle,
  configuration: Configuration,
  draftId?: string,
) {
  const setup = setupToSave(calculatorById(configuration.calculator), vehicle, configuration);
  return commit(
    [touched(vehicle), configurations.put({...configuration, ...setup, updatedAt: now()})],
    [drafts.remove(draftId ? [draftId] : [])],
  );
}

/** The name, or a numbering of it that no configuration of this vehicle has yet. */
export const selectFreeName = (state: State, vehicleId: string, name: string) =>
  freeName(name, new Set(selectConfigurationsOf(state, vehicleId).map(other => other.name)));

export const newConfiguration = (
  vehicle: Vehicle,
  {calculator, name, inputs, fallbacks}: Setup & Pick<Configuration, 'calculator' | 'name'>,
): Configuration => ({...newStamp(), vehicleId: vehicle.id, calculator, name, inputs, fallbacks});

/** Saves a new configuration under a free name, and resolves to its id if that was written. */
export const addConfiguration =
  (...[vehicle, source]: Parameters<typeof newConfiguration>): Thunk<Promise<string | undefined>> =>
  async (dispatch, getState) => {
    const name = selectFreeName(getState(), vehicle.id, source.name);
    const configuration = newConfiguration(vehicle, {...source, name});
    return (await dispatch(saveConfiguration(vehicle, configuration)))
      ? configuration.id
      : undefined;
  };
