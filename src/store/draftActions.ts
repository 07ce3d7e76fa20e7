import {createSelector} from '@reduxjs/toolkit';
import type {Draft, Entries} from '../types/records';
import type {FormAddress, Snapshot} from '../types/routes';
import {calculatorById} from '../utils/calculators';
import {allFields} from '../utils/engine/sweep';
import {entriesOf} from '../utils/form/entries';
import {hasSameInputs} from '../utils/form/sameWork';
import type {State, Thunk} from './createStore';
import {drafts} from './tables';

/** How many sets of numbers a Quick calc keeps, with its present one. */
const MOST_SETS = 6;
const QUICK = 'quick:';

export const draftIdOf = ({calculatorId, configurationId}: FormAddress) =>
  configurationId ?? QUICK + calculatorId;

export const selectDraft = (state: State, id: string) => state.drafts.records[id];

/** Choices alone are not worth keeping, and nor is a count of rows that nobody typed in. */
function hasTypedNumber(id: string, {inputs, examples}: Entries) {
  const calculator = calculatorById(id.slice(QUICK.length));
  const {rowSet} = calculator;
  const counter = rowSet?.shown({...examples, ...inputs}) && rowSet.countKey;
  return allFields(calculator).some(
    ({key, kind}) => kind === 'number' && key !== counter && (inputs[key] ?? '') !== '',
  );
}

/** Each set of typed numbers once, newest first. */
const distinct = (id: string, sets: readonly Entries[]) =>
  sets.filter(
    (set, index) =>
      hasTypedNumber(id, set) && sets.findIndex(other => hasSameInputs(set, other)) === index,
  );

const setsOf = (draft: Draft | undefined) =>
  draft ? distinct(draft.id, [entriesOf(draft), ...(draft.earlier ?? [])]) : [];

/** What a Quick calc can restore. It includes the present entries, which may be those on screen. */
export const selectRestorable = createSelector([selectDraft], setsOf);

function quickDraft(id: string, sets: readonly Entries[], visit?: string) {
  const [present, ...earlier] = sets.slice(0, MOST_SETS);
  return present ? drafts.put({...present, id, visit, earlier}) : drafts.remove([id]);
}

/** A visit writes over what it typed itself, and never over another's numbers or restored ones. */
export const keepQuickCalc =
  (id: string, visit: string, entries: Entries): Thunk =>
  (dispatch, getState, services) => {
    const stored = services.latestDrafts(getState().drafts).records[id];
    const sets = setsOf(stored);
    const others = stored?.visit === visit ? sets.slice(1) : sets;
    const isRestored = others.some(set => hasSameInputs(set, entries));
    const isOwn = !isRestored && hasTypedNumber(id, entries);
    const kept = distinct(id, [entries, ...(isRestored ? sets : others)]);
    dispatch(quickDraft(id, kept, isOwn ? visit : undefined));
  };

/** A configuration's draft exists only while it differs from what is saved. */
export const keepDraft = (id: string, entries: Entries | undefined) =>
  entries ? drafts.put({...entriesOf(entries), id}) : drafts.remove([id]);

/** What becomes of a form's draft once its entries are saved as a new configuration. */
export function draftSpent(state: State, form: Snapshot) {
  const id = draftIdOf(form);
  if (form.configurationId) return drafts.remove([id]);
  const sets = setsOf(selectDraft(state, id));
  return quickDraft(
    id,
    sets.filter(set => !hasSameInputs(set, form.entries)),
  );
}
