import {evaluate} from '../utils/calculators';
import {near} from '../utils/testing/support';
import {resolvedInputs} from '../utils/vehicles/inheritance';
import {openStore} from './createStore';
import {keepDraft, selectDraft} from './draftActions';
import VERSION_1 from './fixtures/version-1.json';
import {
  addConfiguration,
  deleteVehicle,
  flush,
  newStamp,
  saveConfiguration,
  saveVehicle,
} from './garageActions';
import {selectFinding, selectHasUnwritten, selectSettings, selectVehicles} from './selectors';
import {changeSettings} from './settingsActions';
import {memoryStorage} from './testing/memoryStorage';

const VEHICLES = 'suspension.vehicles';
const CONFIGURATIONS = 'suspension.configurations';
const COIL = {calculator: 'coilSpring', name: 'Coil', inputs: {}, fallbacks: {}};

const stocked = (changes = {}) =>
  memoryStorage(new Map(Object.entries({...VERSION_1, ...changes})));
const edited = (key, edit) => ({[key]: JSON.stringify(edit(JSON.parse(VERSION_1[key])))});
const backups = ({map}) =>
  [...map].filter(([key]) => key.includes('backup')).map(([, text]) => text);
const refuse = () => {
  throw new Error('refused');
};

async function launch(storage) {
  const store = await openStore(storage, {unitSystem: 'metric', decimalSeparator: '.'});
  await store.dispatch(flush());
  const all = table => Object.values(store.getState()[table].records);
  const named = name =>
    [...all('vehicles'), ...all('configurations')].find(record => record.name === name);
  return {
    dispatch: store.dispatch,
    select: (selector, ...rest) => selector(store.getState(), ...rest),
    all,
    named,
    names: table => all(table).map(({name}) => name),
    results(name) {
      const configuration = named(name);
      const vehicle = store.getState().vehicles.records[configuration.vehicleId];
      return evaluate(configuration.calculator, resolvedInputs(vehicle, configuration)).results;
    },
  };
}

// redux-persist logs each failed write outside production.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('the frozen version 1 fixture opens whole, and opening it changes nothing', async () => {
  const storage = stocked();
  const app = await launch(storage);
  expect(app.names('vehicles')).toEqual(['Track car', 'カブ "№1"']);
  expect(app.results('Front coils').rateNPerMm).toEqual(near(25.6932, 1e-5));
  expect(app.results('Rear pack').rateNPerMm).toEqual(near(256 / 3));
  expect(app.results('Full lock')).toMatchObject({
    turningCircleMm: near(9600),
    pivotSpacingMm: 1450,
  });
  expect(app.results('Twin shocks').frequencyHz).toEqual(near(2.234104, 1e-6));
  expect(app.select(selectDraft, app.named('Front coils').id).wireDiameterMm).toBe('5/');
  expect(app.select(selectDraft, 'quick:strut')).toEqual({rollDeg: 2});
  expect(app.all('sweeps')).toMatchObject([{variable: 'activeCoils', min: 4, max: 10, steps: 13}]);
  expect(app.select(selectSettings)).toEqual({
    unitSystem: 'english',
    decimals: 3,
    theme: 'dark',
    units: {'coilSpring.rateNPerMm': 'kg/mm'},
  });
  expect(app.select(selectFinding)).toBeUndefined();
  expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);
});

test('a fresh install stores nothing, and follows the device’s units', async () => {
  const storage = memoryStorage();
  const app = await launch(storage);
  expect(app.select(selectSettings)).toMatchObject({
    unitSystem: 'metric',
    decimals: 2,
    theme: 'system',
  });
  expect(storage.map.size).toBe(0);
});

