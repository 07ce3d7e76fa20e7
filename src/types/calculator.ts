// What the screens know of any calculator. `definition.ts` is what its author writes.
import type {Diagram} from './diagram';
import type {
  End,
  Field,
  Fix,
  Inputs,
  InputValue,
  Issue,
  Message,
  Note,
  Offer,
  Usual,
  VehicleValue,
} from './field';
import type {VehicleType} from './records';
import type {RowSet} from './rows';
import type {Quantity} from './units';

export type ResultValue = number | 'atInfinity';
export type Results = Readonly<Record<string, ResultValue | undefined>>;

/** As a formula gives it. Undefined does not apply to these inputs; null applies, but has no value. */
export type RawResult = ResultValue | null | undefined;
export type RawResults = Readonly<Record<string, RawResult>>;

export type Evaluation =
  | {readonly status: 'ok'; readonly results: Results}
  | {readonly status: 'invalid'; readonly issues: readonly Issue[]}
  | {readonly status: 'cannotAssemble'};

export interface ResultSpec<Key extends string = string, ResultKey extends string = string> {
  readonly label: string;
  readonly quantity: Quantity;
  /** For reading a target that is typed for it. */
  readonly usual: Usual;
  /** The heading that it is listed under. */
  readonly group?: string;
  /** Its zero is only a datum, so a percentage change would mean nothing. */
  readonly signed?: boolean;
  /** The words for "atInfinity". */
  readonly infinity?: string;
  /** Why it can be null. */
  readonly missing?: string;
  /** A word for its value, shown beside it. */
  readonly word?: (value: number) => string;
  /** It is in the readout until the user unpins it. */
  readonly pinned?: boolean;
  /** It bounds another result, and is also shown beside that: under its `name`, or as a range. */
  readonly bound?: {readonly of: ResultKey; readonly name?: string};
  /** A result that shares its graph. */
  readonly plotWith?: ResultKey;
  /** The inputs that Solve tries first. */
  readonly solveBy?: readonly Key[];
  readonly offers?: Offer;
  /** The screens show this reason in place of the number, which could mislead. */
  readonly withheld?: string;
  /** It rests on a measurement, and holds only at the present values of these inputs. */
  readonly measuredAt?: readonly Key[];
}

export interface ResultField extends ResultSpec {
  readonly key: string;
}

export interface SweepRange {
  readonly variable: string;
  readonly min: number;
  readonly max: number;
  readonly steps: number;
}

export interface SweepPoint {
  readonly x: number;
  readonly results: Results;
}

export interface Graph extends SweepRange {
  readonly result: string;
}

export interface GraphPreset extends Graph {
  readonly label: string;
}

export interface HelpEntry {
  readonly meaning: string;
  readonly formula: string;
  readonly range: string;
}

export interface GeometryView<Key extends string = string, ResultKey extends string = string> {
  /** The fields that move the linkage, with how far one tap moves each. */
  readonly controls: readonly {readonly key: Key; readonly step: number}[];
  readonly readout: readonly ResultKey[];
}

/** The fields that the current choices show, and a value for every field. */
export interface Form {
  readonly fields: readonly Field[];
  readonly values: Inputs;
}

/** All that one solve gives. */
export interface Outcome extends Form {
  readonly status: Evaluation['status'];
  readonly issues: readonly Issue[];
  /** Why it cannot be assembled, where that is known. */
  readonly why?: Message;
  /** The results that apply, in the definition's order. Without a solution, only those that still hold. */
  readonly listed: readonly ResultField[];
  readonly raw: RawResults;
  /** Those of `listed` that have a value and are not withheld. */
  readonly results: Results;
  readonly notes: readonly Note[];
  readonly cautions: readonly string[];
  /** At least one unless the inputs are invalid. */
  readonly graphs: () => readonly GraphPreset[];
  /** Describes the same part without the measurements that hold only where it stands now. */
  readonly restated: () => Fix | undefined;
  /** The form's drawing and the geometry view's. Both are undefined without a solution. */
  readonly draw: () => Diagram | undefined;
  readonly drawGeometry: () => Diagram | undefined;
}

/** A number is rounded to a handy amount of the user's units, unless it is `exact`. */
export type Example<Value = InputValue> = Value | {readonly exact: number};

type CalculatorGroup =
  'Anti geometry' | 'Springs & bars' | 'Frequencies' | 'Steering' | 'Linkage geometry';

export interface Identity {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly group: CalculatorGroup;
}

/** Every `inputs` may be partial. A vehicle's type changes wording and examples, never a result. */
export interface Calculator extends Identity {
  readonly fields: readonly Field[];
  readonly rowSet?: RowSet;
  /** Every result that there can be. The first is the headline. */
  readonly results: readonly [ResultField, ...ResultField[]];
  /** Results that a graph reads out beside the plotted one. */
  readonly graphReadout: readonly string[];
  /** By topic, with the calculator's own under "about". */
  readonly help: Readonly<Record<string, HelpEntry>>;
  readonly geometry?: GeometryView;
  readonly form: (inputs: Inputs, vehicleType?: VehicleType) => Form;
  readonly outcome: (inputs: Inputs, vehicleType?: VehicleType) => Outcome;
  readonly evaluate: (inputs: Inputs) => Evaluation;
  /** Results as a function of one input; undefined where it is invalid or cannot be assembled. */
  readonly vary: (inputs: Inputs, key: string) => (x: number) => Results | undefined;
  /** The end of the vehicle that these inputs describe, where they say. */
  readonly end: (inputs: Inputs) => End | undefined;
  /** What each field that follows a vehicle takes from it. */
  readonly follows: (inputs: Inputs) => Readonly<Record<string, VehicleValue>>;
  /** What fields start on, where that is not their default. */
  readonly examples: (
    inputs: Inputs,
    vehicleType: VehicleType | undefined,
    known: Inputs,
  ) => Readonly<Record<string, Example | undefined>>;
}
