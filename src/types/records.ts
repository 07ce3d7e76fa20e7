import type {Inputs, InputValue, VehicleType} from './field';
import type {UnitSystem} from './units';

type ThemeChoice = 'system' | 'light' | 'dark';

type MeasurementKey =
  'wheelbaseMm' | 'trackFrontMm' | 'trackRearMm' | 'massKg' | 'frontWeightPct' | 'cgHeightMm';

type Measurements = {readonly [Key in MeasurementKey]?: number};

interface Stamped {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface Vehicle extends Stamped, Measurements {
  readonly type: VehicleType;
  /** A trailer's. Without it there is one. */
  readonly axles?: number;
}

/** A result of another saved configuration, as it was last seen. */
export interface Source {
  readonly id: string;
  readonly result: string;
  readonly name: string;
  readonly value: number;
  readonly isExample: boolean;
}

/** A form's state. Each map is by a field's key. */
export interface Entries {
  /** What the user typed, chose or accepted. It overrides whatever the box follows. */
  readonly inputs: Inputs;
  /** What each box appeared with, standard values and starting choices too. */
  readonly examples: Inputs;
  /** Inputs that nobody typed there: worked out from an example, or carried from another box. */
  readonly marks?: Records<'example' | 'carried'>;
  /** What a number meant when it was the user's, while its box is hidden or means something else. */
  readonly meanings?: Records<string>;
  /** Examples that are a share of another box. */
  readonly shares?: Records<{readonly of: string; readonly share: number}>;
  readonly sources?: Records<Source>;
  /** The count that is not in use: that of the rows, or that of the box which stands for them. */
  readonly otherCount?: InputValue;
  /** The section that the readout answers. Without one, it is the last that the values answer. */
  readonly question?: string;
  /** A Quick calc's. */
  readonly vehicleType?: VehicleType;
}

export interface Configuration extends Stamped, Entries {
  readonly vehicleId: string;
  readonly calculator: string;
  /** The last of each vehicle's value that it followed, by the vehicle's name for that value. */
  readonly fallbacks: Inputs;
}

/** Unsaved entries, under a configuration's id or, for a Quick calc, "quick:<calculator>". */
export interface Draft extends Entries {
  readonly id: string;
  /** The opening of a Quick calc that typed these, and may write over them. */
  readonly visit?: string;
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
  /** The question that it was drawn for. */
  readonly question?: string;
}

export interface Settings {
  readonly unitSystem: UnitSystem;
  readonly decimals: number;
  readonly theme: ThemeChoice;
  /** What a Quick calc is for. */
  readonly vehicleType: VehicleType;
  /** Unit symbols chosen for single fields and results, by "<calculator>.<topic>". */
  readonly units: Readonly<Record<string, string>>;
  /** Results that the user pinned to the readout, by "<calculator>.<result>". */
  readonly pins: Readonly<Record<string, boolean>>;
}

/** Only what the user has chosen; the rest follows the device. */
export interface StoredSettings extends Partial<Settings> {
  readonly id: string;
}

export type Records<Item> = Readonly<Record<string, Item>>;
