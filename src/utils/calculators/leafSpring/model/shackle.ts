import {DEGREES_PER_RADIAN, RADIANS_PER_DEGREE} from '../../../geometry/plane';
import type {Hung, Pose} from './pose';
import {poseOf} from './pose';
import type {Hangers} from './spring';
import {standingAmong} from './standingAmong';

/** How far a hanger may move, in shackle lengths. */
const FARTHEST_MOVE = 2;

/** From vertical, and positive when the spring's eye is beyond the frame bolt. */
export function shackleAngleDeg({spanMm, tilt}: Pose, hangers: Hangers): number {
  const sine = (spanMm * Math.cos(tilt) - hangers.hangerSpanMm) / hangers.shackleLengthMm;
  return Math.asin(Math.max(-1, Math.min(1, sine))) * DEGREES_PER_RADIAN;
}

/**
 * The hanger spacing that gives the loaded shackle this angle, and how the spring then stands. The
 * angle fixes the eye's place from the frame bolt, and F fixes its distance from the fixed eye, so
 * Pythagoras gives the spacing at each F.
 */
export function hangerFor(today: Hung, angleDeg: number, loadN: number) {
  const {shackleType, hangerSpanMm, hangerRiseMm, shackleLengthMm} = today.hangers;
  const radians = angleDeg * RADIANS_PER_DEGREE;
  const upward = shackleType === 'tension' ? 1 : -1;
  const eyeRiseMm = hangerRiseMm + upward * shackleLengthMm * Math.cos(radians);
  const spaced = (spanMm: number): Hung => ({
    ...today,
    hangers: {mount: 'shackle', shackleType, hangerSpanMm: spanMm, hangerRiseMm, shackleLengthMm},
  });
  function hungAt(bendN: number, isOnOverload: boolean) {
    const {spanMm} = poseOf(today, bendN, isOnOverload);
    return spaced(Math.sqrt(spanMm ** 2 - eyeRiseMm ** 2) - shackleLengthMm * Math.sin(radians));
  }

  const found = standingAmong(hungAt, today, loadN);
  if (!found?.standing.pose) return undefined;
  const {hangers} = found.hung;
  // The eye may have been placed on the side of the hangers' line that this shackle never reaches.
  const isMet = Math.abs(shackleAngleDeg(found.standing.pose, hangers) - angleDeg) < 1e-3;
  const isNear = Math.abs(hangers.hangerSpanMm - hangerSpanMm) <= FARTHEST_MOVE * shackleLengthMm;
  return isMet && isNear
    ? {spanMm: hangers.hangerSpanMm, heightMm: found.standing.heightMm}
    : undefined;
}
