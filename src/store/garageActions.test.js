import {near} from '../utils/testing/support';
import {keepDraft, selectDraft} from './draftActions';
import VERSION_1 from './fixtures/version-1.json';
import {
  addVehicle,
  changeVehicle,
  deleteConfiguration,
  deleteVehicle,
  duplicateConfiguration,
  newConfiguration,
  newStamp,
  renameConfiguration,
  saveAs,
  saveConfiguration,
} from './garageActions';
import {selectHasUnwritten, selectVehicles} from './selectors';
import {CONFIGURATIONS, launch, stocked, typed, VEHICLES} from './testing/launch';
import {fill, refuse} from './testing/memoryStorage';

const [CAR, BIKE] = Object.keys(JSON.parse(VERSION_1[VEHICLES]));
const [COILS, PACK, LOCK, SHOCKS] = Object.keys(JSON.parse(VERSION_1[CONFIGURATIONS]));
const FOUR_COILS = typed({activeCoils: 4});

const copyTo = (vehicleId, created) =>
  saveAs(
    newConfiguration(
      {vehicleId, calculator: 'coilSpring', name: 'Copy', fallbacks: {}},
      FOUR_COILS,
    ),
    {calculatorId: 'coilSpring', entries: FOUR_COILS},
    created,
  );

const CHANGES = [
  ['saving', saveConfiguration(COILS, FOUR_COILS)],
  ['renaming', renameConfiguration(COILS, 'Stock')],
  ['duplicating', duplicateConfiguration(COILS)],
  ['Save as', copyTo(CAR)],
  ['editing the vehicle', changeVehicle(CAR, {name: 'Race car'})],
];

/** Does `first` in one tab and then `second` in another, and opens a third. */
async function inTwoTabs(first, second) {
  const storage = stocked();
  const tabs = [await launch(storage), await launch(storage)];
  await tabs[0].dispatch(first);
  const before = new Map(storage.map);
  const result = await tabs[1].dispatch(second);
  return {result, before, after: storage.map, tab: tabs[1], next: await launch(storage)};
}

describe('in a second tab', () => {
  test.each([...CHANGES, ['deleting', deleteConfiguration(COILS)]])(
    '%s keeps the first tab’s edit of the vehicle',
    async (_name, change) => {
      const edit = changeVehicle(CAR, {massKg: 999, cgHeightMm: undefined});
      const {result, next} = await inTwoTabs(edit, change);
      const car = next.all('vehicles').find(({id}) => id === CAR);
      expect([result, car.massKg, car.cgHeightMm]).toEqual(['written', 999, undefined]);
    },
  );

  test.each(CHANGES)('%s brings back no deleted vehicle', async (_name, change) => {
    const {result, before, after} = await inTwoTabs(deleteVehicle(CAR), change);
    expect(result).toBe('gone');
    expect(after).toEqual(before);
  });

  test.each(CHANGES)('%s brings back no deleted configuration', async (_name, change) => {
    const {next} = await inTwoTabs(deleteConfiguration(COILS), change);
    expect(next.all('configurations').map(({id}) => id)).not.toContain(COILS);
  });

  test('a rename and a save keep each other, in either order', async () => {
    const [[, save], [, rename]] = CHANGES;
    for (const {next} of [await inTwoTabs(save, rename), await inTwoTabs(rename, save)]) {
      expect(next.named('Stock').inputs).toEqual({activeCoils: 4});
    }
  });

  test('deleting a vehicle takes a configuration that the first tab added', async () => {
    const {next} = await inTwoTabs(copyTo(CAR), deleteVehicle(CAR));
    expect([...next.names('vehicles'), ...next.names('configurations')]).toEqual([
      'カブ "№1"',
      'Twin shocks',
    ]);
  });

  test('new vehicles add up, and the tab then shows both', async () => {
    const add = name => addVehicle({...newStamp(), name, type: 'boat'});
    const {tab, next} = await inTwoTabs(add('One'), add('Two'));
    for (const app of [tab, next]) expect(app.names('vehicles').slice(2)).toEqual(['One', 'Two']);
  });
});

test('saving a configuration puts its vehicle first, without writing that', async () => {
  jest.useFakeTimers({now: new Date('2030-01-01'), advanceTimers: true});
  const storage = stocked();
  const app = await launch(storage);
  await app.dispatch(saveConfiguration(SHOCKS, app.named('Twin shocks')));
  jest.useRealTimers();
  expect(app.select(selectVehicles).map(({id}) => id)).toEqual([BIKE, CAR]);
  expect(storage.get(VEHICLES)).toBe(VERSION_1[VEHICLES]);
});

test('a duplicate has the unsaved changes of its original', async () => {
  const app = await launch(stocked());
  app.dispatch(keepDraft(COILS, FOUR_COILS));
  await app.dispatch(duplicateConfiguration(COILS));
  const copy = app.named('Front coils 2');
  expect(copy.inputs).toEqual(app.named('Front coils').inputs);
  expect(app.select(selectDraft, copy.id).inputs).toEqual(FOUR_COILS.inputs);
});

