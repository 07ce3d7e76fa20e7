// How fast a strut or a spring shortens, for each mm that the patch rises in the body. A point of
// the upright at (x, y) from the patch moves at (slideRate − turnRate·y, 1 + turnRate·x).
import type {Point} from '../../../types/diagram';
import type {Corner, SpringMounts} from './corner';
import type {Pose} from './upright';

/** The speed, along the strut, of the upright's point that is at the top mount. */
export function strutShortening(top: Point, pose: Pose) {
  const up = 1 + pose.turnRate * (top.x - pose.slide);
  const outward = pose.slideRate - pose.turnRate * (top.y - pose.rise);
  return up * pose.upperX - outward * pose.upperY;
}

/**
 * The mount swings with the arm, at the ball joint's speed across the arm ÷ the arm's length. By
 * virtual work, the spring shortens at that rate × its leverage about the pivot.
 */
export function springOn({lowerInner, lowerOuter}: Corner, {onArm, top}: SpringMounts) {
  const {x: pivotX, y: pivotY} = lowerInner;
  const armX = lowerOuter.x - pivotX;
  const armY = lowerOuter.y - pivotY;
  const armSquared = armX * armX + armY * armY;
  const along = (armX * (onArm.x - pivotX) + armY * (onArm.y - pivotY)) / armSquared;
  const across = (armX * (onArm.y - pivotY) - armY * (onArm.x - pivotX)) / armSquared;
  const topX = top.x - pivotX;
  const topY = top.y - pivotY;

  return ({lowerX, lowerY, rise, slide, slideRate, turnRate}: Pose) => {
    const up = 1 + turnRate * (pivotX + lowerX - slide);
    const outward = slideRate - turnRate * (pivotY + lowerY - rise);
    const swingRate = (lowerX * up - lowerY * outward) / armSquared;
    // The mount on the arm, from the arm's pivot.
    const x = along * lowerX - across * lowerY;
    const y = along * lowerY + across * lowerX;
    const lengthMm = Math.hypot(topX - x, topY - y);
    return {lengthMm, shortening: (swingRate * (x * topY - y * topX)) / lengthMm};
  };
}
