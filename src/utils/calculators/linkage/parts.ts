// One side's parts, for the form's drawing and for the geometry view.
import type {Point} from '../../../types/diagram';
import {joint, part} from '../../drawing/items';
import {band, coil, tireEdgeOn} from '../../drawing/parts';
import {
  bearingDeg,
  between,
  distance,
  minus,
  plus,
  polar,
  RADIANS_PER_DEGREE,
  rotated,
} from '../../geometry/plane';
import type {Corner} from './corner';
import type {Pose} from './upright';

/** Takes a point of the body, measured from the patch at ride height, to its place in the view. */
export type Projection = (point: Point) => Point;

export type Move = Pick<Pose, 'rise' | 'slide' | 'turn'>;

/** Tires are not an input, so one is drawn that suits the track and holds the lower ball joint. */
function tireOf({trackMm, lowerOuter}: Corner) {
  const radius = Math.min(Math.max(1.9 * lowerOuter.y, 0.12 * trackMm), 0.28 * trackMm);
  return {radius, width: 0.6 * radius};
}

/** Where every joint is in the view, with the upright moved. */
export function placeSide(corner: Corner, move: Move, onBody: Projection) {
  const moved = (point: Point) => plus({x: move.slide, y: move.rise}, rotated(point, move.turn));
  const onUpright = (point: Point) => onBody(moved(point));
  const {lowerInner, lowerOuter, spring} = corner;
  const swingDeg = bearingDeg(lowerInner, moved(lowerOuter)) - bearingDeg(lowerInner, lowerOuter);
  const onArm = (point: Point) =>
    onBody(plus(lowerInner, rotated(minus(point, lowerInner), swingDeg * RADIANS_PER_DEGREE)));
  return {
    patch: onUpright({x: 0, y: 0}),
    hub: onUpright(polar({x: 0, y: 0}, tireOf(corner).radius, 90 - corner.staticCamberDeg)),
    lowerInner: onBody(lowerInner),
    lowerOuter: onUpright(lowerOuter),
    upperInner: onBody(corner.upperInner),
    upperOuter: onUpright(corner.upperOuter),
    spring: spring && {onArm: onArm(spring.onArm), top: onBody(spring.top)},
  };
}

export type Side = ReturnType<typeof placeSide>;

export function sideParts(corner: Corner, side: Side) {
  const {patch, hub, lowerInner, lowerOuter, upperInner, upperOuter, spring} = side;
  const {radius, width} = tireOf(corner);
  const coilMm = 0.2 * distance(lowerOuter, lowerInner);
  const strutSeat = between(upperOuter, upperInner, 0.4);
  return [
    tireEdgeOn(hub, width, 2 * radius, bearingDeg(patch, hub) - 90),
    part('upright', [lowerOuter, upperOuter]),
    part('upright', [between(lowerOuter, upperOuter), hub]),
    part('link', [lowerInner, lowerOuter]),
    corner.isStrut
      ? [
          band('steel', [upperOuter, between(upperOuter, upperInner, 0.55)], 0.55 * coilMm),
          part('spring', [upperOuter, upperInner]),
          coil(strutSeat, upperInner, 1.5 * coilMm),
        ]
      : [part('link', [upperInner, upperOuter]), joint(upperOuter)],
    [lowerInner, lowerOuter, upperInner].map(joint),
    spring && [
      part('steel', [between(lowerInner, lowerOuter, 0.4), spring.onArm, lowerOuter]),
      coil(spring.onArm, spring.top, coilMm),
      joint(spring.onArm),
      joint(spring.top),
    ],
  ];
}

/** The points at which a side hangs from the body, from the bottom up. */
export const bodyMounts = ({lowerInner, upperInner, spring}: Side) =>
  [lowerInner, upperInner, ...(spring ? [spring.top] : [])].sort((a, b) => a.y - b.y);
