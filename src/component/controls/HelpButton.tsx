import type {Measured} from '../../types/field';
import type {FieldActions} from '../../types/form';
import {IconButton} from './Button';
import type {Tone} from './Text';

interface Props {
  readonly about: Measured;
  readonly onHelp?: FieldActions['help'];
  readonly tone?: Tone;
}

export function HelpButton({about, onHelp, tone}: Props) {
  if (!onHelp) return null;
  return (
    <IconButton
      icon="help"
      label={`Help: ${about.label}`}
      testID={`help-${about.key}`}
      tone={tone}
      onPress={() => onHelp([about])}
    />
  );
}
