// A pack rated leaf by leaf. Every list of leaves here is sorted longest first.
import type {Arm, Cantilever, Stack, Stretch} from './cantilevers';
import {cantileversOf, rateOf, reachOf, secondMoment} from './cantilevers';
import type {Leaf, LeafSpring} from './spring';
import {isOverload} from './spring';

/** One leaf's part beyond the clamp, on one side. */
interface Blade {
  readonly reach: number;
  readonly inertia: number;
  readonly leaf: Leaf;
}

/** A stretch that ends at a leaf's tip, with the thickest leaf of each stage in it. */
interface Step extends Stretch {
  /** Where it starts, from the edge of the clamp. */
  readonly from: number;
  readonly thickestMain: number;
  readonly thickestOverload: number;
}

/** A cantilever with its leaves. Its steps run from the eye in. */
interface Side {
  readonly cantilever: Cantilever;
  readonly span: number;
  readonly blades: readonly Blade[];
  readonly steps: readonly Step[];
}

/** Equal lengths keep their row order, top first. */
const longestFirst = (leaves: readonly Leaf[]) =>
  [...leaves].sort((a, b) => b.lengthMm - a.lengthMm);

/** Of an arc of length l and rise h: h = (1 − cos(κ·l/2))/κ, turned round to third order. */
export const curvatureOf = (lengthMm: number, archMm: number) =>
  (8 * archMm) / (lengthMm * lengthMm - (4 * archMm * archMm) / 3);

/** Leaves bolted together take the mean of their free curvatures, weighted by I. */
function stepsOf(blades: readonly Blade[]): Step[] {
  const steps: Step[] = [];
  let inertia = 0;
  let withOverloads = 0;
  let following = 0;
  let own = 0;
  let thickestMain = 0;
  let thickestOverload = 0;
  blades.forEach((blade, index) => {
    const {reach, leaf} = blade;
    withOverloads += blade.inertia;
    if (isOverload(leaf)) {
      thickestOverload = Math.max(thickestOverload, leaf.thicknessMm);
    } else {
      inertia += blade.inertia;
      thickestMain = Math.max(thickestMain, leaf.thicknessMm);
      if (leaf.archMm === '') following += blade.inertia;
      else own += blade.inertia * curvatureOf(leaf.lengthMm, leaf.archMm);
    }
    const from = blades[index + 1]?.reach ?? 0;
    if (from === reach) return;
    steps.push({
      from,
      reach,
      inertia,
      withOverloads,
      following: following / inertia,
      own: own / inertia,
      thickestMain,
      thickestOverload,
    });
  });
  return steps;
}

function sideOf(cantilever: Cantilever, leaves: readonly Leaf[], widthMm: number): Side {
  const blades: Blade[] = [];
  for (const leaf of leaves) {
    const reach = reachOf(cantilever, leaf.lengthMm);
    if (reach > 0) blades.push({reach, inertia: secondMoment(widthMm, leaf.thicknessMm), leaf});
  }
  return {cantilever, span: blades[0]?.reach ?? 0, blades, steps: stepsOf(blades)};
}

/** E·c = ∫ x²/ΣI dx, if all leaves bend to one curve wherever they overlap. The stiff bound. */
function commonCurvature({span, steps}: Side, stage: 'inertia' | 'withOverloads'): number {
  let compliance = 0;
  for (const step of steps) {
    const inner = span - step.from;
    const outer = span - step.reach;
    compliance += (inner * inner * inner - outer * outer * outer) / (3 * step[stage]);
  }
  return compliance;
}

/**
 * E·c if each leaf props the one above only at its own tip. The soft bound.
 *
 * A unit load on a leaf's tip, at l, deflects it by l³/3I there, and by d = u²·(3l − u)/6I at u,
 * where the leaves below push back with R and give by R·c. Both move alike at u, so
 * d − R·u³/3I = R·c. By reciprocity R lifts the tip by R·d, which is d²/(u³/3I + c).
 */
function tipContact(blades: readonly Blade[]): number {
  let u = 0;
  return blades.reduceRight((below, {reach, inertia}) => {
    const alone = (reach * reach * reach) / (3 * inertia);
    const coupling = (u * u * (3 * reach - u)) / (6 * inertia);
    const relief = u > 0 ? (coupling * coupling) / ((u * u * u) / (3 * inertia) + below) : 0;
    u = reach;
    return alone - relief;
  }, 0);
}

/** The largest M·t / (2·ΣI), for the thickest leaf of each stage at the inner end of each step. */
function peakStress(sides: readonly Side[], firstStageN: number, secondStageN: number): number {
  let peak = 0;
  for (const {cantilever, span, steps} of sides) {
    for (const step of steps) {
      const shared = secondStageN / step.withOverloads;
      const main = step.thickestMain * (firstStageN / step.inertia + shared);
      const overload = step.thickestOverload * shared;
      const moment =
        cantilever.loadShare * (span - step.from) * (main > overload ? main : overload);
      if (moment > peak) peak = moment;
    }
  }
  return peak / 2;
}

const untapered = () => 1;

const armOf = ({cantilever, steps}: Side): Arm => ({
  cantilever,
  stretches: [...steps].reverse(),
  taper: untapered,
});

export function leafByLeaf(spring: LeafSpring, rows: readonly Leaf[], mainLengthMm: number): Stack {
  const leaves = longestFirst(rows);
  const sides = cantileversOf(spring, mainLengthMm).map(cantilever =>
    sideOf(cantilever, leaves, spring.widthMm),
  );
  const low = rateOf<Side>(sides, ({blades}) =>
    tipContact(blades.filter(({leaf}) => !isOverload(leaf))),
  );
  const overload = leaves.find(isOverload);
  return {
    rate: rateOf<Side>(sides, side => commonCurvature(side, 'inertia')),
    low,
    overload: overload && {
      rate: rateOf<Side>(sides, side => commonCurvature(side, 'withOverloads')),
      // A thin overload among the leaves lowers the tip-contact rate, but cannot soften a spring.
      low: Math.max(
        low,
        rateOf<Side>(sides, ({blades}) => tipContact(blades)),
      ),
      lengthMm: overload.lengthMm,
    },
    stressMpa: (firstStageN, secondStageN) => peakStress(sides, firstStageN, secondStageN),
    arms: () => sides.map(armOf),
  };
}
