// Numbers as the trade writes them. Expected values are worked by hand.
import fc from 'fast-check';
import {echoOf, readTypedNumber} from '.';
import {between, holds, near} from '../testing/support';
import {formatInput, formatResult, formatRounded} from '../units/format';
import {displayUnit, QUANTITIES} from '../units/units';

const box = (quantity, symbol, rest) => ({
  quantity,
  unit: displayUnit(quantity, 'metric', symbol),
  decimalSeparator: '.',
  ...rest,
});
const german = context => ({...context, decimalSeparator: ','});

const MM = box('length', 'mm');
const INCH = box('length', 'in');
const THICKNESS = box('length', 'mm', {usual: [3, 40]});
const WHEELBASE = box('length', 'mm', {usual: [900, 8000]});
const MASS = box('mass', 'kg', {usual: [60, 25_000]});
const RATE = box('rate', 'N/mm', {usual: [2, 1500]});
const LB_IN = box('rate', 'lb/in', {usual: [2, 1500]});
const MODULUS = box('modulus', 'MPa', {usual: [30_000, 230_000]});
const ROLL = box('torsionalRate', 'lb·ft/deg', {usual: [20, 15_000]});
const RATIO = box('ratio', '', {usual: [0.2, 1.3]});
const ANGLE = box('angle');
const PERCENT = box('percent');

const LB = 0.453592;
const LB_PER_IN = 0.175127;
const PSI = 0.006894764;

