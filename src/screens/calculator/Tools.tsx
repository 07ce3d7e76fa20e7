import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {shareText} from '../../api/share';
import {ToolButton} from '../../component/controls/Button';
import {ErrorText} from '../../component/controls/ErrorText';
import {Row} from '../../component/controls/layout';
import {useNotation} from '../../component/theme';
import {SPACE} from '../../component/theme/tokens';
import {reportText} from '../../utils/share/report';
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
  const {subject, calculator, session, outcome, exampleKeys, units} = bench;
  const {configuration, vehicle, live} = session;
  const notation = useNotation();
  const [shared, setShared] = useState<{of: typeof live; ending: 'shared' | 'copied' | 'failed'}>();
  const ending = shared?.of === live ? shared.ending : undefined;

  async function share() {
    const now = calculator.outcome(live.inputs, vehicle?.type);
    const report = {
      title: [...new Set([calculator.title, configuration?.name, vehicle?.name])]
        .filter(Boolean)
        .join(' · '),
      fields: now.fields.filter(field => vehicle || !field.vehicleOnly),
      exampleKeys,
      outcome: now,
    };
    const text = reportText(report, {unitOf: units.unitOf, notation});
    setShared({of: live, ending: await shareText(text).catch(() => 'failed' as const)});
  }

  const snapshot = {...subject, inputs: live.inputs, vehicleType: vehicle?.type, exampleKeys};
  const isInvalid = outcome.status === 'invalid';
  const isSolved = outcome.status === 'ok';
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
          icon={ending === 'copied' ? 'check' : 'share'}
          label={ending === 'copied' ? 'Copied' : 'Share'}
          testID="share"
          disabled={!isSolved}
          onPress={share}
        />
      </Row>
      <ErrorText testID="error-share">
        {ending === 'failed' ? 'The text could not be shared. Try again.' : undefined}
      </ErrorText>
    </>
  );
}

const styles = StyleSheet.create({tools: {gap: SPACE.tight}});
