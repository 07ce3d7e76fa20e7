// Each leaf in its place in the stack, from the side and in section.
import type {Role} from '../../../../types/diagram';
import {callout, closeUp, length, lengthAlong, part, view} from '../../../drawing/items';
import {plus, rectangle} from '../../../geometry/plane';
import type {LeafValues} from '../fields';
import {assumedLeaves, leafKey} from '../leafRows';
import type {LeafModel} from '../model/formula';
import {curvatureOf} from '../model/pack';
import type {Leaf, Stage} from '../model/spring';
import {isOverload} from '../model/spring';
import type {Outline} from './outline';
import {roundOutline} from './outline';

const ROLES: Record<Stage, Role> = {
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

/** Every leaf is shared between the two sides as the main leaf is. */
function tipsOf({ends: [from, to]}: Outline, lengthMm: number) {
  const share = lengthMm / (to - from);
  return [from * share, to * share] as const;
}

/** How far along its own side a place is: 0 at the pin, and 1 at the tip of a leaf of this length. */
function shareOut(outline: Outline, lengthMm: number, along: number) {
  const [from, to] = tipsOf(outline, lengthMm);
  return along / (along < 0 ? from : to);
}

/** How the overloads stand off the leaves above them, to leave `gapMm` at the longest one's tips. */
function overloadsAt(outline: Outline, stack: readonly Placed[], gapMm: number) {
  const longest = stack.find(isOverload);
  if (!longest) return undefined;
  const above = (share: number) =>
    depthOf(stack.filter(leaf => !isOverload(leaf) && leaf.lengthMm >= share * longest.lengthMm));
  const [from, to] = tipsOf(outline, longest.lengthMm);
  const drop = (along: number) => {
    const share = Math.min(1, shareOut(outline, longest.lengthMm, along));
    const hanging = (above(1) + gapMm - longest.top) * share * share;
    return Math.max(above(share) - longest.top, hanging);
  };
  return {longest, from, to, drop, underside: above(1)};
}

/** The gap that was measured, which a load or a new leaf may since have changed. */
function measuredGap(outline: Outline, stack: readonly Placed[], gapMm: number, nowMm: number) {
  const overloads = overloadsAt(outline, stack, gapMm);
  if (!overloads) return undefined;
  const {longest, from, to, drop, underside} = overloads;
  const tip = -from > to + 1e-6 ? from : to;
  const ends = [outline.at(tip, underside), outline.at(tip, underside + gapMm)] as const;
  return [
    Math.abs(gapMm - nowMm) > 1 &&
      part(
        'ghost',
        outline.run(0, tip, along => longest.top + drop(along)),
      ),
    length('overloadGapMm', ...ends, {name: 'Gap', datum: 'at the overload’s tip'}),
    closeUp(['overloadGapMm'], [outline.at(0, depthOf(stack)), outline.at(1.3 * tip), ...ends]),
  ];
}

/** An added leaf as it is before it goes in, drawn under the pack. */
function looseLeaf(outline: Outline, {lengthMm, archMm, row}: Placed, depth: number) {
  const rise = archMm === '' ? lengthMm / 10 : archMm;
  const loose = roundOutline(lengthMm / 2, lengthMm / 2, curvatureOf(lengthMm, rise));
  const {x, y} = outline.at(0, depth);
  const shift = {x: x - loose.at(0).x, y: y - Math.max(0, loose.at(0).y) + 0.4 * Math.max(0, rise)};
  const [left, right] = [plus(loose.eyes[0], shift), plus(loose.eyes[1], shift)];
  const middle = plus(loose.at(0), shift);
  return [
    part(
      'ghost',
      loose.run(...loose.ends).map(point => plus(point, shift)),
    ),
    part('construction', [left, right]),
    length(leafKey(row, 'archMm'), {x, y: left.y}, middle, {
      axis: 'y',
      name: 'Own arch',
      datum: 'from its tips, loose',
    }),
  ];
}

/** `gapMm` is what is left under the overload now. */
export function leavesFromSide(
  values: LeafValues,
  outline: Outline,
  stack: readonly Placed[],
  gapMm: number,
) {
  const {method, tipThicknessMm, thicknessMm} = values;
  const mainMm = outline.ends[1] - outline.ends[0];
  const overloads = overloadsAt(outline, stack, gapMm);
  // A parabolic leaf thins with the root of the distance from its eye, down to its tip's size.
  const taper = (along: number) =>
    method === 'parabolic'
      ? Math.max(
          Math.sqrt(Math.max(0, 1 - shareOut(outline, mainMm, along))),
          tipThicknessMm / thicknessMm,
        )
      : 1;

  const leaves = stack.map(leaf => {
    const [from, to] = tipsOf(outline, leaf.lengthMm);
    const top = (along: number) =>
      leaf.top + (isOverload(leaf) ? (overloads?.drop(along) ?? 0) : 0);
    const upper = outline.run(from, to, top);
    const lower = outline.run(to, from, along => top(along) + leaf.thicknessMm * taper(along));
    return {leaf, upper, lower};
  });
  const tip = 0.93 * outline.ends[1];
  return {
    parts: leaves.map(({leaf, upper, lower}) => part(ROLES[leaf.stage], [...upper, ...lower])),
    dimensions: [
      values.overloadBy === 'gap' && measuredGap(outline, stack, values.overloadGapMm, gapMm),
      method === 'parabolic' && [
        length('tipThicknessMm', outline.at(tip), outline.at(tip, tipThicknessMm), {name: 'Tip'}),
        closeUp(['tipThicknessMm'], [outline.at(0.7 * tip, depthOf(stack)), outline.eyes[1]]),
      ],
      method === 'pack' &&
        leaves.map(({leaf, upper, lower}, place) => [
          lengthAlong(leafKey(leaf.row, 'lengthMm'), place === 0 ? upper : [...lower].reverse(), {
            side: place === 0 ? 'above' : 'below',
            name: `Leaf ${leaf.row + 1}`,
            datum: 'along the leaf',
          }),
          leaf.stage === 'added' &&
            values.shape === 'semi' &&
            looseLeaf(outline, leaf, depthOf(stack) + mainMm / 12),
        ]),
    ],
  };
}

export function section({widthMm, method}: LeafValues, stack: readonly Placed[]) {
  const at = (x: number, depth: number) => ({x, y: -depth});
  const outlines = stack.map(({top, thicknessMm}) =>
    rectangle(at(widthMm / 2, top + thicknessMm / 2), widthMm, thicknessMm),
  );
  const thickness = <const Key extends string>(key: Key, {top, thicknessMm}: Placed) =>
    length(key, at(widthMm, top), at(widthMm, top + thicknessMm), {
      axis: 'y',
      side: 'right',
      name: 'Thickness',
    });
  return view('Section', [
    // A tall view is a narrow one, which leaves the width to the spring.
    part('frame', rectangle(at(widthMm / 2, depthOf(stack) / 2), widthMm, 2 * widthMm)),
    stack.map(({stage}, place) => part(ROLES[stage], outlines[place] ?? [])),
    length('widthMm', at(0, 0), at(widthMm, 0), {side: 'above', name: 'Width'}),
    method === 'pack'
      ? stack.map(leaf => thickness(leafKey(leaf.row, 'thicknessMm'), leaf))
      : [
          stack[0] && thickness('thicknessMm', stack[0]),
          callout('leaves', at(widthMm / 2, depthOf(stack)), {outlines, name: 'Leaves'}),
        ],
  ]);
}