test.each([
  // A separator before three digits takes the usual reading.
  ['29,000 ksi', MODULUS, 29e6 * PSI],
  ['1,200', ROLL, 1200 * 1.355819],
  ['6.350', german(THICKNESS), 6.35],
  ['6,350', THICKNESS, 6.35],
  ['2.600', german(WHEELBASE), 2600],
  ['2.600 m', german(WHEELBASE), 2600],
  ['1,300 t', MASS, 1300],
  ['1,200/2.5', RATE, 480],
  ['1/1,760', RATIO, 1 / 1.76],
  ['-1,200', box('length', 'mm', {usual: [-2000, -100]}), -1200],
  // Both are usual, so the unit decides.
  ['1,200', box('length', 'mm', {usual: [0, 5000]}), 1200],
  ['1,200', box('length', 'in', {usual: [0, 50_000]}), 30.48],
  // The device's own separator stays a decimal.
  ['79,300', german(MODULUS), 79.3],
  ['2.600', WHEELBASE, 2.6],
  // Rates as springs are sold.
  ['450 lb', RATE, 450 * LB_PER_IN],
  ['450 lb spring', RATE, 450 * LB_PER_IN],
  ['500/25', RATE, 20],
  ['450#', RATE, 450 * LB_PER_IN],
  ['450 in-lbs', RATE, 450 * LB_PER_IN],
  ['1,200 lbs.', RATE, 1200 * LB_PER_IN],
  ['1.2k lb', RATE, 1200 * LB_PER_IN],
  ['8k', LB_IN, 78.4532],
  ['8kg', RATE, 78.4532],
  ['.45KG', RATE, 4.412993],
  ['80 Nmm', LB_IN, 80],
  ['80N', LB_IN, 80],
  // Divisions.
  ['14.4/20', RATIO, 0.72],
  ['1/1.76', RATIO, 0.5681818],
  ['1.1/2', RATIO, 0.55],
  ['40/60', RATIO, 2 / 3],
  ['1:1', RATIO, 1],
  ['65%', RATIO, 0.65],
  ['19.05 mm / 1"', RATIO, 0.75],
  ['135/0.085', LB_IN, 1588.235 * LB_PER_IN],
  ['135 ÷ .085 lb/in', RATE, 1588.235 * LB_PER_IN],
  ['500 lb / 1-1/4 in', RATE, 400 * LB_PER_IN],
  ['1,000 lb per 2.5"', RATE, 400 * LB_PER_IN],
  ['200kg/25mm', LB_IN, 78.4532],
  // Fractions, in any box.
  ['11/16', INCH, 17.4625],
  ['125/1000', INCH, 3.175],
  ['2/3', box('number'), 2 / 3],
  // Shares.
  ['60/40', PERCENT, 60],
  ['50/50', PERCENT, 50],
  ['42:58', PERCENT, 42],
  ['52,5 / 47,5 %', PERCENT, 52.5],
  ['60%/40%', PERCENT, 60],
  ['60/40 split', PERCENT, 60],
  ['60-40', PERCENT, 60],
  ['52 1/2', PERCENT, 52.5],
  // Angles.
  ["-1°30'", ANGLE, -1.5],
  ['−0° 45′', ANGLE, -0.75],
  [`1°30'36"`, ANGLE, 1.51],
  ['1 deg 30 min', ANGLE, 1.5],
  ["-20'", ANGLE, -1 / 3],
  ['1.5° neg', ANGLE, -1.5],
  ['negative 2', ANGLE, -2],
  // Powers of ten, and other units.
  ['11.5 million psi', MODULUS, 11.5e6 * PSI],
  ['(11,5 million psi)', german(MODULUS), 11.5e6 * PSI],
  ['2.1x10^5', MODULUS, 210_000],
  ['2,1 × 10⁵ N/mm²', MODULUS, 210_000],
  ['2.06*10^11 Pa', MODULUS, 206_000],
  ['5×10⁻¹', MM, 0.5],
  ['8000 kgf/mm2', MODULUS, 78_453.2],
  ['2,06,000', MODULUS, 206_000],
  ['1,15,00,000 psi', german(MODULUS), 11.5e6 * PSI],
  ['1.3 t', MASS, 1300],
  ['3.5k lbs', MASS, 3500 * LB],
  ['14 st 2', MASS, 198 * LB],
  ['250 thou', MM, 6.35],
  ['600 Nm', ROLL, 600],
  ['1.5°/g', box('rollGradient'), 1.5],
  // Words and marks around the number.
  ['5/16.', INCH, 7.9375],
  ['1-5/16,', INCH, 33.3375],
  ['12.5.', MM, 12.5],
  ['~12', MM, 12],
  ['approx. 12 mm', INCH, 12],
  ['12ish', MM, 12],
  ['.188 wall', {...INCH, across: 'wall'}, 4.7752],
  ['1.25 OD', {...INCH, across: 'outside'}, 31.75],
  ['1-1/4" O.D.', MM, 31.75],
  ['ID 65mm', INCH, 65],
  ['12 mm dia.', INCH, 12],
  // Other scripts.
  ['１，２００', WHEELBASE, 1200],
  ['１２。５㎜', INCH, 12.5],
  ['－１／２＂', MM, -12.7],
  ['٢٬٦٠٠', THICKNESS, 2600],
  ['٢٫٦٠٠', german(WHEELBASE), 2.6],
  ['۱۲،۵', MM, 12.5],
  ['٦٠٪', PERCENT, 60],
  ['१२.५', MM, 12.5],
  ['12½', INCH, 317.5],
])('%j is read (%#)', (text, context, base) => {
  expect(readTypedNumber(text, context)).toMatchObject({base: near(base, 1e-6)});
});

test.each([
  ['2:1', RATIO, [0.5, 2]],
  ['1 to 1.6', RATIO, [0.625, 1.6]],
  ['1.1/2', INCH, [13.97, 38.1]],
  ['13/4', INCH, [44.45, 82.55]],
  ['51/2', box('number'), [5.5, 25.5]],
  ['115/16', INCH, [49.2125, 182.5625, 287.3375]],
  ['1450/2', MM, [725]],
  ['8 ft 13/4 in', MM, [2482.85, 2520.95]],
  // Neither reading is usual.
  ['29,000 ksi', box('modulus', 'psi', {usual: [24_000, 90_000]}), [29e3 * PSI, 29e6 * PSI]],
  ['3,000', box('rate', 'N/mm', {usual: [5, 2500]}), [3, 3000]],
  ['99,000', THICKNESS, [99, 99_000]],
  ['1,000', box('length', 'mm', {usual: [-500, 900]}), [1, 1000]],
  ['300/400', RATE, [0.75, 300, 400]],
  ['2 tons', MASS, [4000 * LB, 2000]],
  ['20 mil', MM, [0.508, 20]],
  ['700/1400', PERCENT, [100 / 3, 50]],
  ['780/520', PERCENT, [60]],
])('%j offers its readings', (text, context, readings) => {
  expect(readTypedNumber(text, context)).toMatchObject({
    outcome: 'rejected',
    readings: readings.map(base => near(base, 1e-6)),
  });
});

