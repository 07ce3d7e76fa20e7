import {near} from '../utils/testing/support';
import {keepDraft, selectDraft, selectRestorable} from './draftActions';
import IN_USE from './fixtures/version-1-in-use.json';
import VERSION_1 from './fixtures/version-1.json';
import IN_USE_2 from './fixtures/version-2-in-use.json';
import VERSION_2 from './fixtures/version-2.json';
import VERSION_3 from './fixtures/version-3.json';
import {changeVehicle, renameConfiguration, saveConfiguration} from './garageActions';
import {selectFinding, selectHasUnwritten, selectSettings} from './selectors';
import {setPin} from './settingsActions';
import {sweeps} from './tables';
import {holding, launch, stocked, typed} from './testing/launch';
import {refuse} from './testing/memoryStorage';

test.each([
  [1, VERSION_1, {}],
  [2, VERSION_2, {'wishbone.camberDeg': true, 'leafSpring.sagMm': false}],
])('the frozen version %i fixture opens whole, with no write', async (_version, texts, pins) => {
  const app = await launch({...holding(texts), set: refuse, delete: refuse});
  expect(app.names('vehicles')).toEqual(['Track car', 'カブ "№1"']);
  expect(app.results('Front coils').rateNPerMm).toEqual(near(25.6932, 1e-5));
  expect(app.results('Rear pack').rateNPerMm).toEqual(near(256 / 3));
  expect(app.results('Full lock')).toMatchObject({
    turningCircleMm: near(9600),
    pivotSpacingMm: 1450,
  });
  expect(app.results('Twin shocks').frequencyHz).toEqual(near(2.234104, 1e-6));
  expect(app.select(selectDraft, app.named('Front coils').id).inputs.wireDiameterMm).toBe('5/');
  expect(app.select(selectDraft, 'quick:strut').inputs).toEqual({rollDeg: 2});
  expect(app.all('sweeps')).toMatchObject([{variable: 'activeCoils', min: 4, max: 10, steps: 13}]);
  expect(app.select(selectSettings)).toEqual({
    unitSystem: 'english',
    decimals: 3,
    theme: 'dark',
    units: {'coilSpring.rateNPerMm': 'kg/mm'},
    vehicleType: 'car',
    pins,
  });
  expect(app.select(selectFinding)).toBeUndefined();
  expect(app.select(selectHasUnwritten)).toBe(false);
});

test('the frozen version 3 fixture opens whole, with no write', async () => {
  const app = await launch({...holding(VERSION_3), set: refuse, delete: refuse});
  const [bar, pack] = ['Front bar', 'Pack'].map(name => app.named(name).id);
  expect(app.form(bar)).toMatchObject({
    // 80 N/mm × (1.5 m)² ÷ 2, for each degree.
    values: {frontSpringRollNmPerDeg: near(90_000 * (Math.PI / 180)), construction: 'bent'},
    origins: {frontSpringRollNmPerDeg: 'followed', otherBarNmPerDeg: 'typed'},
    sheet: {question: {id: 'balance'}, shares: {bushSpacingMm: {of: 'lengthMm'}}},
  });
  expect(app.form(bar, app.select(selectDraft, bar)).origins.otherBarNmPerDeg).toBe('example');
  expect(app.form(pack)).toMatchObject({
    results: {springRatingKg: near(675)},
    origins: {'leaves.0.lengthMm': 'typed', 'leaves.1.lengthMm': 'example'},
    entries: {otherCount: 2},
  });
  expect(app.select(selectRestorable, 'quick:coilSpring')).toMatchObject(
    [5, 4].map(activeCoils => ({inputs: {activeCoils}, vehicleType: 'truck'})),
  );
  expect(app.all('sweeps')).toMatchObject([{id: pack, steps: 21, question: 'load'}]);
  expect(app.select(selectSettings).vehicleType).toBe('truck');
  expect(app.select(selectFinding)).toBeUndefined();
});

test('version 2 keeps examples, fallbacks and a Quick calc’s earlier entries apart', async () => {
  const app = await launch(holding(VERSION_2));
  expect(app.named('Front coils').examples.activeCoils).toBe(8);
  expect(app.named('Front coils').inputs.activeCoils).toBeUndefined();
  expect(app.named('Twin shocks').fallbacks).toMatchObject({massKg: 280});
  expect(app.select(selectRestorable, 'quick:strut')).toEqual([
    {inputs: {rollDeg: 2}, examples: {trackMm: 1498.6}},
    typed({travelMm: 25}),
  ]);
});

