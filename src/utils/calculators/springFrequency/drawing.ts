import type {Point} from '../../../types/diagram';
import type {VehicleType} from '../../../types/field';
import {angle, callout, closeUp, diagram, joint, length, part, view} from '../../drawing/items';
import {band, ground, tireEdgeOn, tireFromSide} from '../../drawing/parts';
import {mirrored, polar} from '../../geometry/plane';
import {loadView} from '../load/drawing';
import {isByEnd} from '../load/formula';
import {
  lean,
  mirroredSpring,
  sagDimensions,
  springDimensions,
  springParts,
  topOf,
  UP_DEG,
} from './drawnSpring';
import type {CornerModel, SprungCorner} from './formula';

/** What is drawn for a length that is not given. */
const NOMINAL = {trackMm: 1500, swingarmMm: 580, bikeTireMm: 300};

/** An arm that runs to the right from `pivot`, with its spring where the ratio puts it. */
function sprungArm(corner: SprungCorner, pivot: Point, armMm: number, springLengthMm: number) {
  const {ratioFrom, springArmMm, motionRatio, springAngleDeg} = corner;
  const footMm = ratioFrom === 'arm' ? springArmMm : Math.min(motionRatio, 2) * armMm;
  const [foot, end] = [polar(pivot, footMm, 0), polar(pivot, armMm, 0)];
  const spring = {
    foot,
    towardDeg: UP_DEG + springAngleDeg,
    lengthMm: springLengthMm,
    widthMm: springLengthMm / 4.5,
  };
  const datum = 'from the pivot';
  return {
    spring,
    parts: [
      part('link', [pivot, end, foot]),
      joint(pivot),
      joint(end),
      springParts(corner, spring),
    ],
    dimensions: [
      length('springArmMm', pivot, foot, {datum, side: 'below', name: 'To spring'}),
      length('wheelArmMm', pivot, end, {datum, side: 'below', name: 'To wheel'}),
      callout('motionRatio', foot, {name: 'Ratio'}),
    ],
  };
}

/** Two tires on the ground, in proportion to their track. */
function pairOfTires(trackMm: number) {
  const radius = 0.2 * trackMm;
  const hub = {x: trackMm / 2, y: radius};
  const tires = [hub, mirrored(hub)].map(at => tireEdgeOn(at, 0.6 * radius, 2 * radius));
  return {radius, hub, parts: [ground(-0.62 * trackMm, 0.62 * trackMm), tires]};
}

function independent(corner: SprungCorner) {
  const givenMm = corner.trackMm || NOMINAL.trackMm;
  const armMm = corner.ratioFrom === 'arm' ? corner.wheelArmMm : 0.33 * givenMm;
  // A long trailing arm is drawn as if it ran across, so wheels that have no track make room for it.
  const {radius, hub, parts} = pairOfTires(corner.trackMm || Math.max(givenMm, 2.6 * armMm));
  const ball = {x: hub.x - 0.45 * radius, y: 0.6 * radius};
  const pivot = {x: ball.x - armMm, y: ball.y};
  const arm = sprungArm(corner, pivot, armMm, 1.35 * radius);
  const far = mirroredSpring(arm.spring);
  const upright = [ball, {x: ball.x, y: hub.y}, hub];
  const top = topOf(arm.spring);
  const body = [pivot, {x: pivot.x, y: top.y}, top, {x: top.x, y: top.y + 0.15 * radius}];
  return view('From the front', [
    parts,
    part('body', [...body, ...body.map(mirrored).reverse()]),
    part('upright', upright),
    part('upright', upright.map(mirrored)),
    part('link', [pivot, ball].map(mirrored)),
    [pivot, ball].map(at => joint(mirrored(at))),
    arm.parts,
    springParts(corner, far),
    arm.dimensions,
    springDimensions(corner, far),
    lean(corner, arm.spring),
    sagDimensions(corner, mirrored(hub), radius),
    length(
      'trackMm',
      {x: -hub.x, y: 0},
      {x: hub.x, y: 0},
      {side: 'below', datum: 'between tire centers'},
    ),
    closeUp(['springArmMm', 'wheelArmMm'], [pivot, top, {x: hub.x + radius / 2, y: 0}]),
  ]);
}

