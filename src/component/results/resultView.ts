import type {ResultField, Results} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import type {ResultText} from '../../utils/units/resultText';
import {differenceText, NO_RESULT, resultText} from '../../utils/units/resultText';

/** What the headline and the results list are both given. */
export interface ResultView {
  /** Undefined while the inputs are invalid or cannot be assembled. */
  readonly results: Results | undefined;
  readonly baseline?: Results;
  readonly unitOf: (item: Measured) => Unit;
  readonly onPickUnit: (item: Measured) => void;
  readonly onHelp?: (topic: string) => void;
}

export function describe(
  result: ResultField,
  view: Pick<ResultView, 'results' | 'baseline' | 'unitOf'>,
  notation: Notation,
) {
  const unit = view.unitOf(result);
  const value = view.results?.[result.key];
  const text: ResultText = view.results
    ? resultText(result, value, unit, notation)
    : {figure: NO_RESULT, suffix: ''};
  const difference = differenceText(
    result,
    {value, baseline: view.baseline?.[result.key]},
    unit,
    notation,
  );
  return {unit, value, text, difference};
}
