import {near} from '../utils/testing/support';
import {selectDraft} from './draftActions';
import VERSION_1 from './fixtures/version-1.json';
import {
  addVehicle,
  changeVehicle,
  deleteVehicle,
  newStamp,
  renameConfiguration,
  saveConfiguration,
} from './garageActions';
import {selectFinding, selectHasUnwritten, selectSettings} from './selectors';
import {changeSettings} from './settingsActions';
import {CONFIGURATIONS, launch, stocked, typed, VEHICLES} from './testing/launch';
import {memoryStorage, refuse} from './testing/memoryStorage';

const edited = (key, edit) => ({[key]: JSON.stringify(edit(JSON.parse(VERSION_1[key])))});
const withFirst = (key, change) =>
  edited(key, records => {
    const [id] = Object.keys(records);
    return {...records, [id]: {...records[id], ...change}};
  });
const backups = ({map}) =>
  [...map].filter(([key]) => key.includes('backup')).map(([, text]) => text);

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
  await app.dispatch(addVehicle(vehicle));
  for (let count = 0; count < 3; count++) await app.add(vehicle.id, 'Coil');
  Object.defineProperty(globalThis, 'crypto', crypto);

  const again = await launch(storage);
  expect(again.names('vehicles')).toEqual([vehicle.name]);
  expect(again.names('configurations')).toEqual(['Coil', 'Coil 2', 'Coil 3']);
  expect(again.named('Coil')).toMatchObject({
    version: 3,
    examples: {shearModulusMpa: 79_300, freeLengthMm: ''},
  });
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
    expect(await app.dispatch(addVehicle({...newStamp(), name: 'New', type: 'car'}))).toBe(
      'failed',
    );
    expect(storage.get(VEHICLES)).toBe('{"0b6f');
  });

  test.each([
    ['cut off', VERSION_1[CONFIGURATIONS].slice(0, -40)],
    ['spoiled in the record being saved', withFirst(CONFIGURATIONS, {name: 5})[CONFIGURATIONS]],
  ])(
    'text %s after launch is not written over, and the next launch backs it up',
    async (_how, text) => {
      const storage = stocked();
      const app = await launch(storage);
      storage.set(CONFIGURATIONS, text);
      expect(await app.dispatch(renameConfiguration(app.named('Front coils').id, 'New'))).toBe(
        'failed',
      );
      expect(app.all('configurations')).toHaveLength(4);
      expect(storage.get(CONFIGURATIONS)).toBe(text);
      await launch(storage);
      expect(backups(storage)).toEqual([text]);
    },
  );

  test('after a read that throws, that table is never written', async () => {
    const storage = stocked();
    const app = await launch({
      ...storage,
      get: key => (key === VEHICLES ? refuse() : storage.get(key)),
    });
    expect(app.select(selectFinding)).toMatch(/could not be read/);
    expect(await app.dispatch(addVehicle({...newStamp(), name: 'New', type: 'car'}))).toBe(
      'failed',
    );
    expect(app.all('vehicles')).toEqual([]);
    expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);
  });
});

describe('records from a later release', () => {
  test.each([{version: 4, name: {parts: []}}, {calculator: 'damper'}])(
    '%j survives saves and deletes',
    async change => {
      const [[id, record]] = Object.entries(JSON.parse(VERSION_1[CONFIGURATIONS]));
      const storage = stocked(withFirst(CONFIGURATIONS, change));
      const app = await launch(storage);
      expect(app.all('configurations')).toHaveLength(3);
      await app.add(app.named('Track car').id, 'Coil');
      await app.dispatch(deleteVehicle(app.named('Track car').id));
      expect(JSON.parse(storage.get(CONFIGURATIONS))[id]).toEqual({...record, ...change});
      expect(backups(storage)).toEqual([]);
    },
  );

  test('a later vehicle is not taken for lost, and outlives a change to another', async () => {
    const later = withFirst(VEHICLES, {version: 4, type: 'tractor'});
    const storage = stocked(later);
    const app = await launch(storage);
    expect(app.names('vehicles')).toEqual(['カブ "№1"']);
    expect(app.select(selectFinding)).toMatch(/newer version/);
    expect(app.select(selectHasUnwritten)).toBe(false);
    expect(await app.dispatch(changeVehicle(app.all('vehicles')[0].id, {name: 'Cub'}))).toBe(
      'written',
    );
    const first = text => Object.values(JSON.parse(text))[0];
    expect(first(storage.get(VEHICLES))).toEqual(first(later[VEHICLES]));
  });

  test('later settings are not replaced, and the change is reported as unwritten', async () => {
    const storage = stocked(edited('suspension.settings', () => ({app: {id: 'app', version: 4}})));
    const app = await launch(storage);
    app.dispatch(changeSettings({decimals: 0}));
    await app.flush();
    expect(app.select(selectHasUnwritten)).toBe(true);
    expect(JSON.parse(storage.get('suspension.settings'))).toEqual({app: {id: 'app', version: 4}});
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
    const save = saveConfiguration(coils.id, typed({...coils.inputs, activeCoils: 4}));

    const {set} = storage;
    storage.set = (key, text) => (key === CONFIGURATIONS ? fail() : set(key, text));
    expect(await app.dispatch(save)).toBe('failed');
    expect(app.named('Front coils').inputs.activeCoils).toBe(8);
    expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);

    storage.set = set;
    expect(await app.dispatch(save)).toBe('written');
    const again = await launch(storage);
    expect(again.named('Front coils').inputs.activeCoils).toBe(4);
    expect(again.select(selectDraft, coils.id)).toBeUndefined();
  });
});
