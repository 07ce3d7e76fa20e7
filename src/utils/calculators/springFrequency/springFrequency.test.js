import fc from 'fast-check';
import {calculatorById, evaluate} from '..';
import {exampleFields, merged, startEntries, withExamples, withInputs} from '../../engine/entries';
import {between, holds, near, RADIANS, resultsOf} from '../../testing/support';

const calculator = calculatorById('springFrequency');
const results = inputs => resultsOf('springFrequency', inputs);
const notesOn = inputs => calculator.outcome(inputs).notes;
const BIKE = {
  massKg: 200,
  frontWeightPct: 50,
  wheelsOnAxle: 1,
  unsprungMassKg: 18,
  wheelbaseMm: 1400,
  addedLoadKg: 90,
  addedBehindAxleMm: -450,
};

const anyRatio = fc.record({
  ratioFrom: fc.constantFrom('measured', 'arm', 'solidAxle', 'fork'),
  motionRatio: between(0.3, 1.1),
  springArmMm: between(150, 380),
  springAngleDeg: between(-35, 35),
  rakeDeg: between(20, 35),
  springsPerWheel: fc.integer({min: 1, max: 2}),
});

test('with no preload, sag and frequency agree: f = √(g / sag) / 2π', () => {
  holds(fc.tuple(anyRatio, between(10, 200)), ([ratio, springRateNPerMm]) => {
    const {frequencyHz, sagMm} = results({...ratio, springRateNPerMm});
    const dropMm = sagMm * (ratio.ratioFrom === 'fork' ? Math.cos(ratio.rakeDeg * RADIANS) : 1);
    expect(frequencyHz).toEqual(near(Math.sqrt(9806.65 / dropMm) / (2 * Math.PI)));
  });
});

test('the needed spring and preload give back both target sags', () => {
  const anyLoad = fc.record({
    axle: fc.constantFrom('front', 'rear'),
    addedLoadKg: between(50, 130),
    addedBehindAxleMm: between(-700, -300),
  });
  holds(
    fc.tuple(anyRatio, anyLoad, between(25, 110), between(0, 0.45)),
    ([ratio, load, targetSagMm, share]) => {
      const bike = {...BIKE, ...ratio, ...load};
      const targetFreeSagMm = share * targetSagMm;
      const needed = results({...bike, targetSagMm, targetFreeSagMm});
      const fitted = results({
        ...bike,
        springRateNPerMm: needed.springNeededNPerMm,
        preloadMm: needed.preloadNeededMm,
      });
      expect(fitted.sagMm).toBeCloseTo(targetSagMm, 8);
      expect(fitted.freeSagMm).toBeCloseTo(targetFreeSagMm, 8);
    },
  );
});

test('preload changes the sag, and not the frequency, until it tops the suspension out', () => {
  const [loose, wound] = [results({}), results({preloadMm: 20})];
  expect(loose.sagMm - wound.sagMm).toEqual(near(20 / 0.8));
  expect(wound.frequencyHz).toBe(loose.frequencyHz);
  expect(results({preloadMm: 100})).toMatchObject({sagMm: 0, springLoadN: 5000});
  expect(notesOn({preloadMm: 100})).toMatchObject([{key: 'preloadMm'}]);
});

test('two equal springs stacked are one of half the rate', () => {
  expect(results({springRateNPerMm: 100, secondSpringNPerMm: 100})).toEqual({
    ...results({}),
    combinedRateNPerMm: 50,
  });
});

test('a spring too stiff for the target sag is said to be', () => {
  expect(results({targetSagMm: 150}).preloadNeededMm).toBeLessThan(0);
  expect(notesOn({targetSagMm: 150})).toMatchObject([
    {key: 'targetSagMm'},
    {key: 'preloadNeededMm', message: expect.stringContaining('too stiff')},
  ]);
  expect(notesOn({targetSagMm: 90})).toEqual([]);
});

