import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../theme/tokens';
import {singleTap} from './doubleTap';

export interface TapProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** It stays put and is meant to be tapped fast, so a double tap counts twice. */
  readonly repeats?: boolean;
}

/** Whatever can be tapped: large enough for a thumb, dimmed while pressed, and deaf to a double tap. */
export function Tap({style, repeats, onPress, ...props}: TapProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={singleTap(onPress, repeats)}
      style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

/** What lies behind a dialog or a sheet, and closes it. */
export const Backdrop = ({onPress}: {onPress: () => void}) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    style={StyleSheet.absoluteFill}
    onPress={singleTap(onPress)}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
});
