import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import {Hint} from '../../component/controls/layout';
import type {ResultField} from '../../types/calculator';
import type {NumberField} from '../../types/field';
import type {Solution} from '../../utils/solve/solve';
import {counted} from '../../utils/units/counted';
import {formatMeasure} from '../../utils/units/format';
import {equivalents, resultLine} from '../../utils/units/resultText';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly result: ResultField;
  readonly variable: NumberField;
  readonly solution: Solution;
  /** How many examples the answer rests on. */
  readonly examples: number;
  /** The inputs or the target have changed since. */
  readonly isStale: boolean;
}

export function SolveAnswer({bench, result, variable, solution, examples, isStale}: Props) {
  const {sheet, answer, reader, actions} = bench;
  const {unitOf, notation} = reader;
  if (solution.status !== 'solved') {
    const reason = {
      noEffect: `“${variable.label}” does not change “${result.label}”. Pick another input.`,
      outOfReach: `No value of “${variable.label}” was found that reaches this target.`,
    }[solution.status];
    const lacks = answer.status !== 'cannotAssemble' && answer.results[result.key] === undefined;
    return (
      <Banner testID="solution">
        {lacks && answer.trouble ? `${answer.trouble.message} first.` : reason}
      </Banner>
    );
  }

  const {key} = variable;
  const {value} = solution;
  const unit = unitOf(variable);
  const reached = resultLine(result, solution.reached, unitOf(result), notation);
  const lines = [
    `${variable.label}: ${formatMeasure(value, unit, notation, variable.usual)}${variable.whole ? `, which gives ${reached}` : ''}`,
    equivalents(variable, value, unit, notation),
  ];
  const apply = (
    <Button
      kind="primary"
      label="Apply"
      testID="apply"
      disabled={isStale || sheet.values[key] === value}
      onPress={() => actions.dispatch({type: 'apply', key, value, result: result.key})}
      style={{flexGrow: 0}}
    />
  );
  return (
    <>
      <Banner isStrong testID="solution" action={apply}>
        {lines.filter(Boolean).join('\n')}
      </Banner>
      <Hint testID="solution-examples">
        {examples > 0 &&
          `It rests on ${counted(examples, 'example value')}, and so is an example too.`}
      </Hint>
    </>
  );
}
