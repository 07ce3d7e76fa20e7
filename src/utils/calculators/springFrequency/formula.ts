// One undamped mass on linear springs, through a constant motion ratio.
import {RADIANS_PER_DEGREE} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import type {Load} from '../load/formula';
import {wheelLoad} from '../load/formula';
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
  const wheels = corner.massFrom === 'corner' ? 2 : corner.wheelsOnAxle;
  if (corner.ratioFrom === 'fork' || wheels === 1) return undefined;
  const spanMm = corner.ratioFrom === 'solidAxle' ? corner.springSpacingMm : corner.trackMm;
  return spanMm === '' ? null : wheels * wheelRateNPerMm * (spanMm / 2) ** 2 * TO_NM_PER_DEG;
}

/** One spring: its rate, its force with and without the added load, and its travel per mm of sag. */
interface Spring {
  readonly rate: number;
  readonly fullN: number;
  readonly presentN: number;
  readonly perSag: number;
}

/** Each target gives force = rate × (preload + sag × S). Two of them fix both unknowns. */
function forTargets({targetSagMm, targetFreeSagMm}: SprungCorner, spring: Spring) {
  if (targetSagMm === '') return undefined;
  const {fullN, presentN, perSag} = spring;
  const addedN = fullN - presentN;
  const needed =
    targetFreeSagMm === ''
      ? undefined
      : addedN > 0
        ? addedN / ((targetSagMm - targetFreeSagMm) * perSag)
        : null;
  return {
    springNeededNPerMm: needed,
    preloadNeededMm: fullN / (needed ?? spring.rate) - targetSagMm * perSag,
  };
}

function withTire({tireRateNPerMm}: SprungCorner, wheelRateNPerMm: number, massKg: number) {
  if (tireRateNPerMm === '') return undefined;
  const rideRateNPerMm = inSeries(wheelRateNPerMm, tireRateNPerMm);
  return {rideRateNPerMm, rideFrequencyHz: naturalFrequencyHz(rideRateNPerMm, massKg)};
}

export function solveCorner(corner: SprungCorner) {
  const {springRateNPerMm, secondSpringNPerMm, springsPerWheel, preloadMm} = corner;
  const {presentKg, fullKg, hasAdded} = wheelLoad(corner, corner.sprungCornerMassKg);
  const ratio = effectiveRatio(corner);
  const combined =
    secondSpringNPerMm === '' ? undefined : inSeries(springRateNPerMm, secondSpringNPerMm);
  const rate = combined ?? springRateNPerMm;
  const wheelRateNPerMm = springsPerWheel * rate * ratio ** 2;

  const forceOf = (massKg: number) => (massKg * GRAVITY) / (springsPerWheel * ratio);
  const [fullN, presentN] = [forceOf(fullKg), forceOf(presentKg)];
  // A fork's sag is measured along its legs, where the springs are.
  const perSag = corner.ratioFrom === 'fork' ? 1 : ratio;
  // Nothing moves until the load is more than the preload's force.
  const sagUnder = (forceN: number) => Math.max(0, forceN / rate - preloadMm) / perSag;
  const springLoadN = Math.max(fullN, rate * preloadMm);

  return {
    results: {
      frequencyHz: naturalFrequencyHz(wheelRateNPerMm, fullKg),
      wheelRateNPerMm,
      effectiveRatio: ratio,
      combinedRateNPerMm: combined,
      springRollNmPerDeg: rollStiffness(corner, wheelRateNPerMm),
      sagMm: sagUnder(fullN),
      freeSagMm: hasAdded ? sagUnder(presentN) : undefined,
      addedSagMm: hasAdded ? sagUnder(fullN) - sagUnder(presentN) : undefined,
      cornerMassKg: fullKg,
      springLoadN,
      springCompressionMm: springLoadN / rate,
      ...forTargets(corner, {rate, fullN, presentN, perSag}),
      ...withTire(corner, wheelRateNPerMm, fullKg),
    },
  };
}

export type CornerModel = ReturnType<typeof solveCorner>;
