import fc from 'fast-check';
import {calculatorById, CALCULATORS, evaluate} from '../calculators';
import {between, holds, near, plausibleInputs, resultsOf} from '../testing/support';
import {solve} from './solve';

const solved = (id, inputs, result, target, variable) =>
  solve(calculatorById(id), inputs, {result, target, variable});

test.each(CALCULATORS)('$id: a result that some input gives is found again', calculator => {
  const {id} = calculator;
  let found = 0;
  holds(
    fc.tuple(plausibleInputs(calculator), fc.nat(), fc.nat(), between(-0.5, 0.5)),
    ([inputs, pickField, pickResult, change]) => {
      const {fields, values} = calculator.form(inputs);
      const continuous = fields.filter(
        ({kind, whole, key}) => kind === 'number' && !whole && values[key] !== '',
      );
      const {key} = continuous[pickField % continuous.length];
      const {results} = evaluate(id, {...inputs, [key]: values[key] * (1 + change) + change});
      if (!results || evaluate(id, inputs).status !== 'ok') return;
      const [result, target] = Object.entries(results)[pickResult % Object.keys(results).length];

      const solution = solved(id, inputs, result, target, key);
      const reached = resultsOf(id, {...inputs, [key]: solution.value ?? values[key]})[result];
      expect(solution.status).not.toBe('outOfReach');
      expect(reached).toEqual(near(target, 1e-6));
      if (solution.status === 'solved') found++;
    },
    120,
  );
  expect(found).toBeGreaterThan(10);
});

test('312 kg at a ratio of 0.7334 needs m·(2πf)²/R² for 2.2 Hz', () => {
  const inputs = {massFrom: 'corner', sprungCornerMassKg: 312, motionRatio: 0.7334};
  const expected = (312 * (2 * Math.PI * 2.2) ** 2) / 0.7334 ** 2 / 1000;
  expect(solved('springFrequency', inputs, 'frequencyHz', 2.2, 'springRateNPerMm').value).toEqual(
    near(expected),
  );
});

test('a pole is not an answer: anti-dive changes sign at X = 0 without passing through 0', () => {
  expect(solved('antiDive', {}, 'antiPct', 0, 'instantCenterXMm')).toEqual({status: 'outOfReach'});
});

test('an answer close beside a pole is found', () => {
  // 250/X × 2600/500 × 65 = −5000
  expect(solved('antiDive', {}, 'antiPct', -5000, 'instantCenterXMm').value).toEqual(near(-16.9));
});

test('of two answers, the nearer is taken', () => {
  const from = outerAngleDeg =>
    solved('steering', {outerAngleDeg}, 'turningCircleMm', 10_400, 'outerAngleDeg');
  expect([from(20).value, from(-20).value]).toEqual([near(30), near(-30)]);
});

test('the default wishbone in bump and roll has a 100 mm roll center 30 mm away, and not only 60', () => {
  const inputs = {travelMm: 25, rollDeg: 2};
  expect(solved('wishbone', inputs, 'rollCenterHeightMm', 100, 'upperOuterZMm').value).toBeCloseTo(
    400.3,
    1,
  );
});

