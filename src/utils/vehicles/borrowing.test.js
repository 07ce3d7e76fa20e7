import {calculatorById, CALCULATORS} from '../calculators';
import {near} from '../testing/support';
import {loansOf} from './borrowing';

const lender = (id, inputs, vehicle) => ({
  name: id,
  calculator: calculatorById(id),
  setup: {inputs, examples: {}},
  vehicle,
});

test('a loan is a result of the kind asked for, with its count of examples', () => {
  const coil = lender('coilSpring', {wireDiameterMm: 12, coilDiameterMm: 100});
  const broken = lender('coilSpring', {wireDiameterMm: '5/'});
  expect(loansOf([coil, broken, lender('strut', {})], 'springRate')).toMatchObject([
    {lender: 'coilSpring', value: near(25.6932, 1e-5), examples: 1},
  ]);
});

test('a bar lends its roll stiffness on its vehicle’s track, and says which end it is at', () => {
  // 15.88683 N/mm × (1 m)², per degree.
  const bar = lender('antiRollBar', {axle: 'rear'}, {type: 'car', trackRearMm: 1000});
  expect(loansOf([bar], 'barRoll')).toMatchObject([{value: near(277.2775, 1e-5), end: 'rear'}]);
});

test('loans from the other end come last', () => {
  const bars = ['rear', 'front'].map(axle => lender('antiRollBar', {axle}, {type: 'car'}));
  expect(loansOf(bars, 'barRoll', 'front').map(({end}) => end)).toEqual(['front', 'rear']);
});

test.each([
  ['springRate', ['coilSpring', 'leafSpring', 'torsionBar'], 'springFrequency'],
  ['motionRatio', ['strut', 'wishbone'], 'springFrequency'],
  ['scrubRadius', ['strut', 'wishbone'], 'steering'],
  ['springRoll', ['springFrequency'], 'antiRollBar'],
  ['barRoll', ['antiRollBar'], 'antiRollBar'],
])('a %s goes from %j to %s', (offer, from, to) => {
  const offering = CALCULATORS.filter(({results}) => results.some(({offers}) => offers === offer));
  expect(offering.map(({id}) => id)).toEqual(expect.arrayContaining(from));
  expect(calculatorById(to).fields.map(({accepts}) => accepts)).toContain(offer);
});
