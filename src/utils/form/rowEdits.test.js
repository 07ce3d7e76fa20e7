import fc from 'fast-check';
import {leavesOf} from '../calculators/leafSpring/leafRows';
import {OVERLOAD, pickup} from '../calculators/leafSpring/testing/springs';
import {formOf, formWith} from '../testing/forms';
import {holds, near} from '../testing/support';

const INCH = 25.4;
const QUICK = {leaves: 4, lengthMm: 52 * INCH, widthMm: 2.5 * INCH, thicknessMm: 0.291 * INCH};
const quick = formOf('leafSpring', {system: 'english'}).type(QUICK);
const pack = quick.choose({method: 'pack'});

const rowsOf = ({values}) => leavesOf(values);
const inches = (form, column = 'lengthMm') =>
  rowsOf(form).map(row => Number((row[column] / INCH).toFixed(3)));
const remove = index => ({type: 'removeRow', index});
const mark = (index, value) => ({type: 'markRow', index, value});
const accept = (row, column) => ({type: 'accept', key: `leaves.${row}.${column}`});
const ANOTHER = {type: 'addRow', section: 'part'};
const UNDO = {type: 'undo'};

describe('between Quick and Leaf by leaf', () => {
  test('the pack is the spring just typed, and only its shorter lengths are examples', () => {
    expect(inches(pack)).toEqual([52, 39, 26, 13]);
    expect(inches(pack, 'thicknessMm')).toEqual([0.291, 0.291, 0.291, 0.291]);
    expect(pack.exampleKeys).toEqual([1, 2, 3].map(row => `leaves.${row}.lengthMm`));
  });

  test('it is made afresh until a number is typed in a row, whatever else was touched', () => {
    const touched = formOf('leafSpring').choose({method: 'pack'}).after(ANOTHER, remove(1));
    const again = touched.choose({method: 'quick'}).type(QUICK).choose({method: 'pack'});
    expect(rowsOf(again)).toEqual(rowsOf(pack));
  });

  test('Quick is made from the pack until a number is typed in it', () => {
    const rows = {'leaves.0.lengthMm': 900, 'leaves.0.thicknessMm': 6};
    const first = formOf('leafSpring').choose({method: 'pack'}).type(rows).after(remove(4));
    const {values, origins} = first.choose({method: 'quick'});
    expect(values).toMatchObject({leaves: 4, lengthMm: 900, thicknessMm: 6});
    expect(origins).toMatchObject({lengthMm: 'typed', thicknessMm: 'example'});
  });

  test('extra full-length leaves, and a length straight across, carry over', () => {
    const straight = formOf('leafSpring')
      .choose({lengthBy: 'straight'})
      .type({leaves: 3, extraFullLengthLeaves: 1, archMm: 80, eyeHeightMm: 12, lengthMm: 641});
    const rows = straight.choose({method: 'pack'});
    const [main, second, third] = rowsOf(rows);
    expect([second.lengthMm, third.lengthMm]).toEqual([main.lengthMm, main.lengthMm / 2]);
    expect(rows.type({'leaves.2.lengthMm': main.lengthMm}).results.rateNPerMm).toEqual(
      near(straight.results.rateHighNPerMm),
    );
  });

  test('a box with no number leaves examples in its cells', () => {
    const {origins} = quick.type({thicknessMm: '5/'}).choose({method: 'pack'});
    expect(origins['leaves.0.thicknessMm']).toBe('example');
  });

  test('each method keeps its own count, and a typed pack stays as it was left', () => {
    const typed = pack
      .after(ANOTHER, mark(4, 'overload'))
      .type({'leaves.4.lengthMm': 600})
      .after(
        ...Array.from({length: 5}, (_, row) => [
          accept(row, 'lengthMm'),
          accept(row, 'thicknessMm'),
        ]).flat(),
      );
    const back = typed.choose({method: 'quick'});
    expect(back.results).toEqual(quick.results);

    const again = back.type({leaves: 7}).choose({method: 'parabolic'}).choose({method: 'pack'});
    expect(rowsOf(again)).toEqual(rowsOf(typed));
    expect(again.choose({method: 'quick'}).values.leaves).toBe(7);
  });

  test('a pack saved with one count for both methods comes back whole', () => {
    const saved = formWith('leafSpring', pickup([OVERLOAD]));
    const again = saved.choose({method: 'quick'}).type({leaves: 2}).choose({method: 'pack'});
    expect(again.results).toEqual(saved.results);
  });

  test('a parabolic spring is told that its taper is gone', () => {
    const {fields} = quick.choose({method: 'parabolic'}).choose({method: 'pack'});
    expect(fields.find(({key}) => key === 'method').hint).toMatch(/no taper/);
  });

  test('one tap rates a single leaf as a plain one', () => {
    const {notes, results, after} = quick.type({leaves: 1});
    const plain = after({type: 'correct', key: notes[0].key, sets: notes[0].fix.sets});
    expect(plain.results.rateNPerMm).toEqual(near(results.rateHighNPerMm));
  });
});

