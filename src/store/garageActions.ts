// Saving and deleting vehicles and configurations. Each changes only what it names.
import {newId} from '../api/ids';
import type {Configuration, Entries, Vehicle} from '../types/records';
import type {Snapshot} from '../types/routes';
import {changed, entriesOf} from '../utils/form/entries';
import {fallbacksFor} from '../utils/vehicles/inheritance';
import {freeName} from '../utils/vehicles/names';
import {commit} from './commit';
import type {State} from './createStore';
import {draftSpent, keepDraft, selectDraft} from './draftActions';
import {everyWork, following, refitting, seeing, sourcesSeen, surroundingsOf} from './followers';
import {selectConfiguration, selectConfigurationsOf, selectVehicle} from './selectors';
import {configurations, drafts, sweeps, vehicles} from './tables';

const now = () => new Date().toISOString();

/** The id and dates of a record made now. */
export const newStamp = () => ({id: newId(), createdAt: now(), updatedAt: now()});

const forgotten = (ids: readonly string[]) => [drafts.remove(ids), sweeps.remove(ids)];

export const addVehicle = (vehicle: Vehicle) => commit(() => ({steps: [vehicles.put(vehicle)]}));

/** Its configurations first write down what they follow, and so keep any value that it loses. */
export const changeVehicle = (id: string, changes: Partial<Vehicle>) =>
  commit(state => {
    const vehicle = selectVehicle(state, id);
    if (!vehicle) return undefined;
    const edited = {...vehicle, ...changes, updatedAt: now()};
    const {saved, drafted} = everyWork(state, vehicle, work => {
      const followed = following(state, [vehicle, edited], seeing(state, vehicle, work));
      return edited.type === vehicle.type ? followed : refitting(state, edited, followed);
    });
    return {
      steps: [configurations.put(...saved), vehicles.put(edited)],
      afterward: [drafts.put(...drafted)],
    };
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

/** It is one write, which needs no room beyond what it frees. */
export const deleteConfiguration = (id: string) =>
  commit(state => {
    const {saved, drafted} = sourcesSeen(state, id);
    const changes = {...Object.fromEntries(saved.map(it => [it.id, it])), [id]: undefined};
    return {
      steps: [configurations.restore(changed(state.configurations.records, changes))],
      afterward: [drafts.put(...drafted), ...forgotten([id])],
    };
  });

function stamped(state: State, vehicle: Vehicle, configuration: Configuration): Configuration {
  const fallbacks = fallbacksFor(surroundingsOf(state, vehicle, configuration), configuration);
  return {...configuration, fallbacks, updatedAt: now()};
}

/** Saves these entries in place of its own and of its draft. */
export const saveConfiguration = (id: string, entries: Entries) =>
  commit(state => {
    const configuration = selectConfiguration(state, id);
    const vehicle = selectVehicle(state, configuration?.vehicleId);
    if (!configuration || !vehicle) return undefined;
    const {saved, drafted} = sourcesSeen(state, id);
    const edited = stamped(state, vehicle, {...configuration, ...entriesOf(entries)});
    return {
      steps: [configurations.put(...saved, edited)],
      afterward: [drafts.put(...drafted), drafts.remove([id])],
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
  {
    vehicleId,
    calculator,
    name,
    fallbacks,
  }: Omit<Configuration, keyof Entries | 'id' | `${string}At`>,
  entries: Entries,
): Configuration => ({
  ...newStamp(),
  vehicleId,
  calculator,
  name,
  fallbacks,
  ...entriesOf(entries),
});

/** Under a free name. Its vehicle may be new too. */
function added(state: State, configuration: Configuration, created?: Vehicle) {
  const vehicle = created ?? selectVehicle(state, configuration.vehicleId);
  if (!vehicle) return undefined;
  const name = selectFreeName(state, vehicle.id, configuration.name);
  const record = configurations.put(stamped(state, vehicle, {...configuration, name}));
  return {steps: created ? [vehicles.put(created), record] : [record]};
}

export const addConfiguration = (configuration: Configuration) =>
  commit(state => added(state, configuration));

/** The copy has the same unsaved changes, too. */
export const duplicateConfiguration = (id: string) =>
  commit(state => {
    const [original, draft] = [selectConfiguration(state, id), selectDraft(state, id)];
    if (!original) return undefined;
    const copy = newConfiguration(original, original);
    const plan = added(state, copy);
    return plan && {...plan, afterward: [keepDraft(copy.id, draft)]};
  });

/** Moves a form's entries to a new configuration. */
export const saveAs = (copy: Configuration, form: Snapshot, created?: Vehicle) =>
  commit(state => {
    const plan = added(state, copy, created);
    return plan && {...plan, afterward: [draftSpent(state, form)]};
  });
