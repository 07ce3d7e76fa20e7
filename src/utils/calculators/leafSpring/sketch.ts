import type {Diagram, Label, Point, Stroke} from '../../../types/diagram';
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
export function sketchLeafSpring(spring: LeafSpring, rows: readonly Leaf[]): Diagram {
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
  const strokes = leaves.map(({lengthMm, thicknessMm, isOverload}): Stroke => {
    const [from, to] = [-leftShare * lengthMm, (1 - leftShare) * lengthMm];
    const top = packDepth;
    packDepth += thicknessMm;
    const upper = arc(from, to, () => top);
    const lower = arc(to, from, along => top + thicknessMm * taper(along));
    return {role: isOverload ? 'overloadLeaf' : 'leaf', points: [...upper, ...lower]};
  });

  const clampFrom = isSemi ? -spring.clampLengthMm / 2 : 0;
  const clampTo = clampFrom + spring.clampLengthMm;
  const pin = (clampFrom + clampTo) / 2;
  if (spring.clampLengthMm > 0) {
    const over = arc(clampFrom, clampTo, () => -gap / 4);
    const under = arc(clampTo, clampFrom, () => packDepth + gap / 4);
    strokes.push({role: 'clamp', points: [...over, ...under]});
  }
  strokes.push({role: 'upright', points: [at(pin, -gap / 3), at(pin, packDepth + gap / 3)]});

  const dimension = (...points: Point[]) => strokes.push({role: 'dimension', points});
  dimension(...arc(left, right, () => -1.3 * gap));
  for (const end of [left, right]) dimension(at(end, -1.7 * gap), at(end, -0.6 * gap));
  // Two ticks pinch the main leaf near its end, where it stands clear of most of the others.
  const pinched = 0.9 * right;
  const mainThickness = (leaves[0]?.thicknessMm ?? 0) * taper(pinched);
  const callout = at(pinched, Math.max(2 * gap, packDepth + gap / 2));
  dimension(at(pinched, -0.6 * gap), at(pinched, 0));
  dimension(at(pinched, mainThickness), callout);

  // Over the middle, but as high as the dimension line climbs under the label's far end.
  const middle = (left + right) / 2;
  const lengthLabel = {...at(middle + 0.28 * mainMm, -1.3 * gap), x: at(middle, 0).x};
  const pinText = spring.clampLengthMm > 0 ? 'Pin and clamp' : 'Pin';
  const labels: Label[] = [
    {text: 'Length, along the leaf', at: lengthLabel, side: 'above'},
    {text: 'Thickness', at: {...callout, x: at(right, 0).x}, side: 'below', align: 'end'},
    {
      text: pinText,
      at: at(pin, packDepth + gap / 3),
      side: 'below',
      align: isSemi ? undefined : 'start',
    },
  ];
  return {
    caption: 'Side view, to scale but for the arch. Thickness is of one leaf.',
    strokes,
    joints: (isSemi ? [left, right] : [right]).map(end => at(end, -gap / 4)),
    centers: [],
    labels,
  };
}
