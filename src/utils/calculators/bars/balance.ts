// A rigid chassis that rolls on both ends' springs, bars and tires.
import {RADIANS_PER_DEGREE} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import {inSeries, TO_NM_PER_DEG} from '../oscillation';

export interface Balance {
  /** Where this bar is. */
  readonly axle: 'front' | 'rear';
  readonly trackMm: number;
  readonly otherTrackMm: number;
  readonly frontSpringRollNmPerDeg: number;
  readonly rearSpringRollNmPerDeg: number;
  readonly otherBarNmPerDeg: number;
  readonly massKg: number;
  readonly frontWeightPct: number;
  readonly unsprungMassKg: number;
  readonly cgHeightMm: number;
  readonly frontRollCenterMm: number;
  readonly rearRollCenterMm: number;
  readonly tireRateNPerMm: number | '';
}

/** What a scale under one wheel reads, at the front and at the rear. */
export const wheelMassesKg = ({massKg, frontWeightPct}: Balance) =>
  [massKg * (frontWeightPct / 200), massKg * ((100 - frontWeightPct) / 200)] as const;

/** An end's tires carry the same moment as its springs and bar. Each moves φ·track/2. */
function endStiffness(car: Balance, end: Balance['axle'], thisBar: number) {
  const isThisEnd = end === car.axle;
  const springs = end === 'front' ? car.frontSpringRollNmPerDeg : car.rearSpringRollNmPerDeg;
  const sprung = springs + (isThisEnd ? thisBar : car.otherBarNmPerDeg);
  if (car.tireRateNPerMm === '') return sprung;
  const trackMm = isThisEnd ? car.trackMm : car.otherTrackMm;
  return inSeries(sprung, ((car.tireRateNPerMm * trackMm ** 2) / 2) * TO_NM_PER_DEG);
}

/**
 * The sprung mass lies between the axles as their sprung masses say, and the roll axis joins the two
 * centers. At 1 g its weight makes a moment M about that axis. Leaning by φ moves the weight sideways
 * and adds M·φ, so K·φ = M + M·φ.
 */
export function balanceOf(car: Balance, barNmPerDeg: number) {
  const [frontKg = 0, rearKg = 0] = wheelMassesKg(car).map(kg => 2 * (kg - car.unsprungMassKg));
  const sprungMassKg = frontKg + rearKg;
  const frontShare = frontKg / sprungMassKg;
  const rollAxisHeightMm =
    frontShare * car.frontRollCenterMm + (1 - frontShare) * car.rearRollCenterMm;
  const front = endStiffness(car, 'front', barNmPerDeg);
  const totalRollNmPerDeg = front + endStiffness(car, 'rear', barNmPerDeg);
  const momentNm = (sprungMassKg * GRAVITY * (car.cgHeightMm - rollAxisHeightMm)) / 1000;
  const spare = totalRollNmPerDeg - momentNm * RADIANS_PER_DEGREE;
  return {
    sprungMassKg,
    rollAxisHeightMm,
    totalRollNmPerDeg,
    frontRollSharePct: (100 * front) / totalRollNmPerDeg,
    rollGradientDegPerG: spare > 0 ? momentNm / spare : null,
  };
}
