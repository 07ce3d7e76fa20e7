// The front axle from above: x to the right of the centerline, and y forward. It turns left, so the
// right wheel is the outer one.
import type {Point} from '../../../types/diagram';
import {joint, part} from '../../drawing/items';
import {band, tireEdgeOn} from '../../drawing/parts';
import {plus, RADIANS_PER_DEGREE, rotated} from '../../geometry/plane';
import type {SteeredAxle} from './formula';
import {handOf, pivotSpacingOf, restJoints} from './joints';

export interface Turn {
  readonly outerDeg: number;
  readonly innerDeg: number;
  readonly rackShiftMm: number;
}

/** Tires are not an input, so they are drawn in proportion to the track. */
export const TIRE_LENGTH = 0.38;
const TIRE_WIDTH = 0.12;
const RACK_WIDTH = 0.03;

export const tireAt = ({trackMm}: SteeredAxle, hub: Point, turnDeg = 0) =>
  tireEdgeOn(hub, TIRE_WIDTH * trackMm, TIRE_LENGTH * trackMm, turnDeg);

/** `side` is +1 for the right wheel. */
function wheelOf(car: SteeredAxle, side: number, turnDeg: number, rackShiftMm: number) {
  const rest = restJoints(car);
  const forward = -handOf(car);
  const about = (origin: Point, x: number, y: number) =>
    plus(origin, rotated({x, y}, turnDeg * RADIANS_PER_DEGREE));
  const pivot = {x: (side * pivotSpacingOf(car)) / 2, y: 0};
  const armPivot = {x: (side * rest.spacing) / 2, y: 0};
  return {
    turnDeg,
    pivot,
    armPivot,
    hub: about(pivot, side * car.scrubRadiusMm, 0),
    tip: about(armPivot, -side * rest.tip.x, forward * rest.tip.y),
    rackEnd: {x: (side * car.rackLengthMm) / 2 - rackShiftMm, y: forward * rest.joint.y},
  };
}

export function axleOf(car: SteeredAxle, {outerDeg, innerDeg, rackShiftMm}: Turn) {
  const outer = wheelOf(car, 1, outerDeg, rackShiftMm);
  const inner = wheelOf(car, -1, innerDeg, rackShiftMm);
  const wheels = [outer, inner];
  const rack = car.linkage === 'rack' ? [inner.rackEnd, outer.rackEnd] : [];
  const rods = [inner.tip, ...rack, outer.tip];
  return {
    outer,
    inner,
    tires: wheels.map(({hub, turnDeg}) => tireAt(car, hub, turnDeg)),
    axleLine: part('centerline', [inner.pivot, outer.pivot]),
    linkage: car.linkage !== 'measured' && [
      rack.length > 0 && band('steel', rack, RACK_WIDTH * car.trackMm),
      wheels.map(({pivot, armPivot, tip}) => part('upright', [pivot, armPivot, tip])),
      part('link', rods),
    ],
    joints: [
      ...wheels.map(({armPivot}) => armPivot),
      ...(car.linkage === 'measured' ? [] : rods),
    ].map(joint),
  };
}
