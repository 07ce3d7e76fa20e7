import {StyleSheet} from 'react-native';
import type {FieldActions, ShownResult} from '../../types/form';
import {hasOtherUnits} from '../../utils/units/units';
import {Icon} from '../controls/Icon';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {SPACE} from '../theme/tokens';

interface Props extends Pick<ShownResult, 'result' | 'text'> {
  /** Without it, the figure takes no tap. */
  readonly onPickUnit?: FieldActions['pickUnit'];
  /** Sets it in the readout, at this size. */
  readonly fontSize?: number;
}

/** A result's number and unit. Tapping it offers the other units. */
export function Figure({result, text: {figure, suffix}, fontSize, onPickUnit}: Props) {
  const unitTone = fontSize ? 'onPanel' : 'muted';
  const words = (
    <Text
      variant={fontSize ? 'headline' : 'title'}
      tone={fontSize ? 'accent' : 'ink'}
      testID={`result-${result.key}`}
      style={[styles.words, !!fontSize && {fontSize}]}
    >
      {figure}
      {suffix === '°' ? suffix : <Text tone={unitTone}>{suffix}</Text>}
    </Text>
  );
  if (!onPickUnit || !hasOtherUnits(result.quantity)) return words;
  return (
    <Tap
      testID={`unit-${result.key}`}
      aria-label={`${result.label}: ${figure}${suffix}. Change unit`}
      onPress={() => onPickUnit(result)}
      style={styles.tap}
    >
      {words}
      <Icon name="down" size={14} tone={unitTone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tap: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexShrink: 1,
    gap: SPACE.tight,
  },
  words: {flexShrink: 1},
});
