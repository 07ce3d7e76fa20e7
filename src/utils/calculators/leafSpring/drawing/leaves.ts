// The leaves from the side.
import {closeUp, length, lengthAlong, note, part} from '../../../drawing/items';
import {plus} from '../../../geometry/plane';
import type {LeafValues} from '../fields';
import {leafKey} from '../leafRows';
import {curvatureOf} from '../model/pack';
import {isOverload} from '../model/spring';
import type {Outline} from './outline';
import {reachOf, roundOutline, shareOut, tipsOf} from './outline';
import {measuredGap, overloadsAt} from './overloads';
import type {Placed} from './stack';
import {depthOf, ROLES} from './stack';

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
    note('New leaf', plus(loose.at(-lengthMm / 4), shift)),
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
    const [from, to] = tipsOf(outline, reachOf(outline, leaf.lengthMm, leaf.top));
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
        length('tipThicknessMm', outline.at(tip), outline.at(tip, tipThicknessMm), {
          name: 'Tip',
          datum: 'of one leaf, near its eye',
        }),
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
