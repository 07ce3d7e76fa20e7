import type {Describe, Diagram} from '../../../types/diagram';
import type {Layout} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {cornersOf} from '../../geometry/box';
import type {Zoom} from '../../geometry/viewport';
import {drawDimensions} from './dimensions';
import {drawFocused} from './focus';
import {drawCenter, drawNote, drawSymbol, drawTitle} from './names';
import {paint} from './paint';
import {dimensionsOf, panesOf, STRIP} from './panes';
import {Sheet} from './sheet';

interface Options extends Size {
  /** Without it, no dimension is drawn. */
  readonly describe?: Describe;
  readonly focusedKey?: string;
  readonly zoom?: Zoom;
}

/**
 * Places a diagram's parts, dimensions and labels, the most needed first. No label covers a part
 * or another label.
 */
export function layOut({views}: Diagram, options: Options): Layout {
  const {describe, focusedKey, zoom} = options;
  const reading = focusedKey === undefined ? undefined : describe?.(focusedKey);
  const focused = reading && views.flatMap(dimensionsOf).find(({key}) => key === focusedKey);
  const panes = panesOf(views, options, focused, zoom);
  const sheet = new Sheet(options);
  const named = panes.flatMap(pane =>
    pane.view.items.flatMap(item => ('text' in item ? {pane, item} : [])),
  );

  for (const pane of panes) paint(sheet, pane);
  sheet.draw('strip', [cornersOf({...sheet.box, bottom: STRIP})]);
  for (const {pane, item} of named) drawSymbol(sheet, pane, item);
  const home = focused && panes.find(({view}) => view.items.includes(focused));
  const highlight = home && reading && drawFocused(sheet, home, focused, reading);
  for (const pane of panes) drawTitle(sheet, pane);
  for (const {pane, item} of named) if (item.kind === 'arrow') drawNote(sheet, pane, item);
  for (const {pane, item} of named) if (item.kind === 'center') drawCenter(sheet, pane, item);
  for (const {pane, item} of named) if (item.kind === 'note') drawNote(sheet, pane, item);
  const targets = describe ? drawDimensions(sheet, panes, describe, highlight?.target) : [];
  return {strokes: sheet.strokes, labels: sheet.labels, focus: highlight?.focus, targets};
}
