import {View} from 'react-native';
import type {NumberField} from '../../types/field';
import type {FieldActions, FieldState} from '../../types/form';
import {stepped} from '../../utils/units/steps';
import {IconButton} from '../controls/Button';
import {Row} from '../controls/layout';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {Under} from './Under';
import {UnitTag} from './UnitTag';
import {useBoxes} from './useBoxes';

interface Props {
  readonly state: FieldState;
  /** In base units. It is rounded to a handy amount of the unit shown. */
  readonly step: number;
  readonly actions: FieldActions;
}

function NumberStepper({field, state, step, actions}: Props & {field: NumberField}) {
  const styles = useStyles();
  const {rowRef, cells} = useBoxes([state], actions);
  const box = cells[0]?.draw(<UnitTag field={field} unit={state.unit} onPick={actions.pickUnit} />);
  const move = (way: 1 | -1) => {
    const next = stepped(Number(state.value) || 0, way, step, state.unit);
    const value = Math.min(field.max, Math.max(field.min, next));
    actions.dispatch({type: 'choose', key: field.key, value});
  };
  return (
    <View ref={rowRef} collapsable={false}>
      <Row style={styles.line}>
        <Text style={styles.label}>{field.label}</Text>
        <View style={styles.control}>
          <IconButton
            icon="minus"
            tone="ink"
            repeats
            label={`Less ${field.label}`}
            testID={`less-${field.key}`}
            onPress={() => move(-1)}
          />
          <View style={styles.box}>{box}</View>
          <IconButton
            icon="plus"
            tone="ink"
            repeats
            label={`More ${field.label}`}
            testID={`more-${field.key}`}
            onPress={() => move(1)}
          />
        </View>
      </Row>
      <Under cells={cells} actions={actions} />
    </View>
  );
}

/** A number that is typed, or nudged a step at a time. */
export const Stepper = (props: Props) =>
  props.state.field.kind === 'number' ? (
    <NumberStepper {...props} field={props.state.field} />
  ) : null;

const useStyles = themed(({layoutScale}) => ({
  line: {gap: 0},
  label: {flexGrow: 100, flexShrink: 1, flexBasis: 90 * layoutScale},
  control: {flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 220 * layoutScale},
  box: {flex: 1},
}));
