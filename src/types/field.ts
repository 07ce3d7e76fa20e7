import type {Quantity} from './units';

/** A number in base units, a choice, "" for an empty box, or text that is not a number. */
export type InputValue = number | string;
export type Inputs = Readonly<Record<string, InputValue | undefined>>;

/** In base units: every real part from a kart's to a 20-ton truck's, and no more. */
export type Usual = readonly [low: number, high: number];

/** A kind of number that one calculator works out and another can take. */
export type Offer =
  'springRate' | 'motionRatio' | 'scrubRadius' | 'rollCenter' | 'springRoll' | 'barRoll';

/** A way across a round part. */
export type Across = 'outside' | 'mean' | 'inside' | 'wall';

export type End = 'front' | 'rear';

export type VehicleType = 'car' | 'truck' | 'motorcycle' | 'boat';

/** What a vehicle knows that a field can follow. */
export type VehicleValue =
  | 'wheelbaseMm'
  | 'cgHeightMm'
  | 'massKg'
  | 'frontWeightPct'
  | 'trackFrontMm'
  | 'trackRearMm'
  | 'wheelsOnAxle';

export interface HelpEntry {
  readonly meaning: string;
  readonly formula: string;
  readonly range: string;
}

interface CommonSpec {
  /** The trade's name for it. */
  readonly label: string;
  /** One line under the field: what it means, or how to measure it. */
  readonly hint?: string;
  /** What its help says in place of the calculator's topic. */
  readonly help?: Partial<HelpEntry>;
  /** What it takes from a vehicle. "track" is the track at its `end`, or else at the form's. */
  readonly follows?: Exclude<VehicleValue, `track${string}`> | 'track';
}

export interface Option<Value extends InputValue = InputValue> {
  readonly value: Value;
  readonly label: string;
  /** The only vehicles that can have it. */
  readonly fits?: readonly VehicleType[];
}

export interface Limits {
  readonly quantity: Quantity;
  readonly min: number;
  readonly max: number;
  /** `min` itself is not allowed. */
  readonly aboveMin?: boolean;
  readonly whole?: boolean;
}

export interface NumberSpec extends CommonSpec, Limits {
  readonly kind: 'number';
  /** What a missing key means. It never changes. */
  readonly default: number | '';
  readonly usual: Usual;
  /** Its default is right for nearly everyone, and so is no example. */
  readonly standard?: boolean;
  readonly optional?: boolean;
  readonly presets?: readonly Option<number>[];
  /** It is also quoted upside down, and has a box for each way. These name the two. */
  readonly reciprocal?: readonly [plain: string, inverse: string];
  /** Its box shows it with the other sign. This names the stored number, for graphs and Solve. */
  readonly negated?: string;
  readonly across?: Across;
  /** Its place in a table of points. */
  readonly point?: {readonly row: string; readonly column: string};
  /** What a value above 0, and one below, mean. */
  readonly words?: readonly [above: string, below: string];
  /** Differs wherever the same number would stand for something else. */
  readonly meaning?: string;
  readonly accepts?: Offer;
  /** Inputs that a taken number already allows for, and so are set to 0 with it. */
  readonly includes?: readonly string[];
  /** The end of the vehicle that it is about, where that is not simply the form's. */
  readonly end?: End | 'other';
}

export interface ChoiceSpec<Value extends InputValue = InputValue> extends CommonSpec {
  readonly kind: 'choice';
  readonly default: Value;
  readonly options: readonly Option<Value>[];
}

export type FieldSpec = NumberSpec | ChoiceSpec;

interface Placed<Key extends string> {
  readonly key: Key;
  /** Names its chosen unit. It is the key, except that a column of rows or a table shares one. */
  readonly topic: string;
  /** A hidden field is neither validated nor used, and holds its default. */
  readonly shown?: (values: Inputs) => boolean;
  /** Takes the place of `default` where that depends on other fields. */
  readonly defaultFor?: (values: Inputs) => number;
}

export type NumberField<Key extends string = string> = NumberSpec & Placed<Key>;
export type ChoiceField<Key extends string = string> = ChoiceSpec & Placed<Key>;
export type Field<Key extends string = string> = NumberField<Key> | ChoiceField<Key>;

/** A bare number is of the same kind as the field or result that the message is about. */
export type Amount =
  | number
  | {
      readonly value: number;
      readonly quantity?: Quantity;
      /** A rule of thumb, which is round in any unit. */
      readonly isRough?: boolean;
    };

/** `{0}`, `{1}` and so on stand for `limits`, shown in the user's units. */
export interface Message {
  readonly message: string;
  readonly limits?: readonly Amount[];
}

/** What makes one field invalid. */
export interface Issue<Key extends string = string> extends Message {
  readonly key: Key;
}

/** A one-tap correction. Its label may use its note's `limits`. */
export interface Fix<Key extends string = string, Sets = Inputs> {
  readonly label: string;
  readonly sets: Sets;
  /** The keys of `sets`, through which the compiler checks them. */
  readonly keys?: readonly Key[];
}

/** A likely slip or an impossible part, at a field or a result. It never blocks a result. */
export interface Note<Key extends string = string, Sets = Inputs> extends Issue<Key> {
  readonly fix?: Fix<Key, Sets>;
}

/** A field or a result, as far as choosing its unit or its help goes. */
export interface Measured {
  readonly key: string;
  readonly topic?: string;
  readonly label: string;
  readonly quantity?: Quantity;
  readonly help?: Partial<HelpEntry>;
}
