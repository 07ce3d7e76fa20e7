import type {RestJoints, SteeringLinkage} from './joints';
import {FULL_TURN, handOf} from './joints';

/**
 * The outer angles at which a lock could begin: where either arm lines up with its tie rod, or a
 * tie rod stands square to the rack. Some belong to other branches.
 */
export function criticalAngles(car: SteeringLinkage, rest: RestJoints, rodMm: number) {
  const arm = car.armLengthMm;
  const bearings: number[] = [];
  // By the law of cosines, the two bearings of an arm whose tip is this far from (x, y).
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
      const {spacing} = rest;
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
