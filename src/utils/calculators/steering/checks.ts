import {broken, note} from '../../engine/definition';
import {DEGREES_PER_RADIAN, minus, SAME_POINT_MM} from '../../geometry/plane';
import type {SteeredAxle} from './formula';
import {pivotSpacingOf, restJoints} from './joints';

export function check(car: SteeredAxle) {
  if (Math.abs(car.scrubRadiusMm) >= car.trackMm / 2) {
    const message = 'Must be less than half the track, {0}, either way';
    return broken('scrubRadiusMm', message, car.trackMm / 2);
  }
  if (car.linkage === 'measured') return undefined;
  const {spacing, tip} = restJoints(car);
  const betweenTipsMm = spacing - 2 * tip.x;
  if (betweenTipsMm < SAME_POINT_MM) {
    const key = car.linkage === 'rack' ? 'rackLengthMm' : 'armAngleDeg';
    return broken(key, 'The steering arms meet or cross. Check their length and angle');
  }
  return car.linkage === 'rack' && car.rackLengthMm > betweenTipsMm - SAME_POINT_MM
    ? broken('rackLengthMm', 'Must be less than the {0} between the tie rod ends', betweenTipsMm)
    : undefined;
}

/** A kart's wheelbase is about its track. */
const LEAST_WHEELBASE_BY_TRACK = 0.65;
/** The least that leaning steering axes leave of their spacing at the ground. */
const LEAST_ARM_SPACING = 0.6;
const MOST_ROD_SWEEP_DEG = 30;

function spacingNote(spacingMm: number, atGroundMm: number) {
  const key = 'armPivotSpacingMm';
  if (spacingMm > atGroundMm + SAME_POINT_MM) {
    const message = 'Steering axes lean inward, so this should be under their {0} at the ground';
    return note(key, `${message}. Check the scrub radius too`, atGroundMm);
  }
  const message = 'Far less than the {0} at the ground. Measure from one side to the other';
  return spacingMm < LEAST_ARM_SPACING * atGroundMm && note(key, message, atGroundMm);
}

function rackNote(car: SteeredAxle) {
  const {tip, joint} = restJoints(car);
  const rod = minus(joint, tip);
  const sweepDeg = Math.atan2(Math.abs(rod.y), rod.x) * DEGREES_PER_RADIAN;
  const message =
    'The tie rods would run at {0} to the rack. Their ends are {1} from the axle line: check the rack’s length and side';
  return (
    rod.x > 0 &&
    sweepDeg > MOST_ROD_SWEEP_DEG &&
    note('rackOffsetMm', message, {value: Math.round(sweepDeg), quantity: 'angle'}, tip.y)
  );
}

/** Parts that can be solved, but that no vehicle has. */
export const notes = (car: SteeredAxle) => [
  car.wheelbaseMm < LEAST_WHEELBASE_BY_TRACK * car.trackMm &&
    note('trackMm', 'This is far more than the wheelbase, {0}. Are they swapped?', car.wheelbaseMm),
  car.armPivotSpacingMm !== '' && spacingNote(car.armPivotSpacingMm, pivotSpacingOf(car)),
  car.linkage === 'rack' && rackNote(car),
];
