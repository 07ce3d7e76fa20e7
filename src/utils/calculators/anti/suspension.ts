// Side view. X runs from this axle toward the other one, and Z up from the ground.
// Each kind of suspension gives two lines, whose crossing is its instant center.
import type {Point} from '../../../types/diagram';
import type {Line} from '../../geometry/plane';
import {distance, lineThrough, magnitude, minus, plus, rotated, scaled} from '../../geometry/plane';
import {fourBar} from '../linkage/fourBar';

/** The lines as they stand after some travel, measured from the moved axle. */
export interface Position {
  readonly lower: Line;
  readonly upper: Line;
  /** Toward the other axle. Only what can move through its travel has one. */
  readonly shiftMm?: number;
  /** Positive when the housing's top turns toward the other axle. */
  readonly rotationRadians?: number;
}

export interface Suspension {
  readonly atRest: Position;
  /** Undefined where it cannot reach that travel. */
  readonly at?: (travelMm: number) => Position | undefined;
}

export type Arm = 'lower' | 'upper';
export type Millimeters<Name extends string> = Readonly<Record<`${Name}Mm`, number>>;
type Link<A extends Arm> = Millimeters<`${A}${'Axle' | 'Chassis'}${'X' | 'Z'}`>;

interface ChainDrive extends Millimeters<
  'tireRadius' | 'chainPitch' | `${'swingarmPivot' | 'frontSprocket'}${'X' | 'Z'}`
> {
  readonly frontSprocketTeeth: number;
  readonly rearSprocketTeeth: number;
}

export const pointAt = (x: number, y: number): Point => ({x, y});

/** It runs from the bolt on the axle to the one on the chassis. */
const linkLine = <A extends Arm>(link: Link<A>, arm: A) =>
  lineThrough(
    pointAt(link[`${arm}AxleXMm`], link[`${arm}AxleZMm`]),
    pointAt(link[`${arm}ChassisXMm`], link[`${arm}ChassisZMm`]),
  );

export const endOf = ({through, direction}: Line) => plus(through, direction);

/** The arm's front mount slides fore and aft, and so pushes only up or down. */
export const torqueArm = (view: Link<'lower'> & Millimeters<'torqueArmX'>): Suspension => ({
  atRest: {
    lower: linkLine(view, 'lower'),
    upper: {through: pointAt(view.torqueArmXMm, 0), direction: pointAt(0, 1)},
  },
});

/** The housing carries both axle bolts and the wheel center, and the body drops level. */
export function fourLink(view: Link<Arm> & Millimeters<'tireRadius'>): Suspension {
  const [lower, upper] = [linkLine(view, 'lower'), linkLine(view, 'upper')];
  const hub = pointAt(0, view.tireRadiusMm);
  const moveBy = fourBar({
    lowerInner: minus(endOf(lower), hub),
    lowerOuter: minus(lower.through, hub),
    upperInner: minus(endOf(upper), hub),
    upperOuter: minus(upper.through, hub),
  });
  function at(travelMm: number): Position | undefined {
    const move = moveBy(travelMm);
    if (!move) return undefined;
    const moved = (link: Line) =>
      lineThrough(
        plus(hub, rotated(minus(link.through, hub), move.turnRadians)),
        minus(endOf(link), pointAt(move.slideMm, travelMm)),
      );
    return {
      lower: moved(lower),
      upper: moved(upper),
      shiftMm: move.slideMm,
      rotationRadians: 0 - move.turnRadians,
    };
  }
  return {atRest: {lower, upper, shiftMm: 0, rotationRadians: 0}, at};
}

/** Each pin sits at a corner of a regular polygon whose side is the pitch. */
const pitchRadius = (pitchMm: number, teeth: number) => pitchMm / (2 * Math.sin(Math.PI / teeth));

export const sprocketsOf = (bike: ChainDrive) => ({
  hub: pointAt(0, bike.tireRadiusMm),
  pivot: pointAt(bike.swingarmPivotXMm, bike.swingarmPivotZMm),
  front: pointAt(bike.frontSprocketXMm, bike.frontSprocketZMm),
  frontRadius: pitchRadius(bike.chainPitchMm, bike.frontSprocketTeeth),
  rearRadius: pitchRadius(bike.chainPitchMm, bike.rearSprocketTeeth),
});

type Sprockets = ReturnType<typeof sprocketsOf>;

/** A tangent of the two pitch circles, from the rear one to the front: 1 on top, and −1 below. */
export function chainRun({hub, front, frontRadius, rearRadius}: Sprockets, side: 1 | -1): Line {
  const toFront = minus(front, hub);
  const span = magnitude(toFront);
  const turn = side * Math.acos((rearRadius - frontRadius) / span);
  const out = rotated(scaled(toFront, 1 / span), toFront.x < 0 ? -turn : turn);
  return lineThrough(plus(hub, scaled(out, rearRadius)), plus(front, scaled(out, frontRadius)));
}

/** The swingarm, which turns about its pivot, and the top run of the chain. */
export function chain(sprockets: Sprockets): Suspension {
  const {hub, pivot, front, frontRadius, rearRadius} = sprockets;
  const arm = minus(pivot, hub);
  const atRest = {lower: lineThrough(hub, pivot), upper: chainRun(sprockets, 1), shiftMm: 0};
  function at(travelMm: number): Position | undefined {
    if (travelMm === 0) return atRest;
    const reach = Math.sign(arm.x) * Math.sqrt(magnitude(arm) ** 2 - (arm.y - travelMm) ** 2);
    const drop = pointAt(arm.x - reach, travelMm);
    const moved = {...sprockets, front: minus(front, drop)};
    const isClear = distance(moved.front, hub) >= frontRadius + rearRadius;
    if (!(Math.abs(reach) > 0 && isClear)) return undefined;
    return {
      lower: lineThrough(hub, minus(pivot, drop)),
      upper: chainRun(moved, 1),
      shiftMm: drop.x,
    };
  }
  return {atRest, at};
}
