import type {ReactNode} from 'react';
import type {TextInputProps} from 'react-native';
import {TextInput, View} from 'react-native';
import {font} from '../controls/Text';
import {themed, useTheme} from '../theme';
import {FONTS, RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {useChainLink} from './FocusChain';

interface Props extends TextInputProps {
  readonly name: string;
  readonly isFocused: boolean;
  readonly isInvalid: boolean;
  readonly end?: ReactNode;
}

/** The frame and text of any box that is typed in. */
export function Box({name, isFocused, isInvalid, end, ...props}: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        {...useChainLink(name)}
        testID={`input-${name}`}
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        keyboardAppearance={useTheme().isDark ? 'dark' : 'light'}
        {...props}
        style={[styles.text, props.style]}
      />
      {end}
    </View>
  );
}

const useStyles = themed(({colors, fontScale}) => {
  const ring = (color: string) => ({borderColor: color, boxShadow: `inset 0 0 0 1px ${color}`});
  return {
    frame: {
      flexDirection: 'row',
      borderWidth: 1,
      borderRadius: RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: ring(colors.accentLine),
    invalid: ring(colors.danger),
    text: {
      ...font(20 * fontScale, FONTS.bold),
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_SIZE,
      paddingVertical: 0,
      paddingHorizontal: SPACE.small,
      color: colors.ink,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});
