import {useCallback, useMemo, useState} from 'react';
import {shallowEqual, useStore} from 'react-redux';
import type {State} from '../../store/createStore';
import {draftIdOf, keepDraft, selectDraft} from '../../store/draftActions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectConfiguration, selectVehicle} from '../../store/selectors';
import type {Inputs} from '../../types/field';
import type {Subject} from '../../types/routes';
import {calculatorById} from '../../utils/calculators';
import {resolveSetup} from '../../utils/vehicles/inheritance';
import {useLiveInputs} from '../hooks/useLiveInputs';

interface Undo {
  /** What was done, as in "Leaf 3 removed". */
  readonly message: string;
  readonly source: 'rows' | 'solve';
  readonly before: Inputs;
  readonly after: Inputs;
}

/** The inputs being edited, their draft, and what they inherit. `own` holds only what is not inherited. */
export function useSession(subject: Subject) {
  const dispatch = useAppDispatch();
  const store = useStore<State>();
  const draftId = draftIdOf(subject);
  const configuration = useAppSelector(state =>
    selectConfiguration(state, subject.configurationId),
  );
  const vehicle = useAppSelector(state => selectVehicle(state, configuration?.vehicleId));

  // Read once: from here on the draft follows the form, and not the other way round.
  const [draft] = useState(() => selectDraft(store.getState(), draftId));
  const [examples] = useState(() => (configuration && (draft ?? configuration).examples) ?? {});
  const autosave = useCallback(
    (inputs: Inputs) => dispatch(keepDraft(draftId, {inputs, examples})),
    [dispatch, draftId, examples],
  );
  const {live, settled, edit} = useLiveInputs(
    configuration ? (draft ?? configuration).inputs : {},
    autosave,
  );

  const calculator = calculatorById(subject.calculatorId);
  const resolve = useCallback(
    (inputs: Inputs) =>
      resolveSetup(calculator, vehicle, {...configuration, inputs, examples}).inputs,
    [calculator, vehicle, configuration, examples],
  );

  const [undo, setUndo] = useState<Undo>();
  const editUndoably = useCallback(
    (source: Undo['source'], message: string, update: (own: Inputs) => Inputs) =>
      edit.replace(before => {
        const after = update(before);
        setUndo({source, message, before, after});
        return after;
      }),
    [edit],
  );

  return {
    configuration,
    vehicle,
    own: live,
    examples,
    inputs: useMemo(() => resolve(live), [resolve, live]),
    settledInputs: useMemo(() => resolve(settled), [resolve, settled]),
    isDirty: configuration !== undefined && !shallowEqual(live, configuration.inputs),
    /** A Quick calc opens on its defaults, and offers what was typed in it last time. */
    lastTyped: configuration ? undefined : draft?.inputs,
    /** On offer until the next edit. */
    undo: undo?.after === live ? undo : undefined,
    resolve,
    edit,
    editUndoably,
  };
}

export type Session = ReturnType<typeof useSession>;
