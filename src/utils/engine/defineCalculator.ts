import type {Calculator, ResultField} from '../../types/calculator';
import type {Definition, Examples, FieldSpecs, Model} from '../../types/definition';
import type {Field, Inputs, VehicleType} from '../../types/field';
import {adapting} from './adapt';
import {givenValues, resolveForm, toFields} from './form';
import {evaluationOf, outcomeOf} from './outcome';
import type {Engine, Recipe} from './recipe';
import {inputsOf, sectionsOf} from './sections';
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
  const {id, title, summary, group, end, picture, misfit, rows, geometry, help} = recipe;
  const fields = toFields(specs).map(field => ({
    ...field,
    shown: recipe.shown?.[field.key],
    defaultFor: recipe.defaults?.[field.key],
  }));
  const [first, ...others] = Object.entries(recipe.results).map(([key, spec]) => ({...spec, key}));
  if (!first) throw new Error(`${id} has no result`);
  const results = [first, ...others] as const;

  const adaptField = adapting<Field>(recipe.adapt);
  const adaptResult = adapting<ResultField>(recipe.adapt);
  const engine: Engine = {
    recipe,
    fields,
    resolve: inputs => resolveForm(fields, inputs, rows),
    present: ({fields: shown, values}, vehicleType) => ({
      fields: shown.map(field => adaptField(field, values, vehicleType)),
      values,
    }),
    specs: (values, vehicleType) => results.map(it => adaptResult(it, values, vehicleType)),
  };

  function implied(tapped: Inputs, values: Inputs, vehicleType: VehicleType): Inputs {
    const due = (recipe.implies ?? []).filter(
      ({tap, when}) =>
        Object.entries(tap).every(([key, value]) => tapped[key] === value) &&
        (when?.(values, vehicleType) ?? true),
    );
    return Object.assign({}, ...due.map(({sets}) => inputsOf(sets)));
  }

  return {
    id,
    title,
    summary,
    group,
    end,
    picture,
    misfit,
    fields,
    rowSet: rows?.set,
    results,
    graphReadout: recipe.graphReadout ?? [],
    help,
    geometry,
    either: recipe.either ?? [],
    form: (inputs, vehicleType = 'car') => engine.present(engine.resolve(inputs), vehicleType),
    sections: (form, vehicleType) => sectionsOf(engine, form, vehicleType),
    outcome: (inputs, vehicleType = 'car') => outcomeOf(engine, inputs, vehicleType),
    evaluate: inputs => evaluationOf(engine, inputs),
    vary: (inputs, key) => vary(engine, inputs, key),
    examples: (inputs, vehicleType, known) =>
      recipe.examples?.({...inputs, ...givenValues(fields, inputs)}, vehicleType, known) ?? {},
    implied,
    held: values => recipe.held?.(values) ?? [],
    describe: recipe.describe,
  };
}
