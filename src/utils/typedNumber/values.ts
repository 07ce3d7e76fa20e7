// Every value that a text may stand for. None is a refusal, and several are for the user to choose from.
import type {Across, Usual} from '../../types/field';
import type {Quantity, Unit} from '../../types/units';
import {separatorMeans} from '../units/grouping';
import {UNITS} from '../units/units';
import {isDivision, isFraction, likePair, readDecimal, readDigits, slashReadings} from './digits';
import {SUBDIVISIONS, unitsSpelled} from './spellings';

export interface BoxContext {
  readonly quantity: Quantity;
  readonly unit: Unit;
  readonly decimalSeparator: string;
  readonly usual?: Usual;
  readonly across?: Across;
}

export interface Value {
  readonly base: number;
  /** The unit that it was typed in. */
  readonly unit: Unit;
  /** It is offered, and never taken unasked. */
  readonly isGuess?: boolean;
}

/** A box, with "1,200" taken one way or the other. */
type Rules = BoxContext & {readonly thousands: boolean};

const SIGN = /^[-+] ?/;
/** Digits and unit. An "e" is the digits' own when it follows one and starts no word. */
const PARTS = /^((?:[\d.,/ -]|'(?=\d{3})|e(?![a-z])\+?)*)(.*)$/;
const COMPOUND = /^(\d+) ?([a-z]+\.?|°|'(?!\d{3})) ?-? ?(\d.*)$/;
const MEASURE_BY_MEASURE = /^(.*?[a-z#"'])\.? ?(?:\/| per ) ?([\d.,].*[a-z"'])$/;
const PAIR = /^([\d.,]+) ?%? ?([-/:]) ?([\d.,]+) ?%?$/;

export function split(text: string) {
  const [, digits = '', suffix = ''] = PARTS.exec(text.replace(SIGN, '')) ?? [];
  // The dash of "1/2-inch" is not part of the number.
  return {digits: (suffix ? digits.replace(/-$/, '') : digits).trim(), suffix};
}

const valuesIn = (unit: Unit, ...sizes: number[]): Value[] =>
  sizes.filter(size => !Number.isNaN(size)).map(size => ({base: size * unit.factor, unit}));

const DIVIDED: readonly Quantity[] = ['ratio', 'rate', 'torsionalRate'];

function readSingle(text: string, rules: Rules): Value[] {
  const {digits, suffix} = split(text);
  const {quantity} = rules;
  // A division in a percent box is a split or a share, and never so many percent.
  if (quantity === 'percent' && isDivision(digits)) return [];
  const size = readDigits(digits, rules);
  if (quantity === 'ratio' && suffix === '%') return valuesIn(UNITS.none, size / 100);
  const units = suffix ? unitsSpelled(suffix, quantity) : [rules.unit];
  if (isDivision(digits) && !isFraction(digits) && !DIVIDED.includes(quantity)) {
    return units
      .flatMap(unit => valuesIn(unit, ...slashReadings(digits, rules)))
      .map(value => ({...value, isGuess: true}));
  }
  const asTwo = quantity === 'rate' ? likePair(digits) : [];
  // Springs of 1,000 to 2,500 lb/in are sold too, and "1.2k" may be one.
  const isThousands = suffix === 'k' && rules.unit === UNITS.lbPerIn && size >= 1 && size <= 2.5;
  return [
    ...units.flatMap(unit => valuesIn(unit, size, ...asTwo)),
    ...(isThousands ? valuesIn(rules.unit, 1000 * size) : []),
  ];
}

/** Feet and inches, or degrees and minutes. */
function readCompound(text: string, rules: Rules): Value[] {
  const [, whole, suffix = '', rest = ''] = COMPOUND.exec(text) ?? [];
  const [unit] = whole ? unitsSpelled(suffix, rules.quantity) : [];
  const smaller = unit && SUBDIVISIONS.get(unit);
  if (!smaller) return [];
  return readMeasure(rest, {...rules, unit: smaller})
    .filter(part => part.unit === smaller && part.base < unit.factor * (1 - 1e-12))
    .map(part => ({...part, base: Number(whole) * unit.factor + part.base, unit}));
}

const readMeasure = (text: string, rules: Rules) => [
  ...readCompound(text, rules),
  ...readSingle(text, rules),
];

/** A load test, "500 lb / 1.25 in", or two travels, "18 mm / 1 in". */
function readQuotient(text: string, rules: Rules): Value[] {
  const [, top, bottom] = MEASURE_BY_MEASURE.exec(text) ?? [];
  const isRatio = rules.quantity === 'ratio';
  if (!top || !bottom || !(rules.quantity === 'rate' || isRatio)) return [];
  const tops = readMeasure(top, {...rules, quantity: isRatio ? 'length' : 'force'});
  return readMeasure(bottom, {...rules, quantity: 'length', thousands: false}).flatMap(length =>
    tops.flatMap(({base}) => valuesIn(UNITS.none, base / (length.base || NaN))),
  );
}

/** The two numbers of "60/40" or "2:1", and what joins them. */
export function pairOf(text: string, decimalSeparator: string) {
  const [, first = '', joint, second = ''] = PAIR.exec(text) ?? [];
  const rules = {decimalSeparator, thousands: false};
  return {first: readDecimal(first, rules), joint, second: readDecimal(second, rules)};
}

function readPair(text: string, {quantity, decimalSeparator}: Rules): Value[] {
  const {first, joint, second} = pairOf(text, decimalSeparator);
  if (quantity === 'percent') {
    return Math.abs(first + second - 100) < 1e-9 ? valuesIn(UNITS.percent, first) : [];
  }
  if (quantity !== 'ratio' || joint !== ':' || first * second === 0) return [];
  return valuesIn(UNITS.none, ...new Set([first / second, second / first]));
}

function readSigned(text: string, rules: Rules): Value[] {
  const unsigned = text.replace(SIGN, '');
  if (SIGN.test(unsigned)) return [];
  return [
    ...readPair(text, rules),
    ...readQuotient(unsigned, rules),
    ...readMeasure(unsigned, rules),
  ].map(value => (text.startsWith('-') ? {...value, base: 0 - value.base} : value));
}

export function readValues(text: string, context: BoxContext): Value[] {
  const decimals = readSigned(text, {...context, thousands: false});
  const groups = readSigned(text, {...context, thousands: true});
  return decimals.flatMap((decimal, index) => {
    const grouped = groups[index] ?? decimal;
    if (grouped.base === decimal.base) return decimal;
    // Nobody groups the digits before an exponent, and a load test's unit is the box's.
    const isPlain = !/\d ?e[-+]?\d/.test(text);
    const unit = decimal.unit === UNITS.none ? context.unit : decimal.unit;
    const readings = {grouped: grouped.base, decimal: decimal.base};
    const meaning = separatorMeans(readings, isPlain ? unit : UNITS.none, context.usual);
    return {grouped, decimal, either: [decimal, grouped]}[meaning];
  });
}
