import {GRAVITY} from '../../units/units';
import {naturalFrequencyHz, TO_NM_PER_DEG} from '../oscillation';
import type {Balance} from './balance';
import {balanceOf} from './balance';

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
  readonly knownRateNPerMm: number | '';
  readonly newOuterDiameterMm: number | '';
  readonly newWallThicknessMm: number | '';
}

export interface TorsionBar extends Bar {
  readonly loadKg: number | '';
}

export interface AntiRollBar extends Bar, Balance {
  readonly construction: 'separate' | 'bent';
  /** Empty for separate arms, which are rigid. */
  readonly bendingArmLengthMm: number | '';
  readonly bushSpacingMm: number | '';
  readonly elasticModulusMpa: number;
  readonly balance: 'off' | 'on';
}

export function boreOf(bar: Bar): number {
  if (bar.section === 'solid') return 0;
  return bar.boreBy === 'wall'
    ? bar.outerDiameterMm - 2 * bar.wallThicknessMm
    : bar.innerDiameterMm;
}

/** J = π·(Do⁴ − Di⁴) / 32 */
const polarMoment = (bar: Bar) => (Math.PI * (bar.outerDiameterMm ** 4 - boreOf(bar) ** 4)) / 32;

/** The other bar, if one is to be fitted. It has this one's shape. */
export function asItWillBe(bar: Bar): Bar {
  const {newOuterDiameterMm: outerDiameterMm, newWallThicknessMm: wall} = bar;
  if (outerDiameterMm === '') return bar;
  return wall === ''
    ? {...bar, outerDiameterMm, section: 'solid'}
    : {...bar, outerDiameterMm, section: 'tubular', boreBy: 'wall', wallThicknessMm: wall};
}

/**
 * 1/k = r²·L / (G·J) + what bending adds, with the far end held and small twists. Both terms go as
 * 1/J and as 1/modulus, so another section or a known rate scales every rate alike.
 */
function barRates(bar: Bar, bentMmPerN: number) {
  const torsional = (bar.shearModulusMpa * polarMoment(bar)) / bar.lengthMm;
  const twistMmPerN = bar.armLengthMm ** 2 / torsional;
  const plain = 1 / (twistMmPerN + bentMmPerN);
  const before = bar.knownRateNPerMm === '' ? plain : bar.knownRateNPerMm;
  const isSwapped = bar.newOuterDiameterMm !== '';
  const growth = polarMoment(asItWillBe(bar)) / polarMoment(bar);
  // Where there was no bar, there is nothing to scale the new one to.
  const scale = (isSwapped && before === 0 ? 1 : before / plain) * growth;
  const rates = {
    rateNPerMm: scale * plain,
    wheelRateNPerMm: scale * plain * bar.motionRatio ** 2,
    torsionalRateNmPerDeg: scale * torsional * TO_NM_PER_DEG,
    rateBeforeNPerMm: isSwapped ? before : undefined,
    rateChangePct: isSwapped ? (before === 0 ? null : 100 * (growth - 1)) : undefined,
  };
  return {rates, byTwistNPerMm: scale / twistMmPerN};
}

/** With its arm level the bar carries T = load × g × r ÷ ratio, and τ = T·Do / (2·J). */
export function solveTorsionBar(bar: TorsionBar) {
  const {rates} = barRates(bar, 0);
  const {loadKg} = bar;
  const torqueNmm = (Number(loadKg) * GRAVITY * bar.armLengthMm) / bar.motionRatio;
  const fitted = asItWillBe(bar);
  return {
    results: {
      ...rates,
      ...(loadKg !== '' && {
        twistDeg: torqueNmm / 1000 / rates.torsionalRateNmPerDeg,
        stressMpa: (torqueNmm * fitted.outerDiameterMm) / (2 * polarMoment(fitted)),
        frequencyHz: naturalFrequencyHz(rates.wheelRateNPerMm, loadKg),
      }),
    },
  };
}

/** e, from the centerline to a link. An arm longer than its lever splays outward by the rest. */
export const linkOffsetMm = ({lengthMm, armLengthMm, bendingArmLengthMm: bentArmMm}: AntiRollBar) =>
  lengthMm / 2 + (bentArmMm === '' ? 0 : Math.sqrt(Math.max(0, bentArmMm ** 2 - armLengthMm ** 2)));

/**
 * ∫ M²/(E·I) per unit force, over both halves, with I = J/2. A bent arm of length C is a cantilever,
 * and gives C³/3. From the bend at h in to the bush at b the moment is e − y, which gives
 * ((e − b)³ − (e − h)³)/3. From there it falls evenly to 0 at the middle, and gives (e − b)²·b/3.
 */
function bendingMmPerN(bar: AntiRollBar): number {
  const arm = Number(bar.bendingArmLengthMm) ** 3;
  const [e, h] = [linkOffsetMm(bar), bar.lengthMm / 2];
  const b = Number(bar.bushSpacingMm) / 2;
  const middle = bar.bushSpacingMm === '' ? 0 : (e - b) ** 3 - (e - h) ** 3 + (e - b) ** 2 * b;
  const cubes = arm + middle;
  return cubes && (4 * cubes) / (3 * bar.elasticModulusMpa * polarMoment(bar));
}

/** In a roll φ each wheel moves φ·track/2, and the bar twists by both: moment = k·φ·track². */
export function solveAntiRollBar(bar: AntiRollBar) {
  const {rates, byTwistNPerMm} = barRates(bar, bendingMmPerN(bar));
  const rollStiffnessNmPerDeg = rates.wheelRateNPerMm * bar.trackMm ** 2 * TO_NM_PER_DEG;
  const hasTwist = bar.construction === 'bent' && bar.knownRateNPerMm === '';
  return {
    results: {
      ...rates,
      rateTwistNPerMm: hasTwist ? byTwistNPerMm : undefined,
      rollWheelRateNPerMm: 2 * rates.wheelRateNPerMm,
      rollStiffnessNmPerDeg,
      ...(bar.balance === 'on' ? balanceOf(bar, rollStiffnessNmPerDeg) : undefined),
    },
  };
}

export type AntiRollModel = ReturnType<typeof solveAntiRollBar>;
