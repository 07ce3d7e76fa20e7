import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FormActions} from '../../types/edits';
import type {FieldActions, FieldState} from '../../types/field';
import type {RowSet} from '../../types/rows';
import {withRowAdded, withRowsRefilled} from '../../utils/engine/rowEdits';
import {Button} from '../controls/Button';
import {HelpButton} from '../controls/HelpButton';
import {Hint, Row, Spread} from '../controls/layout';
import {Text} from '../controls/Text';
import {SPACE} from '../theme/tokens';
import {RowItem} from './RowItem';

/** Explains the choices, and names the boxes that every row has. */
const Header = memo(function Header({set, onHelp}: {set: RowSet; onHelp: FieldActions['help']}) {
  const columns = (set.rows[0] ?? [])
    .map((field, column) => ({...field, label: set.columnLabels[column] ?? field.label}))
    .filter(({shown}) => !shown);
  const help = (column: (typeof columns)[number]) => (
    <HelpButton key={column.key} about={column} onHelp={onHelp} />
  );
  return (
    <View>
      <Spread end={columns.filter(({kind}) => kind === 'choice').map(help)}>
        <Hint>{set.hint}</Hint>
      </Spread>
      <Row>
        {columns
          .filter(({kind}) => kind === 'number')
          .map(column => (
            <Row key={column.key} style={styles.column}>
              <Text>{column.label}</Text>
              {help(column)}
            </Row>
          ))}
      </Row>
    </View>
  );
});

interface Props {
  readonly set: RowSet;
  readonly rows: readonly (readonly FieldState[])[];
  readonly actions: FormActions;
}

/** A repeated group of fields, such as the leaves of a pack. Typing redraws only its own row. */
export function RowList({set, rows, actions}: Props) {
  const {label, done} = set.refill;
  return (
    <View style={styles.list}>
      <Header set={set} onHelp={actions.help} />
      {rows.map((cells, index) => (
        <RowItem
          key={index}
          set={set}
          index={index}
          cells={cells}
          isOnly={rows.length === 1}
          actions={actions}
        />
      ))}
      <Row>
        <Button
          label={`Add a ${set.noun.toLowerCase()}`}
          testID="add-row"
          disabled={rows.length === set.rows.length}
          onPress={() => actions.edit(now => withRowAdded(set, now))}
        />
        <Button
          label={label}
          testID="refill-rows"
          disabled={rows.length === 1}
          onPress={() => actions.editUndoably(done, now => withRowsRefilled(set, now))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginBottom: SPACE.medium},
  column: {flexGrow: 1, flexBasis: 140, gap: 0},
});
