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

/** A form's state. */
export interface Entries {
  /** What the user typed, chose or accepted. A key that is missing here can follow the vehicle. */
  readonly inputs: Inputs;
  /** What the form started on, standard values and starting choices too. */
  readonly examples: Inputs;
}

export interface Setup extends Entries {
  /** The last of each vehicle's value that it followed, by the vehicle's name for that value. */
  readonly fallbacks: Inputs;
}

export interface Configuration extends Stamped, Setup {
  readonly vehicleId: string;
  readonly calculator: string;
}

/** Unsaved entries, under a configuration's id or, for a Quick calc, "quick:<calculator>". */
export interface Draft extends Entries {
  readonly id: string;
  /** What a Quick calc held before these. */
  readonly earlier?: readonly Entries[];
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
  /** Results that the user pinned to the readout or took off it, by "<calculator>.<result>". */
  readonly pins: Readonly<Record<string, boolean>>;
}

/** Only what the user has chosen; the rest follows the device. */
export interface StoredSettings extends Partial<Settings> {
  readonly id: string;
}

export type Records<Item> = Readonly<Record<string, Item>>;