test('another type of vehicle fits the examples again, and leaves what was typed', async () => {
  const app = await launch(stocked());
  await app.add(CAR, 'Ride', 'springFrequency', {springRateNPerMm: 61});
  await app.dispatch(changeVehicle(CAR, {type: 'truck', massKg: 2300}));
  expect(app.form(app.named('Ride').id).values).toMatchObject({
    springRateNPerMm: 61,
    // The fixture's settings are English.
    unsprungMassKg: near(150 * 0.45359237, 1e-5),
  });
});

describe('deleting', () => {
  test('a vehicle takes its configurations, drafts and sweeps, with storage full too', async () => {
    const storage = fill(stocked());
    expect(await (await launch(storage)).dispatch(deleteVehicle(CAR))).toBe('written');
    const again = await launch(storage);
    expect(again.all('vehicles')).toMatchObject([{id: BIKE}]);
    expect(again.names('configurations')).toEqual(['Twin shocks']);
    expect(again.all('drafts')).toMatchObject([{id: 'quick:strut'}]);
    expect(again.all('sweeps')).toEqual([]);
  });

  test('a configuration makes room for a draft that could not be stored', async () => {
    const storage = fill(stocked());
    const app = await launch(storage);
    app.dispatch(keepDraft('quick:coilSpring', FOUR_COILS));
    await app.flush();
    expect(app.select(selectHasUnwritten)).toBe(true);
    expect(await app.dispatch(deleteConfiguration(PACK))).toBe('written');
    expect(app.select(selectHasUnwritten)).toBe(false);
    expect((await launch(storage)).all('drafts')).toHaveLength(3);
  });

  test.each([
    ['the vehicle cannot be written', key => key === VEHICLES],
    ['its configurations cannot be written', key => key === CONFIGURATIONS],
    ['storage dies after one write', (_key, count) => count > 1],
  ])('a vehicle loses no configuration if %s', async (_name, fails) => {
    const storage = stocked();
    let count = 0;
    const set = (key, text) => (fails(key, ++count) ? refuse() : storage.set(key, text));
    const app = await launch({...storage, set});
    expect(await app.dispatch(deleteVehicle(CAR))).toBe('failed');
    for (const {all} of [app, await launch(storage)]) {
      expect(['vehicles', 'configurations', 'drafts'].map(table => all(table).length)).toEqual([
        2, 4, 2,
      ]);
    }
  });
});

test('Save as to a new vehicle leaves no empty vehicle behind when it fails', async () => {
  const storage = stocked();
  const set = (key, text) => (key === CONFIGURATIONS ? refuse() : storage.set(key, text));
  const vehicle = {...newStamp(), name: 'New', type: 'truck'};
  const app = await launch({...storage, set});
  expect(await app.dispatch(copyTo(vehicle.id, vehicle))).toBe('failed');
  expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);
});

describe('a measurement that a vehicle loses stays as it was last followed', () => {
  const kept = ({values, origins}, key) => origins[key] === 'typed' && values[key];

  async function after(changes, prepare) {
    const storage = stocked();
    const app = await launch(storage);
    await prepare?.(app);
    for (const change of changes) await app.dispatch(changeVehicle(CAR, change));
    return launch(storage);
  }

  test('when it is emptied after a change', async () => {
    const app = await after([{massKg: 1400}, {massKg: undefined}], ({add}) =>
      add(CAR, 'Ride', 'springFrequency'),
    );
    expect(kept(app.form(app.named('Ride').id), 'massKg')).toBe(1400);
  });

  test('when the fallback from version 1 is older than the vehicle’s value', async () => {
    const app = await after([{wheelbaseMm: undefined}]);
    expect(app.results('Full lock').turningCircleMm).toEqual(near(9600));
  });

  test('when a change of type hides it', async () => {
    const app = await after([{trackFrontMm: 1390}, {type: 'motorcycle', trackFrontMm: 1200}]);
    expect(kept(app.form(LOCK), 'trackMm')).toBe(1390);
  });

  test('when only a draft follows it', async () => {
    const rear = typed({axle: 'rear'});
    const app = await after([{trackRearMm: undefined}], async ({add, dispatch, named}) => {
      await add(CAR, 'Bar', 'antiRollBar');
      dispatch(keepDraft(named('Bar').id, rear));
    });
    expect(kept(app.form(app.named('Bar').id, rear), 'trackMm')).toBe(1470);
  });

  test('when another tab then saves the configuration', async () => {
    const empty = changeVehicle(CAR, {wheelbaseMm: undefined});
    const {next} = await inTwoTabs(empty, saveConfiguration(LOCK, typed({outerAngleDeg: 20})));
    expect(kept(next.form(LOCK), 'wheelbaseMm')).toBe(2400);
  });

  test('or else the vehicle does not lose it', async () => {
    const storage = stocked();
    const set = (key, text) => (key === CONFIGURATIONS ? refuse() : storage.set(key, text));
    const app = await launch({...storage, set});
    expect(await app.dispatch(changeVehicle(CAR, {wheelbaseMm: undefined}))).toBe('failed');
    expect(Object.fromEntries(storage.map)).toEqual(VERSION_1);
  });
});
