import {shallowEqual} from 'react-redux';
import type {Inputs} from '../types/field';
import type {Subject} from '../types/routes';
import type {State, Thunk} from './createStore';
import {selectConfiguration} from './selectors';
import {drafts} from './tables';

export const draftIdOf = ({calculatorId, configurationId}: Subject) =>
  configurationId ?? `quick:${calculatorId}`;

export const selectDraft = (state: State, id: string) => state.drafts.records[id]?.inputs;

/** A draft exists only while it differs from what is saved. */
export const keepDraft =
  (id: string, inputs: Inputs): Thunk =>
  (dispatch, getState) => {
    const isSaved = shallowEqual(inputs, selectConfiguration(getState(), id)?.inputs ?? {});
    dispatch(isSaved ? drafts.remove([id]) : drafts.put({id, inputs}));
  };
