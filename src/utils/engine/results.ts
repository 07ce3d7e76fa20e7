import type {Calculator, Evaluation} from '../../types/calculator';
import type {Inputs} from '../../types/field';

export const resultsOf = (evaluation: Evaluation) =>
  evaluation.status === 'ok' ? evaluation.results : undefined;

/** The results that these resolved values call for, headline first. */
export const shownResults = ({results}: Calculator, values: Inputs) =>
  results.filter(({shown}) => shown?.(values) ?? true);
