import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {Banner} from '../../component/controls/Banner';
import {Sketch} from '../../component/drawing/Sketch';
import {themed, useNotation} from '../../component/theme';
import {originOf} from '../../utils/engine/entries';
import {formatMessage} from '../../utils/engine/messages';
import {valueText} from '../../utils/share/report';
import {resultLine} from '../../utils/units/resultText';
import {UNITS} from '../../utils/units/units';
import type {Workbench} from './useWorkbench';

const HEIGHT = 160;
const LEAST_HEIGHT = 90;
/** A heading, a box and the line under it. */
const FORM_ROOM = 100;

interface Props {
  readonly bench: Workbench;
  /** The height that it shares with the form. It shrinks, and then goes, to leave room for a box. */
  readonly room: number;
  readonly focusedKey: string | undefined;
  readonly onPick: (key: string) => void;
}

/** The part as it is typed, and over it the reason why it cannot be assembled. */
export function Drawing({bench: {session, outcome, units}, room, focusedKey, onPick}: Props) {
  const styles = useStyles();
  const notation = useNotation();
  const {unitOf} = units;
  const {settled} = session;
  const diagram = useMemo(() => outcome.draw(), [outcome]);
  const describe = useCallback(
    (key: string) => {
      const field = outcome.fields.find(other => other.key === key);
      if (field) {
        const text = valueText(field, outcome.values[key], {unitOf, notation});
        return {
          label: field.label,
          text,
          isExample: originOf(field, outcome, settled) === 'example',
        };
      }
      const result = outcome.listed.find(other => other.key === key);
      const value = outcome.results[key];
      if (!result || value === undefined) return undefined;
      return {label: result.label, text: resultLine(result, value, unitOf(result), notation)};
    },
    [outcome, settled, unitOf, notation],
  );

  const height = Math.min(HEIGHT, room - FORM_ROOM);
  const hasRoom = height >= LEAST_HEIGHT;
  return (
    <View style={hasRoom && styles.edge}>
      {hasRoom && <Sketch {...{diagram, focusedKey, describe, onPick, height}} />}
      {outcome.why && (
        <View style={hasRoom && styles.over}>
          <Banner testID="why">{formatMessage(outcome.why, UNITS.none, {unitOf, notation})}</Banner>
        </View>
      )}
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  edge: {borderBottomWidth: 1, borderColor: colors.rule},
  over: {position: 'absolute', left: 0, right: 0, bottom: 0},
}));
