// Both sides in ground axes, as the driver sees them: the right wheel is on the right.
import type {Diagram, Name, Part, Point} from '../../../types/diagram';
import {diagram, joint, view} from '../../drawing/items';
import {
  magnitude,
  mirrored,
  plus,
  RADIANS_PER_DEGREE,
  rectangle,
  rotated,
  scaled,
} from '../../geometry/plane';
import type {Position} from './formula';
import {prepareLinkage, tiltOf} from './formula';
import type {Path} from './path';
import {pathOf} from './path';
import type {Corner} from './upright';

/** Tires are not an input, so they are drawn in proportion to the track. */
const TIRE_WIDTH = 0.13;
const TIRE_HEIGHT = 0.41;
/** Stands in for infinity. */
const FAR_MM = 1e8;

/** The shortest segment that covers points which lie on one line. */
function through(...points: Point[]): Part {
  const sorted = points.sort((a, b) => a.x - b.x || a.y - b.y);
  return {kind: 'part', role: 'construction', points: [...sorted.slice(0, 1), ...sorted.slice(-1)]};
}

function drawSide(
  corner: Corner,
  path: Path,
  {travelMm, rollDeg}: Position,
  hand: 1 | -1,
  rollCenter?: Point,
) {
  const tilt = tiltOf(hand * rollDeg);
  const pose = path(travelMm + (corner.trackMm / 2) * tilt, tilt);
  if (!pose) return undefined;
  const turn = Math.asin(pose.sine);
  const patch = {x: pose.slide, y: pose.rise};
  const onBody = (point: Point) => {
    const fromOrigin = plus(point, {x: corner.trackMm / 2, y: -travelMm});
    const level = rotated(fromOrigin, -Math.atan(tilt));
    return hand === 1 ? level : mirrored(level);
  };
  const onUpright = (point: Point, by = turn) => onBody(plus(patch, rotated(point, by)));

  const lowerInner = onBody(corner.lowerInner);
  const upperInner = onBody(corner.upperInner);
  const lowerOuter = onUpright(corner.lowerOuter);
  const upperOuter = onUpright(corner.upperOuter);
  const swingArm = pose.turnRate === 0 ? FAR_MM : 1 / pose.turnRate;
  const center = onUpright(scaled({x: -1, y: pose.slideRate}, swingArm), 0);

  const tireTurn = turn - corner.staticCamberDeg * RADIANS_PER_DEGREE;
  const hub = {x: 0, y: (TIRE_HEIGHT * corner.trackMm) / 2};
  const tire = rectangle(hub, TIRE_WIDTH * corner.trackMm, 2 * hub.y);
  const strokes: Part[] = [
    {kind: 'part', role: 'tire', points: tire.map(point => onUpright(point, tireTurn))},
    through(lowerOuter, lowerInner, center),
    corner.isStrut ? through(upperInner, center) : through(upperOuter, upperInner, center),
    through(onBody(patch), center, ...(rollCenter ? [rollCenter] : [])),
    {kind: 'part', role: 'upright', points: [lowerOuter, upperOuter]},
    {
      kind: 'part',
      role: 'upright',
      points: [scaled(plus(lowerOuter, upperOuter), 0.5), onUpright(hub, tireTurn)],
    },
    {kind: 'part', role: 'link', points: [lowerInner, lowerOuter]},
    {kind: 'part', role: 'link', points: [upperInner, upperOuter]},
  ];
  const name = hand === 1 ? 'Right IC' : 'Left IC';
  const mark: Name = {
    kind: 'center',
    text: pose.turnRate === 0 ? `${name} at infinity` : name,
    at: center,
  };
  const pivots = [lowerInner, upperInner, lowerOuter, ...(corner.isStrut ? [] : [upperOuter])];
  return {strokes, pivots, mark, lowerInner, upperInner};
}

export function drawLinkage(corner: Corner, position: Position): Diagram<never> | undefined {
  const path = pathOf(corner);
  if (!path) return undefined;
  const results = prepareLinkage(corner, path)(position);
  const [x, y] = [results?.rollCenterOffsetMm, results?.rollCenterHeightMm];
  const rollCenter = typeof x === 'number' && typeof y === 'number' ? {x, y} : undefined;
  const right = drawSide(corner, path, position, 1, rollCenter);
  const left = drawSide(corner, path, position, -1, rollCenter);
  if (!right || !left) return undefined;

  const reach = 0.62 * corner.trackMm;
  const top = scaled(plus(right.upperInner, left.upperInner), 0.5);
  const body = [right.lowerInner, right.upperInner, left.upperInner, left.lowerInner];
  return diagram(
    'Front-view geometry, with the right wheel on the right. IC is an instant center. Tire size is nominal.',
    [
      view('From behind', [
        {kind: 'part', role: 'ground', points: [-reach, reach].map(along => ({x: along, y: 0}))},
        {kind: 'part', role: 'body', points: [...body, right.lowerInner]},
        {
          kind: 'part',
          role: 'centerline',
          points: [{x: 0, y: 0}, scaled(top, 1 + 40 / (magnitude(top) || 1))],
        },
        ...right.strokes,
        ...left.strokes,
        [...right.pivots, ...left.pivots].map(joint),
        right.mark,
        left.mark,
        rollCenter && {kind: 'center', text: 'Roll center', at: rollCenter},
      ]),
    ],
  );
}
