// Leaves of one thickness. Each compliance is ∫ x²/(E·I) dx from the eye to the clamp.
import type {Arm, Cantilever, Stack} from './cantilevers';
import {cantileversOf, rateOf, reachOf, secondMoment} from './cantilevers';
import type {LeafSpring} from './spring';

/** A tip this much thinner than the center, or more, bends like a sharp one. */
const LEAST_U = 1e-3;

function armOf(
  {cantilever, reach}: {cantilever: Cantilever; reach: number},
  inertia: number,
  taper: Arm['taper'],
  cuts: readonly number[],
): Arm {
  const stretches = [...cuts, 0].map(u => ({
    reach: reach * (1 - u),
    inertia,
    withOverloads: inertia,
    following: 1,
    own: 0,
  }));
  return {cantilever, stretches, taper};
}

/** A parabolic leaf's curvature climbs toward its tip, so its stretches halve until the taper ends. */
function parabolicCuts(tipU: number): number[] {
  const cuts: number[] = [];
  for (let u = 0.5; u > tipU && u > LEAST_U; u /= 2) cuts.push(u);
  return [...cuts, tipU];
}

/**
 * Quick takes I to fall evenly to nothing at the eye: with no extras, k = 8·E·N·b·t³ / (3·L³).
 * A parabolic leaf's thickness is t·√u, until it is down to the tip's.
 */
export function equalLeaves(spring: LeafSpring, lengthMm: number): Stack {
  const {leaves, thicknessMm} = spring;
  const sides = cantileversOf(spring, lengthMm).map(cantilever => ({
    cantilever,
    reach: reachOf(cantilever, lengthMm),
  }));
  const inertia = secondMoment(spring.widthMm, thicknessMm);
  const perLeaf = inertia * rateOf(sides, ({reach}: {reach: number}) => reach ** 3);
  const fullLength = 3 * leaves * perLeaf;
  const worseArm = Math.max(...sides.map(side => side.cantilever.loadShare * side.reach));
  const stressMpa = (loadN: number) => (loadN * worseArm * thicknessMm) / (2 * leaves * inertia);

  if (spring.method === 'parabolic') {
    const tip = spring.tipThicknessMm / thicknessMm;
    const taper = (u: number) => Math.max(tip, Math.sqrt(u)) ** 3;
    return {
      rate: fullLength / (2 - tip ** 3),
      stressMpa,
      arms: () => sides.map(side => armOf(side, leaves * inertia, taper, parabolicCuts(tip * tip))),
    };
  }
  const counted = leaves + spring.extraFullLengthLeaves / 2;
  return {
    rate: 2 * counted * perLeaf,
    high: fullLength,
    stressMpa,
    arms: () => sides.map(side => armOf(side, counted * inertia, u => u, [])),
  };
}
