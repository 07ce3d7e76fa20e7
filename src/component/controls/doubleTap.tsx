// A tap often changes what is under the finger. The second half of a double tap must do nothing,
// wherever it lands, while a quick tap on another spot still works.
import {useEffect, useSyncExternalStore} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 400;
/** How far a finger strays between the two taps. */
const REACH = 20;

interface Spot {
  readonly x: number;
  readonly y: number;
}

let tapped: Spot | undefined;
let lastY = 0;

/** How far down the window the last tap was. */
export const lastTapY = () => lastY;

const shields = new Set<() => void>();

function cover(spot: Spot | undefined) {
  tapped = spot;
  shields.forEach(redraw => redraw());
}

function subscribe(redraw: () => void) {
  shields.add(redraw);
  return () => void shields.delete(redraw);
}

type OnPress = (event: GestureResponderEvent) => void;

/**
 * Drops a second tap that arrives before the shield is drawn, and raises the shield after a first.
 * A key or a screen reader presses with no place, and is never dropped.
 */
export const singleTap =
  (onPress: OnPress | null | undefined, repeats = false): OnPress =>
  event => {
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    if (tapped && Math.abs(x - tapped.x) <= REACH && Math.abs(y - tapped.y) <= REACH) return;
    lastY = y || lastY;
    cover(!repeats && (x || y) ? {x, y} : undefined);
    onPress?.(event);
  };

/** Briefly covers the spot last tapped, boxes included. It goes last in anything that fills the window. */
export function TapShield() {
  const spot = useSyncExternalStore(subscribe, () => tapped);
  // The wait starts once the tap's effect is drawn, however long that took.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => cover(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View style={styles.window} aria-hidden>
        <View
          collapsable={false}
          testID="tap-shield"
          style={[styles.shield, {left: spot.x - REACH, top: spot.y - REACH}]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none'},
  shield: {position: 'absolute', width: 2 * REACH, height: 2 * REACH},
});
