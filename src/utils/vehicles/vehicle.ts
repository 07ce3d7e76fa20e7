import type {Inputs, Option, VehicleType} from '../../types/field';
import type {Vehicle} from '../../types/records';

export const VEHICLE_TYPES: readonly Option<VehicleType>[] = [
  {value: 'car', label: 'Car'},
  {value: 'truck', label: 'Truck'},
  {value: 'motorcycle', label: 'Motorcycle'},
  {value: 'boat', label: 'Boat trailer'},
];

export const typeLabel = (type: VehicleType) =>
  VEHICLE_TYPES.find(({value}) => value === type)?.label ?? type;

/** All that a field can follow. A track that its type hides is not among them. */
export function vehicleValues(vehicle: Vehicle): Inputs {
  const {type, wheelbaseMm, massKg, frontWeightPct, cgHeightMm, axles = 1} = vehicle;
  const shared = {wheelbaseMm, massKg, frontWeightPct, cgHeightMm};
  const {trackFrontMm, trackRearMm} = vehicle;
  if (type === 'motorcycle') return {...shared, wheelsOnAxle: 1};
  const wheelsOnAxle = type === 'boat' ? 2 * axles : 2;
  return {...shared, trackFrontMm, trackRearMm, wheelsOnAxle};
}
