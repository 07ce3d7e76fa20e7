import type {Inputs} from '../../../types/field';
import {choice, size} from '../../engine/fields';
import {defineRows, rowKey, shownRows} from '../../engine/rows';
import type {Leaf} from './pack';

export const MAX_LEAVES = 30;
const DEFAULT_LENGTHS_MM = [1200, 960, 720, 480, 240];

export const isPack = (values: Inputs) => values.method === 'pack';

export const leafRows = defineRows({
  countKey: 'leaves',
  noun: 'Leaf',
  hint: 'Top leaf first. Measure each along its curve: the main leaf eye to eye, the rest tip to tip',
  after: 'widthMm',
  max: MAX_LEAVES,
  shown: isPack,
  columns: index => ({
    lengthMm: size('Length', DEFAULT_LENGTHS_MM[index] ?? '', [100, 2200]),
    thicknessMm: size('Thickness', 8, [3, 45]),
    stage: choice('Stage', [
      {value: 'main', label: 'Main'},
      {value: 'overload', label: 'Overload'},
    ]),
  }),
});

export const stageKey = (index: number) => rowKey(leafRows.countKey, index, 'stage');

const KEYS = leafRows.rows.map((_, index) => ({
  length: rowKey(leafRows.countKey, index, 'lengthMm'),
  thickness: rowKey(leafRows.countKey, index, 'thicknessMm'),
  stage: stageKey(index),
}));

/** In row order. Empty unless the method is leaf by leaf. */
export const leavesOf = (values: Inputs): Leaf[] =>
  KEYS.slice(0, shownRows(leafRows, values).length).map(keys => ({
    lengthMm: Number(values[keys.length]),
    thicknessMm: Number(values[keys.thickness]),
    isOverload: values[keys.stage] === 'overload',
  }));

export const hasOverload = (values: Inputs) => leavesOf(values).some(leaf => leaf.isOverload);
