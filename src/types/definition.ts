// What a calculator's author writes. The fields come first, and every key here is checked against them.
import type {
  Example,
  GeometryView,
  HelpEntry,
  Identity,
  RawResult,
  RawResults,
  ResultSpec,
} from './calculator';
import type {Diagram} from './diagram';
import type {
  ChoiceSpec,
  End,
  FieldSpec,
  Fix,
  Inputs,
  Issue,
  Message,
  Note,
  NumberSpec,
} from './field';
import type {VehicleType} from './records';
import type {Rows} from './rows';

export type FieldSpecs = Readonly<Record<string, FieldSpec>>;

type KeyOf<Specs> = keyof Specs & string;

/** The keys of any member of a union. */
type AnyKeyOf<Union> = Union extends unknown ? keyof Union : never;

/** The inputs once every field has been validated. A hidden field holds its default. */
export type Values<Specs> = {
  readonly [Key in keyof Specs]: Specs[Key] extends ChoiceSpec<infer Value>
    ? Value
    : Specs[Key] extends {optional: true}
      ? number | ''
      : number;
};

/** The inputs before that, when any box may be empty or hold text. */
export type Unchecked<Specs> = {
  readonly [Key in keyof Specs]: Specs[Key] extends ChoiceSpec<infer Value>
    ? Value
    : number | string;
};

/** Stands in for a solution. With no issues, the inputs are valid but cannot be assembled. */
export interface Refusal<Key extends string = string, ResultKey extends string = string> {
  readonly isRefusal: true;
  readonly issues: readonly Issue<Key>[];
  readonly why?: Message;
  /** Results that hold even so, and their keys for the compiler to check. */
  readonly kept?: RawResults;
  readonly keptKeys?: readonly ResultKey[];
}

/** When each field is shown. One that is not listed always is. */
export type Shown<Specs> = {readonly [Key in keyof Specs]?: (values: Unchecked<Specs>) => boolean};

/** How a field or a result is presented for the present values. None of it changes a number. */
export interface Adaptation<Key extends string = string>
  extends
    Partial<
      Pick<
        NumberSpec,
        | 'label'
        | 'hint'
        | 'heading'
        | 'fold'
        | 'vehicleOnly'
        | 'usual'
        | 'standard'
        | 'accepts'
        | 'end'
      >
    >,
    Pick<ResultSpec<Key>, 'missing' | 'pinned' | 'withheld' | 'measuredAt' | 'solveBy' | 'offers'> {
  /** A choice's options, where only some make sense. */
  readonly options?: ChoiceSpec['options'];
  /** Inputs that a number from another calculator already allows for, and so are set to 0 with it. */
  readonly includes?: readonly Key[];
}

export type Adaptations<Specs, ResultKey extends string = never> = {
  readonly [Key in KeyOf<Specs> | ResultKey]?: (
    values: Unchecked<Specs>,
    vehicleType: VehicleType | undefined,
  ) => Adaptation<KeyOf<Specs>> | undefined;
};

export type Examples<Specs, RowKey extends string = never> = {
  readonly [Key in keyof Specs]?: Specs[Key] extends ChoiceSpec
    ? Values<Specs>[Key]
    : Example<Values<Specs>[Key]>;
} & {readonly [Key in RowKey]?: Example};

export interface GraphSpec<Key extends string = string, ResultKey extends string = string> {
  readonly label: string;
  readonly result: ResultKey;
  readonly variable: Key;
  readonly min: number;
  readonly max: number;
}

export type Model<ResultKey extends string> = {
  readonly results: {readonly [Key in ResultKey]?: RawResult};
};

