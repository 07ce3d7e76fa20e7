import type {Calculator} from '../../types/calculator';
import type {Definition, Examples, FieldSpecs, Model} from '../../types/definition';
import type {Inputs, VehicleValue} from '../../types/field';
import {adapter} from './adapt';
import {givenValues, resolveForm, toFields} from './form';
import {evaluationOf, outcomeOf} from './outcome';
import type {Recipe} from './recipe';
import {vary} from './vary';

/** Gives the compiler every key and choice value to check, and the screens a calculator like any other. */
export function defineCalculator<
  Specs extends FieldSpecs,
  ResultKey extends string,
  Prepared,
  Solved extends Model<ResultKey>,
  const Given extends Examples<Specs, RowKey>,
  RowKey extends string = never,
  Varying extends keyof Specs & string = never,
>(
  fields: Specs,
  definition: Definition<Specs, RowKey, ResultKey, Varying, Prepared, Solved, Given>,
): Calculator;
export function defineCalculator(specs: FieldSpecs, recipe: Recipe): Calculator {
  const {id, title, summary, group, rows, geometry, help} = recipe;
  const fields = toFields(specs).map(field => ({
    ...field,
    shown: recipe.shown?.[field.key],
    defaultFor: recipe.defaults?.[field.key],
  }));
  const rowSet = rows && {...rows.set, after: rows.after, shown: rows.shown};
  const [headline, ...others] = Object.entries(recipe.results).map(([key, spec]) => ({
    ...spec,
    key,
  }));
  if (!headline) throw new Error(`${id} has no result`);
  const results = [headline, ...others] as const;

  const resolve = (inputs: Inputs) => resolveForm(fields, inputs, rowSet);
  const engine = {recipe, fields, rowSet, results, resolve, adapt: adapter(recipe.adapt)};
  const end = (inputs: Inputs) => recipe.end?.(resolve(inputs).values);

  function follows(inputs: Inputs) {
    const track = ({front: 'trackFrontMm', rear: 'trackRearMm', none: undefined} as const)[
      end(inputs) ?? 'none'
    ];
    const followed: Record<string, VehicleValue> = {};
    for (const field of fields) {
      const value = field.follows === 'track' ? track : field.follows;
      if (value) followed[field.key] = value;
    }
    return followed;
  }

  return {
    id,
    title,
    summary,
    group,
    fields,
    rowSet,
    results,
    graphReadout: recipe.graphReadout ?? [],
    help,
    geometry,
    form: (inputs, vehicleType) => engine.adapt.form(resolve(inputs), vehicleType),
    outcome: (inputs, vehicleType) => outcomeOf(engine, inputs, vehicleType),
    evaluate: inputs => evaluationOf(engine, inputs),
    vary: (inputs, key) => vary(engine, inputs, key),
    end,
    follows,
    examples: (inputs, vehicleType, known) =>
      recipe.examples?.({...inputs, ...givenValues(fields, inputs)}, vehicleType, known) ?? {},
  };
}
