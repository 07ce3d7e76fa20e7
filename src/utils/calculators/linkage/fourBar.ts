import {pathOf} from './path';
import type {Joints} from './upright';

/** Two links from the body to one carrier, measured at rest from a point on the carrier. Y is up. */
export type FourBar = Omit<Joints, 'isStrut'>;

export interface CarrierMove {
  /** The tracked point's move along x. */
  readonly slideMm: number;
  /** Counterclockwise: a positive turn leans the carrier's top toward −x. */
  readonly turnRadians: number;
}

/**
 * The carrier's move as a function of the tracked point's rise. It is undefined unless that rise is
 * reached continuously from rest, with the point moving one way.
 */
export function fourBar(joints: FourBar): (riseMm: number) => CarrierMove | undefined {
  const path = pathOf(joints, Infinity);
  return riseMm => {
    if (riseMm === 0) return {slideMm: 0, turnRadians: 0};
    const pose = path?.(riseMm, 0);
    return pose && {slideMm: pose.slide, turnRadians: pose.turn};
  };
}
