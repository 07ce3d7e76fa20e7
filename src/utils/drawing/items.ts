// What a calculator's drawing is written with. The layout places every tick and label.
import type {
  Arrow,
  CloseUp,
  Diagram,
  Dimension,
  Item,
  Mark,
  Measure,
  Name,
  Part,
  Point,
  Role,
  Side,
  View,
  Wording,
} from '../../types/diagram';

/** Lists may nest, and `isShown && item` may stand for an item. */
export type Items<Key extends string> = Item<Key> | false | undefined | readonly Items<Key>[];

function flatten<Key extends string>(items: Items<Key>, into: Item<Key>[]) {
  if (!items) return into;
  if ('kind' in items) into.push(items);
  else for (const item of items) flatten(item, into);
  return into;
}

export const view = <const Key extends string = never>(
  title: string,
  items: readonly Items<Key>[],
): View<Key> => ({title, items: flatten(items, [])});

export const diagram = <const Key extends string = never>(
  caption: string,
  views: readonly (View<Key> | false | undefined)[],
): Diagram<Key> => ({caption, views: views.flatMap(shown => shown || [])});

export const part = (role: Role, points: readonly Point[]): Part => ({kind: 'part', role, points});
export const joint = (at: Point): Mark => ({kind: 'joint', at});
export const centerOfGravity = (at: Point): Mark => ({kind: 'gravity', at});
export const center = (text: string, at: Point): Name => ({kind: 'center', text, at});
export const note = (text: string, at: Point): Name => ({kind: 'note', text, at});

export const arrow = (text: string, at: Point, towardDeg: number): Arrow => ({
  kind: 'arrow',
  text,
  at,
  towardDeg,
});

export const closeUp = <const Key extends string>(
  keys: readonly Key[],
  points: readonly Point[],
): CloseUp<Key> => ({kind: 'closeUp', keys, points});

const dimension = <Key extends string>(
  key: Key,
  measure: Measure,
  {datum, name}: Wording = {},
): Dimension<Key> => ({kind: 'dimension', key, measure, datum, name});

/** From one point to another. Give `axis` for a level or upright distance, or one that can be 0. */
export const length = <const Key extends string>(
  key: Key,
  from: Point,
  to: Point,
  options: Wording & {axis?: 'x' | 'y'; side?: Side} = {},
) => dimension(key, {type: 'length', from, to, axis: options.axis, side: options.side}, options);

/** A point's x or y, measured from the line on which that coordinate is `zero`. */
export const coordinate = <const Key extends string>(
  key: Key,
  at: Point,
  axis: 'x' | 'y',
  options: Wording & {zero?: number} = {},
) => dimension(key, {type: 'coordinate', at, axis, zero: options.zero ?? 0}, options);

export const lengthAlong = <const Key extends string>(
  key: Key,
  points: readonly Point[],
  options: Wording & {side?: Side} = {},
) => dimension(key, {type: 'curve', points, side: options.side}, options);

/** It starts on the direction `fromDeg`, its datum, and turns counterclockwise by `sweepDeg`. */
export const angle = <const Key extends string>(
  key: Key,
  at: Point,
  fromDeg: number,
  sweepDeg: number,
  wording?: Wording,
) => dimension(key, {type: 'angle', at, fromDeg, sweepDeg}, wording);

export const diameter = <const Key extends string>(
  key: Key,
  at: Point,
  diameterMm: number,
  options: Wording & {side?: Side} = {},
) => dimension(key, {type: 'diameter', at, diameterMm, side: options.side}, options);

/** For a count or a load: a leader to `at`. With focus, `outlines` light up. */
export const callout = <const Key extends string>(
  key: Key,
  at: Point,
  options: Wording & {outlines?: readonly (readonly Point[])[]} = {},
) => dimension(key, {type: 'callout', at, outlines: options.outlines ?? []}, options);
