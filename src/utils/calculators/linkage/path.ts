// Follows an upright from ride height by series continuation. A stride guesses from the power series
// at its start, no farther than that series can be trusted, and settles from there. Ordinary travel
// takes one stride and a correction or two. A pose is the same whatever was asked for before it.
import {seriesAt} from './series';
import type {Joints, Pose, Upright} from './upright';
import {uprightOf} from './upright';

/** The pose whose patch is on the ground, which is the line rise = lift + tilt·slide. */
type Path = (lift: number, tilt: number) => Pose | undefined;

/** How far the upright may move in a stride, as shares of the shortest arm. */
const LONGEST_STRIDE = 0.65;
const LEAST_STRIDE = 1e-6;
/** As shares of the longest stride that a series allows: its last term, and the error of its guess. */
const LAST_TERM = 0.06;
const MAX_STRAY = 0.1;
/** Newton's method doubles its digits, so a correction under this share leaves seven or more. */
const SETTLED = 3e-4;
/** Whatever is 0 where the patch turns back must keep this share of itself through a stride. */
const LEAST_KEPT = 0.35;
/** Radians by which a stride may aim past the limit of turn, so that it gets there. */
const TURN_SLACK = 1e-3;
/** A stride that fails is halved, down to this share of it. */
const LEAST_SHARE = 1e-6;
const MAX_TRIES = 2000;

const {abs, cbrt, min, sqrt} = Math;

/** The way on from one pose: how far the patch may rise or fall, and a stride to any lift within that. */
function onwardFrom(from: Pose, joints: Joints, upright: Upright, maxTurn: number) {
  const {settle, size, shortestArm} = upright;
  const {rise: rise0, slide: slide0, slideRate, turn: turn0, turnRate, determinant} = from;
  const {slide2, slide3, slide4, turn2, turn3, turn4} = seriesAt(joints, from);
  const speed = sqrt(1 + slideRate * slideRate + (turnRate * size) ** 2);
  const lastTerm = sqrt(slide4 * slide4 + (turn4 * size) ** 2);
  const trusted = speed * cbrt((LAST_TERM * speed) / lastTerm);
  // Near its limit, the turn could pass it and come back within one long stride.
  const toLimit = (speed * (maxTurn + TURN_SLACK - abs(turn0))) / abs(turnRate);
  const length = min(LONGEST_STRIDE * shortestArm, trusted, toLimit);
  const near = (MAX_STRAY * length) ** 2;
  const enough = (SETTLED * length) ** 2;

  /** `lift` counts from this pose, and `climb` is how fast the patch leaves the ground as it rises. */
  function stride(lift: number, tilt: number, climb: number) {
    let t = lift / climb;
    const slid = t * (slideRate + t * (slide2 + t * (slide3 + t * slide4)));
    t = lift + tilt * slid;
    const turned = t * (turnRate + t * (turn2 + t * (turn3 + t * turn4)));
    const to = settle(rise0 + t, slide0 + slid, turn0 + turned, tilt, near, enough);
    if (!to) return undefined;
    // The determinant passes 0 on the way to any other branch.
    const kept = to.determinant / determinant;
    return kept > LEAST_KEPT && kept * (1 - tilt * to.slideRate) > LEAST_KEPT * climb
      ? to
      : undefined;
  }
  return {slideRate, reach: length > LEAST_STRIDE * shortestArm ? length / speed : 0, stride};
}

/**
 * Gives only poses that are reached continuously from ride height, turned less than `maxTurn`
 * radians, with the patch moving one way both in the body and from the ground. Undefined if the
 * patch cannot leave ride height at all.
 */
export function pathOf(joints: Joints, maxTurn: number): Path | undefined {
  const upright = uprightOf(joints);
  if (!upright) return undefined;
  const fromRest = onwardFrom(upright.rest, joints, upright, maxTurn);
  const mostSquared = maxTurn * maxTurn;

  return (lift, tilt) => {
    if (lift === 0) return upright.rest;
    let onward = fromRest;
    for (let share = 1, tries = 0; share > LEAST_SHARE && tries < MAX_TRIES; tries++) {
      const climb = 1 - tilt * onward.slideRate;
      const most = share * onward.reach * climb;
      if (most <= 0) return undefined;
      const by = lift > most ? most : lift + most < 0 ? -most : lift;
      const to = onward.stride(by, tilt, climb);
      if (!to) {
        share /= 2;
        continue;
      }
      if (to.turn * to.turn >= mostSquared) return undefined;
      if (by === lift) return to;
      lift -= by;
      onward = onwardFrom(to, joints, upright, maxTurn);
      share = min(1, 2 * share);
    }
    return undefined;
  };
}
