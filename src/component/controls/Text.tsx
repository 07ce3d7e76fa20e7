import type {TextProps, TextStyle} from 'react-native';
import {Text as NativeText} from 'react-native';
import {themed} from '../theme';
import {FONTS} from '../theme/tokens';

/** The headline is already large, and must leave room for the form under it. */
const MAX_HEADLINE_SCALE = 1.2;

export const headlineSizeAt = (fontScale: number) => 36 * Math.min(fontScale, MAX_HEADLINE_SCALE);

export const font = (fontSize: number, fontFamily = FONTS.regular): TextStyle => ({
  fontFamily,
  fontSize,
  fontVariant: ['tabular-nums'],
});

const useVariants = themed(({fontScale}) => ({
  headline: font(headlineSizeAt(fontScale), FONTS.bold),
  title: font(21 * fontScale, FONTS.bold),
  strong: font(17 * fontScale, FONTS.bold),
  body: font(16 * fontScale),
  small: font(14 * fontScale),
}));

const useTones = themed(({colors}) => ({
  ink: {color: colors.ink},
  muted: {color: colors.muted},
  danger: {color: colors.danger},
  accent: {color: colors.accent},
  onAccent: {color: colors.onAccent},
  onPanel: {color: colors.onPanel},
}));

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  readonly variant?: keyof ReturnType<typeof useVariants>;
  readonly tone?: Tone;
}

export function Text({variant = 'body', tone = 'ink', style, ...props}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'headline' ? MAX_HEADLINE_SCALE : undefined}
      {...props}
      style={[useVariants()[variant], useTones()[tone], style]}
    />
  );
}
