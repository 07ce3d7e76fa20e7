import {View} from 'react-native';
import type {InputValue, Option} from '../../types/field';
import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import {Tap} from './Tap';
import {Text} from './Text';

interface Props<Value extends InputValue> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: InputValue | undefined;
  readonly onChoose: (value: Value) => void;
  /** Each option's test id is this, a dash and its value. */
  readonly testID: string;
}

/** One choice among a few, all in view. */
export function Segments<Value extends InputValue>({
  label,
  options,
  value,
  onChoose,
  testID,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} collapsable={false} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            accessibilityHint={label}
            testID={`${testID}-${option.value}`}
            onPress={() => onChoose(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text tone={isChosen ? 'onAccent' : 'ink'} style={styles.label}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    padding: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.border,
  },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS - 1,
    backgroundColor: colors.surface,
  },
  chosen: {backgroundColor: colors.accent},
  label: {textAlign: 'center'},
}));
