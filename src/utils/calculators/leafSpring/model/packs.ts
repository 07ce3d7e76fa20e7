// The pack as it is, which the measurements describe, and the pack as it will be.
import {addedArch, beamOf, chainOf, gapClosedPerN} from './beam';
import type {Stack} from './cantilevers';
import {equalLeaves} from './equalLeaves';
import {freeCurvature, loadedSupport} from './measuredArch';
import {leafByLeaf} from './pack';
import type {Pose} from './pose';
import type {Leaf, LeafSpring, Stage} from './spring';
import {isChange, mainLengthOf} from './spring';
import type {Limit} from './stableRange';
import type {Standing, Support} from './support';
import {archedSupport, flatSupport} from './support';

/** Why a spring has no position: a limit of its mounts, or an arch that it cannot have. */
export type Failure = Limit | 'arch' | 'loadedArch';

export interface Supports {
  readonly asItIs: Support;
  readonly asItWillBe: Support;
  /** The pack as it is, when its arch was measured. */
  readonly asMeasured: Pose | undefined;
  /** Where each pack stands before a load is added. */
  readonly unladen: (presentN: number) => Record<'asItIs' | 'asItWillBe', Standing | Limit>;
}

export interface Packs {
  readonly lengthMm: number;
  /** E, scaled to a known rate. */
  readonly modulusMpa: number;
  readonly asItIs: Stack;
  /** The same object, unless a leaf is added or pulled. */
  readonly asItWillBe: Stack;
  /** How much of the overload's gap each newton closes. It is 0 if the overload never touches. */
  readonly gapPerN: () => number;
  /** Puts both on the mounts, given the load under which the arch and the gap were measured. */
  readonly supports: (presentN: number) => Supports | Failure;
}

/** Whether a measurement was taken on the vehicle, so that the present load shapes the spring. */
export const isMeasuredLoaded = ({overloadBy, archAt}: Pick<LeafSpring, 'overloadBy' | 'archAt'>) =>
  overloadBy === 'gap' || archAt === 'loaded';

/** A sweep of the added load asks about the same present load at every step. */
function keepingLast<Answer>(answerTo: (loadN: number) => Answer) {
  let last: {loadN: number; answer: Answer} | undefined;
  return (loadN: number) => {
    if (last?.loadN !== loadN) last = {loadN, answer: answerTo(loadN)};
    return last.answer;
  };
}

/** Puts a stack on its mounts. Most springs are flat, and need no beams. */
function mounter(spring: LeafSpring, stack: Stack, modulusMpa: number) {
  const firstRate = modulusMpa * stack.rate;
  const secondRate = modulusMpa * (stack.overload ?? stack).rate;
  /** Makes something of each arm: only once, where the two are alike. */
  const eachArm = <From, Made>(arms: readonly From[], make: (arm: From) => Made) => {
    const made = (spring.pinOffsetMm === 0 ? arms.slice(0, 1) : arms).map(make);
    return made.length < arms.length ? [...made, ...made] : made;
  };
  const beamsOf = () => eachArm(stack.arms(), arm => beamOf(arm, modulusMpa));
  const beams = spring.archMm === '' ? [] : beamsOf();
  const [fixed, free] = eachArm(beams, beam => chainOf(beam, spring.eyeHeightMm));
  const bent = fixed && free && {chains: {fixed, free}, hangers: spring, firstRate, secondRate};
  return {
    firstRate,
    beams,
    bent,
    gapPerN: () =>
      stack.overload ? gapClosedPerN(bent ? beams : beamsOf(), stack.overload.lengthMm) : 0,
    support: (contactN: number, curvature: number) =>
      bent
        ? archedSupport({...bent, contactN, curvature})
        : flatSupport(firstRate, secondRate, contactN),
  };
}

type Mounter = ReturnType<typeof mounter>;

/** The pack as it is, with the arch that was measured, as a function of the present load. */
function archedAsMeasured(
  {archMm, archAt}: LeafSpring,
  pack: Mounter,
  contactN: number,
): (presentN: number) => Support | Failure {
  const uncurved = pack.bent && {...pack.bent, contactN};
  if (uncurved && archAt === 'loaded') {
    return presentN => loadedSupport(uncurved, Number(archMm), presentN) ?? 'loadedArch';
  }
  const curvature = uncurved ? freeCurvature(uncurved, Number(archMm)) : 0;
  const support = Number.isNaN(curvature) ? 'arch' : pack.support(contactN, curvature);
  return () => support;
}

function supportsOf(spring: LeafSpring, hasOverload: boolean, before: Mounter, after?: Mounter) {
  const byTravel = hasOverload && spring.overloadBy === 'travel';
  const gapPerN = byTravel ? 0 : before.gapPerN();
  const travelN = byTravel ? before.firstRate * spring.overloadTravelMm : Infinity;
  const supportUnder = archedAsMeasured(spring, before, travelN);
  const addedArchMm = addedArch(hasOverload && after ? after.beams : []);

  return (presentN: number): Supports | Failure => {
    let asItIs = supportUnder(presentN);
    if (typeof asItIs === 'string') return asItIs;
    const curvature = asItIs.arched?.hung.curvature ?? 0;
    let asMeasured = asItIs.arched?.free;
    if (isMeasuredLoaded(spring)) {
      const standing = asItIs.under(presentN);
      if (typeof standing === 'string') return standing;
      if (spring.archAt === 'loaded') asMeasured = standing.pose;
      if (gapPerN > 0) {
        asItIs = before.support(standing.bendN + spring.overloadGapMm / gapPerN, curvature);
      }
    }
    // The overload stays where it is, so the new pack meets it at the same shape.
    const travelMm = Math.max(0, asItIs.contactN / before.firstRate + addedArchMm(curvature));
    const asItWillBe = after?.support(travelMm * after.firstRate, curvature) ?? asItIs;
    const today = asItIs;
    const unladen = keepingLast(loadN => {
      const standing = today.under(loadN);
      return {asItIs: standing, asItWillBe: after ? asItWillBe.under(loadN) : standing};
    });
    return {asItIs, asItWillBe, asMeasured, unladen};
  };
}

export function packsOf(spring: LeafSpring, rows: readonly Leaf[]): Packs {
  const lengthMm = mainLengthOf(spring, rows);
  const without = (absent: Stage) =>
    leafByLeaf(
      spring,
      rows.filter(({stage}) => stage !== absent),
      lengthMm,
    );
  const asItIs = spring.method === 'pack' ? without('added') : equalLeaves(spring, lengthMm);
  const changed = rows.some(isChange) ? without('pulled') : undefined;
  const {knownRateNPerMm, elasticModulusMpa} = spring;
  const modulusMpa = knownRateNPerMm === '' ? elasticModulusMpa : knownRateNPerMm / asItIs.rate;

  const before = mounter(spring, asItIs, modulusMpa);
  const after = changed && mounter(spring, changed, modulusMpa);
  const supports = keepingLast(supportsOf(spring, asItIs.overload !== undefined, before, after));
  const followsLoad = isMeasuredLoaded(spring);
  return {
    lengthMm,
    modulusMpa,
    asItIs,
    asItWillBe: changed ?? asItIs,
    gapPerN: (after ?? before).gapPerN,
    supports: presentN => supports(followsLoad ? presentN : 0),
  };
}
