// The dimensions that are not highlighted. Each is drawn only if it fits cleanly.
import type {Describe, Dimension, KeyText} from '../../../types/diagram';
import type {Target, TextLine} from '../../../types/layout';
import {contains, nearestIn} from '../../geometry/box';
import {lengthOf} from '../../geometry/polyline';
import {bestFigures, headsOf, markFigure} from './choice';
import {figuresOf} from './figures';
import {lettered, sizeOfText} from './lettering';
import {write} from './names';
import type {Pane} from './panes';
import {dimensionsOf, pointsOf} from './panes';
import {BESIDE, FROM_PART, NEAR, OVER_GUIDES, placeNear} from './places';
import type {Sheet} from './sheet';

/** After this many dimensions have found no room, the sheet counts as full. */
const MOST_MISSES = 5;
/** More than this many are clutter, even where they fit. */
const MOST_DIMENSIONS = {plain: 8, besideFocus: 4};
/** A longer label would crowd out other dimensions. */
const LONGEST_NAME = 18;

interface Entry {
  readonly pane: Pane;
  readonly dimension: Dimension;
  readonly reading: KeyText;
}

/** The fullest wording first. A value with no arrows to explain it keeps its name. */
function wordings({dimension, reading}: Entry, isTerse: boolean): TextLine[][] {
  const words = dimension.name ?? reading.label;
  const [name, value] = [
    lettered('name', words),
    lettered(reading.isExample ? 'example' : 'value', reading.text),
  ];
  if (!reading.text || dimension.measure.type === 'callout') return [[...name, ...value]];
  return isTerse || words.length > LONGEST_NAME ? [value] : [[...name, ...value], value];
}

/** A dimension of 0, or an empty callout, says nothing until it has focus. Nor does a callout beside a focus. */
function isIdle({dimension: {measure}, reading}: Entry, isTerse: boolean) {
  if (measure.type === 'callout') return isTerse || !reading.text;
  return measure.type === 'angle' ? measure.sweepDeg === 0 : lengthOf(pointsOf(measure)) === 0;
}

/** Where a dimension would lie, for a tap to find although it is not drawn. */
function bareTarget({pane, dimension: {key, measure}}: Entry): Target {
  const isRound = measure.type === 'angle' || measure.type === 'diameter';
  const line = isRound
    ? (figuresOf(measure, pane)[0]?.line ?? [])
    : pointsOf(measure).map(pane.project);
  return {key, line: line.map(point => nearestIn(pane.box, point))};
}

function drawDimension(sheet: Sheet, entry: Entry, isTerse: boolean): Target | undefined {
  const {pane, dimension} = entry;
  const {key, measure} = dimension;
  if (!pointsOf(measure).every(point => contains(pane.box, pane.project(point)))) return undefined;
  const figures = bestFigures(sheet, pane, measure);
  // A label beside any of the lines is better than one on a leader.
  const reaches =
    measure.type === 'callout' ? [FROM_PART] : isTerse ? [BESIDE] : [BESIDE, NEAR, OVER_GUIDES];
  const texts = wordings(entry, isTerse).map(lines => ({lines, size: sizeOfText(lines)}));
  for (const reach of reaches) {
    for (const figure of reach === BESIDE ? figures : figures.slice(0, 1)) {
      for (const {lines, size} of texts) {
        const place = placeNear(sheet, figure, size, reach);
        if (!place) continue;
        markFigure(sheet, figure);
        sheet.draw('witness', figure.witnesses);
        sheet.draw('dimension', [figure.line]);
        sheet.draw('arrowhead', headsOf(figure));
        write(sheet, place, lines);
        return {key, line: figure.line, label: place.box};
      }
    }
  }
  return undefined;
}

/** In the order given. The views take turns, so that the first does not use up the room. */
const queueOf = (panes: readonly Pane[], describe: Describe): Entry[] =>
  panes
    .flatMap(pane =>
      dimensionsOf(pane.view)
        .flatMap(dimension => {
          const reading = describe(dimension.key);
          return reading ? {pane, dimension, reading} : [];
        })
        .map((entry, turn) => ({...entry, turn})),
    )
    .sort((a, b) => a.turn - b.turn);

/** Gives a target for every key that is on screen, whether it was drawn or not. */
export function drawDimensions(
  sheet: Sheet,
  panes: readonly Pane[],
  describe: Describe,
  focus?: Target,
) {
  const targets = new Map(focus && [[focus.key, focus]]);
  let room = focus ? MOST_DIMENSIONS.besideFocus : MOST_DIMENSIONS.plain;
  let misses = 0;
  for (const entry of queueOf(panes, describe)) {
    const {key} = entry.dimension;
    if (targets.get(key)?.label) continue;
    const isTried = room > 0 && misses < MOST_MISSES && !isIdle(entry, !!focus);
    const drawn = isTried ? drawDimension(sheet, entry, !!focus) : undefined;
    if (drawn) room--;
    else if (isTried) misses++;
    targets.set(key, drawn ?? bareTarget(entry));
  }
  return [...targets.values()];
}
