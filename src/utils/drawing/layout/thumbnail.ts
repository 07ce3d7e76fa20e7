import type {Diagram, Role} from '../../../types/diagram';
import type {Strokes} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {outlinesOf} from './paint';
import {barePane} from './panes';

const LEFT_OUT: readonly Role[] = ['frame', 'centerline', 'construction', 'ghost'];

/** The parts of a diagram's first view, with nothing that would be lost at a small size. */
export function thumbnail({views: [view]}: Diagram, size: Size): Strokes {
  const strokes: Strokes = {};
  if (!view) return strokes;
  const parts = view.items
    .filter(item => item.kind === 'part')
    .filter(({role}) => !LEFT_OUT.includes(role));
  const pane = barePane({...view, items: parts}, size);
  for (const part of parts) {
    if (part.role !== 'frame') (strokes[part.role] ??= []).push(...outlinesOf(part, pane));
  }
  return strokes;
}
