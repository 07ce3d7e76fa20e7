import {defineCalculator} from '../../engine/defineCalculator';
import {cannotAssemble} from '../../engine/definition';
import {checkLoad} from '../load/checks';
import {loadAdaptations, loadEnd} from '../load/fields';
import {wheelLoad} from '../load/formula';
import {checkLeafSpring, needsLoad} from './checks';
import {drawLeafSpring} from './drawing/sideView';
import {leafExamples} from './examples';
import type {LeafValues} from './fields';
import {fields, shown} from './fields';
import {leafGraphs} from './graphs';
import {help} from './help';
import {leafRows, leavesOf} from './leafRows';
import {prepareLeafSpring} from './model/formula';
import {isMeasuredLoaded} from './model/packs';
import type {LeafSpring} from './model/spring';
import {leafNotes, whyNot} from './notes';
import {restateOffTheVehicle} from './restate';
import {resultAdaptations, results} from './results';

const LENGTH_HINTS = {
  curve: 'Eye center to eye center, following the curve',
  straight: 'Straight between the eye centers, taken when the arch is',
  quarter: 'The whole main leaf, following the curve',
};

const SHACKLE_HINTS = {
  compression: 'The spring’s eye hangs below the shackle’s frame bolt',
  tension: 'The spring’s eye stands above the shackle’s frame bolt',
};

function prepare(spring: Pick<LeafValues, keyof LeafSpring>) {
  const rows = leavesOf(spring);
  return checkLeafSpring(spring, rows) ?? prepareLeafSpring(spring, rows);
}

function solve(values: LeafValues, modelUnder: ReturnType<typeof prepareLeafSpring>) {
  const load = wheelLoad(values, values.loadKg);
  if (!load && isMeasuredLoaded(values)) return needsLoad(values);
  const broken = checkLoad(values, values.loadKg);
  if (broken) return broken;
  const model = modelUnder(load);
  return model.failure ? cannotAssemble<never>(whyNot(model.failure), model.results) : model;
}

export const leafSpring = defineCalculator(fields, {
  id: 'leafSpring',
  title: 'Leaf spring',
  summary: 'Rate, sag, add-a-leaf lift and shackle angle',
  group: 'Springs & bars',
  rows: {set: leafRows, after: 'widthMm', shown: leafRows.shown},
  shown,
  varying: [
    'loadKg',
    'axleMassKg',
    'massKg',
    'frontWeightPct',
    'unsprungMassKg',
    'addedLoadKg',
    'addedBehindAxleMm',
    'wheelbaseMm',
  ],
  prepare,
  solve,
  results,
  adapt: {
    ...loadAdaptations,
    ...resultAdaptations,
    lengthMm: ({shape, lengthBy}) => ({hint: LENGTH_HINTS[shape === 'quarter' ? shape : lengthBy]}),
    // A length straight across means nothing without it.
    archMm: ({lengthBy}) => (lengthBy === 'straight' ? {fold: undefined} : undefined),
    shackleType: ({shackleType}) => ({hint: SHACKLE_HINTS[shackleType]}),
  },
  end: loadEnd,
  examples: leafExamples,
  notes: leafNotes,
  restate: restateOffTheVehicle,
  cautions: ({method, archMm, archAt, mount, knownRateNPerMm}) => [
    'A rate is not a load rating.',
    archMm === ''
      ? 'Shackle angle and friction change the installed rate. “On the vehicle” works out the first.'
      : 'Friction between the leaves, and the bushings, add to the installed rate.',
    archAt === 'loaded' &&
      mount === 'shackle' &&
      'An arch taken on the vehicle belongs to the hangers that it has now. To try others, use Solve, or enter the free arch, as taken off the vehicle.',
    method === 'quick' &&
      knownRateNPerMm === '' &&
      'The quick formula assumes an ideally stepped pack, and reads low for most real ones.',
  ],
  graphs: leafGraphs,
  draw: drawLeafSpring,
  help,
});
