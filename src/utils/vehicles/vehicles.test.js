import {calculatorById} from '../calculators';
import {resolvedInputs, setupFromQuickCalc, setupToSave} from './inheritance';
import {freeName, nameProblem} from './names';
import {withMeasurements} from './vehicle';

const bare = {name: 'Bare', type: 'car'};
const car = {...bare, wheelbaseMm: 2400, trackFrontMm: 1450, trackRearMm: 1480};
const saved = (id, vehicle, inputs = {}) =>
  setupToSave(calculatorById(id), vehicle, {inputs, fallbacks: {}});

describe('a configuration', () => {
  test('follows its vehicle until a field is overridden', () => {
    const setup = saved('steering', car, {trackMm: 1600});
    const changed = {...car, wheelbaseMm: 2500, trackFrontMm: 1400};
    expect(resolvedInputs(changed, setup)).toMatchObject({wheelbaseMm: 2500, trackMm: 1600});
  });

  test('follows a measurement that the vehicle gains later, and keeps one that it loses', () => {
    expect(resolvedInputs(car, saved('steering', bare)).wheelbaseMm).toBe(2400);
    expect(resolvedInputs(withMeasurements(car, {}), saved('steering', car)).wheelbaseMm).toBe(
      2400,
    );
  });

  test('takes the rear track at the rear, and none from a motorcycle', () => {
    expect(resolvedInputs(car, saved('antiRollBar', car, {axle: 'rear'})).trackMm).toBe(1480);
    const bike = {...car, type: 'motorcycle'};
    expect(resolvedInputs(bike, saved('antiRollBar', bike))).toMatchObject({
      trackMm: 1500,
      wheelsOnAxle: 1,
    });
  });

  test('is saved with every value, hidden ones and rows too', () => {
    expect(saved('leafSpring', car, {method: 'pack', thicknessMm: 9}).inputs).toMatchObject({
      thicknessMm: 9,
      tipThicknessMm: 5,
      'leaves.4.lengthMm': 240,
    });
  });

  test('made from a Quick calc keeps the numbers that were on screen', () => {
    const setup = setupFromQuickCalc(calculatorById('steering'), car, {trackMm: 1450});
    expect(setup.inputs).toEqual({wheelbaseMm: 2600});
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