test('every table’s version 1 record is written as version 3 once it changes', async () => {
  const storage = stocked();
  const app = await launch(storage);
  await app.dispatch(changeVehicle(app.named('Track car').id, {name: 'Race car'}));
  await app.dispatch(renameConfiguration(app.named('Front coils').id, 'Stock'));
  app.dispatch(keepDraft(app.named('Stock').id, typed({activeCoils: 5})));
  app.dispatch(sweeps.put({...app.all('sweeps')[0], steps: 7}));
  app.dispatch(setPin('strut.camberDeg', true));
  await app.flush();
  const versions = [...storage.map.values()].map(
    text => Object.values(JSON.parse(text))[0].version,
  );
  expect(versions).toEqual([3, 3, 3, 3, 3]);

  const again = await launch(storage);
  expect(again.select(selectFinding)).toBeUndefined();
  expect(again.select(selectSettings)).toMatchObject({
    decimals: 3,
    pins: {'strut.camberDeg': true},
  });
});

test('version 1 values count as typed, and Rates and frequency gains no track', async () => {
  const app = await launch(holding(IN_USE.stored));
  for (const {id} of app.all('configurations')) {
    // It had no preload, which no motorcycle is without.
    expect(app.form(id).exampleKeys.filter(key => key !== 'preloadMm')).toEqual([]);
  }
  const ids = app
    .all('configurations')
    .filter(({calculator}) => calculator === 'springFrequency')
    .map(({id}) => id);
  const records = [...app.all('configurations'), ...app.all('drafts')].filter(({id}) =>
    [...ids, 'quick:springFrequency'].includes(id),
  );
  expect(records.length).toBeGreaterThan(ids.length + 1);
  for (const {examples} of records) expect(examples).toEqual({trackMm: ''});
});

test('a version 1 track stays measured at its own end, and is an example at the other', async () => {
  const app = await launch(holding(IN_USE.stored));
  const {id} = app.all('configurations').findLast(({calculator}) => calculator === 'antiRollBar');
  expect(app.form(id)).toMatchObject({values: {trackMm: 1560}, origins: {trackMm: 'typed'}});
  expect(app.form(id, app.select(selectDraft, id))).toMatchObject({
    values: {axle: 'front', trackMm: 1560},
    origins: {trackMm: 'example'},
  });
});

const resultsAlone = seen =>
  Object.fromEntries(Object.entries(seen).map(([id, results]) => [id, {results}]));

// Each release's own store wrote this data, from model-written edits, and its formulas the results.
describe.each([
  [1, {...IN_USE, saved: resultsAlone(IN_USE.saved), drafts: resultsAlone(IN_USE.drafts)}],
  [2, IN_USE_2],
])('version %i data from ordinary use gives the same results', (_version, fixture) => {
  const sameAs = value =>
    typeof value === 'number' ? expect.closeTo(value, 6 - Math.log10(Math.abs(value) + 1)) : value;

  function expectSame(form, {results, examples = ''}) {
    const evaluation = form.sheet.calculator.evaluate(form.inputs);
    if (typeof results === 'string') {
      expect(evaluation.status).toBe(results);
      return;
    }
    // A bar with rigid arms no longer has a figure for bent ones.
    const kept = Object.entries(results).filter(([key]) => key !== 'rateBentNPerMm');
    expect(evaluation.results).toMatchObject(
      Object.fromEntries(kept.map(([key, value]) => [key, sameAs(value)])),
    );
    const stillShown = examples.split(' ').filter(key => key in form.origins);
    expect(form.exampleKeys).toEqual(expect.arrayContaining(stillShown));
  }

  function expectSameResults(app, edit = form => form) {
    for (const [id, seen] of Object.entries(fixture.saved)) expectSame(edit(app.form(id)), seen);
    for (const [id, seen] of Object.entries(fixture.drafts)) {
      expectSame(edit(app.form(id, app.select(selectDraft, id))), seen);
    }
  }

  test('as it opens', async () => expectSameResults(await launch(holding(fixture.stored))));

  test('after its first edit, which gives every box an example', async () => {
    expectSameResults(await launch(holding(fixture.stored)), form => form.type({unused: ''}));
  });

  test('with its configurations rewritten and its drafts as they were', async () => {
    const storage = holding(fixture.stored);
    const app = await launch(storage);
    for (const configuration of app.all('configurations')) {
      await app.dispatch(saveConfiguration(configuration.id, configuration));
    }
    storage.set('suspension.drafts', fixture.stored['suspension.drafts']);
    expectSameResults(await launch(storage));
  });
});
