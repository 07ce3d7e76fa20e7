import {Appearance} from 'react-native';
import type {SetSystemTheme} from '../types/device';

export const setSystemTheme: SetSystemTheme = theme =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
