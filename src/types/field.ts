import type {Quantity, Unit} from './units';

/** A number in base units, a choice, "" for an empty box, or text that is not a number. */
export type InputValue = number | string;
export type Inputs = Readonly<Record<string, InputValue | undefined>>;

/** In base units: every real part from a kart's to a 20-ton truck's, and no more. */
export type Usual = readonly [low: number, high: number];

/** A kind of number that one calculator works out and another can take. */
export type Offer = 'springRate' | 'motionRatio' | 'scrubRadius' | 'springRoll' | 'barRoll';

export type End = 'front' | 'rear';

/** What a vehicle knows that a field can follow. */
export type VehicleValue =
  | 'wheelbaseMm'
  | 'cgHeightMm'
  | 'massKg'
  | 'frontWeightPct'
  | 'trackFrontMm'
  | 'trackRearMm'
  | 'wheelsOnAxle';

interface CommonSpec {
  /** The trade's name for it. */
  readonly label: string;
  /** One line under the field: what it means, or how to measure it. */
  readonly hint?: string;
  /** A heading above the field. */
  readonly heading?: string;
  /** The field waits behind a row of this title, such as "More". */
  readonly fold?: string;
  /** The field means something only in a vehicle's configuration. */
  readonly vehicleOnly?: boolean;
  /** What it takes from a vehicle. "track" is the track at the calculator's `end`. */
  readonly follows?: Exclude<VehicleValue, `track${string}`> | 'track';
}

export interface Option<Value extends InputValue = InputValue> {
  readonly value: Value;
  readonly label: string;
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
  /** It is a ratio that is also quoted upside down. This names 1 ÷ the value, shown under the box. */
  readonly reciprocal?: string;
  readonly accepts?: Offer;
  readonly includes?: readonly string[];
  /** The end of the vehicle that it is about, where that is not the calculator's. */
  readonly end?: End;
}

export interface ChoiceSpec<Value extends InputValue = InputValue> extends CommonSpec {
  readonly kind: 'choice';
  readonly default: Value;
  readonly options: readonly Option<Value>[];
}

export type FieldSpec = NumberSpec | ChoiceSpec;

interface Placed<Key extends string> {
  readonly key: Key;
  /** Names the field's help and its chosen unit. It is the key, except that rows share one. */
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
export type Amount = number | {readonly value: number; readonly quantity: Quantity};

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

/** Where a value comes from. An example stands in for something that only the user can know. */
export type Origin = 'typed' | 'vehicle' | 'example' | 'standard';

/** What a form shows of one field. */
export interface FieldState {
  readonly field: Field;
  readonly value: InputValue;
  readonly unit: Unit;
  readonly error?: string;
  /** The error is only that typing is not done, so it waits until the box loses focus. */
  readonly isUnfinished?: boolean;
  readonly note?: string;
  /** What the error or the note offers to put right, with finished labels. */
  readonly fixes?: readonly Fix[];
  readonly origin?: Origin;
  /** It is being typed in, so its note is brought into sight. */
  readonly isFocused?: boolean;
  /** The vehicle's value for this field, where it has one. */
  readonly supplied?: InputValue;
  /** Another calculator has a value for it. */
  readonly canBorrow?: boolean;
}

/** A field or a result, as far as choosing its unit goes. */
export interface Measured {
  readonly key: string;
  readonly topic?: string;
  readonly label: string;
  readonly quantity?: Quantity;
}

export interface FieldActions {
  /** Results follow once typing pauses. More may follow a single character; a paste is whole. */
  readonly type: (key: string, value: InputValue, isOneCharacter?: boolean) => void;
  /** A tap. Results follow at once. Undefined hands the field back to its vehicle. */
  readonly choose: (key: string, value: InputValue | undefined) => void;
  /** A tap that replaces what was typed, such as a correction. */
  readonly fix: (sets: Inputs) => void;
  readonly pickUnit: (item: Measured) => void;
  readonly help?: (topic: string) => void;
  /** The user vouches for an example as it stands. */
  readonly accept?: (key: string) => void;
  readonly borrow?: (field: NumberField) => void;
}
