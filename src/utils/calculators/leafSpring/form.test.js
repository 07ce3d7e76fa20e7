import fc from 'fast-check';
import {calculatorById, sweep} from '..';
import {exampleFields, merged, startEntries, withExamples, withInputs} from '../../engine/entries';
import {withRowAdded, withRowRemoved, withRowsRefilled} from '../../engine/rowEdits';
import {solve} from '../../engine/solve';
import {between, holds, near, packOf} from '../../testing/support';
import {leavesOf} from './leafRows';
import {OVERLOAD, pickup, shackle} from './testing/springs';

const calculator = calculatorById('leafSpring');
const {rowSet} = calculator;
const INCH = 25.4;

/** A new form, edited as the screen edits it. */
function formFor(setting = {system: 'english'}, start = startEntries(calculator, setting)) {
  const form = {
    entries: start,
    edit(update) {
      const change = {before: form.entries, after: update(form.entries), isTyping: false};
      form.entries = withExamples(calculator, change, setting);
      return form;
    },
    set: inputs => form.edit(now => withInputs(now, inputs)),
    outcome: () => calculator.outcome(merged(form.entries), setting.vehicleType),
    rate: () => form.outcome().results.rateNPerMm,
    rows: () => leavesOf(form.outcome().values),
    inches: column => form.rows().map(row => Number((row[column] / INCH).toFixed(3))),
    examples: () =>
      exampleFields(calculator, form.outcome(), {own: form.entries.inputs}).map(({key}) => key),
  };
  return form;
}

const QUICK = {leaves: 4, lengthMm: 52 * INCH, widthMm: 2.5 * INCH, thicknessMm: 0.291 * INCH};
const asPack = () => formFor().set(QUICK).set({method: 'pack'});

describe('from Quick to Leaf by leaf', () => {
  test('an untouched pack is the spring just typed, in even steps, as examples', () => {
    const form = asPack();
    expect(form.inches('lengthMm')).toEqual([52, 39, 26, 13]);
    expect(form.inches('thicknessMm')).toEqual([0.291, 0.291, 0.291, 0.291]);
    expect(form.examples()).toHaveLength(8);

    form
      .set({method: 'quick'})
      .set({leaves: 3, lengthMm: 48 * INCH})
      .set({method: 'pack'});
    expect(form.inches('lengthMm')).toEqual([48, 32, 16]);
  });

  test('extra full-length leaves, and a length straight across, carry over', () => {
    const straight = {lengthBy: 'straight', archMm: 80, eyeHeightMm: 12, lengthMm: 641};
    const form = formFor().set({leaves: 3, extraFullLengthLeaves: 1, ...straight});
    const {rateHighNPerMm} = form.outcome().results;
    const [main, second, third] = form.set({method: 'pack'}).rows();
    expect([second.lengthMm, third.lengthMm]).toEqual([main.lengthMm, main.lengthMm / 2]);
    expect(form.set({'leaves.2.lengthMm': main.lengthMm}).rate()).toEqual(near(rateHighNPerMm));
  });

  test('a box with no number leaves its cells empty', () => {
    const form = formFor().set({thicknessMm: '5/'}).set({method: 'pack'});
    expect(form.outcome().issues[0]).toMatchObject({key: 'leaves.0.thicknessMm'});
  });

  test('each method keeps its own count, and a touched pack stays as it was left', () => {
    const form = asPack().edit(now => withRowAdded(rowSet, now));
    const rows = form.set({'leaves.4.stage': 'overload'}).rows();
    expect(form.set({method: 'quick'}).rate()).toBe(formFor().set(QUICK).rate());

    form.set({leaves: 7, lengthMm: 1000}).set({method: 'parabolic'}).set({method: 'pack'});
    expect(form.rows()).toEqual(rows);
    expect(form.set({method: 'quick'}).outcome().values.leaves).toBe(7);
  });

  test('a pack saved with one count for both methods comes back whole', () => {
    const saved = {inputs: pickup([OVERLOAD]), examples: {}};
    const form = formFor({system: 'metric'}, saved);
    const {results} = form.outcome();
    form.set({method: 'quick'}).set({leaves: 2}).set({method: 'pack'});
    expect(form.rows()).toHaveLength(6);
    expect(form.rate()).toBe(results.rateNPerMm);
  });

  test('one tap rates a single leaf as a plain one, whatever the pack held', () => {
    const form = asPack().set({'leaves.0.thicknessMm': 9}).set({method: 'quick'}).set({leaves: 1});
    const {notes, results} = form.outcome();
    expect(form.set(notes[0].fix.sets).rate()).toEqual(near(results.rateHighNPerMm));
    expect(form.rows()).toHaveLength(1);
  });
});

