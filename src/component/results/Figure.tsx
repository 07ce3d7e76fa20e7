import type {TextStyle} from 'react-native';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {ResultField} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {ResultText} from '../../utils/units/resultText';
import {hasOtherUnits} from '../../utils/units/units';
import {Icon} from '../controls/Icon';
import {Tap} from '../controls/Tap';
import {headlineSizeAt, Text} from '../controls/Text';
import {useTheme} from '../theme';
import {SPACE} from '../theme/tokens';

interface Props {
  readonly result: ResultField;
  readonly text: ResultText;
  readonly onPickUnit: (item: Measured) => void;
}

/** A result's number and unit. Tapping it offers the other units. */
export function Figure(props: Props & {readonly headline?: TextStyle}) {
  const {
    result,
    text: {figure, suffix},
    headline,
    onPickUnit,
  } = props;
  const words = (
    <Text
      variant={headline ? 'headline' : 'title'}
      tone={headline ? 'accent' : 'ink'}
      testID={`result-${result.key}`}
      style={[styles.words, headline]}
    >
      {figure}
      {suffix === '°' ? (
        suffix
      ) : (
        <Text variant={headline ? 'title' : 'body'} tone={headline ? 'onPanel' : 'muted'}>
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
      <Icon name="down" size={14} tone={headline ? 'onPanel' : 'muted'} />
    </Tap>
  );
}

/** What the margins, the unit and the readout's two buttons take of the width. */
const OTHER_WIDTH = 235;
const DIGIT_EMS = 0.53;
const LEAST_SCALE = 0.3;

/** At the usual text size a long number is set smaller rather than wrapped, so nothing under it moves. */
export function HeadlineFigure(props: Props) {
  const {figure, suffix} = props.text;
  const {fontScale, layoutScale} = useTheme();
  const room = useWindowDimensions().width - OTHER_WIDTH;
  const size = headlineSizeAt(fontScale);
  const needed = suffix && layoutScale === 1 ? figure.length * DIGIT_EMS * size : 0;
  const scale = needed > room ? Math.max(LEAST_SCALE, room / needed) : 1;
  return <Figure {...props} headline={{fontSize: scale * size}} />;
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
