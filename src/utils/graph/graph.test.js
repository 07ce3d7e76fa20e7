import {CALCULATORS} from '../calculators';
import {defineCalculator} from '../engine/defineCalculator';
import {cannotAssemble} from '../engine/definition';
import {coordinate, optional} from '../engine/fields';
import {variablesOf} from '../solve/solve';
import {formOf, formWith, readerIn} from '../testing/forms';
import {near, packOf} from '../testing/support';
import {displayUnit, UNITS} from '../units/units';
import {isBlank, plotOf} from './plot';
import {firstRange} from './range';
import {rangeForm, readGraph} from './reading';
import {summaryOf, whyBlank} from './summary';

function plotted(form, result, variable, min, max, steps = 41) {
  const reading = readGraph(form, {result, variable, min, max, steps});
  const drawn = plotOf(reading);
  return {...drawn, reading, summary: summaryOf(reading, drawn, readerIn())};
}

const plot = (calculator, inputs, ...graph) => plotted(formWith(calculator, inputs), ...graph);

/** A calculator whose one result is this function of its one input. */
const madeUp = (curve, y) =>
  defineCalculator(
    {x: optional(coordinate('X', 1, [-10, 10]))},
    {
      id: 'madeUp',
      title: 'Made up',
      end: 'front',
      sections: {part: {title: 'It', keys: ['x'], readout: () => ['y']}},
      solve: ({x}) => (Number.isNaN(curve(x)) ? cannotAssemble() : {results: {y: curve(x), x}}),
      results: {
        y: {label: 'Y', quantity: 'number', usual: [-99, 99], ...y},
        x: {label: 'Ideal', quantity: 'number', usual: [-99, 99]},
      },
    },
  );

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

test('dropped points break the line, and are no pole', () => {
  const result = plot(
    madeUp(x => (Math.abs(x) < 1.5 ? NaN : x)),
    {},
    'y',
    'x',
    -4,
    4,
    9,
  );
  expect(result.curves[0].map(run => run.map(({x}) => x))).toEqual([
    [-4, -3, -2],
    [2, 3, 4],
  ]);
  expect(result.summary).toBe('6 points. 3 of 9 dropped: invalid or cannot be assembled.');
});

test('one dropped point breaks a line that is otherwise straight', () => {
  const result = plot(
    madeUp(x => (x === 3 ? NaN : x)),
    {},
    'y',
    'x',
    1,
    6,
    6,
  );
  expect(runs(result)).toEqual([2, 3]);
});

test('a measured inner angle is not swept as if it held at every lock', () => {
  const measured = {linkage: 'measured'};
  const {curves, summary} = plot('steering', measured, 'ackermannPct', 'outerAngleDeg', 1, 35);
  // 36° of an ideal 40.88°.
  expect(curves[0]).toEqual([[{x: 30, y: expect.closeTo(88.06, 1)}]]);
  expect(summary).not.toMatch(/Held/);
});

test.each([
  ['a step up on a rising line', x => x + (x > 0.3 ? 20 : 0), [4, 4], false],
  ['a pole with level points either side', x => 1 / x ** 2, [4, 4], true],
  ['a peak with level points either side', x => 50 - x ** 2, [8], false],
  ['a trough that ends at zero', x => x ** 2 - 1, [8], false],
  ['a corner', x => Math.max(0, 9 * (x - 5.5)), [8], false],
])('%s is drawn as it is', (_, curve, lengths, hasPole) => {
  const result = plot(madeUp(curve), {}, 'y', 'x', -7, 7, 8);
  expect([runs(result), result.hasPole]).toEqual([lengths, hasPole]);
});

test('leaves from 3 to 8 are six points on one line, whatever Points was', () => {
  const result = plot('leafSpring', {}, 'rateNPerMm', 'leaves', 3, 8, 30);
  expect(result.curves[0].map(run => run.map(({x}) => x))).toEqual([[3, 4, 5, 6, 7, 8]]);
  expect(result.summary).toMatch(/^6 points\./);
});

test('a pack’s count is not swept, since that would invent leaves', () => {
  expect(readGraph(formWith('leafSpring', {method: 'pack'}), {variable: 'leaves'})).toBeUndefined();
});

test('a measured result is one point against its partner’s curve', () => {
  const calculator = madeUp(() => 7, {measuredAt: ['x'], plotWith: 'x'});
  const {curves, points, summary} = plot(calculator, {x: 2.5}, 'y', 'x', 0, 4, 5);
  expect(curves[0]).toEqual([[{x: 2.5, y: 7}]]);
  expect(curves[1].map(run => run.length)).toEqual([6]);
  expect(points.filter(({results}) => results.y)).toHaveLength(1);
  expect(summary).toMatch(/measurement at 2\.5 mm, so it is one point/);
});

test('a withheld result is neither offered nor plotted', () => {
  const {reading} = plot(
    madeUp(x => x, {withheld: 'It could mislead'}),
    {},
    'y',
    'x',
    0,
    4,
  );
  expect([reading.results.map(({key}) => key), reading.graph.result]).toEqual([['x'], 'x']);
});

test('an empty load offers the results that it would add', () => {
  expect(plot('leafSpring', {}, 'sagMm', 'loadKg', 50, 400).reading.result.key).toBe('sagMm');
});

