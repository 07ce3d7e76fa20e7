import fc from 'fast-check';
import {calculatorById, CALCULATORS} from '.';
import {layOut} from '../drawing/layout';
import {pick} from '../drawing/layout/pick';
import {thumbnail} from '../drawing/layout/thumbnail';
import {boundsOf, middleOf, sizeOf} from '../geometry/box';
import {pointAlong} from '../geometry/polyline';
import {clashesOf, describerOf, dimensionsOf, notFinite, spanOf} from '../testing/drawings';
import {samplesOf} from '../testing/samples';
import {anyInputs, between, holds, plausibleInputs} from '../testing/support';

const PHONE = {width: 360, height: 160};
/** A phone, the narrowest one with its keyboard up, and the wide column. */
const SIZES = [PHONE, {width: 320, height: 90}, {width: 560, height: 160}];

const isMeasured = ({quantity}) => quantity === 'length' || quantity === 'angle';
const measuredKeys = ({fields}) => fields.filter(isMeasured).map(({key}) => key);

/** A sample with any choices, and with each optional box left, emptied, or filled from another. */
function anyMode(calculator, samples) {
  const fields = [...calculator.fields, ...(calculator.rowSet?.rows.slice(0, 3).flat() ?? [])];
  const others = field =>
    field.kind === 'choice'
      ? field.options.map(({value}) => value)
      : field.optional && ['', ...samples.map(({inputs}) => inputs[field.key] ?? '')];
  const changes = fields
    .filter(others)
    .map(field => [field.key, fc.constantFrom(...others(field))]);
  return fc
    .tuple(fc.constantFrom(...samples), fc.record(Object.fromEntries(changes), {requiredKeys: []}))
    .map(([{inputs}, changed]) => ({...inputs, ...changed}));
}

/** The keys that taps can reach, starting with no focus. */
function reachable(diagram, describe) {
  const reached = new Set([undefined]);
  for (const focusedKey of reached) {
    const layout = layOut(diagram, {...PHONE, describe, focusedKey});
    for (const {line, label} of layout.targets) {
      const taps = [0, 0.3, 0.5, 0.7, 1].map(share => pointAlong(line, share));
      if (label) taps.push(middleOf(label));
      for (const tap of taps) reached.add(pick(layout, tap));
    }
  }
  return [...reached];
}

