// Finds κ₀, the free curvature that gives a pack the arch that was measured.
import type {Hung} from './pose';
import {poseOf} from './pose';
import {rootNear, standingAmong} from './standingAmong';

type Uncurved = Omit<Hung, 'curvature'>;

/** An arch is reproduced to this share of the leaf's length. */
const CLOSE = 1e-12;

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

/** The spring that has this arch under this load, if there is one. */
export const loadedSupport = (pack: Uncurved, archMm: number, loadN: number) =>
  standingAmong(curvatureFinder(pack, archMm), pack, loadN)?.support;
