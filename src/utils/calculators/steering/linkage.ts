// Top view. Each wheel has its own axes, from its steering axis: x points inboard, and y to the
// side that the arms are on. The two wheels then look alike, and an arm "swings" from y toward x.
import type {Point} from '../../../types/diagram';
import {
  cross,
  dot,
  magnitude,
  minus,
  mirrored,
  plus,
  RADIANS_PER_DEGREE,
} from '../../geometry/plane';

export interface SteeringLinkage {
  readonly trackMm: number;
  readonly scrubRadiusMm: number;
  readonly linkage: 'rack' | 'tieRod' | 'measured';
  readonly armPosition: 'behind' | 'ahead';
  readonly armLengthMm: number;
  readonly armAngleDeg: number;
  readonly rackLengthMm: number;
  readonly rackOffsetMm: number;
}

export interface SteeringPose {
  readonly innerRadians: number;
  /** Away from the outer wheel. */
  readonly rackShiftMm: number;
}

const FULL_TURN = 2 * Math.PI;

export const pivotSpacingOf = (car: SteeringLinkage) => car.trackMm - 2 * car.scrubRadiusMm;

/** +1 if steering toward the inside of the turn swings the inner arm inboard. */
export const handOf = (car: SteeringLinkage) => (car.armPosition === 'behind' ? 1 : -1);

/** The arm's tip, and the far end of its tie rod, with the wheels straight. */
export function restJoints(car: SteeringLinkage) {
  const bearing = handOf(car) * car.armAngleDeg * RADIANS_PER_DEGREE;
  const spacing = pivotSpacingOf(car);
  const tip = {x: car.armLengthMm * Math.sin(bearing), y: car.armLengthMm * Math.cos(bearing)};
  const joint =
    car.linkage === 'rack'
      ? {x: (spacing - car.rackLengthMm) / 2, y: car.rackOffsetMm}
      : {x: spacing - tip.x, y: tip.y};
  return {tip, joint, bearing};
}

/**
 * The outer angles at which a lock could begin: where either arm lines up with its tie rod, or a
 * tie rod stands square to the rack. Some belong to other branches.
 */
function criticalAngles(car: SteeringLinkage, rest: ReturnType<typeof restJoints>, rodMm: number) {
  const arm = car.armLengthMm;
  const bearings: number[] = [];
  const addTipsAt = (distance: number, x: number, y: number) => {
    const span = Math.sqrt(x * x + y * y);
    const spread = Math.acos((arm * arm + span * span - distance * distance) / (2 * arm * span));
    const toward = Math.atan2(x, y);
    bearings.push(toward + spread, toward - spread);
  };

  for (const side of [1, -1]) {
    // The joint's distance along the arm when the two are in line, stretched or folded.
    const reach = arm + side * rodMm;
    if (car.linkage === 'rack') {
      const {x: restX, y} = rest.joint;
      const square = Math.acos((y + side * rodMm) / arm);
      bearings.push(square, -square);
      const lined = Math.sqrt(reach * reach - y * y);
      for (const x of [lined, -lined]) {
        bearings.push(Math.atan2(x * reach, y * reach));
        addTipsAt(rodMm, 2 * restX - x, y);
      }
    } else {
      const spacing = pivotSpacingOf(car);
      addTipsAt(reach, spacing, 0);
      for (const other of bearings.slice(-2)) {
        bearings.push(
          Math.atan2((spacing - arm * Math.sin(other)) * reach, arm * Math.cos(other) * reach),
        );
      }
    }
  }
  const hand = handOf(car);
  const angles: number[] = [];
  for (const bearing of bearings) {
    const angle = (hand * (rest.bearing - bearing) + 2 * FULL_TURN) % FULL_TURN;
    if (angle < FULL_TURN / 4) angles.push(angle);
  }
  return angles.sort((a, b) => a - b);
}

/** The linkage's pose for an outer wheel angle in radians, or undefined at and beyond its lock. */
export function prepareLinkage(car: SteeringLinkage) {
  const rest = restJoints(car);
  const {tip, joint} = rest;
  const hand = handOf(car);
  const rod = minus(joint, tip);
  const rodMm = magnitude(rod);
  const swing = {x: tip.y, y: -tip.x};
  const branch = Math.sign(dot(joint, swing));
  const spacing = pivotSpacingOf(car);

  // Everything is solved as a move from rest, which keeps its digits at the smallest angles.
  function tipMove(by: number): Point {
    const across = Math.sin(by);
    const back = 2 * Math.sin(by / 2) ** 2;
    return {x: swing.x * across - tip.x * back, y: swing.y * across - tip.y * back};
  }

  /** How far an arm swings when the far end of its tie rod moves. NaN if it cannot follow. */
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

  // Nothing changes between two critical angles, so one trial settles each stretch that is passed.
  const critical = criticalAngles(car, rest, rodMm);
  const trials: boolean[] = [];
  const isOpen = (end: number, at: number) =>
    (trials[at] ??= poseOnBranch(((critical[at - 1] ?? 0) + end) / 2) !== undefined);

  return {
    tieRodLengthMm: rodMm,
    poseAt(outerRadians: number): SteeringPose | undefined {
      if (outerRadians === 0) return {innerRadians: 0, rackShiftMm: 0};
      const isReached = critical.every((end, at) => end > outerRadians || isOpen(end, at));
      return isReached ? poseOnBranch(outerRadians) : undefined;
    },
  };
}
