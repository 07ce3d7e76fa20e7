// Side view. X runs from this axle toward the other one, and Z up from the ground.
import type {ResultValue} from '../../../types/calculator';
import type {Point} from '../../../types/diagram';
import type {Line} from '../../geometry/plane';
import {
  areParallel,
  DEGREES_PER_RADIAN,
  intersection,
  lineThrough,
  magnitude,
  minus,
  plus,
  RADIANS_PER_DEGREE,
  rotated,
  SAME_POINT_MM,
  scaled,
} from '../../geometry/plane';

export interface SideView {
  readonly wheelbaseMm: number;
  readonly cgHeightMm: number;
  readonly tireRadiusMm: number;
  readonly geometry: 'instantCenter' | 'links' | 'angle';
  readonly instantCenterXMm: number;
  readonly instantCenterZMm: number;
  readonly armAngleDeg: number;
  readonly lowerAxleXMm: number;
  readonly lowerAxleZMm: number;
  readonly lowerChassisXMm: number;
  readonly lowerChassisZMm: number;
  readonly upperAxleXMm: number;
  readonly upperAxleZMm: number;
  readonly upperChassisXMm: number;
  readonly upperChassisZMm: number;
}

interface Braked extends SideView {
  readonly brakes: 'outboard' | 'inboard';
  readonly frontBrakePct: number;
}

export interface Driven extends SideView {
  readonly axle: 'independent' | 'solid' | 'chain';
  readonly rearDrivePct: number;
  readonly swingarmPivotXMm: number;
  readonly swingarmPivotZMm: number;
  readonly frontSprocketXMm: number;
  readonly frontSprocketZMm: number;
  readonly frontSprocketTeeth: number;
  readonly rearSprocketTeeth: number;
  readonly chainPitchMm: number;
}

type LinePair = readonly [Line, Line];

export const linkLines = (view: SideView): LinePair => [
  lineThrough(
    {x: view.lowerAxleXMm, y: view.lowerAxleZMm},
    {x: view.lowerChassisXMm, y: view.lowerChassisZMm},
  ),
  lineThrough(
    {x: view.upperAxleXMm, y: view.upperAxleZMm},
    {x: view.upperChassisXMm, y: view.upperChassisZMm},
  ),
];

const pitchRadius = (pitchMm: number, teeth: number) => pitchMm / (2 * Math.sin(Math.PI / teeth));

export function chainDrive(bike: Driven) {
  const axle = {x: 0, y: bike.tireRadiusMm};
  return {
    swingarm: lineThrough(axle, {x: bike.swingarmPivotXMm, y: bike.swingarmPivotZMm}),
    toFrontSprocket: minus({x: bike.frontSprocketXMm, y: bike.frontSprocketZMm}, axle),
    frontRadius: pitchRadius(bike.chainPitchMm, bike.frontSprocketTeeth),
    rearRadius: pitchRadius(bike.chainPitchMm, bike.rearSprocketTeeth),
  };
}

/** The swingarm, and the top run of the chain: the upper tangent of the two pitch circles. */
function chainLines(bike: Driven): LinePair {
  const {swingarm, toFrontSprocket, frontRadius, rearRadius} = chainDrive(bike);
  const span = magnitude(toFrontSprocket);
  const turn = Math.acos((rearRadius - frontRadius) / span);
  const up = rotated(scaled(toFrontSprocket, 1 / span), toFrontSprocket.x < 0 ? -turn : turn);
  const through = plus(swingarm.through, scaled(up, rearRadius));
  return [swingarm, {through, direction: {x: up.y, y: -up.x}}];
}

/** NaN, which leaves the results out, for a center straight above or below the axle. */
const slopeTo = (center: Point, fromHeightMm: number) =>
  Math.abs(center.x) < SAME_POINT_MM ? NaN : (center.y - fromHeightMm) / center.x;

const slopeAlong = ({direction}: Line) =>
  areParallel(direction, {x: 0, y: 1}) ? NaN : direction.y / direction.x;

interface Reaction {
  /** Where the force enters: 0 at the contact patch, or the wheel center's height. */
  readonly fromHeightMm: number;
  readonly sharePct: number;
  readonly lines?: LinePair;
}

/** anti % = tan θ ÷ (CG height / wheelbase) × share. It is signed, and never clamped. */
function antiResults(view: SideView, {fromHeightMm, sharePct, lines}: Reaction) {
  const transfer = view.cgHeightMm / view.wheelbaseMm;
  const resultsAt = (slope: number) => ({
    antiPct: (slope / transfer) * sharePct,
    sideViewAngleDeg: Math.atan(slope) * DEGREES_PER_RADIAN,
    fullAntiAngleDeg:
      sharePct > 0 ? Math.atan((100 * transfer) / sharePct) * DEGREES_PER_RADIAN : undefined,
  });

  const pair = lines ?? (view.geometry === 'links' ? linkLines(view) : undefined);
  if (!pair) {
    return resultsAt(
      view.geometry === 'angle'
        ? Math.tan(view.armAngleDeg * RADIANS_PER_DEGREE)
        : slopeTo({x: view.instantCenterXMm, y: view.instantCenterZMm}, fromHeightMm),
    );
  }
  const center = intersection(pair[0], pair[1]);
  const linkCenterXMm: ResultValue = center?.x ?? 'atInfinity';
  const linkCenterZMm: ResultValue = center?.y ?? 'atInfinity';
  const slope = center ? slopeTo(center, fromHeightMm) : slopeAlong(pair[0]);
  return {...resultsAt(slope), linkCenterXMm, linkCenterZMm};
}

const underBraking = (view: Braked, sharePct: number) =>
  antiResults(view, {fromHeightMm: view.brakes === 'inboard' ? view.tireRadiusMm : 0, sharePct});

export const antiDiveResults = (view: Braked) => underBraking(view, view.frontBrakePct);

export const antiLiftResults = (view: Braked) => underBraking(view, 100 - view.frontBrakePct);

export const antiSquatResults = (view: Driven) =>
  antiResults(view, {
    fromHeightMm: view.axle === 'independent' ? view.tireRadiusMm : 0,
    sharePct: view.rearDrivePct,
    lines: view.axle === 'chain' ? chainLines(view) : undefined,
  });
