import {memo, useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {Heading, Hint} from '../../component/controls/layout';
import {ResultList} from '../../component/results/ResultList';
import {examplesBehind} from '../../utils/form/reliance';
import {
  equivalentsOf,
  panelResults,
  resultAdvice,
  shownResult,
} from '../../utils/form/shownResults';
import {localizeFigures} from '../../utils/units/grouping';
import type {ShownResults} from './useResults';
import type {Workbench} from './useWorkbench';

type Props = Pick<Workbench, 'answer' | 'reader' | 'actions'> &
  Pick<ShownResults, 'listed' | 'line' | 'pinned' | 'baseline' | 'onPin'>;

/** Every result that the readout does not give. */
export const ResultsPanel = memo(function ResultsPanel(props: Props) {
  const {answer, reader, actions, listed, line, pinned, baseline, onPin} = props;
  // The form is drawn first. Finding the examples takes two solves for each, and so waits too.
  const earlier = useDeferredValue<Props['answer'] | null>(answer, null);
  const restingOnExamples = useMemo(
    () =>
      earlier?.listed.filter(
        ({key}) =>
          earlier.results[key] !== undefined && examplesBehind(earlier.sheet, [key]).length > 0,
      ),
    [earlier],
  );
  const rows = restingOnExamples ? panelResults(listed, answer, line) : [];
  const equivalents = equivalentsOf(answer, reader);
  return (
    <View testID="results">
      <Heading>Results</Heading>
      {equivalents && line.testID !== 'equivalents' && (
        <Hint testID="equivalents">{`${answer.figures[0]?.label}: ${equivalents}`}</Hint>
      )}
      <ResultList
        {...{actions, onPin}}
        rows={rows.map(result => ({
          ...shownResult(answer, result, reader, baseline),
          isExample: restingOnExamples?.some(({key}) => key === result.key),
        }))}
        pinned={pinned.map(({result}) => result.key)}
        advice={resultAdvice(answer, reader)}
      />
      {answer.cautions.map(caution => (
        <Hint key={caution}>{localizeFigures(caution, reader.notation)}</Hint>
      ))}
    </View>
  );
});
