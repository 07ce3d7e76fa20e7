import type {VehicleType} from '../../../types/field';
import {positiveOr} from '../positiveOr';
import type {TypedLoad} from './fields';

/** Model-written. `place` is the added load's, as a share of the wheelbase. */
const STARTS = {
  car: {massKg: 1300, frontWeightPct: 55, wheelbaseMm: 2600, unsprungKg: 40, place: -0.45},
  truck: {massKg: 2300, frontWeightPct: 58, wheelbaseMm: 3500, unsprungKg: 70, place: 0.35},
  motorcycle: {massKg: 200, frontWeightPct: 50, wheelbaseMm: 1400, unsprungKg: 18, place: -0.32},
  boat: {massKg: 900, frontWeightPct: 10, wheelbaseMm: 4000, unsprungKg: 30, place: -0.1},
};

export const twoDigits = (value: number) => Number(value.toPrecision(2));

type Known = Partial<Pick<TypedLoad, 'massKg' | 'frontWeightPct' | 'wheelbaseMm'>>;

/** The vehicle as far as it is known. `weight` is its mass over that of its type's example. */
export function vehicleExamples(vehicleType: VehicleType, known: Known) {
  const start = STARTS[vehicleType];
  const massKg = positiveOr(known.massKg, start.massKg);
  return {
    massKg,
    frontWeightPct: positiveOr(known.frontWeightPct, start.frontWeightPct),
    weight: massKg / start.massKg,
    /** For a wheel under which a scale reads this much. */
    unsprungKg: (shareKg: number) => Math.min(start.unsprungKg, twoDigits(0.3 * shareKg)),
  };
}

/** What a scale under this end reads, and the sprung mass on one of its wheels. */
function endOf(load: TypedLoad, vehicleType: VehicleType, known: Known, wheels: number) {
  const {massKg, frontWeightPct, unsprungKg} = vehicleExamples(vehicleType, known);
  const axleKg = (massKg * (load.axle === 'front' ? frontWeightPct : 100 - frontWeightPct)) / 100;
  const unsprungMassKg = unsprungKg(axleKg / wheels);
  return {axleKg, unsprungMassKg, cornerKg: axleKg / wheels - unsprungMassKg};
}

/** Examples that fit the vehicle. `burden` is this wheel's load over that of its type's example. */
export function loadExamples(load: TypedLoad, vehicleType: VehicleType, known: Partial<TypedLoad>) {
  const {place, massKg, frontWeightPct, wheelbaseMm} = STARTS[vehicleType];
  const wheelsOnAxle = vehicleType === 'motorcycle' ? 1 : 2;
  const wheels = known.wheelsOnAxle ?? wheelsOnAxle;
  const {axleKg, unsprungMassKg, cornerKg} = endOf(load, vehicleType, known, wheels);
  return {
    cornerKg: twoDigits(cornerKg),
    burden: cornerKg / endOf(load, vehicleType, {}, wheelsOnAxle).cornerKg || 1,
    examples: {
      massKg,
      frontWeightPct,
      wheelbaseMm,
      ...(vehicleType === 'boat' && ({axle: 'rear'} as const)),
      wheelsOnAxle,
      axleMassKg: twoDigits(axleKg),
      unsprungMassKg,
      addedBehindAxleMm: twoDigits(place * positiveOr(known.wheelbaseMm, wheelbaseMm)),
    } as const,
  };
}
