import type {PayloadAction} from '@reduxjs/toolkit';
import {createSlice} from '@reduxjs/toolkit';
import type {Finding} from './tableStorage';

interface Health {
  /** What reading the storage turned up, until the user dismisses it. */
  findings: Finding[];
  /** The tables whose last write failed. */
  unwritten: Record<string, boolean>;
}

const initialState: Health = {findings: [], unwritten: {}};

export const health = createSlice({
  name: 'health',
  initialState,
  reducers: {
    found(state, {payload}: PayloadAction<Finding>) {
      state.findings.push(payload);
    },
    dismissed(state) {
      state.findings = [];
    },
    writeFailed(state, {payload}: PayloadAction<string>) {
      state.unwritten[payload] = true;
    },
    written(state, {payload}: PayloadAction<string>) {
      delete state.unwritten[payload];
    },
  },
});
