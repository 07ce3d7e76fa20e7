import {memo, useCallback, useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {Banner} from '../../component/controls/Banner';
import {Sketch} from '../../component/drawing/Sketch';
import {themed} from '../../component/theme';
import type {Outcome} from '../../types/calculator';
import type {BoxState} from '../../types/form';
import type {Answer} from '../../utils/form/answer';
import {valueText} from '../../utils/form/valueText';
import {formatMessage} from '../../utils/units/messages';
import {resultLine} from '../../utils/units/resultText';
import {UNITS} from '../../utils/units/units';
import type {Workbench} from './useWorkbench';

const HEIGHT = 160;
const LEAST_HEIGHT = 90;
/** A heading, a box and the line under it. */
const FORM_ROOM = 100;

interface Props extends Pick<Workbench, 'answer' | 'reader' | 'focused' | 'goTo'> {
  /** The height that it shares with the form. It shrinks, and then goes, to leave room for a box. */
  readonly room: number;
}

/** While another way of measuring has focus, the same part is drawn as measured that way. */
function measuredAs(answer: Answer, box: BoxState | undefined): Outcome | undefined {
  const {calculator, inputs, vehicleType} = answer.sheet;
  const [[by = '', way = ''] = []] = Object.entries(box?.way ?? {});
  if (!box?.way || way === answer.values[by] || answer.values[box.field.key] === '') return answer;
  const value = answer.ways(by)[way];
  if (value === undefined) return undefined;
  return calculator.outcome({...inputs, ...box.way, [box.field.key]: value}, vehicleType);
}

/** The part as it is typed, and over it the reason why it cannot be assembled. */
export const Drawing = memo(function Drawing({reader, focused, goTo, room, ...props}: Props) {
  const styles = useStyles();
  // The readout is drawn first.
  const answer = useDeferredValue(props.answer);
  const measured = useMemo(() => measuredAs(answer, focused), [answer, focused]);
  const outcome = measured ?? answer;
  const focusedKey = measured && focused?.field.key;
  const diagram = useMemo(() => outcome.draw(), [outcome]);
  const describe = useCallback(
    (key: string) => {
      const field = outcome.fields.find(other => other.key === key);
      if (field) {
        const value = outcome.values[key];
        const text = typeof value === 'number' ? valueText(field, value, reader) : '';
        return {label: field.label, text, isExample: answer.sheet.origins[key] === 'example'};
      }
      const result = outcome.listed.find(other => other.key === key);
      const value = outcome.results[key];
      if (!result || value === undefined) return undefined;
      const text = resultLine(result, value, reader.unitOf(result), reader.notation);
      return {label: result.label, text};
    },
    [outcome, answer, reader],
  );

  const height = Math.min(HEIGHT, room - FORM_ROOM);
  const hasRoom = height >= LEAST_HEIGHT;
  return (
    <View style={hasRoom && styles.edge}>
      {hasRoom && <Sketch {...{diagram, focusedKey, describe, height}} onPick={goTo} />}
      {answer.why && (
        <View style={hasRoom && styles.over}>
          <Banner testID="why">{formatMessage(answer.why, UNITS.none, reader)}</Banner>
        </View>
      )}
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  edge: {borderBottomWidth: 1, borderColor: colors.rule},
  over: {position: 'absolute', left: 0, right: 0, bottom: 0},
}));
