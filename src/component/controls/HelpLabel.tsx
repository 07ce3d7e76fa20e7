import {StyleSheet} from 'react-native';
import {SPACE} from '../theme/tokens';
import {Icon} from './Icon';
import type {TapProps} from './Tap';
import {steady, Tap} from './Tap';
import type {Tone} from './Text';
import {Text} from './Text';

interface Props extends TapProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly lines?: number;
}

/** A small label that is its own "?", where there is no room for both. */
export const HelpLabel = steady(function HelpLabel({label, tone, lines, ...props}: Props) {
  return (
    <Tap aria-label={`Help: ${label}`} {...props} style={[styles.label, props.style]}>
      <Text variant="small" tone={tone} numberOfLines={lines} style={styles.words}>
        {label}
      </Text>
      <Icon name="help" size={16} tone={tone} />
    </Tap>
  );
});

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.tight,
  },
  words: {flexShrink: 1},
});
