import type {Inputs} from '../../../types/field';
import {axleChoice, motionRatioNotes} from '../../engine/unconverted/commonFields';
import {defineCalculator} from '../../engine/unconverted/definition';
import {broken, NO_ISSUES} from '../../engine/unconverted/definition';
import {
  angle,
  choice,
  count,
  mass,
  optional,
  percent,
  rate,
  ratio,
} from '../../engine/unconverted/fields';
import type {SprungCorner} from './formula';
import {springFrequencyResults, wheelShareKg} from './formula';
import {help} from './help';

const fromVehicle = {shown: (values: Inputs) => values.massFrom === 'vehicle'};
const withTire = (values: Inputs) => values.tireRateNPerMm !== '';

function check(corner: SprungCorner) {
  const shareKg = wheelShareKg(corner);
  return corner.massFrom === 'vehicle' && corner.unsprungMassKg >= shareKg * (1 - 1e-12)
    ? broken('unsprungMassKg', 'Must be less than this wheel’s share of the mass, {0}', shareKg)
    : NO_ISSUES;
}

export const springFrequency = defineCalculator({
  id: 'springFrequency',
  title: 'Rates and frequency',
  summary: 'Wheel rate, natural frequency and sag',
  group: 'Frequencies',
  fields: {
    springRateNPerMm: rate('Rate of one spring', 50),
    motionRatio: ratio('Spring travel ÷ wheel travel', 0.8, {
      reciprocal: 'Wheel travel ÷ spring travel',
    }),
    massFrom: choice('Mass known for', [
      {value: 'vehicle', label: 'Whole vehicle'},
      {value: 'corner', label: 'This corner'},
    ]),
    sprungCornerMassKg: mass('Sprung mass on this corner', 300, {
      shown: values => values.massFrom === 'corner',
      hint: 'The scale reading, less the unsprung mass',
    }),
    massKg: mass('Total mass', 1300, fromVehicle),
    frontWeightPct: percent('Weight on the front', 55, fromVehicle),
    axle: axleChoice(fromVehicle),
    wheelsOnAxle: choice(
      'Wheels at this end',
      [
        {value: 2, label: 'Two'},
        {value: 1, label: 'One'},
      ],
      fromVehicle,
    ),
    unsprungMassKg: mass('Unsprung mass per wheel', 40, {...fromVehicle, aboveMin: false}),
    springsPerWheel: count(1, 4)('Springs per wheel', 1, {
      more: true,
      hint: 'Twin shocks and forks have 2',
    }),
    springAngleDeg: angle('Spring lean', 0, {
      more: true,
      hint: 'Leave 0 if you measured the ratio',
    }),
    tireRateNPerMm: optional(
      rate('Tire rate', '', {more: true, hint: 'Adds the ride rate and ride frequency'}),
    ),
  },
  results: {
    frequencyHz: {label: 'Natural frequency', quantity: 'frequency'},
    wheelRateNPerMm: {label: 'Wheel rate', quantity: 'rate'},
    cornerMassKg: {label: 'Sprung corner mass', quantity: 'mass'},
    sagMm: {label: 'Sag at the wheel', quantity: 'length'},
    springLoadN: {label: 'Load on one spring', quantity: 'force'},
    springCompressionMm: {label: 'Spring compression', quantity: 'length'},
    rideRateNPerMm: {label: 'Ride rate, with tire', quantity: 'rate', shown: withTire},
    rideFrequencyHz: {label: 'Ride frequency, with tire', quantity: 'frequency', shown: withTire},
  },
  check,
  formula: springFrequencyResults,
  notes: ({motionRatio}) => motionRatioNotes(motionRatio),
  graphs: ({springRateNPerMm}) => [
    {
      label: 'By spring rate',
      result: 'frequencyHz',
      variable: 'springRateNPerMm',
      min: springRateNPerMm / 2,
      max: springRateNPerMm * 2,
    },
  ],
  help,
});