describe('rows', () => {
  test('a new leaf is a main one like the last, as an example, and raises the rate', () => {
    const form = asPack().set({'leaves.3.stage': 'overload', 'leaves.3.thicknessMm': 16});
    const rate = form.rate();
    expect(form.edit(now => withRowAdded(rowSet, now)).rate()).toBeGreaterThan(rate);
    expect(form.rows()[4]).toEqual(form.rows()[2]);
    expect(form.examples()).toContain('leaves.4.lengthMm');
  });

  test('marking a leaf changes no other', () => {
    const form = asPack().set({'leaves.1.stage': 'pulled'}).set({'leaves.2.stage': 'added'});
    expect(form.inches('lengthMm')).toEqual([52, 39, 26, 13]);
  });

  test('even steps follow the first leaf, pass over overloads and added leaves, and can be undone', () => {
    const form = formFor(
      {system: 'english'},
      {inputs: pickup([OVERLOAD], {overloadTravelMm: 90}), examples: {}},
    );
    const before = form.set({'leaves.0.lengthMm': 1200, 'leaves.2.stage': 'added'}).rows();
    const {after, undo} = withRowsRefilled(rowSet, form.entries);
    const lengths = form
      .edit(() => after)
      .rows()
      .map(({lengthMm}) => lengthMm);
    expect(lengths).toEqual([1200, 900, 880, 600, 300, 700]);
    expect(form.examples()).toEqual([1, 3, 4].map(row => `leaves.${row}.lengthMm`));
    expect(form.edit(undo).rows()).toEqual(before);
  });

  test('a removal can be undone from Quick, which keeps its own count', () => {
    const form = asPack();
    const {after, undo} = withRowRemoved(rowSet, form.entries, 1);
    form
      .edit(() => after)
      .set({method: 'quick'})
      .set({leaves: 6})
      .edit(undo);
    expect(form.outcome().values.leaves).toBe(6);
    expect(form.set({method: 'pack'}).inches('lengthMm')).toEqual([52, 39, 26, 13]);
  });
});

describe('examples', () => {
  test('a new overload is set by its gap, under an example load, and is not yet touching', () => {
    const form = asPack().set({'leaves.3.stage': 'overload'});
    const {values, results} = form.outcome();
    expect(values.overloadBy).toBe('gap');
    expect(form.examples()).toEqual(expect.arrayContaining(['overloadGapMm', 'loadKg']));
    expect(results.overloadLoadKg).toBeGreaterThan(results.cornerMassKg);
  });

  test('a new form has five boxes in sight, and nothing in a fold is an example', () => {
    const form = formFor();
    const inSight = form.outcome().fields.filter(({kind, fold}) => kind === 'number' && !fold);
    const measurements = ['leaves', 'lengthMm', 'widthMm', 'thicknessMm'];
    expect(inSight.map(({key}) => key)).toEqual([...measurements, 'loadKg']);
    expect(form.examples()).toEqual(measurements);
  });

  test('a trailer starts on a short spring on its axle', () => {
    const {values, results} = formFor({system: 'english', vehicleType: 'boat'}).outcome();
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
      method: fc.constantFrom('quick', 'pack', 'parabolic'),
      lengthBy: fc.constantFrom('curve', 'straight'),
      archAt: fc.constantFrom('free', 'loaded'),
      mount: fc.constant('shackle'),
      shackleType: fc.constantFrom('compression', 'tension'),
    });
    const anySetting = fc.record({
      system: fc.constantFrom('metric', 'english'),
      vehicleType: fc.constantFrom(undefined, 'car', 'truck', 'motorcycle', 'boat'),
    });
    holds(fc.tuple(anySetting, anyChoices, between(0.04, 0.12)), ([setting, choices, arch]) => {
      const form = formFor(setting);
      form.set({archMm: arch * form.outcome().values.lengthMm});
      for (const [key, value] of Object.entries(choices)) form.set({[key]: value});
      expect(form.outcome()).toMatchObject({status: 'ok', notes: []});
    });
  });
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

  test.each([900, 1180, 1500])('from hangers %d mm apart, Solve finds a 25° shackle', span => {
    const inputs = mounted(shackle(span, 110, 120));
    expect(calculator.outcome(inputs).listed.map(({key}) => key)).toContain('shackleAngleDeg');
    const goal = {result: 'shackleAngleDeg', target: 25, variable: 'hangerSpanMm'};
    // Reference cases lean 2.4° at 1,270 mm, and 28.5° at 1,225.
    const {value} = solve(calculator, inputs, goal);
    expect(value).toBeGreaterThan(1225);
    expect(value).toBeLessThan(1235);
  });

  test('a static stress over 700 MPa gets a note', () => {
    // 5 × 60 × 8 mm leaves, 1,200 mm long, carry 0.919 MPa for each kilogram.
    expect(noteOn('stressMpa', {loadKg: 755})).toBeUndefined();
    expect(noteOn('stressMpa', {loadKg: 765}).limits).toEqual([700]);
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
    const [graph] = calculator.outcome(inputs).graphs();
    expect(graph).toMatchObject({result: 'installedRateNPerMm', variable});
    const points = sweep('leafSpring', inputs, graph);
    expect(points).toHaveLength(graph.steps);
    expect(points.at(-1).results.freeArchMm).toBe(points[0].results.freeArchMm);
  }
});
