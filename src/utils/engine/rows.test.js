import {calculatorById} from '../calculators';
import {leavesOf} from '../calculators/leafSpring/leafRows';
import {withRowAdded, withRowRemoved} from './rows';

const {rowSet, form} = calculatorById('leafSpring');
const add = own => withRowAdded(rowSet, own, form(own).values);
const remove = (own, index) => withRowRemoved(rowSet, own, form(own).values, index);
const lengths = own => leavesOf(form(own).values).map(({lengthMm}) => lengthMm);
const pack = {method: 'pack'};

test('adding a row copies the last', () => {
  const added = add({...pack, 'leaves.4.thicknessMm': 15, 'leaves.4.stage': 'overload'});
  expect(leavesOf(form(added).values)[5]).toEqual({
    lengthMm: 240,
    thicknessMm: 15,
    isOverload: true,
  });
});

test('removing a row moves up the later ones, defaults included', () => {
  expect(lengths(remove(pack, 1))).toEqual([1200, 720, 480, 240]);
});

test('a row added after a removal copies the last, not the one removed', () => {
  expect(lengths(add(remove({...pack, 'leaves.4.lengthMm': 111}, 4)))).toEqual([
    1200, 960, 720, 480, 480,
  ]);
});

test('rows hidden by a lower count come back as they were typed', () => {
  const hidden = {...pack, leaves: 2, 'leaves.2.lengthMm': 777};
  expect(lengths(add(hidden))).toEqual([1200, 960, 777]);
  expect(lengths(add(remove(hidden, 0)))).toEqual([960, 777]);
});

test('unfinished text moves with its row', () => {
  expect(remove({...pack, 'leaves.3.thicknessMm': '5/'}, 0)['leaves.2.thicknessMm']).toBe('5/');
});
