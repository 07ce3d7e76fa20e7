// The front axle from above, turning left: x to the right of the centerline, and y forward.
import type {Diagram, Part, Point} from '../../../types/diagram';
import {center, diagram, joint, note, view} from '../../drawing/items';
import {plus, rectangle, rotated} from '../../geometry/plane';
import type {Steering} from './formula';
import {idealInnerRadians, innerWheelOf, outerRadiansOf} from './formula';
import {handOf, pivotSpacingOf, restJoints} from './linkage';

/** Tires are not an input, so they are drawn in proportion to the track. */
const TIRE_WIDTH = 0.13;
const TIRE_LENGTH = 0.4;

export function drawSteering(car: Steering): Diagram<never> | undefined {
  const outerRadians = outerRadiansOf(car);
  const pose = innerWheelOf(car).poseAt(outerRadians);
  if (!pose) return undefined;
  const {trackMm, wheelbaseMm} = car;
  const halfSpacing = pivotSpacingOf(car) / 2;
  const rest = restJoints(car);
  const forward = -handOf(car);

  /** `side` is +1 for the right wheel, which is the outer one. */
  const wheel = (side: number, radians: number) => {
    const pivot = {x: side * halfSpacing, y: 0};
    const place = (point: Point) => plus(pivot, rotated(point, radians));
    const hub = {x: side * car.scrubRadiusMm, y: 0};
    return {
      pivot,
      tire: rectangle(hub, TIRE_WIDTH * trackMm, TIRE_LENGTH * trackMm).map(place),
      tip: place({x: -side * rest.tip.x, y: forward * rest.tip.y}),
      rackEnd: {x: (side * car.rackLengthMm) / 2 - pose.rackShiftMm, y: forward * rest.joint.y},
      heading: [pivot, place({x: 0, y: 0.3 * trackMm})],
      spindle: [pivot, place({x: -100 * trackMm, y: 0})],
    };
  };
  const outer = wheel(1, outerRadians);
  const inner = wheel(-1, pose.innerRadians);
  const wheels = [outer, inner];

  const strokes: Part[] = [
    // The room that the tires sweep, so that the view holds still as they steer.
    {kind: 'part', role: 'frame', points: rectangle({x: 0, y: 0}, 1.5 * trackMm, 0.8 * trackMm)},
    ...wheels.map(({tire}): Part => ({kind: 'part', role: 'tire', points: tire})),
    ...wheels.map(({heading}): Part => ({kind: 'part', role: 'centerline', points: heading})),
    {kind: 'part', role: 'construction', points: wheel(-1, idealInnerRadians(car)).heading},
    ...wheels.map(({spindle}): Part => ({kind: 'part', role: 'construction', points: spindle})),
    {kind: 'part', role: 'body', points: [inner.pivot, outer.pivot]},
  ];
  const joints: Point[] = wheels.map(({pivot}) => pivot);
  if (car.linkage !== 'measured') {
    const rack = car.linkage === 'rack' ? [inner.rackEnd, outer.rackEnd] : [];
    const rods = [inner.tip, ...rack, outer.tip];
    strokes.push({kind: 'part', role: 'link', points: rods});
    for (const {pivot, tip} of wheels)
      strokes.push({kind: 'part', role: 'upright', points: [pivot, tip]});
    joints.push(...rods);
  }

  const turnCenter = {x: halfSpacing - wheelbaseMm / Math.tan(outerRadians), y: -wheelbaseMm};
  return diagram(
    'Top view, turning left, front at the top. The short dashed line is the ideal inner angle. Tire size is nominal.',
    [
      view('From above', [
        strokes,
        joints.map(joint),
        Number.isFinite(turnCenter.x) && center('Turn center', turnCenter),
        note('Inner', inner.pivot),
        note('Outer', outer.pivot),
      ]),
    ],
  );
}
