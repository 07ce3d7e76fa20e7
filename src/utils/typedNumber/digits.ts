export interface DigitRules {
  readonly decimalSeparator: string;
  /** A lone separator before three digits groups thousands, unless it is the device's decimal. */
  readonly thousands: boolean;
}

const MIXED = /^(\d+)(?: ?- ?| )(\d+) ?\/ ?([1-9]\d*)$/;
const DIVISION = /^([^ /]+) ?\/ ?(?!0\d)([^ /]+)$/;
/** "1.1/2" is how some write one and a half. */
const POINTED_MIXED = /^([1-9]\d*)[.,]([1-9]?[13579]) ?\/ ?(2|4|8|16|32|64)$/;
const EXPONENT = /^(.*[\d.,]) ?e([-+]?\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*(?:(?!\1)([.,])\d*)?$/;
/** In lakhs and crores: "2,06,000". */
const INDIAN = /^[1-9]\d?(,)(?:\d\d,)+\d{3}(?:\.\d*)?$/;

/** The digits with their groups removed and a point for a separator. */
function cleanDecimal(text: string, {decimalSeparator, thousands}: DigitRules): string | undefined {
  const group = (GROUPED.exec(text) ?? INDIAN.exec(text))?.[1];
  if (!DECIMAL.test(text)) return group && text.split(group).join('').replace(',', '.');
  const isGroup = group !== undefined && thousands && group !== decimalSeparator;
  return text.replace(/[.,]/, isGroup ? '' : '.');
}

/** An unsigned number with no fraction, or NaN. */
export function readDecimal(text: string, rules: DigitRules, exponent = '0'): number {
  return Number(`${cleanDecimal(text, rules)}e${exponent}`);
}

function readMixed(match: RegExpExecArray | null): number {
  const fraction = Number(match?.[2]) / Number(match?.[3]);
  // "1-5/1" is on its way to "1-5/16", and is never 6.
  return fraction < 1 ? Number(match?.[1]) + fraction : NaN;
}

export const isDivision = (text: string) => DIVISION.test(text);

/** An unsigned decimal, grouped number, division or mixed number with no unit, or NaN. */
export function readDigits(text: string, rules: DigitRules): number {
  const mixed = MIXED.exec(text);
  if (mixed) return readMixed(mixed);

  const [, top, bottom] = DIVISION.exec(text) ?? [];
  if (top && bottom) return readDecimal(top, rules) / (readDecimal(bottom, rules) || NaN);

  const [, mantissa = text, exponent] = EXPONENT.exec(text) ?? [];
  return readDecimal(mantissa, rules, exponent);
}

/** As a tape or a count has them: 5/16, 2/3 or 125/1000. */
const FRACTION = /^(\d+) ?\/ ?([2-9]|10|16|32|64|128|100|1000)$/;
/** "13/4" may have lost the space of "1 3/4". */
const RUN_TOGETHER = [1, 2].map(
  digits => new RegExp(`^(\\d+)([1-9]\\d{${digits - 1}}) ?\\/ ?(2|4|8|16|32|64)$`),
);

export function isFraction(text: string) {
  const [, top, bottom] = FRACTION.exec(text) ?? [];
  return MIXED.test(text) || Number(top) < Number(bottom);
}

/** What a division that is no fraction may mean in a size or a count. */
export function slashReadings(text: string, rules: DigitRules): number[] {
  if (!/\/ ?(?:2|4|8|16|32|64)$/.test(text)) return [];
  const mixed = [POINTED_MIXED, ...RUN_TOGETHER]
    .map(pattern => pattern.exec(text))
    .filter(match => Number(match?.[2]) % 2 === 1)
    .map(readMixed);
  return [readDigits(text, rules), ...mixed].filter(size => !Number.isNaN(size));
}

/** Two whole numbers of a like size, as in "300/400". In a rate they may be two springs. */
export function likePair(text: string): number[] {
  const pair = /^(\d+) ?\/ ?(\d+)$/.exec(text)?.slice(1).map(Number) ?? [];
  const [least, most] = [Math.min(...pair), Math.max(...pair)];
  return least >= 4 && most <= 2.5 * least ? [...new Set(pair)] : [];
}
