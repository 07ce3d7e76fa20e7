import type {RawResults, ResultField, Results} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {Notation, Unit} from '../../types/units';
import {boundText, differenceText, resultText} from '../../utils/units/resultText';

/** What the readout and the results list are both given. */
export interface ResultView {
  /** The results to show, headline first. They keep their places while an input is invalid. */
  readonly listed: readonly ResultField[];
  readonly raw: RawResults;
  readonly results: Results;
  readonly baseline?: Results;
  readonly unitOf: (item: Measured) => Unit;
  readonly onPickUnit: (item: Measured) => void;
  readonly onHelp?: (topic: string) => void;
}

export function describe(result: ResultField, view: ResultView, notation: Notation) {
  const {key} = result;
  const unit = view.unitOf(result);
  const value = view.results[key];
  const bound = view.listed.find(other => other.bound?.of === key);
  return {
    unit,
    value,
    text: resultText(result, view.raw[key], unit, notation),
    isBounded: bound !== undefined,
    range: bound && boundText(bound, {value, limit: view.results[bound.key]}, unit, notation),
    difference: differenceText(result, {value, baseline: view.baseline?.[key]}, unit, notation),
  };
}
