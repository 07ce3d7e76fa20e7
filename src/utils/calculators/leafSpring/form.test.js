import fc from 'fast-check';
import {calculatorById, sweep} from '..';
import {formOf} from '../../testing/forms';
import {between, holds, near, packOf} from '../../testing/support';
import {OVERLOAD, pickup, shackle} from './testing/springs';

const calculator = calculatorById('leafSpring');
const INCH = 25.4;

describe('examples', () => {
  test('a new overload under a load is set by its gap, and is not yet touching', () => {
    const {values, exampleKeys, results} = formOf(calculator)
      .choose({method: 'pack'})
      .type({loadKg: 300})
      .after({type: 'markRow', index: 4, value: 'overload'});
    expect([values.overloadBy, exampleKeys.includes('overloadGapMm')]).toEqual(['gap', true]);
    expect(results.overloadLoadKg).toBeGreaterThan(300);
  });

  test('a new form has four examples, all in its first section', () => {
    const {exampleKeys, sheet} = formOf(calculator);
    expect(exampleKeys).toEqual(['leaves', 'lengthMm', 'widthMm', 'thicknessMm']);
    expect(sheet.sections[0].keys).toEqual(expect.arrayContaining(exampleKeys));
  });

  test('a trailer starts on a short spring on its axle', () => {
    const {values, results} = formOf(calculator, {system: 'english', vehicleType: 'boat'});
    expect(values).toMatchObject({
      lengthMm: near(26 * INCH),
      widthMm: near(1.75 * INCH),
      axle: 'rear',
    });
    expect(results.frequencyHz).toBeGreaterThan(2.5);
    expect(results.frequencyHz).toBeLessThan(4);
  });

  test('whatever is chosen, the examples assemble and get no note', () => {
    const anyChoices = fc.record({
      massFrom: fc.constant('axle'),
      method: fc.constantFrom('quick', 'pack', 'parabolic'),
      lengthBy: fc.constantFrom('curve', 'straight'),
      archAt: fc.constantFrom('free', 'loaded'),
      mount: fc.constant('shackle'),
    });
    const anySetting = fc.record({
      system: fc.constantFrom('metric', 'english'),
      vehicleType: fc.constantFrom('car', 'truck', 'motorcycle', 'boat'),
    });
    holds(
      fc.tuple(anySetting, anyChoices, between(0.04, 0.12)),
      ([setting, choices, arch]) => {
        const form = formOf(calculator, setting);
        const {status, notes} = form.type({archMm: arch * form.values.lengthMm}).choose(choices);
        expect({status, notes}).toEqual({status: 'ok', notes: []});
      },
      100,
    );
  });
});

test('a corner asks only for its own share of an added load', () => {
  const {fields} = formOf(calculator).type({loadKg: 380});
  expect(fields.find(({key}) => key === 'addedLoadKg').label).toMatch(/on this corner/);
});

test('a known rate has no guessed range, and holds the sizes that it makes idle', () => {
  const {results, values} = formOf(calculator).type({knownRateNPerMm: 37});
  expect(results).toEqual({rateNPerMm: near(37)});
  expect(calculator.held(values)).toContain('leaves');
});

