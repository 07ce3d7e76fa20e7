import {calculatorById} from '../calculators';
import {resolveSetup, setupFromQuickCalc, setupToSave} from './inheritance';
import {freeName, nameProblem} from './names';
import {isSameWork} from './sameWork';
import {vehicleChanges} from './vehicle';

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

const saved = (id, vehicle, inputs = {}, examples = {}) =>
  setupToSave(calculatorById(id), vehicle, {inputs, examples, fallbacks: {}});
const resolved = (id, vehicle, setup = saved(id, vehicle)) =>
  resolveSetup(calculatorById(id), vehicle, setup);

describe('a configuration', () => {
  test.each([
    ['antiDive', {wheelbaseMm: 2400, cgHeightMm: 460}],
    ['antiLift', {wheelbaseMm: 2400, cgHeightMm: 460}],
    ['antiSquat', {wheelbaseMm: 2400, cgHeightMm: 460}],
    ['springFrequency', {massKg: 1100, frontWeightPct: 52, wheelsOnAxle: 2}],
    ['steering', {wheelbaseMm: 2400, trackMm: 1450}],
    ['antiRollBar', {trackMm: 1450}],
    ['strut', {trackMm: 1450}],
    ['wishbone', {trackMm: 1450}],
  ])('of %s takes each value from the vehicle’s own for it', (id, expected) => {
    expect(resolved(id, car).inputs).toMatchObject(expected);
  });

  test('follows its vehicle until a field is overridden', () => {
    const setup = saved('steering', car, {trackMm: 1600});
    const changed = {...car, wheelbaseMm: 2500, trackFrontMm: 1400};
    expect(resolved('steering', changed, setup)).toMatchObject({
      inputs: {wheelbaseMm: 2500, trackMm: 1600},
      supplied: {wheelbaseMm: 2500, trackMm: 1400},
    });
  });

  test('follows a measurement that the vehicle gains later, and keeps one that it loses', () => {
    expect(resolved('steering', car, saved('steering', bare)).inputs.wheelbaseMm).toBe(2400);
    expect(
      resolved('steering', bare, saved('steering', car, {}, {wheelbaseMm: 2600})),
    ).toMatchObject({
      inputs: {wheelbaseMm: 2400},
      kept: {wheelbaseMm: 2400},
    });
  });

  test('keeps as an example a value that the vehicle never had', () => {
    const setup = saved('steering', bare, {}, {wheelbaseMm: 2590.8});
    expect(setup).toMatchObject({examples: {wheelbaseMm: 2590.8, trackMm: 1500}});
    expect([setup.inputs, setup.fallbacks]).toEqual([{}, {}]);
  });

  test('takes the rear track at the rear, and none from a motorcycle', () => {
    expect(
      resolved('antiRollBar', car, saved('antiRollBar', car, {axle: 'rear'})).inputs.trackMm,
    ).toBe(1480);
    expect(resolved('antiRollBar', {...car, type: 'motorcycle'}).inputs.trackMm).toBe(1500);
    expect(resolved('springFrequency', {...car, type: 'motorcycle'}).inputs.wheelsOnAxle).toBe(1);
  });

  test('never takes the front track’s fallback at the rear', () => {
    const front = saved('antiRollBar', car, {}, {trackMm: 1524});
    const {inputs, kept} = resolved('antiRollBar', bare, {...front, inputs: {axle: 'rear'}});
    expect([inputs.trackMm, kept]).toEqual([1524, {}]);
  });

  test('is saved with every shown value, rows too, and keeps typed ones that are hidden', () => {
    expect(saved('leafSpring', car, {method: 'pack', thicknessMm: 9})).toMatchObject({
      inputs: {thicknessMm: 9},
      examples: {widthMm: 60, 'leaves.4.lengthMm': 240},
    });
  });

  test('made from a Quick calc overrides the vehicle only with a different typed value', () => {
    const from = inputs => {
      const quick = {inputs, examples: {wheelbaseMm: 2600, trackMm: 1500}};
      return setupFromQuickCalc(calculatorById('steering'), car, quick);
    };
    expect(from({trackMm: 1450}).inputs).toEqual({});
    expect(resolved('steering', car, from({trackMm: 1600})).inputs).toEqual({
      wheelbaseMm: 2400,
      trackMm: 1600,
    });
  });
});

test.each([
  ['a choice tapped away and back', {massFrom: 'vehicle'}, {sprungCornerMassKg: 317}, true],
  ['another choice', {massFrom: 'corner'}, {}, false],
  ['an accepted example', {springRateNPerMm: 52}, {}, false],
  ['a hidden typed number', {sprungCornerMassKg: 300}, {}, false],
  ['a renewed example', {}, {springRateNPerMm: 60}, false],
  ['a choice that overrides the vehicle', {wheelsOnAxle: 2}, {}, false],
])('%s (%j over %j) is the same work: %s', (_name, inputs, examples, expected) => {
  const start = {inputs: {}, examples: {springRateNPerMm: 52}};
  const edited = {inputs, examples: {...start.examples, ...examples}};
  expect(isSameWork(calculatorById('springFrequency'), edited, start)).toBe(expected);
});

describe('the vehicle editor', () => {
  test('changes only what was edited', () => {
    const changes = vehicleChanges(car, bare, {...MEASURED, massKg: '', cgHeightMm: 470});
    expect(changes).toStrictEqual({massKg: undefined, cgHeightMm: 470});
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
