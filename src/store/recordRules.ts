import * as v from 'valibot';

export type Stored = Readonly<Record<string, unknown>>;

/** Takes a record to the next version's shape. What it is given has not been checked. */
export type Upgrade = (record: Stored) => Stored;

export interface RecordRules<Item> {
  /** What this release writes. */
  readonly version: number;
  /** The record in the present shape, if it is a whole one of this or an earlier version. */
  readonly load: (stored: unknown) => Item | undefined;
  /** Written by a later release: it is neither shown nor changed. */
  readonly isForeign: (stored: unknown) => boolean;
}

const isVersioned = (stored: unknown): stored is Stored & {readonly version: number} =>
  typeof stored === 'object' &&
  stored !== null &&
  'version' in stored &&
  Number.isInteger(stored.version) &&
  Number(stored.version) >= 1;

/** The first of `upgrades` leads from version 1 to 2, the next to 3, and so on. */
export function recordRules<Item>(
  schema: v.GenericSchema<Item>,
  upgrades: readonly Upgrade[],
  foreign: v.GenericSchema = v.never(),
): RecordRules<Item> {
  const version = upgrades.length + 1;
  return {
    version,
    load(stored) {
      if (!isVersioned(stored) || stored.version > version) return undefined;
      const record: unknown = upgrades
        .slice(stored.version - 1)
        .reduce<Stored>((older, upgrade) => upgrade(older), stored);
      return v.is(schema, record) ? record : undefined;
    },
    isForeign: stored => (isVersioned(stored) && stored.version > version) || v.is(foreign, stored),
  };
}
