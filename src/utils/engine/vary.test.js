import {defineCalculator} from './defineCalculator';
import {broken} from './definition';
import {size} from './fields';
import {sweepCalculator} from './sweep';

const length = initial => size('', initial, [1, 1000]);
const prepare = jest.fn(({bMm}) => (bMm > 500 ? broken('bMm', '') : {twice: 2 * bMm}));
const calculator = defineCalculator(
  {aMm: length(100), bMm: length(1), cMm: length(1)},
  {
    varying: ['aMm'],
    prepare,
    solve: ({aMm, cMm}, {twice}) => ({results: {sum: aMm + twice + cMm}}),
    results: {sum: {}},
    defaults: {bMm: ({aMm}) => aMm / 2},
    shown: {cMm: ({aMm}) => aMm < 150},
  },
);
const sums = (inputs, variable = 'aMm') =>
  sweepCalculator(calculator, inputs, {variable, min: 100, max: 200, steps: 3}).map(
    ({results}) => results.sum,
  );

test('a default that depends on the swept value follows it', () => {
  expect(sums({})).toEqual([201, 301, 401]);
});

test('a field that the swept value hides is used only while it is shown', () => {
  expect(sums({bMm: 10, cMm: 7})).toEqual([127, 171, 221]);
  expect(sums({bMm: 10, cMm: 'junk'})).toEqual([171, 221]);
});

test('a sweep of a varying field prepares once, and any other at every point', () => {
  const once = {variable: 'aMm', min: 200, max: 300, steps: 50};
  prepare.mockClear();
  expect(sweepCalculator(calculator, {bMm: 10}, once)).toHaveLength(50);
  expect(prepare).toHaveBeenCalledTimes(1);
  expect(sums({}, 'bMm')).toEqual([301, 401, 501]);
});
