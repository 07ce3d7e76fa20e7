// Each table's steps from version 1 to the present one. They run in memory as a record is read.
import * as v from 'valibot';
import type {Configuration} from '../types/records';
import {entriesTo3} from './entriesTo3';
import type {Upgrade} from './recordRules';

/** One step for each version before the present one. */
type Steps = readonly [toVersion2: Upgrade, toVersion3: Upgrade];

export type ConfigurationLookup = (id: string) => Configuration | undefined;

const unchanged: Upgrade = record => record;

/** Version 1 had no track in Rates and frequency, so none must appear that nobody measured. */
const NO_TRACK = {trackMm: ''};

const withFallbackTrack = v.object({
  inputs: v.object({axle: v.optional(v.unknown())}),
  fallbacks: v.looseObject({trackMm: v.number()}),
});

/** Every value counts as typed, and the fallback for a track is now that of its own end. */
const configurationTo2: Upgrade = record => {
  if (!v.is(withFallbackTrack, record)) {
    return {...record, examples: record.calculator === 'springFrequency' ? NO_TRACK : {}};
  }
  const {trackMm, ...others} = record.fallbacks;
  const end = record.inputs.axle === 'rear' ? 'trackRearMm' : 'trackFrontMm';
  // It served the other end too, where a draft may rest on it. There it is only an example.
  return {...record, examples: {trackMm}, fallbacks: {...others, [end]: trackMm}};
};

export const configurationUpgrades: Steps = [
  configurationTo2,
  record => entriesTo3(record, record.calculator, true),
];

/** A draft does not name its calculator, and starts from its configuration's examples. */
export const draftUpgrades = (configurationOf: ConfigurationLookup): Steps => [
  record => ({
    ...record,
    examples:
      record.id === 'quick:springFrequency'
        ? NO_TRACK
        : (configurationOf(String(record.id))?.examples ?? {}),
  }),
  record => {
    const id = String(record.id);
    const saved = configurationOf(id);
    const calculator = saved?.calculator ?? id.replace('quick:', '');
    const upgraded = entriesTo3(record, calculator, saved !== undefined);
    if (!Array.isArray(record.earlier)) return upgraded;
    return {...upgraded, earlier: record.earlier.map(set => entriesTo3(set, calculator, false))};
  },
];

export const vehicleUpgrades: Steps = [unchanged, unchanged];
export const sweepUpgrades: Steps = [
  unchanged,
  record => (record.variable === 'sprungMassKg' ? {...record, variable: 'massKg'} : record),
];
export const settingsUpgrades: Steps = [unchanged, unchanged];
