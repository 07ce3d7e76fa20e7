import type {Inputs} from '../../../types/field';
import {track} from '../../engine/unconverted/commonFields';
import {defineCalculator} from '../../engine/unconverted/definition';
import {broken, NO_ISSUES, unlessBroken} from '../../engine/unconverted/definition';
import {angle, choice, coordinate, size} from '../../engine/unconverted/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {drawSteering} from './diagram';
import type {Steering} from './formula';
import {prepareSteering} from './formula';
import {help} from './help';
import {pivotSpacingOf, restJoints} from './linkage';

const hasArms = (values: Inputs) => values.linkage !== 'measured';
const hasRack = (values: Inputs) => values.linkage === 'rack';
const missing = 'The wheels are straight ahead';

function check(car: Steering) {
  if (Math.abs(car.scrubRadiusMm) >= car.trackMm / 2) {
    const message = 'Must be less than half the track, {0}, either way';
    return broken('scrubRadiusMm', message, car.trackMm / 2);
  }
  if (car.linkage === 'measured') return NO_ISSUES;
  const betweenTipsMm = pivotSpacingOf(car) - 2 * restJoints(car).tip.x;
  if (betweenTipsMm < SAME_POINT_MM) {
    const key = car.linkage === 'rack' ? 'rackLengthMm' : 'armAngleDeg';
    return broken(key, 'The steering arms meet or cross. Check their length and angle');
  }
  return car.linkage === 'rack' && car.rackLengthMm > betweenTipsMm - SAME_POINT_MM
    ? broken('rackLengthMm', 'Must be less than the {0} between the tie rod ends', betweenTipsMm)
    : NO_ISSUES;
}

export const steering = defineCalculator({
  id: 'steering',
  title: 'Steering',
  summary: 'Ackermann and turning circle',
  group: 'Steering',
  fields: {
    wheelbaseMm: size('Wheelbase', 2600),
    trackMm: track,
    scrubRadiusMm: coordinate('Scrub radius', 0, {more: true}),
    outerAngleDeg: angle('Outer wheel angle', 30),
    linkage: choice('Inner wheel angle from', [
      {value: 'rack', label: 'Rack'},
      {value: 'tieRod', label: 'One tie rod'},
      {value: 'measured', label: 'Measured'},
    ]),
    innerAngleDeg: angle('Inner wheel angle', 36, {shown: values => !hasArms(values)}),
    armPosition: choice(
      'Steering arms point',
      [
        {value: 'behind', label: 'Behind the axle'},
        {value: 'ahead', label: 'Ahead of it'},
      ],
      {shown: hasArms},
    ),
    armLengthMm: size('Steering arm length', 140, {
      shown: hasArms,
      hint: 'Steering axis to tie rod end',
    }),
    armAngleDeg: angle('Steering arm angle', 10, {
      shown: hasArms,
      hint: 'Positive: tips inboard if behind, outboard if ahead',
    }),
    rackLengthMm: size('Rack length', 700, {shown: hasRack, hint: 'Between the inner joints'}),
    rackOffsetMm: coordinate('Rack from the axle line', 150, {
      shown: hasRack,
      hint: 'Positive on the arms’ side',
    }),
  },
  results: {
    ackermannPct: {label: 'Ackermann, inner ÷ ideal angle', quantity: 'percent', missing},
    ackermannToeOutPct: {label: 'Ackermann by toe-out', quantity: 'percent', missing},
    idealInnerAngleDeg: {label: 'Ideal inner angle', quantity: 'angle'},
    actualInnerAngleDeg: {
      label: 'Actual inner angle',
      quantity: 'angle',
      plotWith: 'idealInnerAngleDeg',
    },
    toeOutOnTurnsDeg: {label: 'Toe-out on turns', quantity: 'angle'},
    turningCircleMm: {label: 'Turning circle', quantity: 'turningCircle'},
    pivotSpacingMm: {label: 'Between steering axes', quantity: 'length'},
    tieRodLengthMm: {label: 'Tie rod length', quantity: 'length', shown: hasArms},
    rackTravelMm: {label: 'Rack travel from center', quantity: 'length', shown: hasRack},
  },
  varying: ['outerAngleDeg'],
  prepare: car => unlessBroken(check(car), () => prepareSteering(car)),
  graphs: () => [
    {
      label: 'By outer angle',
      result: 'actualInnerAngleDeg',
      variable: 'outerAngleDeg',
      min: 1,
      max: 35,
    },
  ],
  geometry: {
    controls: [{key: 'outerAngleDeg', step: 2.5}],
    readout: ['actualInnerAngleDeg', 'idealInnerAngleDeg', 'ackermannPct', 'turningCircleMm'],
    draw: drawSteering,
  },
  help,
});
