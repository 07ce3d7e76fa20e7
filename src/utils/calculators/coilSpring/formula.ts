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

/** k = G·d⁴ / (8·D³·n), for round wire of one size wound at one diameter and pitch. */
export function coilSpringResults(coil: CoilSpring) {
  const d = coil.wireDiameterMm;
  const meanDiameterMm = meanDiameterOf(coil);
  const springIndex = meanDiameterMm / d;
  const rateNPerMm = (coil.shearModulusMpa * d) / (8 * springIndex ** 3 * coil.activeCoils);
  const solidHeightMm = solidHeightOf(coil);
  if (coil.freeLengthMm === '') return {rateNPerMm, meanDiameterMm, springIndex, solidHeightMm};

  const travelToSolidMm = coil.freeLengthMm - solidHeightMm;
  const loadAtSolidN = rateNPerMm * travelToSolidMm;
  return {
    rateNPerMm,
    meanDiameterMm,
    springIndex,
    solidHeightMm,
    travelToSolidMm,
    loadAtSolidN,
    stressAtSolidMpa:
      (wahlFactor(springIndex) * 8 * loadAtSolidN * springIndex) / (Math.PI * d * d),
  };
}
