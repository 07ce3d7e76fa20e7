import {calculatorById} from '../../utils/calculators';
import {resolveSetup} from '../../utils/vehicles/inheritance';
import {flush} from '../commit';
import {openStore} from '../createStore';
import VERSION_1 from '../fixtures/version-1.json';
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

  /** A configuration, or else a Quick calc, on these entries. */
  function resolve(id, entries) {
    const configuration = records('configurations')[id];
    const calculator = calculatorById(configuration?.calculator ?? id.replace('quick:', ''));
    const vehicle = records('vehicles')[configuration?.vehicleId];
    const resolved = resolveSetup(calculator, vehicle, {...configuration, ...entries});
    return {...resolved, ...calculator.evaluate(resolved.inputs)};
  }

  return {
    dispatch: store.dispatch,
    flush: () => store.dispatch(flush()),
    select: (selector, ...rest) => selector(store.getState(), ...rest),
    all,
    named,
    names: table => all(table).map(({name}) => name),
    resolve,
    results: name => resolve(named(name).id).results,
    add(vehicleId, name, calculator = 'coilSpring', inputs = {}) {
      const source = {name, calculator, ...typed(inputs), fallbacks: {}};
      return store.dispatch(addConfiguration(newConfiguration(vehicleId, source)));
    },
  };
}
