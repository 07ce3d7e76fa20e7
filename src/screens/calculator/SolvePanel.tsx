import {useDeferredValue, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Row} from '../../component/controls/layout';
import {useSight} from '../../component/controls/Page';
import {Select} from '../../component/controls/Select';
import {Fields} from '../../component/form/Fields';
import {themed, useNotation} from '../../component/theme';
import {SPACE} from '../../component/theme/tokens';
import type {ResultField} from '../../types/calculator';
import type {NumberField} from '../../types/field';
import {fieldStates, judgeFields} from '../../utils/engine/fieldState';
import {resolveForm} from '../../utils/engine/form';
import {likelyVariables, solveByAny, variablesOf} from '../../utils/engine/solveFor';
import {useLiveInputs} from '../hooks/useLiveInputs';
import {SolveAnswer} from './SolveAnswer';
import type {Workbench} from './useWorkbench';

/** The target shares its result's unit. */
const targetField = ({key, quantity, usual}: ResultField): NumberField => ({
  kind: 'number',
  key: 'target',
  topic: key,
  label: 'Target',
  default: '',
  optional: true,
  quantity,
  usual,
  min: -Number.MAX_VALUE,
  max: Number.MAX_VALUE,
});

interface Props {
  readonly bench: Workbench;
  readonly result: ResultField;
  readonly results: readonly ResultField[];
  readonly chosenKey?: string;
  readonly onChoose: (choice: {result?: string; variable?: string}) => void;
}

function Goal({bench, result, results, chosenKey, onChoose}: Props) {
  const {calculator, session, outcome, units} = bench;
  const styles = useStyles();
  const panel = useRef<View>(null);
  const {reveal} = useSight();
  const {live, settled, edit} = useLiveInputs({});
  const field = [targetField(result)];
  const judged = judgeFields(resolveForm(field, settled));
  const states = fieldStates(resolveForm(field, live), judged, units.unitOf, useNotation());

  // The search waits its turn, so that it never delays the results themselves.
  const {inputs} = session.settled;
  const {target} = settled;
  const question = useMemo(
    () => ({inputs, outcome, result, target, chosenKey}),
    [inputs, outcome, result, target, chosenKey],
  );
  const asked = useDeferredValue(question);
  const {variables, variable, answer} = useMemo(() => {
    const all = variablesOf(calculator, asked.outcome);
    const chosen = all.filter(({key}) => key === asked.chosenKey);
    const tries =
      chosen.length > 0
        ? chosen
        : likelyVariables(calculator, asked.inputs, asked.outcome, asked.result);
    const answer =
      typeof asked.target === 'number'
        ? solveByAny(calculator, {...asked, target: asked.target}, tries)
        : undefined;
    return {variables: all, variable: answer?.variable ?? tries[0], answer};
  }, [calculator, asked]);
  if (!variable) return null;

  const isStale =
    asked !== question || live !== settled || session.live.own !== session.settled.own;
  return (
    <View testID="solve" style={styles.panel}>
      <Row style={styles.selects}>
        <Select
          label="Solve for"
          items={results}
          chosen={result}
          testID="solve-result"
          onChoose={({key}) => onChoose({result: key})}
          style={styles.select}
        />
        <Select
          label="By changing"
          items={variables}
          chosen={variable}
          testID="solve-input"
          onChoose={({key}) => onChoose({variable: key})}
          style={styles.select}
        />
      </Row>
      <View ref={panel} onLayout={() => reveal(panel.current)} style={styles.target}>
        <Fields states={states} actions={{...edit, pickUnit: units.pickUnit}} />
        {answer && <SolveAnswer {...{bench, result, answer, isStale}} />}
      </View>
    </View>
  );
}

/** "Which spring do I need for 2.2 Hz?" A target belongs to its result, and goes when that does. */
export function SolvePanel({bench}: {bench: Workbench}) {
  const [chosen, setChosen] = useState<{result?: string; variable?: string}>({});
  const results = bench.listed.filter(({withheld}) => !withheld);
  const result = results.find(({key}) => key === chosen.result);
  if (chosen.result && !result) setChosen({});
  const shown = result ?? bench.headline;
  return (
    <Goal
      key={shown.key}
      bench={bench}
      result={shown}
      results={results}
      chosenKey={chosen.variable}
      onChoose={choice => setChosen({...chosen, ...choice})}
    />
  );
}

const useStyles = themed(({colors, layoutScale}) => ({
  panel: {
    gap: SPACE.small,
    paddingBottom: SPACE.medium,
    borderBottomWidth: 3,
    borderColor: colors.accent,
  },
  target: {gap: SPACE.small},
  selects: {alignItems: 'stretch'},
  select: {flexGrow: 1, flexShrink: 1, flexBasis: 150 * layoutScale},
}));
