import type {FunctionComponent} from 'react';
import {memo} from 'react';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../theme/tokens';
import {singleTap} from './doubleTap';
import {useLatest} from './useLatest';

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

/** Spares a control from being redrawn, with each keystroke, for nothing but a new `onPress`. */
export function steady<Props extends TapProps>(Control: FunctionComponent<Props>) {
  const Drawn: FunctionComponent<Props> = memo(Control);
  return function Steady(props: Props) {
    return <Drawn {...props} onPress={useLatest(props.onPress)} />;
  };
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
