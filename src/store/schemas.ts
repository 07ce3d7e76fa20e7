// The present shape of the stored records. Unknown properties are kept as they are.
import * as v from 'valibot';
import type {Configuration, Draft, StoredSettings, SweepSetting, Vehicle} from '../types/records';
import {isCalculatorId} from '../utils/calculators/ids';
import {VEHICLE_TYPES} from '../utils/vehicles/vehicle';
import {recordRules} from './recordRules';
import type {ConfigurationLookup} from './upgrades';
import {
  configurationUpgrades,
  draftUpgrades,
  settingsUpgrades,
  sweepUpgrades,
  vehicleUpgrades,
} from './upgrades';

const finite = v.pipe(v.number(), v.finite());
const measurement = v.optional(finite);
const timestamp = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
const stamped = {id: v.string(), name: v.string(), createdAt: timestamp, updatedAt: timestamp};

// One pass with no copy: thousands of these are read at launch.
const inputs = v.custom<Configuration['inputs']>(
  map =>
    typeof map === 'object' &&
    map !== null &&
    !Array.isArray(map) &&
    Object.values(map).every(value => Number.isFinite(value) || typeof value === 'string'),
);

const vehicleType = v.picklist(VEHICLE_TYPES.map(({value}) => value));
const byKey = <Item>(item: v.GenericSchema<Item>) => v.optional(v.record(v.string(), item));

const entries = {
  inputs,
  examples: inputs,
  marks: byKey(v.picklist(['example', 'carried'])),
  meanings: byKey(v.string()),
  shares: byKey(v.object({of: v.string(), share: finite})),
  sources: byKey(
    v.object({
      id: v.string(),
      result: v.string(),
      name: v.string(),
      value: finite,
      isExample: v.boolean(),
    }),
  ),
  otherCount: v.optional(v.union([finite, v.string()])),
  question: v.optional(v.string()),
  vehicleType: v.optional(vehicleType),
};

export const vehicleRules = recordRules<Vehicle>(
  v.object({
    ...stamped,
    type: vehicleType,
    axles: v.optional(v.picklist([1, 2, 3])),
    wheelbaseMm: measurement,
    trackFrontMm: measurement,
    trackRearMm: measurement,
    massKg: measurement,
    frontWeightPct: measurement,
    cgHeightMm: measurement,
  }),
  vehicleUpgrades,
);

export const configurationRules = recordRules<Configuration>(
  v.object({
    ...stamped,
    vehicleId: v.string(),
    calculator: v.pipe(v.string(), v.check(isCalculatorId)),
    ...entries,
    fallbacks: inputs,
  }),
  configurationUpgrades,
  v.object({
    calculator: v.pipe(
      v.string(),
      v.check(id => !isCalculatorId(id)),
    ),
  }),
);

export const draftRules = (configurationOf: ConfigurationLookup) =>
  recordRules<Draft>(
    v.object({
      id: v.string(),
      ...entries,
      visit: v.optional(v.string()),
      earlier: v.optional(v.array(v.object(entries))),
    }),
    draftUpgrades(configurationOf),
  );

export const sweepRules = recordRules<SweepSetting>(
  v.object({
    id: v.string(),
    result: v.string(),
    variable: v.string(),
    min: finite,
    max: finite,
    steps: finite,
    question: v.optional(v.string()),
  }),
  sweepUpgrades,
);

export const settingsRules = recordRules<StoredSettings>(
  v.object({
    id: v.string(),
    unitSystem: v.optional(v.picklist(['metric', 'english'])),
    decimals: v.optional(v.picklist([0, 1, 2, 3, 4])),
    theme: v.optional(v.picklist(['system', 'light', 'dark'])),
    vehicleType: v.optional(vehicleType),
    units: byKey(v.string()),
    pins: byKey(v.boolean()),
  }),
  settingsUpgrades,
);
