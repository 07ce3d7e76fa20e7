import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import type {Notation} from '../../types/units';
import type {Colors} from './tokens';
import {COLORS} from './tokens';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
  /** Multiplies font sizes. It is 1 on a phone, which scales text by itself. */
  readonly fontScale: number;
  /** Multiplies widths that must hold text: the user's whole text size setting. */
  readonly layoutScale: number;
}

export const ThemeContext = createContext<Theme>({
  isDark: false,
  colors: COLORS.light,
  fontScale: 1,
  layoutScale: 1,
});
export const NotationContext = createContext<Notation>({decimalSeparator: '.', decimals: 2});

export const useTheme = () => useContext(ThemeContext);
export const useNotation = () => useContext(NotationContext);

/** A hook for a style sheet that is made once for each theme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(make(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
