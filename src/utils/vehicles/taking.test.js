import {calculatorById, CALCULATORS} from '../calculators';
import {formWith} from '../testing/forms';
import {near} from '../testing/support';
import {loansFrom} from './taking';

const loans = (offer, ...form) =>
  loansFrom(formWith(...form).sheet, 'Lender', ({offers}) => offers === offer);

test('a loan is a result of the kind asked for, and is an example if it rests on one', () => {
  const coil = {wireDiameterMm: 12, coilDiameterMm: 100};
  expect(loans('springRate', 'coilSpring', coil)).toMatchObject([
    {name: 'Lender', value: near(25.6932, 1e-5), isExample: true},
  ]);
  expect(loans('springRate', 'coilSpring', {...coil, activeCoils: 8})[0].isExample).toBe(false);
  expect(loans('springRate', 'coilSpring', {wireDiameterMm: '5/'})).toEqual([]);
  expect(loans('springRate', 'strut')).toEqual([]);
});

test('a bar lends its roll stiffness on its vehicle’s track, and says which end it is at', () => {
  // 15.88683 N/mm × (1 m)², per degree.
  const vehicle = {type: 'car', trackRearMm: 1000};
  expect(loans('barRoll', 'antiRollBar', {axle: 'rear'}, {vehicle})).toMatchObject([
    {value: near(277.2775, 1e-5), end: 'rear'},
  ]);
});

test.each([
  ['springRate', ['coilSpring', 'leafSpring', 'torsionBar'], 'springFrequency'],
  ['motionRatio', ['strut', 'wishbone'], 'springFrequency'],
  ['scrubRadius', ['strut', 'wishbone'], 'steering'],
  ['rollCenter', ['strut', 'wishbone'], 'antiRollBar'],
  ['springRoll', ['springFrequency'], 'antiRollBar'],
  ['barRoll', ['antiRollBar'], 'antiRollBar'],
])('a %s goes from %j to %s', (offer, from, to) => {
  const offering = CALCULATORS.filter(({results}) => results.some(({offers}) => offers === offer));
  expect(offering.map(({id}) => id)).toEqual(expect.arrayContaining(from));
  expect(calculatorById(to).fields.map(({accepts}) => accepts)).toContain(offer);
});
