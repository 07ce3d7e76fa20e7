import {isSameWork} from '../form/sameWork';
import {formOf, formWith, readerIn} from '../testing/forms';
import {near} from '../testing/support';
import {differences} from './differences';
import {adopted, atEnd, fallbacksFor} from './inheritance';
import {editorStates, vehicleChanges} from './measurements';
import {freeName, nameAtEnd, nameProblem} from './names';

const bare = {name: 'Bare', type: 'car'};
const MEASURED = {
  wheelbaseMm: 2400,
  trackFrontMm: 1450,
  trackRearMm: 1480,
  massKg: 1100,
  frontWeightPct: 52,
  cgHeightMm: 460,
};
const car = {...bare, ...MEASURED};

const on = (vehicle, id, end = 'front') =>
  formOf(id, {vehicle, end: typeof formOf(id).sheet.calculator.end === 'object' ? end : undefined});

/** A form as it is saved, opened again once its vehicle has changed. */
const reopened = ({surroundings, entries}, vehicle) =>
  formOf(
    surroundings.calculator,
    {vehicle, fallbacks: fallbacksFor(surroundings, entries)},
    entries,
  );

/** A Quick calc as Save as puts it on a vehicle. */
function savedAs(quick, vehicle, end) {
  const {surroundings} = formOf(quick.sheet.calculator, {vehicle});
  const entries = adopted(surroundings, atEnd(quick.surroundings, quick.sheet, end));
  return formOf(surroundings.calculator, surroundings, entries);
}

describe('a configuration', () => {
  test.each([
    ['antiDive', {wheelbaseMm: 2400, cgHeightMm: 460, trackMm: 1450}],
    ['antiLift', {wheelbaseMm: 2400, cgHeightMm: 460, trackMm: 1480}],
    ['antiSquat', {wheelbaseMm: 2400, cgHeightMm: 460, trackMm: 1480}],
    ['springFrequency', {massKg: 1100, frontWeightPct: 52, wheelsOnAxle: 2, trackMm: 1450}],
    ['steering', {wheelbaseMm: 2400, trackMm: 1450}],
    ['antiRollBar', {trackMm: 1450, otherTrackMm: 1480, massKg: 1100}],
    ['strut', {trackMm: 1450}],
    ['wishbone', {trackMm: 1450}],
  ])('of %s takes each value from the vehicle’s own for it', (id, expected) => {
    expect(on(car, id).inputs).toMatchObject(expected);
  });

  test('follows its vehicle until a field is overridden', () => {
    const changed = {...car, wheelbaseMm: 2500, trackFrontMm: 1400};
    expect(reopened(on(car, 'steering').type({trackMm: 1600}), changed)).toMatchObject({
      values: {wheelbaseMm: 2500, trackMm: 1600},
      sheet: {leads: {trackMm: {value: 1400}}},
    });
  });

  test('follows a measurement that the vehicle gains later, and keeps one that it loses', () => {
    expect(reopened(on(bare, 'steering'), car).values.wheelbaseMm).toBe(2400);
    expect(reopened(on(car, 'steering'), bare)).toMatchObject({
      values: {wheelbaseMm: 2400},
      origins: {wheelbaseMm: 'typed'},
    });
  });

  test('takes the rear track at the rear, and none from a motorcycle', () => {
    const bike = {...car, type: 'motorcycle'};
    expect(on(car, 'antiRollBar', 'rear').values.trackMm).toBe(1480);
    expect(on(bike, 'antiRollBar').origins.trackMm).toBe('example');
    expect(on(bike, 'springFrequency').values.wheelsOnAxle).toBe(1);
  });

  test('never takes the front track’s fallback at the rear', () => {
    const rear = reopened(on(car, 'strut'), bare).choose({axle: 'rear'});
    expect(rear.origins.trackMm).toBe('example');
  });

  test('of a tandem trailer has four wheels under it', () => {
    const tandem = {...bare, type: 'boat', axles: 2, massKg: 3000, frontWeightPct: 10};
    // 2,700 kg on the axles, over four springs.
    expect(on(tandem, 'leafSpring', 'rear').results.springRatingKg).toEqual(near(675));
  });

  test('made from a Quick calc overrides the vehicle only with a different typed value', () => {
    const from = trackMm => savedAs(formOf('steering').type({trackMm}), car);
    expect(from(1450).entries.inputs).toEqual({});
    expect(from(1600).values).toMatchObject({wheelbaseMm: 2400, trackMm: 1600});
  });

  test('made from a Quick calc for the rear has the rear track', () => {
    expect(savedAs(formOf('wishbone'), car, 'rear').values.trackMm).toBe(1480);
  });
});

test.each([
  [
    'a choice tapped away and back',
    form => form.choose({massFrom: 'axle'}).choose({massFrom: 'vehicle'}),
    true,
  ],
  ['a question opened', form => form.open('sag'), true],
  ['another choice', form => form.choose({massFrom: 'corner'}), false],
  ['an accepted example', form => form.after({type: 'accept', key: 'springRateNPerMm'}), false],
  ['a hidden typed number', form => form.type({sprungCornerMassKg: 300}), false],
  ['the vehicle’s own number, typed', form => form.type({massKg: 1100}), false],
])('%s is the same work: %s', (_name, edit, expected) => {
  const start = on(car, 'springFrequency');
  expect(isSameWork(edit(start).sheet, start.sheet)).toBe(expected);
});

