// Where a spring stands under a load: flat, as a pair of straight lines, or arched on its mounts.
import type {Hung, Pose} from './pose';
import {fits, poseOf} from './pose';
import type {Limit} from './stableRange';
import {stablePoses, turnLeft} from './stableRange';

export interface Standing {
  /** F: the load that would bend a flat spring as much. */
  readonly bendN: number;
  /** The pin's depth below the fixed eye. A flat spring starts at 0. */
  readonly heightMm: number;
  readonly rateNPerMm: number;
  readonly pose?: Pose;
}

export interface Support {
  readonly contactN: number;
  /** The load at which the overload touches. */
  readonly contactLoadN: number | undefined;
  /** The height with no load, if the free spring fits. */
  readonly freeHeightMm: number | undefined;
  readonly under: (loadN: number) => Standing | Limit;
  readonly arched?: {readonly hung: Hung; readonly free: Pose};
}

/** Loads within this share of each other are the same, so that a gap of 0 is exactly at contact. */
const SAME_LOAD = 1e-9;
const ROUNDING = 1e-13;
const MOST_TRIES = 60;

export function flatSupport(firstRate: number, secondRate: number, contactN: number): Support {
  return {
    contactN,
    contactLoadN: contactN < Infinity ? contactN : undefined,
    freeHeightMm: 0,
    under: loadN =>
      loadN <= contactN * (1 + ROUNDING)
        ? {bendN: loadN, heightMm: -loadN / firstRate, rateNPerMm: firstRate}
        : {
            bendN: loadN,
            heightMm: -contactN / firstRate - (loadN - contactN) / secondRate,
            rateNPerMm: secondRate,
          },
  };
}

/** Narrows two poses onto a load, by the cubic in P that has their F and their slopes. */
function poseBetween(hung: Hung, below: Pose, above: Pose, loadN: number): Pose {
  let low = below;
  let high = above;
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const rise = high.loadN - low.loadN;
    const width = high.bendN - low.bendN;
    const t = (loadN - low.loadN) / rise;
    const first = rise / (width * low.loadN1);
    const last = rise / (width * high.loadN1);
    // Beside a peak of P the cubic would turn back, so the gap is halved instead.
    const isTame = first < 3 && last < 3;
    const share = isTame ? t * t * (3 - 2 * t) + t * (1 - t) * (first * (1 - t) - last * t) : 0.5;
    const pose = poseOf(hung, low.bendN + share * width, high.isOnOverload);
    if (Math.abs(pose.loadN - loadN) <= (SAME_LOAD / 2) * loadN) return pose;
    if (pose.loadN < loadN) low = pose;
    else high = pose;
  }
  return high;
}

const standingOf = (pose: Pose): Standing => ({
  bendN: pose.bendN,
  heightMm: -pose.pinY,
  rateNPerMm: pose.loadN1 / pose.pinY1,
  pose,
});

/**
 * It stands at the least F at which P rises through the load. P steps at the overload's contact,
 * and a load within the step stands there, on the first stage. One search serves every load.
 */
export function archedSupport(hung: Hung): Support {
  const {contactN} = hung;
  const search = stablePoses(hung);
  const poses: Pose[] = [];
  let limit: Limit | undefined;

  function nextPose(): Pose | Limit {
    if (limit) return limit;
    const next = search.next();
    if (next.done) limit = next.value;
    else poses.push(next.value);
    return next.value;
  }

  function under(loadN: number): Standing | Limit {
    const reachedN = loadN * (1 - SAME_LOAD);
    let low: Pose | undefined;
    for (let index = 0; ; index++) {
      const high = poses[index] ?? nextPose();
      // A range that starts above the load follows a pole.
      if (typeof high === 'string') return low || index === 0 ? high : 'flips';
      if (high.loadN < reachedN) {
        low = high;
      } else if (low) {
        if (low.isOnOverload !== high.isOnOverload) return standingOf(low);
        return standingOf(high.loadN <= loadN ? high : poseBetween(hung, low, high, loadN));
      }
    }
  }

  const free = poseOf(hung, 0, false);
  const contactLoadN = turnLeft(hung, contactN) > 0 ? poseOf(hung, contactN, false).loadN : NaN;
  return {
    contactN,
    contactLoadN: contactLoadN >= 0 ? Math.abs(contactLoadN) : undefined,
    freeHeightMm: fits(free) ? -free.pinY : undefined,
    under,
    arched: {hung, free},
  };
}
