import {StyleSheet} from 'react-native';
import type {FieldActions, FieldState} from '../../types/form';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {Row} from '../controls/layout';
import {SPACE} from '../theme/tokens';

interface Props extends Pick<FieldState, 'note' | 'fixes'> {
  /** The key of the field or result that it is about. */
  readonly about: string;
  readonly actions: Pick<FieldActions, 'dispatch'>;
}

/** A note, and the one-tap corrections that it or an error offers. One stands beside it. */
export function Advice({about, note, fixes = [], actions}: Props) {
  const isBeside = note !== undefined && fixes.length === 1;
  const buttons = fixes.map(({label, sets}, index) => (
    <Button
      key={label}
      label={label}
      testID={index === 0 ? `fix-${about}` : `fix-${about}-${index}`}
      onPress={() => actions.dispatch({type: 'correct', key: about, sets})}
      style={isBeside && styles.beside}
    />
  ));
  return (
    <>
      {note && (
        <Banner testID={`note-${about}`} action={isBeside && buttons}>
          {note}
        </Banner>
      )}
      {!isBeside && buttons.length > 0 && <Row>{buttons}</Row>}
    </>
  );
}

const styles = StyleSheet.create({
  beside: {flexGrow: 0, maxWidth: '45%', margin: SPACE.tight, paddingHorizontal: SPACE.small},
});
