// The outer arm's tip moves its tie rod, which slides the rack or pulls on the inner arm. Every rod
// keeps its length, so each step is a circle met by a line or by another circle. Axes are those of
// `joints.ts`.
import type {Point} from '../../../types/diagram';
import {cross, dot, magnitude, minus, mirrored, plus} from '../../geometry/plane';
import type {SteeringLinkage} from './joints';
import {FULL_TURN, handOf, restJoints} from './joints';
import {criticalAngles} from './lock';

export interface SteeringPose {
  readonly innerRadians: number;
  /** Away from the outer wheel. */
  readonly rackShiftMm: number;
}

interface Lock {
  /** The outer angle beyond which the linkage cannot follow. */
  readonly lockRadians: number;
}

/** The linkage's pose for an outer wheel angle in radians or, at and beyond its lock, the lock. */
export function prepareLinkage(car: SteeringLinkage) {
  const rest = restJoints(car);
  const {tip, joint, spacing} = rest;
  const hand = handOf(car);
  const rod = minus(joint, tip);
  const rodMm = magnitude(rod);
  const swing = {x: tip.y, y: -tip.x};
  const branch = Math.sign(dot(joint, swing));

  // Everything is solved as a move from rest, which keeps its digits at the smallest angles.
  function tipMove(by: number): Point {
    const across = Math.sin(by);
    const back = 2 * Math.sin(by / 2) ** 2;
    return {x: swing.x * across - tip.x * back, y: swing.y * across - tip.y * back};
  }

  /**
   * How far an arm swings when the far end of its tie rod moves. NaN if it cannot follow.
   *
   * A swing φ puts the tip at tip·cos φ + swing·sin φ. For the rod to keep its length,
   * (end·swing)·sin φ − (end·tip)·(1 − cos φ) = gain, which is half of what the move alone adds to
   * its squared length. That is a quadratic in tan(φ/2), and the root wanted is the one that is 0 at
   * rest.
   */
  function swingFor(move: Point): number {
    const end = plus(joint, move);
    const across = dot(end, swing);
    const gain = dot(move, rod) + dot(move, move) / 2;
    const root = Math.sqrt(across * across - gain * (2 * dot(end, tip) + gain));
    const swung = 2 * Math.atan(gain / (across + branch * root));
    // The arm stays within half a turn of the way to that end, which settles any whole turns.
    const endSwung = Math.atan2(cross(end, joint), dot(end, joint));
    return swung + FULL_TURN * Math.round((endSwung - swung) / FULL_TURN);
  }

  /**
   * How far the rack slides when the outer tip moves. The rod's reach across the vehicle goes from
   * rod.x to √(rod.x² + gain), by Pythagoras; the difference is written so that no digits cancel.
   */
  function rackShiftFor(move: Point): number {
    const gain = move.y * (2 * rod.y - move.y);
    return move.x + gain / (Math.sqrt(rod.x * rod.x + gain) + rod.x);
  }

  function poseOnBranch(outerRadians: number): SteeringPose | undefined {
    const move = tipMove(-hand * outerRadians);
    const isRack = car.linkage === 'rack';
    const rackShiftMm = isRack ? rackShiftFor(move) : 0;
    const innerSwing = swingFor(isRack ? {x: -rackShiftMm, y: 0} : mirrored(move));
    const innerTip = plus(tip, tipMove(innerSwing));
    const end = isRack
      ? {x: joint.x + rackShiftMm, y: joint.y}
      : {x: spacing - innerTip.x, y: innerTip.y};
    const outerSwing = {x: swing.x + move.y, y: swing.y - move.x};
    const isOnBranch = branch * dot(end, outerSwing) > 0 && !Number.isNaN(innerSwing);
    return isOnBranch ? {innerRadians: hand * innerSwing, rackShiftMm} : undefined;
  }

  // Nothing changes between two critical angles, so one trial settles each stretch that is reached.
  const critical = criticalAngles(car, rest, rodMm);
  const trials: boolean[] = [];
  const isOpen = (at: number) => {
    const middle = ((critical[at - 1] ?? 0) + (critical[at] ?? FULL_TURN / 4)) / 2;
    return (trials[at] ??= poseOnBranch(middle) !== undefined);
  };

  /** Where the first closed stretch begins, if that is no later than this angle. */
  function lockBy(outerRadians: number) {
    for (let at = 0; at <= critical.length; at++) {
      const start = critical[at - 1] ?? 0;
      if (start > outerRadians) break;
      if (!isOpen(at)) return start;
    }
    return undefined;
  }

  return {
    tieRodLengthMm: rodMm,
    steer(outerRadians: number): SteeringPose | Lock {
      if (outerRadians === 0) return {innerRadians: 0, rackShiftMm: 0};
      const lockRadians = lockBy(outerRadians);
      const pose = lockRadians === undefined ? poseOnBranch(outerRadians) : undefined;
      return pose ?? {lockRadians: lockRadians ?? outerRadians};
    },
  };
}
