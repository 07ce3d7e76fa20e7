// The earlier form of a definition, for the calculators that have yet to be converted.
import type {
  Calculator,
  GraphPreset,
  HelpEntry,
  Identity,
  ResultValue,
} from '../../../types/calculator';
import type {FieldSpecs as Specs, Refusal} from '../../../types/definition';
import type {Diagram} from '../../../types/diagram';
import type {ChoiceSpec, Inputs, Issue} from '../../../types/field';
import type {RowSet} from '../../../types/rows';
import type {Quantity} from '../../../types/units';
import {defineCalculator as define} from '../defineCalculator';
import {cannotAssemble} from '../definition';
import type {Recipe} from '../recipe';
import type {FieldSpec} from './fields';

export interface ResultSpec {
  readonly label: string;
  readonly quantity: Quantity;
  readonly shown?: (values: Inputs) => boolean;
  readonly signed?: boolean;
  readonly infinity?: string;
  readonly missing?: string;
  readonly bound?: 'low' | 'high';
  readonly plotWith?: string;
}

type ValueOf<Spec> = Spec extends {kind: 'choice'; options: ChoiceSpec<infer Value>['options']}
  ? Value
  : Spec extends {optional: true}
    ? number | ''
    : number;
type Values<Fields> = {readonly [Key in keyof Fields]: ValueOf<Fields[Key]>} & Inputs;
type Formula<Input> = (input: Input) => object | undefined;

interface Definition<Fields, Input> extends Identity {
  readonly fields: Fields;
  readonly rowSet?: RowSet;
  readonly results: Readonly<Record<string, ResultSpec>>;
  readonly varying?: readonly string[];
  readonly cautions?: readonly string[];
  readonly graphReadout?: readonly string[];
  readonly startsWith?: Readonly<Record<string, Inputs>>;
  readonly help: Readonly<Record<string, HelpEntry>>;
  readonly geometry?: NonNullable<Calculator['geometry']> & {
    draw(values: Input): Diagram | undefined;
  };
  check?(values: Input): readonly Issue[];
  formula?(values: Input): object | undefined;
  prepare?(values: Input): readonly Issue[] | Formula<Input>;
  notes?(values: Input): readonly Issue[];
  graphs(values: Input): readonly Omit<GraphPreset, 'steps'>[];
  sketch?(values: Input): Diagram;
}

export const NO_ISSUES: readonly Issue[] = [];
export const broken = (key: string, message: string, ...limits: number[]): readonly Issue[] => [
  {key, message, limits},
];
export const unlessBroken = <Made>(issues: readonly Issue[], make: () => Made) =>
  issues.length > 0 ? issues : make();

const FOLLOWED = ['wheelbaseMm', 'cgHeightMm', 'massKg', 'frontWeightPct', 'wheelsOnAxle'];
const call = (use: unknown, ...args: unknown[]) =>
  typeof use === 'function' ? Reflect.apply(use, undefined, args) : undefined;

export function defineCalculator<Fields extends Readonly<Record<string, FieldSpec>>>(
  definition: Definition<Fields, Values<Fields>>,
): Calculator;
export function defineCalculator(old: Definition<Record<string, FieldSpec>, never>): Calculator {
  return call(convert, old);
}

function convert(old: Definition<Record<string, FieldSpec>, Inputs>): Calculator {
  const each = <Item, Made>(
    map: Readonly<Record<string, Item>>,
    make: (item: Item, key: string) => Made,
  ) => Object.fromEntries(Object.entries(map).map(([key, item]) => [key, make(item, key)]));
  const specs: Specs = call(
    Object,
    each(old.fields, (spec, key) => ({
      ...spec,
      default: call(spec.default, {}) ?? spec.default,
      fold: spec.more === true ? 'More' : undefined,
      follows: key === 'trackMm' ? 'track' : FOLLOWED.includes(key) ? key : undefined,
    })),
  );
  const [headline = ''] = Object.keys(old.results);
  const recipe: Recipe = {
    ...old,
    rows: old.rowSet && {...old.rowSet, set: old.rowSet},
    shown: each(old.fields, spec => spec.shown),
    defaults: each(old.fields, spec =>
      typeof spec.default === 'function' ? spec.default : undefined,
    ),
    end: values => (values.axle === 'rear' ? 'rear' : 'front'),
    examples: (_, type) => old.startsWith?.[type ?? ''] ?? {},
    results: each(old.results, ({bound, ...spec}) => ({
      ...spec,
      usual: [-1e9, 1e9] as const,
      bound: bound && {of: headline, name: bound === 'high' ? 'Upper bound' : undefined},
    })),
    prepare(values) {
      const made =
        old.prepare?.(values) ?? unlessBroken(old.check?.(values) ?? [], () => old.formula);
      return Array.isArray(made) ? ({isRefusal: true, issues: made} satisfies Refusal) : made;
    },
    solve(values, formula) {
      const results: Record<string, ResultValue> | undefined = call(formula, values);
      return results ? {results} : cannotAssemble();
    },
    notes: (values, model) => (model && old.notes?.(values)) ?? [],
    cautions: () => old.cautions ?? [],
    draw: old.sketch,
    geometry: call(Object, old.geometry).draw && call(Object, old.geometry),
  };
  return call(define, specs, recipe);
}
