import type {Inputs} from './field';
import type {UnitSystem} from './units';

export type VehicleType = 'car' | 'truck' | 'motorcycle' | 'boat';
type ThemeChoice = 'system' | 'light' | 'dark';

export type MeasurementKey =
  'wheelbaseMm' | 'trackFrontMm' | 'trackRearMm' | 'massKg' | 'frontWeightPct' | 'cgHeightMm';

export type Measurements = {readonly [Key in MeasurementKey]?: number};

interface Stamped {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface Vehicle extends Stamped, Measurements {
  readonly type: VehicleType;
}

/** A form's state: what the user typed, chose or accepted, over what the form started on. */
export interface Entries {
  readonly inputs: Inputs;
  readonly examples: Inputs;
}

export interface Configuration extends Stamped {
  readonly vehicleId: string;
  readonly calculator: string;
  /** Its own values. A key that is missing here follows the vehicle. */
  readonly inputs: Inputs;
  /** What each following key was when saved. It serves while the vehicle has no such value. */
  readonly fallbacks: Inputs;
}

/** Unsaved inputs, under a configuration's id or, for a Quick calc, "quick:<calculator>". */
export interface Draft {
  readonly id: string;
  readonly inputs: Inputs;
}

/** Under its configuration's id. */
export interface SweepSetting {
  readonly id: string;
  readonly result: string;
  readonly variable: string;
  readonly min: number;
  readonly max: number;
  readonly steps: number;
}

export interface Settings {
  readonly unitSystem: UnitSystem;
  readonly decimals: number;
  readonly theme: ThemeChoice;
  /** Unit symbols chosen for single fields and results, by "<calculator>.<topic>". */
  readonly units: Readonly<Record<string, string>>;
}

/** Only what the user has chosen; the rest follows the device. */
export interface StoredSettings extends Partial<Settings> {
  readonly id: string;
}

export type Records<Item> = Readonly<Record<string, Item>>;
