// Finds κ₀, the free curvature that gives a pack the arch that was measured.
import type {Hung} from './pose';
import {poseOf} from './pose';
import {rootNear, standingAmong} from './standingAmong';

type Uncurved = Omit<Hung, 'curvature'>;

/** An arch is reproduced to this share of the leaf's length. */
const CLOSE = 1e-12;

/**
 * Gives κ₀ for any F, starting each search from the last. A flat leaf's arch grows by a·b/2 for each
 * unit of κ₀, and falls by F/k.
 */
function curvatureFinder(pack: Uncurved, archMm: number) {
  const [a = 0, b = 0] = [pack.chains.fixed, pack.chains.free].map(
    links => links.at(-1)?.following,
  );
  const slope = (a * b) / 2;
  const hung = {...pack, curvature: 0};
  let lastN = 0;
  return (bendN: number, isOnOverload: boolean): Hung => {
    const rate = isOnOverload ? pack.secondRate : pack.firstRate;
    const start = (hung.curvature || archMm / slope) + (bendN - lastN) / rate / slope;
    const miss = (curvature: number) => {
      hung.curvature = curvature;
      return poseOf(hung, bendN, isOnOverload).archMm - archMm;
    };
    hung.curvature = rootNear(miss, start, slope, CLOSE * (a + b));
    lastN = hung.curvature ? bendN : 0;
    return hung;
  };
}

/** NaN if no curve of the leaf gives that arch. */
export const freeCurvature = (pack: Uncurved, archMm: number) =>
  curvatureFinder(pack, archMm)(0, false).curvature;

/** The spring that has this arch under this load, if there is one. */
export const loadedSupport = (pack: Uncurved, archMm: number, loadN: number) =>
  standingAmong(curvatureFinder(pack, archMm), pack, loadN)?.support;
