import type {Unchecked} from '../../../types/definition';
import {defineCalculator} from '../../engine/defineCalculator';
import {cannotAssemble} from '../../engine/definition';
import {MORE} from '../../engine/fields';
import {USUAL} from '../commonFields';
import {check, notes} from './checks';
import {drawSteering, drawTurn} from './drawing';
import {examples, fields, shown} from './fields';
import type {InnerWheel, SteeredAxle, Steering} from './formula';
import {innerWheelOf, solveSteering} from './formula';
import {help} from './help';

/** Within this many points of 0 or of 100, Ackermann by toe-out is as good as either. */
const CLOSE_PCT = 5;

function ackermannWord(toeOutPct: number) {
  if (Math.abs(toeOutPct) <= CLOSE_PCT) return 'parallel';
  if (Math.abs(toeOutPct - 100) <= CLOSE_PCT) return 'true';
  if (toeOutPct < 0) return 'reverse';
  return toeOutPct < 100 ? 'partial' : 'over';
}

function solve(car: Steering, innerWheel: InnerWheel) {
  const solved = solveSteering(car, innerWheel);
  if (solved.pose) return solved;
  const message = 'The linkage locks with the outer wheel at {0}, and cannot steer this far';
  const limits = [{value: solved.lockDeg, quantity: 'angle'}] as const;
  return cannotAssemble({message, limits}, solved.kept);
}

/** A measured inner angle says nothing of any other outer angle. */
const whereMeasured = ({linkage}: Unchecked<typeof fields>) =>
  linkage === 'measured' ? ({measuredAt: ['outerAngleDeg']} as const) : undefined;

const ackermann = {
  quantity: 'percent',
  group: 'Ackermann',
  missing: 'The wheels are straight ahead',
  solveBy: ['armAngleDeg', 'rackOffsetMm', 'innerAngleDeg'],
} as const;
const wheelAngle = {quantity: 'angle', usual: [1, 80], group: 'Wheel angles'} as const;
const circle = {
  quantity: 'turningCircle',
  usual: [2500, 30_000],
  group: 'Turning circle',
  solveBy: ['outerAngleDeg'],
} as const;
const linkageLength = {quantity: 'length', group: 'Linkage'} as const;

const TRACK_HINTS = {
  car: undefined,
  truck: undefined,
  motorcycle: {hint: 'Between the steered tires of a trike or a quad'},
  boat: {hint: 'Only for a trailer with a steered axle'},
};

export const steering = defineCalculator(fields, {
  id: 'steering',
  title: 'Steering',
  summary: 'Ackermann and turning circle',
  group: 'Steering',
  varying: ['outerAngleDeg'],
  prepare: (car: SteeredAxle) => check(car) ?? innerWheelOf(car),
  solve,
  results: {
    ackermannPct: {...ackermann, label: 'Ackermann, inner ÷ ideal angle', usual: [50, 130]},
    ackermannToeOutPct: {
      ...ackermann,
      label: 'Ackermann by toe-out',
      usual: [-100, 200],
      signed: true,
      pinned: true,
      word: ackermannWord,
    },
    idealInnerAngleDeg: {...wheelAngle, label: 'Ideal inner angle', solveBy: ['outerAngleDeg']},
    actualInnerAngleDeg: {
      ...wheelAngle,
      label: 'Actual inner angle',
      plotWith: 'idealInnerAngleDeg',
    },
    toeOutOnTurnsDeg: {
      ...wheelAngle,
      label: 'Toe-out on turns',
      usual: [-10, 20],
      signed: true,
      solveBy: ackermann.solveBy,
    },
    turningCircleMm: {...circle, label: 'Turning circle'},
    turningCircleBothMm: {...circle, label: 'Circle from both wheels'},
    pivotSpacingMm: {
      ...linkageLength,
      label: 'Kingpin spacing at the ground',
      usual: USUAL.trackMm,
    },
    tieRodLengthMm: {
      ...linkageLength,
      label: 'Tie rod length',
      usual: [150, 2200],
      solveBy: ['rackLengthMm'],
    },
    rackTravelMm: {
      ...linkageLength,
      label: 'Rack travel from center',
      usual: [5, 200],
      solveBy: ['outerAngleDeg', 'armLengthMm'],
    },
  },
  shown,
  adapt: {
    trackMm: (_, vehicleType = 'car') => TRACK_HINTS[vehicleType],
    armAngleDeg: ({armPosition}) => ({
      hint: `From fore-aft. Positive turns the tips ${armPosition === 'behind' ? 'inboard' : 'outboard'}, toward Ackermann`,
    }),
    tieRodLengthMm: ({armPivotSpacingMm}) =>
      armPivotSpacingMm === ''
        ? {withheld: `Needs the kingpin spacing at the arms, under ${MORE}`}
        : undefined,
    ackermannPct: whereMeasured,
    ackermannToeOutPct: whereMeasured,
    actualInnerAngleDeg: whereMeasured,
    toeOutOnTurnsDeg: whereMeasured,
    turningCircleBothMm: whereMeasured,
  },
  end: () => 'front',
  examples,
  notes,
  graphs: ({outerAngleDeg}) => [
    {
      label: 'By outer angle',
      result: 'actualInnerAngleDeg',
      variable: 'outerAngleDeg',
      min: 1,
      max: Math.max(35, 5 * Math.ceil(Math.abs(outerAngleDeg) / 5)),
    },
  ],
  draw: drawSteering,
  geometry: {
    controls: [
      {key: 'outerAngleDeg', step: 2.5},
      {key: 'innerAngleDeg', step: 2.5},
    ],
    readout: ['actualInnerAngleDeg', 'idealInnerAngleDeg', 'ackermannToeOutPct', 'turningCircleMm'],
    draw: drawTurn,
  },
  help,
});
