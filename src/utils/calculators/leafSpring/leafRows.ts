import type {Inputs} from '../../../types/field';
import type {Cells} from '../../../types/rows';
import {choice, coordinate, optional, size} from '../../engine/fields';
import {defineRows, rowKey, shownRows} from '../../engine/rows';
import {positiveOr} from '../positiveOr';
import type {Leaf, LeafSpring} from './model/spring';
import {curveLengthOf} from './model/spring';

export const MAX_LEAVES = 30;
export const DEFAULT_LEAVES = 5;
export const USUAL_THICKNESS_MM = [2.5, 45] as const;
export const USUAL_ARCH_MM = [-100, 400] as const;
const DEFAULT_LENGTHS_MM = [1200, 960, 720, 480, 240];

const STAGES = [
  {value: 'main', label: 'Main'},
  {value: 'added', label: 'Added'},
  {value: 'pulled', label: 'Pulled'},
  {value: 'overload', label: 'Overload'},
] as const;

const COLUMNS = ['lengthMm', 'thicknessMm', 'stage', 'archMm'] as const;

export const leafKey = (index: number, column: (typeof COLUMNS)[number]) =>
  rowKey('leaves', index, column);

const KEYS = Array.from({length: MAX_LEAVES}, (_, index) => ({
  length: leafKey(index, 'lengthMm'),
  thickness: leafKey(index, 'thicknessMm'),
  stage: leafKey(index, 'stage'),
  arch: leafKey(index, 'archMm'),
}));

/** The share of the main leaf's length that each leaf has in even steps, after `extras` full ones. */
const evenShare = (index: number, leaves: number, extras = 0) =>
  Math.min(1, (leaves - index) / (leaves - extras));

type EqualLeaves = Pick<LeafSpring, 'leaves' | 'extraFullLengthLeaves' | 'thicknessMm'>;

/** The pack that the quick and parabolic methods assume. */
export const assumedLeaves = (
  spring: EqualLeaves,
  isParabolic: boolean,
  lengthMm: number,
): Leaf[] =>
  Array.from({length: spring.leaves}, (_, index) => ({
    lengthMm:
      lengthMm * (isParabolic ? 1 : evenShare(index, spring.leaves, spring.extraFullLengthLeaves)),
    thicknessMm: spring.thicknessMm,
    stage: 'main',
    archMm: '',
  }));

const sizeOrEmpty = (value: unknown) => positiveOr(value, '' as const);

/** The spring that the other methods held. A box that had no number leaves its cells empty. */
function start(values: Inputs): Cells[] {
  const count = Math.round(Number(values.leaves));
  const leaves = count >= 1 && count <= MAX_LEAVES ? count : DEFAULT_LEAVES;
  const extras = Number(values.extraFullLengthLeaves);
  const typedMm = Number(values.lengthMm);
  const curveMm =
    values.lengthBy === 'straight' && typeof values.archMm === 'number'
      ? curveLengthOf(typedMm, values.archMm, Number(values.eyeHeightMm))
      : typedMm;
  const spring = {
    leaves,
    extraFullLengthLeaves: extras >= 0 && extras < leaves ? extras : 0,
    thicknessMm: Number(values.thicknessMm),
  };
  return assumedLeaves(spring, values.method === 'parabolic', curveMm).map(leaf => ({
    ...leaf,
    lengthMm: sizeOrEmpty(leaf.lengthMm),
    thicknessMm: sizeOrEmpty(leaf.thicknessMm),
  }));
}

/** Once the pack has been measured as a whole, a new leaf is not part of what was measured. */
function next(rows: readonly Cells[], {archMm, knownRateNPerMm}: Inputs): Cells {
  const isMeasured = typeof archMm === 'number' || typeof knownRateNPerMm === 'number';
  const like = rows.filter(({stage}) => stage !== 'overload').at(-1);
  return {
    lengthMm: sizeOrEmpty(like?.lengthMm),
    thicknessMm: sizeOrEmpty(like?.thicknessMm),
    stage: isMeasured ? 'added' : 'main',
    archMm: '',
  };
}

/** Steps the pack as it is down from its first main leaf. Overloads and added leaves stay. */
function evenSteps(rows: readonly Cells[]): Cells[] {
  const top = rows.findIndex(({stage}) => stage === 'main');
  const lengthMm = sizeOrEmpty(rows[top]?.lengthMm);
  const stepped = rows.slice(top).filter(({stage}) => stage === 'main' || stage === 'pulled');
  return rows.map(row => {
    const step = stepped.indexOf(row);
    return lengthMm && step > 0 ? {lengthMm: lengthMm * evenShare(step, stepped.length)} : {};
  });
}

export const leafRows = defineRows({
  countKey: 'leaves',
  defaultCount: DEFAULT_LEAVES,
  parkedKey: 'parkedLeaves',
  noun: 'Leaf',
  hint: 'Top leaf first, along its curve: the main leaf eye to eye, the rest tip to tip. Mark a leaf Added or Pulled to see what that would change',
  max: MAX_LEAVES,
  columns: COLUMNS,
  fieldsOf: index => {
    const stageKey = leafKey(index, 'stage');
    return {
      lengthMm: size('Length', DEFAULT_LENGTHS_MM[index] ?? '', [60, 2200]),
      thicknessMm: size('Thickness', 8, USUAL_THICKNESS_MM),
      stage: choice('Role', STAGES),
      archMm: {
        ...optional(
          coordinate('Own arch', '', USUAL_ARCH_MM, {
            hint: 'Loose, from a straight edge across its tips. If empty, it follows the pack',
          }),
        ),
        shown: values => values[stageKey] === 'added' && values.shape !== 'quarter',
      },
    };
  },
  shown: ({method}) => method === 'pack',
  start,
  next,
  refill: {label: 'Even steps', done: 'Lengths set in even steps', of: evenSteps},
});

const shownKeys = (values: Inputs) => KEYS.slice(0, shownRows(leafRows, values).length);

/** In row order. Empty unless the method is leaf by leaf. */
export const leavesOf = (values: Inputs): Leaf[] =>
  shownKeys(values).map(keys => {
    const [stage, archMm] = [values[keys.stage], values[keys.arch]];
    return {
      lengthMm: Number(values[keys.length]),
      thicknessMm: Number(values[keys.thickness]),
      stage: stage === 'overload' || stage === 'added' || stage === 'pulled' ? stage : 'main',
      archMm: typeof archMm === 'number' ? archMm : '',
    };
  });

export const hasOverload = (values: Inputs) =>
  shownKeys(values).some(({stage}) => values[stage] === 'overload');
