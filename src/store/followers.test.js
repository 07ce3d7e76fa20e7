// A number that is taken from a saved configuration follows it.
import {near} from '../utils/testing/support';
import {keepDraft} from './draftActions';
import {
  addVehicle,
  changeVehicle,
  deleteConfiguration,
  newStamp,
  renameConfiguration,
  saveConfiguration,
} from './garageActions';
import {launch} from './testing/launch';
import {memoryStorage} from './testing/memoryStorage';

const CAR = {type: 'car', massKg: 1100, frontWeightPct: 52, trackFrontMm: 1500, trackRearMm: 1400};
const FRONT = 'frontSpringRollNmPerDeg';

/** Two springs at a ratio of 1, at this track in meters: rate × track² ÷ 2, for each degree. */
const rollOf = (rate, track = 1.5) => near(((1000 * rate * track ** 2) / 2) * (Math.PI / 180));

async function trackCar() {
  const storage = memoryStorage();
  const app = await launch(storage);
  const vehicle = {...newStamp(), name: 'Track car', ...CAR};
  await app.dispatch(addVehicle(vehicle));
  const form = name => app.form(app.named(name).id);
  const save = (name, edit) =>
    app.dispatch(saveConfiguration(app.named(name).id, edit(form(name)).entries));
  for (const [name, axle] of Object.entries({Front: 'front', Rear: 'rear'})) {
    const springs = {axle, springRateNPerMm: 80, motionRatio: 1};
    await app.add(vehicle.id, `${name} springs`, 'springFrequency', springs);
    await app.add(vehicle.id, `${name} bar`, 'antiRollBar', {axle});
  }
  await save('Front bar', bar => bar.open('balance'));
  const stiffen = () => save('Front springs', springs => springs.type({springRateNPerMm: 110}));
  return {...app, storage, vehicle, form, save, stiffen};
}

test('a balance starts each box on the one candidate at its own end', async () => {
  const {form} = await trackCar();
  const {values, origins, sheet} = form('Front bar');
  expect(values).toMatchObject({[FRONT]: rollOf(80), rearSpringRollNmPerDeg: rollOf(80, 1.4)});
  expect(sheet.leads.otherBarNmPerDeg.source.name).toBe('Rear bar');
  // The rear bar is all examples, and there is no strut or wishbone to take from.
  expect(origins).toMatchObject({[FRONT]: 'followed', otherBarNmPerDeg: 'example'});
  expect(sheet.leads).not.toHaveProperty('frontRollCenterMm');
});

test('with two candidates it starts on neither', async () => {
  const {add, vehicle, form} = await trackCar();
  await add(vehicle.id, 'Wet springs', 'springFrequency', {axle: 'front'});
  expect(form('Rear bar').open('balance').sheet.leads).not.toHaveProperty(FRONT);
});

test('it follows what is saved, and its vehicle through that, but not a draft', async () => {
  const {form, named, dispatch, stiffen, vehicle} = await trackCar();
  const typing = form('Front springs').type({springRateNPerMm: 5}).entries;
  dispatch(keepDraft(named('Front springs').id, typing));
  expect(form('Front bar').values[FRONT]).toEqual(rollOf(80));
  await stiffen();
  expect(form('Front bar').values[FRONT]).toEqual(rollOf(110));
  await dispatch(changeVehicle(vehicle.id, {trackFrontMm: 1600}));
  expect(form('Front bar').values[FRONT]).toEqual(rollOf(110, 1.6));
});

test('typing overrides it, and it can be handed back', async () => {
  const {form, save, stiffen} = await trackCar();
  await save('Front bar', bar => bar.type({[FRONT]: 900}));
  await stiffen();
  expect(form('Front bar').values[FRONT]).toBe(900);
  expect(form('Front bar').after({type: 'handBack', key: FRONT}).values[FRONT]).toEqual(
    rollOf(110),
  );
});

test.each([
  ['is deleted', ({dispatch, named}) => dispatch(deleteConfiguration(named('Stock').id))],
  ['has no answer', ({save}) => save('Stock', springs => springs.type({trackMm: ''}))],
])('a box keeps the last value of a source that %s, and says so', async (_, lose) => {
  const app = await trackCar();
  await app.stiffen();
  await app.dispatch(renameConfiguration(app.named('Front springs').id, 'Stock'));
  await lose(app);
  const again = await launch(app.storage);
  expect(again.form(again.named('Front bar').id).sheet.leads[FRONT]).toMatchObject({
    value: rollOf(110),
    isLost: true,
    source: {name: 'Stock'},
  });
});

test('two bars may take from each other, and agree on the balance', async () => {
  const {form, save} = await trackCar();
  await save('Rear bar', bar => bar.open('balance'));
  await save('Front bar', bar => bar.type({outerDiameterMm: 26}));
  await save('Rear bar', bar => bar.type({outerDiameterMm: 17}));
  const [front, rear] = ['Front bar', 'Rear bar'].map(form);
  expect(front.values.otherBarNmPerDeg).toBe(rear.results.rollStiffnessNmPerDeg);
  expect(rear.values.otherBarNmPerDeg).toBe(front.results.rollStiffnessNmPerDeg);
  expect(rear.results.frontRollSharePct).toEqual(near(front.results.frontRollSharePct));
});
