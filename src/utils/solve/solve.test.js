import fc from 'fast-check';
import {CALCULATORS, evaluate} from '../calculators';
import {formOf, formWith} from '../testing/forms';
import {between, holds, near, plausibleInputs, resultsOf} from '../testing/support';
import {likelyVariables, solvableBy, solve, solveByAny} from './solve';

function solved(id, inputs, result, target, variable) {
  const {sheet, fields} = formWith(id, inputs);
  return solve(
    sheet,
    fields.find(({key}) => key === variable),
    {result, target},
  );
}

test.each(CALCULATORS)('$id: a result that some input gives is found again', calculator => {
  const {id} = calculator;
  const statuses = [];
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
      statuses.push(solution.status);
      if (solution.status === 'outOfReach') return;
      const reached = resultsOf(id, {...inputs, [key]: solution.value ?? values[key]})[result];
      expect(reached).toEqual(near(target, 1e-6));
    },
    120,
  );
  const count = wanted => statuses.filter(status => status === wanted).length;
  expect(count('solved')).toBeGreaterThan(10);
  // One stride can hold both an answer and a pole or a turn, and then it shows no crossing.
  expect(count('outOfReach')).toBeLessThan(0.05 * statuses.length);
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

test.each([3, 5.2, 7.7])('no anti-lift needs a level arm, exactly, from %d°', armAngleDeg => {
  const inputs = {geometry: 'angle', armAngleDeg};
  expect(solved('antiLift', inputs, 'antiPct', 0, 'armAngleDeg').value).toBe(0);
});

test('of two answers, the nearer is taken', () => {
  const from = outerAngleDeg =>
    solved('steering', {outerAngleDeg}, 'turningCircleMm', 10_400, 'outerAngleDeg');
  expect([from(20).value, from(-20).value]).toEqual([near(30), near(-30)]);
});

describe('on a made-up curve', () => {
  function solveCurve(curve, target, start) {
    const field = {kind: 'number', key: 'x', min: -10_000, max: 10_000, usual: [-500, 500]};
    let samples = 0;
    const calculator = {vary: () => x => ({y: curve(x, samples++)})};
    const sheet = {calculator, shares: {}, values: {x: start}};
    return {...solve(sheet, field, {result: 'y', target}), samples};
  }

  test.each([
    ['the nearer of two answers', x => (x - 300) ** 2, 10_000, 100, 200],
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

test('a bore that is an example follows the diameter, in Solve as in the form', () => {
  const bar = formOf('antiRollBar')
    .choose({section: 'tubular'})
    .type({lengthMm: 950, armLengthMm: 240});
  const field = bar.fields.find(({key}) => key === 'outerDiameterMm');
  const {value} = solve(bar.sheet, field, {result: 'rateNPerMm', target: 50});
  const applied = bar.after({type: 'apply', key: field.key, value, result: 'rateNPerMm'});
  expect(applied.results.rateNPerMm).toEqual(near(50, 1e-7));
  expect(applied.values.innerDiameterMm / value).toEqual(near(bar.values.innerDiameterMm / 22));
});

describe('the input that Solve picks', () => {
  test.each(CALCULATORS)('$id: moves every result by 3 %', calculator => {
    const form = formOf(calculator);
    const missed = form.listed.filter(result => {
      const goal = {result: result.key, target: 1.03 * form.results[result.key]};
      return (
        Math.abs(goal.target) > 1e-6 &&
        solveByAny(form.sheet, likelyVariables(form, result), goal).solution.status !== 'solved'
      );
    });
    expect(missed).toEqual([]);
  });

  test('for a lift is the added leaf’s thickness', () => {
    const lifted = formOf('leafSpring')
      .choose({method: 'pack'})
      .type({loadKg: 380, addedLoadKg: 100})
      .open('change')
      .after({type: 'addRow', section: 'change'});
    expect(likelyVariables(lifted, lifted.figures[0])[0].key).toBe('leaves.5.thicknessMm');
  });

  test('gives way to another if it cannot reach the target', () => {
    // A sixteenth of the rate takes 128 coils, which is over the limit, or half the wire.
    const {sheet, fields} = formOf('coilSpring');
    const [coils, wire] = ['activeCoils', 'wireDiameterMm'].map(name =>
      fields.find(({key}) => key === name),
    );
    expect(
      solveByAny(sheet, [coils, wire], {result: 'rateNPerMm', target: 25.6932 / 16}),
    ).toMatchObject({variable: wire, solution: {value: near(6, 1e-5)}});
  });

  test.each([
    ['the lock of a measured angle', 'steering', {linkage: 'measured'}, 'outerAngleDeg'],
    ['the wire of a known rate', 'coilSpring', {knownRateNPerMm: 30}, 'wireDiameterMm'],
    [
      'the hanger under a measured arch',
      'leafSpring',
      {loadKg: 300, archMm: 90, archAt: 'loaded', mount: 'shackle'},
      'hangerSpanMm',
    ],
    ['the spring under measured sags', 'springFrequency', {massFrom: 'sag'}, 'springRateNPerMm'],
  ])('is never %s', (_, id, inputs, key) => {
    const {sheet, specs, origins} = formWith(id, inputs);
    expect(origins).toHaveProperty(key);
    expect(solvableBy(sheet, specs[0]).map(field => field.key)).not.toContain(key);
  });
});
