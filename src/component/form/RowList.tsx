import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {FormActions} from '../../types/edits';
import type {FieldActions, FieldState, NumberField} from '../../types/field';
import type {RowSet} from '../../types/rows';
import {withRowAdded, withRowRemoved} from '../../utils/engine/rows';
import {Button, IconButton} from '../controls/Button';
import {ErrorText} from '../controls/ErrorText';
import {HelpButton} from '../controls/HelpButton';
import {Hint, Row, Spread, Stack} from '../controls/layout';
import {Segments} from '../controls/Segments';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {SPACE} from '../theme/tokens';
import {useNumberBox} from './useNumberBox';

function Cell({
  field,
  state,
  caption,
  actions,
}: {
  field: NumberField;
  state: FieldState;
  caption?: string;
  actions: FieldActions;
}) {
  const styles = useStyles();
  const {box, error, echo} = useNumberBox(field, state, actions);
  return (
    <View style={styles.cell}>
      <Hint>{caption}</Hint>
      {box}
      {echo ? <Text testID={`echo-${field.key}`}>{echo}</Text> : null}
      <ErrorText testID={`error-${field.key}`}>{error && `${field.label}: ${error}`}</ErrorText>
    </View>
  );
}

interface ItemProps {
  readonly set: RowSet;
  readonly index: number;
  readonly cells: readonly FieldState[];
  readonly isOnly: boolean;
  readonly actions: FormActions;
}

const RowItem = memo(
  function RowItem({set, index, cells, isOnly, actions}: ItemProps) {
    const styles = useStyles();
    const name = `${set.noun} ${index + 1}`;
    const remove = (
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        testID={`remove-row-${index}`}
        disabled={isOnly}
        onPress={() =>
          actions.editUndoably(`${name} removed`, now => ({
            after: {
              ...now,
              inputs: withRowRemoved(set, now.inputs, {...now.examples, ...now.inputs}, index),
            },
            undo: () => now,
          }))
        }
      />
    );
    return (
      <View style={styles.item}>
        <Spread end={remove}>
          <Row>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            {cells.map(
              ({field, value}) =>
                field.kind === 'choice' && (
                  <Segments
                    key={field.key}
                    label={field.label}
                    options={field.options}
                    value={value}
                    testID={`option-${field.key}`}
                    onChoose={chosen => actions.choose(field.key, chosen)}
                  />
                ),
            )}
          </Row>
        </Spread>
        <Row style={styles.cells}>
          {cells.map(
            (state, column) =>
              state.field.kind === 'number' && (
                <Cell
                  key={state.field.key}
                  field={state.field}
                  state={state}
                  caption={set.columnLabels[column]}
                  actions={actions}
                />
              ),
          )}
        </Row>
        {cells.map(
          ({field, error}) =>
            field.kind === 'choice' && (
              <ErrorText key={field.key} testID={`error-${field.key}`}>
                {error}
              </ErrorText>
            ),
        )}
      </View>
    );
  },
  ({cells: before, ...a}, {cells: after, ...b}) =>
    shallowEqual(a, b) && before.every((cell, column) => shallowEqual(cell, after[column])),
);

const ColumnHelp = memo(function ColumnHelp({
  set,
  onHelp,
}: {
  set: RowSet;
  onHelp: FieldActions['help'];
}) {
  return (
    <View>
      <Hint>{set.hint}</Hint>
      <Row>
        {set.rows[0]?.map((field, column) => {
          const label = set.columnLabels[column] ?? field.label;
          return (
            <Row key={field.key} style={{gap: 0}}>
              <Text>{label}</Text>
              <HelpButton about={{...field, label}} onHelp={onHelp} />
            </Row>
          );
        })}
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
  return (
    <Stack>
      <ColumnHelp set={set} onHelp={actions.help} />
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
      <Button
        label={`Add a ${set.noun.toLowerCase()}`}
        testID="add-row"
        disabled={rows.length === set.rows.length}
        onPress={() =>
          actions.edit(now => ({
            ...now,
            inputs: withRowAdded(set, now.inputs, {...now.examples, ...now.inputs}),
          }))
        }
      />
    </Stack>
  );
}

const useStyles = themed(({colors, layoutScale}) => ({
  item: {gap: SPACE.tight, paddingTop: SPACE.medium, borderTopWidth: 1, borderColor: colors.rule},
  name: {minWidth: 64 * layoutScale},
  cells: {alignItems: 'flex-start'},
  cell: {flexGrow: 1, flexShrink: 1, flexBasis: 140 * layoutScale, gap: 2},
}));
