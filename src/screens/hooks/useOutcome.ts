import {useMemo} from 'react';
import type {Calculator, Evaluation, Form} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import {resultsOf, shownResults} from '../../utils/engine/results';
import {CANNOT_ASSEMBLE} from '../../utils/units/resultText';

function statusOf(evaluation: Evaluation, {fields}: Form): string | undefined {
  if (evaluation.status === 'ok') return undefined;
  if (evaluation.status === 'cannotAssemble') return CANNOT_ASSEMBLE;
  return `Check “${fields.find(({key}) => key === evaluation.issues[0]?.key)?.label}”`;
}

/** All that derives from one set of inputs. */
export const useOutcome = (calculator: Calculator, inputs: Inputs) =>
  useMemo(() => {
    const form = calculator.form(inputs);
    const evaluation = calculator.evaluate(inputs);
    const shown = shownResults(calculator, form.values);
    return {
      form,
      values: form.values,
      results: resultsOf(evaluation),
      issues: evaluation.status === 'invalid' ? evaluation.issues : [],
      notes: calculator.notes(inputs),
      status: statusOf(evaluation, form),
      shown,
      others: shown.slice(1),
    };
  }, [calculator, inputs]);

export type Outcome = ReturnType<typeof useOutcome>;