test.each(CALCULATORS)(
  '$id: a dense scan finds no answer nearer than the one given',
  calculator => {
    const SCAN = 200;
    holds(
      fc.tuple(plausibleInputs(calculator), fc.nat(), fc.nat(), between(-0.9, 0.9)),
      ([inputs, pickField, pickResult, change]) => {
        const {fields, values} = calculator.form(inputs);
        const continuous = fields.filter(
          ({kind, whole, key}) => kind === 'number' && !whole && values[key] !== '',
        );
        const {key} = continuous[pickField % continuous.length];
        const [start, resultsAt] = [values[key], calculator.vary(inputs, key)];
        const known = start * (1 + change) + 20 * change;
        const numbers = Object.entries(resultsAt(known) ?? {}).filter(([, y]) =>
          Number.isFinite(y),
        );
        if (numbers.length === 0 || !resultsAt(start)) return;
        const [result, target] = numbers[pickResult % numbers.length];
        const solution = solve(calculator, inputs, {result, target, variable: key});
        if (solution.status === 'noEffect') return;

        const reach = Math.abs(solution.value - start);
        expect(reach).toBeLessThanOrEqual(Math.abs(known - start) * 1.001 + 1e-3);
        const misses = Array.from(
          {length: SCAN + 1},
          (_, at) => resultsAt(start + 0.99 * reach * ((2 * at) / SCAN - 1))?.[result] - target,
        );
        // Four in a row that run one way, in like steps, cross at an answer and not at a pole or jump.
        const crossings = misses.filter((miss, at) => {
          const [before, step, after] = [-1, 0, 1].map(by => misses[at + by + 1] - misses[at + by]);
          const isSteady = before / step > 0.5 && after / step > 0.5 && Math.abs(step) > 1e-9;
          return miss * misses[at + 1] < 0 && isSteady;
        });
        expect(crossings).toEqual([]);
      },
      40,
    );
  },
);

describe('on a made-up curve', () => {
  function solveCurve(curve, target, start) {
    const field = {kind: 'number', key: 'x', min: -10_000, max: 10_000, usual: [-500, 500]};
    let samples = 0;
    const calculator = {
      form: values => ({fields: [field], values}),
      vary: () => x => ({y: curve(x, samples++)}),
    };
    return {...solve(calculator, {x: start}, {result: 'y', target, variable: 'x'}), samples};
  }

  test.each([
    ['the nearer of two close answers', x => (x - 300) ** 2, 25, 100, 295],
    ['a target that is only touched', x => 7 + (x - 300) ** 2 / 1e4, 7, 100, 300],
    ['the start of a run of answers', x => Math.max(0, 240 - x), 0, 100, 240],
    ['the start of a run of answers below', x => Math.max(3, x - 20), 3, 100, 23],
    ['an answer beside the edge of what is valid', x => Math.sqrt(250 - x), 0.5, 100, 249.75],
    ['an answer beyond a jump', x => (x < 120 ? 0 : 400 - x), 100, 100, 300],
  ])('finds %s', (_, curve, target, start, expected) => {
    expect(solveCurve(curve, target, start).value).toBeCloseTo(expected, 0);
  });

  test('an answer close by takes few samples, since each may be costly', () => {
    const {value, samples} = solveCurve(x => x ** 3, 110 ** 3, 100);
    expect(value).toEqual(near(110));
    expect(samples).toBeLessThan(20);
  });

  test('a curve with no end of turns is given up within 90 samples', () => {
    const {status, samples} = solveCurve(Math.sin, 2, 100);
    expect(status).toBe('outOfReach');
    expect(samples).toBeLessThanOrEqual(90);
  });
});

test('a whole-number input gives the nearest whole value and what that reaches', () => {
  // Each leaf adds 8·206,000·60·8³ / (3·1200³) = 9.7659 N/mm.
  expect(solved('leafSpring', {}, 'rateNPerMm', 70, 'leaves')).toEqual({
    status: 'solved',
    value: 7,
    reached: near(68.3615, 1e-5),
  });
});

test.each([
  ['leafSpring', 'rateNPerMm', 1000, 'leaves'],
  ['coilSpring', 'rateNPerMm', 1, 'activeCoils'],
  ['coilSpring', 'rateNPerMm', 0, 'wireDiameterMm'],
  ['coilSpring', 'rateNPerMm', -5, 'shearModulusMpa'],
])('%s cannot reach a %s of %d by %s', (id, ...goal) => {
  expect(solved(id, {}, ...goal)).toEqual({status: 'outOfReach'});
});

test('an input that does not change the result is named as such', () => {
  expect(solved('coilSpring', {}, 'rateNPerMm', 30, 'inactiveCoils')).toEqual({status: 'noEffect'});
});