describe('in words', () => {
  const noteOn = (key, inputs) => calculator.outcome(inputs).notes.find(note => note.key === key);
  const mounted = (hangers, rest) => pickup([], {archMm: 220, loadKg: 380, ...hangers, ...rest});

  test.each([
    [/too short/, shackle(1600, 100, 120)],
    [/too long/, shackle(600, 100, 120)],
    [/flip/, shackle(1180, 90, 110)],
    [/past flat/, {loadKg: 20_000}],
    [/at that arch/, {archAt: 'loaded', ...shackle(1600, 100, 120)}],
    [/No leaf/, {archMm: 440, pinOffsetMm: 500}],
  ])('a spring that cannot stand says %p, and keeps its flat rate', (words, hangers) => {
    const {status, why, results} = calculator.outcome(mounted(hangers));
    expect([status, why.message]).toEqual(['cannotAssemble', expect.stringMatching(words)]);
    expect(results.rateNPerMm).toBeGreaterThan(0);
  });

  test.each([
    [/free spring does not fit/, shackle(1290, 60, 100), {archMm: 260, loadKg: 620}],
    [/axle hangs.*could flip/, shackle(1320, 110, 120), {}],
    [/flattens.*could flip/, shackle(1205, 90, 100), {loadKg: 200}],
    [/this load.*could flip/, shackle(1205, -60, 100), {archMm: 120, loadKg: 500}],
  ])('a shackle at risk says %p', (words, hangers, rest) => {
    expect(noteOn('hangerSpanMm', mounted(hangers, rest)).message).toMatch(words);
  });

  test('the needed hanger spacing gives its angle', () => {
    const anyJob = fc.tuple(between(1215, 1270), between(10, 45), between(250, 450));
    holds(
      anyJob,
      ([span, targetShackleAngleDeg, loadKg]) => {
        const inputs = mounted(shackle(span, 110, 120), {loadKg, targetShackleAngleDeg});
        const before = calculator.evaluate(inputs).results;
        const after = calculator.evaluate({...inputs, hangerSpanMm: before.hangerSpanNeededMm});
        expect(after.results.shackleAngleDeg).toBeCloseTo(targetShackleAngleDeg, 2);
        expect(after.results.rideHeightMm - before.rideHeightMm).toBeCloseTo(
          before.hangerLiftMm,
          2,
        );
      },
      40,
    );
  });

  test('a lower leaf that is longer than the first gets a note', () => {
    expect(noteOn('leaves.5.lengthMm', pickup([[1500, 7.4]])).message).toMatch(/longer/i);
  });

  test('a static stress over 700 MPa gets a note', () => {
    // 5 × 60 × 8 mm leaves, 1,200 mm long, carry 0.919 MPa for each kilogram.
    expect(noteOn('stressMpa', {loadKg: 755})).toBeUndefined();
    expect(noteOn('stressMpa', {loadKg: 765}).limits).toMatchObject([{value: 700}]);
  });

  test('a leaf thicker than it is long or wide gets a note', () => {
    expect(noteOn('thicknessMm', {thicknessMm: 1300}).message).toMatch(/than it is long/);
    expect(noteOn('thicknessMm', {thicknessMm: 61}).message).toMatch(/than it is wide/);
    expect(
      noteOn(
        'leaves.1.thicknessMm',
        packOf([
          [900, 8],
          [7, 8],
        ]),
      ).message,
    ).toMatch(/long/);
  });

  test('a gap typed as travel can be moved over in one tap', () => {
    const inputs = pickup([OVERLOAD], {overloadTravelMm: 20, loadKg: 380});
    const {sets} = noteOn('overloadTravelMm', inputs).fix;
    expect(calculator.outcome({...inputs, ...sets}).results.overloadLoadKg).toBeGreaterThan(380);
  });

  test('an overload inside the clamp is said never to touch', () => {
    const inputs = pickup([[70, 12, 'overload']], {clampLengthMm: 80});
    expect(noteOn('overloadBy', inputs).message).toMatch(/never touches/);
  });

  test('Quick’s caution shows only in Quick', () => {
    const cautions = method => calculator.outcome({method}).cautions.join(' ');
    expect(cautions('quick')).toMatch(/quick formula/);
    expect(cautions('pack') + cautions('parabolic')).not.toMatch(/quick formula/);
  });
});

test('installed rate is graphed by load, or by added load for a spring measured under one', () => {
  for (const [archAt, variable] of [
    ['free', 'loadKg'],
    ['loaded', 'addedLoadKg'],
  ]) {
    const inputs = pickup([], {archMm: 130, archAt, loadKg: 380, ...shackle(1260, 110, 120)});
    const [, graph] = calculator.outcome(inputs).graphs('mount');
    expect(graph).toMatchObject({result: 'installedRateNPerMm', variable});
    const points = sweep('leafSpring', inputs, graph);
    expect(points).toHaveLength(graph.steps);
    expect(points.at(-1).results.freeArchMm).toBe(points[0].results.freeArchMm);
  }
});
