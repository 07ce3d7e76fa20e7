import type {Measured} from '../../types/field';
import {IconButton} from './Button';
import type {Tone} from './Text';

interface Props {
  readonly about: Measured;
  readonly onHelp?: (topic: string) => void;
  readonly tone?: Tone;
}

export function HelpButton({about: {key, topic = key, label}, onHelp, tone}: Props) {
  if (!onHelp) return null;
  return (
    <IconButton
      icon="help"
      label={`Help: ${label}`}
      testID={`help-${key}`}
      tone={tone}
      onPress={() => onHelp(topic)}
    />
  );
}
