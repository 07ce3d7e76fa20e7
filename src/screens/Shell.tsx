import {useEffect, useMemo, useState} from 'react';
import {
  AppState,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import {setSystemTheme} from '../api/appearance';
import {appliedTextScale} from '../api/textScale';
import {TapShield} from '../component/controls/doubleTap';
import type {Theme} from '../component/theme';
import {NotationContext, ThemeContext} from '../component/theme';
import {COLORS, COLUMN_WIDTH} from '../component/theme/tokens';
import {flush} from '../store/commit';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectNotation, selectSettings} from '../store/selectors';
import {Boundary} from './Boundary';
import {Navigator} from './Navigator';
import {StorageNotice} from './StorageNotice';

function useUserTheme(): Theme {
  const choice = useAppSelector(state => selectSettings(state).theme);
  useEffect(() => setSystemTheme(choice), [choice]);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const [fontScale] = useState(appliedTextScale);
  const layoutScale = Math.max(1, fontScale * useWindowDimensions().fontScale);
  return useMemo(
    () => ({isDark, colors: isDark ? COLORS.dark : COLORS.light, fontScale, layoutScale}),
    [isDark, fontScale, layoutScale],
  );
}

/** What surrounds every screen: the theme, a centered column, and room for the keyboard. */
export function Shell() {
  const dispatch = useAppDispatch();
  const theme = useUserTheme();

  // Writes wait on a timer, which a phone may never run once the app is out of sight.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => void dispatch(flush()));
    return () => listener.remove();
  }, [dispatch]);

  // Android's Back hides the keyboard and leaves the box focused, so that a tap would select nothing.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => listener.remove();
  }, []);

  return (
    <ThemeContext value={theme}>
      <NotationContext value={useAppSelector(selectNotation)}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <KeyboardAvoidingView
          behavior="padding"
          style={{flex: 1, backgroundColor: theme.colors.ground}}
        >
          <View style={{flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'}}>
            {/* Each screen has its own. This one is for the headers. */}
            <Boundary>
              <Navigator />
            </Boundary>
            <StorageNotice />
          </View>
        </KeyboardAvoidingView>
        <TapShield />
      </NotationContext>
    </ThemeContext>
  );
}
