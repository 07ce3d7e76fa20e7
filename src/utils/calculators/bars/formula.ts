import {RADIANS_PER_DEGREE} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import {naturalFrequencyHz, TO_NM_PER_DEG} from '../oscillation';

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

export interface TorsionBar extends Bar {
  readonly loadKg: number | '';
}

export interface AntiRollBar extends Bar {
  readonly trackMm: number;
  readonly bendingArmLengthMm: number | '';
  readonly bushSpacingMm: number | '';
  readonly elasticModulusMpa: number;
  readonly balance: 'off' | 'on';
  readonly axle: 'front' | 'rear';
  readonly frontSpringRollNmPerDeg: number;
  readonly rearSpringRollNmPerDeg: number;
  readonly otherBarNmPerDeg: number;
  readonly sprungMassKg: number;
  readonly cgHeightMm: number;
  readonly rollAxisHeightMm: number;
}

export function boreOf(bar: Bar): number {
  if (bar.section === 'solid') return 0;
  return bar.boreBy === 'wall'
    ? bar.outerDiameterMm - 2 * bar.wallThicknessMm
    : bar.innerDiameterMm;
}

/** J = π·(Do⁴ − Di⁴) / 32 */
const polarMoment = (bar: Bar) => (Math.PI * (bar.outerDiameterMm ** 4 - boreOf(bar) ** 4)) / 32;

/** 1/k = r²·L / (G·J) + what bending adds, with the far end held and small twists. */
function barRates(bar: Bar, bentMmPerN: number) {
  const torsional = (bar.shearModulusMpa * polarMoment(bar)) / bar.lengthMm;
  const rateNPerMm = 1 / (bar.armLengthMm ** 2 / torsional + bentMmPerN);
  return {
    rateNPerMm,
    wheelRateNPerMm: rateNPerMm * bar.motionRatio ** 2,
    torsionalRateNmPerDeg: torsional * TO_NM_PER_DEG,
  };
}

/** With its arm level the bar carries T = load × g × r ÷ ratio, and τ = T·Do / (2·J). */
export function solveTorsionBar(bar: TorsionBar) {
  const rates = barRates(bar, 0);
  const {loadKg} = bar;
  if (loadKg === '') return {results: rates};
  const torqueNmm = (loadKg * GRAVITY * bar.armLengthMm) / bar.motionRatio;
  return {
    results: {
      ...rates,
      twistDeg: torqueNmm / 1000 / rates.torsionalRateNmPerDeg,
      stressMpa: (torqueNmm * bar.outerDiameterMm) / (2 * polarMoment(bar)),
      frequencyHz: naturalFrequencyHz(rates.wheelRateNPerMm, loadKg),
    },
  };
}

/** e, from the centerline to a link. An arm longer than its lever splays outward by the rest. */
export const linkOffsetMm = ({lengthMm, armLengthMm}: Bar, bentArmMm: number | '') =>
  lengthMm / 2 + (bentArmMm === '' ? 0 : Math.sqrt(Math.max(0, bentArmMm ** 2 - armLengthMm ** 2)));

/**
 * ∫ M²/(E·I) per unit force, over both halves, with I = J/2. A bent arm of length C is a cantilever,
 * and gives C³/3. From the bend at h in to the bush at b the moment is e − y, which gives
 * ((e − b)³ − (e − h)³)/3. From there it falls evenly to 0 at the middle, and gives (e − b)²·b/3.
 */
function bendingMmPerN(bar: AntiRollBar, bentArmMm: number | ''): number {
  const arm = bentArmMm === '' ? 0 : bentArmMm ** 3;
  const [e, h] = [linkOffsetMm(bar, bentArmMm), bar.lengthMm / 2];
  const b = Number(bar.bushSpacingMm) / 2;
  const middle = bar.bushSpacingMm === '' ? 0 : (e - b) ** 3 - (e - h) ** 3 + (e - b) ** 2 * b;
  const cubes = arm + middle;
  return cubes && (4 * cubes) / (3 * bar.elasticModulusMpa * polarMoment(bar));
}

/**
 * At 1 g the body's weight makes a moment M about the roll axis. Leaning by φ moves that weight
 * sideways and adds M·φ, so K·φ = M + M·φ. Tires and chassis are rigid.
 */
function balanceOf(car: AntiRollBar, barNmPerDeg: number) {
  const frontBar = car.axle === 'front' ? barNmPerDeg : car.otherBarNmPerDeg;
  const totalRollNmPerDeg =
    car.frontSpringRollNmPerDeg + car.rearSpringRollNmPerDeg + barNmPerDeg + car.otherBarNmPerDeg;
  const momentNm = (car.sprungMassKg * GRAVITY * (car.cgHeightMm - car.rollAxisHeightMm)) / 1000;
  const spare = totalRollNmPerDeg - momentNm * RADIANS_PER_DEGREE;
  return {
    totalRollNmPerDeg,
    frontRollSharePct: (100 * (car.frontSpringRollNmPerDeg + frontBar)) / totalRollNmPerDeg,
    rollGradientDegPerG: spare > 0 ? momentNm / spare : null,
  };
}

export function solveAntiRollBar(bar: AntiRollBar) {
  const ratesWith = (bentArmMm: number | '') => barRates(bar, bendingMmPerN(bar, bentArmMm));
  const rates = ratesWith(bar.bendingArmLengthMm);
  const rollStiffnessNmPerDeg = rates.wheelRateNPerMm * bar.trackMm ** 2 * TO_NM_PER_DEG;
  return {
    results: {
      ...rates,
      // The shortest that a bent arm can be is its lever.
      rateBentNPerMm:
        bar.bendingArmLengthMm === '' ? ratesWith(bar.armLengthMm).rateNPerMm : undefined,
      rollWheelRateNPerMm: 2 * rates.wheelRateNPerMm,
      rollStiffnessNmPerDeg,
      ...(bar.balance === 'on' ? balanceOf(bar, rollStiffnessNmPerDeg) : undefined),
    },
  };
}
