import type {VehicleType} from '../../../types/records';
import {positiveOr} from '../positiveOr';
import type {TypedLoad} from './fields';

/** Model-written. `place` is the added load's, as a share of the wheelbase. */
const STARTS = {
  car: {massKg: 1300, frontWeightPct: 55, wheelbaseMm: 2600, unsprungKg: 40, place: -0.45},
  truck: {massKg: 2300, frontWeightPct: 58, wheelbaseMm: 3500, unsprungKg: 70, place: 0.35},
  motorcycle: {massKg: 200, frontWeightPct: 50, wheelbaseMm: 1400, unsprungKg: 18, place: -0.32},
  boat: {massKg: 900, frontWeightPct: 10, wheelbaseMm: 4000, unsprungKg: 30, place: -0.1},
};

const twoDigits = (value: number) => Number(value.toPrecision(2));

/** Examples that fit the vehicle, and `cornerKg` for the calculator's own corner mass. */
export function loadExamples(load: TypedLoad, vehicleType: VehicleType, known: Partial<TypedLoad>) {
  const {unsprungKg, place, ...start} = STARTS[vehicleType];
  const massKg = positiveOr(known.massKg, start.massKg);
  const frontWeightPct = positiveOr(known.frontWeightPct, start.frontWeightPct);
  const wheelsOnAxle = vehicleType === 'motorcycle' ? 1 : 2;

  const axleKg = (massKg * (load.axle === 'front' ? frontWeightPct : 100 - frontWeightPct)) / 100;
  const shareKg = axleKg / load.wheelsOnAxle;
  const unsprungMassKg = Math.min(unsprungKg, twoDigits(0.3 * shareKg));
  return {
    cornerKg: twoDigits((0.85 * axleKg) / wheelsOnAxle),
    examples: {
      ...start,
      ...(vehicleType === 'boat' && ({axle: 'rear'} as const)),
      wheelsOnAxle,
      axleMassKg: twoDigits(axleKg),
      unsprungMassKg,
      addedBehindAxleMm: twoDigits(place * positiveOr(known.wheelbaseMm, start.wheelbaseMm)),
    } as const,
  };
}
