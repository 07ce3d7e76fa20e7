import type {Reducer, ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {KeyValueStorage, Locale} from '../types/device';
import type {Configuration, Draft, Vehicle} from '../types/records';
import {health} from './health';
import type {RecordRules} from './recordRules';
import {configurationRules, draftRules, settingsRules, sweepRules, vehicleRules} from './schemas';
import {selectConfigurations} from './selectors';
import type {TableState} from './tables';
import {configurations, drafts, settings, sweeps, vehicles} from './tables';
import {tableStorage} from './tableStorage';

/** The tables that a save or a delete can change. */
interface Tables {
  readonly vehicles: TableState<Vehicle>;
  readonly configurations: TableState<Configuration>;
  readonly drafts: TableState<Draft>;
}

interface Services {
  /** Writes all that is pending. It resolves even if a write fails: see `health.unwritten`. */
  readonly flush: () => Promise<unknown>;
  /** The state with what other windows of the browser build have written. It changes nothing. */
  readonly latest: <Own extends Tables>(own: Own) => Own;
  /** The same for the drafts alone, which is cheap enough for each keystroke. */
  readonly latestDrafts: (own: Tables['drafts']) => Tables['drafts'];
}

function persisted<Item extends {readonly id: string}>(
  {name, reducer}: {name: string; reducer: Reducer<TableState<Item>>},
  rules: RecordRules<Item>,
  storage: KeyValueStorage,
  report: (action: UnknownAction) => void,
) {
  const table = tableStorage(storage, name, rules);
  const write = async ({records}: TableState<Item>) => table.write(records);
  const config = {
    key: name,
    whitelist: ['records'],
    // With a timeout, a slow read would count as an empty table and be written over.
    timeout: 0,
    // The table does its own JSON, so that one bad record cannot fail the rest.
    serialize: false,
    deserialize: false,
    writeFailHandler: () => report(health.actions.writeFailed(name)),
    storage: {
      async getItem() {
        const {records, finding} = await table.read();
        if (finding) report(health.actions.found(finding));
        return {records};
      },
      setItem: (_key: string, state: TableState<Item>) =>
        write(state).then(() => report(health.actions.written(name))),
      removeItem: () => write({records: {}}),
    },
  };
  const latest = (own: TableState<Item>) => ({...own, records: table.latest(own.records)});
  return {reducer: persistReducer(config, reducer), table, latest};
}

/** Configurations stay reachable when their vehicle's record is lost. */
function recoveredVehicles(state: State, mayBeStored: (id: string) => boolean): Vehicle[] {
  const recovered = new Map<string, Vehicle>();
  for (const {vehicleId: id, createdAt, updatedAt, fallbacks} of selectConfigurations(state)) {
    if (id in state.vehicles.records || mayBeStored(id)) continue;
    // The type decides a supplied value, so it must stay what the configurations last saw.
    const isBike = fallbacks.wheelsOnAxle === 1 || recovered.get(id)?.type === 'motorcycle';
    const type = isBike ? 'motorcycle' : 'car';
    recovered.set(id, {id, name: 'Recovered vehicle', type, createdAt, updatedAt});
  }
  return [...recovered.values()];
}

function createStore(storage: KeyValueStorage, locale: Locale, flush: Services['flush']) {
  const report = (action: UnknownAction): void => void store.dispatch(action);
  const storedVehicles = persisted(vehicles, vehicleRules, storage, report);
  const storedConfigurations = persisted(configurations, configurationRules, storage, report);
  const storedDrafts = persisted(
    drafts,
    draftRules(storedConfigurations.table.loaded),
    storage,
    report,
  );
  const services: Services = {
    flush,
    latestDrafts: storedDrafts.latest,
    latest: own => ({
      ...own,
      vehicles: storedVehicles.latest(own.vehicles),
      configurations: storedConfigurations.latest(own.configurations),
      drafts: storedDrafts.latest(own.drafts),
    }),
  };
  const store = configureStore({
    // The tables are read in this order, and a draft's upgrade looks at its configuration.
    reducer: {
      vehicles: storedVehicles.reducer,
      configurations: storedConfigurations.reducer,
      drafts: storedDrafts.reducer,
      sweeps: persisted(sweeps, sweepRules, storage, report).reducer,
      settings: persisted(settings, settingsRules, storage, report).reducer,
      health: health.reducer,
      locale: () => locale,
    },
    // Both checks walk every record on every action.
    middleware: defaults =>
      defaults({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}),
    devTools: false,
  });
  return {store, mayHoldVehicle: storedVehicles.table.mayHold};
}

export type Store = ReturnType<typeof createStore>['store'];
export type State = ReturnType<Store['getState']>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;

/** Resolves once everything readable in `storage` is in the store. */
export function openStore(storage: KeyValueStorage, locale: Locale): Promise<Store> {
  return new Promise(resolve => {
    const {store, mayHoldVehicle} = createStore(storage, locale, () => persistor.flush());
    const persistor = persistStore(store, null, () => {
      store.dispatch(vehicles.put(...recoveredVehicles(store.getState(), mayHoldVehicle)));
      resolve(store);
    });
  });
}
