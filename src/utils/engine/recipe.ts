// A definition as the engine runs it, once the compiler has checked its keys.
import type {
  Either,
  Example,
  Form,
  GeometryView,
  Identity,
  Need,
  RawResults,
  ResultField,
  ResultSpec,
  Say,
} from '../../types/calculator';
import type {Adaptation, GraphSpec, Refusal} from '../../types/definition';
import type {Diagram} from '../../types/diagram';
import type {Field, HelpEntry, Inputs, Note, VehicleType} from '../../types/field';
import type {RowSet} from '../../types/rows';

export interface Solved {
  readonly isRefusal?: undefined;
  readonly results: RawResults;
}

type ByKey<Item> = Readonly<Record<string, Item | undefined>>;
// As methods, these take a definition's functions, which see the same values under narrower types.
type Plain<Made> = {rule(values: Inputs): Made}['rule'];
type Rule<Made> = {rule(values: Inputs, vehicleType: VehicleType): Made}['rule'];

export interface SectionRecipe {
  readonly title: string;
  readonly keys: readonly string[] | Rule<readonly (string | false)[]>;
  readonly readout?: Rule<readonly (string | false | undefined)[]>;
  readonly needs?: Rule<Need | false>;
  readonly isAnswered?: Rule<boolean>;
  readonly opens?: object;
}

export interface Recipe extends Identity {
  readonly rows?: {readonly set: RowSet; readonly after: string};
  readonly shown?: ByKey<Plain<boolean>>;
  readonly defaults?: ByKey<Plain<number>>;
  readonly adapt?: ByKey<readonly (Adaptation & {readonly when: Rule<boolean>})[]>;
  readonly sections: {readonly part: SectionRecipe} & Readonly<Record<string, SectionRecipe>>;
  readonly either?: readonly (Either & {read(values: Inputs, model: Solved): ByKey<number>})[];
  readonly implies?: readonly {
    readonly tap: object;
    readonly when?: Rule<boolean>;
    readonly sets: object;
  }[];
  readonly varying?: readonly string[];
  readonly results: Readonly<Record<string, ResultSpec>>;
  readonly graphReadout?: readonly string[];
  readonly geometry?: GeometryView & {draw(values: Inputs, model: Solved): Diagram};
  readonly help: Readonly<Record<string, HelpEntry>>;
  held?(values: Inputs): readonly string[];
  describe(values: Inputs, say: Say): string;
  examples?(values: Inputs, vehicleType: VehicleType, known: Inputs): ByKey<Example>;
  prepare?(values: Inputs): unknown;
  solve(values: Inputs, prepared: unknown): Solved | Refusal;
  notes?(values: Inputs, model: Solved | undefined): readonly (Note | false | undefined)[];
  cautions?(values: Inputs): readonly (string | false)[];
  graphs(values: Inputs, question: string, model: Solved | undefined): readonly GraphSpec[];
  draw(values: Inputs, model: Solved, vehicleType: VehicleType): Diagram;
}

export interface Engine {
  readonly recipe: Recipe;
  readonly fields: readonly Field[];
  readonly resolve: (inputs: Inputs) => Form;
  /** The form and the results, as they are presented for its values. */
  readonly present: (form: Form, vehicleType: VehicleType) => Form;
  readonly specs: (values: Inputs, vehicleType: VehicleType) => readonly ResultField[];
}