test.each([0, 300])(
  'a load %d mm behind the rear axle sizes no front spring',
  addedBehindAxleMm => {
    const inputs = {addedLoadKg: 80, addedBehindAxleMm, targetSagMm: 60, targetFreeSagMm: 40};
    expect(calculator.outcome(inputs).raw.springNeededNPerMm).toBeNull();
  },
);

test.each([
  [
    {ratioFrom: 'arm', springArmMm: 400, wheelArmMm: 250},
    {springArmMm: 250, wheelArmMm: 400},
  ],
  [{springAngleDeg: 75}, {springAngleDeg: 15}],
  [{...BIKE, ratioFrom: 'fork', rakeDeg: 65}, {rakeDeg: 25}],
  [{...BIKE, ratioFrom: 'fork', axle: 'rear'}, {axle: 'front'}],
  [{ratioFrom: 'fork'}, {wheelsOnAxle: 1}],
  [{...BIKE, axle: 'rear', addedBehindAxleMm: 450}, {addedBehindAxleMm: -450}],
  [{massKg: 900, frontWeightPct: 10}, {axle: 'rear'}],
])('%j is a likely slip, which one tap mends', (inputs, sets) => {
  expect(notesOn(inputs)).toMatchObject([{fix: {sets}}]);
  expect(notesOn({...inputs, ...sets})).toEqual([]);
});

test('a load that lifts an end off its springs is refused', () => {
  expect(
    evaluate('springFrequency', {...BIKE, addedLoadKg: 400, addedBehindAxleMm: 300}).issues,
  ).toMatchObject([{key: 'addedLoadKg'}]);
});

describe('a new form', () => {
  const start = vehicleType => startEntries(calculator, {system: 'metric', vehicleType});

  const choose = (before, key, value, vehicleType) =>
    withExamples(
      calculator,
      {before, after: withInputs(before, {[key]: value})},
      {system: 'metric', vehicleType},
    );

  test.each([undefined, 'car', 'truck', 'motorcycle', 'boat'])(
    'for %s rides as one does, with no note',
    type => {
      const {results: found, notes} = calculator.outcome(merged(start(type)), type);
      expect(found.frequencyHz).toBeGreaterThan(1.2);
      expect(found.frequencyHz).toBeLessThan(3);
      expect(notes).toEqual([]);
    },
  );

  test('puts no sample track in the roll stiffness', () => {
    const outcome = calculator.outcome(merged(start()));
    expect(outcome.raw.springRollNmPerDeg).toBeNull();
    expect(exampleFields(calculator, outcome, {own: {}}).map(({key}) => key)).not.toContain(
      'trackMm',
    );
  });

  test('has a fork with two springs at a motorcycle’s front, and one shock at its rear', () => {
    const front = start('motorcycle');
    expect(merged(front)).toMatchObject({ratioFrom: 'fork', springsPerWheel: 2, massKg: 200});
    expect(merged(choose(front, 'axle', 'rear', 'motorcycle'))).toMatchObject({
      ratioFrom: 'measured',
      springsPerWheel: 1,
      motionRatio: 0.5,
    });
  });

  test('becomes a motorcycle’s when a Quick calc chooses a fork', () => {
    expect(merged(choose(start(), 'ratioFrom', 'fork'))).toMatchObject({
      wheelsOnAxle: 1,
      massKg: 200,
      unsprungMassKg: 18,
      springRateNPerMm: 9,
    });
  });

  test('stands a trailer on its solid axle', () => {
    expect(merged(start('boat'))).toMatchObject({
      ratioFrom: 'solidAxle',
      axle: 'rear',
      frontWeightPct: 10,
    });
  });
});

test('a corner follows its own end’s track, and none where the end is unknown', () => {
  expect(calculator.follows({axle: 'rear'}).trackMm).toBe('trackRearMm');
  expect(calculator.follows({axle: 'rear', massFrom: 'corner'})).not.toHaveProperty('trackMm');
});
