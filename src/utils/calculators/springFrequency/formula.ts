// One undamped mass on linear springs, through a constant motion ratio.
import {RADIANS_PER_DEGREE, SAME_POINT_MM} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import type {Load} from '../load/formula';
import {isByEnd, wheelLoad} from '../load/formula';
import {inSeries, naturalFrequencyHz, TO_NM_PER_DEG} from '../oscillation';

export interface SprungCorner extends Load {
  readonly springRateNPerMm: number;
  readonly secondSpringNPerMm: number | '';
  readonly springsPerWheel: number;
  readonly preloadMm: number;
  readonly ratioFrom: 'measured' | 'arm' | 'solidAxle' | 'fork';
  readonly motionRatio: number;
  readonly springArmMm: number;
  readonly wheelArmMm: number;
  readonly springSpacingMm: number;
  readonly rakeDeg: number;
  readonly springAngleDeg: number;
  readonly sprungCornerMassKg: number;
  readonly measuredSagMm: number;
  readonly measuredFreeSagMm: number | '';
  readonly bumpTravelMm: number | '';
  readonly targetSagMm: number | '';
  readonly targetFreeSagMm: number | '';
  readonly tireRateNPerMm: number | '';
  readonly trackMm: number | '';
}

const cosine = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** R, the spring's travel for each unit that the wheel rises. A raked fork travels farther. */
function effectiveRatio(corner: SprungCorner): number {
  if (corner.ratioFrom === 'fork') return 1 / cosine(corner.rakeDeg);
  const levers = {
    measured: corner.motionRatio,
    arm: corner.springArmMm / corner.wheelArmMm,
    solidAxle: 1,
  };
  return levers[corner.ratioFrom] * cosine(corner.springAngleDeg);
}

/** In a roll φ each wheel, s/2 from the middle, moves φ·s/2, and pushes back on that same lever. */
function rollStiffness(corner: SprungCorner, wheelRateNPerMm: number) {
  const wheels = isByEnd(corner) ? corner.wheelsOnAxle : 2;
  if (corner.ratioFrom === 'fork' || wheels === 1) return undefined;
  const spanMm = corner.ratioFrom === 'solidAxle' ? corner.springSpacingMm : corner.trackMm;
  return spanMm === '' ? null : wheels * wheelRateNPerMm * (spanMm / 2) ** 2 * TO_NM_PER_DEG;
}

/** One spring: its rate and preload, and its travel per mm of sag. */
interface Spring {
  readonly rate: number;
  readonly preloadMm: number;
  readonly perSag: number;
}

/** The force in one spring, with and without the added load. */
interface Forces {
  readonly fullN: number;
  readonly presentN: number;
  readonly hasAdded: boolean;
}

/** Hooke's law: force = rate × (preload + sag × S). */
const forceAt = ({rate, preloadMm, perSag}: Spring, sagMm: number) =>
  rate * (preloadMm + sagMm * perSag);

/** Nothing moves until the load is more than the preload's force. */
const sagUnder = ({rate, preloadMm, perSag}: Spring, forceN: number) =>
  Math.max(0, forceN / rate - preloadMm) / perSag;

const compressionUnder = ({rate, preloadMm}: Spring, forceN: number) =>
  Math.max(forceN / rate, preloadMm);

/** A spring of known rate is a scale, so a measured sag weighs the corner. */
function forcesOn(corner: SprungCorner, spring: Spring, newtonsPerKg: number): Forces {
  if (corner.massFrom === 'sag') {
    const {measuredSagMm, measuredFreeSagMm} = corner;
    return {
      fullN: forceAt(spring, measuredSagMm),
      presentN: forceAt(spring, measuredFreeSagMm || measuredSagMm),
      hasAdded: measuredFreeSagMm !== '',
    };
  }
  const {presentKg, fullKg, hasAdded} = wheelLoad(corner, corner.sprungCornerMassKg);
  return {fullN: fullKg * newtonsPerKg, presentN: presentKg * newtonsPerKg, hasAdded};
}