test.each([
  ['10²', MM],
  ['10₂', MM],
  ['½5', MM],
  ['2.1x105', MODULUS],
  ['1/2 million', MODULUS],
  ['8k', MASS],
  ['1/2', PERCENT],
  ['60/30', PERCENT],
  ['60:40', MM],
  ['0:1', RATIO],
  ['1/2/3', MM],
  ['.323/.291', INCH],
  ['245/45', MM],
  ['45/245', MM],
  ['50/50', MASS],
  ['135/0.0', RATE],
  ['500 lb/0 in', RATE],
  ['500 lb/2', RATE],
  ['500/2 in', RATE],
  ['100 lb @ 1.8 in', RATE],
  ['1.25 x .188', INCH],
  ['10-12', MM],
  ['10 to 12', MM],
  ['12±1', MM],
  ['4+1', box('number')],
  ['(25)', MM],
  ["1°60'", ANGLE],
  ["1.5°30'", ANGLE],
  ['-2 neg', ANGLE],
  ['- -2', ANGLE],
  ['12,34,56', MM],
  ['12 OD', MASS],
  ['2.5 ID', {...INCH, across: 'outside'}],
  ['4 OD', {...INCH, across: 'mean'}],
  ['.188 wall', {...INCH, across: 'inside'}],
])('%j is never taken for a number', (text, context) => {
  expect(readTypedNumber(text, context)).toEqual({
    outcome: expect.stringMatching(/unfinished|rejected/),
    message: expect.any(String),
  });
});

test.each([
  ['60/40', PERCENT],
  ['52.5:47.5', PERCENT],
  ['14.4/20.5', RATIO],
  ['135/.085', RATE],
  ['500 lb / 1.25 in', RATE],
  ['450 lbs per inch', RATE],
  ["-1°30'", ANGLE],
  ['1 deg 30 min', ANGLE],
  ['11.5 million psi', MODULUS],
  ['2.1 x 10^5', MODULUS],
  ['8000 kgf/mm2', MODULUS],
  ['2,06,000', MODULUS],
  ['~.188 wall', INCH],
  ['1.25" O.D.', INCH],
  ['250 thou', MM],
  ['8 ft 6 in', MM],
  ['15/16', INCH],
  ['31/32', INCH],
  ['125/1000', INCH],
])('no keystroke on the way to %j is rejected', (text, context) => {
  const starts = [...text].map((_, end) => text.slice(0, end + 1));
  expect(starts.filter(start => readTypedNumber(start, context).outcome === 'rejected')).toEqual(
    [],
  );
});

test.each([
  ['450 lb', LB_IN, '= 450 lb/in'],
  ['8k', RATE, '= 78.45 N/mm'],
  ['60/40', PERCENT, '= 60 %'],
  ['6.350', german(THICKNESS), '= 6,35 mm'],
  ['2,06,000', MODULUS, '= 206,000 MPa'],
  ['１２', MM, '= 12 mm'],
  ['~12', MM, '= 12 mm'],
])('%j is echoed', (text, context, echo) => {
  expect(echoOf(text, context, context)).toBe(echo);
});

test('whatever is shown reads back the same, whatever range is usual', () => {
  const units = Object.entries(QUANTITIES).flatMap(([quantity, {offered}]) =>
    offered.map(unit => ({quantity, unit})),
  );
  holds(
    fc.record({
      kind: fc.constantFrom(...units),
      format: fc.constantFrom(formatInput, formatResult, formatRounded),
      decimalSeparator: fc.constantFrom('.', ','),
      decimals: fc.integer({min: 0, max: 3}),
      sign: fc.constantFrom(1, -1),
      powers: fc.tuple(between(3, 8), between(0, 6), between(0, 5)),
    }),
    ({kind, format, sign, powers: [power, low, width], ...notation}) => {
      const {unit} = kind;
      const base = sign * 10 ** power * unit.factor;
      const usual = [10 ** low * unit.factor, 10 ** (low + width) * unit.factor];
      const shown = format(base, unit, notation, usual);
      expect(readTypedNumber(shown, {...kind, ...notation, usual}).base).toEqual(near(base, 1e-3));
    },
    2000,
  );
});
