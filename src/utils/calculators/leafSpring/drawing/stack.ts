// Each leaf's place in the stack, and the stack in section.
import type {Point, Role} from '../../../../types/diagram';
import {callout, closeUp, length, part} from '../../../drawing/items';
import {plus, rectangle} from '../../../geometry/plane';
import type {LeafValues} from '../fields';
import {assumedLeaves, leafKey} from '../leafRows';
import type {LeafModel} from '../model/formula';
import type {Leaf, Stage} from '../model/spring';
import {isOverload} from '../model/spring';

export const ROLES: Record<Stage, Role> = {
  main: 'steel',
  overload: 'overloadLeaf',
  added: 'addedLeaf',
  pulled: 'pulledLeaf',
};

export interface Placed extends Leaf {
  readonly row: number;
  /** The depth of its top, at the clamp. */
  readonly top: number;
}

/** Longest first, with the overloads underneath. */
export function stackOf(values: LeafValues, {rows, packs}: LeafModel): Placed[] {
  const {method} = values;
  const leaves =
    method === 'pack' ? rows : assumedLeaves(values, method === 'parabolic', packs.lengthMm);
  let depth = 0;
  return leaves
    .map((leaf, row) => ({...leaf, row}))
    .sort((a, b) => Number(isOverload(a)) - Number(isOverload(b)) || b.lengthMm - a.lengthMm)
    .map(leaf => ({...leaf, top: (depth += leaf.thicknessMm) - leaf.thicknessMm}));
}

export const depthOf = (stack: readonly Placed[]) =>
  stack.reduce((depth, {thicknessMm}) => depth + thicknessMm, 0);

/** With its top left corner at `corner`. `closeUp` is for a view in which it is small. */
export function sectionOf({widthMm, method}: LeafValues, stack: readonly Placed[], corner: Point) {
  const at = (x: number, depth: number) => plus(corner, {x, y: -depth});
  const outlines = stack.map(({top, thicknessMm}) =>
    rectangle(at(widthMm / 2, top + thicknessMm / 2), widthMm, thicknessMm),
  );
  const thickness = <const Key extends string>(key: Key, {top, thicknessMm}: Placed) =>
    length(key, at(widthMm, top), at(widthMm, top + thicknessMm), {
      axis: 'y',
      side: 'right',
      name: 'Thickness',
      datum: 'of one leaf',
    });
  const dimensions = [
    length('widthMm', at(0, 0), at(widthMm, 0), {
      side: 'above',
      name: 'Width',
      datum: 'across one leaf',
    }),
    ...(method === 'pack'
      ? stack.map(leaf => thickness(leafKey(leaf.row, 'thicknessMm'), leaf))
      : [
          ...stack.slice(0, 1).map(leaf => thickness('thicknessMm', leaf)),
          callout('leaves', at(widthMm / 2, depthOf(stack)), {outlines, name: 'Leaves'}),
        ]),
  ];
  const frame = rectangle(
    at(widthMm / 2, depthOf(stack) / 2),
    widthMm,
    Math.max(2 * widthMm, depthOf(stack)),
  );
  return {
    items: [stack.map(({stage}, place) => part(ROLES[stage], outlines[place] ?? [])), dimensions],
    // A tall view is a narrow one, which leaves the width to the spring.
    frame: part('frame', frame),
    closeUp: closeUp(
      dimensions.map(({key}) => key),
      frame,
    ),
  };
}
