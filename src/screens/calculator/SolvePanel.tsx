import {useDeferredValue, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Hint, Row} from '../../component/controls/layout';
import {useSight} from '../../component/controls/Page';
import {Select} from '../../component/controls/Select';
import {Fields} from '../../component/form/Fields';
import {FocusChain} from '../../component/form/FocusChain';
import {themed} from '../../component/theme';
import {SPACE} from '../../component/theme/tokens';
import type {ResultField} from '../../types/calculator';
import type {InputValue, NumberField} from '../../types/field';
import {resolveForm} from '../../utils/engine/form';
import type {Answer} from '../../utils/form/answer';
import {fieldStates, judgeFields} from '../../utils/form/fieldState';
import {examplesBehind, worksheetWith} from '../../utils/form/reliance';
import {likelyVariables, solvableBy, solveByAny} from '../../utils/solve/solve';
import {useLiveInputs} from '../hooks/useLiveInputs';
import {useRereading} from '../hooks/useRereading';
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

interface Asked {
  readonly answer: Answer;
  readonly result: ResultField;
  readonly target: InputValue | undefined;
  readonly chosenKey: string | undefined;
}

function solved({answer, result, target, chosenKey}: Asked) {
  const {sheet} = answer;
  const variables = solvableBy(sheet, result);
  const chosen = variables.filter(({key}) => key === chosenKey);
  const tries = chosen.length > 0 ? chosen : likelyVariables(answer, result);
  const found =
    typeof target === 'number' ? solveByAny(sheet, tries, {result: result.key, target}) : undefined;
  const there =
    found?.solution.status === 'solved' &&
    worksheetWith(sheet, found.variable.key, found.solution.value);
  return {
    variables,
    variable: found?.variable ?? tries[0],
    solution: found?.solution,
    examples: there ? examplesBehind(there, [result.key]).length : 0,
  };
}

function Goal({bench, result, results, chosenKey, onChoose}: Props) {
  const {sheet, answer, reader} = bench;
  const styles = useStyles();
  const panel = useRef<View>(null);
  const {reveal} = useSight();
  const {live, settled, dispatch} = useLiveInputs({});
  const field = [targetField(result)];
  const form = resolveForm(field, live);
  const states = fieldStates(form, judgeFields(resolveForm(field, settled)), reader);
  useRereading(form, reader, dispatch);

  // The search waits its turn, so that it never delays the results themselves.
  const {target} = settled;
  const goal = useMemo(
    () => ({answer, result, target, chosenKey}),
    [answer, result, target, chosenKey],
  );
  const asked = useDeferredValue(goal);
  const {variables, variable, solution, examples} = useMemo(() => solved(asked), [asked]);
  if (!variable) return <Hint>No input here can be solved for.</Hint>;

  const isStale = asked !== goal || live !== settled || sheet.entries !== answer.sheet.entries;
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
        <FocusChain order={[]}>
          <Fields states={states} actions={{dispatch, pickUnit: bench.actions.pickUnit}} />
        </FocusChain>
        {solution && <SolveAnswer {...{bench, result, variable, solution, examples, isStale}} />}
      </View>
    </View>
  );
}

/** "Which spring do I need for 2.2 Hz?" A target belongs to its result, and goes when that does. */
export function SolvePanel({bench, listed}: {bench: Workbench; listed: readonly ResultField[]}) {
  const [chosen, setChosen] = useState<{result?: string; variable?: string}>({});
  const results = listed.filter(({withheld}) => !withheld);
  const listedAs = (key: string | undefined) => results.find(result => result.key === key);
  const result = listedAs(chosen.result);
  if (chosen.result && !result) setChosen({});
  const shown = result ?? bench.sheet.question.readout.map(listedAs).find(Boolean) ?? results[0];
  if (!shown) return null;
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
