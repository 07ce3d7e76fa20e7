// Small deflections of flat, frictionless leaves of one width, with freely pivoting eyes.
import {GRAVITY} from '../../units/units';
import {naturalFrequencyHz} from '../oscillation';
import type {Mounting} from './cantilevers';
import {cantileversOf, rateOf, reachOf, secondMoment} from './cantilevers';
import type {Leaf} from './pack';
import {longestFirst, mainLeavesOf, packRates, packStress, sideOf} from './pack';

export interface LeafSpring extends Mounting {
  readonly method: 'quick' | 'pack' | 'parabolic';
  readonly leaves: number;
  readonly lengthMm: number;
  readonly widthMm: number;
  readonly thicknessMm: number;
  readonly extraFullLengthLeaves: number;
  readonly tipThicknessMm: number;
  readonly overloadTravelMm: number;
  readonly elasticModulusMpa: number;
}

interface Rates {
  readonly rateNPerMm: number;
  readonly rateHighNPerMm?: number;
  readonly rateLowNPerMm?: number;
  readonly overloadRateNPerMm?: number;
  readonly overloadRateLowNPerMm?: number;
  readonly overloadLoadKg?: number;
}

interface Model {
  readonly rates: Rates;
  readonly stressMpa: (firstStageN: number, secondStageN: number) => number;
}

/** With no extras, the quick method is k = 8·E·N·b·t³ / (3·L³). */
function equalLeaves(spring: LeafSpring): Model {
  const {leaves, lengthMm, thicknessMm} = spring;
  const cantilevers = cantileversOf(spring, lengthMm);
  const inertia = secondMoment(spring.widthMm, thicknessMm);
  const perLeaf =
    spring.elasticModulusMpa * inertia * rateOf(cantilevers, side => reachOf(side, lengthMm) ** 3);
  const fullLength = 3 * leaves * perLeaf;
  const rates =
    spring.method === 'parabolic'
      ? {rateNPerMm: fullLength / (2 - (spring.tipThicknessMm / thicknessMm) ** 3)}
      : {
          rateNPerMm: (2 * leaves + spring.extraFullLengthLeaves) * perLeaf,
          rateHighNPerMm: fullLength,
        };
  const worseArm = Math.max(...cantilevers.map(side => side.loadShare * reachOf(side, lengthMm)));
  return {rates, stressMpa: loadN => (loadN * worseArm * thicknessMm) / (2 * leaves * inertia)};
}

function leafByLeaf(spring: LeafSpring, rows: readonly Leaf[]): Model {
  const leaves = longestFirst(rows);
  const main = leaves.find(leaf => !leaf.isOverload);
  const sides = cantileversOf(spring, main?.lengthMm ?? NaN).map(cantilever =>
    sideOf(cantilever, leaves, spring.widthMm),
  );
  const stressMpa = packStress(sides);

  const first = packRates(sides.map(mainLeavesOf), spring.elasticModulusMpa);
  const rates = {rateNPerMm: first.rate, rateLowNPerMm: first.low};
  if (!leaves.some(leaf => leaf.isOverload)) return {rates, stressMpa};

  const second = packRates(sides, spring.elasticModulusMpa);
  return {
    rates: {
      ...rates,
      overloadRateNPerMm: second.rate,
      overloadRateLowNPerMm: Math.max(second.low, first.low),
      overloadLoadKg: (first.rate * spring.overloadTravelMm) / GRAVITY,
    },
    stressMpa,
  };
}

/** Rates the spring once, and returns its results as a function of the load. */
export function prepareLeafSpring(spring: LeafSpring, rows: readonly Leaf[]) {
  const {rates, stressMpa} =
    spring.method === 'pack' ? leafByLeaf(spring, rows) : equalLeaves(spring);
  const {rateNPerMm, overloadRateNPerMm = rateNPerMm, overloadLoadKg = Infinity} = rates;

  return ({loadKg}: {readonly loadKg: number | ''}) => {
    if (loadKg === '') return {...rates};
    const firstStageN = Math.min(loadKg, overloadLoadKg) * GRAVITY;
    const secondStageN = Math.max(0, loadKg - overloadLoadKg) * GRAVITY;
    return {
      ...rates,
      sagMm: firstStageN / rateNPerMm + secondStageN / overloadRateNPerMm,
      frequencyHz: naturalFrequencyHz(secondStageN > 0 ? overloadRateNPerMm : rateNPerMm, loadKg),
      stressMpa: stressMpa(firstStageN, secondStageN),
    };
  };
}
