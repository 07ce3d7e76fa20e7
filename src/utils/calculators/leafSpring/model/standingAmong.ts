// Works backward from something that is known of the loaded spring, such as its arch.
import type {Hung} from './pose';
import {poseOf} from './pose';
import {archedSupport} from './support';

const MOST_TRIES = 40;
/** Where the search for F starts, as shares of the load, until the spring fits its hangers. */
const STARTS = [1, 2, 0.5, 4, 0.25, 8, 0.1];

/**
 * The secant method, for a function that rises at about `slope`. It steps back from where the
 * function has no value, and gives NaN if it finds no root.
 */
export function rootNear(
  f: (x: number) => number,
  start: number,
  slope: number,
  tolerance: number,
) {
  let x = start;
  let value = f(x);
  let step = -value / slope;
  for (let tries = 0; tries < MOST_TRIES && Number.isFinite(step); tries++) {
    if (Math.abs(value) <= tolerance) return x;
    const next = f(x + step);
    if (Math.abs(next) < Math.abs(value)) {
      x += step;
      step *= next / (value - next);
      value = next;
    } else {
      step /= 2;
    }
  }
  return NaN;
}

/**
 * `hungAt` gives the spring that would be as it is known at any F. This finds the one that stands
 * at its F under the load. What is known nearly fixes the shackle's leverage, which leaves P almost
 * in proportion to F.
 */
export function standingAmong(
  hungAt: (bendN: number, isOnOverload: boolean) => Hung,
  {contactN, firstRate, secondRate}: Omit<Hung, 'curvature'>,
  loadN: number,
) {
  function bendOn(isOnOverload: boolean, startN: number): number {
    const excess = (bendN: number) => {
      const pose = poseOf(hungAt(bendN, isOnOverload), bendN, isOnOverload);
      return bendN - loadN * pose.pinY1 * (isOnOverload ? secondRate : firstRate);
    };
    return rootNear(excess, startN, 1, 1e-10 * loadN);
  }

  /** A spring that could stand at this F may still stand at a lesser one, or flip on the way. */
  function standingAt(bendN: number) {
    if (!(bendN > 0)) return undefined;
    const hung = {...hungAt(bendN, bendN > contactN)};
    const support = archedSupport(hung);
    const standing = support.under(loadN);
    if (typeof standing === 'string') return undefined;
    return Math.abs(standing.bendN / bendN - 1) < 1e-6 ? {hung, support, standing} : undefined;
  }

  for (const share of STARTS) {
    const firstN = bendOn(false, share * loadN);
    const staysClear = firstN <= contactN || contactN === Infinity;
    const found = standingAt(
      staysClear ? firstN : Math.max(contactN, bendOn(true, firstN || share * loadN)),
    );
    if (found) return found;
  }
  return undefined;
}
