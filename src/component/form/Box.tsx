import type {ReactNode} from 'react';
import {useLayoutEffect, useRef} from 'react';
import type {TextInputProps} from 'react-native';
import {TextInput, View} from 'react-native';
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
  /** A standard value is plain, and one that only follows from another box is muted. */
  readonly look?: 'example' | 'standard' | 'derived';
  /** It follows from an example. */
  readonly isDashed?: boolean;
  /** It shares a row or is nearly full, so its text is smaller and its frame alone marks an example. */
  readonly isTight?: boolean;
  /** Typing replaces the text. */
  readonly selectsAll?: boolean;
  readonly end?: ReactNode;
  readonly onFocusChange: (isFocused: boolean) => void;
  readonly onNext?: () => void;
}

const MARK_WIDTH = 26;
/** Larger text would not fit a tight box. */
const MOST_TIGHT_SCALE = 1.6;

/** The frame and text of any box that is typed in. */
export function Box(props: Props) {
  const {
    name,
    isFocused,
    isInvalid,
    look,
    isDashed,
    isTight,
    selectsAll,
    end,
    onFocusChange,
    onNext,
    ...rest
  } = props;
  const styles = useStyles();
  const {ref, focusNext, report} = useChainLink(name);
  const {value, onChangeText} = props;
  const isExample = look === 'example';
  const hasMark = isExample && !isTight;
  // A key's event can come after its change, and before that is drawn.
  const latest = useRef(value);
  useLayoutEffect(() => {
    // Text that the user did not type, such as what follows from the box before, is replaced too.
    const isNew = value !== latest.current;
    if (isNew && isFocused && selectsAll && ref.current) selectAll(ref.current, value);
    latest.current = value;
    return onRetyped(ref.current, value, () => onChangeText?.(value));
  });

  function changeFocus(hasFocus: boolean) {
    if (hasFocus && selectsAll && ref.current) selectAll(ref.current, value);
    if (hasFocus) report();
    onFocusChange(hasFocus);
  }

  return (
    <View
      testID={isExample ? `example-${name}` : undefined}
      style={[
        styles.frame,
        (isExample || isDashed) && styles.exampleFrame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {hasMark && (
        <Text variant="small" tone="muted" style={styles.mark}>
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
        maxFontSizeMultiplier={isTight ? MOST_TIGHT_SCALE : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        {...rest}
        onChangeText={text => {
          latest.current = text;
          onChangeText?.(text);
        }}
        // Android sends no change when 8 is typed over 8, but it does send the key.
        onKeyPress={({nativeEvent: {key}}) => key === latest.current && onChangeText?.(key)}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        onSubmitEditing={() => {
          onNext?.();
          focusNext();
        }}
        style={[
          styles.text,
          props.style,
          isTight && styles.tight,
          look && styles[look],
          hasMark && styles.marked,
        ]}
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
    tight: {fontSize: 18 * Math.min(fontScale, MOST_TIGHT_SCALE), paddingRight: SPACE.tight + 2},
    marked: {paddingLeft: SPACE.small + MARK_WIDTH * layoutScale},
    example: {fontFamily: FONTS.regular, color: colors.muted},
    derived: {fontFamily: FONTS.regular, color: colors.muted},
    standard: {fontFamily: FONTS.regular, fontSize: 17 * fontScale},
  };
});
