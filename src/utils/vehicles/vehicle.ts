import type {Inputs, Option} from '../../types/field';
import type {MeasurementKey, Measurements, Vehicle, VehicleType} from '../../types/records';
import {USUAL} from '../calculators/commonFields';
import {mass, optional, percent, size} from '../engine/fields';
import {resolveForm, toFields} from '../engine/form';

export const VEHICLE_TYPES: readonly Option<VehicleType>[] = [
  {value: 'car', label: 'Car'},
  {value: 'truck', label: 'Truck'},
  {value: 'motorcycle', label: 'Motorcycle'},
  {value: 'boat', label: 'Boat trailer'},
];

export const typeLabel = (type: VehicleType) =>
  VEHICLE_TYPES.find(({value}) => value === type)?.label ?? type;

const hasTrack = (type: VehicleType) => type !== 'motorcycle';

function measurementFields(type: VehicleType) {
  return toFields({
    wheelbaseMm: optional(size('Wheelbase', '', USUAL.wheelbaseMm)),
    trackFrontMm: optional(size('Front track', '', USUAL.trackMm)),
    trackRearMm: optional(size('Rear track', '', USUAL.trackMm)),
    massKg: optional(mass('Total mass', '', USUAL.massKg)),
    frontWeightPct: optional(percent('Weight on the front', '', USUAL.frontWeightPct)),
    cgHeightMm: optional(size('Center of gravity height', '', USUAL.cgHeightMm)),
  } satisfies Record<MeasurementKey, unknown>).filter(
    ({key}) => hasTrack(type) || !key.startsWith('track'),
  );
}

export const measurementForm = (type: VehicleType, inputs: Inputs) =>
  resolveForm(measurementFields(type), inputs);

const MEASUREMENT_KEYS = new Set(measurementFields('car').map(({key}) => key));

/** The measurements that are numbers, from a vehicle or from its form. */
export const measurementsOf = (source: Vehicle | Inputs): Measurements =>
  Object.fromEntries(
    Object.entries(source).filter(
      ([key, value]) => MEASUREMENT_KEYS.has(key) && typeof value === 'number',
    ),
  );

/** The vehicle with exactly these measurements: one that was emptied is gone. */
export const withMeasurements = (vehicle: Vehicle, inputs: Inputs): Vehicle => ({
  ...vehicle,
  ...Object.fromEntries([...MEASUREMENT_KEYS].map(key => [key, undefined])),
  ...measurementsOf(inputs),
});

/** The inputs that a vehicle can supply, with undefined for any that it lacks. */
export function supplies(vehicle: Vehicle, axle: Inputs[string]): Inputs {
  const trackMm = axle === 'rear' ? vehicle.trackRearMm : vehicle.trackFrontMm;
  return {
    wheelbaseMm: vehicle.wheelbaseMm,
    cgHeightMm: vehicle.cgHeightMm,
    massKg: vehicle.massKg,
    frontWeightPct: vehicle.frontWeightPct,
    trackMm: hasTrack(vehicle.type) ? trackMm : undefined,
    wheelsOnAxle: hasTrack(vehicle.type) ? 2 : 1,
  };
}
