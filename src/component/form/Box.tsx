import type {ReactNode} from 'react';
import {useEffect} from 'react';
import type {TextInputProps} from 'react-native';
import {TextInput, View} from 'react-native';
import {useSight} from '../controls/Page';
import {font, Text} from '../controls/Text';
import {themed, useTheme} from '../theme';
import {FONTS, RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {useChainLink} from './FocusChain';
import {onRetyped, selectAll} from './textBox';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'onSubmitEditing'> {
  readonly name: string;
  readonly value: string;
  readonly isFocused: boolean;
  readonly isInvalid: boolean;
  readonly isExample?: boolean;
  /** Typing replaces the text. */
  readonly selectsAll?: boolean;
  readonly end?: ReactNode;
  readonly onFocusChange: (isFocused: boolean) => void;
  readonly onNext?: () => void;
}

const MARK_WIDTH = 26;

/** The frame and text of any box that is typed in. */
export function Box(props: Props) {
  const {name, isFocused, isInvalid, isExample, selectsAll, end, onFocusChange, onNext, ...rest} =
    props;
  const styles = useStyles();
  const {reveal, keepInSight} = useSight();
  const {ref, focusNext, report} = useChainLink(name);
  const {value, onChangeText} = props;
  useEffect(() => onRetyped(ref.current, value, () => onChangeText?.(value)));

  function changeFocus(hasFocus: boolean) {
    if (hasFocus && selectsAll && ref.current) selectAll(ref.current, value);
    keepInSight(hasFocus ? ref.current : null);
    onFocusChange(hasFocus);
    report(hasFocus);
  }

  return (
    <View
      style={[
        styles.frame,
        isExample && styles.exampleFrame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {isExample && (
        <Text variant="small" tone="muted" testID={`example-${name}`} style={styles.mark}>
          e.g.
        </Text>
      )}
      <TextInput
        ref={ref}
        testID={`input-${name}`}
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        keyboardAppearance={useTheme().isDark ? 'dark' : 'light'}
        returnKeyType="next"
        submitBehavior="submit"
        {...rest}
        // Not on focus, which would put something else under the second half of a double tap.
        onChange={() => reveal(ref.current)}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        onSubmitEditing={() => {
          onNext?.();
          focusNext();
        }}
        style={[styles.text, props.style, isExample && styles.exampleText]}
      />
      {end}
    </View>
  );
}

const useStyles = themed(({colors, fontScale, layoutScale}) => {
  const ring = (color: string) =>
    ({borderStyle: 'solid', borderColor: color, boxShadow: `inset 0 0 0 1px ${color}`}) as const;
  return {
    frame: {
      flexDirection: 'row',
      borderWidth: 1,
      borderRadius: RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    exampleFrame: {borderStyle: 'dashed', backgroundColor: colors.ground},
    focused: ring(colors.accentLine),
    invalid: ring(colors.danger),
    // It lies over the box's own padding, so that the box is the same with it and without.
    mark: {position: 'absolute', alignSelf: 'center', left: SPACE.small, pointerEvents: 'none'},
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
    exampleText: {
      paddingLeft: SPACE.small + MARK_WIDTH * layoutScale,
      fontFamily: FONTS.regular,
      color: colors.muted,
    },
  };
});
