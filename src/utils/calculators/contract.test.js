import fc from 'fast-check';
import {CALCULATORS, evaluate, sweep} from '.';
import {allFields} from '../engine/sweep';
import {anyInputs, between, holds, plausibleInputs, resultsOf} from '../testing/support';
import storedKeys from './reference/stored-keys.json';

const NEEDS = {torqueArm: {axle: 'solid'}, straight: {archMm: 120}};

/** The defaults, and the defaults with each choice changed in turn. */
const everyChoice = ({fields}) => [
  {},
  ...fields.flatMap(({key, options = []}) =>
    options.map(({value}) => ({[key]: value, ...NEEDS[value]})),
  ),
];

const extreme = (field, usual) =>
  fc.oneof(
    {weight: 6, arbitrary: fc.constant(usual)},
    fc.constantFrom(field.aboveMin ? Number.MIN_VALUE : field.min, field.max),
    field.whole
      ? fc.integer({min: field.min, max: field.max})
      : fc.oneof(
          fc.double({min: field.min, max: field.max, noNaN: true}),
          between(field.min, Math.min(field.max, 1e4)),
        ),
  );

test('the catalog has every calculator that may be stored', () => {
  expect(CALCULATORS.map(({id}) => id).sort()).toEqual(Object.keys(storedKeys).sort());
});

describe.each(CALCULATORS)('$id', calculator => {
  const {id} = calculator;

  test('stored keys and choices do not change', () => {
    const keys = calculator.fields.map(({key, options}) =>
      options ? `${key}=${options.map(({value}) => value).join('|')}` : key,
    );
    expect(keys).toEqual(expect.arrayContaining(storedKeys[id].split(' ')));
  });

  test('every choice gives exactly the results that the screen lists', () => {
    for (const inputs of everyChoice(calculator)) {
      const {listed} = calculator.outcome(inputs);
      expect(Object.keys(resultsOf(id, inputs)).sort()).toEqual(listed.map(({key}) => key).sort());
    }
  });

  test('every field and result has help, in plain text that fetches nothing', () => {
    const topics = [...allFields(calculator), ...calculator.results].map(it => it.topic ?? it.key);
    for (const topic of ['about', ...topics]) {
      const {meaning, formula, range} = calculator.help[topic];
      for (const text of [meaning, formula, range]) expect(text).toMatch(/^[^*_<>[\]`]{2,}$/);
    }
  });

  test('no valid input gives NaN, an infinity or a number for nothing', () => {
    holds(anyInputs(calculator, extreme), inputs => {
      for (const value of Object.values(evaluate(id, inputs).results ?? {})) {
        expect(value === 'atInfinity' || Number.isFinite(value)).toBe(true);
      }
    });
  });

  test('hidden fields change nothing', () => {
    holds(
      plausibleInputs(calculator),
      inputs => {
        const shown = new Set(calculator.form(inputs).fields.map(({key}) => key));
        const hidden = allFields(calculator).filter(({key}) => !shown.has(key));
        const spoiled = {...inputs, ...Object.fromEntries(hidden.map(({key}) => [key, 'junk']))};
        expect(evaluate(id, spoiled)).toEqual(evaluate(id, inputs));
      },
      40,
    );
  });

  test.each([NaN, Infinity, 'text', null])('%p in any field is reported on that field', bad => {
    for (const {key} of calculator.form({}).fields) {
      expect(evaluate(id, {[key]: bad})).toMatchObject({status: 'invalid', issues: [{key}]});
    }
  });

  test('every preset keeps all its points', () => {
    for (const inputs of everyChoice(calculator)) {
      const presets = calculator.outcome(inputs).graphs();
      expect(presets.length).toBeGreaterThan(0);
      for (const preset of presets) {
        const plotted = sweep(id, inputs, preset).map(({results}) => results[preset.result]);
        expect(plotted.filter(Number.isFinite)).toHaveLength(41);
      }
    }
  });

  test('a sweep is exactly what evaluating each of its points gives, in either order', () => {
    holds(
      fc.tuple(plausibleInputs(calculator), fc.nat(), fc.constantFrom(1, -1)),
      ([inputs, pick, way]) => {
        const numbers = calculator.fields.filter(({kind}) => kind === 'number');
        const variable = numbers[pick % numbers.length].key;
        const middle = Math.round(inputs[variable] || 0);
        const gap = way * Math.max(1, Math.round(Math.abs(middle) / 3));
        const xs = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map(step => middle + step * gap || 0);
        const expected = xs
          .map(x => ({x, results: evaluate(id, {...inputs, [variable]: x}).results}))
          .filter(({results}) => results);
        expect(sweep(id, inputs, {variable, min: xs[0], max: xs[8], steps: 9})).toEqual(expected);
      },
      80,
    );
  });
});

test('a sweep that makes no sense is refused at once, with the reason', () => {
  const range = {variable: 'activeCoils', min: 4, max: 9, steps: 6};
  expect(() => sweep('coilSpring', {}, {...range, steps: 1e9})).toThrow(/steps/);
  expect(() => sweep('coilSpring', {}, {...range, steps: 1})).toThrow(/steps/);
  expect(() => sweep('coilSpring', {}, {...range, max: NaN})).toThrow(/finite/);
  expect(() => sweep('coilSpring', {}, {...range, variable: 'color'})).toThrow(/no input/);
  expect(() => evaluate('constructor', {})).toThrow(/no calculator/);
});
