import type {Diagram} from './diagram';
import type {Field, Inputs, Issue, RowSet} from './field';
import type {VehicleType} from './records';
import type {Quantity} from './units';

export type ResultValue = number | 'atInfinity';
export type Results = Readonly<Record<string, ResultValue | undefined>>;

export type Evaluation =
  | {readonly status: 'ok'; readonly results: Results}
  | {readonly status: 'invalid'; readonly issues: readonly Issue[]}
  | {readonly status: 'cannotAssemble'};

export interface ResultSpec {
  readonly label: string;
  readonly quantity: Quantity;
  readonly shown?: (values: Inputs) => boolean;
  /** Its zero is only a datum, so a percentage change would mean nothing. */
  readonly signed?: boolean;
  /** The words for "atInfinity". */
  readonly infinity?: string;
  /** Why it can be left out. */
  readonly missing?: string;
  /** It bounds the headline result, and is shown beside it. */
  readonly bound?: 'low' | 'high';
  /** The key of a result that shares its graph. */
  readonly plotWith?: string;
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

interface GeometryView {
  /** The fields that move the linkage, with how far one tap moves each. */
  readonly controls: readonly {readonly key: string; readonly step: number}[];
  readonly readout: readonly string[];
  readonly draw: (inputs: Inputs) => Diagram | undefined;
}

/** The fields that the current choices show, and a value for every field. */
export interface Form {
  readonly fields: readonly Field[];
  readonly values: Inputs;
}

export type CalculatorGroup =
  'Anti geometry' | 'Springs & bars' | 'Frequencies' | 'Steering' | 'Linkage geometry';

/** What the screens know of any calculator. Every `inputs` may be partial. */
export interface Calculator {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly group: CalculatorGroup;
  readonly fields: readonly Field[];
  readonly rowSet?: RowSet;
  /** The first is the headline. */
  readonly results: readonly [ResultField, ...ResultField[]];
  readonly cautions: readonly string[];
  /** Results that a graph reads out beside the plotted one. */
  readonly graphReadout: readonly string[];
  /** By topic, with the calculator's own under "about". */
  readonly help: Readonly<Record<string, HelpEntry>>;
  readonly startsWith: Partial<Record<VehicleType, Inputs>>;
  readonly geometry?: GeometryView;
  readonly sketch?: (inputs: Inputs) => Diagram | undefined;
  readonly form: (inputs: Inputs) => Form;
  readonly evaluate: (inputs: Inputs) => Evaluation;
  /** Results as a function of one input; undefined where it is invalid or cannot be assembled. */
  readonly vary: (inputs: Inputs, key: string) => (x: number) => Results | undefined;
  /** Likely slips, which never block a result. */
  readonly notes: (inputs: Inputs) => readonly Issue[];
  /** At least one when the inputs are valid. */
  readonly graphs: (inputs: Inputs) => readonly GraphPreset[];
}
