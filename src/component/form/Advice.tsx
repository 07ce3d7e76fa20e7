import {StyleSheet} from 'react-native';
import type {FieldActions, FieldState} from '../../types/field';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {Row} from '../controls/layout';
import {SPACE} from '../theme/tokens';

interface Props extends Pick<FieldState, 'note' | 'fixes'> {
  /** The key of the field or result that it is about. */
  readonly about: string;
  readonly onFix: FieldActions['fix'];
}

/** A note, and the one-tap corrections that it or an error offers. */
export function Advice({about, note, fixes = [], onFix}: Props) {
  const buttons = fixes.map(({label, sets}, index) => (
    <Button
      key={label}
      label={label}
      testID={index === 0 ? `fix-${about}` : `fix-${about}-${index}`}
      onPress={() => onFix(sets)}
      style={note !== undefined && styles.beside}
    />
  ));
  if (!note) return buttons.length > 0 && <Row>{buttons}</Row>;
  return (
    <Banner testID={`note-${about}`} action={buttons}>
      {note}
    </Banner>
  );
}

const styles = StyleSheet.create({
  beside: {flexGrow: 0, maxWidth: '45%', margin: SPACE.tight, paddingHorizontal: SPACE.small},
});
