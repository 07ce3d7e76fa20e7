import {StyleSheet} from 'react-native';
import type {ResultField} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {ResultText} from '../../utils/units/resultText';
import {hasOtherUnits} from '../../utils/units/units';
import {Icon} from '../controls/Icon';
import {Tap} from '../controls/Tap';
import {headlineSizeAt, Text} from '../controls/Text';
import {useTheme} from '../theme';
import {SPACE} from '../theme/tokens';

/** A longer headline is set smaller, so that the readout keeps its height. */
const HEADLINE_DIGITS = 8;

interface Props {
  readonly result: ResultField;
  readonly text: ResultText;
  readonly isHeadline?: boolean;
  readonly onPickUnit: (item: Measured) => void;
}

/** A result's number and unit. Tapping it offers the other units. */
export function Figure({result, text: {figure, suffix}, isHeadline, onPickUnit}: Props) {
  const tone = isHeadline ? 'accent' : 'ink';
  const headlineSize = headlineSizeAt(useTheme().fontScale);
  const fit = Math.min(1, (suffix ? HEADLINE_DIGITS : Infinity) / figure.length);
  const words = (
    <Text
      variant={isHeadline ? 'headline' : 'title'}
      tone={tone}
      testID={`result-${result.key}`}
      style={[
        styles.words,
        isHeadline && {fontSize: headlineSize * fit, lineHeight: 1.2 * headlineSize},
      ]}
    >
      {figure}
      {suffix === '°' ? (
        suffix
      ) : (
        <Text variant={isHeadline ? 'title' : 'body'} tone={isHeadline ? 'onPanel' : 'muted'}>
          {suffix}
        </Text>
      )}
    </Text>
  );
  if (!hasOtherUnits(result.quantity)) return words;
  return (
    <Tap
      testID={`unit-${result.key}`}
      aria-label={`${result.label}: ${figure}${suffix}. Change unit`}
      onPress={() => onPickUnit(result)}
      style={styles.tap}
    >
      {words}
      <Icon name="down" size={14} tone={isHeadline ? 'onPanel' : 'muted'} />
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
