// A definition as the engine runs it, once the compiler has checked its keys.
import type {
  Example,
  Form,
  GeometryView,
  HelpEntry,
  Identity,
  RawResults,
  ResultField,
  ResultSpec,
} from '../../types/calculator';
import type {Adaptation, GraphSpec, Refusal} from '../../types/definition';
import type {Diagram} from '../../types/diagram';
import type {End, Field, Fix, Inputs, Note} from '../../types/field';
import type {VehicleType} from '../../types/records';
import type {Rows, RowSet} from '../../types/rows';

export interface Solved {
  readonly isRefusal?: undefined;
  readonly results: RawResults;
  /** The model vouches that every result that it gives has a value, so none needs looking at. */
  readonly isComplete?: boolean;
}

type ByKey<Item> = Readonly<Record<string, Item | undefined>>;
// As methods, these take a definition's functions, which see the same values under narrower types.
type Rule<Made> = {rule(values: Inputs): Made}['rule'];
type Adapt<Made> = {rule(values: Inputs, vehicleType: VehicleType | undefined): Made}['rule'];

export interface Recipe extends Identity {
  readonly rows?: {readonly set: Rows; readonly after: string; readonly shown: Rule<boolean>};
  readonly shown?: ByKey<Rule<boolean>>;
  readonly defaults?: ByKey<Rule<number>>;
  readonly adapt?: ByKey<Adapt<Adaptation | undefined>>;
  readonly varying?: readonly string[];
  readonly results: Readonly<Record<string, ResultSpec>>;
  readonly graphReadout?: readonly string[];
  readonly geometry?: GeometryView & {draw(values: Inputs, model: Solved): Diagram};
  readonly help: Readonly<Record<string, HelpEntry>>;
  end?(values: Inputs): End | undefined;
  examples?(values: Inputs, vehicleType: VehicleType | undefined, known: Inputs): ByKey<Example>;
  restate?(values: Inputs, model: Solved): Fix | undefined;
  prepare(values: Inputs): unknown;
  solve(values: Inputs, prepared: unknown): Solved | Refusal;
  notes?(values: Inputs, model: Solved | undefined): readonly (Note | false | undefined)[];
  cautions?(values: Inputs): readonly (string | false)[];
  graphs(values: Inputs, model: Solved | undefined): readonly GraphSpec[];
  draw(values: Inputs, model: Solved, vehicleType: VehicleType | undefined): Diagram;
}

export interface Adapter {
  readonly form: (form: Form, vehicleType: VehicleType | undefined) => Form;
  readonly result: (result: ResultField, ...given: Parameters<Adapt<unknown>>) => ResultField;
}

export interface Engine {
  readonly recipe: Recipe;
  readonly fields: readonly Field[];
  readonly rowSet?: RowSet;
  readonly results: readonly ResultField[];
  readonly resolve: (inputs: Inputs) => Form;
  readonly adapt: Adapter;
}
