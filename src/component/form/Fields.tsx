import {StyleSheet, View} from 'react-native';
import type {FieldState} from '../../types/form';
import {useTheme} from '../theme';
import {SPACE} from '../theme/tokens';
import {FieldRow} from './FieldRow';
import {pointOf, PointTable} from './PointTable';
import type {RowProps} from './steadyRow';

/** A row keeps its place, and so its focus, while another way of measuring it is typed. */
const nameOf = ({either, field}: FieldState) => either?.label ?? field.key;

/** The points all go in one table, where the first of them is. Large text leaves no room for one. */
export function Fields({states, actions}: RowProps) {
  const points = useTheme().layoutScale > 1 ? [] : states.filter(pointOf);
  return (
    states.length > 0 && (
      <View style={styles.fields}>
        {states.map(state =>
          points.includes(state) ? (
            state === points[0] && <PointTable key="points" states={points} actions={actions} />
          ) : (
            <FieldRow key={nameOf(state)} states={[state]} actions={actions} />
          ),
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({fields: {gap: SPACE.small}});