describe('Save as', () => {
  const said = (quick, ...where) =>
    differences(quick.sheet, savedAs(quick, ...where).sheet, readerIn());
  const quick = formOf('springFrequency');

  test('names each shown value that is not the vehicle’s, and says which is saved', () => {
    const bike = {...bare, type: 'motorcycle', massKg: 210, frontWeightPct: 48};
    expect(said(quick.type({frontWeightPct: 50}), bike, 'front').sort()).toEqual([
      'Total mass becomes the vehicle’s 210 kg, not 1300 kg.',
      'Weight on the front stays 50 %. The vehicle has 48 %.',
      expect.stringMatching(/^Wheels .* becomes the vehicle’s One, not Two/),
    ]);
    expect(said(quick.type({frontWeightPct: 50}).choose({massFrom: 'corner'}), bike)).toEqual([]);
  });

  test('does not name an empty box that the vehicle fills', () => {
    expect(said(quick.choose({massFrom: 'axle'}), car, 'front')).toEqual([]);
  });

  test.each([
    ['front', [expect.stringMatching(/hitch/)]],
    ['rear', []],
  ])('says when the %s is a trailer’s hitch', (axle, expected) => {
    const form = formWith('springFrequency', {axle});
    expect(said(form, {...bare, type: 'boat'}, 'rear')).toEqual(expected);
  });
});

describe('the vehicle editor', () => {
  const noted = (type, inputs) => {
    const states = editorStates(type, inputs, inputs, readerIn());
    return states.filter(({note}) => note).map(({field}) => field.label);
  };

  // Model-written, in the order of the form.
  test.each([
    ['car', 1040, 1100, 1380, 75, 43, 230],
    ['truck', 6200, 2050, 1850, 20_000, 28, 1700],
    ['motorcycle', 1200, '', '', 70, 48, 500],
    ['boat', 4500, '', 1900, 900, 7, 800],
  ])('has no note on a real %s', (type, ...values) => {
    const inputs = Object.keys(MEASURED).map((key, index) => [key, values[index]]);
    expect(noted(type, Object.fromEntries(inputs))).toEqual([]);
  });

  test.each([
    ['car', {trackFrontMm: 59, massKg: 1e30}, ['Front track', 'Total mass']],
    ['car', {frontWeightPct: 10}, ['Weight on the front']],
    ['boat', {wheelbaseMm: 180, frontWeightPct: 55}, ['Hitch to axle', 'Weight on the tongue']],
  ])('notes what no %s has: %j', (type, inputs, labels) => {
    expect(noted(type, inputs)).toEqual(labels);
  });

  test('changes only what was edited', () => {
    const changes = vehicleChanges(car, bare, {...MEASURED, massKg: '', cgHeightMm: 470});
    expect(changes).toStrictEqual({massKg: undefined, cgHeightMm: 470});
  });

  test('asks a trailer for no front track, but shows one that it has', () => {
    const keys = inputs =>
      editorStates('boat', inputs, inputs, readerIn()).map(({field}) => field.key);
    expect(keys({})).not.toContain('trackFrontMm');
    expect(keys({trackFrontMm: 1700})).toContain('trackFrontMm');
  });

  test('stores a tongue’s weight as its share of the total', () => {
    const trailer = {...bare, type: 'boat'};
    const changes = vehicleChanges(trailer, trailer, {
      massKg: 1500,
      tongueBy: 'weight',
      tongueKg: 120,
    });
    expect(changes).toEqual({massKg: 1500, frontWeightPct: 8});
  });

  test.each([-5, 0, 1e9, '14/'])('does not store a hidden track of %j', trackFrontMm => {
    const changes = vehicleChanges(bare, {...bare, type: 'motorcycle'}, {trackFrontMm});
    expect(changes).toStrictEqual({type: 'motorcycle'});
  });
});

test.each(['A', '車'.repeat(60), '🚙'.repeat(60), ' سيارة '])('%j is a name', name => {
  expect(nameProblem(name)).toBeUndefined();
});

test.each([
  ['', /Enter a name/],
  [' \u200b\n', /Enter a name/],
  ['x'.repeat(61), /60 characters at most. This has 61/],
])('%j is not a name', (name, message) => {
  expect(nameProblem(name)).toMatch(message);
});

test('a taken name gets a number, within the limit', () => {
  expect(freeName('Front 2', new Set(['Front', 'Front 2']))).toBe('Front 3');
  const long = '🚙'.repeat(60);
  expect(freeName(long, new Set([long]))).toBe(`${'🚙'.repeat(58)} 2`);
});

test('a copy keeps a number that is part of its name', () => {
  expect(freeName('Bar 22', new Set(['Bar 22']))).toBe('Bar 22 2');
});

test('a name that says its end has a twin at the other', () => {
  expect(['Rear shock', 'Stock rear', 'Rearward'].map(name => nameAtEnd(name, 'front'))).toEqual([
    'Front shock',
    'Stock front',
    undefined,
  ]);
});
