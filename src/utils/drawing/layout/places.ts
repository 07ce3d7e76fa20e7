// Finds free paper for a label.
import type {Point} from '../../../types/diagram';
import type {Box, Outline} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {clipped, cornersOf, grown, nearestIn} from '../../geometry/box';
import {distance, unit} from '../../geometry/plane';
import {eachSegment, lengthOf, pointAlong} from '../../geometry/polyline';
import {STRIP} from './panes';
import type {Sheet} from './sheet';
import {ANYTHING, DIMENSION, GUIDE, LABEL} from './sheet';

export interface Place {
  readonly box: Box;
  /** From what is named to the label, when they are not side by side. */
  readonly leader?: Outline;
  /** The label interrupts a thin line. */
  readonly isOverLine?: boolean;
}

/** How far from its line a label may stand, and what it may do to get there. */
export interface Reach {
  readonly gaps: readonly number[];
  readonly coversGuides?: boolean;
  /** How far a leader may run over parts. Unless that is unlimited, it crosses no dimension. */
  readonly overParts?: number;
}

export const BESIDE: Reach = {gaps: [4]};
export const OVER_GUIDES: Reach = {...BESIDE, coversGuides: true};
export const NEAR: Reach = {gaps: [13, 26], overParts: 3};
/** From a point on a part, whose leader has to leave that part. */
export const FROM_PART: Reach = {...NEAR, overParts: 9};
/** For a label that must be shown, from the best to the worst. */
export const EVERY_REACH: readonly Reach[] = [
  {gaps: [4, 8]},
  {gaps: [4, 8], coversGuides: true},
  FROM_PART,
  {gaps: [12, 20, 30, 42], coversGuides: true, overParts: Infinity},
  {gaps: [56, 72, 92], coversGuides: true, overParts: Infinity},
];

/** Clears the width of a heavy line. */
const CLEARANCE = 2;
/** Another dimension this close beside a label would seem to own it. */
const ELBOW_ROOM = 4;
const LONGEST_WITHOUT_LEADER = 8;
/** Of a dimension line, this much stays in sight on either side of a label that breaks it. */
const STUB = 10;
/** A label at the end of a line longer than this would seem to name something else. */
const SHORT_LINE = 44;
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

/** What a label belongs to. */
export interface Labelled {
  /** A dimension line, or one point. */
  readonly line: Outline;
  /** They are not on the sheet yet. */
  readonly witnesses?: readonly Outline[];
}

function touches(line: Outline, box: Box) {
  let isTouching = false;
  eachSegment(line, (from, to) => (isTouching ||= !!clipped(from, to, box)));
  return isTouching;
}

/** In a gap in the line, as a draftsman writes it. */
function inLine(sheet: Sheet, line: Outline, size: Size, avoid: number): Place | undefined {
  const ends = [line[0], line.at(-1)];
  for (const share of [0.5, 0.35, 0.65]) {
    const box = sheet.boxNear(pointAlong(line, share), size);
    const hasStubs = ends.every(end => end && distance(end, nearestIn(box, end)) >= STUB);
    if (hasStubs && sheet.isFree(box, avoid, CLEARANCE)) return {box, isOverLine: true};
  }
  return undefined;
}

function canLead(sheet: Sheet, leader: Outline, {overParts = 0}: Reach) {
  const {label, part, dimension} = sheet.survey(leader);
  return label === 0 && part <= overParts && (dimension === 0 || overParts === Infinity);
}

/** The nearest free place within reach, if there is one. */
export function placeNear(
  sheet: Sheet,
  subject: Labelled,
  size: Size,
  reach: Reach,
): Place | undefined {
  const {line, witnesses = []} = subject;
  const isOverLine = reach.coversGuides;
  const avoid = isOverLine ? ANYTHING & ~GUIDE : ANYTHING;
  const isPoint = line.length === 1;
  const broken = !isPoint && inLine(sheet, line, size, avoid);
  if (broken) return broken;
  const shares = lengthOf(line) > SHORT_LINE ? [0.5, 0.72, 0.28] : [0.5, 1, 0];
  const anchors = isPoint ? line : shares.map(share => pointAlong(line, share));
  for (const gap of reach.gaps) {
    for (const anchor of anchors) {
      for (const {way, heading} of WAYS) {
        const middle = {
          x: anchor.x + heading.x * gap + (way.x * size.width) / 2,
          y: anchor.y + heading.y * gap + (way.y * size.height) / 2,
        };
        const box = sheet.boxNear(middle, size);
        if (!sheet.isFree(box, avoid, CLEARANCE) || touches(line, grown(box, CLEARANCE))) continue;
        if (witnesses.some(witness => touches(witness, box))) continue;
        if (gap <= LONGEST_WITHOUT_LEADER) return {box, isOverLine};
        const leader = [anchor, nearestIn(box, anchor)];
        if (canLead(sheet, leader, reach)) return {box, leader, isOverLine};
      }
    }
  }
  return undefined;
}

/** The last resort: the free place in the top strip that is nearest to `at`. */
export function placeInStrip(sheet: Sheet, at: Point, size: Size): Place | undefined {
  for (let step = 0; step < sheet.box.right; step = step > 0 ? -step : 8 - step) {
    const box = sheet.boxNear({x: at.x + step, y: STRIP / 2}, size);
    if (sheet.isFree(box, LABEL | DIMENSION)) return {box, leader: [at, nearestIn(box, at)]};
  }
  return undefined;
}

export function placeAnywhere(sheet: Sheet, at: Point, size: Size) {
  for (const reach of EVERY_REACH) {
    const place = placeNear(sheet, {line: [at]}, size, reach);
    if (place) return place;
  }
  return placeInStrip(sheet, at, size);
}

/** Keeps later labels and lines off a place. */
export function occupy(sheet: Sheet, {box, leader, isOverLine}: Place) {
  sheet.markBox(box, LABEL);
  sheet.markBox(grown(box, ELBOW_ROOM, ELBOW_ROOM / 2), DIMENSION);
  if (isOverLine) sheet.draw('paper', [cornersOf(box)]);
  if (leader) sheet.markLine(leader, DIMENSION);
}