function solidAxle(corner: SprungCorner) {
  const {springSpacingMm, springAngleDeg} = corner;
  const {radius, hub, parts} = pairOfTires(1.4 * springSpacingMm);
  const foot = {x: springSpacingMm / 2, y: radius};
  const spring = {
    foot,
    towardDeg: UP_DEG + springAngleDeg,
    lengthMm: 1.3 * radius,
    widthMm: 0.32 * radius,
  };
  const top = topOf(spring);
  return view('From behind', [
    parts,
    band('steel', [mirrored(hub), hub], 0.22 * radius),
    band(
      'body',
      [mirrored(top), top].map(at => polar(at, 0.12 * radius, UP_DEG)),
      0.24 * radius,
    ),
    springParts(corner, spring),
    springParts(corner, mirroredSpring(spring)),
    length('springSpacingMm', mirrored(foot), foot, {
      side: 'below',
      datum: 'between the springs’ centers',
      name: 'Spacing',
    }),
    springDimensions(corner, mirroredSpring(spring)),
    lean(corner, spring, 'from upright'),
    sagDimensions(corner, hub, radius),
  ]);
}

function swingarm(corner: SprungCorner) {
  const armMm = corner.ratioFrom === 'arm' ? corner.wheelArmMm : NOMINAL.swingarmMm;
  const radius = 0.5 * armMm;
  const hub = {x: armMm, y: radius};
  const arm = sprungArm(corner, {x: 0, y: radius}, armMm, 1.15 * radius);
  return view('From the side', [
    ground(-0.1 * armMm, armMm + radius),
    tireFromSide(hub, radius),
    arm.parts,
    arm.dimensions,
    springDimensions(corner, arm.spring),
    lean(corner, arm.spring),
    sagDimensions(corner, hub, radius),
  ]);
}

/** The front is to the left, so the legs lean back to the right. */
function fork(corner: SprungCorner) {
  const radius = NOMINAL.bikeTireMm;
  const hub = {x: 0, y: radius};
  const towardDeg = UP_DEG - corner.rakeDeg;
  const foot = polar(hub, 1.1 * radius, towardDeg);
  const spring = {foot, towardDeg, lengthMm: 1.3 * radius, widthMm: 0.2 * radius};
  return view('From the side', [
    ground(-1.2 * radius, 1.6 * radius),
    tireFromSide(hub, radius),
    band('steel', [hub, foot], 0.16 * radius),
    band('body', [foot, topOf(spring)], 0.28 * radius),
    springParts(corner, spring),
    angle('rakeDeg', foot, UP_DEG, -corner.rakeDeg, {datum: 'from vertical'}),
    springDimensions(corner, spring),
    sagDimensions(corner, hub, radius, towardDeg + 180),
  ]);
}

function suspension(corner: SprungCorner, vehicleType: VehicleType) {
  if (corner.ratioFrom === 'fork') return {name: 'A fork', shown: fork(corner)};
  if (corner.ratioFrom === 'solidAxle') return {name: 'A solid axle', shown: solidAxle(corner)};
  // A typed corner mass does not say how many wheels there are.
  return corner.wheelsOnAxle === 1 || (vehicleType === 'motorcycle' && !isByEnd(corner))
    ? {name: 'A swingarm', shown: swingarm(corner)}
    : {name: 'An arm', shown: independent(corner)};
}

export function drawCorner(corner: SprungCorner, _: CornerModel, vehicleType: VehicleType) {
  const {name, shown} = suspension(corner, vehicleType);
  return diagram(`${name} with its spring and wheel`, [shown, loadView(corner, vehicleType)]);
}
