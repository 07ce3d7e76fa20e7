// A pack rated leaf by leaf. Every list of leaves here is sorted longest first.
import type {Cantilever} from './cantilevers';
import {rateOf, reachOf, secondMoment} from './cantilevers';

export interface Leaf {
  readonly lengthMm: number;
  readonly thicknessMm: number;
  readonly isOverload: boolean;
}

/** One leaf's part beyond the clamp, on one side. */
interface Blade {
  readonly reach: number;
  readonly inertia: number;
  readonly leaf: Leaf;
}

/** A cantilever with its leaves. */
interface Side {
  readonly loadShare: number;
  readonly blades: readonly Blade[];
}

/** Equal lengths keep their row order, top first. */
export const longestFirst = (leaves: readonly Leaf[]) =>
  [...leaves].sort((a, b) => b.lengthMm - a.lengthMm);

export function sideOf(cantilever: Cantilever, leaves: readonly Leaf[], widthMm: number): Side {
  const blades: Blade[] = [];
  for (const leaf of leaves) {
    const reach = reachOf(cantilever, leaf.lengthMm);
    if (reach > 0) blades.push({reach, inertia: secondMoment(widthMm, leaf.thicknessMm), leaf});
  }
  return {loadShare: cantilever.loadShare, blades};
}

export const mainLeavesOf = ({loadShare, blades}: Side): Side => ({
  loadShare,
  blades: blades.filter(({leaf}) => !leaf.isOverload),
});

/** E·c if all leaves bend to one curve wherever they overlap: a stepped beam. The stiff bound. */
function commonCurvature({blades}: Side): number {
  const span = blades[0]?.reach ?? 0;
  let compliance = 0;
  let inertia = 0;
  let startCubed = 0;
  blades.forEach((blade, index) => {
    const end = span - (blades[index + 1]?.reach ?? 0);
    const endCubed = end * end * end;
    inertia += blade.inertia;
    compliance += (endCubed - startCubed) / (3 * inertia);
    startCubed = endCubed;
  });
  return compliance;
}

/** E·c if each leaf props the one above only at its own tip. The soft bound. */
function tipContact({blades}: Side): number {
  let u = 0;
  return blades.reduceRight((below, {reach, inertia}) => {
    const alone = (reach * reach * reach) / (3 * inertia);
    const coupling = (u * u * (3 * reach - u)) / (6 * inertia);
    const relief = u > 0 ? (coupling * coupling) / ((u * u * u) / (3 * inertia) + below) : 0;
    u = reach;
    return alone - relief;
  }, 0);
}

/** The rate in N/mm by both models. */
export const packRates = (sides: readonly Side[], elasticModulusMpa: number) => ({
  rate: elasticModulusMpa * rateOf(sides, commonCurvature),
  low: elasticModulusMpa * rateOf(sides, tipContact),
});

/** A leaf's stress at one place, in MPa for each newton of either stage's load. */
interface StressPoint {
  readonly perFirstStage: number;
  readonly perSecondStage: number;
}

/** M·t / (2·ΣI) for the thickest leaf of each stage, just beyond each tip and at the clamp. */
function stressPoints({blades, loadShare}: Side): StressPoint[] {
  const span = blades[0]?.reach ?? 0;
  const points: StressPoint[] = [];
  let mainInertia = 0;
  let allInertia = 0;
  let thickestMain = 0;
  let thickestOverload = 0;
  blades.forEach(({reach, inertia, leaf}, index) => {
    allInertia += inertia;
    if (leaf.isOverload) {
      thickestOverload = Math.max(thickestOverload, leaf.thicknessMm);
    } else {
      mainInertia += inertia;
      thickestMain = Math.max(thickestMain, leaf.thicknessMm);
    }
    const station = blades[index + 1]?.reach ?? 0;
    if (station === reach) return;
    const halfArm = (loadShare * (span - station)) / 2;
    points.push({
      perFirstStage: (halfArm * thickestMain) / mainInertia,
      perSecondStage: (halfArm * thickestMain) / allInertia,
    });
    if (thickestOverload > thickestMain) {
      points.push({perFirstStage: 0, perSecondStage: (halfArm * thickestOverload) / allInertia});
    }
  });
  return points;
}

/** Peak stress, from the load that bends only the main leaves and the rest, which bends all. */
export function packStress(sides: readonly Side[]) {
  const points = sides.flatMap(stressPoints);
  return (firstStageN: number, secondStageN: number) => {
    let peak = 0;
    for (const {perFirstStage, perSecondStage} of points) {
      peak = Math.max(peak, perFirstStage * firstStageN + perSecondStage * secondStageN);
    }
    return peak;
  };
}
