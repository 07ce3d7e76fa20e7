import {useCallback, useMemo, useState} from 'react';
import type {ResultView} from '../../component/results/resultView';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {setPin} from '../../store/settingsActions';
import type {Baseline} from '../../utils/engine/baseline';
import {baselineOf, isComparable} from '../../utils/engine/baseline';
import type {Workbench} from './useWorkbench';

/** The results as they are shown: what they are compared with, and which are pinned. */
export function useResults({
  calculator,
  session,
  outcome,
  listed,
  headline,
  units,
  help,
}: Workbench) {
  const dispatch = useAppDispatch();
  const {configuration, isDirty, resolve, live} = session;

  // A baseline that the user set comes first; failing that, a draft is compared with what is saved.
  const [kept, setKept] = useState<Baseline>();
  const saved = useMemo(
    () => configuration && baselineOf(calculator, resolve(configuration)),
    [calculator, configuration, resolve],
  );
  const against = kept ?? (isDirty ? saved : undefined);
  const baseline = against && isComparable(against, outcome) ? against.results : undefined;
  const savedState = configuration && (isDirty ? 'Unsaved changes' : 'Saved');
  const keptState = baseline ? 'From baseline' : 'Not compared: the baseline is an example';

  const {raw, results} = outcome;
  const {unitOf, pickUnit: onPickUnit} = units;
  const view = useMemo(
    (): ResultView => ({listed, raw, results, baseline, unitOf, onPickUnit, onHelp: help}),
    [listed, raw, results, baseline, unitOf, onPickUnit, help],
  );

  const pins = useAppSelector(state => selectSettings(state).pins);
  const {id} = calculator;
  return {
    view,
    comparison: kept ? keptState : savedState,
    savedState: kept && savedState,
    hasBaseline: kept !== undefined,
    toggleBaseline: () => setKept(kept ? undefined : baselineOf(calculator, live)),
    pinned: useMemo(
      () => listed.filter(item => item !== headline && (pins[`${id}.${item.key}`] ?? item.pinned)),
      [listed, headline, pins, id],
    ),
    onPin: useCallback(
      (key: string, isPinned: boolean) => dispatch(setPin(`${id}.${key}`, isPinned)),
      [dispatch, id],
    ),
  };
}
