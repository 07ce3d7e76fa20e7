import {calculatorById} from '../calculators';
import {near, packOf} from '../testing/support';
import {plotOf} from './plot';
import {readGraph} from './range';

const plot = (id, inputs, result, variable, min, max, steps = 41) =>
  plotOf(calculatorById(id), inputs, {result, variable, min, max, steps});
const runs = ({curves}) => curves[0].map(run => run.length);

test('a smooth curve is one line, even through zero and over a peak', () => {
  expect(runs(plot('wishbone', {}, 'trackChangeMm', 'travelMm', -100, 100))).toEqual([41]);
  expect(runs(plot('wishbone', {}, 'trackChangeMm', 'travelMm', -100, 100, 3))).toEqual([3]);
});

test('a pole between two points breaks the line, and does not flatten the rest', () => {
  // 84,500 / X: the points beside the pole reach 84,500 %, and the ends are near 42 %.
  const result = plot('antiDive', {}, 'antiPct', 'instantCenterXMm', -1999, 2001);
  expect(runs(result)).toEqual([20, 21]);
  expect(result.hasPole).toBe(true);
  expect(result.yRange[1]).toBeLessThan(1000);
});

test('a point with no result breaks the line', () => {
  expect(runs(plot('antiDive', {}, 'antiPct', 'instantCenterXMm', -2000, 2000))).toEqual([20, 20]);
});

test('the default strut’s roll center passes through infinity near 33 mm of bump at 2° of roll', () => {
  const [before, after] = plot('strut', {rollDeg: 2}, 'rollCenterHeightMm', 'travelMm', -100, 100)
    .curves[0];
  expect([before.at(-1).x, after[0].x]).toEqual([30, 35]);
});

test('dropped points break the line', () => {
  const result = plot('steering', {}, 'ackermannPct', 'outerAngleDeg', 5, 85, 9);
  expect(result.points.map(({x}) => x)).toEqual([5, 15, 25, 35]);
});

test('the jump in frequency at the overload is a break, but no pole', () => {
  const pack = packOf([
    [1200, 8],
    [700, 16, 'overload'],
  ]);
  const result = plot('leafSpring', pack, 'frequencyHz', 'loadKg', 20, 300);
  expect(runs(result)).toHaveLength(2);
  expect(result.hasPole).toBe(false);
});

test('a flat result still has a range', () => {
  expect(plot('coilSpring', {}, 'meanDiameterMm', 'activeCoils', 4, 8).yRange).toEqual([
    near(90),
    near(110),
  ]);
});

test.each([
  [{min: 12, max: 12}, 'max', /more than From/],
  [{max: 20_000}, 'max', /from/],
  [{steps: 201}, 'steps', /whole number/],
  [{steps: 1}, 'steps', /whole number/],
  [{min: ''}, 'min', /Enter a number/],
])('a range with %j is refused', (change, key, message) => {
  const choices = {
    variable: 'wireDiameterMm',
    result: 'rateNPerMm',
    min: 9,
    max: 15,
    steps: 41,
    ...change,
  };
  expect(readGraph(calculatorById('coilSpring'), {}, choices)).toMatchObject({
    graph: undefined,
    issues: [{key, message: expect.stringMatching(message)}],
  });
});
