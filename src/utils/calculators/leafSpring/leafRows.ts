import type {Inputs} from '../../../types/field';
import type {Carried, Cells} from '../../../types/rows';
import {choice, coordinate, optional, size} from '../../engine/fields';
import {defineRows, rowKey, shownRows} from '../../engine/rows';
import {positiveOr} from '../positiveOr';
import type {Leaf, LeafSpring} from './model/spring';
import {curveLengthOf, isChange} from './model/spring';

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

const sizeOf = (value: unknown) => positiveOr(value, undefined);

/** The spring that the other methods hold. The lengths that they only assume are examples. */
function fromBoxes({values, own}: Carried): Carried[] {
  const count = Math.round(Number(values.leaves));
  const leaves = count >= 1 && count <= MAX_LEAVES ? count : DEFAULT_LEAVES;
  const extras = Number(values.extraFullLengthLeaves);
  const typedMm = Number(values.lengthMm);
  const isStraight = values.lengthBy === 'straight';
  const curveMm = isStraight
    ? curveLengthOf(typedMm, Number(values.archMm), Number(values.eyeHeightMm))
    : typedMm;
  const lengthKeys = isStraight ? ['lengthMm', 'archMm', 'eyeHeightMm'] : ['lengthMm'];
  const isMeasured = lengthKeys.every(key => own.includes(key));
  const spring = {
    leaves,
    extraFullLengthLeaves: extras >= 0 && extras < leaves ? extras : 0,
    thicknessMm: Number(values.thicknessMm),
  };
  return assumedLeaves(spring, values.method === 'parabolic', curveMm).map(leaf => ({
    values: {lengthMm: sizeOf(leaf.lengthMm), thicknessMm: sizeOf(leaf.thicknessMm)},
    own: [
      ...(isMeasured && leaf.lengthMm === curveMm ? ['lengthMm'] : []),
      ...own.filter(key => key === 'thicknessMm'),
    ],
  }));
}

const isWorking = ({stage}: Cells) => stage === 'main' || stage === 'pulled';

/** The pack as it is, without its overloads. Leaves that differ have no one thickness. */
function toBoxes(rows: readonly Carried[]): Carried {
  const working = rows.filter(({values}) => isWorking(values));
  const [top] = working;
  const thicknessMm = sizeOf(top?.values.thicknessMm);
  const isOwn = {
    leaves: working.every(({own}) => own.includes('lengthMm')),
    lengthMm: top?.own.includes('lengthMm'),
    thicknessMm: working.every(
      ({values, own}) => own.includes('thicknessMm') && values.thicknessMm === thicknessMm,
    ),
  };
  return {
    values: {leaves: sizeOf(working.length), lengthMm: sizeOf(top?.values.lengthMm), thicknessMm},
    own: Object.entries(isOwn).flatMap(([key, isSo]) => (isSo ? key : [])),
  };
}

/** Steps the pack as it is down from its first main leaf. Overloads and added leaves stay. */
function evenSteps(rows: readonly Cells[]): Cells[] {
  const top = rows.findIndex(({stage}) => stage === 'main');
  const lengthMm = sizeOf(rows[top]?.lengthMm);
  const stepped = rows.slice(top).filter(isWorking);
  return rows.map(row => {
    const step = stepped.indexOf(row);
    return lengthMm && step > 0 ? {lengthMm: lengthMm * evenShare(step, stepped.length)} : {};
  });
}

/** The first main leaf has the eyes. */
const mayPull = (row: Cells, rows: readonly Cells[]) =>
  isWorking(row) && row !== rows.find(({stage}) => stage === 'main');

export const leafRows = defineRows({
  countKey: 'leaves',
  noun: 'Leaf',
  max: MAX_LEAVES,
  columns: COLUMNS,
  roleColumn: 'stage',
  fieldsOf: index => {
    const stageKey = leafKey(index, 'stage');
    return {
      lengthMm: size('Length', DEFAULT_LENGTHS_MM[index] ?? '', [60, 2200], {
        hint: `Along its curve, ${index === 0 ? 'eye center to eye center' : 'tip to tip'}`,
      }),
      thicknessMm: size('Thickness', 8, USUAL_THICKNESS_MM, {hint: 'Beside the clamp'}),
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
  lists: {
    part: {
      roles: ['main', 'overload', 'pulled'],
      addLabel: 'Another leaf',
      menu: STAGES.filter(({value}) => value === 'main' || value === 'overload'),
      refill: {label: 'Even steps', done: 'Lengths set in even steps', of: evenSteps},
    },
    change: {
      roles: ['added'],
      addLabel: 'Add a leaf',
      mark: {label: 'Pull a leaf', on: 'pulled', off: 'main', may: mayPull},
    },
  },
  fromBoxes,
  toBoxes,
});

/** A row is like the first, and shorter by even steps. An add-a-leaf is nearly as long. */
export function rowExamples(values: Inputs, start: {lengthMm: number; thicknessMm: number}) {
  const rows = leavesOf(values);
  const lengthMm = positiveOr(rows[0]?.lengthMm, start.lengthMm);
  const thicknessMm = positiveOr(rows[0]?.thicknessMm, start.thicknessMm);
  const today = rows.filter(({stage}) => stage !== 'added').length;
  const cells = rows.flatMap(({stage}, index) => {
    const share = stage === 'added' ? 0.85 : evenShare(Math.min(index, today - 1), today);
    return [
      [leafKey(index, 'lengthMm'), share * lengthMm],
      [leafKey(index, 'thicknessMm'), thicknessMm],
    ] as const;
  });
  return Object.fromEntries(cells);
}

export const hasChange = (values: Inputs) => leavesOf(values).some(isChange);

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
