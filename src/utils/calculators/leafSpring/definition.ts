import type {Say} from '../../../types/calculator';
import {defineCalculator} from '../../engine/defineCalculator';
import {cannotAssemble} from '../../engine/definition';
import {isKnown} from '../commonFields';
import {checkLoad} from '../load/checks';
import {loadAdaptations} from '../load/fields';
import type {WheelLoad} from '../load/formula';
import {addedShare, isByEnd, wheelLoad} from '../load/formula';
import {checkLeafSpring, needsLoad} from './checks';
import {drawLeafSpring} from './drawing/sideView';
import {leafExamples} from './examples';
import type {LeafValues, TypedLeaf} from './fields';
import {fields, hasLoad, shown} from './fields';
import {leafGraphs} from './graphs';
import {help} from './help';
import {leafKey, leafRows, leavesOf} from './leafRows';
import type {LeafModel} from './model/formula';
import {prepareLeafSpring} from './model/formula';
import {isMeasuredLoaded} from './model/packs';
import type {LeafSpring} from './model/spring';
import {leafNotes, whyNot} from './notes';
import {resultAdaptations, results} from './results';
import {sections} from './sections';
import {either, wayAdaptations} from './ways';

const LOADS = ['loadKg', 'axleMassKg', 'massKg', 'frontWeightPct', 'unsprungMassKg'] as const;
const HANGERS = ['hangerSpanMm', 'hangerRiseMm', 'shackleLengthMm'] as const;
const SIZES = [
  'leaves',
  'lengthMm',
  'widthMm',
  'thicknessMm',
  'tipThicknessMm',
  'extraFullLengthLeaves',
  'clampLengthMm',
  'pinOffsetMm',
  'elasticModulusMpa',
] as const;

function prepare(spring: Pick<LeafValues, keyof LeafSpring>) {
  const rows = leavesOf(spring);
  return checkLeafSpring(spring, rows) ?? prepareLeafSpring(spring, rows);
}

/** A spring is rated by all that its wheel carries. Only its share of an added load reaches it. */
function addLoadResults({results: made}: LeafModel, values: LeafValues, load: WheelLoad) {
  if (isByEnd(values)) made.springRatingKg = load.fullKg + values.unsprungMassKg;
  if (!load.hasAdded || made.overloadLoadKg === undefined) return;
  const toContactKg = (made.overloadLoadKg ?? 0) - load.presentKg;
  const share = addedShare(values);
  made.overloadAddedLoadKg = toContactKg > 0 && share > 0 ? toContactKg / share : null;
}

function solve(values: LeafValues, modelUnder: ReturnType<typeof prepareLeafSpring>) {
  const load = wheelLoad(values, values.loadKg);
  if (!load && isMeasuredLoaded(values)) return needsLoad(values);
  const broken = checkLoad(values, values.loadKg);
  if (broken) return broken;
  const model = modelUnder(load);
  if (load) addLoadResults(model, values, load);
  return model.failure ? cannotAssemble<never>(whyNot(model.failure), model.results) : model;
}

/** A known rate belongs to today's sizes, and an arch or a gap to the load and the hangers that it had. */
function held(values: TypedLeaf) {
  const cells = leavesOf(values).flatMap(({stage}, row) =>
    stage === 'added' ? [] : [leafKey(row, 'lengthMm'), leafKey(row, 'thicknessMm')],
  );
  return [
    ...(isKnown(values) ? [...SIZES, ...cells] : []),
    ...(isMeasuredLoaded(values) ? [...LOADS, ...HANGERS] : []),
  ];
}

function describe(values: TypedLeaf, say: Say<keyof typeof fields | ReturnType<typeof leafKey>>) {
  const leaves = (count: number | string) => `${count} ${count === 1 ? 'leaf' : 'leaves'}`;
  if (values.method !== 'pack') {
    const taper = values.method === 'parabolic' ? ', parabolic' : '';
    return `${leaves(values.leaves)}, ${say('lengthMm', 'widthMm', 'thicknessMm')}${taper}`;
  }
  const rows = leavesOf(values);
  const staged = (...stages: string[]) => rows.filter(({stage}) => stages.includes(stage)).length;
  const top = Math.max(
    0,
    rows.findIndex(({stage}) => stage === 'main'),
  );
  return [
    leaves(staged('main', 'pulled')),
    say(leafKey(top, 'lengthMm'), 'widthMm', leafKey(top, 'thicknessMm')),
    ...['overload', 'added', 'pulled'].flatMap(stage =>
      staged(stage) > 0 ? `${staged(stage)} ${stage}` : [],
    ),
  ].join(', ');
}

export const leafSpring = defineCalculator(fields, {
  id: 'leafSpring',
  title: 'Leaf spring',
  summary: 'Rate, sag, add-a-leaf lift and shackle angle',
  group: 'Springs & bars',
  end: {part: 'leaf springs'},
  misfit: 'The spring cannot stand as it is entered',
  rows: {set: leafRows, after: 'widthMm'},
  shown,
  varying: [...LOADS, 'addedLoadKg', 'addedBehindAxleMm', 'wheelbaseMm'],
  prepare,
  solve,
  results,
  sections,
  either,
  adapt: {
    ...loadAdaptations,
    ...wayAdaptations,
    ...resultAdaptations,
    method: [
      {
        when: ({method}) => method === 'pack',
        hint: 'Top leaf first. Each is taken to be of one thickness, with no taper',
      },
    ],
    shackleType: [
      {
        when: ({shackleType}) => shackleType === 'compression',
        hint: 'The spring’s eye hangs below the shackle’s frame bolt',
      },
      {
        when: ({shackleType}) => shackleType === 'tension',
        hint: 'The spring’s eye stands above the shackle’s frame bolt',
      },
    ],
  },
  implies: [{tap: {overloadBy: 'gap'}, when: values => !hasLoad(values), sets: {massFrom: 'axle'}}],
  held,
  describe,
  examples: leafExamples,
  notes: leafNotes,
  cautions: ({method, archMm, archAt, mount, knownRateNPerMm}) => [
    'A rate is not a load rating.',
    archMm === ''
      ? 'Shackle angle and friction change the installed rate.'
      : 'Friction between the leaves, and the bushings, add to the installed rate.',
    archAt === 'loaded' &&
      mount === 'shackle' &&
      'An arch taken on the vehicle belongs to the hangers that it has now. To try another spacing, give a target shackle angle.',
    method === 'quick' &&
      knownRateNPerMm === '' &&
      'The quick formula assumes an ideally stepped pack, and reads low for most real ones.',
  ],
  graphs: leafGraphs,
  draw: drawLeafSpring,
  help,
});