test('removing a row moves up the later ones, and each cell keeps its origin', () => {
  const after = pack.type({'leaves.3.lengthMm': 20 * INCH}).after(remove(1));
  expect(inches(after)).toEqual([52, 26, 20]);
  expect(after.exampleKeys).toEqual(['leaves.1.lengthMm']);
});

test('a row added after a removal is an example, and not the one removed', () => {
  const after = pack.type({'leaves.3.lengthMm': 111}).after(remove(3), ANOTHER);
  expect([inches(after)[3], after.origins['leaves.3.lengthMm']]).toEqual([13, 'example']);
});

test('a row added to the pack is one that it has today, and only the question adds a leaf', () => {
  const loaded = pack.type({loadKg: 380});
  expect(loaded.after(ANOTHER).results).not.toHaveProperty('rideHeightChangeMm');
  const added = loaded.open('change').after({type: 'addRow', section: 'change'});
  expect(rowsOf(added)[4].stage).toBe('added');
  expect(added.results.rideHeightChangeMm).toBeGreaterThan(5);
});

test('Clear takes back added and pulled leaves', () => {
  const changed = pack.after({type: 'addRow', section: 'change'}, mark(2, 'pulled'));
  expect(rowsOf(changed.after({type: 'clear', section: 'change'}))).toEqual(rowsOf(pack));
});

test('even steps follow the first leaf, and pass over overloads and added leaves', () => {
  const saved = formWith('leafSpring', pickup([OVERLOAD], {'leaves.2.stage': 'added'}));
  const stepped = saved.type({'leaves.0.lengthMm': 1200}).after({type: 'refillRows'});
  expect(rowsOf(stepped).map(({lengthMm}) => lengthMm)).toEqual([1200, 900, 880, 600, 300, 700]);
  expect(stepped.exampleKeys.filter(key => key.includes('.'))).toEqual(
    [1, 3, 4].map(row => `leaves.${row}.lengthMm`),
  );
});

test('removals in a row stack, and each Undo gives one back', () => {
  const start = formWith('leafSpring', pickup([OVERLOAD]));
  holds(
    fc.array(fc.nat(), {minLength: 2, maxLength: 5}),
    picks => {
      const removed = start.after(...picks.map((pick, gone) => remove(pick % (6 - gone))));
      expect(rowsOf(removed.after(UNDO))).toHaveLength(7 - picks.length);
      expect(rowsOf(removed.after(...picks.map(() => UNDO)))).toEqual(rowsOf(start));
    },
    20,
  );
});

test('the last row stays, and no row is added past the most', () => {
  const withLeaves = leaves => quick.type({leaves}).choose({method: 'pack'});
  expect(rowsOf(withLeaves(1).after(remove(0)))).toHaveLength(1);
  expect(rowsOf(withLeaves(30).after(ANOTHER))).toHaveLength(30);
});
