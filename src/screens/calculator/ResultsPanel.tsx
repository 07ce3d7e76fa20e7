import {memo, useDeferredValue} from 'react';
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

/** Every result that the readout does not give. Finding the examples takes two solves for each. */
const Panel = memo(function Panel(props: Props) {
  const {answer, reader, actions, listed, line, pinned, baseline, onPin} = props;
  const equivalents = line.testID !== 'equivalents' && equivalentsOf(answer, reader);
  const rests = (key: string) =>
    answer.results[key] !== undefined && examplesBehind(answer.sheet, [key]).length > 0;
  return (
    <>
      {equivalents && (
        <Hint testID="equivalents">{`${answer.figures[0]?.label}: ${equivalents}`}</Hint>
      )}
      <ResultList
        {...{actions, onPin}}
        rows={panelResults(listed, answer, line).map(result => ({
          ...shownResult(answer, result, reader, baseline),
          isExample: rests(result.key),
        }))}
        pinned={pinned.map(({result}) => result.key)}
        advice={resultAdvice(answer, reader)}
      />
      {answer.cautions.map(caution => (
        <Hint key={caution}>{localizeFigures(caution, reader.notation)}</Hint>
      ))}
    </>
  );
});

/** It is under the form, so the readout and the boxes are drawn first. */
export const ResultsPanel = memo(function ResultsPanel(props: Props) {
  const later = useDeferredValue<Props | null>(props, null);
  return (
    <View testID="results">
      <Heading>Results</Heading>
      {later && <Panel {...later} />}
    </View>
  );
});
