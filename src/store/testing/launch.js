import {formOf} from '../../utils/testing/forms';
import {flush} from '../commit';
import {openStore} from '../createStore';
import VERSION_1 from '../fixtures/version-1.json';
import {surroundingsOf} from '../followers';
import {addConfiguration, newConfiguration} from '../garageActions';
import {memoryStorage} from './memoryStorage';

export const VEHICLES = 'suspension.vehicles';
export const CONFIGURATIONS = 'suspension.configurations';

export const holding = texts => memoryStorage(new Map(Object.entries(texts)));

/** The version 1 fixture, with some of its tables replaced. */
export const stocked = (changes = {}) => holding({...VERSION_1, ...changes});

export const typed = inputs => ({inputs, examples: {}});

/** Opens the store as the app does. Two launches on one storage are two browser tabs. */
export async function launch(storage) {
  // redux-persist logs each failed write outside production.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const store = await openStore(storage, {unitSystem: 'metric', decimalSeparator: '.'});
  await store.dispatch(flush());
  const records = table => store.getState()[table].records;
  const all = table => Object.values(records(table));
  const named = name =>
    [...all('vehicles'), ...all('configurations')].find(record => record.name === name);

  /** The form of a configuration, or else of a Quick calc, on these entries or its saved ones. */
  function form(id, entries) {
    const configuration = records('configurations')[id];
    if (!configuration) return formOf(id.replace('quick:', ''), {}, entries);
    const vehicle = records('vehicles')[configuration.vehicleId];
    const surroundings = surroundingsOf(store.getState(), vehicle, configuration);
    return formOf(configuration.calculator, surroundings, entries ?? configuration);
  }

  return {
    dispatch: store.dispatch,
    flush: () => store.dispatch(flush()),
    select: (selector, ...rest) => selector(store.getState(), ...rest),
    all,
    named,
    names: table => all(table).map(({name}) => name),
    form,
    results: name => form(named(name).id).results,
    /** Adds a configuration as the Catalog does, and then saves it with these numbers typed. */
    add(vehicleId, name, calculator = 'coilSpring', {axle, ...inputs} = {}) {
      const own = {vehicleId, calculator, name, fallbacks: {}};
      const surroundings = surroundingsOf(store.getState(), records('vehicles')[vehicleId], own);
      const {entries} = formOf(calculator, {...surroundings, end: axle}).type(inputs);
      return store.dispatch(addConfiguration(newConfiguration(own, entries)));
    },
  };
}
