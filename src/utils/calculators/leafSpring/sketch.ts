import type {Diagram, Part, Point} from '../../../types/diagram';
import {diagram, joint, view} from '../../drawing/items';
import type {LeafSpring} from './formula';
import type {Leaf} from './pack';
import {longestFirst} from './pack';

/** The main leaf is drawn bent through this many radians. The arch is only for looks. */
const ARCH = 0.55;
const ARC_POINTS = 21;

/** The pack that the quick and parabolic methods assume. */
function assumedLeaves(spring: LeafSpring): Leaf[] {
  const {leaves, lengthMm, thicknessMm, clampLengthMm} = spring;
  const extra = spring.method === 'parabolic' ? leaves - 1 : spring.extraFullLengthLeaves;
  return Array.from({length: leaves}, (_, index) => {
    const share = Math.min(1, (leaves - index) / (leaves - extra));
    const length = clampLengthMm + share * (lengthMm - clampLengthMm);
    return {lengthMm: length, thicknessMm, isOverload: false};
  });
}

/** A side view with lengths, thicknesses, clamp and pin to scale. */
export function sketchLeafSpring(spring: LeafSpring, rows: readonly Leaf[]): Diagram<never> {
  const leaves = spring.method === 'pack' ? longestFirst(rows) : assumedLeaves(spring);
  const mainMm = leaves[0]?.lengthMm ?? spring.lengthMm;
  const isSemi = spring.shape === 'semi';
  // The offset has no direction, so the long side is always on the right, with room for a label.
  const leftShare = isSemi ? 0.5 - Math.abs(spring.pinOffsetMm) / mainMm : 0;
  const [left, right] = [-leftShare * mainMm, (1 - leftShare) * mainMm];
  const radius = (isSemi ? 1 : 2) * (mainMm / ARCH);
  const gap = mainMm / 30;

  /** `along` runs from the pin, following the leaf; `depth` down from the top of the pack. */
  const at = (along: number, depth: number): Point => ({
    x: (radius + depth) * Math.sin(along / (radius + depth)),
    y: radius - (radius + depth) * Math.cos(along / (radius + depth)),
  });
  const arc = (from: number, to: number, depthAt: (along: number) => number) =>
    Array.from({length: ARC_POINTS}, (_, step) => {
      const along = from + ((to - from) * step) / (ARC_POINTS - 1);
      return at(along, depthAt(along));
    });
  /** A parabolic leaf thins with the root of the distance from its eye, down to its tip's size. */
  const taper = (along: number) => {
    if (spring.method !== 'parabolic') return 1;
    const toEye = Math.max(0, 1 - along / (along < 0 ? left : right));
    return Math.max(Math.sqrt(toEye), spring.tipThicknessMm / spring.thicknessMm);
  };

  let packDepth = 0;
  const strokes = leaves.map(({lengthMm, thicknessMm, isOverload}): Part => {
    const [from, to] = [-leftShare * lengthMm, (1 - leftShare) * lengthMm];
    const top = packDepth;
    packDepth += thicknessMm;
    const upper = arc(from, to, () => top);
    const lower = arc(to, from, along => top + thicknessMm * taper(along));
    return {
      kind: 'part',
      role: isOverload ? 'overloadLeaf' : 'steel',
      points: [...upper, ...lower],
    };
  });

  const clampFrom = isSemi ? -spring.clampLengthMm / 2 : 0;
  const clampTo = clampFrom + spring.clampLengthMm;
  const pin = (clampFrom + clampTo) / 2;
  if (spring.clampLengthMm > 0) {
    const over = arc(clampFrom, clampTo, () => -gap / 4);
    const under = arc(clampTo, clampFrom, () => packDepth + gap / 4);
    strokes.push({kind: 'part', role: 'clamp', points: [...over, ...under]});
  }
  strokes.push({
    kind: 'part',
    role: 'upright',
    points: [at(pin, -gap / 3), at(pin, packDepth + gap / 3)],
  });

  return diagram('Side view, to scale but for the arch. Thickness is of one leaf.', [
    view('From the side', [
      strokes,
      (isSemi ? [left, right] : [right]).map(end => joint(at(end, -gap / 4))),
    ]),
  ]);
}
