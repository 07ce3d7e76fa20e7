import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {FormActions} from '../../types/edits';
import type {FieldActions, FieldState, NumberField} from '../../types/field';
import type {RowSet} from '../../types/rows';
import {withRowRemoved} from '../../utils/engine/rowEdits';
import {IconButton} from '../controls/Button';
import {ErrorText} from '../controls/ErrorText';
import {Hint, Row, Spread} from '../controls/layout';
import {Segments} from '../controls/Segments';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {SPACE} from '../theme/tokens';
import {Advice} from './Advice';
import {FieldRow} from './FieldRow';
import {useNumberBox} from './useNumberBox';

interface CellProps {
  readonly field: NumberField;
  readonly state: FieldState;
  readonly caption: string | undefined;
  readonly actions: FieldActions;
}

/** A box over its name, whose place an error or an echo takes so that the rows below stay put. */
function Cell({field, state, caption, actions}: CellProps) {
  const styles = useStyles();
  const {box, error, echo} = useNumberBox(field, state, actions);
  return (
    <View style={styles.cell}>
      {box}
      <ErrorText isSmall testID={`error-${field.key}`}>
        {error}
      </ErrorText>
      {!error && <Hint testID={echo ? `echo-${field.key}` : undefined}>{echo || caption}</Hint>}
    </View>
  );
}

interface Props {
  readonly set: RowSet;
  readonly index: number;
  readonly cells: readonly FieldState[];
  readonly isOnly: boolean;
  readonly actions: FormActions;
}

/** Its choices on one line and its boxes on the next. A box that a choice reveals has a full row. */
export const RowItem = memo(
  function RowItem({set, index, cells, isOnly, actions}: Props) {
    const styles = useStyles();
    const name = `${set.noun} ${index + 1}`;
    const always = cells.filter(({field}) => !field.shown);
    const remove = (
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        testID={`remove-row-${index}`}
        disabled={isOnly}
        onPress={() =>
          actions.editUndoably(`${name} removed`, now => withRowRemoved(set, now, index))
        }
      />
    );
    return (
      <View style={styles.item}>
        <Spread end={remove}>
          <View style={styles.choices}>
            <Text variant="strong" aria-label={name} style={styles.number}>
              {index + 1}
            </Text>
            {always.map(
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
          </View>
        </Spread>
        <Row style={styles.cells}>
          {cells.map(
            (state, column) =>
              !state.field.shown &&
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
        {always.map(({field: {key, kind}, error, note, fixes}) =>
          kind === 'choice' ? (
            <ErrorText key={key} isSmall testID={`error-${key}`}>
              {error}
            </ErrorText>
          ) : (
            <Advice key={key} about={key} note={note} fixes={fixes} onFix={actions.fix} />
          ),
        )}
        {cells.map(
          state =>
            state.field.shown && <FieldRow key={state.field.key} state={state} actions={actions} />,
        )}
      </View>
    );
  },
  ({cells: before, ...a}, {cells: after, ...b}) =>
    shallowEqual(a, b) &&
    before.length === after.length &&
    before.every((cell, column) => shallowEqual(cell, after[column])),
);

const useStyles = themed(({colors, layoutScale}) => ({
  item: {
    gap: SPACE.tight,
    paddingVertical: SPACE.tight,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  choices: {flexDirection: 'row', alignItems: 'center'},
  number: {minWidth: 24 * layoutScale},
  cells: {alignItems: 'flex-start'},
  cell: {flexGrow: 1, flexShrink: 1, flexBasis: 140 * layoutScale, gap: 2},
}));
