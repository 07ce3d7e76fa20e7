import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Platform} from 'react-native';
import {useTheme} from '../component/theme';
import {FONTS} from '../component/theme/tokens';
import type {Routes} from '../types/routes';
import {calculatorById} from '../utils/calculators';
import {CalculatorScreen} from './calculator/CalculatorScreen';
import {CatalogScreen} from './CatalogScreen';
import {GeometryScreen} from './GeometryScreen';
import {GraphScreen} from './graph/GraphScreen';
import {HelpScreen} from './HelpScreen';
import {SettingsScreen} from './SettingsScreen';
import {HomeScreen} from './vehicles/HomeScreen';
import {SaveAsScreen} from './vehicles/SaveAsScreen';
import {VehicleDetailScreen} from './vehicles/VehicleDetailScreen';
import {VehicleEditorScreen} from './vehicles/VehicleEditorScreen';

const Stack = createNativeStackNavigator<Routes>();

// iOS picks the face from the family by weight. Elsewhere the file is the bold face already.
const TITLE_WEIGHT = Platform.OS === 'ios' ? 'bold' : 'normal';

const titled =
  (suffix: string) =>
  ({route}: {route: {params: {calculatorId: string}}}) => ({
    title: calculatorById(route.params.calculatorId).title + suffix,
  });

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
          component={VehicleEditorScreen}
          options={({route}) => ({
            title: route.params.vehicleId ? 'Edit vehicle' : 'New vehicle',
            headerBackButtonMenuEnabled: false,
          })}
        />
        <Stack.Screen
          name="VehicleDetail"
          component={VehicleDetailScreen}
          options={{title: 'Vehicle'}}
        />
        <Stack.Screen
          name="Catalog"
          component={CatalogScreen}
          options={({route}) => ({
            title: route.params.vehicleId ? 'Add configuration' : 'Quick calc',
          })}
        />
        <Stack.Screen name="Calculator" component={CalculatorScreen} options={titled('')} />
        <Stack.Screen
          name="SaveAs"
          component={SaveAsScreen}
          options={{title: 'Save as configuration'}}
        />
        <Stack.Screen name="Graph" component={GraphScreen} options={titled(' graph')} />
        <Stack.Screen name="Geometry" component={GeometryScreen} options={titled(' geometry')} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="Help"
          component={HelpScreen}
          options={{presentation: 'transparentModal', animation: 'fade', headerShown: false}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
