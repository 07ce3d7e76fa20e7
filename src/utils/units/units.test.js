import {near} from '../testing/support';
import {formatInput, formatResult} from './format';
import {localizeFigures} from './grouping';
import {formatMessage} from './messages';
import {differenceText, equivalents, resultText} from './resultText';
import {UNITS} from './units';

const two = {decimalSeparator: '.', decimals: 2};
const rate = {key: 'rate', quantity: 'rate'};
const height = {key: 'height', quantity: 'length', signed: true, infinity: 'IC at infinity'};

test.each([
  ['lbf', 4.448222],
  ['psi', 0.006894757],
  ['lbFtPerDeg', 1.355818],
  ['lbInPerDeg', 0.1129848],
  ['ft', 304.8],
])('one %s is its published %d base units', (name, factor) => {
  expect(UNITS[name].factor).toEqual(near(factor, 2e-6));
});

test.each([
  [12, 'in', '0.4724'],
  [0.291 * 25.4, 'in', '0.291'],
  [15.875, 'mm', '15.875'],
  [2600, 'in', '102.4'],
  [79_300, 'psi', '11,500,000'],
  [2600, 'mm', '2600'],
  [-79_300, 'mpa', '-79,300'],
  [-0, 'mm', '0'],
])('an input of %d shows in %s as %s', (base, unit, text) => {
  expect(formatInput(base, UNITS[unit], two)).toBe(text);
});

test.each([
  [25.6932, two, '25.69'],
  [25.6932, {decimalSeparator: ',', decimals: 1}, '25,7'],
  [-0.00123, two, '-0.0012'],
  [0.3, {...two, decimals: 0}, '0.3'],
  [-0, two, '0.00'],
  [9999.994, two, '9999.99'],
  [29_877_746.123456, {...two, decimals: 5}, '29,877,746.12346'],
  [12_345.6, {decimalSeparator: ',', decimals: 1}, '12\u00a0345,6'],
  [1.5e-12, two, '1.5e-12'],
  [1.23456e25, two, '1.235e25'],
])('a result of %d with %j shows as %s', (base, notation, text) => {
  expect(formatResult(base, UNITS.mm, notation)).toBe(text);
});

test('rounding noise reads as zero, and special cases as words', () => {
  expect(resultText(height, -3e-13, UNITS.mm, two).figure).toBe('0.00');
  expect(resultText(height, 'atInfinity', UNITS.mm, two).figure).toBe('IC at infinity');
  expect(resultText(rate, 1e308, UNITS.lbPerIn, two)).toMatchObject({
    figure: '—',
    why: expect.any(String),
  });
});

test('a limit is named in the user’s unit', () => {
  const issue = {message: 'Must be at most {0}', limits: [10_000]};
  expect(formatMessage(issue, UNITS.in, {notation: two})).toBe('Must be at most 393.7 in');
});

test('a rate has equivalents in the other two units', () => {
  expect(equivalents(rate, 98.0665, UNITS.nPerMm, two)).toBe('559.97 lb/in · 10.00 kg/mm');
});

test('a change has a percentage only where that means something', () => {
  const change = (result, baseline, value) =>
    differenceText(result, {value, baseline}, UNITS.mm, two);
  expect(change(rate, 50, 40)).toBe('−10.00 mm (−20.0 %)');
  expect(change(height, -5, 10)).toBe('+15.00 mm');
  expect(change(height, 'atInfinity', 10)).toBe('Was IC at infinity');
  expect(change(rate, 50, 50)).toBe('No change');
});

test('a solver’s rounding is no change, and no length', () => {
  const stress = {quantity: 'stress'};
  const change = value => differenceText(stress, {value, baseline: 280}, UNITS.mpa, two);
  expect(change(280 - 1e-8)).toBe('No change');
  expect(change(280.001)).toBe('+0.001 MPa (+0.00036 %)');
  expect(resultText({quantity: 'length'}, 1e-14, UNITS.mm, two).figure).toBe('0.00');
});

test('a comma that would be read back as a decimal gives way to a space', () => {
  expect(formatInput(12_000, UNITS.mm, two, [3, 40])).toBe('12\u00a0000');
  expect(formatInput(29_000 * UNITS.ksi.factor, UNITS.ksi, two, [1e5, 3e5])).toBe('29,000');
});

test('a sentence’s figures are written as the device writes them', () => {
  const english = 'In 2019, 79,300 MPa; 2,300–3,000.5 mm, 0.188, .25 and 11.5 million. Step 2.';
  expect(localizeFigures(english, two)).toBe(
    'In 2019, 79,300 MPa; 2300–3000.5 mm, 0.188, .25 and 11.5 million. Step 2.',
  );
  expect(localizeFigures(english, {decimalSeparator: ','})).toBe(
    'In 2019, 79\u00a0300 MPa; 2300–3000,5 mm, 0,188, ,25 and 11,5 million. Step 2.',
  );
});

test('a message’s own figures and its limits are each rewritten once', () => {
  const issue = {message: 'From 0.5 to {0}', limits: [1.125]};
  expect(formatMessage(issue, UNITS.mm, {notation: {decimalSeparator: ','}})).toBe(
    'From 0,5 to 1,125 mm',
  );
});