/** What follows from the fields, the results and the model, and gives the compiler nothing to infer. */
interface Presentation<Specs, RowKey extends string, ResultKey extends string, Solved> {
  readonly shown?: Shown<Specs>;
  /** Defaults that depend on other fields. */
  readonly defaults?: {readonly [Key in keyof Specs]?: (values: Unchecked<Specs>) => number};
  readonly adapt?: Adaptations<Specs, ResultKey>;
  /** The end of the vehicle that is meant, where it is known. It picks the track to follow. */
  readonly end?: (values: Unchecked<Specs>) => End | undefined;
  /** Has no model where a rule is broken or the parts cannot be assembled. */
  readonly notes?: (
    values: Values<Specs>,
    model: Solved | undefined,
  ) => readonly (
    Note<KeyOf<Specs> | RowKey | ResultKey, Partial<Values<Specs>> & Inputs> | false | undefined
  )[];
  /** Lets Solve change an input that a result was `measuredAt`. Its label says what is restated. */
  readonly restate?: (
    values: Values<Specs>,
    model: Solved,
  ) => Fix<string, Partial<Values<Specs>>> | undefined;
  /** What the results do not mean. */
  readonly cautions?: (values: Unchecked<Specs>) => readonly (string | false)[];
  /** Has no model where the parts cannot be assembled. */
  readonly graphs: (
    values: Values<Specs>,
    model: Solved | undefined,
  ) => readonly GraphSpec<KeyOf<Specs>, ResultKey>[];
  readonly graphReadout?: readonly ResultKey[];
  readonly draw: (
    values: Values<Specs>,
    model: Solved,
    vehicleType: VehicleType | undefined,
  ) => Diagram<KeyOf<Specs> | RowKey | ResultKey>;
  readonly geometry?: GeometryView<KeyOf<Specs>, ResultKey> & {
    readonly draw: (values: Values<Specs>, model: Solved) => Diagram<KeyOf<Specs> | ResultKey>;
  };
  readonly help: Readonly<Record<'about' | KeyOf<Specs> | ResultKey, HelpEntry>>;
}

/**
 * The rest infers from `prepare` and `solve`, so write them first. In a definition that has a
 * spread, they need their parameters' types written out.
 */
export type Definition<
  Specs,
  RowKey extends string,
  ResultKey extends string,
  Varying extends KeyOf<Specs>,
  Prepared,
  Solved extends Model<ResultKey>,
  Given,
> = Identity & {
  readonly rows?: {
    readonly set: Rows<RowKey>;
    readonly after: KeyOf<Specs>;
    readonly shown: (values: Unchecked<Specs>) => boolean;
  };
  /** A sweep of one of these fields prepares only once. */
  readonly varying?: readonly Varying[];
  /** Checks the rules between fields, and works out whatever the `varying` ones do not change. */
  readonly prepare: (
    values: Omit<Values<Specs>, NoInfer<Varying>>,
  ) => Prepared | Refusal<NoInfer<KeyOf<Specs> | RowKey>, NoInfer<ResultKey>>;
  /** The one solve that serves results, notes and drawings. A result applies if it is given. */
  readonly solve: (
    values: Values<Specs>,
    prepared: NoInfer<Prepared>,
  ) => Solved | Refusal<NoInfer<KeyOf<Specs> | RowKey>, NoInfer<ResultKey>>;
  /** The first is the headline. One that the model cannot give is of type `never`. */
  readonly results: {
    readonly [Key in ResultKey]: Key extends AnyKeyOf<NoInfer<Solved>['results']>
      ? ResultSpec<NoInfer<KeyOf<Specs> | RowKey>, NoInfer<ResultKey>>
      : never;
  };
  /**
   * What a new form starts on where that is not the default: choices too. It sees hidden fields as
   * they were typed, and the vehicle's values. `known` has only what the user or the vehicle gave. It
   * is asked again whenever a choice is made.
   */
  readonly examples?: (
    values: Unchecked<Specs>,
    vehicleType: VehicleType | undefined,
    known: Partial<Unchecked<Specs>>,
  ) => Given & NoInfer<{readonly [Key in Exclude<AnyKeyOf<Given>, KeyOf<Specs> | RowKey>]: never}>;
} & Presentation<Specs, NoInfer<RowKey>, NoInfer<ResultKey>, NoInfer<Solved>>;
