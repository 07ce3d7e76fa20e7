import {createSelector} from '@reduxjs/toolkit';
import type {Garage} from '../types/form';
import type {Settings, Vehicle} from '../types/records';
import type {State} from './createStore';
import type {Finding} from './tableStorage';

export const SETTINGS_ID = 'app';
const NONE = {};

export const selectSettings = createSelector(
  [(state: State) => state.settings.records[SETTINGS_ID], (state: State) => state.locale],
  (stored, locale): Settings => ({
    unitSystem: stored?.unitSystem ?? locale.unitSystem,
    decimals: stored?.decimals ?? 2,
    theme: stored?.theme ?? 'system',
    vehicleType: stored?.vehicleType ?? 'car',
    units: stored?.units ?? NONE,
    pins: stored?.pins ?? NONE,
  }),
);

export const selectNotation = createSelector(
  [(state: State) => selectSettings(state).decimals, (state: State) => state.locale],
  (decimals, {decimalSeparator}) => ({decimals, decimalSeparator}),
);

const ascending = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Listing thousands of records is slow, so it is done once. */
export const selectConfigurations = createSelector(
  [(state: State) => state.configurations.records],
  records => Object.values(records),
);

/** The most recently edited first. Saving one of its configurations counts as an edit. */
export const selectVehicles = createSelector(
  [(state: State) => state.vehicles.records, selectConfigurations],
  (vehicles, configurations) => {
    const shown = {...vehicles};
    for (const {vehicleId, updatedAt} of configurations) {
      const vehicle = shown[vehicleId];
      if (vehicle && updatedAt > vehicle.updatedAt) shown[vehicleId] = {...vehicle, updatedAt};
    }
    return Object.values(shown).sort((a, b) => ascending(b.updatedAt, a.updatedAt));
  },
);

/** The oldest first. */
export const selectConfigurationsOf = createSelector(
  [selectConfigurations, (_: State, vehicleId: string) => vehicleId],
  (configurations, vehicleId) =>
    configurations
      .filter(configuration => configuration.vehicleId === vehicleId)
      .sort((a, b) => ascending(a.createdAt, b.createdAt)),
);

export const selectVehicle = (state: State, id = '') => state.vehicles.records[id];
export const selectConfiguration = (state: State, id = '') => state.configurations.records[id];

export const selectGarage = createSelector(
  [
    (state: State) => state.configurations.records,
    (state: State) => selectSettings(state).unitSystem,
    (_: State, vehicle: Vehicle) => vehicle,
  ],
  (configurations, system, vehicle): Garage => ({vehicle, configurations, system}),
);

/** The gravest first. */
const NOTICES: readonly (readonly [Finding, string])[] = [
  ['unreadable', 'Some saved data could not be read. It is left as it is: restart to try again.'],
  ['damaged', 'Some saved data was damaged and skipped. Its text is kept as a backup.'],
  ['foreign', 'Some saved data needs a newer version of this app. It is left as it is.'],
];

export const selectFinding = (state: State) =>
  NOTICES.find(([finding]) => state.health.findings.includes(finding))?.[1];

export const selectHasUnwritten = (state: State) => Object.keys(state.health.unwritten).length > 0;
