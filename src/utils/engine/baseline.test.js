import {calculatorById} from '../calculators';
import {formOf} from '../testing/forms';
import {baselineOf, isComparable} from './baseline';

const bar = calculatorById('torsionBar');
const start = formOf(bar);
const measured = start.type({outerDiameterMm: 28});
const compares = (before, after) => isComparable(baselineOf(bar, before), after);

test('nothing is compared with a form of examples alone', () => {
  expect(compares(start, measured)).toBe(false);
  expect(compares(start, start.choose({section: 'tubular'}))).toBe(false);
});

test('a typed value is compared, while the examples beside it stay as they were', () => {
  expect(compares(measured, measured.type({outerDiameterMm: 30}))).toBe(true);
  expect(compares(measured, measured.choose({section: 'tubular'}))).toBe(true);
});

test('a measurement is not compared with the example that it replaces or hides', () => {
  expect(compares(measured, measured.type({lengthMm: 700}))).toBe(false);
  const tube = measured.choose({section: 'tubular'});
  expect(compares(tube, tube.choose({section: 'solid'}))).toBe(false);
});
