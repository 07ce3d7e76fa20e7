// Vite runs a module late only if it is imported dynamically. These are all in the one script, so
// nothing is fetched. There is no Suspense above them: the last screen stays until the next is ready.
import type {ComponentType} from 'react';
import {lazy} from 'react';

const later = <Props>(load: () => Promise<ComponentType<Props>>) =>
  lazy(async () => ({default: await load()}));

export const GestureHandlerRootView = later(
  async () => (await import('react-native-gesture-handler')).GestureHandlerRootView,
);
export const CalculatorScreen = later(
  async () => (await import('./calculator/CalculatorScreen')).CalculatorScreen,
);
export const CatalogScreen = later(async () => (await import('./CatalogScreen')).CatalogScreen);
export const GeometryScreen = later(async () => (await import('./GeometryScreen')).GeometryScreen);
export const GraphScreen = later(async () => (await import('./graph/GraphScreen')).GraphScreen);
export const HelpScreen = later(async () => (await import('./HelpScreen')).HelpScreen);
export const SettingsScreen = later(async () => (await import('./SettingsScreen')).SettingsScreen);
export const SaveAsScreen = later(
  async () => (await import('./vehicles/SaveAsScreen')).SaveAsScreen,
);
export const VehicleDetailScreen = later(
  async () => (await import('./vehicles/VehicleDetailScreen')).VehicleDetailScreen,
);
export const VehicleEditorScreen = later(
  async () => (await import('./vehicles/VehicleEditorScreen')).VehicleEditorScreen,
);