/** Each target is one case of Hooke's law. One fixes the preload, and two fix the rate as well. */
function forTargets({targetSagMm, targetFreeSagMm}: SprungCorner, spring: Spring, forces: Forces) {
  if (targetSagMm === '') return undefined;
  const addedN = forces.fullN - forces.presentN;
  const needed =
    targetFreeSagMm === ''
      ? undefined
      : addedN > 0
        ? addedN / ((targetSagMm - targetFreeSagMm) * spring.perSag)
        : null;
  const rate = needed ?? spring.rate;
  return {needed, ...spring, rate, preloadMm: forces.fullN / rate - targetSagMm * spring.perSag};
}

/** Of the spring and preload that the targets ask for, or else of the present ones. */
function adviceOf(corner: SprungCorner, present: Spring, forces: Forces) {
  const targeted = forTargets(corner, present, forces);
  const advised = targeted ?? present;
  const ifPossible = (mm: number) => (advised.preloadMm < -SAME_POINT_MM ? null : mm);
  const {bumpTravelMm} = corner;
  return {
    springNeededNPerMm: targeted?.needed,
    preloadNeededMm: targeted?.preloadMm,
    freeSagAfterMm:
      targeted && forces.hasAdded ? ifPossible(sagUnder(advised, forces.presentN)) : undefined,
    springTravelNeededMm:
      bumpTravelMm === ''
        ? undefined
        : ifPossible(compressionUnder(advised, forces.fullN) + bumpTravelMm * advised.perSag),
  };
}

function withTire({tireRateNPerMm}: SprungCorner, wheelRateNPerMm: number, massKg: number) {
  if (tireRateNPerMm === '') return undefined;
  const rideRateNPerMm = inSeries(wheelRateNPerMm, tireRateNPerMm);
  return {rideRateNPerMm, rideFrequencyHz: naturalFrequencyHz(rideRateNPerMm, massKg)};
}

/** By virtual work a spring's force is the wheel's ÷ R, so the wheel's rate is the spring's × R². */
export function solveCorner(corner: SprungCorner) {
  const {springRateNPerMm, secondSpringNPerMm, springsPerWheel, preloadMm} = corner;
  const ratio = effectiveRatio(corner);
  const combined =
    secondSpringNPerMm === '' ? undefined : inSeries(springRateNPerMm, secondSpringNPerMm);
  const rate = combined ?? springRateNPerMm;
  const wheelRateNPerMm = springsPerWheel * rate * ratio ** 2;
  // A fork's sag is measured along its legs, where the springs are.
  const spring = {rate, preloadMm, perSag: corner.ratioFrom === 'fork' ? 1 : ratio};

  const newtonsPerKg = GRAVITY / (springsPerWheel * ratio);
  const forces = forcesOn(corner, spring, newtonsPerKg);
  const cornerMassKg = forces.fullN / newtonsPerKg;
  const sagMm = sagUnder(spring, forces.fullN);
  const freeSagMm = forces.hasAdded ? sagUnder(spring, forces.presentN) : undefined;
  const springCompressionMm = compressionUnder(spring, forces.fullN);

  return {
    results: {
      frequencyHz: naturalFrequencyHz(wheelRateNPerMm, cornerMassKg),
      wheelRateNPerMm,
      effectiveRatio: ratio,
      combinedRateNPerMm: combined,
      springRollNmPerDeg: rollStiffness(corner, wheelRateNPerMm),
      sagMm,
      freeSagMm,
      addedSagMm: freeSagMm === undefined ? undefined : sagMm - freeSagMm,
      cornerMassKg,
      springLoadN: rate * springCompressionMm,
      springCompressionMm,
      ...adviceOf(corner, spring, forces),
      ...withTire(corner, wheelRateNPerMm, cornerMassKg),
    },
  };
}

export type CornerModel = ReturnType<typeof solveCorner>;
