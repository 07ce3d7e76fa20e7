import {newId} from '../api/ids';
import {keepDraft, keepQuickCalc, selectDraft, selectRestorable} from './draftActions';
import {newConfiguration, saveAs} from './garageActions';
import {launch, stocked, typed} from './testing/launch';

const ID = 'quick:springFrequency';
const rate = springRateNPerMm => typed({springRateNPerMm});

/** Starts the app, enters these in the Quick calc, and closes the app. */
async function visit(storage, entries) {
  const app = await launch(storage);
  app.dispatch(keepQuickCalc(ID, newId(), entries));
  await app.flush();
}

async function onOfferAfter(...visits) {
  const storage = stocked();
  for (const entries of visits) await visit(storage, entries);
  return (await launch(storage)).select(selectRestorable, ID);
}

test('a restart in mid-edit keeps the draft and the saved values; a keystroke writes only drafts', async () => {
  const storage = stocked();
  const app = await launch(storage);
  const {id, inputs} = app.named('Rear pack');
  const set = jest.spyOn(storage, 'set');
  app.dispatch(keepDraft(id, typed({...inputs, widthMm: '2 1/'})));
  await new Promise(resolve => setTimeout(resolve, 50));
  expect(set.mock.calls.map(([key]) => key)).toEqual(['suspension.drafts']);

  const again = await launch(storage);
  expect(again.select(selectDraft, id).inputs.widthMm).toBe('2 1/');
  expect(again.named('Rear pack').inputs.widthMm).toBe(60);
  again.dispatch(keepDraft(id, undefined));
  expect(again.select(selectDraft, id)).toBeUndefined();
});

describe('a Quick calc', () => {
  test('offers its last few sets, newest first', async () => {
    const offered = await onOfferAfter(...[1, 2, 3, 4, 5, 6, 7, 8].map(rate));
    expect(offered).toEqual([8, 7, 6, 5, 4, 3].map(rate));
  });

  test('keeps what a restore replaced, and lists no set twice', async () => {
    expect(await onOfferAfter(rate(1), rate(2), rate(1), rate(1))).toEqual([rate(1), rate(2)]);
  });

  test('keeps one set for each visit, however much is typed in it', async () => {
    const app = await launch(stocked());
    for (const typing of [1, 12, 125]) app.dispatch(keepQuickCalc(ID, 'now', rate(typing)));
    expect(app.select(selectRestorable, ID)).toEqual([rate(125)]);
  });

  test('loses no set to Restore and Undo when its history is full', async () => {
    const storage = stocked();
    for (const value of [1, 2, 3, 4, 5, 6]) await visit(storage, rate(value));
    const app = await launch(storage);
    for (const entries of [rate(3), typed({}), rate(1), typed({})]) {
      app.dispatch(keepQuickCalc(ID, 'now', entries));
    }
    expect(app.select(selectRestorable, ID)).toEqual([1, 3, 6, 5, 4, 2].map(rate));
  });

  test('never loses typed numbers to taps on choices', async () => {
    const taps = [1, 2].flatMap(wheelsOnAxle =>
      [{}, {axle: 'front'}, {axle: 'rear'}, {massFrom: 'vehicle'}].map(more =>
        typed({wheelsOnAxle, ...more}),
      ),
    );
    const offered = await onOfferAfter(rate(1), ...taps);
    expect(offered).toEqual([rate(1)]);
  });

  test('keeps what another tab typed', async () => {
    const storage = stocked();
    const tab = await launch(storage);
    await visit(storage, rate(1));
    tab.dispatch(keepQuickCalc(ID, 'tab', rate(2)));
    await tab.flush();
    expect((await launch(storage)).select(selectRestorable, ID)).toEqual([rate(2), rate(1)]);
  });

  test.each([
    ['what was just typed', rate(2), [rate(1)]],
    ['an untouched form', typed({}), [rate(2), rate(1)]],
  ])('keeps its other sets when %s is saved', async (_name, entries, expected) => {
    const storage = stocked();
    await visit(storage, rate(1));
    await visit(storage, rate(2));
    const app = await launch(storage);
    const vehicleId = app.named('Track car').id;
    const own = {vehicleId, calculator: 'springFrequency', name: 'Ride', fallbacks: {}};
    const copy = newConfiguration(own, entries);
    await app.dispatch(saveAs(copy, {calculatorId: 'springFrequency', entries}));
    expect((await launch(storage)).select(selectRestorable, ID)).toEqual(expected);
  });
});

test('typing on in a Quick calc keeps what another tab typed in it meanwhile', async () => {
  const storage = stocked();
  const first = await launch(storage);
  first.dispatch(keepQuickCalc(ID, 'first', rate(11)));
  await first.flush();
  await visit(storage, rate(22));
  first.dispatch(keepQuickCalc(ID, 'first', rate(33)));
  await first.flush();
  expect((await launch(storage)).select(selectRestorable, ID)).toEqual([33, 22, 11].map(rate));
});
