import type {VehicleType} from '../../../types/records';
import {heldCells} from '../../engine/rows';
import {loadExamples} from '../load/examples';
import {positiveOr} from '../positiveOr';
import type {TypedLeaf} from './fields';
import {hasOverload, leafRows, leavesOf} from './leafRows';

/** Model-written. A motorcycle's is the short spring of a vintage fork or a sidecar. */
const STARTS = {
  car: {leaves: 5, lengthMm: 1200, widthMm: 60, thicknessMm: 8, eyeHeightMm: 20},
  truck: {leaves: 5, lengthMm: 1450, widthMm: 64, thicknessMm: 10, eyeHeightMm: 22},
  motorcycle: {leaves: 5, lengthMm: 700, widthMm: 38, thicknessMm: 4.5, eyeHeightMm: 10},
  boat: {leaves: 4, lengthMm: 660, widthMm: 45, thicknessMm: 8, eyeHeightMm: 12},
};

/** A shackle that hangs a little either side of upright, between the arched and the flat spring. */
function hangers(values: TypedLeaf, lengthMm: number, isStraight: boolean) {
  const rise = (Number(values.archMm) || 0) - (Number(values.eyeHeightMm) || 0);
  const shorteningMm = (8 * rise * rise) / (3 * lengthMm);
  const flatMm = isStraight ? lengthMm + shorteningMm : lengthMm;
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

export function leafExamples(
  values: TypedLeaf,
  vehicleType: VehicleType | undefined,
  known: Partial<TypedLeaf>,
) {
  const start = STARTS[vehicleType ?? 'car'];
  const {examples: load, cornerKg} = loadExamples(values, vehicleType ?? 'car', known);
  const isPack = values.method === 'pack';
  const isSemi = values.shape === 'semi';
  const isStraight = !isPack && isSemi && values.lengthBy === 'straight';
  const lengthMm = positiveOr(
    isPack ? leavesOf(values)[0]?.lengthMm : values.lengthMm,
    start.lengthMm,
  );
  const needsLoad =
    (hasOverload(values) && values.overloadBy === 'gap') ||
    (isSemi && values.archMm !== '' && values.archAt === 'loaded');
  return {
    ...start,
    ...load,
    ...hangers(values, lengthMm, isStraight),
    ...heldCells(leafRows, values),
    leaves: isPack ? positiveOr(values.leaves, start.leaves) : start.leaves,
    tipThicknessMm: Number(
      (0.6 * positiveOr(values.thicknessMm, start.thicknessMm)).toPrecision(1),
    ),
    archMm: isStraight ? Math.round(lengthMm / 8) : '',
    // A trailer is known by its weight. Anything else starts on its mass only if that has been given.
    massFrom: vehicleType === 'boat' || (vehicleType && known.massKg) ? 'vehicle' : 'corner',
    loadKg: needsLoad ? cornerKg : '',
    overloadBy: 'gap',
  } as const;
}
