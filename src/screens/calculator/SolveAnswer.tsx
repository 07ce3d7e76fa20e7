import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import {Hint} from '../../component/controls/layout';
import {useNotation} from '../../component/theme';
import type {ResultField} from '../../types/calculator';
import {withInputs} from '../../utils/engine/entries';
import type {Answer} from '../../utils/engine/solveFor';
import {formatMeasure} from '../../utils/units/format';
import {equivalents, resultLine} from '../../utils/units/resultText';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly result: ResultField;
  readonly answer: Answer;
  /** The inputs or the target have changed since. */
  readonly isStale: boolean;
}

export function SolveAnswer({
  bench: {session, outcome, units},
  result,
  answer: {variable, solution, restated},
  isStale,
}: Props) {
  const notation = useNotation();
  if (solution.status !== 'solved') {
    const reason = {
      noEffect: `“${variable.label}” does not change “${result.label}”. Pick another input.`,
      measured: `“${result.label}” rests on a measurement that holds only at this “${variable.label}”. Pick another input.`,
      outOfReach: `No value of “${variable.label}” within its limits reaches this target.`,
    }[solution.status];
    return (
      <Banner testID="solution">
        {outcome.status === 'invalid' ? `${outcome.trouble} first.` : reason}
      </Banner>
    );
  }

  const unit = units.unitOf(variable);
  const value = formatMeasure(solution.value, unit, notation, variable.usual);
  const reached = resultLine(result, solution.reached, units.unitOf(result), notation);
  const otherUnits = equivalents(variable, solution.value, unit, notation);
  const apply = (
    <Button
      kind="primary"
      label="Apply"
      testID="apply"
      disabled={isStale || session.live.inputs[variable.key] === solution.value}
      onPress={() =>
        session.edits.setUndoably(`${variable.label} set to ${value}`, now =>
          withInputs(now, {...restated?.sets, [variable.key]: solution.value}),
        )
      }
      style={{flexGrow: 0}}
    />
  );
  return (
    <>
      <Banner isStrong testID="solution" action={apply}>
        {`${variable.label}: ${value}${variable.whole ? `, which gives ${reached}` : ''}${otherUnits ? `\n${otherUnits}` : ''}`}
      </Banner>
      <Hint>{restated?.label}</Hint>
    </>
  );
}
