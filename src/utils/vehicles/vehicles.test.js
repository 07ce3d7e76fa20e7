import {calculatorById} from '../calculators';
import {fieldStates, judgeFields} from '../engine/fieldState';
import {displayUnit} from '../units/units';
import {differences} from './differences';
import {resolveSetup, setupFromQuickCalc, setupToSave} from './inheritance';
import {freeName, nameProblem} from './names';
import {isSameWork} from './sameWork';
import {measurementForm, vehicleChanges} from './vehicle';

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

const READER = {
  unitOf: ({quantity}) => displayUnit(quantity ?? 'number', 'metric'),
  notation: {decimals: 2, decimalSeparator: '.'},
};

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

test('Save as names each shown value that is not the vehicle’s, and says which is saved', () => {
  const calculator = calculatorById('springFrequency');
  const bike = {...bare, type: 'motorcycle', massKg: 210, frontWeightPct: 48};
  const named = inputs => {
    const quick = {inputs, examples: {massKg: 900}};
    const setup = setupFromQuickCalc(calculator, bike, quick);
    return differences(
      calculator,
      {onScreen: {massKg: 900, ...inputs}, vehicle: bike, setup},
      READER,
    );
  };
  expect(named({frontWeightPct: 50})).toEqual([
    'Total mass becomes the vehicle’s 210 kg, not 900 kg.',
    'Weight on the front stays 50 %. The vehicle has 48 %.',
    expect.stringMatching(/^Wheels .* becomes the vehicle’s One, not Two/),
  ]);
  expect(named({massKg: 210, frontWeightPct: 48, wheelsOnAxle: 1})).toEqual([]);
  expect(named({massFrom: 'corner', frontWeightPct: 50})).toEqual([]);
});

test('Save as does not name an empty box that the vehicle fills', () => {
  const setup = {inputs: {massFrom: 'axle'}, examples: {trackMm: ''}, fallbacks: {}};
  const saving = {onScreen: {massFrom: 'axle', trackMm: ''}, vehicle: car, setup};
  expect(resolved('springFrequency', car, setup).inputs.trackMm).toBe(1450);
  expect(differences(calculatorById('springFrequency'), saving, READER)).toEqual([]);
});

test.each([
  ['front', [expect.stringMatching(/hitch/)]],
  ['rear', []],
])('Save as says when the %s is a trailer’s hitch', (axle, expected) => {
  const setup = {inputs: {axle}, examples: {}, fallbacks: {}};
  const saving = {onScreen: setup.inputs, vehicle: {...bare, type: 'boat'}, setup};
  expect(differences(calculatorById('springFrequency'), saving, READER)).toEqual(expected);
});

describe('the vehicle editor', () => {
  const noted = (type, inputs) => {
    const form = measurementForm(type, inputs);
    const states = fieldStates(form, judgeFields(form), READER.unitOf, READER.notation);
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
