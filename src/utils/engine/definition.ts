import type {
  CalculatorGroup,
  GraphPreset,
  HelpEntry,
  ResultSpec,
  ResultValue,
} from '../../types/calculator';
import type {Diagram} from '../../types/diagram';
import type {ChoiceSpec, FieldSpec, Inputs, Issue, RowSet} from '../../types/field';
import type {VehicleType} from '../../types/records';

export type FieldSpecs = Readonly<Record<string, FieldSpec>>;

type ValueOf<Spec> =
  Spec extends ChoiceSpec<infer Value>
    ? Value
    : Spec extends {optional: true}
      ? number | ''
      : number;

/** The input map once every field in it has been validated. */
export type Values<Specs> = {readonly [Key in keyof Specs]: ValueOf<Specs[Key]>} & Inputs;

/**
 * Returns a new object, from which the engine removes whatever is undefined or not finite,
 * or undefined if the geometry cannot be assembled.
 */
type Formula<Input, ResultKey extends string> = (
  input: Input,
) => {[Key in ResultKey]?: ResultValue} | undefined;

/** Rules between fields, each reported on the later field, and then the formula. */
interface Plain<Specs, ResultKey extends string> {
  readonly check: (values: Values<Specs>) => readonly Issue[];
  readonly formula: Formula<Values<Specs>, ResultKey>;
}

/** For a costly calculator: one preparation serves a whole sweep of any of the `varying` fields. */
interface Staged<Specs, ResultKey extends string> {
  readonly varying: readonly (keyof Specs)[];
  /** Gives the broken rules, or else the formula. It must not read the `varying` fields. */
  readonly prepare: (values: Values<Specs>) => readonly Issue[] | Formula<Values<Specs>, ResultKey>;
}

export type Definition<Specs extends FieldSpecs, ResultKey extends string> = Description<
  Specs,
  ResultKey
> &
  NoInfer<Plain<Specs, ResultKey> | Staged<Specs, ResultKey>>;

interface Description<Specs extends FieldSpecs, ResultKey extends string> {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly group: CalculatorGroup;
  readonly fields: Specs;
  readonly rowSet?: RowSet;
  /** The first is the headline. */
  readonly results: Readonly<Record<ResultKey, ResultSpec>>;
  readonly notes?: (values: Values<Specs>) => readonly Issue[];
  readonly cautions?: readonly string[];
  readonly graphs: (values: Values<Specs>) => readonly Omit<GraphPreset, 'steps'>[];
  readonly graphReadout?: readonly NoInfer<ResultKey>[];
  readonly startsWith?: Partial<Record<VehicleType, Inputs>>;
  readonly sketch?: (values: Values<Specs>) => Diagram;
  readonly geometry?: {
    readonly controls: readonly {readonly key: keyof Specs & string; readonly step: number}[];
    readonly readout: readonly NoInfer<ResultKey>[];
    readonly draw: (values: Values<Specs>) => Diagram | undefined;
  };
  readonly help: Readonly<Record<NoInfer<'about' | keyof Specs | ResultKey>, HelpEntry>>;
}

export const NO_ISSUES: readonly Issue[] = [];

/** One broken rule. `{0}` in the message stands for `limit`. */
export const broken = (key: string, message: string, ...limits: number[]): readonly Issue[] => [
  {key, message, limits},
];

export const topic = (meaning: string, formula: string, range: string): HelpEntry => ({
  meaning,
  formula,
  range,
});

/** The broken rules if there are any, or else what `make` gives. */
export const unlessBroken = <Made>(issues: readonly Issue[], make: () => Made) =>
  issues.length > 0 ? issues : make();
