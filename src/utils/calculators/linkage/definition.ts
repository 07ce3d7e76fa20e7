import type {Values} from '../../../types/definition';
import {defineCalculator} from '../../engine/defineCalculator';
import {cannotAssemble} from '../../engine/definition';
import {drawAxle} from './axleDrawing';
import {prepareCorner} from './checks';
import type {Position} from './corner';
import {strutCorner, wishboneCorner} from './corner';
import {drawStrut, drawWishbone} from './drawing';
import {strutExamples, wishboneExamples} from './examples';
import {hasSpring, strutFields, wishboneFields, wishboneShown} from './fields';
import type {LinkageModel} from './formula';
import {strutHelp, wishboneHelp} from './help';
import {strutNotes, wishboneNotes} from './notes';
import {linkageResults, motionRatio, springResults} from './results';
import {adapt, describe, sectionsWith} from './sections';

const OUT_OF_REACH = cannotAssemble({
  message: 'The links cannot reach this travel and roll from ride height. Try less of either',
});

const solve = (position: Position, modelAt: (position: Position) => LinkageModel | undefined) =>
  modelAt(position) ?? OUT_OF_REACH;

/** A corner with a narrower track than this cannot move as far as a car's. */
const CAR_TRACK_MM = 1200;

function graphsOf(trackMm: number, hasRatio: boolean, question: string) {
  const max = trackMm < CAR_TRACK_MM ? 50 : 100;
  const byTravel = {variable: 'travelMm', min: -max, max} as const;
  const cambers = [
    {label: 'By travel', result: 'camberDeg', ...byTravel},
    {label: 'By roll', result: 'camberDeg', variable: 'rollDeg', min: -5, max: 5},
  ] as const;
  const ratios = hasRatio
    ? [{label: 'Motion ratio', result: 'motionRatio', ...byTravel} as const]
    : [];
  return question === 'spring' ? [...ratios, ...cambers] : [...cambers, ...ratios];
}

const shared = {
  group: 'Linkage geometry',
  varying: ['travelMm', 'rollDeg'],
  adapt,
  describe,
  graphReadout: ['camberDeg', 'rollCenterHeightMm'],
} as const;

const movement = {
  controls: [
    {key: 'travelMm', step: 10},
    {key: 'rollDeg', step: 0.5},
  ],
  readout: ['rollCenterHeightMm', 'rollCenterOffsetMm', 'camberDeg', 'swingArmLengthMm'],
} as const;

type AtRest<Fields> = Omit<Values<Fields>, keyof Position>;

const STRUT = {upper: 'strut axis', upperKey: 'strutBottomZMm', uprightKey: 'strutTopZMm'} as const;

export const strut = defineCalculator(strutFields, {
  id: 'strut',
  title: 'Strut',
  summary: 'Roll center, camber and motion ratio',
  prepare: (values: AtRest<typeof strutFields>) => prepareCorner(strutCorner(values), STRUT),
  solve,
  results: {...linkageResults, motionRatio},
  ...shared,
  end: {part: 'struts'},
  sections: sectionsWith(['strutTopYMm', 'strutTopZMm', 'strutBottomYMm', 'strutBottomZMm']),
  examples: strutExamples,
  notes: strutNotes,
  graphs: ({trackMm}, question) => graphsOf(trackMm, true, question),
  draw: drawStrut,
  geometry: {...movement, draw: (values, model) => drawAxle(strutCorner(values), values, model)},
  help: strutHelp,
});

const ARMS = {upper: 'upper arm', upperKey: 'upperOuterZMm', uprightKey: 'upperOuterZMm'} as const;

export const wishbone = defineCalculator(wishboneFields, {
  id: 'wishbone',
  title: 'Wishbone',
  summary: 'Double A-arm roll center, camber and motion ratio',
  prepare: (values: AtRest<typeof wishboneFields>) => prepareCorner(wishboneCorner(values), ARMS),
  solve,
  results: {...linkageResults, ...springResults},
  ...shared,
  shown: wishboneShown,
  end: {part: 'wishbones'},
  sections: {
    ...sectionsWith(['upperInnerYMm', 'upperInnerZMm', 'upperOuterYMm', 'upperOuterZMm']),
    spring: {
      title: 'What is its motion ratio?',
      keys: ['springArmYMm', 'springArmZMm', 'springTopYMm', 'springTopZMm'],
      readout: () => ['motionRatio', 'springLengthMm'],
      opens: {springMount: 'lower'},
      isAnswered: hasSpring,
    },
  },
  examples: wishboneExamples,
  notes: wishboneNotes,
  graphs: (values, question) => graphsOf(values.trackMm, hasSpring(values), question),
  draw: drawWishbone,
  geometry: {...movement, draw: (values, model) => drawAxle(wishboneCorner(values), values, model)},
  help: wishboneHelp,
});
