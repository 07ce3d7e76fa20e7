import {GRAVITY} from '../../units/units';
import type {LeafValues} from './fields';
import {leafKey, leavesOf} from './leafRows';
import type {LeafModel} from './model/formula';
import {isMeasuredLoaded} from './model/packs';

const PRESENT_LOAD = {corner: 'loadKg', axle: 'axleMassKg', vehicle: 'massKg'} as const;
const GRAPHED_SAG_MM = 100;
/** For a spring that cannot stand, and so has no rate to go by. */
const USUAL_LOAD_KG = 400;

const upTo = (heaviestKg: number) => {
  const max = Number(heaviestKg.toPrecision(2));
  return {min: max / 20, max};
};

/** The load to vary. Varying the one under which the spring was measured would change the spring. */
function byLoad(values: LeafValues, model: LeafModel | undefined) {
  const variable = PRESENT_LOAD[values.massFrom];
  const presentKg = values[variable] || 0;
  if (isMeasuredLoaded(values) || values.addedLoadKg !== '') {
    const heaviestKg = 1.5 * (values.addedLoadKg || 0.25 * presentKg);
    return {variable: 'addedLoadKg', by: 'added load', ...upTo(heaviestKg)} as const;
  }
  if (variable !== 'loadKg') {
    return {variable, by: 'load', min: 0.6 * presentKg, max: 1.6 * presentKg} as const;
  }
  const knownKg = Math.max(presentKg, model?.results.overloadLoadKg ?? 0);
  const usualKg = model ? (model.results.rateNPerMm * GRAPHED_SAG_MM) / GRAVITY : USUAL_LOAD_KG;
  return {variable, by: 'load', ...upTo(1.5 * knownKg || usualKg)} as const;
}

const around = (size: number) => ({min: 0.75 * size, max: 1.25 * size});

function mountGraphs(values: LeafValues, model: LeafModel | undefined) {
  const {by, ...range} = byLoad(values, model);
  const installed = [
    {label: `Ride height by ${by}`, result: 'rideHeightMm', ...range},
    {label: `Installed rate by ${by}`, result: 'installedRateNPerMm', ...range},
  ] as const;
  // Another hanger would give another arch or gap on the vehicle.
  if (!model?.standing || values.mount === 'slider' || isMeasuredLoaded(values)) return installed;
  const reachMm = values.shackleLengthMm / 4;
  const spacings = {min: values.hangerSpanMm - reachMm, max: values.hangerSpanMm + reachMm};
  const label = 'Shackle angle by hanger spacing';
  return [
    ...installed,
    {label, result: 'shackleAngleDeg', variable: 'hangerSpanMm', ...spacings},
  ] as const;
}

/** By the added leaf's thickness, or by the load where leaves are only pulled. */
function liftGraph(values: LeafValues, model: LeafModel | undefined) {
  const result = values.addedLoadKg === '' ? 'rideHeightChangeMm' : 'netLiftMm';
  const row = leavesOf(values).findIndex(({stage}) => stage === 'added');
  const added = leavesOf(values)[row];
  const {by, ...range} = byLoad(values, model);
  if (!added) return {label: `Lift by ${by}`, result, ...range} as const;
  const variable = leafKey(row, 'thicknessMm');
  return {label: 'Lift by thickness', result, variable, ...around(added.thicknessMm)} as const;
}

export function leafGraphs(values: LeafValues, question: string, model: LeafModel | undefined) {
  if (question === 'mount' && values.archMm !== '') return mountGraphs(values, model);
  const {by, ...range} = byLoad(values, model);
  const sag =
    range.variable === 'addedLoadKg'
      ? ({label: `Squat by ${by}`, result: 'addedSagMm', ...range} as const)
      : ({label: `Sag by ${by}`, result: 'sagMm', ...range} as const);
  if (question === 'change' && typeof model?.results.rideHeightChangeMm === 'number') {
    return [liftGraph(values, model), sag];
  }
  if (question !== 'part' || values.knownRateNPerMm !== '') return [sag];
  const [top] = leavesOf(values);
  const variable = top ? leafKey(0, 'thicknessMm') : 'thicknessMm';
  const sizes = around((top ?? values).thicknessMm);
  return [{label: 'Rate by thickness', result: 'rateNPerMm', variable, ...sizes}, sag] as const;
}
