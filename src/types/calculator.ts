// What the screens know of any calculator. `definition.ts` is what its author writes.
import type {Diagram, View} from './diagram';
import type {
  Across,
  End,
  Field,
  HelpEntry,
  Inputs,
  InputValue,
  Issue,
  Message,
  Note,
  Offer,
  Usual,
  VehicleType,
} from './field';
import type {RowList, RowSet} from './rows';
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
  /** What its help says in place of the calculator's topic. */
  readonly help?: Partial<HelpEntry>;
  /** It bounds another result, and is shown beside that under this name. */
  readonly bound?: {readonly of: ResultKey; readonly name: string};
  /** It says nothing at these inputs, so only a readout, Solve or a graph shows it. */
  readonly isQuiet?: boolean;
  /** It would mislead at these inputs, so nothing shows it. */
  readonly isHidden?: boolean;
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

/** What a question lacks, and the field that gives it. Without one, its own section does. */
export interface Need<Key extends string = string> {
  readonly key?: Key;
  readonly message: string;
}

/** One of a form's sections, for the present values. */
export interface Section {
  readonly id: string;
  readonly title: string;
  /** Those that are shown, with the cells of its rows. */
  readonly fields: readonly Field[];
  /** Every key that belongs to it, shown or not. */
  readonly keys: readonly string[];
  /** Its rows, by their place in the set. They come before the field at `at`. */
  readonly list?: RowList & {readonly at: number; readonly indexes: readonly number[]};
  /** The one or two results that answer it. Empty for a section that is no question. */
  readonly readout: readonly string[];
  readonly need?: Need;
  /** The values answer it. */
  readonly isAnswered: boolean;
  /** The choices that opening it makes. */
  readonly opens?: Inputs;
}

/** One thing that can be measured in several ways. Each way is a value of the choice `by`. */
export interface Either<Key extends string = string> {
  readonly label: string;
  readonly by: Key;
  readonly ways: readonly {
    readonly value: InputValue;
    readonly key: Key;
    readonly label: string;
    readonly hint?: string;
    readonly across?: Across;
    /** The result that the drawing gives it while another way is chosen. */
    readonly drawnAs?: string;
  }[];
}

/** All that one solve gives. */
export interface Outcome extends Form {
  readonly status: Evaluation['status'];
  readonly issues: readonly Issue[];
  /** Why it cannot be assembled, where that is known. */
  readonly why?: Message;
  /** Every result, as it is presented for these values. */
  readonly specs: readonly ResultField[];
  /** Those that apply. Without a solution, only those that still hold. */
  readonly listed: readonly ResultField[];
  readonly raw: RawResults;
  /** Those of `listed` that have a value and are not withheld. */
  readonly results: Results;
  readonly notes: readonly Note[];
  readonly cautions: readonly string[];
  /** What each way of an either-of would read, by its choice and then by the way. */
  readonly ways: (by: string) => Readonly<Record<string, number | undefined>>;
  /** At least one unless the inputs are invalid. */
  readonly graphs: (question: string) => readonly GraphPreset[];
  /** The form's drawing and the geometry view's. Both are undefined without a solution. */
  readonly draw: () => Diagram | undefined;
  readonly drawGeometry: () => Diagram | undefined;
}

/** A number is rounded to a handy amount of the user's units. A share then moves with its box. */
export type Example<Value = InputValue, Key extends string = string> =
  Value | {readonly of: Key; readonly share: number};

/** Writes values in the user's units. Several share the first one's unit: "52 × 2½ in". */
export type Say<Key extends string = string> = (...keys: Key[]) => string;

type CalculatorGroup =
  'Springs & bars' | 'Frequencies' | 'Anti geometry' | 'Steering' | 'Linkage geometry';

export interface Identity {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly group: CalculatorGroup;
  /** The end that it is always at or, where `axle` says, what follows "Front" in its name. */
  readonly end: End | {readonly part: string};
  /** Its picture in the catalog, where its drawing would say little at that size. */
  readonly picture?: () => View;
  /** What the readout says in place of "Geometry cannot be assembled". */
  readonly misfit?: string;
}

/** Every `inputs` may be partial. A vehicle's type changes wording and examples, never a result. */
export interface Calculator extends Identity {
  readonly fields: readonly Field[];
  readonly rowSet?: RowSet;
  /** Every result that there can be. */
  readonly results: readonly [ResultField, ...ResultField[]];
  /** Results that a graph reads out beside the plotted one. */
  readonly graphReadout: readonly string[];
  /** By key, or by the topic that rows share. The calculator's own is under "about". */
  readonly help: Readonly<Record<string, HelpEntry>>;
  readonly geometry?: GeometryView;
  readonly either: readonly Either[];
  readonly form: (inputs: Inputs, vehicleType?: VehicleType) => Form;
  /** The first is the part itself, and "more" is last, if anything is left for it. */
  readonly sections: (form: Form, vehicleType: VehicleType) => readonly [Section, ...Section[]];
  readonly outcome: (inputs: Inputs, vehicleType?: VehicleType) => Outcome;
  readonly evaluate: (inputs: Inputs) => Evaluation;
  /** Results as a function of one input; undefined where it is invalid or cannot be assembled. */
  readonly vary: (inputs: Inputs, key: string) => (x: number) => Results | undefined;
  /** What fields appear with, where that is not their default. */
  readonly examples: (
    inputs: Inputs,
    vehicleType: VehicleType,
    known: Inputs,
  ) => Readonly<Record<string, Example | undefined>>;
  /** The choices that a tap on this one implies. */
  readonly implied: (tapped: Inputs, values: Inputs, vehicleType: VehicleType) => Inputs;
  /** The inputs that a known or measured number depends on, which no graph or Solve may vary. */
  readonly held: (values: Inputs) => readonly string[];
  /** The part in a few words, with any travel or roll that it is at. */
  readonly describe: (values: Inputs, say: Say) => string;
}
