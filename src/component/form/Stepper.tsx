import {View} from 'react-native';
import type {FieldActions, FieldState, NumberField} from '../../types/field';
import {IconButton} from '../controls/Button';
import {ErrorText} from '../controls/ErrorText';
import {Hint, Row} from '../controls/layout';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {useNumberBox} from './useNumberBox';

interface Props {
  readonly state: FieldState;
  /** In base units. It is rounded to a handy amount of the unit shown. */
  readonly step: number;
  readonly actions: FieldActions;
}

const HANDY_STEPS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];

function NumberStepper({field, state, step, actions}: Props & {field: NumberField}) {
  const styles = useStyles();
  const {box, error, echo} = useNumberBox(field, state, actions);
  const {factor} = state.unit;
  const stride = factor * (HANDY_STEPS.find(handy => handy * factor >= step) ?? 1);
  const move = (way: number) => {
    const strides = Math.round((Number(state.value) || 0) / stride) + way;
    actions.choose(field.key, Math.min(field.max, Math.max(field.min, strides * stride)));
  };
  return (
    <View>
      <Row style={styles.line}>
        <Text style={styles.label}>{field.label}</Text>
        <View style={styles.control}>
          <IconButton
            icon="minus"
            tone="ink"
            label={`Less ${field.label}`}
            testID={`less-${field.key}`}
            onPress={() => move(-1)}
          />
          <View style={styles.box}>{box}</View>
          <IconButton
            icon="plus"
            tone="ink"
            label={`More ${field.label}`}
            testID={`more-${field.key}`}
            onPress={() => move(1)}
          />
        </View>
      </Row>
      <Hint>{echo}</Hint>
      <ErrorText testID={`error-${field.key}`}>{error}</ErrorText>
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
