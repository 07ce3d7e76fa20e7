// Top view. Each wheel has its own axes, from its steering axis: x points inboard, and y to the
// side that the arms are on. The two wheels then look alike, and an arm "swings" from y toward x.
import {RADIANS_PER_DEGREE} from '../../geometry/plane';

export interface SteeringLinkage {
  readonly trackMm: number;
  readonly scrubRadiusMm: number;
  readonly linkage: 'rack' | 'tieRod' | 'measured';
  readonly armPosition: 'behind' | 'ahead';
  readonly armLengthMm: number;
  readonly armAngleDeg: number;
  readonly rackLengthMm: number;
  readonly rackOffsetMm: number;
  readonly armPivotSpacingMm: number | '';
}

export const FULL_TURN = 2 * Math.PI;

/** Between the steering axes at the ground, where the wheels turn about them. */
export const pivotSpacingOf = (car: SteeringLinkage) => car.trackMm - 2 * car.scrubRadiusMm;

/** Between them at the height of the arms, where their lean has brought them closer. */
const armSpacingOf = (car: SteeringLinkage) =>
  car.armPivotSpacingMm === '' ? pivotSpacingOf(car) : car.armPivotSpacingMm;

/** +1 if steering toward the inside of the turn swings the inner arm inboard. */
export const handOf = (car: SteeringLinkage) => (car.armPosition === 'behind' ? 1 : -1);

/** The arm's tip, and the far end of its tie rod, with the wheels straight. */
export function restJoints(car: SteeringLinkage) {
  const bearing = handOf(car) * car.armAngleDeg * RADIANS_PER_DEGREE;
  const spacing = armSpacingOf(car);
  const tip = {x: car.armLengthMm * Math.sin(bearing), y: car.armLengthMm * Math.cos(bearing)};
  const joint =
    car.linkage === 'rack'
      ? {x: (spacing - car.rackLengthMm) / 2, y: car.rackOffsetMm}
      : {x: spacing - tip.x, y: tip.y};
  return {tip, joint, bearing, spacing};
}

export type RestJoints = ReturnType<typeof restJoints>;
