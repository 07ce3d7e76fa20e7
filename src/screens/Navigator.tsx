import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {Platform} from 'react-native';
import {useTheme} from '../component/theme';
import {FONTS} from '../component/theme/tokens';
import type {Routes} from '../types/routes';
import {Boundary} from './Boundary';
import * as later from './laterScreens';
import {HomeScreen} from './vehicles/HomeScreen';

const Stack = createNativeStackNavigator<Routes>();

// iOS picks the face from the family by weight. Elsewhere the file is the bold face already.
const TITLE_WEIGHT = Platform.OS === 'ios' ? 'bold' : 'normal';

/** Only these load the gesture library, and Reanimated with it. */
const WITH_GESTURES: readonly (keyof Routes)[] = ['Graph', 'Geometry', 'Help'];

/** These are named after their calculator. */
const TITLE_SUFFIXES: Partial<Record<keyof Routes, string>> = {
  Calculator: '',
  Graph: ' graph',
  Geometry: ' geometry',
};

interface FrameProps {
  readonly route: {name: keyof Routes; params?: Routes[keyof Routes]};
  readonly navigation: Pick<NativeStackNavigationProp<Routes>, 'goBack' | 'setOptions'>;
}

/** What surrounds each screen. */
function Frame({route: {name, params}, navigation, children}: PropsWithChildren<FrameProps>) {
  const suffix = TITLE_SUFFIXES[name];
  return (
    <>
      {suffix !== undefined && params && 'calculatorId' in params && (
        <later.CalculatorTitle id={params.calculatorId} suffix={suffix} />
      )}
      <Boundary
        onBack={name === 'Home' ? undefined : navigation.goBack}
        // A screen's buttons in the header would outlive it.
        onError={() => navigation.setOptions({headerRight: undefined})}
      >
        {WITH_GESTURES.includes(name) ? (
          <later.GestureHandlerRootView>{children}</later.GestureHandlerRootView>
        ) : (
          children
        )}
      </Boundary>
    </>
  );
}

export function Navigator() {
  const {colors, isDark} = useTheme();
  const theme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.ink,
      background: colors.ground,
      card: colors.surface,
      text: colors.ink,
      border: colors.rule,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenLayout={props => <Frame {...props} />}
        screenOptions={{
          headerTitleStyle: {fontFamily: FONTS.bold, fontWeight: TITLE_WEIGHT, fontSize: 19},
          headerBackButtonDisplayMode: 'minimal',
          // A swipe from mid-screen would fight the drag that reads a chart.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={{title: 'Suspension Calculator'}}
        />
        <Stack.Screen
          name="VehicleEditor"
          getComponent={() => later.VehicleEditorScreen}
          options={({route}) => ({
            title: route.params.vehicleId ? 'Edit vehicle' : 'New vehicle',
            headerBackButtonMenuEnabled: false,
          })}
        />
        <Stack.Screen
          name="VehicleDetail"
          getComponent={() => later.VehicleDetailScreen}
          options={{title: 'Vehicle'}}
        />
        <Stack.Screen
          name="Catalog"
          getComponent={() => later.CatalogScreen}
          options={({route}) => ({
            title: route.params.vehicleId ? 'Add configuration' : 'Quick calc',
          })}
        />
        <Stack.Screen name="Calculator" getComponent={() => later.CalculatorScreen} />
        <Stack.Screen
          name="SaveAs"
          getComponent={() => later.SaveAsScreen}
          options={{title: 'Save as configuration'}}
        />
        <Stack.Screen name="Graph" getComponent={() => later.GraphScreen} />
        <Stack.Screen name="Geometry" getComponent={() => later.GeometryScreen} />
        <Stack.Screen
          name="Settings"
          getComponent={() => later.SettingsScreen}
          options={{title: 'Settings'}}
        />
        <Stack.Screen
          name="Help"
          getComponent={() => later.HelpScreen}
          options={{presentation: 'transparentModal', animation: 'fade', headerShown: false}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
