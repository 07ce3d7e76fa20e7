// The top of the main leaf as a curve, from which every other line of the side view is measured.
import type {Point} from '../../../../types/diagram';
import {between, minus, normalTo, plus, rotated, scaled} from '../../../geometry/plane';
import {lengthOf} from '../../../geometry/polyline';
import type {Hung, Pose} from '../model/pose';
import {fits, linkAngle} from '../model/pose';

/** A straight piece, and its angle up from the tangent at the pin. */
interface Piece {
  readonly lengthMm: number;
  readonly angle: number;
}

/** From the pin to one end, and the angle at that end. */
interface Arm {
  readonly pieces: readonly Piece[];
  readonly endAngle: number;
}

interface Node {
  readonly along: number;
  readonly point: Point;
  readonly angle: number;
}

/** `along` runs from the pin, negative toward the fixed eye; `depth` is down from the leaf's top. */
export interface Outline {
  readonly at: (along: number, depth?: number) => Point;
  readonly run: (from: number, to: number, depthAt?: (along: number) => number) => Point[];
  readonly ends: readonly [number, number];
  readonly eyes: readonly [Point, Point];
}

const RIGHT: Point = {x: 1, y: 0};
const PIECES = 8;
/** A run has a point about this often, as a share of the main leaf. */
const RUN_STEP = 1 / 20;

function nodesOf({pieces, endAngle}: Arm, side: 1 | -1): Node[] {
  let along = 0;
  let point = {x: 0, y: 0};
  return pieces.map(({lengthMm, angle}, index) => {
    const next = pieces[index + 1];
    along += side * lengthMm;
    point = plus(point, scaled(rotated(RIGHT, side * angle), side * lengthMm));
    return {along, point, angle: side * (next ? (angle + next.angle) / 2 : endAngle)};
  });
}

/** The fixed eye is at the origin, and the eye line rises by `tilt`. Without one, the pin is level. */
function outlineOf(fixed: Arm, free: Arm, eyeHeightMm: number, tilt?: number): Outline {
  const pin = {along: 0, point: {x: 0, y: 0}, angle: 0};
  const nodes = [...nodesOf(fixed, -1).reverse(), pin, ...nodesOf(free, 1)];
  const ends = [nodes[0]?.along ?? 0, nodes.at(-1)?.along ?? 0] as const;

  function unplaced(along: number, depth: number): Point {
    const found = nodes.findIndex((node, index) => index > 0 && node.along >= along);
    const [from = pin, to = pin] = found < 0 ? nodes.slice(-2) : nodes.slice(found - 1, found + 1);
    const share = (along - from.along) / (to.along - from.along) || 0;
    const up = normalTo(rotated(RIGHT, from.angle + share * (to.angle - from.angle)));
    return plus(between(from.point, to.point, share), scaled(up, -depth));
  }

  const origin = unplaced(ends[0], -eyeHeightMm);
  const chord = minus(unplaced(ends[1], -eyeHeightMm), origin);
  const turn = tilt === undefined ? 0 : tilt - Math.atan2(chord.y, chord.x);
  const at = (along: number, depth = 0) => rotated(minus(unplaced(along, depth), origin), turn);

  function run(from: number, to: number, depthAt: (along: number) => number = () => 0) {
    const steps = Math.ceil(Math.abs(to - from) / (RUN_STEP * (ends[1] - ends[0]))) || 1;
    return Array.from({length: steps + 1}, (_, step) => {
      const along = from + ((to - from) * step) / steps;
      return at(along, depthAt(along));
    });
  }
  return {at, run, ends, eyes: [at(ends[0], -eyeHeightMm), at(ends[1], -eyeHeightMm)]};
}

/** The shape that the model found. One that does not fit its hangers lies level. */
export function bentOutline(hung: Hung, pose: Pose): Outline {
  const armOf = (links: Hung['chains']['fixed']): Arm => {
    const pieces = links.map(link => ({
      lengthMm: link.lengthMm,
      angle: linkAngle(link, hung, pose),
    }));
    return {pieces: pieces.slice(0, -1), endAngle: (pieces.at(-1)?.angle ?? 0) - Math.PI / 2};
  };
  const {fixed, free} = hung.chains;
  const eyeHeightMm = free.at(-1)?.lengthMm ?? 0;
  return outlineOf(armOf(fixed), armOf(free), eyeHeightMm, fits(pose) ? pose.tilt : 0);
}

/** An arc of a circle, with these lengths either side of the pin. */
export function roundOutline(fixedMm: number, freeMm: number, curvature: number, eyeHeightMm = 0) {
  const armOf = (lengthMm: number): Arm => ({
    pieces: Array.from({length: lengthMm > 0 ? PIECES : 0}, (_, index) => ({
      lengthMm: lengthMm / PIECES,
      angle: (curvature * lengthMm * (index + 0.5)) / PIECES,
    })),
    endAngle: curvature * lengthMm,
  });
  return outlineOf(armOf(fixedMm), armOf(freeMm), eyeHeightMm, fixedMm > 0 ? 0 : undefined);
}

/** Every leaf is shared between the two sides as the main leaf is. */
export function tipsOf({ends: [from, to]}: Outline, lengthMm: number) {
  const share = lengthMm / (to - from);
  return [from * share, to * share] as const;
}

/** How much of the main leaf's top a leaf covers. Lower down, it lies on a wider curve. */
export const reachOf = (outline: Outline, lengthMm: number, depth: number) =>
  lengthMm ** 2 / lengthOf(outline.run(...tipsOf(outline, lengthMm), () => depth));

/** How far along its own side a place is: 0 at the pin, and 1 at the tip of a leaf of this length. */
export function shareOut(outline: Outline, lengthMm: number, along: number) {
  const [from, to] = tipsOf(outline, lengthMm);
  return along / (along < 0 && from < 0 ? from : to) || 0;
}
