import {useEffect, useMemo, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {newId} from '../../api/ids';
import type {State} from '../../store/createStore';
import {draftIdOf, keepDraft, keepQuickCalc, selectDraft} from '../../store/draftActions';
import {useAppDispatch} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import type {FormAddress} from '../../types/routes';
import {entriesOf} from '../../utils/form/entries';
import {startEntries} from '../../utils/form/examples';
import {isSameWork} from '../../utils/form/sameWork';
import {worksheetOf} from '../../utils/form/worksheet';
import {useForm, useSurroundings} from '../hooks/useForm';

/** The form being edited, and its draft. */
export function useSession(address: FormAddress) {
  const write = useAppDispatch();
  const store = useStore<State>();
  const draftId = draftIdOf(address);
  const around = useSurroundings(address);
  const {surroundings, configuration} = around;

  // The draft is read once: from here on it follows the form, and not the other way round.
  const form = useForm(surroundings, () => {
    const state = store.getState();
    return configuration
      ? entriesOf(selectDraft(state, draftId) ?? configuration)
      : startEntries(surroundings, {vehicleType: selectSettings(state).vehicleType});
  });
  const {sheet} = form;
  const saved = useMemo(
    () => configuration && worksheetOf(surroundings, configuration),
    [surroundings, configuration],
  );
  const isDirty = useMemo(() => !saved || !isSameWork(sheet, saved), [sheet, saved]);

  const [visit] = useState(newId);
  const {entries} = sheet;
  const kept = useRef(entries);
  const isQuick = address.configurationId === undefined;
  useEffect(() => {
    if (kept.current === entries) return;
    kept.current = entries;
    if (isQuick) write(keepQuickCalc(draftId, visit, entries));
    else write(keepDraft(draftId, isDirty ? entries : undefined));
  }, [write, entries, isQuick, isDirty, draftId, visit]);

  return {...around, ...form, draftId, saved, isDirty};
}
