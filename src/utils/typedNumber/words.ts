// The words that builders write around a number, other than its unit.
import type {Across} from '../../types/field';

const ROUGHLY = /^(?:[~≈∼=]|about|around|approx(?:imately|\.)?|ca\.?) ?| ?(?:-?ish|approx\.?)$/g;
const SIGN_FIRST = /^(neg(?:ative|\.)?|minus|pos(?:itive|\.)?|plus) ?(?=[\d.,])/;
const SIGN_LAST = /^([\d.,].*?) ?(neg(?:ative)?|pos(?:itive)?)\.?$/;

const signOf = (word: string) => (word.startsWith('p') ? '+' : '-');

/** Spells with signs and digits what was said in words: "neg 2", "2 and 1/2", "11.5 million". */
export const withoutWords = (text: string) =>
  text
    // With no unit, brackets may be a spreadsheet's minus.
    .replace(/^\((.*[a-z"°%])\)$/, '$1')
    .replace(ROUGHLY, '')
    .replace(SIGN_FIRST, (_, word: string) => signOf(word))
    .replace(SIGN_LAST, (_, number: string, word: string) => signOf(word) + number)
    .replace(/(\d) ?(?:and|&|\+) ?(?=\d+\/)/, '$1 ')
    .replace(/(\/\d+)(?:nd|th)s?\b/, '$1')
    .replace(/per cent/, '%')
    .replace(/(\d.*[a-z#%\d]) (?:split|springs?|rate)$/, '$1')
    .replace(/(\d) ?to ?(?=[\d.,])/, '$1:')
    .replace(/(\d) ?(?:million|mio\.?) ?/, '$1e6 ')
    .replace(/(\d) ?[x×*·⋅] ?10 ?(?:\^|\*\*) ?/, '$1e')
    .trim();

/** Ways across a round part. A box for one of them takes no word for another. */
const ACROSS = [
  {across: 'outside', typed: 'o[./]?d|outside|outer', name: 'an outside diameter'},
  {across: 'inside', typed: 'i[./]?d|inside|inner|bore', name: 'an inside diameter'},
  {across: 'mean', typed: 'mean', name: 'a mean diameter'},
  {across: 'wall', typed: 'wall', name: 'a wall'},
].map(way => ({...way, pattern: new RegExp(`(?:^|[^a-z])(?:${way.typed})(?![a-z])`)}));

const SIZE_WORDS = 'diameter dia thickness thick thk wide long tall wire bar'.split(' ');
const SIZE_WORD = `(?:${[...ACROSS.map(({typed}) => typed), ...SIZE_WORDS].join('|')})(?![a-z])\\.?`;
const BEFORE_SIZE = new RegExp(`^(?:[ø⌀φ]|${SIZE_WORD})[ :=]*`);
const AFTER_SIZE = new RegExp(`([^a-z]|mm)(?: ?(?:[ø⌀φ]|${SIZE_WORD}))+$`);

/** A length without the word for what it measures: "Ø12", ".188 wall", "1.25 OD". */
export const withoutSizeWords = (text: string) =>
  text.replace(BEFORE_SIZE, '').replace(AFTER_SIZE, '$1').trim();

/** More typing could make the last word one of these. */
export const startsAWord = (word: string) =>
  [...SIZE_WORDS, ...'od id wall outside inside million negative positive'.split(' ')].some(whole =>
    whole.startsWith(word),
  );

/** Says so if the text names another way across than the box does, as "2.5 ID" for an outside. */
export function wrongWayAcross(text: string, across: Across | undefined): string | undefined {
  const typed = ACROSS.find(way => way.pattern.test(text));
  const wanted = ACROSS.find(way => way.across === across);
  return typed && wanted && typed !== wanted
    ? `That is ${typed.name}, and this box takes ${wanted.name}. Type it in its own box`
    : undefined;
}
