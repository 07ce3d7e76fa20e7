import {GRAVITY} from '../../units/units';
import type {LeafValues} from './fields';
import type {LeafModel} from './model/formula';
import {isMeasuredLoaded} from './model/packs';
import {PRESENT_LOAD} from './results';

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
  if (isMeasuredLoaded(values)) {
    const heaviestKg = Math.max(1.5 * (values.addedLoadKg || 0), 0.75 * presentKg);
    return {variable: 'addedLoadKg', by: 'added load', ...upTo(heaviestKg)} as const;
  }
  if (variable !== 'loadKg') {
    return {variable, by: 'load', min: 0.6 * presentKg, max: 1.6 * presentKg} as const;
  }
  const knownKg = Math.max(presentKg, model?.results.overloadLoadKg ?? 0);
  const usualKg = model ? (model.results.rateNPerMm * GRAPHED_SAG_MM) / GRAVITY : USUAL_LOAD_KG;
  return {variable, by: 'load', ...upTo(1.5 * knownKg || usualKg)} as const;
}

export function leafGraphs(values: LeafValues, model: LeafModel | undefined) {
  const {by, ...range} = byLoad(values, model);
  if (values.archMm === '') return [{label: `Sag by ${by}`, result: 'sagMm', ...range}] as const;
  const installed = [
    {label: `Installed rate by ${by}`, result: 'installedRateNPerMm', ...range},
    {label: `Ride height by ${by}`, result: 'rideHeightMm', ...range},
  ] as const;
  // Another hanger would give another loaded arch.
  if (!model?.standing || values.mount === 'slider' || values.archAt === 'loaded') return installed;
  const reachMm = values.shackleLengthMm / 4;
  return [
    ...installed,
    {
      label: 'Shackle angle by hanger spacing',
      result: 'shackleAngleDeg',
      variable: 'hangerSpanMm',
      min: values.hangerSpanMm - reachMm,
      max: values.hangerSpanMm + reachMm,
    },
  ] as const;
}
