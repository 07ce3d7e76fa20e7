// Vite runs a module late only if it is imported dynamically. web/main.tsx has already fetched these.
import type {ComponentType} from 'react';
import {createElement, use, useEffect} from 'react';

const starters: (() => unknown)[] = [];

/** Once the first screen after Home is painted, the rest are started, so that they open at once. */
function startAll() {
  for (const start of starters.splice(0)) setTimeout(start);
}

/** There is no Suspense above it, so the last screen stays until this one is ready. */
function later<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loading: Promise<ComponentType<Props>> | undefined;
  let loaded: ComponentType<Props> | undefined;
  const start = () => (loading ??= load().then(component => (loaded = component)));
  starters.push(start);
  return function Later(props: Props) {
    useEffect(startAll, []);
    return createElement(loaded ?? use(start()), props);
  };
}

export const GestureHandlerRootView = later(
  async () => (await import('react-native-gesture-handler')).GestureHandlerRootView,
);
export const CalculatorScreen = later(
  async () => (await import('./calculator/CalculatorScreen')).CalculatorScreen,
);
export const CalculatorTitle = later(
  async () => (await import('./CalculatorTitle')).CalculatorTitle,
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
