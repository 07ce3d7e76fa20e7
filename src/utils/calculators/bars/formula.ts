import {RADIANS_PER_DEGREE} from '../../geometry/plane';

export interface Bar {
  readonly section: 'solid' | 'tubular';
  readonly outerDiameterMm: number;
  readonly boreBy: 'diameter' | 'wall';
  readonly innerDiameterMm: number;
  readonly wallThicknessMm: number;
  readonly lengthMm: number;
  readonly armLengthMm: number;
  readonly motionRatio: number;
  readonly shearModulusMpa: number;
}

export interface AntiRollBar extends Bar {
  readonly trackMm: number;
  readonly bendingArmLengthMm: number | '';
  readonly elasticModulusMpa: number;
}

/** Turns N·mm per radian into N·m per degree. */
const TO_NM_PER_DEG = RADIANS_PER_DEGREE / 1000;

export function boreOf(bar: Bar): number {
  if (bar.section === 'solid') return 0;
  return bar.boreBy === 'wall'
    ? bar.outerDiameterMm - 2 * bar.wallThicknessMm
    : bar.innerDiameterMm;
}

/** J = π·(Do⁴ − Di⁴) / 32 */
const polarMoment = (bar: Bar) => (Math.PI * (bar.outerDiameterMm ** 4 - boreOf(bar) ** 4)) / 32;

/** 1/k = r²·L / (G·J) + the arms' own compliance, with the far end held and small twists. */
function barRates(bar: Bar, armComplianceMmPerN: number) {
  const torsional = (bar.shearModulusMpa * polarMoment(bar)) / bar.lengthMm;
  const rateNPerMm = 1 / (bar.armLengthMm ** 2 / torsional + armComplianceMmPerN);
  return {
    rateNPerMm,
    wheelRateNPerMm: rateNPerMm * bar.motionRatio ** 2,
    torsionalRateNmPerDeg: torsional * TO_NM_PER_DEG,
  };
}

export const torsionBarResults = (bar: Bar) => barRates(bar, 0);

/** Each of the two arms is a cantilever of the bar's own section: C³ / (3·E·I), with I = J/2. */
export function antiRollBarResults(bar: AntiRollBar) {
  const armMm = bar.bendingArmLengthMm;
  const bending = (bar.elasticModulusMpa * polarMoment(bar)) / 2;
  const rates = barRates(bar, armMm === '' ? 0 : (2 * armMm ** 3) / (3 * bending));
  return {
    ...rates,
    rollWheelRateNPerMm: 2 * rates.wheelRateNPerMm,
    rollStiffnessNmPerDeg: rates.wheelRateNPerMm * bar.trackMm ** 2 * TO_NM_PER_DEG,
  };
}
