import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import type {Point} from '../../types/diagram';
import type {Zoom} from '../../utils/geometry/viewport';
import {FITTED, zoomed} from '../../utils/geometry/viewport';

/** Two fingers zoom and move the view. One finger is left to scroll the page. */
function pinchGesture(setZoom: (update: (zoom: Zoom) => Zoom) => void) {
  let focus: Point = FITTED.shift;
  return Gesture.Pinch()
    .runOnJS(true)
    .onStart(({focalX, focalY}) => {
      focus = {x: focalX, y: focalY};
    })
    .onChange(({focalX, focalY, scaleChange, numberOfPointers}) => {
      // As one finger lifts, the focal point leaps to the other.
      if (numberOfPointers < 2) return;
      const [from, to] = [focus, {x: focalX, y: focalY}];
      focus = to;
      setZoom(zoom => zoomed(zoom, scaleChange, from, to));
    });
}

export function useZoom() {
  const [zoom, setZoom] = useState(FITTED);
  return {zoom, setZoom, pinch: useMemo(() => pinchGesture(setZoom), [])};
}
