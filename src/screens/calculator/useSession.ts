import {useCallback, useMemo, useRef} from 'react';
import {useStore} from 'react-redux';
import type {State} from '../../store/createStore';
import {draftIdOf, keepDraft, selectDraft, shelveDraft} from '../../store/draftActions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectConfiguration, selectSettings, selectVehicle} from '../../store/selectors';
import type {Calculator} from '../../types/calculator';
import type {Entries} from '../../types/records';
import type {Subject} from '../../types/routes';
import {startEntries} from '../../utils/engine/entries';
import {resolveSetup} from '../../utils/vehicles/inheritance';
import {isSameWork} from '../../utils/vehicles/sameWork';
import {useSettling} from '../hooks/useSettling';
import {useEdits} from './useEdits';

/** The entries being edited, their draft, and what they take from their vehicle. */
export function useSession(calculator: Calculator, subject: Subject) {
  const dispatch = useAppDispatch();
  const store = useStore<State>();
  const draftId = draftIdOf(subject);
  const configuration = useAppSelector(state =>
    selectConfiguration(state, subject.configurationId),
  );
  const vehicle = useAppSelector(state => selectVehicle(state, configuration?.vehicleId));
  const system = useAppSelector(state => selectSettings(state).unitSystem);
  const fallbacks = configuration?.fallbacks;

  const resolve = useCallback(
    (entries: Entries) => ({
      ...resolveSetup(calculator, vehicle, {...entries, fallbacks}),
      own: entries.inputs,
    }),
    [calculator, vehicle, fallbacks],
  );
  const setting = useMemo(
    () => ({system, vehicleType: vehicle?.type, resolve: (now: Entries) => resolve(now).inputs}),
    [system, vehicle, resolve],
  );

  // A Quick calc's draft holds other numbers than the form until it has been shelved.
  const isShelfDue = useRef(!configuration);
  const autosave = useCallback(
    (entries: Entries) => {
      if (isShelfDue.current) dispatch(shelveDraft(draftId));
      isShelfDue.current = false;
      dispatch(keepDraft(draftId, entries));
    },
    [dispatch, draftId],
  );
  // The draft is read once: from here on it follows the form, and not the other way round.
  const {live, settled, change} = useSettling((): Entries => {
    if (!configuration) return startEntries(calculator, setting);
    const {inputs, examples} = selectDraft(store.getState(), draftId) ?? configuration;
    return {inputs, examples};
  }, autosave);

  const isQuick = !configuration;
  const beforeReplacing = useCallback(() => void (isShelfDue.current = isQuick), [isQuick]);
  const edits = useEdits(calculator, setting, change, beforeReplacing);

  return {
    ...edits,
    draftId,
    configuration,
    vehicle,
    entries: live,
    live: useMemo(() => resolve(live), [resolve, live]),
    settled: useMemo(() => resolve(settled), [resolve, settled]),
    isDirty: useMemo(
      () => configuration !== undefined && !isSameWork(calculator, live, configuration),
      [calculator, live, configuration],
    ),
    resolve,
  };
}

export type Session = ReturnType<typeof useSession>;
