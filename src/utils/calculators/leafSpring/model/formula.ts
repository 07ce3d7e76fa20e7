// Frictionless leaves of one width, with freely pivoting eyes.
import {DEGREES_PER_RADIAN} from '../../../geometry/plane';
import {GRAVITY} from '../../../units/units';
import type {WheelLoad} from '../../load/formula';
import {naturalFrequencyHz} from '../../oscillation';
import type {Failure, Packs, Supports} from './packs';
import {packsOf} from './packs';
import type {Pose} from './pose';
import {fits} from './pose';
import type {Hangers, Leaf, LeafSpring} from './spring';
import type {Standing} from './support';

/** A key that is left out does not apply. `null` applies, but the spring has no such position. */
interface LeafResults {
  rateNPerMm: number;
  rateHighNPerMm?: number;
  rateLowNPerMm?: number;
  rateBeforeNPerMm?: number;
  rateChangePct?: number;
  longSideMm?: number;
  shortSideMm?: number;
  overloadRateNPerMm?: number;
  overloadRateLowNPerMm?: number;
  overloadLoadKg?: number | null;
  freeArchMm?: number;
  cornerMassKg?: number;
  sagMm?: number | null;
  sagLowMm?: number | null;
  addedSagMm?: number | null;
  addedSagLowMm?: number | null;
  rideHeightChangeMm?: number | null;
  frequencyHz?: number;
  frequencyHighHz?: number;
  stressMpa?: number;
  installedRateNPerMm?: number;
  loadedArchMm?: number;
  eyeSpanMm?: number;
  rideHeightMm?: number;
  shackleAngleDeg?: number | null;
  droopShackleAngleDeg?: number | null;
}

export interface LeafModel {
  readonly results: LeafResults;
  readonly rows: readonly Leaf[];
  readonly packs: Packs;
  readonly supports?: Supports;
  /** The pack as it will be, under the full load. */
  readonly standing?: Standing;
  /** Why it has no position. The results are then only those that need none. */
  readonly failure?: Failure;
}

/** From vertical, and positive when the spring's eye is beyond the frame bolt. */
function shackleAngleDeg({spanMm, tilt}: Pose, {hangerSpanMm, shackleLengthMm}: Hangers): number {
  const sine = (spanMm * Math.cos(tilt) - hangerSpanMm) / shackleLengthMm;
  return Math.asin(Math.max(-1, Math.min(1, sine))) * DEGREES_PER_RADIAN;
}

function flatResults(spring: LeafSpring, packs: Packs): LeafResults {
  const {lengthMm, modulusMpa, asItIs, asItWillBe} = packs;
  const {rate, high, low, overload} = asItWillBe;
  const results: LeafResults = {rateNPerMm: modulusMpa * rate};
  if (high !== undefined) results.rateHighNPerMm = modulusMpa * high;
  if (low !== undefined) results.rateLowNPerMm = modulusMpa * low;
  if (asItIs !== asItWillBe) {
    results.rateBeforeNPerMm = modulusMpa * asItIs.rate;
    results.rateChangePct = 100 * (rate / asItIs.rate - 1);
    results.rideHeightChangeMm = null;
  }
  if (spring.pinOffsetMm !== 0) {
    results.longSideMm = lengthMm / 2 + Math.abs(spring.pinOffsetMm);
    results.shortSideMm = lengthMm / 2 - Math.abs(spring.pinOffsetMm);
  }
  if (overload) {
    results.overloadRateNPerMm = modulusMpa * overload.rate;
    results.overloadRateLowNPerMm = modulusMpa * overload.low;
  }
  return results;
}

/** How much higher one position is than another, if the spring stands in both. */
const heightOver = (one: Standing | Failure, other: Standing | Failure) =>
  typeof one === 'string' || typeof other === 'string' ? null : one.heightMm - other.heightMm;

function solver(spring: LeafSpring, rows: readonly Leaf[]) {
  const packs = packsOf(spring, rows);
  const flat = flatResults(spring, packs);

  return (load: WheelLoad | undefined): LeafModel => {
    // Adding keys to a spread's copy would cost a sweep a third of its time.
    const results: LeafResults = Object.assign({}, flat);
    if (load) results.cornerMassKg = load.fullKg;
    // It stays listed, so that Solve can look for hangers that fit.
    if (load && spring.mount === 'shackle') results.shackleAngleDeg = null;
    const supports = packs.supports((load?.presentKg ?? NaN) * GRAVITY);
    if (typeof supports === 'string') return {results, rows, packs, failure: supports};

    const {asItIs, asItWillBe, unladen} = supports;
    const {arched, contactN, contactLoadN, freeHeightMm} = asItWillBe;
    if (arched) results.freeArchMm = arched.free.archMm;
    if (packs.asItIs.overload) {
      results.overloadLoadKg = contactLoadN === undefined ? null : contactLoadN / GRAVITY;
    }
    if (!load) return {results, rows, packs, supports};

    const standing = asItWillBe.under(load.fullKg * GRAVITY);
    if (typeof standing === 'string') return {results, rows, packs, supports, failure: standing};

    const {bendN, heightMm, rateNPerMm, pose} = standing;
    const firstStageN = bendN < contactN ? bendN : contactN;
    results.sagMm = freeHeightMm === undefined ? null : freeHeightMm - heightMm;
    results.frequencyHz = naturalFrequencyHz(rateNPerMm, load.fullKg);
    results.stressMpa = packs.asItWillBe.stressMpa(firstStageN, bendN - firstStageN);
    if (load.hasAdded) results.addedSagMm = heightOver(unladen(load.presentKg * GRAVITY), standing);
    if (asItIs !== asItWillBe) {
      results.rideHeightChangeMm = heightOver(standing, asItIs.under(load.fullKg * GRAVITY));
    }
    if (arched && pose) {
      results.installedRateNPerMm = rateNPerMm;
      results.loadedArchMm = pose.archMm;
      results.eyeSpanMm = pose.spanMm;
      results.rideHeightMm = heightMm;
      if (spring.mount === 'shackle') {
        const {free} = arched;
        results.shackleAngleDeg = shackleAngleDeg(pose, spring);
        results.droopShackleAngleDeg = fits(free) ? shackleAngleDeg(free, spring) : null;
      }
    }
    return {results, rows, packs, supports, standing};
  };
}

/** Prepares the spring once, and returns its model as a function of the load. */
export function prepareLeafSpring(spring: LeafSpring, rows: readonly Leaf[]) {
  const solve = solver(spring, rows);
  // A known rate leaves nothing for the quick formula to misjudge.
  if (spring.method !== 'quick' || spring.knownRateNPerMm !== '') return solve;

  // The stiff end of Quick's range has every leaf full length: a parabolic pack with no taper.
  let solveStiffest: typeof solve | undefined;
  return (load: WheelLoad | undefined): LeafModel => {
    const model = solve(load);
    if (!model.standing) return model;
    solveStiffest ??= solver(
      {...spring, method: 'parabolic', tipThicknessMm: spring.thicknessMm},
      rows,
    );
    const {sagMm, addedSagMm, frequencyHz} = solveStiffest(load).results;
    model.results.sagLowMm = sagMm;
    model.results.addedSagLowMm = addedSagMm;
    model.results.frequencyHighHz = frequencyHz;
    return model;
  };
}
