import fc from 'fast-check';
import {evaluate} from '../calculators';

export const RADIANS = Math.PI / 180;

/** Runs a property with a fixed seed. Set PROPERTY_RUNS to multiply the runs for a longer search. */
export const holds = (arbitrary, check, runs = 200) =>
  fc.assert(
    fc.property(arbitrary, value => void check(value)),
    {
      seed: 20270106,
      numRuns: runs * Number(process.env.PROPERTY_RUNS ?? 1),
      includeErrorInReport: true,
      endOnFailure: true,
    },
  );

/** Evenly spread, unlike fc.double, which crowds toward zero. */
export const between = (min, max) =>
  fc.noBias(fc.integer({min: 0, max: 1e6})).map(step => min + ((max - min) * step) / 1e6);

export const around = (value, reach) => between(value - reach, value + reach);

export function resultsOf(id, inputs) {
  const evaluation = evaluate(id, inputs);
  expect(evaluation).toHaveProperty('status', 'ok');
  return evaluation.results;
}

/** A matcher for a number within a share of `expected`. */
export const near = (expected, share = 1e-9) =>
  expect.closeTo(expected, -Math.log10(2 * share * (Math.abs(expected) || 1)));

/** Inputs for a leaf-by-leaf pack, from [length, thickness, stage, own arch] rows. */
export const packOf = (rows, rest = {}) => ({
  method: 'pack',
  leaves: rows.length,
  ...Object.fromEntries(
    rows.flatMap(([length, thickness, stage = 'main', arch], index) => [
      [`leaves.${index}.lengthMm`, length],
      [`leaves.${index}.thicknessMm`, thickness],
      [`leaves.${index}.stage`, stage],
      ...(arch === undefined ? [] : [[`leaves.${index}.archMm`, arch]]),
    ]),
  ),
  ...rest,
});

/** Any choices, and every number from `numberFor`, which is given the field and its default. */
export function anyInputs(calculator, numberFor) {
  const fields = [...calculator.fields, ...(calculator.rowSet?.rows.slice(0, 5).flat() ?? [])];
  const anyValue = field => {
    if (field.kind === 'choice') return fc.constantFrom(...field.options.map(({value}) => value));
    const usual = field.default;
    return numberFor(field, usual);
  };
  return fc.record(Object.fromEntries(fields.map(field => [field.key, anyValue(field)])));
}

/** Within 25 % of the defaults, or blank where that is allowed. */
export const plausibleInputs = calculator =>
  anyInputs(calculator, (field, usual) => {
    if (usual === '') return fc.oneof(fc.constant(''), between(320, 450));
    const reach = Math.abs(usual) / 4 || (field.quantity === 'length' ? 30 : 2);
    const value = between(Math.max(field.min, usual - reach), Math.min(field.max, usual + reach));
    return field.whole ? value.map(Math.floor) : value;
  });