test('what is saved is there after a restart, with ids made without crypto', async () => {
  const crypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  Object.defineProperty(globalThis, 'crypto', {value: undefined, configurable: true});
  const storage = memoryStorage();
  const app = await launch(storage);
  const vehicle = {...newStamp(), name: '</b>\n"__proto__":', type: 'boat'};
  for (let count = 0; count < 3; count++) await app.dispatch(addConfiguration(vehicle, COIL));
  Object.defineProperty(globalThis, 'crypto', crypto);

  const again = await launch(storage);
  expect(again.names('vehicles')).toEqual([vehicle.name]);
  expect(again.names('configurations')).toEqual(['Coil', 'Coil 2', 'Coil 3']);
  expect(again.named('Coil')).toMatchObject({
    version: 1,
    inputs: {wireDiameterMm: 12, freeLengthMm: ''},
  });
});

test('deleting a vehicle takes its configurations, drafts and sweeps, and nothing else', async () => {
  const storage = stocked();
  const app = await launch(storage);
  await app.dispatch(deleteVehicle(app.named('Track car').id));
  const again = await launch(storage);
  expect(again.select(selectVehicles)).toHaveLength(1);
  expect(again.names('configurations')).toEqual(['Twin shocks']);
  expect(again.all('drafts')).toMatchObject([{id: 'quick:strut'}]);
  expect(again.all('sweeps')).toEqual([]);
});

test('a restart in mid-edit keeps the draft and the saved values; a keystroke writes only drafts', async () => {
  const storage = stocked();
  const app = await launch(storage);
  const {id, inputs} = app.named('Rear pack');
  const set = jest.spyOn(storage, 'set');
  app.dispatch(keepDraft(id, {...inputs, widthMm: '2 1/'}));
  await new Promise(resolve => setTimeout(resolve, 50));
  expect(set.mock.calls.map(([key]) => key)).toEqual(['suspension.drafts']);

  const again = await launch(storage);
  expect(again.select(selectDraft, id).widthMm).toBe('2 1/');
  expect(again.named('Rear pack').inputs.widthMm).toBe(60);
});

test('two windows on one storage keep each other’s changes', async () => {
  const storage = stocked();
  const [first, second] = [await launch(storage), await launch(storage)];
  await first.dispatch(saveVehicle({...first.named('Track car'), name: 'Race car'}));
  await second.dispatch(saveVehicle({...newStamp(), name: 'Trailer', type: 'boat'}));
  expect((await launch(storage)).names('vehicles')).toEqual(['Race car', 'カブ "№1"', 'Trailer']);
});

