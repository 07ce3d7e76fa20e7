import type {Settings} from '../types/records';
import type {UnitSystem} from '../types/units';
import type {Thunk} from './createStore';
import {selectSettings, SETTINGS_ID} from './selectors';
import {settings} from './tables';

export const changeSettings =
  (changes: Partial<Settings>): Thunk =>
  (dispatch, getState) => {
    dispatch(
      settings.put({...getState().settings.records[SETTINGS_ID], ...changes, id: SETTINGS_ID}),
    );
  };

/** It also resets the units chosen for single fields. */
export const chooseUnitSystem = (unitSystem: UnitSystem) => changeSettings({unitSystem, units: {}});

export const chooseUnit =
  (name: string, symbol: string): Thunk =>
  (dispatch, getState) =>
    dispatch(changeSettings({units: {...selectSettings(getState()).units, [name]: symbol}}));

export const setPin =
  (name: string, isPinned: boolean): Thunk =>
  (dispatch, getState) =>
    dispatch(changeSettings({pins: {...selectSettings(getState()).pins, [name]: isPinned}}));
