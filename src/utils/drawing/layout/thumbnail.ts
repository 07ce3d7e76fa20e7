import type {Role, View} from '../../../types/diagram';
import type {Strokes} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {outlinesOf} from './paint';
import {barePane} from './panes';

const LEFT_OUT: readonly Role[] = ['frame', 'centerline', 'construction', 'sightline', 'ghost'];

/** A view's parts, with nothing that would be lost at a small size. */
export function thumbnail(view: View, size: Size): Strokes {
  const strokes: Strokes = {};
  const parts = view.items
    .filter(item => item.kind === 'part')
    .filter(({role}) => !LEFT_OUT.includes(role));
  const pane = barePane({...view, items: parts}, size);
  for (const part of parts) {
    if (part.role !== 'frame') (strokes[part.role] ??= []).push(...outlinesOf(part, pane));
  }
  return strokes;
}