describe('damage', () => {
  test('text cut off at any point keeps every whole record, and is backed up', async () => {
    const whole = VERSION_1[CONFIGURATIONS];
    for (let length = 1; length < whole.length; length += 97) {
      const text = whole.slice(0, length);
      const storage = stocked({[CONFIGURATIONS]: text});
      const app = await launch(storage);
      expect(app.all('configurations')).toHaveLength(text.split('"version":1}').length - 1);
      expect(app.select(selectFinding)).toMatch(/damaged/);
      expect(backups(storage)).toEqual([text]);
    }
  });

  test.each([
    null,
    7,
    {},
    {inputs: []},
    {inputs: {wireDiameterMm: null}},
    {name: 5},
    {updatedAt: 'x'},
  ])('a record spoiled by %j is skipped, backed up and reported once', async spoil => {
    const damaged = edited(CONFIGURATIONS, records => {
      const [id] = Object.keys(records);
      return {
        ...records,
        [id]: Object.keys(spoil ?? 0).length ? {...records[id], ...spoil} : spoil,
      };
    });
    const storage = stocked(damaged);
    expect((await launch(storage)).select(selectFinding)).toMatch(/damaged/);
    const again = await launch(storage);
    expect(again.names('configurations')).toEqual(['Rear pack', 'Full lock', 'Twin shocks']);
    expect(again.select(selectFinding)).toBeUndefined();
    expect(backups(storage)).toEqual([damaged[CONFIGURATIONS]]);
  });

  test('later damage does not replace an earlier backup', async () => {
    const storage = stocked({[CONFIGURATIONS]: 'first'});
    await launch(storage);
    storage.set(CONFIGURATIONS, 'second');
    await launch(storage);
    expect(backups(storage)).toEqual(['first', 'second']);
  });

  test('configurations outlive their vehicle’s record, with their results', async () => {
    const app = await launch(stocked({[VEHICLES]: '{"0b6f'}));
    expect(app.names('vehicles')).toEqual(['Recovered vehicle', 'Recovered vehicle']);
    expect(app.results('Twin shocks').frequencyHz).toEqual(near(2.234104, 1e-6));
  });

  test('damaged text that cannot be backed up is not written over', async () => {
    const storage = stocked({[VEHICLES]: '{"0b6f'});
    const {set} = storage;
    storage.set = (key, text) => (key.includes('backup') ? refuse() : set(key, text));
    const app = await launch(storage);
    expect(await app.dispatch(saveVehicle({...newStamp(), name: 'New', type: 'car'}))).toBe(false);
    expect(storage.get(VEHICLES)).toBe('{"0b6f');
  });

  test('after a read that throws, that table is never written', async () => {
    const storage = stocked();
    const app = await launch({
      ...storage,
      get: key => (key === VEHICLES ? refuse() : storage.get(key)),
    });
    expect(app.select(selectFinding)).toMatch(/could not be read/);
    expect(await app.dispatch(saveVehicle({...newStamp(), name: 'New', type: 'car'}))).toBe(false);
    expect(app.all('vehicles')).toEqual([]);
    expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);
  });
});

describe('records from a later release', () => {
  test.each([{version: 2, name: {parts: []}}, {calculator: 'damper'}])(
    '%j survives saves and deletes',
    async change => {
      const [[id, record]] = Object.entries(JSON.parse(VERSION_1[CONFIGURATIONS]));
      const storage = stocked(
        edited(CONFIGURATIONS, records => ({...records, [id]: {...record, ...change}})),
      );
      const app = await launch(storage);
      expect(app.all('configurations')).toHaveLength(3);
      await app.dispatch(addConfiguration(app.named('Track car'), COIL));
      await app.dispatch(deleteVehicle(app.named('Track car').id));
      expect(JSON.parse(storage.get(CONFIGURATIONS))[id]).toEqual({...record, ...change});
      expect(backups(storage)).toEqual([]);
    },
  );

  test('later settings are not replaced, and the change is reported as unwritten', async () => {
    const storage = stocked(edited('suspension.settings', () => ({app: {id: 'app', version: 2}})));
    const app = await launch(storage);
    app.dispatch(changeSettings({decimals: 0}));
    await app.dispatch(flush());
    expect(app.select(selectHasUnwritten)).toBe(true);
    expect(JSON.parse(storage.get('suspension.settings'))).toEqual({app: {id: 'app', version: 2}});
  });
});

describe.each([
  ['throws', refuse],
  ['silently does nothing', () => {}],
])('a write that %s', (_how, fail) => {
  test('is reported, is not shown as saved, keeps the draft, and can be tried again', async () => {
    const storage = stocked();
    const app = await launch(storage);
    const coils = app.named('Front coils');
    const save = saveConfiguration(
      app.named('Track car'),
      {...coils, inputs: {...coils.inputs, activeCoils: 4}},
      coils.id,
    );

    const {set} = storage;
    storage.set = (key, text) => (key === CONFIGURATIONS ? fail() : set(key, text));
    expect(await app.dispatch(save)).toBe(false);
    expect(app.named('Front coils').inputs.activeCoils).toBe(8);
    expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);

    storage.set = set;
    expect(await app.dispatch(save)).toBe(true);
    const again = await launch(storage);
    expect(again.named('Front coils').inputs.activeCoils).toBe(4);
    expect(again.select(selectDraft, coils.id)).toBeUndefined();
  });
});