describe.each(CALCULATORS)('$id', calculator => {
  const samples = [{name: 'the defaults', inputs: {}}, ...samplesOf(calculator)];

  test('every length and angle has a dimension with its datum, in every mode', () => {
    const seen = new Set();
    holds(
      fc.noBias(anyMode(calculator, samples)),
      inputs => {
        const outcome = calculator.outcome(inputs);
        if (outcome.status !== 'ok') return;
        const drawn = dimensionsOf(outcome.draw())
          .filter(({datum}) => datum)
          .map(({key}) => key);
        expect(measuredKeys(outcome).filter(key => !drawn.includes(key))).toEqual([]);
        for (const {key} of outcome.fields) seen.add(key).add(`${key}=${outcome.values[key]}`);
      },
      800,
    );
    const choices = calculator.fields.flatMap(({key, options = []}) =>
      options.map(({value}) => `${key}=${value}`),
    );
    expect([...measuredKeys(calculator), ...choices].filter(each => !seen.has(each))).toEqual([]);
  });

  test('every dimension spans its value', () => {
    holds(fc.noBias(anyMode(calculator, samples)), inputs => {
      const outcome = calculator.outcome(inputs);
      if (outcome.status !== 'ok') return;
      const wrong = dimensionsOf(outcome.draw()).flatMap(({key, measure}) => {
        const isBox = outcome.fields.some(field => field.key === key);
        const value = isBox ? outcome.values[key] : outcome.results[key];
        const span = spanOf(measure);
        // A lower leaf's length is drawn along its underside, which is on a slightly different curve.
        const allowed = (measure.type === 'curve' ? 0.04 : 0.01) * span + 0.01;
        const isWrong = typeof value === 'number' && Math.abs(span - Math.abs(value)) > allowed;
        return isWrong ? {key, value, span} : [];
      });
      expect(wrong).toEqual([]);
    });
  });

  test('its small picture fills its tile, and is like no other', () => {
    const tile = {width: 72, height: 48};
    const strokesOf = each => thumbnail(each.picture?.() ?? each.outcome({}).draw().views[0], tile);
    const strokes = strokesOf(calculator);
    const {width, height} = sizeOf(boundsOf(Object.values(strokes).flat()));
    expect(Math.max(width / tile.width, height / tile.height)).toBeGreaterThan(0.9);
    expect(CALCULATORS.filter(other => other !== calculator).map(strokesOf)).not.toContainEqual(
      strokes,
    );
  });

  test('no drawing or layout has a NaN, whatever is typed', () => {
    const extreme = anyInputs(calculator, (field, usual) =>
      fc.oneof(
        {weight: 12, arbitrary: fc.constant(usual)},
        fc.constantFrom(0, 1e-9, field.min, field.max),
        between(...field.usual).map(value => (field.whole ? Math.round(value) : value)),
      ),
    );
    const inputs = fc.oneof(anyMode(calculator, samples), plausibleInputs(calculator), extreme);
    holds(
      fc.tuple(inputs, fc.nat()),
      ([given, index]) => {
        const outcome = calculator.outcome(given);
        const keys = measuredKeys(outcome);
        const options = {
          ...PHONE,
          describe: describerOf(outcome),
          focusedKey: keys[index % keys.length],
        };
        for (const diagram of [outcome.draw(), outcome.drawGeometry()].filter(Boolean)) {
          expect(notFinite(diagram)).toEqual([]);
          const layout = layOut(diagram, options);
          expect(notFinite(layout)).toEqual([]);
          expect(clashesOf(layout, PHONE)).toEqual([]);
        }
      },
      150,
    );
  });

  describe.each(samples)('$name', ({inputs}) => {
    const outcome = calculator.outcome(inputs);

    test('each dimension lights up with its value, and no label overlaps anything', () => {
      const diagram = outcome.draw();
      for (const [index, size] of [PHONE, ...SIZES].entries()) {
        const describe = describerOf(outcome, index % 2 ? 'english' : 'metric');
        for (const focusedKey of [undefined, ...measuredKeys(outcome)]) {
          const layout = layOut(diagram, {...size, describe, focusedKey});
          const shown = {size, key: layout.focus?.key, clashes: clashesOf(layout, size)};
          expect(shown).toEqual({size, key: focusedKey, clashes: []});
          const value = describe(focusedKey)?.text;
          if (value) expect(layout.focus.lines[0].text).toBe(value);
        }
      }
    });

    test('taps reach every dimension', () => {
      const reached = reachable(outcome.draw(), describerOf(outcome));
      expect(measuredKeys(outcome).filter(key => !reached.includes(key))).toEqual([]);
    });
  });
});

test('any usual coil shows its three diameters at once', () => {
  const anyCoil = fc.tuple(
    between(4, 30),
    between(4, 16),
    between(3, 20),
    fc.constantFrom('mean', 'inside', 'outside'),
    fc.constantFrom('metric', 'english'),
  );
  holds(anyCoil, ([wireDiameterMm, index, activeCoils, diameterAt, system]) => {
    const inputs = {
      wireDiameterMm,
      coilDiameterMm: index * wireDiameterMm,
      activeCoils,
      diameterAt,
    };
    const outcome = calculatorById('coilSpring').outcome(inputs);
    const {targets} = layOut(outcome.draw(), {
      ...PHONE,
      describe: describerOf(outcome, system),
    });
    expect(
      targets.filter(({key, label}) => label && /^(?!wire).*DiameterMm/.test(key)),
    ).toHaveLength(3);
  });
});
