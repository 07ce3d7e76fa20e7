import {defineCalculator} from '../../engine/defineCalculator';
import {cannotAssemble, needs, on} from '../../engine/definition';
import {USUAL} from '../commonFields';
import {check, notes} from './checks';
import {drawSteering, drawTurn} from './drawing';
import type {Typed} from './fields';
import {examples, fields, hasArms, shown} from './fields';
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
const whereMeasured = [
  {when: (car: Typed) => !hasArms(car), measuredAt: ['outerAngleDeg']},
] as const;

const armsAre = (position: Typed['armPosition']) => (car: Typed) => car.armPosition === position;
const BOTH_ACKERMANNS = ['ackermannToeOutPct', 'ackermannPct'] as const;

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

export const steering = defineCalculator(fields, {
  id: 'steering',
  title: 'Steering',
  summary: 'Ackermann and turning circle',
  group: 'Steering',
  varying: ['outerAngleDeg'],
  prepare: (car: SteeredAxle) => check(car) ?? innerWheelOf(car),
  solve,
  results: {
    ackermannPct: {
      ...ackermann,
      label: 'Ackermann, inner ÷ ideal',
      usual: [50, 130],
      plotWith: 'ackermannToeOutPct',
    },
    ackermannToeOutPct: {
      ...ackermann,
      label: 'Ackermann by toe-out',
      usual: [-100, 200],
      signed: true,
      plotWith: 'ackermannPct',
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
  sections: {
    part: {
      title: 'The steering',
      keys: [
        'wheelbaseMm',
        'trackMm',
        'outerAngleDeg',
        'linkage',
        'innerAngleDeg',
        'armPosition',
        'armLengthMm',
        'armAngleDeg',
        'rackLengthMm',
        'rackOffsetMm',
        'scrubRadiusMm',
      ],
      readout: () => BOTH_ACKERMANNS,
    },
    tieRod: {
      title: 'How long is the tie rod?',
      keys: ['armPivotSpacingMm'],
      readout: () => ['tieRodLengthMm'],
      needs: car =>
        (!hasArms(car) && needs('linkage', 'a rack or one tie rod')) ||
        (car.armPivotSpacingMm === '' &&
          needs('armPivotSpacingMm', 'the kingpin spacing at the arms')),
    },
  },
  describe: (_, say) => `${say('linkage')}, with the outer wheel at ${say('outerAngleDeg')}`,
  adapt: {
    trackMm: [
      {when: on('motorcycle'), hint: 'Between the steered tires of a trike or a quad'},
      {when: on('boat'), hint: 'Only for a trailer with a steered axle'},
    ],
    armAngleDeg: [
      {
        when: armsAre('behind'),
        meaning: 'inboard',
        hint: 'From fore-aft. Positive turns the tips inboard, toward Ackermann',
      },
      {
        when: armsAre('ahead'),
        meaning: 'outboard',
        hint: 'From fore-aft. Positive turns the tips outboard, toward Ackermann',
      },
    ],
    rackOffsetMm: [
      {when: armsAre('behind'), meaning: 'behind', hint: 'Positive behind the axle'},
      {when: armsAre('ahead'), meaning: 'ahead', hint: 'Positive ahead of the axle'},
    ],
    tieRodLengthMm: [
      {
        when: car => car.armPivotSpacingMm === '',
        withheld: 'Needs the kingpin spacing at the arms',
      },
    ],
    ackermannPct: whereMeasured,
    ackermannToeOutPct: whereMeasured,
    actualInnerAngleDeg: whereMeasured,
    toeOutOnTurnsDeg: whereMeasured,
    turningCircleBothMm: whereMeasured,
  },
  end: 'front',
  examples,
  notes,
  graphs: ({outerAngleDeg}) => {
    const lockDeg = Math.max(35, 5 * Math.ceil(Math.abs(outerAngleDeg) / 5));
    // The range lies on the side that was typed, so that it holds a measured point.
    const range = outerAngleDeg < 0 ? {min: -lockDeg, max: -1} : {min: 1, max: lockDeg};
    const byAngle = {variable: 'outerAngleDeg', ...range} as const;
    return [
      {label: 'Inner angle', result: 'actualInnerAngleDeg', ...byAngle},
      {label: 'Ackermann', result: 'ackermannToeOutPct', ...byAngle},
    ];
  },
  graphReadout: BOTH_ACKERMANNS,
  draw: drawSteering,
  geometry: {
    controls: [
      {key: 'outerAngleDeg', step: 2.5},
      {key: 'innerAngleDeg', step: 2.5},
    ],
    readout: ['actualInnerAngleDeg', 'idealInnerAngleDeg', ...BOTH_ACKERMANNS, 'turningCircleMm'],
    draw: drawTurn,
  },
  help,
});
