// Chooses among the ways to draw a dimension, by what already lies on the sheet.
import type {Measure} from '../../../types/diagram';
import type {Outline} from '../../../types/layout';
import {contains, grown} from '../../geometry/box';
import {lengthOf} from '../../geometry/polyline';
import type {Figure} from './figures';
import {figuresOf} from './figures';
import type {Pane} from './panes';
import type {Sheet} from './sheet';
import {DIMENSION, GUIDE} from './sheet';
import {ring} from './symbols';

/** What a figure costs when all of its line lies on each kind of thing. */
const COSTS = {part: 120, tint: 14, guide: 15, dimension: 200, outside: 1000};
/** For each point of its length that lies across another dimension. */
const CROSSING_COST = 1.5;
/** A line always meets the parts that it measures, over about this length. */
const OWN_PARTS = 10;
/** A line may cross others, but not run along them. */
const MOST_SHARED = 0.3;
/** Kept clear on each side of a dimension line. */
const LINE_ROOM = 2;
const FIGURES_TRIED = 3;
/** A figure that costs this much more than the best is not worth a better place for its label. */
const MOST_REGRET = 40;

function rated(sheet: Sheet, pane: Pane, figure: Figure) {
  const {line} = figure;
  const room = grown(pane.box, -2);
  if (!line.every(point => contains(room, point))) {
    return {figure, cost: figure.cost + COSTS.outside, isClean: false};
  }
  const over = sheet.survey(line);
  const span = lengthOf(line) || 1;
  const penalty =
    COSTS.part * Math.max(0, over.part - Math.min(OWN_PARTS, span / 4)) +
    COSTS.tint * over.tint +
    COSTS.guide * over.guide +
    COSTS.dimension * over.dimension;
  return {
    figure,
    cost: figure.cost + penalty / span + CROSSING_COST * over.dimension,
    isClean: over.label === 0 && over.dimension <= MOST_SHARED * span,
  };
}

const byCost = (a: {cost: number}, b: {cost: number}) => a.cost - b.cost;

/** The few best figures, best first. Unless one `isNeeded`, each is clear of labels and dimensions. */
export function bestFigures(sheet: Sheet, pane: Pane, measure: Measure, isNeeded = false) {
  const isClear = (witness: Outline) => sheet.survey(witness).label === 0;
  const rivals: ReturnType<typeof rated>[] = [];
  let limit = Infinity;
  for (const figure of figuresOf(measure, pane).sort(byCost)) {
    if (figure.cost > limit) break;
    const rival = rated(sheet, pane, figure);
    if (!isNeeded && !(rival.isClean && figure.witnesses.every(isClear))) continue;
    rivals.push(rival);
    limit = Math.min(limit, rival.cost + MOST_REGRET);
  }
  return rivals
    .filter(({cost}) => cost <= limit)
    .sort(byCost)
    .slice(0, FIGURES_TRIED)
    .map(({figure}) => figure);
}

export function markFigure(sheet: Sheet, {line, witnesses}: Figure) {
  sheet.markLine(line, DIMENSION, LINE_ROOM);
  for (const witness of witnesses) sheet.markLine(witness, GUIDE);
}

/** A callout has no arrows, so its leader starts on a dot. */
export const headsOf = ({line, heads}: Figure): readonly Outline[] =>
  heads.length > 0 ? heads : line.map(point => ring(point, 1.8));
