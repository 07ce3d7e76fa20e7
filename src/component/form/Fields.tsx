import {StyleSheet, View} from 'react-native';
import type {FieldActions, FieldState} from '../../types/field';
import {SPACE} from '../theme/tokens';
import {FieldRow} from './FieldRow';

export const keysOf = (states: readonly FieldState[]) => states.map(({field}) => field.key);

export const Fields = ({states, actions}: {states: readonly FieldState[]; actions: FieldActions}) =>
  states.length > 0 && (
    <View style={styles.fields}>
      {states.map(state => (
        <FieldRow key={state.field.key} state={state} actions={actions} />
      ))}
    </View>
  );

const styles = StyleSheet.create({fields: {gap: SPACE.small}});
