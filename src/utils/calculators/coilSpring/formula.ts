export interface CoilSpring {
  readonly wireDiameterMm: number;
  readonly diameterAt: 'mean' | 'outside' | 'inside';
  readonly coilDiameterMm: number;
  readonly activeCoils: number;
  readonly inactiveCoils: number;
  readonly shearModulusMpa: number;
  readonly freeLengthMm: number | '';
  readonly cutCoils: number | '';
  readonly knownRateNPerMm: number | '';
}

/** Wire diameters to add to the measured diameter to reach the center of the wire. */
export const WIRES_TO_MEAN = {mean: 0, outside: -1, inside: 1};

export const meanDiameterOf = (coil: CoilSpring) =>
  coil.coilDiameterMm + WIRES_TO_MEAN[coil.diameterAt] * coil.wireDiameterMm;

export const solidHeightOf = (coil: CoilSpring) =>
  (coil.activeCoils + coil.inactiveCoils) * coil.wireDiameterMm;

/** Wahl's correction for the curvature of the wire and for direct shear. */
const wahlFactor = (index: number) => (4 * index - 1) / (4 * index - 4) + 0.615 / index;

/** The torque F·D/2 on a round section gives a shear stress of 8·F·D / (π·d³). */
function atSolid(travelToSolidMm: number, rateNPerMm: number, index: number, wireMm: number) {
  const loadAtSolidN = rateNPerMm * travelToSolidMm;
  const stressAtSolidMpa = (wahlFactor(index) * 8 * loadAtSolidN * index) / (Math.PI * wireMm ** 2);
  return {travelToSolidMm, loadAtSolidN, stressAtSolidMpa};
}

/** The dead coils are closed, so the rest of the length is the active ones', a pitch to each. */
function lengthLeft({freeLengthMm, cutCoils, ...coil}: CoilSpring) {
  if (freeLengthMm === '') return null;
  const pitchMm = (freeLengthMm - coil.inactiveCoils * coil.wireDiameterMm) / coil.activeCoils;
  return freeLengthMm - (cutCoils || 0) * pitchMm;
}

/**
 * The wire is a torsion bar of length π·D·n on an arm of D/2, so k = G·d⁴ / (8·D³·n). It is round,
 * of one size, and wound at one diameter and pitch. A cut changes only n.
 */
export function solveCoil(coil: CoilSpring) {
  const {wireDiameterMm: d, activeCoils, cutCoils, knownRateNPerMm} = coil;
  const meanDiameterMm = meanDiameterOf(coil);
  const springIndex = meanDiameterMm / d;
  const rateBeforeNPerMm =
    knownRateNPerMm || (coil.shearModulusMpa * d) / (8 * springIndex ** 3 * activeCoils);
  const stiffening = activeCoils / (activeCoils - (cutCoils || 0));
  const rateNPerMm = rateBeforeNPerMm * stiffening;
  const solidHeightMm = solidHeightOf(coil) - (cutCoils || 0) * d;
  const lengthMm = lengthLeft(coil);
  return {
    results: {
      rateNPerMm,
      outsideDiameterMm: meanDiameterMm + d,
      meanDiameterMm,
      insideDiameterMm: meanDiameterMm - d,
      springIndex,
      solidHeightMm,
      ...(lengthMm !== null && atSolid(lengthMm - solidHeightMm, rateNPerMm, springIndex, d)),
      ...(cutCoils !== '' && {
        rateBeforeNPerMm,
        rateChangePct: 100 * (stiffening - 1),
        cutLengthMm: lengthMm,
      }),
    },
  };
}

export type CoilModel = ReturnType<typeof solveCoil>;
