import type {VehicleType} from '../../../types/field';
import {loadExamples, twoDigits} from '../load/examples';
import {positiveOr} from '../positiveOr';
import type {TypedLeaf} from './fields';
import {hasLoad, isStraight} from './fields';
import {leavesOf, rowExamples} from './leafRows';

/** Model-written. A motorcycle's is the short spring of a vintage fork or a sidecar. */
const STARTS = {
  car: {leaves: 5, lengthMm: 1200, widthMm: 60, thicknessMm: 8, eyeHeightMm: 20},
  truck: {leaves: 5, lengthMm: 1450, widthMm: 64, thicknessMm: 10, eyeHeightMm: 22},
  motorcycle: {leaves: 5, lengthMm: 700, widthMm: 38, thicknessMm: 4.5, eyeHeightMm: 10},
  boat: {leaves: 4, lengthMm: 660, widthMm: 45, thicknessMm: 8, eyeHeightMm: 12},
};

/** A shackle that hangs a little either side of upright, between the arched and the flat spring. */
function hangers(values: TypedLeaf, lengthMm: number) {
  const rise = (Number(values.archMm) || 0) - (Number(values.eyeHeightMm) || 0);
  const shorteningMm = (8 * rise * rise) / (3 * lengthMm);
  const flatMm = isStraight(values) ? lengthMm + shorteningMm : lengthMm;
  const shackleLengthMm = Math.round(Math.max(60, 0.09 * flatMm, shorteningMm));
  // A spring is more arched when it is free than it was on the vehicle.
  const looseness = values.archAt === 'loaded' ? 1.2 : 0.6;
  const side = values.shackleType === 'tension' ? -1 : 1;
  return {
    shackleLengthMm,
    hangerSpanMm: Math.round(flatMm - looseness * shorteningMm - 0.2 * shackleLengthMm),
    hangerRiseMm: Math.round(side * 0.9 * shackleLengthMm),
  };
}

/** Stress goes as load ÷ (leaves × thickness²), so a heavier vehicle gets more of both. */
function fitted(start: (typeof STARTS)[VehicleType], burden: number) {
  const leaves = Math.min(10, Math.max(2, Math.round(start.leaves * Math.cbrt(burden))));
  const thicknessMm = twoDigits(start.thicknessMm * Math.sqrt((burden * start.leaves) / leaves));
  return {...start, leaves, thicknessMm};
}

export function leafExamples(
  values: TypedLeaf,
  vehicleType: VehicleType,
  known: Partial<TypedLeaf>,
) {
  const {examples: load, burden} = loadExamples(values, vehicleType, known);
  const start = fitted(STARTS[vehicleType], burden);
  const lengthMm = positiveOr(leavesOf(values)[0]?.lengthMm ?? values.lengthMm, start.lengthMm);
  return {
    ...start,
    ...load,
    ...hangers(values, lengthMm),
    ...rowExamples(values, start),
    tipThicknessMm: {of: 'thicknessMm', share: 0.625},
    archMm: isStraight(values) ? Math.round(lengthMm / 8) : '',
    // A trailer is known by its weight. Anything else starts on its mass only if that has been given.
    massFrom: vehicleType === 'boat' || known.massKg ? 'vehicle' : 'corner',
    // A gap means nothing without the load that it was seen under.
    overloadBy: hasLoad(values) ? 'gap' : 'travel',
  } as const;
}
