// Finds free paper for a label.
import type {Point} from '../../../types/diagram';
import type {Box, Outline} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {boxAbout, clipped, cornersOf, grown, nearestIn} from '../../geometry/box';
import {distance, unit} from '../../geometry/plane';
import {eachSegment, pointAlong} from '../../geometry/polyline';
import {STRIP} from './panes';
import type {Sheet} from './sheet';
import {ANYTHING, DIMENSION, GUIDE, LABEL} from './sheet';

export interface Place {
  readonly box: Box;
  /** From what is named to the label, when they are not side by side. */
  readonly leader?: Outline;
}

/** Clears the width of a heavy line. */
const CLEARANCE = 2;
const BESIDE = 4;
/** Of a dimension line, this much stays in sight on either side of a label that breaks it. */
const STUB = 10;
export const NEAR = [BESIDE, 11, 19, 29, 42];
const FAR = [56, 72, 92, 116];
const WAYS = [
  [0, -1],
  [1, 0],
  [-1, 0],
  [0, 1],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
].map(([x = 0, y = 0]) => ({way: {x, y}, heading: unit({x, y})}));

function touches(line: Outline, box: Box) {
  let isTouching = false;
  eachSegment(line, (from, to) => (isTouching ||= !!clipped(from, to, box)));
  return isTouching;
}

/** In a gap in the middle of the line, as a draftsman writes it. */
function inLine(sheet: Sheet, line: Outline, size: Size, bits: number): Place | undefined {
  const ends = [line[0], line.at(-1)];
  return [0.5, 0.35, 0.65, 0.2, 0.8]
    .map(share => ({box: boxAbout(pointAlong(line, share), size)}))
    .find(
      ({box}) =>
        ends.every(end => end && distance(end, nearestIn(box, end)) >= STUB) &&
        sheet.isFree(grown(box, CLEARANCE), bits),
    );
}

interface Wish {
  /** The dimension line, or the one point, that the label belongs to. */
  readonly line: Outline;
  readonly size: Size;
  /** The distances to try. */
  readonly gaps?: readonly number[];
  readonly avoid?: number;
  /** Its witness lines, which are not on the sheet yet. */
  readonly clearOf?: readonly Outline[];
}

/** The nearest free place, if there is one. */
export function placeNear(sheet: Sheet, wish: Wish): Place | undefined {
  const {line, size, gaps = NEAR, avoid = ANYTHING, clearOf = []} = wish;
  const lines = [line, ...clearOf];
  const isPoint = line.length === 1;
  const broken = isPoint ? undefined : inLine(sheet, line, size, avoid);
  if (broken) return broken;
  const anchors = isPoint ? line : [0.5, 1, 0].map(share => pointAlong(line, share));
  // A label near an edge slides along it instead of falling off.
  const room = grown(sheet.box, -size.width / 2 - CLEARANCE, -size.height / 2 - CLEARANCE);
  for (const gap of gaps) {
    for (const anchor of anchors) {
      for (const {way, heading} of WAYS) {
        const middle = {
          x: anchor.x + heading.x * gap + (way.x * size.width) / 2,
          y: anchor.y + heading.y * gap + (way.y * size.height) / 2,
        };
        const box = boxAbout(nearestIn(room, middle), size);
        const cleared = grown(box, CLEARANCE);
        if (!sheet.isFree(cleared, avoid) || lines.some(each => touches(each, cleared))) continue;
        const leader = [anchor, nearestIn(box, anchor)];
        if (gap === BESIDE) return {box};
        if (sheet.survey(leader).label === 0) return {box, leader};
      }
    }
  }
  return undefined;
}

/** For a label that must be shown: farther away, and then over thin lines. */
export const placeAnywhere = (sheet: Sheet, wish: Wish) =>
  placeNear(sheet, wish) ??
  placeNear(sheet, {...wish, gaps: [...NEAR, ...FAR], avoid: ANYTHING & ~GUIDE});

/** The last resort: the free place in the top strip that is nearest to `at`. */
export function placeInStrip(sheet: Sheet, at: Point, size: Size): Place | undefined {
  const room = grown(sheet.box, -size.width / 2 - 1, 0);
  const above = nearestIn(room, {x: at.x, y: STRIP / 2});
  for (let step = 0; step < sheet.box.right; step = step > 0 ? -step : 8 - step) {
    const box = boxAbout({...above, x: above.x + step}, size);
    if (sheet.isFree(box, LABEL | DIMENSION)) return {box, leader: [at, nearestIn(box, at)]};
  }
  return undefined;
}

/** Keeps later labels and lines off a place, and clears the paper under it. */
export function occupy(sheet: Sheet, {box, leader}: Place) {
  sheet.markBox(box, LABEL);
  sheet.draw('paper', [cornersOf(box)]);
  if (leader) sheet.markLine(leader, DIMENSION);
}
