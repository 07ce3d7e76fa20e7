import fc from 'fast-check';
import {echoOf, inputValueOf, readTypedNumber} from '.';
import {between, holds, near} from '../testing/support';
import {formatInput} from '../units/format';
import {displayUnit, QUANTITIES} from '../units/units';
import reference from './reference/typed-numbers.json';

const box = (quantity, symbol, decimalSeparator = '.') => ({
  quantity,
  unit: displayUnit(quantity, 'metric', symbol),
  decimalSeparator,
});
const MM = box('length', 'mm');
const INCH = box('length', 'in');
const RATE = box('rate', 'N/mm');

test.each(reference.cases)('"$text" in $fieldUnit with "$decimalSeparator"', example => {
  const {text, quantity, fieldUnit, decimalSeparator, base, outcome} = example;
  const reading = readTypedNumber(text, box(quantity, fieldUnit, decimalSeparator));
  expect(reading).toMatchObject(outcome ? {outcome} : {outcome: 'number', base: near(base, 1e-6)});
});

test.each([
  ['1 - 5/16 IN.', MM, 33.3375],
  ['1–5⁄16”', MM, 33.3375],
  ['2-½', INCH, 63.5],
  ['-¾', INCH, -19.05],
  ['2¹⁄₂', INCH, 63.5],
  ['1/2-inch', MM, 12.7],
  ["52''", MM, 1320.8],
  [`8' 6"`, MM, 2590.8],
  ["8'-6 1/2", MM, 2603.5],
  ['8 ft 6 in', MM, 2590.8],
  ["8'", MM, 2438.4],
  ["2'600", MM, 2600],
  ["2'006", MM, 2006],
  ['Ø12', MM, 12],
  ['2 and 1/2 in', MM, 63.5],
  ['5/16ths', INCH, 7.9375],
  ['１２．５', MM, 12.5],
  ['١٢٫٥', MM, 12.5],
  ['\u200e12\u00a0mm\n', INCH, 12],
  ['2,600 m', MM, 2600],
  ['1.234.567,5', MM, 1234567.5],
  ['1,25E+2', MM, 125],
  ['450 #/in', RATE, 78.80715],
  ['450 lbs. per inch', RATE, 78.80715],
  ['8 Kgf/mm', RATE, 78.4532],
  ['50,000 N/m', RATE, 50],
  ['206 kN/mm²', box('modulus', 'psi'), 206_000],
  ['30 Mpsi', box('modulus', 'MPa'), 206_842.9],
  ['100 ft-lb/deg', box('torsionalRate'), 135.5819],
  ['90 CPM', box('frequency'), 1.5],
  ['5º', box('angle'), 5],
  ['6 1/2 turns', box('number'), 6.5],
])('%j is read', (text, context, base) => {
  expect(readTypedNumber(text, context).base).toEqual(near(base, 1e-6));
});

test.each([
  ['1-5/1', INCH, 'unfinished', /less than 1/],
  ['1,234,5', MM, 'unfinished', /unfinished/],
  ['12 inc', MM, 'unfinished', /not a unit/],
  ['450 lb/', RATE, 'unfinished', /Use N\/mm, lb\/in, kg\/mm/],
  ['12 kg', MM, 'rejected', /“kg” is not a unit/],
  ['10²', MM, 'rejected', /not a unit/],
  ['1 1.5/2', INCH, 'rejected', /Not a number/],
  ['2:1', box('number'), 'rejected', /two ways/],
  ['1/0', MM, 'rejected', /0 underneath/],
  ['1..2', MM, 'rejected', /separators/],
  [`8' 14"`, MM, 'rejected', /12 inches/],
  ['1e999', MM, 'rejected', /too large/],
  ['1'.repeat(41), MM, 'rejected', /40 characters/],
])('%j is not a number, and says why', (text, context, outcome, cause) => {
  expect(readTypedNumber(text, context)).toEqual({outcome, message: expect.stringMatching(cause)});
});

test.each(['1-5/16"', '-2 1/2 in', '1,234.5 mm', '11.5e-1', `8' 6 1/2"`, '2 600', '18.5 inches'])(
  'no keystroke on the way to %j is rejected',
  text => {
    const outcomes = [...text].map((_, end) => readTypedNumber(text.slice(0, end), MM).outcome);
    expect(outcomes).not.toContain('rejected');
  },
);

test('any text gives a finite number or a message', () => {
  const pieces = fc.constantFrom(
    ...`0159.,/-+e "'#½²:`,
    'mm',
    'in',
    'ft',
    '000',
    'e308',
    '\n',
    '⅟',
  );
  const text = fc.oneof(
    fc.string({unit: pieces, maxLength: 14}),
    fc.string({unit: 'binary', maxLength: 50}),
  );
  holds(
    fc.tuple(text, fc.constantFrom(MM, INCH, RATE, box('length', 'mm', ','))),
    ([typed, context]) => {
      const {base, message} = readTypedNumber(typed, context);
      expect(Number.isFinite(base) || message.length > 0).toBe(true);
    },
    4000,
  );
});

test('what a box shows reads back the same if it is typed, with any unit and separator', () => {
  const units = Object.entries(QUANTITIES).flatMap(([quantity, {offered}]) =>
    offered.map(unit => ({quantity, unit})),
  );
  holds(
    fc.tuple(between(-8, 9), fc.constantFrom(...units), fc.constantFrom('.', ',')),
    ([power, kind, decimalSeparator]) => {
      const shown = formatInput(10 ** power, kind.unit, {decimalSeparator}) + kind.unit.symbol;
      expect(readTypedNumber(shown, {...kind, decimalSeparator}).base).toEqual(
        near(10 ** power, 1e-3),
      );
    },
  );
});

test('the reading is echoed unless it is the plain digits', () => {
  const echo = (text, context) => echoOf(text, context, {decimalSeparator: '.'});
  expect(echo('1-5/16"', MM)).toBe('= 33.34 mm');
  expect(echo('1-5/16', INCH)).toBe('= 1.3125 in');
  expect(echo('2,600', MM)).toBe('= 2600 mm');
  expect([echo('12.5', MM), echo('-.5', MM), echo('5/', MM)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('text that is not a number is held as text, and a huge paste only in part', () => {
  expect([inputValueOf('5/', MM), inputValueOf('  ', MM)]).toEqual(['5/', '']);
  expect(inputValueOf('9'.repeat(1e6), MM)).toHaveLength(200);
});
