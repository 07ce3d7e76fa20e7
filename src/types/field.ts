import type {Quantity, Unit} from './units';

/** A number in base units, a choice, "" for an empty box, or text that is not a number. */
export type InputValue = number | string;
export type Inputs = Readonly<Record<string, InputValue | undefined>>;

interface CommonSpec {
  readonly label: string;
  /** One line under the field on how to measure it. */
  readonly hint?: string;
  /** A heading above the field. */
  readonly heading?: string;
  /** Sees the fields listed before this one. A hidden field is neither validated nor used. */
  readonly shown?: (earlier: Inputs) => boolean;
  /** The field waits behind the "More" row. */
  readonly more?: boolean | ((values: Inputs) => boolean);
  /** The field means something only in a vehicle's configuration. */
  readonly vehicleOnly?: boolean;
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
  readonly default: number | '' | ((earlier: Inputs) => number);
  readonly optional?: boolean;
  readonly presets?: readonly Option<number>[];
  /** Names 1 ÷ the value, which is then shown under the box. */
  readonly reciprocal?: string;
}

export interface ChoiceSpec<Value extends InputValue = InputValue> extends CommonSpec {
  readonly kind: 'choice';
  readonly default: Value;
  readonly options: readonly Option<Value>[];
}

export type FieldSpec = NumberSpec | ChoiceSpec;

interface Named {
  readonly key: string;
  /** Names the field's help and its chosen unit. It is the key, except that rows share one. */
  readonly topic: string;
}

export type NumberField = NumberSpec & Named;
export type ChoiceField = ChoiceSpec & Named;
export type Field = NumberField | ChoiceField;

/** A repeated group of fields, whose number is itself a field. */
export interface RowSet {
  readonly countKey: string;
  /** What one row is, as in "Leaf 3". */
  readonly noun: string;
  readonly hint: string;
  readonly columnLabels: readonly string[];
  /** The rows follow this field in the form. */
  readonly after: string;
  readonly shown: (values: Inputs) => boolean;
  /** The fields of every row that there can be. */
  readonly rows: readonly (readonly Field[])[];
}

/** A message about one field. `{0}` and `{1}` stand for `limits`, shown in the field's unit. */
export interface Issue {
  readonly key: string;
  readonly message: string;
  readonly limits?: readonly number[];
}

/** What a form shows of one field. */
export interface FieldState {
  readonly field: Field;
  readonly value: InputValue;
  readonly unit: Unit;
  readonly error?: string;
  /** The error is only that typing is not done, so it waits until the box loses focus. */
  readonly isUnfinished?: boolean;
  readonly note?: string;
  /** The vehicle's value for this field, where it has one. */
  readonly supplied?: InputValue;
  readonly isOverridden?: boolean;
}

/** A field or a result, as far as choosing its unit goes. */
export interface Measured {
  readonly key: string;
  readonly topic?: string;
  readonly label: string;
  readonly quantity?: Quantity;
}

export interface FieldActions {
  /** A keystroke. Results follow once typing pauses. */
  readonly type: (key: string, value: InputValue) => void;
  /** A tap. Results follow at once. Undefined hands the field back to its vehicle. */
  readonly choose: (key: string, value: InputValue | undefined) => void;
  readonly pickUnit: (item: Measured) => void;
  readonly help?: (topic: string) => void;
}
