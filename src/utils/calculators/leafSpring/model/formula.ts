// Frictionless leaves of one width, with freely pivoting eyes.
import {GRAVITY} from '../../../units/units';
import type {WheelLoad} from '../../load/formula';
import {naturalFrequencyHz} from '../../oscillation';
import type {Failure, Packs, Supports} from './packs';
import {packsOf} from './packs';
import {fits} from './pose';
import {hangerFor, shackleAngleDeg} from './shackle';
import type {Leaf, LeafSpring} from './spring';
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
  unloadedLiftMm?: number | null;
  netLiftMm?: number | null;
  overloadAddedLoadKg?: number | null;
  springRatingKg?: number;
  hangerSpanNeededMm?: number | null;
  hangerLiftMm?: number | null;
  frequencyHz?: number;
  frequencyHighHz?: number;
  stressMpa?: number;
  installedRateNPerMm?: number;
  loadedArchMm?: number;
  eyeSpanMm?: number;
  rideHeightMm?: number;
  shackleAngleDeg?: number;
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
    // Unlike a spread's copy, this one takes further keys quickly.
    const results: LeafResults = Object.assign({}, flat);
    if (load) results.cornerMassKg = load.fullKg;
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
    const empty = load.hasAdded ? unladen(load.presentKg * GRAVITY) : undefined;
    if (empty) results.addedSagMm = heightOver(empty.asItWillBe, standing);
    if (asItIs !== asItWillBe) {
      results.rideHeightChangeMm = heightOver(standing, asItIs.under(load.fullKg * GRAVITY));
      if (empty) {
        results.unloadedLiftMm = heightOver(empty.asItWillBe, empty.asItIs);
        results.netLiftMm = heightOver(standing, empty.asItIs);
      }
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

/** Today's hangers need not fit, since the target may be how to mend that. */
function addHanger({results, supports, standing}: LeafModel, angleDeg: number, loadN: number) {
  const today = supports?.asItWillBe.arched?.hung;
  const hanger = today && hangerFor(today, angleDeg, loadN);
  results.hangerSpanNeededMm = hanger?.spanMm ?? null;
  results.hangerLiftMm = hanger && standing ? hanger.heightMm - standing.heightMm : null;
}

/** Prepares the spring once, and returns its model as a function of the load. */
export function prepareLeafSpring(spring: LeafSpring, rows: readonly Leaf[]) {
  const solve = solver(spring, rows);
  // A known rate leaves nothing for the quick formula to misjudge.
  const hasRange = spring.method === 'quick' && spring.knownRateNPerMm === '';
  // The stiff end of Quick's range has every leaf full length: a parabolic pack with no taper.
  let solveStiffest: typeof solve | undefined;
  return (load: WheelLoad | undefined): LeafModel => {
    const model = solve(load);
    const angleDeg = spring.targetShackleAngleDeg;
    if (load && angleDeg !== '') addHanger(model, angleDeg, load.fullKg * GRAVITY);
    if (!hasRange || !model.standing) return model;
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
