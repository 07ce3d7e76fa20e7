import type {Point} from '../../../types/diagram';
import {
  angle,
  arrow,
  center,
  closeUp,
  diagram,
  length,
  note,
  part,
  view,
} from '../../drawing/items';
import {mirrored, polar, RADIANS_PER_DEGREE, rectangle} from '../../geometry/plane';
import type {Steering, SteeringModel} from './formula';
import {handOf} from './joints';
import {axleOf, TIRE_LENGTH, tireAt} from './parts';

const turnedAxle = (car: Steering, {results, pose}: SteeringModel) =>
  axleOf(car, {
    outerDeg: Math.abs(car.outerAngleDeg),
    innerDeg: results.actualInnerAngleDeg,
    rackShiftMm: pose.rackShiftMm,
  });

/** The axle as it is measured, with the wheels straight. */
function straightView(car: Steering) {
  const {outer, inner, tires, axleLine, linkage, joints} = axleOf(car, {
    outerDeg: 0,
    innerDeg: 0,
    rackShiftMm: 0,
  });
  const {armPivot, tip} = outer;
  const hand = handOf(car);
  const isBehind = hand > 0;
  const armsSide = isBehind ? 'below' : 'above';
  const otherSide = isBehind ? 'above' : 'below';
  const foreAftDeg = isBehind ? -90 : 90;
  const reach = (TIRE_LENGTH * car.trackMm) / 2;
  const corner = rectangle(armPivot, 1.6 * reach, 1.6 * reach);
  return view('Straight ahead', [
    [tires, axleLine, linkage, joints],
    arrow('Front', {x: 0, y: reach}, 90),
    car.linkage !== 'measured' && [
      length('armLengthMm', armPivot, tip, {name: 'Arm', datum: 'from the steering axis'}),
      // Toward Ackermann is clockwise on the right, behind the axle or ahead of it.
      angle('armAngleDeg', armPivot, foreAftDeg, -car.armAngleDeg, {
        name: 'Arm angle',
        datum: `from fore-aft, + is ${isBehind ? 'inboard' : 'outboard'}`,
      }),
    ],
    car.linkage === 'rack' && [
      length('rackLengthMm', inner.rackEnd, outer.rackEnd, {
        side: armsSide,
        name: 'Rack',
        datum: 'between its joints',
      }),
      length('rackOffsetMm', {x: inner.rackEnd.x, y: 0}, inner.rackEnd, {
        axis: 'y',
        name: 'Rack offset',
        datum: 'from the axle line',
      }),
    ],
    length('trackMm', inner.hub, outer.hub, {side: otherSide, datum: 'between tire centers'}),
    length('armPivotSpacingMm', inner.armPivot, armPivot, {
      side: otherSide,
      name: 'Kingpins',
      datum: 'level with the arms',
    }),
    length('scrubRadiusMm', inner.pivot, inner.hub, {
      axis: 'x',
      side: otherSide,
      name: 'Scrub',
      datum: 'from the steering axis',
    }),
    closeUp(['armLengthMm', 'armAngleDeg'], [...corner, tip, outer.hub]),
    closeUp(['scrubRadiusMm'], [...corner.map(mirrored), inner.hub]),
  ]);
}

/** The whole vehicle in its turn. */
function turningView(car: Steering, model: SteeringModel) {
  const {outer, inner, tires, axleLine, linkage} = turnedAxle(car, model);
  const rear = [-1, 1].map(side => ({x: (side * car.trackMm) / 2, y: -car.wheelbaseMm}));
  const middle = {x: 0, y: -car.wheelbaseMm};
  const datum = 'from straight ahead';
  const innerKey: 'innerAngleDeg' | 'actualInnerAngleDeg' =
    car.linkage === 'measured' ? 'innerAngleDeg' : 'actualInnerAngleDeg';
  return view('Turning left', [
    [tires, axleLine, linkage, rear.map(hub => tireAt(car, hub)), part('centerline', rear)],
    angle('outerAngleDeg', outer.pivot, 90, outer.turnDeg, {name: 'Outer', datum}),
    angle(innerKey, inner.pivot, 90, inner.turnDeg, {name: 'Inner', datum}),
    length('wheelbaseMm', {x: 0, y: 0}, middle, {datum: 'between the axles'}),
    closeUp(
      ['outerAngleDeg', innerKey],
      rectangle({x: 0, y: 0}, 1.4 * car.trackMm, 0.7 * car.trackMm),
    ),
  ]);
}

export const drawSteering = (car: Steering, model: SteeringModel) =>
  diagram(
    'From above, front at the top: the front axle with its wheels straight, and the vehicle turning left. Tire size is nominal.',
    [straightView(car), turningView(car, model)],
  );

/** The geometry view: the turned axle, and the lines of its spindles toward the turn's center. */
export function drawTurn(car: Steering, model: SteeringModel) {
  const {trackMm, wheelbaseMm} = car;
  const {outer, inner, tires, axleLine, linkage, joints} = turnedAxle(car, model);
  const heading = (from: Point, turnDeg: number) => [
    from,
    polar(from, 0.32 * trackMm, 90 + turnDeg),
  ];
  const acrossMm = wheelbaseMm / Math.tan(outer.turnDeg * RADIANS_PER_DEGREE);
  const turnCenter = {x: outer.pivot.x - acrossMm, y: -wheelbaseMm};
  const measured =
    car.linkage === 'measured'
      ? ' Each angle is as it was entered: neither follows the other.'
      : '';
  return diagram(
    `Top view, turning left, front at the top. The bold dashed line is the ideal inner angle. Tire size is nominal.${measured}`,
    [
      view('From above', [
        // The room that the tires sweep, so that the view holds still as they steer.
        part('frame', rectangle({x: 0, y: 0}, 1.6 * trackMm, 0.8 * trackMm)),
        [tires, axleLine, linkage, joints],
        [outer, inner].map(({pivot, turnDeg}) => [
          part('centerline', heading(pivot, turnDeg)),
          part('construction', [pivot, polar(pivot, 100 * trackMm, 180 + turnDeg)]),
        ]),
        part('sightline', heading(inner.pivot, model.results.idealInnerAngleDeg)),
        model.results.turningCircleMm !== 'atInfinity' && center('Turn center', turnCenter),
        note('Inner', inner.pivot),
        note('Outer', outer.pivot),
      ]),
    ],
  );
}
