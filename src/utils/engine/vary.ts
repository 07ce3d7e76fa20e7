import type {Results} from '../../types/calculator';
import type {Field, Inputs, InputValue} from '../../types/field';
import {isRefusal} from './definition';
import {fieldIssue, within} from './form';
import {evaluationOf, finiteOnly, solveValid} from './outcome';
import type {Engine} from './recipe';
import {shownRows} from './rows';

type Rule = (values: Inputs) => unknown;

/** For each `shown` or default that reads `key`, a test of whether it now says something else. */
function watchRules({fields, recipe}: Engine, inputs: Inputs, values: Inputs, key: string) {
  const rowSet = recipe.rows?.set;
  const changes: (() => boolean)[] = [];
  let hasRead = false;
  const spied = new Proxy(values, {
    get(target, name: string) {
      hasRead ||= name === key;
      return target[name];
    },
  });
  const watch = (rule: Rule) => {
    hasRead = false;
    const said = rule(spied);
    if (hasRead) changes.push(() => rule(values) !== said);
  };
  if (rowSet) watch(now => shownRows(rowSet, now).length);
  for (const field of fields.concat(...(rowSet ? shownRows(rowSet, values) : []))) {
    const {shown, defaultFor} = field;
    if (shown) watch(shown);
    if (defaultFor && (inputs[field.key] === undefined || shown?.(values) === false))
      watch(defaultFor);
  }
  return changes;
}

const hasChanged = (test: () => boolean) => test();

/**
 * Gives what `evaluate` would for each value of one input. The form is resolved and validated once,
 * and again only for a value that would change which fields are shown or what they default to.
 */
export function vary(
  engine: Engine,
  inputs: Inputs,
  key: string,
): (x: number) => Results | undefined {
  const {recipe} = engine;
  const afresh = (x: number) => {
    const evaluation = evaluationOf(engine, {...inputs, [key]: x});
    return evaluation.status === 'ok' ? evaluation.results : undefined;
  };
  const isVaried = (field: {key: string}) => field.key === key;
  const field = engine.fields.find(isVaried) ?? recipe.rows?.set.rows.flat().find(isVaried);
  if (field?.kind !== 'number') return afresh;
  const form = engine.resolve({...inputs, [key]: field.max});
  const hasIssue = (shown: Field) => fieldIssue(shown, form.values[shown.key]);
  if (!form.fields.includes(field) || form.fields.some(hasIssue)) return afresh;

  const values: Record<string, InputValue | undefined> = form.values;
  const changes = watchRules(engine, inputs, values, key);
  const isWatched = changes.length > 0;
  const {solve} = recipe;
  const isWithin = within(field);
  const isPrepared = recipe.varying?.includes(key);
  const prepared = isPrepared ? recipe.prepare?.(values) : undefined;
  if (isRefusal(prepared)) return afresh;
  return x => {
    values[key] = x;
    if (isWatched && changes.some(hasChanged)) return afresh(x);
    if (!isWithin(x)) return undefined;
    const solved = isPrepared ? solve(values, prepared) : solveValid(recipe, values);
    return solved.isRefusal ? undefined : finiteOnly(solved.results);
  };
}
