import fc from 'fast-check';
import {calculatorById, evaluate} from '..';
import {formOf} from '../../testing/forms';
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
    {key: 'preloadNeededMm', message: expect.stringContaining('too stiff')},
    {key: 'targetSagMm'},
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
  [{springRateNPerMm: 8}, {springRateNPerMm: 8 * 9.80665}],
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

describe('from a tape alone', () => {
  const anyBike = fc.record({
    axle: fc.constant('rear'),
    motionRatio: between(0.3, 0.6),
    springRateNPerMm: between(70, 110),
    preloadMm: between(0, 6),
    massKg: between(180, 260),
    addedLoadKg: between(60, 120),
  });
  const bySag = (inputs, {sagMm, freeSagMm}) => ({
    ...inputs,
    massFrom: 'sag',
    measuredSagMm: sagMm,
    measuredFreeSagMm: freeSagMm,
  });

  test('measured sags give back the loads that made them', () => {
    holds(anyBike, bike => {
      const weighed = results({...BIKE, ...bike});
      expect(results(bySag(bike, weighed))).toMatchObject({
        cornerMassKg: near(weighed.cornerMassKg),
        frequencyHz: near(weighed.frequencyHz),
        addedSagMm: near(weighed.addedSagMm),
      });
    });
  });

  test('the advised spring and preload give both targets', () => {
    holds(fc.tuple(anyBike, between(28, 40), between(5, 12)), ([bike, sag, free]) => {
      const targets = {targetSagMm: sag, targetFreeSagMm: free};
      const advice = results({...bySag(bike, results({...BIKE, ...bike})), ...targets});
      fc.pre(advice.preloadNeededMm >= 0);
      const advised = {
        springRateNPerMm: advice.springNeededNPerMm,
        preloadMm: advice.preloadNeededMm,
      };
      expect(results({...BIKE, ...bike, ...advised})).toMatchObject({
        sagMm: near(sag),
        freeSagMm: near(free),
      });
      expect(advice.freeSagAfterMm).toEqual(near(free));
    });
  });

  test('a preload that would top the bike out says that the spring is too soft', () => {
    const soft = {...BIKE, axle: 'rear', motionRatio: 0.5, springRateNPerMm: 50, targetSagMm: 30};
    expect(results(soft).freeSagAfterMm).toBe(0);
    expect(notesOn(soft)[0].message).toMatch(/too soft/);
  });
});

describe('a new form', () => {
  const start = vehicleType => formOf(calculator, {vehicleType});

  test.each(['car', 'truck', 'motorcycle', 'boat'])('for a %s rides as one does', type => {
    expect(start(type).results.frequencyHz).toBeGreaterThan(1.2);
    expect(start(type).results.frequencyHz).toBeLessThan(3);
  });

  test('puts no sample track in the roll stiffness', () => {
    expect(start('car').raw.springRollNmPerDeg).toBeNull();
  });

  test('has a fork with two springs at a motorcycle’s front, and one shock at its rear', () => {
    const at = end => formOf(calculator, {vehicle: {type: 'motorcycle'}, end}).values;
    expect(at('front')).toMatchObject({ratioFrom: 'fork', springsPerWheel: 2, massKg: 200});
    expect(at('rear')).toMatchObject({ratioFrom: 'measured', springsPerWheel: 1, motionRatio: 0.5});
  });

  test('stands a trailer on its solid axle', () => {
    expect(start('boat').values).toMatchObject({
      ratioFrom: 'solidAxle',
      axle: 'rear',
      frontWeightPct: 10,
    });
  });
});
