import type {ResultValue} from '../../../types/calculator';
import type {Point} from '../../../types/diagram';
import type {Line} from '../../geometry/plane';
import {
  areParallel,
  DEGREES_PER_RADIAN,
  intersection,
  RADIANS_PER_DEGREE,
  SAME_POINT_MM,
} from '../../geometry/plane';
import type {Position} from './suspension';
import {pointAt} from './suspension';

interface SideView {
  readonly wheelbaseMm: number;
  readonly cgHeightMm: number;
  readonly tireRadiusMm: number;
  readonly geometry: string;
  readonly instantCenterXMm: number;
  readonly instantCenterZMm: number;
  readonly armAngleDeg: number;
  readonly travelMm: number;
}

interface Reaction {
  /** A shaft takes the torque, so the force enters at the wheel center and not at the ground. */
  readonly isAtHub: boolean;
  /** This axle's share of all the braking or driving force. */
  readonly sharePct: number;
}

/** Null for a center straight above or below the axle. */
const slopeTo = (center: Point, start: Point) =>
  Math.abs(center.x) < SAME_POINT_MM ? null : (center.y - start.y) / center.x;

const slopeAlong = ({direction}: Line) =>
  areParallel(direction, pointAt(0, 1)) ? null : direction.y / direction.x;

/** The instant center, where there is one, and the slope of the force's line toward it. */
function sightOf(view: SideView, start: Point, position: Position | undefined) {
  if (position) {
    const center = intersection(position.lower, position.upper);
    return {center, slope: center ? slopeTo(center, start) : slopeAlong(position.lower)};
  }
  if (view.geometry === 'angle') return {slope: Math.tan(view.armAngleDeg * RADIANS_PER_DEGREE)};
  const center = pointAt(view.instantCenterXMm, view.instantCenterZMm);
  return {center, slope: slopeTo(center, start)};
}

const degreesOf = (slope: number | null) =>
  slope === null ? null : Math.atan(slope) * DEGREES_PER_RADIAN;

/**
 * A force F moves F × CG height ÷ wheelbase of load between the axles. This axle's share of F acts
 * along the line to the instant center, which holds up share × F × tan θ of that without the springs.
 * So anti % = tan θ ÷ (CG height ÷ wheelbase) × share. It is signed, and never clamped.
 */
export function antiOf(view: SideView, {isAtHub, sharePct}: Reaction, position?: Position) {
  const wheelbaseMm = view.wheelbaseMm - (position?.shiftMm ?? 0);
  const cgHeightMm = view.cgHeightMm - view.travelMm;
  const transfer = cgHeightMm / wheelbaseMm;
  const start = pointAt(0, isAtHub ? view.tireRadiusMm : 0);
  const {center, slope} = sightOf(view, start, position);
  const fullSlope = sharePct > 0 ? (100 * transfer) / sharePct : null;
  const crossing = (mm: number | undefined): ResultValue | undefined =>
    position && (mm ?? 'atInfinity');
  const rotation = position?.rotationRadians;
  const results = {
    antiPct: slope === null ? null : (slope / transfer) * sharePct,
    sideViewAngleDeg: degreesOf(slope),
    fullAntiAngleDeg: degreesOf(fullSlope),
    linkCenterXMm: crossing(center?.x),
    linkCenterZMm: crossing(center?.y),
    axleShiftMm: position?.shiftMm,
    axleRotationDeg: rotation === undefined ? undefined : rotation * DEGREES_PER_RADIAN,
  };
  return {results, position, start, center, wheelbaseMm, cgHeightMm};
}

export type Anti = ReturnType<typeof antiOf>;
