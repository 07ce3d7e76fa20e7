export interface DigitRules {
  readonly decimalSeparator: string;
  /** Values in the thousands are usual in the unit being typed. */
  readonly thousands: boolean;
}

const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?([1-9]\d*)$/;
const EXPONENT = /^(.*[\d.,]) ?e([-+]?\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*(?:(?!\1)([.,])\d*)?$/;

function readFraction([, whole, top, bottom]: RegExpExecArray): number | undefined {
  const fraction = Number(top) / Number(bottom);
  if (whole === undefined) return fraction;
  // "1-5/1" is on its way to "1-5/16", and is never 6.
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

/** The digits with their groups removed and a point for a separator. */
function cleanDecimal(text: string, {decimalSeparator, thousands}: DigitRules): string | undefined {
  const group = GROUPED.exec(text)?.[1];
  if (!DECIMAL.test(text)) return group && text.split(group).join('').replace(',', '.');
  // A lone separator before three digits could be either kind.
  const isGroup = group !== undefined && thousands && group !== decimalSeparator;
  return text.replace(/[.,]/, isGroup ? '' : '.');
}

/** Reads an unsigned decimal, grouped number, fraction or mixed number, with no unit. */
export function readDigits(text: string, rules: DigitRules): number | undefined {
  const fraction = FRACTION.exec(text);
  if (fraction) return readFraction(fraction);

  const [, mantissa = text, exponent] = EXPONENT.exec(text) ?? [];
  const decimal = cleanDecimal(mantissa, exponent ? {...rules, thousands: false} : rules);
  return decimal === undefined ? undefined : Number(`${decimal}e${exponent ?? 0}`);
}
