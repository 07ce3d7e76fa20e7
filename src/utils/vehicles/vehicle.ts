import type {Inputs, Option} from '../../types/field';
import type {MeasurementKey, Measurements, Vehicle, VehicleType} from '../../types/records';
import {USUAL} from '../calculators/commonFields';
import {mass, optional, percent, size} from '../engine/fields';
import {fieldIssue, resolveForm, toFields} from '../engine/form';

export const VEHICLE_TYPES: readonly Option<VehicleType>[] = [
  {value: 'car', label: 'Car'},
  {value: 'truck', label: 'Truck'},
  {value: 'motorcycle', label: 'Motorcycle'},
  {value: 'boat', label: 'Boat trailer'},
];

export const typeLabel = (type: VehicleType) =>
  VEHICLE_TYPES.find(({value}) => value === type)?.label ?? type;

const hasTrack = (type: VehicleType) => type !== 'motorcycle';

/** A trailer's front is its hitch. */
function lengthwiseFields(type: VehicleType) {
  return type === 'boat'
    ? {
        wheelbase: size('Hitch to axle', '', USUAL.wheelbaseMm, {
          hint: 'From the ball to the middle of its axles',
        }),
        front: percent('Weight on the tongue', '', [3, 25], {hint: 'About 10 % is usual'}),
      }
    : {
        wheelbase: size('Wheelbase', '', USUAL.wheelbaseMm),
        front: percent('Weight on the front', '', [20, 80]),
      };
}

function measurementFields(type: VehicleType) {
  const {wheelbase, front} = lengthwiseFields(type);
  const rear = {hint: type === 'boat' ? 'A trailer’s axle counts as its rear' : undefined};
  return toFields({
    wheelbaseMm: optional(wheelbase),
    trackFrontMm: optional(size('Front track', '', USUAL.trackMm)),
    trackRearMm: optional(size('Rear track', '', USUAL.trackMm, rear)),
    massKg: optional(mass('Total mass', '', USUAL.massKg)),
    frontWeightPct: optional(front),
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

/** What an editor's form changes. A measurement that was emptied, or is hidden and invalid, goes. */
export function vehicleChanges(
  original: Vehicle,
  edited: Pick<Vehicle, 'name' | 'type'>,
  inputs: Inputs,
): Partial<Vehicle> {
  const before: Inputs = {...original};
  const valid = measurementFields('car').map(field => {
    const value = inputs[field.key];
    return [field.key, value === '' || fieldIssue(field, value) ? undefined : value] as const;
  });
  return Object.fromEntries(
    [...Object.entries(edited), ...valid].filter(([key, value]) => value !== before[key]),
  );
}

/** All that a field can follow. A track that its type hides is not among them. */
export const vehicleValues = (vehicle: Vehicle): Inputs =>
  hasTrack(vehicle.type)
    ? {...measurementsOf(vehicle), wheelsOnAxle: 2}
    : {
        ...measurementsOf(vehicle),
        wheelsOnAxle: 1,
        trackFrontMm: undefined,
        trackRearMm: undefined,
      };
