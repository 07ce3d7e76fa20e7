import type {Point} from '../../types/diagram';

/** In a browser, a pinch is reported from the window's corner. */
export function focalPointIn(view: Element, pinch: {focalX: number; focalY: number}): Point {
  const {left, top} = view.getBoundingClientRect();
  return {x: pinch.focalX - left, y: pinch.focalY - top};
}
