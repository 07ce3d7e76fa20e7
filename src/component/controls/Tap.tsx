import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../theme/tokens';

export interface TapProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({style, ...props}: TapProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
});
