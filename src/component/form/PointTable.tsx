import {StyleSheet, View} from 'react-native';
import type {FieldState} from '../../types/form';
import {HelpLabel} from '../controls/HelpLabel';
import {Row} from '../controls/layout';
import {Text} from '../controls/Text';
import {SPACE} from '../theme/tokens';
import type {RowProps} from './steadyRow';
import {steadyRow} from './steadyRow';
import {Under} from './Under';
import {UnitTag} from './UnitTag';
import {useBoxes} from './useBoxes';

export const pointOf = ({field}: FieldState) => (field.kind === 'number' ? field.point : undefined);

interface PointProps extends RowProps {
  readonly name: string;
  readonly columns: readonly string[];
}

const PointRow = steadyRow(function PointRow({name, columns, states, actions}: PointProps) {
  const {rowRef, cells} = useBoxes(states, actions);
  const fields = states.map(({field}) => field);
  return (
    <View ref={rowRef} collapsable={false} style={styles.point}>
      <Row style={styles.line}>
        <HelpLabel
          label={name}
          testID={`help-${fields[0]?.key}`}
          onPress={() => actions.help?.(fields, name)}
          style={styles.name}
        />
        <View style={styles.cells}>
          {columns.map(column => (
            <View key={column} style={styles.cell}>
              {cells.find(({state}) => pointOf(state)?.column === column)?.draw()}
            </View>
          ))}
        </View>
      </Row>
      <Under cells={cells} actions={actions} />
    </View>
  );
});

/** Each point's coordinates share a row, under column headings and one unit. */
export function PointTable({states, actions}: RowProps) {
  const distinct = (part: 'row' | 'column') => [
    ...new Set(states.flatMap(state => pointOf(state)?.[part] ?? [])),
  ];
  const columns = distinct('column');
  const [first] = states;
  return (
    <View style={styles.table}>
      <Row style={styles.line}>
        <View style={[styles.name, styles.corner]}>
          {first?.field.kind === 'number' && (
            <UnitTag
              field={{...first.field, label: 'Points'}}
              unit={first.unit}
              onPick={actions.pickUnit}
            />
          )}
        </View>
        <View style={styles.cells}>
          {columns.map(column => (
            <Text key={column} variant="small" tone="muted" style={[styles.cell, styles.heading]}>
              {column}
            </Text>
          ))}
        </View>
      </Row>
      {distinct('row').map(name => (
        <PointRow
          key={name}
          {...{name, columns, actions}}
          states={states.filter(state => pointOf(state)?.row === name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: SPACE.tight},
  point: {gap: 2},
  line: {columnGap: SPACE.tight, rowGap: 0},
  name: {flexGrow: 1, flexBasis: 96},
  corner: {alignItems: 'flex-start'},
  cells: {
    flexDirection: 'row',
    flexGrow: 3,
    flexShrink: 1,
    flexBasis: 220,
    gap: SPACE.tight,
  },
  cell: {flex: 1},
  heading: {textAlign: 'center', alignSelf: 'flex-end'},
});
