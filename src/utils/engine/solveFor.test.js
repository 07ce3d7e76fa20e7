import {calculatorById, CALCULATORS} from '../calculators';
import {formOf} from '../testing/forms';
import {near, packOf, resultsOf} from '../testing/support';
import {likelyVariables, solveByAny} from './solveFor';

function solved(calculator, result, target) {
  const form = formOf(calculator);
  const listed = form.listed.find(({key}) => key === result);
  const variables = likelyVariables(calculator, form.inputs, form, listed);
  return solveByAny(
    calculator,
    {inputs: form.inputs, outcome: form, result: listed, target},
    variables,
  );
}

test.each(CALCULATORS)(
  '$id: every result can be moved 3 % by the input that Solve picks',
  calculator => {
    const results = Object.entries(formOf(calculator).results).filter(
      ([, now]) => Math.abs(now) > 1e-6,
    );
    const missed = results.filter(
      ([key, now]) => solved(calculator, key, 1.03 * now).solution.status !== 'solved',
    );
    expect(missed).toEqual([]);
  },
);

test('an input that cannot reach the target gives way to one that can', () => {
  // A sixteenth of the rate takes 128 coils, which is over the limit, or half the wire.
  const coil = calculatorById('coilSpring');
  const {fields, inputs} = formOf(coil);
  const [coils, wire] = ['activeCoils', 'wireDiameterMm'].map(name =>
    fields.find(({key}) => key === name),
  );
  expect(
    solveByAny(
      coil,
      {inputs, outcome: formOf(coil), result: coil.results[0], target: 25.6932 / 16},
      [coils, wire],
    ),
  ).toMatchObject({
    variable: wire,
    solution: {value: near(6, 1e-5)},
  });
});

function solvedBy(id, inputs, key, target, variable) {
  const calculator = calculatorById(id);
  const outcome = calculator.outcome(inputs);
  const result = outcome.listed.find(item => item.key === key);
  const variables = outcome.fields.filter(field => field.key === variable);
  return solveByAny(calculator, {inputs, outcome, result, target}, variables);
}

test('a measured inner angle is not taken to hold at another lock', () => {
  const answer = solvedBy('steering', {linkage: 'measured'}, 'ackermannPct', 100, 'outerAngleDeg');
  expect(answer.solution).toEqual({status: 'measured'});
});

test.each([
  [
    'a pack with an overload',
    packOf(
      [
        [1320, 7.4],
        [1000, 7.4],
        [640, 7.4],
        [700, 14, 'overload'],
      ],
      {overloadBy: 'gap', overloadGapMm: 4, loadKg: 250, addedLoadKg: 90},
    ),
  ],
  ['a spring measured straight across', {lengthBy: 'straight', lengthMm: 1295, loadKg: 380}],
])('a hanger is solved for %s as it really is, when its arch was taken loaded', (_, spring) => {
  const hangers = {mount: 'shackle', hangerSpanMm: 1290, hangerRiseMm: 100, shackleLengthMm: 110};
  const measured = {...spring, ...hangers, archMm: 100, archAt: 'loaded'};
  const before = resultsOf('leafSpring', measured);
  const {solution, restated} = solvedBy(
    'leafSpring',
    measured,
    'shackleAngleDeg',
    40,
    'hangerSpanMm',
  );

  const same = {...measured, ...restated.sets};
  expect(resultsOf('leafSpring', same)).toMatchObject({
    rideHeightMm: near(before.rideHeightMm, 1e-4),
    installedRateNPerMm: near(before.installedRateNPerMm, 1e-4),
  });
  expect(resultsOf('leafSpring', {...same, hangerSpanMm: solution.value})).toMatchObject({
    shackleAngleDeg: near(40, 1e-5),
    freeArchMm: near(before.freeArchMm, 1e-5),
    rateNPerMm: near(before.rateNPerMm),
  });
});
