// Puts a view's parts and symbols on the sheet.
import type {Mark, Part, Point, Role} from '../../../types/diagram';
import type {Box, Outline} from '../../../types/layout';
import {boxAbout, clipped, contains} from '../../geometry/box';
import {cross} from '../../geometry/plane';
import {eachSegment, offset} from '../../geometry/polyline';
import type {Pane} from './panes';
import type {Sheet} from './sheet';
import {GUIDE, PART, TINT} from './sheet';
import {HATCH_DEPTH, hatching, quarters, ring} from './symbols';

const JOINT_RADIUS = 3;
const GRAVITY_RADIUS = 6;

/** What each filled role's inside counts as. */
const FILLS: Partial<Record<Role, number>> = {
  body: 0,
  tire: TINT,
  farSteel: PART,
  steel: PART,
  overloadLeaf: PART,
  addedLeaf: PART,
  pulledLeaf: PART,
  clamp: PART,
  hole: 0,
};
const GUIDES: readonly Role[] = ['centerline', 'construction', 'sightline'];

/** Closed, and always wound one way, so that overlapping outlines in one path leave no hole. */
function closed(points: Point[]) {
  const outline = [...points, ...points.slice(0, 1)];
  let area = 0;
  eachSegment(outline, (from, to) => (area += cross(from, to)));
  return area < 0 ? outline.reverse() : outline;
}

/** A line can run for kilometers, and dashing all of that would stall the renderer. */
export function within(line: Outline, box: Box): Outline[] {
  if (line.every(point => contains(box, point))) return [line];
  const pieces: Outline[] = [];
  eachSegment(line, (from, to) => {
    const piece = clipped(from, to, box);
    if (piece) pieces.push(piece);
  });
  return pieces;
}

export function outlinesOf({role, points}: Part, {project, box}: Pane): Outline[] {
  const onScreen = points.map(project);
  return role in FILLS ? [closed(onScreen)] : within(onScreen, box);
}

function hatch(sheet: Sheet, line: Outline) {
  eachSegment(line, (from, to) => sheet.draw('hatch', hatching(from, to)));
  sheet.markLine(offset(line, HATCH_DEPTH / 2), PART, HATCH_DEPTH / 2);
}

function paintParts(sheet: Sheet, pane: Pane, parts: readonly Part[]) {
  const drawn = parts.flatMap(part =>
    outlinesOf(part, pane).map(outline => ({role: part.role, outline})),
  );
  for (const {role, outline} of drawn) {
    const fill = FILLS[role];
    if (fill) sheet.fill('set', outline, fill);
  }
  for (const {role, outline} of drawn)
    if (role === 'hole') sheet.fill('clear', outline, PART | TINT);
  for (const {role, outline} of drawn) {
    if (role === 'frame') continue;
    sheet.draw(role, [outline]);
    sheet.markLine(outline, GUIDES.includes(role) ? GUIDE : PART);
    if (role === 'ground') hatch(sheet, outline);
  }
}

export const reserve = (sheet: Sheet, at: Point, radius: number) =>
  sheet.markBox(boxAbout(at, {width: 2 * radius, height: 2 * radius}), PART);

function paintMark(sheet: Sheet, pane: Pane, mark: Mark) {
  const at = pane.project(mark.at);
  if (!contains(pane.box, at)) return;
  const radius = mark.kind === 'joint' ? JOINT_RADIUS : GRAVITY_RADIUS;
  sheet.draw('joint', [ring(at, radius)]);
  if (mark.kind === 'gravity') sheet.draw('solid', quarters(at, radius));
  reserve(sheet, at, radius);
}

export function paint(sheet: Sheet, pane: Pane) {
  const {items} = pane.view;
  paintParts(
    sheet,
    pane,
    items.filter(item => item.kind === 'part'),
  );
  for (const item of items) {
    if (item.kind === 'joint' || item.kind === 'gravity') paintMark(sheet, pane, item);
  }
}
