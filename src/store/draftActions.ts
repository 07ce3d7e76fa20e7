import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Draft, Entries} from '../types/records';
import type {Subject} from '../types/routes';
import {calculatorById, CALCULATORS} from '../utils/calculators';
import {isSameWork} from '../utils/vehicles/sameWork';
import type {State, Thunk} from './createStore';
import {selectConfiguration} from './selectors';
import {drafts} from './tables';

const MOST_EARLIER = 5;
const NO_ENTRIES: Entries = {inputs: {}, examples: {}};

export const draftIdOf = ({calculatorId, configurationId}: Subject) =>
  configurationId ?? `quick:${calculatorId}`;

export const selectDraft = (state: State, id: string) => state.drafts.records[id];

export const sameEntries = (a: Entries, b: Entries) =>
  shallowEqual(a.inputs, b.inputs) && shallowEqual(a.examples, b.examples);

const isBlank = ({inputs}: Entries) => Object.keys(inputs).length === 0;

/** A choice can be a number too, as the wheels on an axle are. */
function hasTypedNumber(draftId: string, {inputs}: Entries) {
  const calculator = CALCULATORS.find(({id}) => draftIdOf({calculatorId: id}) === draftId);
  const isChoice = (key: string) =>
    calculator?.fields.some(field => field.key === key && field.kind === 'choice');
  return Object.entries(inputs).some(([key, value]) => typeof value === 'number' && !isChoice(key));
}

/** Each set once, newest first. One with no typed number comes after all that have some. */
function setsOf({id, inputs, examples, earlier = []}: Draft): Entries[] {
  const sets = [{inputs, examples}, ...earlier].filter(
    (set, index, all) => !isBlank(set) && all.findIndex(other => sameEntries(set, other)) === index,
  );
  const typed = sets.filter(set => hasTypedNumber(id, set));
  return [...typed, ...sets.filter(set => !typed.includes(set))];
}

/** What a Quick calc can restore. It includes the present entries, which may be those on screen. */
export const selectRestorable = createSelector([selectDraft], draft =>
  draft ? setsOf(draft) : [],
);

const quickDraft = (draft: Draft) =>
  isBlank(draft) && !draft.earlier?.length ? drafts.remove([draft.id]) : drafts.put(draft);

/** A configuration's draft exists only while it differs from what is saved. */
export const keepDraft =
  (id: string, {inputs, examples}: Entries): Thunk =>
  (dispatch, getState, services) => {
    const saved = selectConfiguration(getState(), id);
    // What another window of the browser build has typed in the same Quick calc is shelved first.
    const stored = services.latestDrafts(getState().drafts).records[id];
    if (!saved && stored && !sameEntries(stored, selectDraft(getState(), id) ?? NO_ENTRIES))
      dispatch(shelveDraft(id));

    const draft = {...selectDraft(getState(), id), id, inputs, examples};
    if (!saved) dispatch(quickDraft(draft));
    else if (isSameWork(calculatorById(saved.calculator), draft, saved))
      dispatch(drafts.remove([id]));
    else dispatch(drafts.put(draft));
  };

/** Moves a Quick calc's present entries to the front of its earlier ones, before they are replaced. */
export const shelveDraft =
  (id: string): Thunk =>
  (dispatch, getState, services) => {
    const draft = services.latestDrafts(getState().drafts).records[id];
    if (!draft) return;
    dispatch(quickDraft({id, ...NO_ENTRIES, earlier: setsOf(draft).slice(0, MOST_EARLIER)}));
  };

/** What becomes of a form's draft once `entries` are saved as a new configuration. */
export function draftSpent(state: State, subject: Subject, entries: Entries) {
  const id = draftIdOf(subject);
  if (subject.configurationId) return [drafts.remove([id])];
  // A Quick calc that was saved untouched still holds the numbers from last time.
  const draft = selectDraft(state, id);
  return draft && sameEntries(draft, entries) ? [quickDraft({...draft, ...NO_ENTRIES})] : [];
}
