import fc from 'fast-check';
import {calculatorById, evaluate} from '.';
import {between, holds, near, resultsOf} from '../testing/support';

const noteKeys = (id, inputs) =>
  calculatorById(id)
    .outcome(inputs)
    .notes.map(({key}) => key);

describe('coil spring', () => {
  test('a doubled wire gives 16 times the rate', () => {
    holds(fc.tuple(between(2, 20), between(50, 200)), ([wire, coilDiameterMm]) => {
      const rate = wireDiameterMm =>
        resultsOf('coilSpring', {wireDiameterMm, coilDiameterMm}).rateNPerMm;
      expect(rate(2 * wire)).toEqual(near(16 * rate(wire)));
    });
  });

  test('a wire too thick for its coil is reported on the coil, with the least that fits', () => {
    expect(
      evaluate('coilSpring', {diameterAt: 'outside', coilDiameterMm: 20}).issues,
    ).toMatchObject([{key: 'coilDiameterMm', limits: [24]}]);
  });

  test.each([
    [47, ['coilDiameterMm']],
    [48, []],
    [192, []],
    [193, ['coilDiameterMm']],
  ])('12 mm wire on a %d mm coil has notes on %j, and a result', (coilDiameterMm, keys) => {
    expect(noteKeys('coilSpring', {coilDiameterMm})).toEqual(keys);
    expect(evaluate('coilSpring', {coilDiameterMm}).status).toBe('ok');
  });

  test('an overflow is left out', () => {
    const inputs = {shearModulusMpa: 1e308, wireDiameterMm: 9000, coilDiameterMm: 9999};
    expect(resultsOf('coilSpring', inputs)).not.toHaveProperty('rateNPerMm');
  });
});

describe('motion ratio', () => {
  test.each(['springFrequency', 'torsionBar', 'antiRollBar'])('%s notes an inverted ratio', id => {
    expect(noteKeys(id, {motionRatio: 1.3})).toEqual([]);
    expect(noteKeys(id, {motionRatio: 2})).toEqual(['motionRatio']);
  });
});

describe('anti geometry', () => {
  test('a center at the CG’s height over the other axle gives 100 %', () => {
    const inputs = {axle: 'solid', instantCenterXMm: 2600, instantCenterZMm: 500};
    expect(resultsOf('antiSquat', inputs).antiPct).toEqual(near(100));
  });

  test('an axle with no share has no anti, and no angle for 100 %', () => {
    const results = resultsOf('antiLift', {frontBrakePct: 100});
    expect(results.antiPct).toBe(0);
    expect(results).not.toHaveProperty('fullAntiAngleDeg');
  });

  test('equal sprockets on the swingarm’s line leave the chain parallel to it', () => {
    const pivot = {swingarmPivotXMm: 600, swingarmPivotZMm: 370};
    const sprocket = {frontSprocketXMm: 700, frontSprocketZMm: 380, rearSprocketTeeth: 16};
    expect(resultsOf('antiSquat', {axle: 'chain', ...pivot, ...sprocket})).toMatchObject({
      linkCenterXMm: 'atInfinity',
      antiPct: near((100 * 0.1 * 1400) / 650),
    });
  });

  test('links that cross above the axle leave the percentage out', () => {
    const upper = {upperChassisXMm: 0, upperChassisZMm: 700};
    const results = resultsOf('antiDive', {geometry: 'links', lowerAxleXMm: -50.3, ...upper});
    expect(results).not.toHaveProperty('antiPct');
  });

  test.each([
    [
      {
        geometry: 'links',
        upperAxleXMm: 300,
        upperAxleZMm: 210,
        upperChassisXMm: 900,
        upperChassisZMm: 230,
      },
      /one line/,
    ],
    [{axle: 'chain', frontSprocketXMm: 60}, /overlap/],
    [{axle: 'chain', swingarmPivotXMm: 0, swingarmPivotZMm: 310}, /at the axle/],
  ])('%j is invalid', (inputs, cause) => {
    expect(evaluate('antiSquat', inputs).issues).toMatchObject([
      {message: expect.stringMatching(cause)},
    ]);
  });
});
