// What a calculator's author writes. The fields come first, and every key here is checked against them.
import type {
  Either,
  Example,
  GeometryView,
  Identity,
  Need,
  RawResult,
  RawResults,
  ResultSpec,
  Say,
} from './calculator';
import type {Diagram} from './diagram';
import type {
  ChoiceSpec,
  FieldSpec,
  HelpEntry,
  Inputs,
  Issue,
  Message,
  Note,
  NumberSpec,
  VehicleType,
} from './field';
import type {RowSet} from './rows';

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

type Choices<Specs> = {
  readonly [Key in keyof Specs as Specs[Key] extends ChoiceSpec ? Key : never]?: Values<Specs>[Key];
};

type Rule<Specs, Made> = (values: Unchecked<Specs>, vehicleType: VehicleType) => Made;

/** How a field or a result is presented. None of it changes a number. A new label needs its help. */
export type Adaptation<Key extends string = string> = Partial<
  Pick<
    NumberSpec,
    'hint' | 'usual' | 'standard' | 'optional' | 'negated' | 'across' | 'point' | 'meaning'
  >
> &
  Pick<ResultSpec<Key>, 'missing' | 'isQuiet' | 'isHidden' | 'withheld' | 'measuredAt' | 'offers'> &
  (
    | {readonly label: string; readonly help: Partial<HelpEntry>}
    | {readonly label?: undefined; readonly help?: Partial<HelpEntry>}
  );

/** Each whose `when` holds is laid over the field or the result, in this order. */
export type Adaptations<Specs, ResultKey extends string = never> = {
  readonly [Key in KeyOf<Specs> | ResultKey]?: readonly (Adaptation<KeyOf<Specs>> & {
    readonly when: Rule<Specs, boolean>;
  })[];
};

interface SectionSpec<Specs, ResultKey extends string = string> {
  readonly title: string;
  /** In the order shown. A key belongs to the first section that lists it, and else to More. */
  readonly keys: readonly KeyOf<Specs>[] | Rule<Specs, readonly (KeyOf<Specs> | false)[]>;
  /** The results that answer it. Without any it is no question, and leaves the readout alone. */
  readonly readout?: Rule<Specs, readonly [ResultKey, (ResultKey | false)?]>;
  readonly needs?: Rule<Specs, Need<KeyOf<Specs>> | false>;
  /** Work that names no question opens on the last that it answers: by default, needs nothing. */
  readonly isAnswered?: Rule<Specs, boolean>;
  readonly opens?: Choices<Specs>;
}

export type Sections<Specs, ResultKey extends string> = {
  readonly part: SectionSpec<Specs, ResultKey>;
} & Readonly<Record<string, SectionSpec<Specs, ResultKey>>>;

/** A tap that also makes other choices, unless the user has made them. */
interface Implication<Specs> {
  readonly tap: Choices<Specs>;
  readonly when?: Rule<Specs, boolean>;
  readonly sets: Choices<Specs>;
}

export type Examples<Specs, RowKey extends string = never> = {
  readonly [Key in keyof Specs]?: Specs[Key] extends ChoiceSpec
    ? Values<Specs>[Key]
    : Example<Values<Specs>[Key], KeyOf<Specs>>;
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
  readonly sections: Sections<Specs, ResultKey>;
  readonly either?: readonly (Either<KeyOf<Specs>> & {
    /** What each way would read. One that cannot be worked out is left out. */
    readonly read: (
      values: Values<Specs>,
      model: Solved,
    ) => Readonly<Record<string, number | undefined>>;
  })[];
  readonly implies?: readonly Implication<Specs>[];
  readonly held?: (values: Unchecked<Specs>) => readonly (KeyOf<Specs> | RowKey)[];
  readonly describe: (values: Unchecked<Specs>, say: Say<KeyOf<Specs> | RowKey>) => string;
  /** Has no model where a rule is broken or the parts cannot be assembled. */
  readonly notes?: (
    values: Values<Specs>,
    model: Solved | undefined,
  ) => readonly (
    Note<KeyOf<Specs> | RowKey | ResultKey, Partial<Values<Specs>> & Inputs> | false | undefined
  )[];
  /** What the results do not mean. */
  readonly cautions?: (values: Unchecked<Specs>) => readonly (string | false)[];
  /** Has no model where the parts cannot be assembled. */
  readonly graphs: (
    values: Values<Specs>,
    question: string,
    model: Solved | undefined,
  ) => readonly GraphSpec<KeyOf<Specs> | RowKey, ResultKey>[];
  readonly graphReadout?: readonly ResultKey[];
  readonly draw: (
    values: Values<Specs>,
    model: Solved,
    vehicleType: VehicleType,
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
  /** They are resolved after the field `after`. */
  readonly rows?: {readonly set: RowSet<RowKey>; readonly after: KeyOf<Specs>};
  /** A sweep of one of these fields prepares only once. */
  readonly varying?: readonly Varying[];
  /** Checks the rules between fields, and works out whatever the `varying` ones do not change. */
  readonly prepare?: (
    values: Omit<Values<Specs>, NoInfer<Varying>>,
  ) => Prepared | Refusal<NoInfer<KeyOf<Specs> | RowKey>, NoInfer<ResultKey>>;
  /** The one solve that serves results, notes and drawings. A result applies if it is given. */
  readonly solve: (
    values: Values<Specs>,
    prepared: NoInfer<Prepared>,
  ) => Solved | Refusal<NoInfer<KeyOf<Specs> | RowKey>, NoInfer<ResultKey>>;
  /** One that the model cannot give is of type `never`. */
  readonly results: {
    readonly [Key in ResultKey]: Key extends AnyKeyOf<NoInfer<Solved>['results']>
      ? ResultSpec<NoInfer<KeyOf<Specs> | RowKey>, NoInfer<ResultKey>>
      : never;
  };
  /**
   * What a box appears with where that is not its default: choices too. It sees hidden fields as
   * they were typed, and the vehicle's values. `known` has only what the user or the vehicle gave.
   */
  readonly examples?: (
    values: Unchecked<Specs>,
    vehicleType: VehicleType,
    known: Partial<Unchecked<Specs>>,
  ) => Given & NoInfer<{readonly [Key in Exclude<AnyKeyOf<Given>, KeyOf<Specs> | RowKey>]: never}>;
} & Presentation<Specs, NoInfer<RowKey>, NoInfer<ResultKey>, NoInfer<Solved>>;
