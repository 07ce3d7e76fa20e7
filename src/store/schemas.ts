// Version 1 of the stored records. Unknown properties are kept as they are.
import * as v from 'valibot';
import type {Configuration, Draft, StoredSettings, SweepSetting, Vehicle} from '../types/records';
import {isCalculatorId} from '../utils/calculators';
import {VEHICLE_TYPES} from '../utils/vehicles/vehicle';

export const FORMAT_VERSION = 1;

export interface RecordRules<Item> {
  readonly isValid: (record: unknown) => record is Item;
  /** Written by a later release: it is neither shown nor changed. */
  readonly isForeign: (record: unknown) => boolean;
}

const current = {id: v.string(), version: v.literal(FORMAT_VERSION)};
const later = v.object({version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION))});

function rules<Item>(
  schema: v.GenericSchema<Item>,
  foreign: v.GenericSchema = later,
): RecordRules<Item> {
  return {
    isValid: (record): record is Item => v.is(schema, record),
    isForeign: record => v.is(foreign, record),
  };
}

const finite = v.pipe(v.number(), v.finite());
const measurement = v.optional(finite);
const timestamp = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
const stamped = {...current, name: v.string(), createdAt: timestamp, updatedAt: timestamp};

// One pass with no copy: thousands of these are read at launch.
const inputs = v.custom<Configuration['inputs']>(
  map =>
    typeof map === 'object' &&
    map !== null &&
    !Array.isArray(map) &&
    Object.values(map).every(value => Number.isFinite(value) || typeof value === 'string'),
);

export const vehicleRules = rules<Vehicle>(
  v.object({
    ...stamped,
    type: v.picklist(VEHICLE_TYPES.map(({value}) => value)),
    wheelbaseMm: measurement,
    trackFrontMm: measurement,
    trackRearMm: measurement,
    massKg: measurement,
    frontWeightPct: measurement,
    cgHeightMm: measurement,
  }),
);

export const configurationRules = rules<Configuration>(
  v.object({
    ...stamped,
    vehicleId: v.string(),
    calculator: v.pipe(v.string(), v.check(isCalculatorId)),
    inputs,
    fallbacks: inputs,
  }),
  v.union([
    later,
    v.object({
      calculator: v.pipe(
        v.string(),
        v.check(id => !isCalculatorId(id)),
      ),
    }),
  ]),
);

export const draftRules = rules<Draft>(v.object({...current, inputs}));

export const sweepRules = rules<SweepSetting>(
  v.object({
    ...current,
    result: v.string(),
    variable: v.string(),
    min: finite,
    max: finite,
    steps: finite,
  }),
);

export const settingsRules = rules<StoredSettings>(
  v.object({
    ...current,
    unitSystem: v.optional(v.picklist(['metric', 'english'])),
    decimals: v.optional(v.picklist([0, 1, 2, 3, 4])),
    theme: v.optional(v.picklist(['system', 'light', 'dark'])),
    units: v.optional(v.record(v.string(), v.string())),
  }),
);
