// Integrals along the leaf. With m the moment for each newton that bends the spring,
// curvature = free − F₁·m/(E·I) − F₂·m/(E·I with the overloads), and the clamp holds it at the pack's.
import type {Arm, Cantilever, Stretch} from './cantilevers';

/** How far the leaf turns: by κ₀·`following` + `own` − F₁·`first` − F₂·`second` radians. */
interface Turn {
  following: number;
  own: number;
  first: number;
  second: number;
}

/** A Gauss point, with the turn over the length that it stands for. */
interface Station extends Readonly<Turn> {
  /** From the pin. */
  readonly x: number;
  readonly lengthMm: number;
  readonly moment: number;
}

/** A straight piece of the leaf, and how far it has turned from the tangent at the pin. */
export interface Link extends Readonly<Turn> {
  readonly lengthMm: number;
}

interface Slice {
  readonly from: number;
  readonly to: number;
  readonly stations: readonly Station[];
}

/** One arm from the pin to its eye: the part in the clamp, and the rest in equal slices. */
export interface Beam {
  readonly cantilever: Cantilever;
  readonly slices: readonly Slice[];
}

const SLICES = 4;
const ROOT_3 = Math.sqrt(3);
/** Two-point Gauss quadrature, as shares of a length. It is exact for a cubic. */
const GAUSS_POINTS = [0.5 - ROOT_3 / 6, 0.5 + ROOT_3 / 6];

const CLAMP: Stretch = {reach: 0, inertia: Infinity, withOverloads: Infinity, following: 1, own: 0};

export function beamOf({cantilever, stretches, taper}: Arm, modulusMpa: number): Beam {
  const {clampedMm, loadShare} = cantilever;
  const span = stretches.at(-1)?.reach ?? 0;
  const slices: Slice[] = [];
  let stations: Station[] = [];
  let slice = clampedMm > 0 ? 0 : 1;
  let from = -clampedMm;
  for (const {reach, inertia, withOverloads, following, own} of [CLAMP, ...stretches]) {
    while (from < reach) {
      const edge = span * (slice / SLICES);
      const to = Math.min(reach, edge);
      const lengthMm = (to - from) / 2;
      for (const share of GAUSS_POINTS) {
        const toEye = span - from - share * (to - from);
        const moment = loadShare * toEye;
        const bend = toEye > 0 ? (moment * lengthMm) / (modulusMpa * taper(toEye / span)) : 0;
        stations.push({
          x: clampedMm + from + share * (to - from),
          lengthMm,
          moment,
          following: following * lengthMm,
          own: own * lengthMm,
          first: bend / inertia,
          second: bend / withOverloads,
        });
      }
      from = to;
      if (to < edge) continue;
      slices.push({from: slices.at(-1)?.to ?? 0, to: clampedMm + to, stations});
      stations = [];
      slice++;
    }
  }
  return {cantilever, slices};
}

const stationsOf = ({slices}: Beam) => slices.flatMap(({stations}) => stations);

/** A link that has turned as far as `start`, and by each station's turn times its share. */
function linkFrom(
  start: Turn,
  lengthMm: number,
  stations: readonly Station[],
  shareAt: (x: number) => number,
): Link {
  let {following, own, first, second} = start;
  for (let at = 0, station = stations[0]; station; station = stations[++at]) {
    const share = shareAt(station.x);
    following += share * station.following;
    own += share * station.own;
    first += share * station.first;
    second += share * station.second;
  }
  return {lengthMm, following, own, first, second};
}

const whole = () => 1;

/**
 * The arm as a chain, whose last link runs square from the leaf's end to the eye's center.
 *
 * A slice is two links, at the Gauss points of the least-squares line through its slope. So they
 * are exact for small slopes, and a pack of thirty leaves bends as quickly as one of three.
 * A unit turn at t along the slice lifts that line by (1 − t)·(1 ∓ √3·t) at those points.
 */
export function chainOf({slices}: Beam, eyeHeightMm: number): Link[] {
  const links: Link[] = [];
  let end: Turn = {following: 0, own: 0, first: 0, second: 0};
  for (const {from, to, stations} of slices) {
    const lifted = (lean: number) =>
      linkFrom(end, (to - from) / 2, stations, x => {
        const t = (x - from) / (to - from);
        return (1 - t) * (1 + lean * t);
      });
    links.push(lifted(-ROOT_3), lifted(ROOT_3));
    end = linkFrom(end, 0, stations, whole);
  }
  links.push({...end, lengthMm: eyeHeightMm, own: end.own + Math.PI / 2});
  return links;
}

/** How far each newton bends the longer arm toward the tip of an overload: ∫ m/(E·I)·(tip − x) dx. */
export function gapClosedPerN(beams: readonly Beam[], overloadLengthMm: number): number {
  const longer = beams.reduce((a, b) =>
    b.cantilever.lengthShare > a.cantilever.lengthShare ? b : a,
  );
  const tip = longer.cantilever.lengthShare * overloadLengthMm;
  return stationsOf(longer).reduce((sum, {x, first}) => sum + first * Math.max(0, tip - x), 0);
}

/** The arch, as flat sag, that leaves of their own curve add to the pack's: ∫ (free − κ₀)·m ds. */
export function addedArch(beams: readonly Beam[]): (curvature: number) => number {
  let fixed = 0;
  let perCurvature = 0;
  for (const {moment, lengthMm, following, own} of beams.flatMap(stationsOf)) {
    fixed += moment * own;
    perCurvature += moment * (following - lengthMm);
  }
  return curvature => fixed + curvature * perCurvature;
}
