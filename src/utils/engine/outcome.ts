import type {
  Evaluation,
  Form,
  GraphPreset,
  Outcome,
  RawResults,
  Results,
  ResultValue,
} from '../../types/calculator';
import type {GraphSpec, Refusal} from '../../types/definition';
import type {Inputs, VehicleType} from '../../types/field';
import {isRefusal} from './definition';
import {fieldIssues} from './form';
import type {Engine, Recipe, Solved} from './recipe';
import {DEFAULT_STEPS} from './sweep';

const hasValue = (raw: unknown): raw is ResultValue => Number.isFinite(raw) || raw === 'atInfinity';

// One native pass settles the usual case.
const isAllFinite = (raw: RawResults): raw is Results => Object.values(raw).every(Number.isFinite);

/** Leaves out what has no value, and every overflow and division by zero. */
export function finiteOnly(raw: RawResults): Results {
  if (isAllFinite(raw)) return raw;
  const results: Record<string, ResultValue> = {};
  for (const key in raw) {
    const value = raw[key];
    if (hasValue(value)) results[key] = value;
  }
  return results;
}

export function solveValid(recipe: Recipe, values: Inputs): Solved | Refusal {
  const prepared = recipe.prepare?.(values);
  return isRefusal(prepared) ? prepared : recipe.solve(values, prepared);
}

const statusOf = (solved: Solved | Refusal): Evaluation['status'] =>
  !solved.isRefusal ? 'ok' : solved.issues.length > 0 ? 'invalid' : 'cannotAssemble';

export function evaluationOf({recipe, resolve}: Engine, inputs: Inputs): Evaluation {
  const form = resolve(inputs);
  const issues = fieldIssues(form);
  if (issues.length > 0) return {status: 'invalid', issues};
  const solved = solveValid(recipe, form.values);
  if (!solved.isRefusal) return {status: 'ok', results: finiteOnly(solved.results)};
  return statusOf(solved) === 'invalid'
    ? {status: 'invalid', issues: solved.issues}
    : {status: 'cannotAssemble'};
}

/** A preset is set around the present value, which may be near a limit. */
function withinLimits({fields}: Form, preset: GraphSpec): GraphPreset {
  const field = fields.find(({key}) => key === preset.variable);
  const {min, max} = field?.kind === 'number' ? field : preset;
  return {
    ...preset,
    min: Math.max(min, preset.min),
    max: Math.min(max, preset.max),
    steps: DEFAULT_STEPS,
  };
}

export function outcomeOf(engine: Engine, inputs: Inputs, vehicleType: VehicleType): Outcome {
  const {recipe} = engine;
  const form = engine.resolve(inputs);
  const {values} = form;
  const issues = fieldIssues(form);
  const isTyped = issues.length === 0;
  const solved: Solved | Refusal = isTyped ? solveValid(recipe, values) : {isRefusal: true, issues};
  const [model, refusal] = solved.isRefusal ? [undefined, solved] : [solved, undefined];
  const status = statusOf(solved);

  const raw = model?.results ?? refusal?.kept ?? {};
  const specs = engine.specs(values, vehicleType);
  const listed = specs.filter(({key, isHidden}) => raw[key] !== undefined && !isHidden);
  const inSight = listed.filter(({withheld}) => !withheld).map(({key}) => [key, raw[key]]);
  const notes = isTyped ? (recipe.notes?.(values, model) ?? []) : [];
  return {
    ...engine.present(form, vehicleType),
    status,
    issues: refusal?.issues ?? [],
    why: refusal?.why,
    specs,
    listed,
    raw,
    results: finiteOnly(Object.fromEntries(inSight)),
    notes: notes.flatMap(note => note || []),
    cautions: recipe.cautions?.(values).flatMap(caution => caution || []) ?? [],
    ways: by => (model && recipe.either?.find(it => it.by === by)?.read(values, model)) ?? {},
    graphs: question =>
      status === 'invalid'
        ? []
        : recipe.graphs(values, question, model).map(spec => withinLimits(form, spec)),
    draw: () => model && recipe.draw(values, model, vehicleType),
    drawGeometry: () => model && recipe.geometry?.draw(values, model),
  };
}
