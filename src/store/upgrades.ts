// Each table's steps from version 1 to the present one. They run in memory as a record is read.
import type {Upgrade} from './recordRules';

/** One step for each version before the present one. */
type Steps = readonly Upgrade[] & {length: 0};

export const vehicleUpgrades: Steps = [];
export const configurationUpgrades: Steps = [];
export const draftUpgrades: Steps = [];
export const sweepUpgrades: Steps = [];
export const settingsUpgrades: Steps = [];
