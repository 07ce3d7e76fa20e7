import {StyleSheet} from 'react-native';
import {ToolButton} from '../../component/controls/Button';
import {Row} from '../../component/controls/layout';
import {SPACE} from '../../component/theme/tokens';
import {answerOf} from '../../utils/form/answer';
import {reportText} from '../../utils/share/report';
import {useShare} from '../hooks/useShare';
import type {ScreenProps} from '../routing';
import type {Workbench} from './useWorkbench';

interface Props extends Pick<ScreenProps<'Calculator'>, 'navigation'> {
  readonly bench: Workbench;
  readonly isSolving: boolean;
  readonly hasBaseline: boolean;
  readonly onSolve: () => void;
  readonly onBaseline: () => void;
}

/** What can be done with the numbers. */
export function Tools({bench, navigation, isSolving, hasBaseline, onSolve, onBaseline}: Props) {
  const {address, calculator, name, sheet, answer, reader} = bench;
  const title = [calculator.title, name].filter(Boolean).join(' · ');
  const {share, isCopied, shareError} = useShare(sheet, () =>
    reportText(title, answerOf(sheet), reader),
  );
  const snapshot = {...address, entries: sheet.entries};
  const isInvalid = answer.status === 'invalid';
  const isSolved = answer.status === 'ok';
  return (
    <>
      <Row style={styles.tools}>
        <ToolButton
          icon="target"
          label="Solve"
          testID="open-solve"
          aria-expanded={isSolving}
          isOn={isSolving}
          onPress={onSolve}
        />
        <ToolButton
          icon="flag"
          label="Baseline"
          aria-label={hasBaseline ? 'Clear baseline' : 'Set baseline'}
          testID={hasBaseline ? 'clear-baseline' : 'set-baseline'}
          isOn={hasBaseline}
          disabled={!hasBaseline && !isSolved}
          onPress={onBaseline}
        />
        <ToolButton
          icon="graph"
          label="Graph"
          testID="open-graph"
          disabled={isInvalid}
          onPress={() => navigation.navigate('Graph', snapshot)}
        />
        {calculator.geometry && (
          <ToolButton
            icon="geometry"
            label="Geometry"
            testID="open-geometry"
            disabled={isInvalid}
            onPress={() => navigation.navigate('Geometry', snapshot)}
          />
        )}
        <ToolButton
          icon={isCopied ? 'check' : 'share'}
          label={isCopied ? 'Copied' : 'Share'}
          testID="share"
          disabled={!isSolved}
          onPress={share}
        />
      </Row>
      {shareError}
    </>
  );
}

const styles = StyleSheet.create({tools: {gap: SPACE.tight}});
