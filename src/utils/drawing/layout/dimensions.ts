// Draws a dimension where it reads best, with its label.
import type {Dimension, Reading} from '../../../types/diagram';
import type {Layout, Outline, Target, TextLine} from '../../../types/layout';
import {contains, grown, nearestIn} from '../../geometry/box';
import {lengthOf, offset, pointAlong} from '../../geometry/polyline';
import type {Figure} from './figures';
import {figuresOf, highlightsOf} from './figures';
import {lettered, sizeOfText} from './lettering';
import {write} from './names';
import {within} from './paint';
import type {Pane} from './panes';
import {pointsOf} from './panes';
import {NEAR, occupy, placeAnywhere, placeInStrip, placeNear} from './places';
import type {Sheet} from './sheet';
import {DIMENSION, GUIDE} from './sheet';
import {ring} from './symbols';

/** What a figure costs when all of its line lies on each kind of thing. */
const COSTS = {part: 90, tint: 14, guide: 25, dimension: 200, outside: 1000};
/** A line may cross others, but not run along them. */
const MOST_SHARED = 0.4;
const FIGURES_TRIED = 3;
/** A longer label would crowd out other dimensions. */
const LONGEST_NAME = 18;
const TAG_PADDING = 4;

function rated(sheet: Sheet, pane: Pane, figure: Figure) {
  const {line, witnesses} = figure;
  const room = grown(pane.box, -2);
  if (!line.every(point => contains(room, point))) {
    return {figure, cost: figure.cost + COSTS.outside, isClean: false};
  }
  const over = sheet.survey(line);
  const span = lengthOf(line) || 1;
  const penalty =
    COSTS.part * over.part +
    COSTS.tint * over.tint +
    COSTS.guide * over.guide +
    COSTS.dimension * over.dimension;
  const isClean =
    over.label === 0 &&
    over.dimension <= MOST_SHARED * span &&
    witnesses.every(witness => sheet.survey(witness).label === 0);
  return {figure, cost: figure.cost + penalty / span, isClean};
}

const ranked = (sheet: Sheet, pane: Pane, {measure}: Dimension) =>
  figuresOf(measure, pane)
    .map(figure => rated(sheet, pane, figure))
    .sort((a, b) => a.cost - b.cost);

function mark(sheet: Sheet, {line, witnesses}: Figure) {
  for (const side of [-2, 0, 2]) sheet.markLine(offset(line, side), DIMENSION);
  for (const witness of witnesses) sheet.markLine(witness, GUIDE);
}

/** A callout has no arrows, so its leader starts on a dot. */
const headsOf = ({line, heads}: Figure): readonly Outline[] =>
  heads.length > 0 ? heads : line.map(point => ring(point, 1.8));

/** The fullest wording first. */
function wordings({name}: Dimension, {label, text}: Reading, isTerse: boolean): TextLine[][] {
  const words = name ?? label;
  if (!text) return [lettered('name', words)];
  const value = lettered('value', text);
  return isTerse || words.length > LONGEST_NAME
    ? [value]
    : [[...lettered('name', words), ...value], value];
}

/** Where a dimension would lie, for a tap to find although it is not drawn. */
export function bareTarget(pane: Pane, {key, measure}: Dimension): Target {
  const line =
    measure.type === 'angle' || measure.type === 'diameter'
      ? (figuresOf(measure, pane)[0]?.line ?? [])
      : pointsOf(measure).map(pane.project);
  return {key, line: line.map(point => nearestIn(pane.box, point))};
}

/** Draws nothing unless both its line and its label fit cleanly. */
export function drawDimension(
  sheet: Sheet,
  pane: Pane,
  dimension: Dimension,
  reading: Reading,
  isTerse: boolean,
): Target | undefined {
  const {key, measure} = dimension;
  if (!pointsOf(measure).every(point => contains(pane.box, pane.project(point)))) return undefined;
  const figures = ranked(sheet, pane, dimension)
    .filter(({isClean}) => isClean)
    .slice(0, FIGURES_TRIED);
  const isCallout = measure.type === 'callout';
  // A label beside any of the lines is better than one on a leader.
  for (const gaps of isCallout ? [NEAR.slice(1)] : [NEAR.slice(0, 1), NEAR.slice(1)]) {
    for (const lines of wordings(dimension, reading, isTerse && !isCallout)) {
      const size = sizeOfText(lines);
      for (const {figure} of figures) {
        const {line, witnesses} = figure;
        const place = placeNear(sheet, {line, size, gaps, clearOf: witnesses});
        if (!place) continue;
        mark(sheet, figure);
        sheet.draw('witness', witnesses);
        sheet.draw('dimension', [line]);
        sheet.draw('arrowhead', headsOf(figure));
        write(sheet, place, lines);
        return {key, line, label: place.box};
      }
    }
  }
  return undefined;
}

function placeTag(sheet: Sheet, {line, witnesses}: Figure, heading: string, datum?: string) {
  const stacked = [...lettered('focus', heading), ...lettered('value', datum)];
  const {width, height} = sizeOfText(stacked, TAG_PADDING);
  const near = placeAnywhere(sheet, {line, size: {width, height: height + 2}, clearOf: witnesses});
  if (near) return {place: near, lines: stacked};
  const lines = lettered('value', datum ? `${heading} ${datum}` : heading);
  const size = sizeOfText(lines, TAG_PADDING);
  const place = placeInStrip(sheet, pointAlong(line, 0.5), {...size, height: size.height + 3});
  return place && {place, lines};
}

/** The highlighted dimension is drawn first, and always. */
export function drawFocused(
  sheet: Sheet,
  pane: Pane,
  dimension: Dimension,
  {label, text}: Reading,
): {focus: Layout['focus']; target: Target} | undefined {
  const {key, measure, name, datum} = dimension;
  const figure = ranked(sheet, pane, dimension)[0]?.figure;
  const tag = figure && placeTag(sheet, figure, text || (name ?? label), datum);
  if (!tag) return undefined;
  const {place, lines} = tag;
  const {glows, datums} = highlightsOf(measure, pane);
  mark(sheet, figure);
  for (const line of datums) sheet.markLine(line, GUIDE);
  occupy(sheet, place);
  sheet.draw('focusGlow', [figure.line, ...glows]);
  sheet.draw(
    'focusWitness',
    [...figure.witnesses, ...datums].flatMap(line => within(line, pane.box)),
  );
  sheet.draw('focus', place.leader ? [figure.line, place.leader] : [figure.line]);
  sheet.draw('focusArrowhead', headsOf(figure));
  return {focus: {key, box: place.box, lines}, target: {key, line: figure.line, label: place.box}};
}
