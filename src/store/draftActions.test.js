import {keepDraft, selectDraft, selectRestorable, shelveDraft} from './draftActions';
import {newConfiguration, saveAs} from './garageActions';
import {launch, stocked, typed} from './testing/launch';

const ID = 'quick:springFrequency';
const rate = springRateNPerMm => typed({springRateNPerMm});

/** Starts the app, enters these in the Quick calc, and closes the app. */
async function visit(storage, entries) {
  const app = await launch(storage);
  app.dispatch(shelveDraft(ID));
  app.dispatch(keepDraft(ID, entries));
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
  again.dispatch(keepDraft(id, typed(inputs)));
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

  test('never loses typed numbers to taps on choices', async () => {
    const taps = [1, 2].flatMap(wheelsOnAxle =>
      [{}, {axle: 'front'}, {axle: 'rear'}, {massFrom: 'vehicle'}].map(more =>
        typed({wheelsOnAxle, ...more}),
      ),
    );
    const offered = await onOfferAfter(rate(1), ...taps);
    expect(offered.slice(0, 2)).toEqual([rate(1), taps.at(-1)]);
  });

  test('keeps what another tab typed', async () => {
    const storage = stocked();
    const tab = await launch(storage);
    await visit(storage, rate(1));
    tab.dispatch(shelveDraft(ID));
    tab.dispatch(keepDraft(ID, rate(2)));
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
    const source = {calculator: 'springFrequency', name: 'Ride', ...entries, fallbacks: {}};
    const copy = newConfiguration(app.named('Track car').id, source);
    await app.dispatch(saveAs(copy, {calculatorId: 'springFrequency', entries}));
    expect((await launch(storage)).select(selectRestorable, ID)).toEqual(expected);
  });
});

test('typing on in a Quick calc keeps what another tab typed in it meanwhile', async () => {
  const storage = stocked();
  const first = await launch(storage);
  first.dispatch(keepDraft(ID, rate(11)));
  await first.flush();
  await visit(storage, rate(22));
  first.dispatch(keepDraft(ID, rate(33)));
  await first.flush();
  expect((await launch(storage)).select(selectRestorable, ID)).toEqual([33, 22, 11].map(rate));
});
