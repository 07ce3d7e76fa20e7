// Follows the spring as it bends, to find the one range of F in which it can stand. The load that
// it carries has a pole where a shackle is about to flip, so a plain root search is not enough.
import type {Link} from './beam';
import type {Hung, Pose} from './pose';
import {fits, isStable, poseOf} from './pose';

/** The search ends when the leaf's ends have turned this far past flat, on average. */
const LAST_TURN = 1.2;
/** Each step turns them at most this far. */
const STEP_TURN = 0.15;
/** No arch that can be typed takes more. */
const MOST_STEPS = 40;
/** An edge of the range is placed to this share of a step. */
const FINEST = 2 ** -14;
/** Enough for every edge that a spring has. Sizes that overflow are never plain. */
const MOST_SPLITS = 200;

/** Why the range is no wider, or there is none. */
export type Limit = 'tooShort' | 'tooLong' | 'flips' | 'bentOver';

/** Whether the curve between two poses surely hides no edge of fit, no pole and no peak. */
function isPlain(from: Pose, to: Pose): boolean {
  const width = to.bendN - from.bendN;
  const isFit = fits(from);
  const keepsFit =
    fits(to) === isFit &&
    from.slack + from.slack1 * width > 0 === isFit &&
    to.slack - to.slack1 * width > 0 === isFit;
  if (!keepsFit || !isFit) return keepsFit;
  if (from.pinY1 <= 0 || to.pinY1 <= 0) return from.pinY1 <= 0 && to.pinY1 <= 0;
  // A cubic whose end slopes are under three times its mean slope never turns back.
  const mean = (to.loadN - from.loadN) / width;
  const first = from.loadN1 / mean;
  const last = to.loadN1 / mean;
  return first > 0 && last > 0 && first < 2.5 && last < 2.5;
}

/** Poses from one F to another within a stage, closer together wherever the curve is not plain. */
function* posesAlong(hung: Hung, fromN: number, toN: number, turn: number, isOnOverload: boolean) {
  const steps = Math.min(MOST_STEPS, Math.ceil(turn / STEP_TURN));
  const stepN = (toN - fromN) / steps;
  let splits = 0;
  let last = poseOf(hung, fromN, isOnOverload);
  yield last;
  for (let step = 1; step <= steps; step++) {
    const ahead = [poseOf(hung, step === steps ? toN : fromN + step * stepN, isOnOverload)];
    for (let next = ahead.pop(); next; next = ahead.pop()) {
      const width = next.bendN - last.bendN;
      if (width > FINEST * stepN && splits < MOST_SPLITS && !isPlain(last, next)) {
        splits++;
        ahead.push(next, poseOf(hung, last.bendN + width / 2, isOnOverload));
      } else {
        last = next;
        yield next;
      }
    }
  }
}

/** The mean of the two eyes' links. */
const atEyes = ({chains}: Hung, share: keyof Link) =>
  ((chains.fixed.at(-1)?.[share] ?? NaN) + (chains.free.at(-1)?.[share] ?? NaN)) / 2;

/** How much further the ends can turn before the search ends, at an F on the first stage. */
export function turnLeft(hung: Hung, bendN: number): number {
  const free = hung.curvature * atEyes(hung, 'following') + atEyes(hung, 'own') - Math.PI / 2;
  return LAST_TURN + free - bendN * atEyes(hung, 'first');
}

/** Both stages in turn, each with a pose at the contact. */
function* posesOf(hung: Hung) {
  const {contactN} = hung;
  const first = atEyes(hung, 'first');
  const firstN = Math.min(contactN, turnLeft(hung, 0) / first);
  if (firstN > 0) yield* posesAlong(hung, 0, firstN, firstN * first, false);
  const rest = turnLeft(hung, contactN);
  if (rest > 0)
    yield* posesAlong(hung, contactN, contactN + rest / atEyes(hung, 'second'), rest, true);
}

function misfitOf({spanMm}: Pose, {hangerSpanMm, hangerRiseMm}: Hung['hangers']): Limit {
  return spanMm < Math.hypot(hangerSpanMm, hangerRiseMm) ? 'tooShort' : 'tooLong';
}

/** The stable poses in order, and at their end why there are no more. */
export function* stablePoses(hung: Hung): Generator<Pose, Limit> {
  let hasFitted = false;
  let hasStood = false;
  let misfit: Limit = 'bentOver';
  for (const pose of posesOf(hung)) {
    if (!fits(pose)) {
      if (hasFitted) return 'flips';
      if (misfit === 'bentOver') misfit = misfitOf(pose, hung.hangers);
    } else if (isStable(pose)) {
      hasFitted = hasStood = true;
      yield pose;
    } else if (hasStood) {
      return hung.hangers.mount === 'shackle' ? 'flips' : 'bentOver';
    } else {
      hasFitted = true;
    }
  }
  if (!hasFitted) return misfit;
  return hasStood || hung.hangers.mount === 'slider' ? 'bentOver' : 'flips';
}
