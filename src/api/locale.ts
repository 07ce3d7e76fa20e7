import {getNumberFormatSettings, usesMetricSystem} from 'react-native-localize';
import type {Locale} from '../types/device';

export const deviceLocale = (): Locale => ({
  unitSystem: usesMetricSystem() ? 'metric' : 'english',
  // Digits are always written 0 to 9, so any other script's separator becomes a point.
  decimalSeparator: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
});
