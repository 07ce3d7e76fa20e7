import type {Describe, Diagram, Dimension} from '../../../types/diagram';
import type {Layout, Target} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {cornersOf} from '../../geometry/box';
import type {Zoom} from '../../geometry/viewport';
import {bareTarget, drawDimension, drawFocused} from './dimensions';
import {drawCenter, drawNote, drawSymbol, drawTitle} from './names';
import {paint} from './paint';
import type {Pane} from './panes';
import {panesOf, STRIP} from './panes';
import {Sheet} from './sheet';

/** After this many dimensions have found no room, the sheet counts as full. */
const MOST_MISSES = 4;
/** More than this many are clutter, even where they fit. */
const MOST_DIMENSIONS = {plain: 8, besideFocus: 4};

export interface LayoutOptions extends Size {
  /** Without it, no dimension is drawn. */
  readonly describe?: Describe;
  readonly focusedKey?: string;
  readonly zoom?: Zoom;
}

const dimensionsOf = ({items}: Pane['view']) => items.filter(item => item.kind === 'dimension');

function drawDimensions(sheet: Sheet, panes: readonly Pane[], describe: Describe, focus?: Target) {
  const targets = new Map(focus && [[focus.key, focus]]);
  let room = focus ? MOST_DIMENSIONS.besideFocus : MOST_DIMENSIONS.plain;
  let misses = 0;
  // The views take turns, so that the first does not use up the room.
  const queue = panes
    .flatMap(pane =>
      dimensionsOf(pane.view)
        .flatMap(dimension => {
          const reading = describe(dimension.key);
          return reading ? {pane, dimension, reading} : [];
        })
        .map((entry, turn) => ({...entry, turn})),
    )
    .sort((a, b) => a.turn - b.turn);
  for (const {pane, dimension, reading} of queue) {
    if (targets.get(dimension.key)?.label) continue;
    const isTried = room > 0 && misses < MOST_MISSES;
    const drawn = isTried ? drawDimension(sheet, pane, dimension, reading, !!focus) : undefined;
    if (drawn) room--;
    else misses++;
    targets.set(dimension.key, drawn ?? bareTarget(pane, dimension));
  }
  return [...targets.values()];
}

/** Places a diagram's parts, dimensions and labels. No label covers a part or another label. */
export function layOut({views}: Diagram, options: LayoutOptions): Layout {
  const {describe, focusedKey, zoom} = options;
  const reading = focusedKey === undefined ? undefined : describe?.(focusedKey);
  const focused: Dimension | undefined =
    reading && views.flatMap(dimensionsOf).find(({key}) => key === focusedKey);
  const panes = panesOf(views, options, focused, zoom);
  const sheet = new Sheet(options);
  const named = panes.flatMap(pane =>
    pane.view.items.flatMap(item => ('text' in item ? {pane, item} : [])),
  );

  for (const pane of panes) paint(sheet, pane);
  sheet.draw('strip', [cornersOf({...sheet.box, bottom: STRIP - 1})]);
  for (const {pane, item} of named) drawSymbol(sheet, pane, item);
  const home = focused && panes.find(({view}) => view.items.includes(focused));
  const highlight = home && reading && drawFocused(sheet, home, focused, reading);
  for (const pane of panes) drawTitle(sheet, pane);
  for (const {pane, item} of named) if (item.kind === 'center') drawCenter(sheet, pane, item);
  const targets = describe ? drawDimensions(sheet, panes, describe, highlight?.target) : [];
  for (const {pane, item} of named) if (item.kind !== 'center') drawNote(sheet, pane, item);
  return {strokes: sheet.strokes, labels: sheet.labels, focus: highlight?.focus, targets};
}
