import {closeUp, length, part} from '../../../drawing/items';
import {isOverload} from '../model/spring';
import type {Outline} from './outline';
import {reachOf, shareOut, tipsOf} from './outline';
import type {Placed} from './stack';
import {depthOf} from './stack';

/** How the overloads stand off the leaves above them, to leave `gapMm` at the longest one's tips. */
export function overloadsAt(outline: Outline, stack: readonly Placed[], gapMm: number) {
  const longest = stack.find(isOverload);
  if (!longest) return undefined;
  const above = (share: number) =>
    depthOf(stack.filter(leaf => !isOverload(leaf) && leaf.lengthMm >= share * longest.lengthMm));
  const reachMm = reachOf(outline, longest.lengthMm, longest.top);
  const [from, to] = tipsOf(outline, reachMm);
  const drop = (along: number) => {
    const share = Math.min(1, shareOut(outline, reachMm, along));
    const hanging = (above(1) + gapMm - longest.top) * share * share;
    return Math.max(above(share) - longest.top, hanging);
  };
  return {longest, from, to, drop, underside: above(1)};
}

/** The gap that was measured, which a load or a new leaf may since have changed. */
export function measuredGap(
  outline: Outline,
  stack: readonly Placed[],
  gapMm: number,
  nowMm: number,
) {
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
