export interface CoilSpring {
  readonly wireDiameterMm: number;
  readonly diameterAt: 'mean' | 'outside' | 'inside';
  readonly coilDiameterMm: number;
  readonly activeCoils: number;
  readonly inactiveCoils: number;
  readonly shearModulusMpa: number;
  readonly freeLengthMm: number | '';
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

/**
 * The wire is a torsion bar of length π·D·n on an arm of D/2, so k = G·d⁴ / (8·D³·n). It is round,
 * of one size, and wound at one diameter and pitch.
 */
export function solveCoil(coil: CoilSpring) {
  const {wireDiameterMm: d, freeLengthMm} = coil;
  const meanDiameterMm = meanDiameterOf(coil);
  const springIndex = meanDiameterMm / d;
  const rateNPerMm = (coil.shearModulusMpa * d) / (8 * springIndex ** 3 * coil.activeCoils);
  const solidHeightMm = solidHeightOf(coil);
  return {
    results: {
      rateNPerMm,
      outsideDiameterMm: meanDiameterMm + d,
      meanDiameterMm,
      insideDiameterMm: meanDiameterMm - d,
      springIndex,
      solidHeightMm,
      ...(freeLengthMm !== '' && atSolid(freeLengthMm - solidHeightMm, rateNPerMm, springIndex, d)),
    },
  };
}

export type CoilModel = ReturnType<typeof solveCoil>;
