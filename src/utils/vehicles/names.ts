import type {Calculator} from '../../types/calculator';
import type {End, VehicleType} from '../../types/field';

const MAX_NAME_LENGTH = 60;

/** Counted in code points, so that an emoji or a rare Han character is not two. */
const charactersOf = (name: string) => [...name.trim()];

/** Why this cannot be a name, if it cannot. */
export function nameProblem(name: string): string | undefined {
  if (!/[^\s\u200b-\u200f\u2060]/.test(name)) return 'Enter a name';
  const length = charactersOf(name).length;
  return length > MAX_NAME_LENGTH
    ? `A name can have ${MAX_NAME_LENGTH} characters at most. This has ${length}`
    : undefined;
}

/** The name if it is free, or else its first free numbering: "Front 2", "Front 3". */
export function freeName(name: string, taken: ReadonlySet<string>): string {
  // "Front 2" is a numbering only if there is a "Front". "Bar 22" may be a size.
  const unnumbered = name.replace(/ \d+$/, '');
  const stem = charactersOf(taken.has(unnumbered) ? unnumbered : name);
  let candidate = name;
  for (let number = 2; taken.has(candidate); number++) {
    const suffix = ` ${number}`;
    candidate = stem.slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return candidate;
}

export const END_NAMES = {front: 'Front', rear: 'Rear'} as const;

export const END_OPTIONS = (['front', 'rear'] as const).map(value => ({
  value,
  label: END_NAMES[value],
}));

/** Its part can be at either end of such a vehicle. A trailer has only its axle. */
export const asksEnd = ({end}: Calculator, type: VehicleType) =>
  typeof end === 'object' && type !== 'boat';

/** The end that needs no asking. */
export const soleEnd = ({end}: Calculator, type: VehicleType) =>
  typeof end === 'object' && type === 'boat' ? 'rear' : undefined;

/** What a new configuration is called: "Front springs". */
export function firstName(
  {title, end: where}: Calculator,
  end: End | undefined,
  type: VehicleType,
) {
  return typeof where === 'object' && end && type !== 'boat'
    ? `${END_NAMES[end]} ${where.part}`
    : title;
}

/** "Rear shock" becomes "Front shock". A name that says no end has no twin. */
export function nameAtEnd(name: string, end: End): string | undefined {
  const word = /\b(?:front|rear)\b/i;
  const swapped = name.replace(word, was => (/^[FR]/.test(was) ? END_NAMES[end] : end));
  return word.test(name) && !nameProblem(swapped) ? swapped : undefined;
}
