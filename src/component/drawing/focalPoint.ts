import type {Point} from '../../types/diagram';

/** Where a pinch is centered, within its view. A phone reports it so. */
export const focalPointIn = (_view: unknown, pinch: {focalX: number; focalY: number}): Point => ({
  x: pinch.focalX,
  y: pinch.focalY,
});
