// Each kind of suspension, with its dimensions. They are measured at ride height; with travel, that
// position is a ghost behind the moved parts.
import type {Point} from '../../../types/diagram';
import type {End} from '../../../types/field';
import {angle, callout, closeUp, coordinate, joint, length, part} from '../../drawing/items';
import {circle, coil} from '../../drawing/parts';
import type {Line} from '../../geometry/plane';
import {between, minus, plus, polar, scaled, unit} from '../../geometry/plane';
import type {Rear, Shared, Squat} from './fields';
import type {Anti} from './formula';
import type {Wishbone} from './planes';
import {jointsOf} from './planes';
import {chainRun, endOf, pointAt, sprocketsOf} from './suspension';

export const FROM_AXLE = {datum: 'from the wheel center'};
export const FROM_GROUND = {datum: 'from the ground'};

const placing = <const X extends string, const Z extends string>(at: Point, x: X, z: Z) => [
  coordinate(z, at, 'y', FROM_GROUND),
  coordinate(x, at, 'x', FROM_AXLE),
];

/** A measured point with its two coordinates. */
function located<const Name extends string>(
  given: Readonly<Record<`${NoInfer<Name>}${'X' | 'Z'}Mm`, number>>,
  name: Name,
) {
  const [x, z] = [`${name}XMm`, `${name}ZMm`] as const;
  const at = pointAt(given[x], given[z]);
  return {at, dimensions: placing(at, x, z)};
}

/** The dimensions, and a close view of the wheel and these points while one of them has focus. */
const closely = <Measured extends {readonly key: Key}, Key extends string = Measured['key']>(
  {tireRadiusMm: radius}: Shared,
  dimensions: readonly (Measured & {readonly key: Key})[],
  points: readonly Point[],
) => [
  ...dimensions,
  closeUp(
    dimensions.map((each): Key => each.key),
    [pointAt(-radius, 0), pointAt(radius, 2.2 * radius), ...points],
  ),
];

const rod = (from: Point, to: Point) => [part('link', [from, to]), joint(from), joint(to)];
const rodAlong = (line: Line) => rod(line.through, endOf(line));
const hubOf = ({tireRadiusMm}: Shared) => pointAt(0, tireRadiusMm);

const travelFrom = (at: Point, {travelMm}: Shared) =>
  length('travelMm', at, minus(at, pointAt(0, travelMm)), {axis: 'y', datum: 'from ride height'});

export function linkParts(given: Shared, {position}: Anti) {
  const [lowerAxle, lowerChassis] = [located(given, 'lowerAxle'), located(given, 'lowerChassis')];
  const [upperAxle, upperChassis] = [located(given, 'upperAxle'), located(given, 'upperChassis')];
  const bolts = [lowerChassis, upperChassis, lowerAxle, upperAxle];
  return [
    position && [
      part('upright', [position.lower.through, hubOf(given), position.upper.through]),
      rodAlong(position.lower),
      rodAlong(position.upper),
    ],
    given.travelMm !== 0 && [
      part('ghost', [lowerAxle.at, lowerChassis.at]),
      part('ghost', [upperAxle.at, upperChassis.at]),
    ],
    closely(
      given,
      [...bolts.map(({dimensions}) => dimensions).flat(), travelFrom(lowerChassis.at, given)],
      bolts.map(({at}) => at),
    ),
  ];
}

export function torqueArmParts(given: Rear) {
  const [axle, chassis] = [located(given, 'lowerAxle'), located(given, 'lowerChassis')];
  const hub = hubOf(given);
  const mount = pointAt(given.torqueArmXMm, 1.1 * hub.y);
  return [
    part('steel', [scaled(hub, 1.35), mount, scaled(hub, 0.85)]),
    joint(mount),
    rod(axle.at, chassis.at),
    part('upright', [axle.at, hub]),
    coordinate('torqueArmXMm', mount, 'x', FROM_AXLE),
    closely(given, [...chassis.dimensions, ...axle.dimensions], [axle.at, chassis.at]),
  ];
}

