import {calculatorById, CALCULATORS} from '../calculators';
import {formOf} from '../testing/forms';
import {near} from '../testing/support';
import {likelyVariables, solveByAny} from './solveFor';

function solved(calculator, result, target) {
  const form = formOf(calculator);
  const listed = form.listed.find(({key}) => key === result);
  const variables = likelyVariables(calculator, form.inputs, form, listed);
  return solveByAny(calculator, form.inputs, {result, target}, variables);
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
    solveByAny(coil, inputs, {result: 'rateNPerMm', target: 25.6932 / 16}, [coils, wire]),
  ).toMatchObject({
    variable: wire,
    solution: {value: near(6, 1e-5)},
  });
});
