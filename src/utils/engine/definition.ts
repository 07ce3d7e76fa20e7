// The words that a definition is written in.
import type {Need, RawResult} from '../../types/calculator';
import type {Refusal} from '../../types/definition';
import type {
  Amount,
  HelpEntry,
  InputValue,
  Issue,
  Message,
  Note,
  VehicleType,
} from '../../types/field';

/** One broken rule, blamed on `key`. `{0}` in the message stands for the first limit. */
export const broken = <const Key extends string>(
  key: Key,
  message: string,
  ...limits: Amount[]
): Refusal<Key, never> => ({isRefusal: true, issues: [{key, message, limits}]});

/** Every rule that is broken, where several may be at once. */
export function allBroken<Key extends string>(
  rules: readonly (Refusal<Key, never> | undefined)[],
): Refusal<Key, never> | undefined {
  const issues = rules.flatMap(rule => rule?.issues ?? []);
  return issues.length > 0 ? {isRefusal: true, issues} : undefined;
}

/** The inputs are valid, but the parts do not go together. `kept` are results that still hold. */
export const cannotAssemble = <ResultKey extends string = never>(
  why?: Message,
  kept?: Readonly<Record<ResultKey, RawResult>>,
): Refusal<never, NoInfer<ResultKey>> => ({isRefusal: true, issues: [], why, kept});

export const isRefusal = (made: unknown): made is Refusal =>
  typeof made === 'object' && made !== null && 'isRefusal' in made;

export const note = <const Key extends string>(
  key: Key,
  message: string,
  ...limits: Amount[]
): Issue<Key> => ({key, message, limits});

/** Adds a one-tap correction to a note. */
export const withFix = <Key extends string, const Sets extends Record<string, InputValue>>(
  plain: Issue<Key>,
  label: string,
  sets: Sets,
): Note<Key | (keyof Sets & string), Sets> => ({...plain, fix: {label, sets}});

export const topic = (meaning: string, formula: string, range: string): HelpEntry => ({
  meaning,
  formula,
  range,
});

/** What a question lacks, in a few words that follow "Needs". */
export const needs = <const Key extends string>(key: Key, what: string): Need<Key> => ({
  key,
  message: `Needs ${what}`,
});

/** For the `when` of an adaptation. */
export const on = (type: VehicleType) => (_: unknown, vehicleType: VehicleType) =>
  vehicleType === type;

/** A rule of thumb, for a note. */
export const roughly = (value: number): Amount => ({value, isRough: true});
