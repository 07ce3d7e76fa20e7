import fc from 'fast-check';
import {calculatorById} from '../calculators';
import {leavesOf} from '../calculators/leafSpring/leafRows';
import {holds} from '../testing/support';
import {merged, withInputs} from './entries';
import {withRowAdded, withRowRemoved} from './rowEdits';

const {rowSet, form} = calculatorById('leafSpring');
const packWith = inputs => ({inputs: {method: 'pack', ...inputs}, examples: {}});
const add = entries => withRowAdded(rowSet, entries);
const remove = (entries, index) => withRowRemoved(rowSet, entries, index).after;
const rows = entries => leavesOf(form(merged(entries)).values);
const lengths = entries => rows(entries).map(({lengthMm}) => lengthMm);

test('removing a row moves up the later ones, and each cell keeps its origin', () => {
  const after = remove(packWith({'leaves.3.lengthMm': 500, 'leaves.4.thicknessMm': '5/'}), 1);
  expect(lengths(after)).toEqual([1200, 720, 500, 240]);
  expect(after.inputs).toEqual({
    method: 'pack',
    leaves: 4,
    'leaves.2.lengthMm': 500,
    'leaves.3.thicknessMm': '5/',
  });
});

test('a row added after a removal is not the one removed', () => {
  const removed = remove(packWith({'leaves.4.lengthMm': 111}), 4);
  expect(lengths(add(removed))).toEqual([1200, 960, 720, 480, 480]);
});

test('numbers hidden by a lower count come back, but never as an overload', () => {
  const hidden = packWith({leaves: 2, 'leaves.2.lengthMm': 777, 'leaves.2.stage': 'overload'});
  expect(rows(add(hidden))[2]).toMatchObject({lengthMm: 777, stage: 'main'});
});

test('an undone removal puts its row back and keeps what was done since', () => {
  const {after, undo} = withRowRemoved(rowSet, packWith({'leaves.1.stage': 'pulled'}), 1);
  const undone = undo(add(withInputs(after, {'leaves.1.lengthMm': 700, widthMm: 70})));
  expect(lengths(undone)).toEqual([1200, 960, 700, 480, 240, 240]);
  expect(undone.inputs).toMatchObject({'leaves.1.stage': 'pulled', widthMm: 70});
});

test('undoing any removals, last first, gives back the rows', () => {
  const start = packWith({'leaves.2.thicknessMm': 9, 'leaves.4.stage': 'overload'});
  holds(fc.array(fc.nat(), {maxLength: 4}), picks => {
    const undos = [];
    let entries = start;
    for (const pick of picks) {
      const {after, undo} = withRowRemoved(rowSet, entries, pick % rows(entries).length);
      entries = after;
      undos.push(undo);
    }
    expect(rows(undos.reduceRight((now, undo) => undo(now), entries))).toEqual(rows(start));
  });
});

test('the last row stays, and no row is added past the most', () => {
  expect(lengths(remove(packWith({leaves: 1}), 0))).toEqual([1200]);
  expect(rows(add(packWith({leaves: 30})))).toHaveLength(30);
});
