import {RADIANS_PER_DEGREE} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import {naturalFrequencyHz} from '../oscillation';

export interface SprungCorner {
  readonly springRateNPerMm: number;
  readonly springsPerWheel: number;
  readonly motionRatio: number;
  readonly springAngleDeg: number;
  readonly massFrom: 'vehicle' | 'corner';
  readonly sprungCornerMassKg: number;
  readonly massKg: number;
  readonly frontWeightPct: number;
  readonly axle: 'front' | 'rear';
  readonly wheelsOnAxle: number;
  readonly unsprungMassKg: number;
  readonly tireRateNPerMm: number | '';
}

/** What a scale under this wheel would read. */
export function wheelShareKg({massKg, frontWeightPct, axle, wheelsOnAxle}: SprungCorner): number {
  const axlePct = axle === 'front' ? frontWeightPct : 100 - frontWeightPct;
  return (massKg * (axlePct / 100)) / wheelsOnAxle;
}

/** One undamped mass on a linear spring, through a constant motion ratio. */
export function springFrequencyResults(corner: SprungCorner) {
  const ratio = corner.motionRatio * Math.cos(corner.springAngleDeg * RADIANS_PER_DEGREE);
  const wheelRateNPerMm = corner.springsPerWheel * corner.springRateNPerMm * ratio ** 2;
  const cornerMassKg =
    corner.massFrom === 'corner'
      ? corner.sprungCornerMassKg
      : wheelShareKg(corner) - corner.unsprungMassKg;
  const springLoadN = (cornerMassKg * GRAVITY) / (corner.springsPerWheel * ratio);
  const onSprings = {
    frequencyHz: naturalFrequencyHz(wheelRateNPerMm, cornerMassKg),
    wheelRateNPerMm,
    cornerMassKg,
    sagMm: (cornerMassKg * GRAVITY) / wheelRateNPerMm,
    springLoadN,
    springCompressionMm: springLoadN / corner.springRateNPerMm,
  };
  if (corner.tireRateNPerMm === '') return onSprings;

  const rideRateNPerMm = 1 / (1 / wheelRateNPerMm + 1 / corner.tireRateNPerMm);
  const rideFrequencyHz = naturalFrequencyHz(rideRateNPerMm, cornerMassKg);
  return {...onSprings, rideRateNPerMm, rideFrequencyHz};
}
