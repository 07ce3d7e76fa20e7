import {useCallback, useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {setPin} from '../../store/settingsActions';
import type {SmallLine} from '../../types/form';
import {keysOf} from '../../utils/form/answer';
import type {Baseline} from '../../utils/form/baseline';
import {baselineOf} from '../../utils/form/baseline';
import {examplesBehind} from '../../utils/form/reliance';
import {isSameWork} from '../../utils/form/sameWork';
import {shownResult, smallLine} from '../../utils/form/shownResults';
import type {Workbench} from './useWorkbench';

const NOT_COMPARED: SmallLine = {
  testID: 'not-compared',
  words: 'Not compared: the baseline is an example',
};

/** The results as they are shown: what they are compared with, and which are pinned. */
export function useResults({calculator, sheet, answer, saved, reader}: Workbench) {
  // A baseline that the user set comes first; failing that, a draft is compared with what is saved.
  const [kept, setKept] = useState<Baseline>();
  const hasChanged = useMemo(() => saved && !isSameWork(answer.sheet, saved), [answer, saved]);
  const lastSaved = useMemo(
    () => (saved && hasChanged ? baselineOf(saved) : undefined),
    [saved, hasChanged],
  );
  const baseline = kept ?? lastSaved;

  // The results keep their places while there is no solution, so that nothing moves.
  const isSolved = answer.status === 'ok';
  const [solved, setSolved] = useState(() =>
    keysOf((isSolved ? answer : calculator.outcome({})).listed),
  );
  if (isSolved && keysOf(answer.listed).join() !== solved.join()) setSolved(keysOf(answer.listed));
  const listed = useMemo(
    () =>
      answer.specs.filter(result => answer.listed.includes(result) || solved.includes(result.key)),
    [answer, solved],
  );

  const pins = useAppSelector(state => selectSettings(state).pins);
  const readout = useMemo(() => {
    const behind = (keys: readonly string[]) => examplesBehind(answer.sheet, keys);
    const figures = answer.figures.map(result => ({
      ...shownResult(answer, result, reader, baseline),
      isExample: result.key in answer.results && behind([result.key]).length > 0,
    }));
    const line = smallLine(answer, figures, reader, kept ? 'From baseline' : 'From saved');
    const said = [...answer.figures, line.bound?.result];
    const pinned = listed.filter(it => pins[`${calculator.id}.${it.key}`] && !said.includes(it));
    const isUncompared = kept && !answer.trouble && figures.every(({difference}) => !difference);
    return {
      figures,
      line: isUncompared ? NOT_COMPARED : line,
      pinned: pinned.map(result => shownResult(answer, result, reader, baseline)),
      examples: behind(keysOf([...answer.figures, ...pinned])),
    };
  }, [calculator, answer, listed, reader, baseline, kept, pins]);

  const write = useAppDispatch();
  return {
    ...readout,
    listed,
    baseline,
    hasBaseline: kept !== undefined,
    toggleBaseline: () => setKept(kept ? undefined : baselineOf(sheet)),
    onPin: useCallback(
      (key: string, isPinned: boolean) => write(setPin(`${calculator.id}.${key}`, isPinned)),
      [write, calculator],
    ),
  };
}

export type ShownResults = ReturnType<typeof useResults>;
