import type {Point} from '../../types/diagram';
import type {Box} from '../../types/layout';
import {minus, plus, scaled} from './plane';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export const sizeOf = (box: Box): Size => ({
  width: box.right - box.left,
  height: box.bottom - box.top,
});

export const middleOf = (box: Box): Point => ({
  x: (box.left + box.right) / 2,
  y: (box.top + box.bottom) / 2,
});

export const boxAbout = ({x, y}: Point, {width, height}: Size): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

export const grown = (box: Box, x: number, y = x): Box => ({
  left: box.left - x,
  top: box.top - y,
  right: box.right + x,
  bottom: box.bottom + y,
});

export const cornersOf = ({left, top, right, bottom}: Box): Point[] => [
  {x: left, y: top},
  {x: right, y: top},
  {x: right, y: bottom},
  {x: left, y: bottom},
];

export const contains = (box: Box, {x, y}: Point) =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

export const nearestIn = (box: Box, {x, y}: Point): Point => ({
  x: Math.min(box.right, Math.max(box.left, x)),
  y: Math.min(box.bottom, Math.max(box.top, y)),
});

/** `top` is the least y. */
export function boundsOf(outlines: readonly (readonly Point[])[]): Box {
  const box = {left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity};
  for (const outline of outlines) {
    for (const {x, y} of outline) {
      if (x < box.left) box.left = x;
      if (x > box.right) box.right = x;
      if (y < box.top) box.top = y;
      if (y > box.bottom) box.bottom = y;
    }
  }
  return box;
}

/** The part of a segment that lies within the box, if any does. */
export function clipped(from: Point, to: Point, box: Box): [Point, Point] | undefined {
  if (contains(box, from) && contains(box, to)) return [from, to];
  const along = minus(to, from);
  const [left, right] = [(box.left - from.x) / along.x, (box.right - from.x) / along.x];
  const [top, bottom] = [(box.top - from.y) / along.y, (box.bottom - from.y) / along.y];
  const enter = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const leave = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  if (!(enter <= leave)) return undefined;
  // Far points round badly, so the ends are held to the box.
  const at = (share: number) => nearestIn(box, plus(from, scaled(along, share)));
  return [at(enter), at(leave)];
}
