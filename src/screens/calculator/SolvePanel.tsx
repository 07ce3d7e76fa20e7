import {useDeferredValue, useMemo, useState} from 'react';
import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import {Heading} from '../../component/controls/layout';
import {Select} from '../../component/controls/Select';
import {Fields} from '../../component/form/Fields';
import {useNotation} from '../../component/theme';
import type {ResultField} from '../../types/calculator';
import type {NumberField} from '../../types/field';
import {fieldStates, judgeFields} from '../../utils/engine/fieldState';
import {numberFields, resolveForm} from '../../utils/engine/form';
import {solve} from '../../utils/engine/solve';
import {formatMeasure} from '../../utils/units/format';
import {resultLine} from '../../utils/units/resultText';
import {useLiveInputs} from '../hooks/useLiveInputs';
import type {SectionProps} from './InputSection';
import {UndoBanner} from './UndoBanner';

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

function Answer({
  calculator,
  session,
  outcome,
  units,
  result,
  variable,
  target,
}: SectionProps & {result: ResultField; variable: NumberField; target: number}) {
  const notation = useNotation();
  // The search waits its turn, so that it never delays the results themselves.
  const inputs = useDeferredValue(session.settledInputs);
  const solution = useMemo(
    () => solve(calculator, inputs, {result: result.key, target, variable: variable.key}),
    [calculator, inputs, result, target, variable],
  );

  if (solution.status !== 'solved') {
    const reason =
      solution.status === 'noEffect'
        ? `“${variable.label}” does not change “${result.label}”. Pick another input.`
        : `No value of “${variable.label}” within its limits reaches this target.`;
    return (
      <Banner testID="solution">
        {outcome.issues.length > 0 ? `${outcome.trouble} first.` : reason}
      </Banner>
    );
  }
  const value = formatMeasure(solution.value, units.unitOf(variable), notation);
  const reached = resultLine(result, solution.reached, units.unitOf(result), notation);
  const apply = () =>
    session.editUndoably('solve', `${variable.label} set to ${value}`, own => ({
      ...own,
      [variable.key]: solution.value,
    }));
  const isApplied = session.inputs[variable.key] === solution.value;
  const isStale = inputs !== session.settledInputs;
  return (
    <Banner
      isStrong
      testID="solution"
      action={
        <Button
          kind="primary"
          label="Apply"
          testID="apply"
          disabled={isApplied || isStale}
          onPress={apply}
          style={{flexGrow: 0}}
        />
      }
    >
      {`${variable.label}: ${value}${variable.whole ? `, which gives ${reached}` : ''}`}
    </Banner>
  );
}

/** "Which spring do I need for 2.2 Hz?" */
export function SolvePanel(props: SectionProps) {
  const {calculator, session, outcome, units} = props;
  const [chosen, setChosen] = useState<{result?: string; variable?: string}>({});
  const {live, settled, edit} = useLiveInputs({});
  const notation = useNotation();

  const result = outcome.listed.find(({key}) => key === chosen.result) ?? calculator.results[0];
  const variables = numberFields(outcome).filter(
    ({key}) => typeof outcome.values[key] === 'number',
  );
  const [likeliest] = useState(() => outcome.graphs().find(graph => graph.result === result.key));
  const variable =
    variables.find(({key}) => key === (chosen.variable ?? likeliest?.variable)) ?? variables[0];
  if (!variable) return null;

  const field = [targetField(result)];
  const judged = judgeFields(resolveForm(field, settled));
  const states = fieldStates(resolveForm(field, live), judged, units.unitOf, notation);
  const chooseResult = ({key, quantity}: ResultField) => {
    setChosen({...chosen, result: key});
    if (quantity !== result.quantity) edit.choose('target', undefined);
  };

  return (
    <>
      <Heading>Solve for a target</Heading>
      <Select
        label="Result"
        items={outcome.listed}
        chosen={result}
        testID="solve-result"
        onChoose={chooseResult}
      />
      <Fields states={states} actions={{...edit, pickUnit: units.pickUnit}} />
      <Select
        label="By changing"
        items={variables}
        chosen={variable}
        testID="solve-input"
        onChoose={({key}) => setChosen({...chosen, variable: key})}
      />
      {typeof settled.target === 'number' && (
        <Answer {...props} result={result} variable={variable} target={settled.target} />
      )}
      <UndoBanner session={session} source="solve" />
    </>
  );
}
