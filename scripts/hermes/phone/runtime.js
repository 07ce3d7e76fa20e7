// The globals that React Native's host gives a bundle before it runs.
import './modules';

/** Warnings, errors and uncaught exceptions. */
export const complaints = [];

const WARNING = 2;

Object.assign(globalThis, {
  global: globalThis,
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
  RN$handleException: error => complaints.push(error?.stack ?? String(error)),
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
  nativeLoggingHook: (message, level) => level >= WARNING && complaints.push(message),
});

// The Hermes that ships has `at`, and this older one does not.
for (const {prototype} of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    writable: true,
    configurable: true,
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

/** A module of the bundle under test, by its path in the project. */
export const shipped = path => globalThis.__r(SETUP.moduleIds[path]);
