import {formOf} from '../testing/forms';
import {baselineOf, isComparable} from './baseline';

const start = formOf('torsionBar');
const measured = start.type({outerDiameterMm: 28});
const compares = (before, after) =>
  isComparable(baselineOf(before.sheet), after.sheet, 'rateNPerMm');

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

test('an example that does not enter the result does not stop a comparison', () => {
  const bar = formOf('antiRollBar').type({outerDiameterMm: 22});
  expect(compares(bar, bar.type({outerDiameterMm: 24, trackMm: 1400}))).toBe(true);
});
