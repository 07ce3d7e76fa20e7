// Parts that several drawings share.
import type {Part, Point, Role} from '../../types/diagram';
import {
  arc,
  bearingDeg,
  magnitude,
  minus,
  normalTo,
  plus,
  RADIANS_PER_DEGREE,
  rectangle,
  rotated,
  scaled,
  unit,
} from '../geometry/plane';
import {offset} from '../geometry/polyline';
import {part} from './items';

export const circle = (role: Role, at: Point, diameterMm: number) =>
  part(role, arc(at, diameterMm / 2, 0, 360));

export const ground = (fromX: number, toX: number, y = 0) =>
  part('ground', [
    {x: Math.min(fromX, toX), y},
    {x: Math.max(fromX, toX), y},
  ]);

/** A bar of even width that follows `path`, with mitered bends. */
export const band = (role: Role, path: readonly Point[], widthMm: number) =>
  part(role, [...offset(path, widthMm / 2), ...offset(path, -widthMm / 2).reverse()]);

/** A bar with round ends, centered on two points. */
export function roundedBar(role: Role, from: Point, to: Point, widthMm: number) {
  const heading = bearingDeg(from, to);
  const end = (at: Point, fromDeg: number) => arc(at, widthMm / 2, fromDeg, 180, 36);
  return part(role, [...end(from, heading + 90), ...end(to, heading - 90)]);
}

/** A short spring gets fewer turns, so that they do not run together. */
const TURNS = {least: 3, most: 6, perDiameter: 1.5};
/** The share of a coil-over's length, at each end, that is bare rod. */
const ROD = 0.12;

/** A coil spring on its seats, between two mounts. */
export function coil(from: Point, to: Point, diameterMm: number): Part[] {
  const along = minus(to, from);
  const across = scaled(normalTo(unit(along)), diameterMm / 2);
  const at = (share: number, side: number) =>
    plus(plus(from, scaled(along, share)), scaled(across, side));
  const wanted = Math.round((TURNS.perDiameter * magnitude(along)) / diameterMm) || 0;
  const halves = 2 * Math.min(TURNS.most, Math.max(TURNS.least, wanted));
  const turns = Array.from({length: halves + 1}, (_, index) =>
    at(ROD + ((1 - 2 * ROD) * index) / halves, index % 2 ? 1 : -1),
  );
  return [
    part('spring', [from, at(ROD, 0), at(ROD, 1), ...turns, at(1 - ROD, 1), at(1 - ROD, 0), to]),
  ];
}

export const tireFromSide = (hub: Point, radiusMm: number): Part[] => [
  circle('tire', hub, 2 * radiusMm),
  circle('tire', hub, 1.25 * radiusMm),
];

/** A tire edge on, from the front or from above, turned counterclockwise about its hub. */
export function tireEdgeOn(hub: Point, widthMm: number, diameterMm: number, turnDeg = 0) {
  const shoulder = 0.25 * Math.min(widthMm, diameterMm);
  const outline = rectangle({x: 0, y: 0}, widthMm - 2 * shoulder, diameterMm - 2 * shoulder)
    .slice(0, 4)
    .flatMap((corner, index) => arc(corner, shoulder, 180 + 90 * index, 90, 30));
  return part(
    'tire',
    outline.map(point => plus(hub, rotated(point, turnDeg * RADIANS_PER_DEGREE))),
  );
}

/** A bush and its strap around a level bar. */
export const bush = (at: Point, barDiameterMm: number): Part[] => [
  part('clamp', rectangle(at, 1.2 * barDiameterMm, 3.4 * barDiameterMm)),
  part('clamp', rectangle(at, 1.8 * barDiameterMm, 1.9 * barDiameterMm)),
];
