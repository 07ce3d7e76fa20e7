// Finds κ₀, the free curvature that gives a pack the arch that was measured.
import type {Hung} from './pose';
import {poseOf} from './pose';
import type {Support} from './support';
import {archedSupport} from './support';

type Uncurved = Omit<Hung, 'curvature'>;

const MOST_TRIES = 40;
/** An arch is reproduced to this share of the leaf's length. */
const CLOSE = 1e-12;
/** Where the search for F starts, as shares of the load, until the spring fits its hangers. */
const STARTS = [1, 2, 0.5, 4, 0.25, 8, 0.1];

/**
 * The secant method, for a function that rises at about `slope`. It steps back from where the
 * function has no value, and gives NaN if it finds no root.
 */
function rootNear(f: (x: number) => number, start: number, slope: number, tolerance: number) {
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

/** Gives κ₀ for any F, starting each search from the last. A flat leaf's arch grows by a·b/2 per κ₀. */
function curvatureFinder(pack: Uncurved, archMm: number) {
  const [a = 0, b = 0] = [pack.chains.fixed, pack.chains.free].map(
    links => links.at(-1)?.following,
  );
  const hung = {...pack, curvature: 0};
  return (bendN: number, isOnOverload: boolean): Hung => {
    const start = hung.curvature || 0;
    const miss = (curvature: number) => {
      hung.curvature = curvature;
      return poseOf(hung, bendN, isOnOverload).archMm - archMm;
    };
    hung.curvature = rootNear(miss, start, (a * b) / 2, CLOSE * (a + b));
    return hung;
  };
}

/** NaN if no curve of the leaf gives that arch. */
export const freeCurvature = (pack: Uncurved, archMm: number) =>
  curvatureFinder(pack, archMm)(0, false).curvature;

/**
 * The spring that has this arch under this load, if there is one. The arch nearly fixes the shape,
 * and so the shackle's leverage, which leaves P almost in proportion to F.
 */
export function loadedSupport(pack: Uncurved, archMm: number, loadN: number): Support | undefined {
  const hungAt = curvatureFinder(pack, archMm);

  function bendOn(isOnOverload: boolean, startN: number): number {
    const excess = (bendN: number) => {
      const pose = poseOf(hungAt(bendN, isOnOverload), bendN, isOnOverload);
      return bendN - loadN * pose.pinY1 * (isOnOverload ? pack.secondRate : pack.firstRate);
    };
    return rootNear(excess, startN, 1, 1e-10 * loadN);
  }

  /** A spring that could stand at this F may still stand at a lesser one, or flip on the way. */
  function standingAt(bendN: number): Support | undefined {
    if (!(bendN > 0)) return undefined;
    const support = archedSupport({...hungAt(bendN, bendN > pack.contactN)});
    const standing = support.under(loadN);
    const stands = typeof standing !== 'string' && Math.abs(standing.bendN / bendN - 1) < 1e-6;
    return stands ? support : undefined;
  }

  for (const share of STARTS) {
    const firstN = bendOn(false, share * loadN);
    const staysClear = firstN <= pack.contactN || pack.contactN === Infinity;
    const support = standingAt(
      staysClear ? firstN : Math.max(pack.contactN, bendOn(true, firstN || share * loadN)),
    );
    if (support) return support;
  }
  return undefined;
}
