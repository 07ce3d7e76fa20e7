import type {SetSystemTheme} from '../types/device';

export const setSystemTheme: SetSystemTheme = theme => {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
};
