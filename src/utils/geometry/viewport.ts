import type {Part, Point} from '../../types/diagram';
import {minus, plus, scaled} from './plane';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The user's zoom, applied after the fit: a point on screen goes to point·scale + shift. */
export interface Zoom {
  readonly scale: number;
  readonly shift: Point;
}

export const FITTED: Zoom = {scale: 1, shift: {x: 0, y: 0}};
const MIN_ZOOM = 0.15;
const MAX_ZOOM = 12;

/** Zooms so that what was under `from` is now under `to`. */
export function zoomed(zoom: Zoom, factor: number, from: Point, to = from): Zoom {
  const scale = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom.scale * factor));
  return {scale, shift: plus(to, scaled(minus(zoom.shift, from), scale / zoom.scale))};
}

/** From millimeters to the screen, at one scale both ways, with all but construction lines in view. */
export function projection(parts: readonly Part[], size: Size, padding: Point, zoom: Zoom) {
  let [left, right, bottom, top] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {role, points} of parts) {
    if (role === 'construction') continue;
    for (const {x, y} of points) {
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.min(bottom, y);
      top = Math.max(top, y);
    }
  }
  const fit = Math.min(
    (size.width - 2 * padding.x) / Math.max(right - left, 1e-6),
    (size.height - 2 * padding.y) / Math.max(top - bottom, 1e-6),
  );
  return ({x, y}: Point): Point => ({
    x: (size.width / 2 + (x - (left + right) / 2) * fit) * zoom.scale + zoom.shift.x,
    y: (size.height / 2 - (y - (bottom + top) / 2) * fit) * zoom.scale + zoom.shift.y,
  });
}

/** The part of a segment that lies within the view less `inset`, if any does. */
export function clipped(from: Point, to: Point, size: Size, inset = 0): [Point, Point] | undefined {
  const along = minus(to, from);
  let [enter, leave] = [0, 1];
  for (const [start, change, limit] of [
    [from.x, along.x, size.width],
    [from.y, along.y, size.height],
  ] as const) {
    const [a, b] = [(inset - start) / change, (limit - inset - start) / change];
    enter = Math.max(enter, Math.min(a, b));
    leave = Math.min(leave, Math.max(a, b));
  }
  return enter <= leave
    ? [plus(from, scaled(along, enter)), plus(from, scaled(along, leave))]
    : undefined;
}
