import {useMemo, useState} from 'react';
import type {Subject} from '../../types/routes';
import {calculatorById} from '../../utils/calculators';
import {exampleFields} from '../../utils/engine/entries';
import {useHelp} from '../hooks/useHelp';
import {useOutcome} from '../hooks/useOutcome';
import {useUnits} from '../hooks/useUnits';
import {useSession} from './useSession';

/** All that the parts of the calculator screen share. */
export function useWorkbench(subject: Subject) {
  const calculator = calculatorById(subject.calculatorId);
  const session = useSession(calculator, subject);
  const {live, settled, vehicle} = session;
  const outcome = useOutcome(calculator, settled.inputs, vehicle?.type);
  const form = useMemo(
    () => calculator.form(live.inputs, vehicle?.type),
    [calculator, live, vehicle],
  );

  // The results keep their places while there is no solution, so that nothing moves.
  const isSolved = outcome.status === 'ok';
  const [solved, setSolved] = useState(() => (isSolved ? outcome : calculator.outcome({})).listed);
  if (
    isSolved &&
    outcome.listed.some((result, at, {length}) => result !== solved[at] || length !== solved.length)
  ) {
    setSolved(outcome.listed);
  }
  const listed = useMemo(() => {
    const known = [...outcome.listed, ...solved];
    return calculator.results.flatMap(({key}) => known.find(result => result.key === key) ?? []);
  }, [calculator, outcome, solved]);

  return {
    subject,
    calculator,
    session,
    /** It follows every keystroke, and the outcome follows once typing pauses. */
    form,
    outcome,
    listed,
    headline: listed.find(({key}) => key === calculator.results[0].key) ?? calculator.results[0],
    exampleKeys: exampleFields(calculator, form, live).map(({key}) => key),
    units: useUnits(calculator.id),
    help: useHelp(calculator.id),
  };
}

export type Workbench = ReturnType<typeof useWorkbench>;
