const VULGAR_FRACTIONS: Readonly<Record<string, string>> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅕': '1/5',
  '⅖': '2/5',
  '⅗': '3/5',
  '⅘': '4/5',
  '⅙': '1/6',
  '⅚': '5/6',
  '⅐': '1/7',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
  '⅑': '1/9',
  '⅒': '1/10',
};

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const FULL_WIDTH_SHIFT = 0xfee0;

/** Lower-case text with one spelling for each digit, dash, slash, quote and space. */
export function plainCharacters(text: string): string {
  return (
    text
      .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
      .replace(/[\uff01-\uff5e]/g, wide =>
        String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT),
      )
      // Arabic, Persian and subscript digits: each run of ten starts on a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9\u2080-\u2089]/g, digit => `${digit.charCodeAt(0) % 16}`)
      .replace(/\u066b/g, '.')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u2044\u2215]/g, '/')
      .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${VULGAR_FRACTIONS[fraction]}`)
      // Only a numerator: "10²" must never become 102.
      .replace(
        /[⁰¹²³⁴-⁹]+(?=\/)/g,
        run => ` ${[...run].map(d => SUPERSCRIPTS.indexOf(d)).join('')}`,
      )
      .replace(/[‘’′´`]/g, "'")
      .replace(/[“”„″]|''/g, '"')
      .replace(/[º˚]/g, '°')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
      // "Ø12", "2 and 1/2" and "5/16ths".
      .replace(/^[ø⌀] ?/, '')
      .replace(/(\d) ?(?:and|&|\+) ?(?=\d+\/)/, '$1 ')
      .replace(/(\/\d+)(?:nd|th)s?\b/, '$1')
  );
}
