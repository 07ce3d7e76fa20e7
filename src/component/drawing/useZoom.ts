import {useMemo, useState} from 'react';
import type {View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import type {Point} from '../../types/diagram';
import type {Zoom} from '../../utils/geometry/viewport';
import {FITTED, zoomed} from '../../utils/geometry/viewport';
import {focalPointIn} from './focalPoint';

/** Two fingers zoom and move the view. One finger is left to scroll the page. */
function pinchGesture(setZoom: (update: (zoom: Zoom) => Zoom) => void) {
  // The worklets plugin gives each callback its own copy of a variable, so they share an object.
  const shared: {view: View | null; focus: Point} = {view: null, focus: FITTED.shift};
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(event => {
      shared.focus = focalPointIn(shared.view, event);
    })
    .onChange(event => {
      // As one finger lifts, the focal point leaps to the other.
      if (event.numberOfPointers < 2) return;
      const [from, to] = [shared.focus, focalPointIn(shared.view, event)];
      shared.focus = to;
      setZoom(zoom => zoomed(zoom, event.scaleChange, from, to));
    });
  const attach = (view: View | null) => {
    shared.view = view;
  };
  return {pinch, attach};
}

/** `attach` is the ref of the view that is pinched. */
export function useZoom() {
  const [zoom, setZoom] = useState(FITTED);
  return {zoom, setZoom, ...useMemo(() => pinchGesture(setZoom), [])};
}