function wishbone<const Arm extends 'lower' | 'upper'>(given: Wishbone<Arm>, arm: Arm, end: End) {
  const [x, z] = [`${arm}AxleXMm`, `${arm}AxleZMm`] as const;
  const joints = jointsOf(given, arm, end === 'front' ? 1 : -1);
  const seen = (joint: keyof typeof joints) => pointAt(joints[joint].x, joints[joint].z);
  const [ball, front, rear] = [seen('ball'), seen('front'), seen('rear')];
  return {
    ball,
    points: [ball, front, rear],
    parts: [
      rod(front, ball),
      rod(rear, ball),
      part('centerline', [between(front, rear, -0.4), between(front, rear, 1.4)]),
    ],
    dimensions: [
      ...placing(front, `${arm}FrontXMm`, `${arm}FrontZMm`),
      coordinate(`${arm}RearZMm`, rear, 'y', FROM_GROUND),
      length(`${arm}PivotSpanMm`, front, rear, {axis: 'x', datum: 'between the chassis pivots'}),
      ...placing(ball, x, z),
    ],
  };
}

export function wishboneParts(given: Shared, end: End) {
  const [lower, upper] = [wishbone(given, 'lower', end), wishbone(given, 'upper', end)];
  return [
    part('upright', [lower.ball, hubOf(given), upper.ball]),
    lower.parts,
    upper.parts,
    closely(given, [...lower.dimensions, ...upper.dimensions], [...lower.points, ...upper.points]),
  ];
}

export function strutParts(given: Shared, end: End) {
  const lower = wishbone(given, 'lower', end);
  const top = located(given, 'strutTop');
  const leanDeg = (end === 'front' ? -1 : 1) * given.strutLeanDeg;
  const foot = polar(top.at, 0.7 * (top.at.y - lower.ball.y), leanDeg - 90);
  const lean = angle('strutLeanDeg', foot, 90, leanDeg, {datum: 'from upright'});
  return [
    part('upright', [lower.ball, hubOf(given), foot, between(foot, top.at)]),
    coil(between(foot, top.at, 0.35), top.at, 0.4 * given.tireRadiusMm),
    joint(top.at),
    lower.parts,
    closely(given, [...top.dimensions, ...lower.dimensions, lean], [...lower.points, top.at]),
  ];
}

export function chainParts(given: Squat, {position}: Anti) {
  const [pivot, sprocket] = [located(given, 'swingarmPivot'), located(given, 'frontSprocket')];
  const drop = pointAt(position?.shiftMm ?? 0, given.travelMm);
  const moved = {...sprocketsOf(given), front: minus(sprocket.at, drop)};
  const [top, bottom] = [chainRun(moved, 1), chainRun(moved, -1)];
  const pin = between(top.through, endOf(top));
  const nextPin = plus(pin, scaled(unit(top.direction), given.chainPitchMm));
  return [
    circle('farSteel', moved.hub, 2 * moved.rearRadius),
    circle('farSteel', moved.front, 2 * moved.frontRadius),
    [top, bottom].map(run => part('spring', [run.through, endOf(run)])),
    rod(moved.hub, minus(pivot.at, drop)),
    joint(moved.front),
    given.travelMm !== 0 && part('ghost', [moved.hub, pivot.at, sprocket.at]),
    closely(
      given,
      [
        ...pivot.dimensions,
        ...sprocket.dimensions,
        travelFrom(pivot.at, given),
        length('chainPitchMm', pin, nextPin, {side: 'above', datum: 'from pin to pin'}),
        callout('frontSprocketTeeth', endOf(bottom), {datum: 'teeth'}),
        callout('rearSprocketTeeth', bottom.through, {datum: 'teeth'}),
      ],
      [pivot.at, plus(sprocket.at, pointAt(moved.frontRadius, moved.frontRadius))],
    ),
  ];
}