describe('the summary', () => {
  test('states the travel and roll that it holds, but not the one that it sweeps', () => {
    const moved = {travelMm: 25, rollDeg: 2};
    const summary = (...range) => plot('wishbone', moved, 'camberDeg', ...range).summary;
    expect(summary('upperInnerZMm', 380, 420)).toMatch(/Held at: .*travel.* 25 mm; .*roll.* 2°/i);
    expect(summary('travelMm', -50, 50)).toMatch(/Held at: [^;]* 2°\./);
    expect(
      plot('antiSquat', {axle: 'chain', travelMm: 40}, 'antiPct', 'cgHeightMm', 600, 700).summary,
    ).toMatch(/Held at: Wheel travel 40 mm/);
  });

  test('says when the present value is outside the range', () => {
    const summary = max => plot('coilSpring', {}, 'rateNPerMm', 'wireDiameterMm', 8, max).summary;
    expect(summary(11)).toMatch(/The present value, 12 mm, is outside this range/);
    expect(summary(12)).not.toMatch(/outside/);
  });

  test('counts the examples that it holds, and not the one that it sweeps', () => {
    expect(
      plot('coilSpring', {activeCoils: 6}, 'rateNPerMm', 'wireDiameterMm', 8, 14).summary,
    ).toMatch(/1 example value/);
  });

  test('gives the boxes that its variable brings in, as the form would have them', () => {
    const truck = formOf('leafSpring', {vehicleType: 'truck'})
      .choose({massFrom: 'axle'})
      .type({archMm: 200});
    const {summary, points} = plotted(truck, 'rideHeightMm', 'addedLoadKg', 100, 300, 3);
    expect(summary).toMatch(/Wheelbase 3500 mm/);
    expect(points[2].results).toEqual(truck.type({addedLoadKg: 300}).results);
  });

  test('counts those of the other curve too', () => {
    const measured = {linkage: 'measured', outerAngleDeg: -25, innerAngleDeg: 29};
    expect(
      plot('steering', measured, 'actualInnerAngleDeg', 'outerAngleDeg', -35, -1).summary,
    ).toMatch(/one point\. It uses 2 example values/);
  });

  test('counts only the points that are drawn', () => {
    expect(plot('antiDive', {}, 'antiPct', 'instantCenterXMm', -4000, 4000).summary).toMatch(
      /40 points\. 1 other gave no value/,
    );
  });
});

test.each([
  [() => NaN, /Every point is invalid/],
  [() => null, /has no value/],
  [() => 'atInfinity', /is at infinity/],
])('a graph with nothing to plot says why', (curve, why) => {
  const result = plot(madeUp(curve), {}, 'y', 'x', 0, 4);
  expect([isBlank(result), whyBlank(result.reading, result)]).toEqual([
    true,
    expect.stringMatching(why),
  ]);
});

describe('a first range', () => {
  const fieldOf = ({fields}, key) => fields.find(field => field.key === key);

  test.each([
    ['antiSquat', {axle: 'chain'}, 'travelMm', {min: -75, max: 75}, [-3, 3]],
    ['coilSpring', {}, 'wireDiameterMm', {min: 9, max: 15}, [0.36, 0.58]],
    ['coilSpring', {}, 'wireDiameterMm', {min: 0.1, max: 12}, [0.005, 0.5]],
  ])('of %s is round in inches', (id, inputs, key, preset, inches) => {
    const form = formWith(id, inputs);
    const {min, max} = firstRange(form, fieldOf(form, key), UNITS.in, preset);
    expect([min / 25.4, max / 25.4]).toEqual(inches.map(end => near(end)));
  });

  test.each(CALCULATORS)('$id: is valid, round and has a line, for every input', calculator => {
    const form = formWith(calculator);
    const {values} = form;
    for (const field of variablesOf(form.sheet)) {
      for (const system of ['metric', 'english']) {
        const unit = displayUnit(field.quantity, system);
        const {min, max, ...rest} = firstRange(form, field, unit);
        const reading = readGraph(form, {min, max, ...rest});
        expect([field.key, isBlank(plotOf(reading))]).toEqual([field.key, false]);
        for (const end of [min / unit.factor, max / unit.factor]) {
          expect(end).toEqual(near(Number(end.toPrecision(3))));
        }
        const present = values[field.key] === '' ? min : values[field.key];
        expect(min <= present && present <= max).toBe(true);
      }
    }
  });
});

test('From and To read what is typed as the swept input does', () => {
  const {variable} = readGraph(formWith('antiDive'), {variable: 'wheelbaseMm'});
  expect(rangeForm(variable, {}).fields.slice(0, 2)).toMatchObject([
    {usual: variable.usual},
    {usual: variable.usual},
  ]);
});

test.each([
  ['antiDive', 'instantCenterZMm', -1e-308, 1e-308, /Too close/],
  ['antiDive', 'instantCenterZMm', 9000, 9000.002, /Too close/],
  ['coilSpring', 'shearModulusMpa', 1, 1e308, /from/],
  ['leafSpring', 'leaves', 3, 7.5, /whole number/],
])('%s by %s from %d to %d is refused', (id, variable, min, max, message) => {
  expect(readGraph(formWith(id), {variable, min, max, steps: 41})).toMatchObject({
    graph: undefined,
    issues: [{key: 'max', message: expect.stringMatching(message)}],
  });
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
  expect(readGraph(formWith('coilSpring'), choices)).toMatchObject({
    graph: undefined,
    issues: [{key, message: expect.stringMatching(message)}],
  });
});
