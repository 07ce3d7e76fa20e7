import {QUANTITIES} from '../units/units';
import {isDivision, readDigits} from './digits';
import {startsAUnit, unitsSpelled} from './spellings';
import type {BoxContext} from './values';
import {pairOf, readValues, split} from './values';
import {startsAWord} from './words';

export interface Refusal {
  /** "unfinished" is the start of something valid. Its message is for when typing stops. */
  readonly outcome: 'unfinished' | 'rejected';
  readonly message: string;
  /** What rejected text may mean, in base units and from the least, to offer as taps. */
  readonly readings?: readonly number[];
}

export const rejected = (message: string): Refusal => ({outcome: 'rejected', message});
const unfinished = (message: string): Refusal => ({outcome: 'unfinished', message});

export const ambiguous = (readings: readonly number[]): Refusal => ({
  ...rejected(
    readings.length > 1
      ? `This can be read ${readings.length > 2 ? 'three' : 'two'} ways. Choose one, or type one number`
      : 'This is a division, and not a fraction. Choose its answer, or type one number',
  ),
  readings: [...readings].sort((a, b) => a - b),
});

/** Endings that finish any unfinished digits: "5/", "1-3", "1-5/1", "1,234,5", "2,06,". */
const ENDINGS = ['1', '2', '6', '0', '00', '000', '1/2', '/9999999', '9999999'];
/** And those that finish a load test: "500 lb/2". */
const TRAVEL_ENDINGS = ['1 in', ' in', 'n'];
const POWER_BEGUN = /^[-+]?[1-9][\d.,]* ?[x×*·⋅] ?(?:10?\*?)?$/;

function wrongSplit(first: number, second: number): Refusal {
  const message = 'Two shares must add to 100, as in 60/40';
  if (first + second < 100) return unfinished(message);
  // Two axle weights, or one of them and the total.
  const readings = [first + second, second].map(whole => (100 * first) / whole);
  return {...rejected(message), readings: readings.filter(share => share < 100)};
}

function wrongUnit(suffix: string, {quantity}: BoxContext): Refusal {
  const symbols = QUANTITIES[quantity].offered.map(({symbol}) => symbol).join(', ');
  const isBegun =
    startsAUnit(suffix, quantity) || startsAWord(suffix.replace(/^.*[ "°]|\./g, '') || suffix);
  return (isBegun ? unfinished : rejected)(
    symbols
      ? `“${suffix}” is not a unit for this box. Use ${symbols}`
      : `“${suffix}” does not belong here. Type the number alone`,
  );
}

/** What is wrong with a number that is followed by something other than a unit. */
function wrongSuffix(suffix: string, context: BoxContext): Refusal {
  const [, unit = '', rest = ''] = /^([^\d]+?) ?(\d.*)$/.exec(suffix) ?? [];
  const isCompound = unitsSpelled(unit, context.quantity).length > 0;
  if (isCompound && /^(?:'|f)/.test(unit) && context.quantity !== 'angle') {
    const inches = split(rest).suffix;
    return inches && unitsSpelled(inches, 'length').length === 0
      ? wrongUnit(inches, context)
      : rejected('Feet take up to 12 inches after them, as in 8 ft 6 in');
  }
  if (isCompound && context.quantity === 'angle') {
    const isBegun = /[a-z]$/.test(rest) && startsAUnit(split(rest).suffix, 'angle');
    return (isBegun ? unfinished : rejected)("Whole degrees take up to 60 minutes, as in 1°30'");
  }
  return wrongUnit(suffix, context);
}

/** Why text that has no reading has none. */
export function refusalOf(text: string, context: BoxContext): Refusal {
  if (text === '') return unfinished('Enter a number');
  const {first, joint, second} = pairOf(text.replace(/[.,]$/, ''), context.decimalSeparator);
  if (context.quantity === 'percent' && joint !== '-' && first + second > 0) {
    return wrongSplit(first, second);
  }
  const endings = /[a-z#"] ?(?:\/|per)/.test(text) ? [...ENDINGS, ...TRAVEL_ENDINGS] : ENDINGS;
  const isBegun =
    POWER_BEGUN.test(text) ||
    (context.quantity === 'percent' && /^[\d.,]+ ?%? ?[/:] ?$/.test(text)) ||
    endings.some(ending => readValues(text + ending, context).length > 0);
  const {digits, suffix} = split(text);
  if (isBegun && !startsAUnit(suffix || '?', context.quantity)) {
    return unfinished(
      /\d[ -]+\d+ ?\/ ?\d/.test(text)
        ? 'The fraction after a whole number must be less than 1'
        : 'This number is unfinished',
    );
  }
  if (/\/ ?0+(?![\d.,])/.test(text)) return rejected('A fraction cannot have 0 underneath');
  if (/\d ?: ?\d/.test(text)) {
    return rejected('A ratio with “:” can be read two ways. Type one number');
  }
  if (suffix && readValues(digits, context).length > 0) return wrongSuffix(suffix, context);
  if (readDigits(digits, {...context, thousands: false}) > 0 && isDivision(digits)) {
    return rejected('This is two numbers, and not a fraction. Type one');
  }
  if (/[.,][^/]*[.,]/.test(digits)) {
    return rejected('Too many separators. Use one decimal point, and groups of three');
  }
  return rejected(`Not a number. Type it like 12${context.decimalSeparator}5 or 1-5/16`);
}
