// Titles, centers, notes and arrows.
import type {Arrow, Name, Point} from '../../../types/diagram';
import type {Box, TextLine} from '../../../types/layout';
import {clipped, contains, grown, middleOf, nearestIn} from '../../geometry/box';
import {minus, plus, polar, scaled, unit} from '../../geometry/plane';
import {lettered, sizeOfText} from './lettering';
import {reserve} from './paint';
import type {Pane} from './panes';
import {STRIP} from './panes';
import type {Place} from './places';
import {BESIDE, FROM_PART, occupy, placeAnywhere, placeNear} from './places';
import type {Sheet} from './sheet';
import {DIMENSION, LABEL, PART} from './sheet';
import {arrowhead, ring} from './symbols';

const EDGE = 10;
const CENTER_RADIUS = 4.5;
const ARROW_LENGTH = 20;
/** The room at one end of a label for its pointer to a center that is out of view. */
const POINTER = 17;

export function write(sheet: Sheet, place: Place, lines: readonly TextLine[], box = place.box) {
  occupy(sheet, place);
  if (place.leader) sheet.draw('witness', [place.leader]);
  sheet.labels.push({box, lines});
}

export function drawTitle(sheet: Sheet, pane: Pane) {
  const lines = lettered('title', pane.view.title.toUpperCase());
  if (lines.length === 0) return;
  const size = sizeOfText(lines);
  const x = pane.box.left === 0 ? EDGE + size.width / 2 : middleOf(pane.box).x;
  const box = sheet.boxNear({x, y: STRIP / 2 - 1}, size);
  if (!sheet.isFree(box, LABEL | DIMENSION)) return;
  sheet.markBox(box, LABEL);
  sheet.labels.push({box, lines});
}

const roomFor = (pane: Pane): Box => grown(pane.box, -CENTER_RADIUS);

const shaftOf = ({towardDeg}: Arrow, tip: Point) =>
  [polar(tip, -ARROW_LENGTH, -towardDeg), tip] as const;

/** Dots and arrows go on the sheet before any label, so that none covers them. */
export function drawSymbol(sheet: Sheet, pane: Pane, item: Name | Arrow) {
  const at = pane.project(item.at);
  if (!contains(roomFor(pane), at)) return;
  if (item.kind === 'center') {
    sheet.draw('center', [ring(at, CENTER_RADIUS)]);
    reserve(sheet, at, CENTER_RADIUS);
  } else if (item.kind === 'arrow') {
    const [tail] = shaftOf(item, at);
    const head = arrowhead(tail, at, 8, 3.5);
    sheet.draw('solid', [[tail, at], head]);
    for (const line of [[tail, at], head]) sheet.markLine(line, PART);
  }
}

/** A center that is out of view gets a pointer inside its label, so that the two cannot be parted. */
function drawPointer(sheet: Sheet, pane: Pane, {text, at}: Name) {
  const [middle, far] = [middleOf(pane.box), pane.project(at)];
  const exit = clipped(middle, far, roomFor(pane))?.[1] ?? middle;
  const lines = lettered('center', text);
  const {width, height} = sizeOfText(lines);
  const size = {width: width + POINTER, height};
  const found = placeAnywhere(sheet, exit, size);
  if (!found) return;
  const {box} = found;
  const isLeft = far.x < middle.x;
  const words = isLeft ? {...box, left: box.left + POINTER} : {...box, right: box.right - POINTER};
  const spot = {x: isLeft ? box.left + POINTER / 2 : box.right - POINTER / 2, y: middleOf(box).y};
  const tip = plus(spot, scaled(unit(minus(far, middle)), 6));
  sheet.draw('center', [arrowhead(spot, tip, 12, 4)]);
  write(sheet, {box, isOverLine: found.isOverLine}, lines, words);
}

export function drawCenter(sheet: Sheet, pane: Pane, center: Name) {
  const at = pane.project(center.at);
  if (!contains(roomFor(pane), at))
    return pane.isCloseUp ? undefined : drawPointer(sheet, pane, center);
  const lines = lettered('center', center.text);
  const size = sizeOfText(lines);
  const place = placeAnywhere(sheet, at, size);
  if (!place) return;
  // Centers can lie close together, so each is tied to its name.
  sheet.draw('dimension', [[at, nearestIn(place.box, at)]]);
  write(sheet, place, lines);
}

/** Left out when there is no room. */
export function drawNote(sheet: Sheet, pane: Pane, item: Name | Arrow) {
  const at = pane.project(item.at);
  const lines = lettered('name', item.text);
  if (lines.length === 0 || !contains(pane.box, at)) return;
  const size = sizeOfText(lines);
  const [line, reach] = item.kind === 'arrow' ? [shaftOf(item, at), BESIDE] : [[at], FROM_PART];
  const place =
    placeNear(sheet, {line}, size, reach) ??
    placeNear(sheet, {line}, size, {...reach, coversGuides: true});
  if (place) write(sheet, place, lines);
}
