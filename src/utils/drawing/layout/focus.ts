// The highlighted dimension. It is drawn before any other, and always.
import type {Dimension, Measure, Point, KeyText} from '../../../types/diagram';
import type {Focus, Outline, Target, TextLine} from '../../../types/layout';
import {arc, distance} from '../../geometry/plane';
import {pointAlong} from '../../geometry/polyline';
import {bestFigures, headsOf, markFigure} from './choice';
import type {Figure} from './figures';
import {lettered, sizeOfTag} from './lettering';
import {within} from './paint';
import type {Pane} from './panes';
import {footOf} from './panes';
import {EVERY_REACH, occupy, placeInStrip, placeNear} from './places';
import type {Sheet} from './sheet';
import {GUIDE} from './sheet';
import {ring} from './symbols';

const SPOT = 1.5;
/** The ring around a point whose coordinate is highlighted. It clears a joint. */
const TARGET = 5.5;
const LEAST_SPOT_GAP = 14;

/** What lights up besides the dimension line: the thing that is measured. */
function glowsOf(measure: Measure, {project, scale}: Pane): Outline[] {
  const spot = (point: Point) => ring(project(point), SPOT);
  switch (measure.type) {
    case 'length':
      // On a short one the spots would hide the arrows.
      return scale * distance(measure.from, measure.to) < LEAST_SPOT_GAP
        ? []
        : [spot(measure.from), spot(measure.to)];
    case 'curve':
      return [measure.points.map(project)];
    case 'diameter':
      return [arc(project(measure.at), (scale * measure.diameterMm) / 2, 0, 360)];
    case 'callout':
      return [spot(measure.at), ...measure.outlines.map(line => line.map(project))];
    default:
      return [spot(measure.at)];
  }
}

/** The line that a coordinate is measured from, right across the view. */
function datumsOf(measure: Measure, {project, box}: Pane): Outline[] {
  if (measure.type !== 'coordinate') return [];
  const foot = project(footOf(measure));
  return measure.axis === 'x'
    ? [[box.top, box.bottom].map(y => ({x: foot.x, y}))]
    : [[box.left, box.right].map(x => ({x, y: foot.y}))];
}

/** The tag has its datum under its value, or after it where that fits better. */
function placeTag(sheet: Sheet, figures: readonly Figure[], lines: readonly TextLine[]) {
  const shapes = [false, true].map(isRow => ({isRow, size: sizeOfTag(lines, isRow)}));
  for (const reach of EVERY_REACH) {
    for (const figure of figures) {
      for (const {isRow, size} of shapes) {
        const place = placeNear(sheet, figure, size, reach);
        if (place) return {figure, place, isRow};
      }
    }
  }
  const [figure] = figures;
  const place = figure && placeInStrip(sheet, pointAlong(figure.line, 0.5), sizeOfTag(lines, true));
  return place && {figure, place, isRow: true};
}

export function drawFocused(
  sheet: Sheet,
  pane: Pane,
  {key, measure, name, datum}: Dimension,
  {label, text, isExample}: KeyText,
): {focus: Focus; target: Target} | undefined {
  const words = name ?? label;
  const value = text && isExample ? `e.g. ${text}` : text;
  const lines = [
    ...lettered('focus', value || words),
    ...lettered('value', datum ?? (text && words)),
  ];
  const tag = placeTag(sheet, bestFigures(sheet, pane, measure, true), lines);
  if (!tag) return undefined;
  const {figure, place, isRow} = tag;
  const {line} = figure;
  const glows = glowsOf(measure, pane);
  const datums = datumsOf(measure, pane);
  markFigure(sheet, figure);
  for (const each of datums) sheet.markLine(each, GUIDE);
  occupy(sheet, place);
  sheet.draw('focusGlow', [line, ...glows]);
  sheet.draw(
    'focusWitness',
    [...figure.witnesses, ...datums].flatMap(each => within(each, pane.box)),
  );
  sheet.draw('focusWitness', place.leader ? [place.leader] : []);
  sheet.draw('focus', measure.type === 'curve' ? [line, ...glows] : [line]);
  if (measure.type === 'coordinate') sheet.draw('focus', [ring(pane.project(measure.at), TARGET)]);
  sheet.draw('focusArrowhead', headsOf(figure));
  return {focus: {key, box: place.box, lines, isRow}, target: {key, line, label: place.box}};
}
