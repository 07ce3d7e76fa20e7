/** Arabic, Persian, Devanagari and Bengali digits, which normalization leaves as they are. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

/** The first two scripts' zeros are on a multiple of 16, and the last two's are 6 past one. */
function digitOf(character: string): string {
  const code = character.charCodeAt(0);
  return String((code < 0x900 ? code : code - 6) % 16);
}

/** Marks what normalization would run together or lose: "2½" is not 21/2, nor "10²" 102. */
const keptApart = (text: string) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $& ')
    .replace(/[⁺⁻]?[⁰¹²³⁴-⁹]+([/⁄∕])?|⅟/g, (run, slash) => (slash || run === '⅟' ? ' ' : '^') + run)
    .replace(/(\d)([₀-₉])/g, '$1_$2')
    .replace(/[º˚]/g, '°')
    .replace(/´/g, "'");

/** Lower-case text with one spelling for each digit, separator, dash, slash, quote and space. */
export function plainCharacters(text: string, decimalSeparator: string): string {
  return (
    keptApart(text.replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''))
      .normalize('NFKC')
      .replace(OTHER_DIGITS, digitOf)
      // Arabic has a mark for decimals and one for thousands, so neither is ever in doubt.
      .replace(/\u066b/g, decimalSeparator)
      .replace(/\u066c/g, ' ')
      .replace(/\u066a/g, '%')
      .replace(/[\u060c、]/g, ',')
      .replace(/。/g, '.')
      .replace(/[\u2010-\u2015\u2212ー]/g, '-')
      .replace(/[\u2044\u2215÷]/g, '/')
      .replace(/[‘’′`]/g, "'")
      .replace(/[“”„]|''/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}
