import fc from 'fast-check';
import {CALCULATORS, evaluate, sweep} from '.';
import {allFields} from '../engine/sweep';
import {helpText} from '../help/topics';
import {formOf, formsAround, readerIn} from '../testing/forms';
import {nearSamples, samplesOf} from '../testing/samples';
import {anyInputs, between, holds, plausibleInputs, resultsOf} from '../testing/support';
import storedKeys from './reference/stored-keys.json';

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

  test('stored keys, their defaults and their choices do not change', () => {
    for (const entry of storedKeys[id].split(' ')) {
      const [key, initial, ...others] = entry.split(/[=|]/);
      const field = allFields(calculator).find(other => other.key === key);
      expect(`${key}=${field?.default}`).toBe(`${key}=${initial}`);
      const choices = field.options?.map(({value}) => String(value)) ?? [];
      expect(choices).toEqual(expect.arrayContaining(others));
    }
  });

  const samples = samplesOf(calculator);
  const realInputs = fc.oneof(plausibleInputs(calculator), nearSamples(calculator));

  test.each(samples)('$name is inside every usual range, and gets no note', ({inputs}) => {
    const {status, notes, fields, values, listed, results} = calculator.outcome(inputs);
    const isOutside = (value, {usual}) =>
      usual && typeof value === 'number' && value !== 0 && (value < usual[0] || value > usual[1]);
    const outside = (items, amounts) =>
      items.filter(item => isOutside(amounts[item.key], item)).map(({key}) => [key, amounts[key]]);
    expect({
      status,
      notes,
      outside: [...outside(fields, values), ...outside(listed, results)],
    }).toEqual({
      status: 'ok',
      notes: [],
      outside: [],
    });
  });

  test('a usual rate or modulus spans under a thousand times, so it tells 4.000 from 4,000', () => {
    const wide = [...calculator.fields, ...calculator.results].filter(
      ({quantity, usual}) =>
        ['rate', 'torsionalRate', 'modulus'].includes(quantity) && usual[1] >= 1000 * usual[0],
    );
    expect(wide.map(({key}) => key)).toEqual([]);
  });

  test('the formula gives every result that is defined, and no other', () => {
    const given = [{}, ...samples.map(({inputs}) => inputs)].flatMap(inputs =>
      Object.keys(resultsOf(id, inputs)),
    );
    expect(new Set(given)).toEqual(new Set(calculator.results.map(({key}) => key)));
  });

  test('the formula itself gives no NaN or infinity, and a reason for each result with no value', () => {
    holds(realInputs, inputs => {
      const {listed, raw} = calculator.outcome(inputs);
      const unexplained = listed.filter(({key, missing}) =>
        raw[key] === null ? !missing : raw[key] !== 'atInfinity' && !Number.isFinite(raw[key]),
      );
      expect(unexplained.map(({key}) => [key, raw[key]])).toEqual([]);
    });
  });

  test('every broken rule and note is about something that is on the screen', () => {
    holds(fc.oneof(anyInputs(calculator, extreme), nearSamples(calculator, 0.95)), inputs => {
      const {fields, listed, issues, notes} = calculator.outcome(inputs);
      const isAmong = items => remark => items.some(({key}) => key === remark.key);
      expect(issues.filter(isAmong(fields))).toEqual(issues);
      expect(notes.filter(isAmong([...fields, ...listed]))).toEqual(notes);
    });
  });

  test('every field and result has help, in plain text that fetches nothing', () => {
    for (const {key, topic} of [{key: 'about'}, ...allFields(calculator), ...calculator.results]) {
      const {meaning, formula, range} = calculator.help[key] ?? calculator.help[topic];
      for (const text of [meaning, formula, range]) expect(text).toMatch(/^[^*_<>[\]`]{2,}$/);
    }
  });

  test('a box or a result that is given another label is given that label’s help', () => {
    const forms = ['car', 'motorcycle', 'boat'].flatMap(vehicleType => [
      ...formsAround(formOf(calculator, {vehicleType})),
      ...samples.map(({inputs}) => calculator.outcome(inputs, vehicleType)),
    ]);
    // Either-of boxes share one row, with one label and one help.
    const ways = calculator.either.flatMap(either => either.ways).map(({key}) => key);
    const items = forms.flatMap(({fields, specs}) => [...fields, ...specs]);
    const labels = new Map();
    for (const item of items.filter(({key}) => !ways.includes(key))) {
      const name = `${item.key} ${item.kind} ${helpText(calculator, [item], readerIn().notation)}`;
      labels.set(name, new Set(labels.get(name)).add(item.label));
    }
    expect([...labels.values()].filter(({size}) => size > 1)).toEqual([]);
  });

  test('what it offers never rests on what it takes from its own kind, so no circle can form', () => {
    const offers = calculator.results.filter(result => result.offers);
    const reach = offer =>
      CALCULATORS.filter(({results}) => results.some(result => result.offers === offer)).flatMap(
        lender =>
          lender === calculator
            ? [lender]
            : lender.fields.flatMap(({accepts}) => (accepts ? reach(accepts) : [])),
      );
    const circular = calculator.fields.filter(({accepts}) => accepts && reach(accepts).length > 0);
    for (const {inputs} of samples) {
      for (const {key} of circular) {
        const offered = value =>
          offers.map(result => resultsOf(id, {...inputs, [key]: value})[result.key]);
        expect(offered(100)).toEqual(offered(200));
      }
    }
    expect(circular.map(({key}) => key)).toEqual(id === 'antiRollBar' ? ['otherBarNmPerDeg'] : []);
  });

  test('no extreme input gets NaN or an infinity through to a caller', () => {
    holds(anyInputs(calculator, extreme), inputs => {
      for (const value of Object.values(evaluate(id, inputs).results ?? {})) {
        expect(value === 'atInfinity' || Number.isFinite(value)).toBe(true);
      }
    });
  });

  test('hidden fields change nothing', () => {
    holds(
      realInputs,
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
    const starts = formsAround(formOf(calculator), 1)
      .flatMap(form => form.sheet.sections.map(section => form.open(section.id)))
      .filter(({status}) => status === 'ok');
    for (const {inputs, graphs, sheet} of starts) {
      const presets = graphs(sheet.question.id);
      expect(presets.length).toBeGreaterThan(0);
      for (const preset of presets) {
        const plotted = sweep(id, inputs, preset).map(({results}) => results[preset.result]);
        expect(plotted.filter(Number.isFinite)).toHaveLength(41);
      }
    }
  });

  test('a sweep is exactly what evaluating each of its points gives, in either order', () => {
    holds(
      fc.tuple(realInputs, fc.nat(), fc.constantFrom(1, -1)),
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
