import type {Point} from '../../types/diagram';
import type {Box} from '../../types/layout';
import {middleOf, sizeOf} from './box';
import {minus, plus, SAME_POINT_MM, scaled} from './plane';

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

/** From millimeters to the screen. `scale` is in points per millimeter. */
export interface Projection {
  readonly scale: number;
  readonly project: (point: Point) => Point;
}

/** Fits `bounds`, in millimeters, into `room` on the screen, at one scale both ways. */
export function projection(bounds: Box, room: Box, zoom = FITTED): Projection {
  const [size, space] = [sizeOf(bounds), sizeOf(room)];
  const fit = Math.min(
    space.width / Math.max(size.width, SAME_POINT_MM),
    space.height / Math.max(size.height, SAME_POINT_MM),
  );
  const scale = fit * zoom.scale;
  const from = middleOf(bounds);
  const to = plus(scaled(middleOf(room), zoom.scale), zoom.shift);
  return {
    scale,
    project: ({x, y}) => ({x: to.x + (x - from.x) * scale, y: to.y - (y - from.y) * scale}),
  };
}
