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
