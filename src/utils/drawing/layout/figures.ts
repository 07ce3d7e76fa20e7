// The ways in which each kind of dimension can be drawn. The layout takes the one that is cleanest.
import type {Measure, Point, Side} from '../../../types/diagram';
import type {Outline} from '../../../types/layout';
import {
  arc,
  distance,
  dot,
  minus,
  normalTo,
  plus,
  polar,
  RADIANS_PER_DEGREE,
  scaled,
  unit,
} from '../../geometry/plane';
import {lengthOf, offset} from '../../geometry/polyline';
import type {Pane} from './panes';
import {footOf} from './panes';
import {arrowhead} from './symbols';

export interface Figure {
  /** The dimension line, with its tails if it has any. A callout's is one point. */
  readonly line: Outline;
  readonly heads: readonly Outline[];
  readonly witnesses: readonly Outline[];
  /** How much worse it is than the best, on an empty sheet. */
  readonly cost: number;
}

/** A line shorter than this has its arrows outside, on tails. */
const ROOM_FOR_ARROWS = 17;
const TAIL = 12;
const OVERSHOOT = 3;
const GAPS = [9, 17, 26, 37, 50, 66, 86];
const WRONG_SIDE = 50;
/** A long level line can always go along the bottom, this far from the edge. */
const FLOOR = 9;
const LONG_LINE = 50;
const FLOOR_COST = 30;
const RADII = [26, 38, 52, 70, 92];
/** A label fits a level line better. */
const UPRIGHT_DIAMETER = 8;
const AXES = {x: {x: 1, y: 0}, y: {x: 0, y: -1}};
const SIDES = {above: AXES.y, below: {x: 0, y: 1}, left: {x: -1, y: 0}, right: AXES.x};

const moved = (from: Point, heading: Point, by: number) => plus(from, scaled(heading, by));

/** `heading` is the line's direction, which a line of no length cannot tell. */
function arrowed(line: Outline, heading: Point): Pick<Figure, 'line' | 'heads'> {
  const [start, second, beforeEnd, end] = [line[0], line[1], line.at(-2), line.at(-1)];
  if (!start || !second || !beforeEnd || !end) return {line, heads: []};
  if (lengthOf(line) >= ROOM_FOR_ARROWS) {
    return {line, heads: [arrowhead(second, start), arrowhead(beforeEnd, end)]};
  }
  const [before, after] = [moved(start, heading, -TAIL), moved(end, heading, TAIL)];
  return {line: [before, ...line, after], heads: [arrowhead(before, start), arrowhead(after, end)]};
}

/** From a measured point to just past the dimension line, or a tick if the point is on that line. */
function witness(from: Point, to: Point, normal: Point): Outline {
  return distance(from, to) < 1
    ? [moved(to, normal, -OVERSHOOT), moved(to, normal, OVERSHOOT)]
    : [from, moved(to, unit(minus(to, from)), OVERSHOOT)];
}

const sideCost = (toward: Point, side?: Side) =>
  side && dot(toward, SIDES[side]) < 0 ? WRONG_SIDE : 0;

interface Run {
  readonly axis?: Point;
  readonly side?: Side;
  /** How far the part itself stands out on either side. */
  readonly clear?: number;
  /** The lowest that a level line may lie. */
  readonly floor?: number;
}

function straight(from: Point, to: Point, {axis, side, clear = 0, floor}: Run): Figure[] {
  const span = minus(to, from);
  const along = axis ?? (distance(from, to) > 0 ? unit(span) : AXES.x);
  const heading = dot(span, along) < 0 ? scaled(along, -1) : along;
  const normal = normalTo(along);
  const skew = dot(span, normal);
  /** `shift` is the line's distance from `from`, along the normal. */
  const figure = (shift: number, cost: number): Figure => {
    const [start, end] = [moved(from, normal, shift), moved(to, normal, shift - skew)];
    return {
      ...arrowed([start, end], heading),
      witnesses: [witness(from, start, normal), witness(to, end, normal)],
      cost,
    };
  };
  const direct = side ? WRONG_SIDE : 0;
  return [
    figure(skew, direct),
    ...(Math.abs(skew) > 1 ? [figure(0, direct)] : []),
    ...(floor && along.y === 0 && Math.abs(span.x) > LONG_LINE
      ? [figure((floor - from.y) * normal.y, FLOOR_COST + sideCost(SIDES.below, side))]
      : []),
    ...GAPS.flatMap(gap => [
      figure(Math.min(0, skew) - gap - clear, gap + sideCost(scaled(normal, -1), side)),
      figure(Math.max(0, skew) + gap + clear, gap + sideCost(normal, side)),
    ]),
  ];
}

function curved(points: Outline, side?: Side): Figure[] {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return [];
  const heading = unit(minus(end, start));
  const normal = normalTo(heading);
  return GAPS.slice(0, 4).flatMap(gap =>
    [-1, 1].map(way => {
      const line = offset(points, way * gap);
      return {
        ...arrowed(line, heading),
        witnesses: [
          witness(start, line[0] ?? start, normal),
          witness(end, line.at(-1) ?? end, normal),
        ],
        cost: gap + sideCost(scaled(normal, way), side),
      };
    }),
  );
}

/** A small angle is drawn farther from its corner, where its legs have parted. */
function angular(at: Point, fromDeg: number, sweepDeg: number): Figure[] {
  const heading = polar({x: 0, y: 0}, 1, fromDeg + sweepDeg / 2 + (sweepDeg < 0 ? -90 : 90));
  return RADII.map(radius => ({
    ...arrowed(arc(at, radius, fromDeg, sweepDeg), heading),
    witnesses: [fromDeg, fromDeg + sweepDeg].map(leg => [
      at,
      polar(at, radius + 2 * OVERSHOOT, leg),
    ]),
    cost:
      Math.abs(radius - 42) / 3 +
      Math.max(0, ROOM_FOR_ARROWS - radius * Math.abs(sweepDeg) * RADIANS_PER_DEGREE),
  }));
}

/** Across the circle itself, or between two tangents. */
const across = (at: Point, radius: number, side?: Side): Figure[] =>
  [AXES.x, AXES.y]
    .filter(axis => !side || dot(axis, SIDES[side]) === 0)
    .flatMap(axis =>
      straight(moved(at, axis, -radius), moved(at, axis, radius), {axis, side, clear: radius}).map(
        figure => ({
          ...figure,
          cost: figure.cost + (axis === AXES.y ? UPRIGHT_DIAMETER : 0),
        }),
      ),
    );

export function figuresOf(measure: Measure, {project, scale, box}: Pane): Figure[] {
  const floor = box.bottom - FLOOR;
  switch (measure.type) {
    case 'length': {
      const axis = measure.axis && AXES[measure.axis];
      return straight(project(measure.from), project(measure.to), {
        axis,
        side: measure.side,
        floor,
      });
    }
    case 'coordinate':
      return straight(project(footOf(measure)), project(measure.at), {
        axis: AXES[measure.axis],
        floor,
      });
    case 'curve':
      return curved(measure.points.map(project), measure.side);
    case 'angle':
      return angular(project(measure.at), -measure.fromDeg, -measure.sweepDeg % 360);
    case 'diameter':
      return across(project(measure.at), (scale * measure.diameterMm) / 2, measure.side);
    case 'callout':
      return [{line: [project(measure.at)], heads: [], witnesses: [], cost: 0}];
  }
}
