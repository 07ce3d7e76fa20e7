import {View} from 'react-native';
import type {Section} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import type {FieldActions, FieldState} from '../../types/form';
import type {RowSet} from '../../types/rows';
import {cellsAt, shownRows} from '../../utils/engine/rows';
import {Button} from '../controls/Button';
import {HelpButton} from '../controls/HelpButton';
import {HelpLabel} from '../controls/HelpLabel';
import {Hint, Row} from '../controls/layout';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {RowItem} from './RowItem';
import type {RowProps} from './steadyRow';
import {steadyRow} from './steadyRow';
import {UnitTag} from './UnitTag';

type List = NonNullable<Section['list']>;

/** Each column's name, help and unit, over the boxes of the first row, which are `states`. */
const Header = steadyRow(function Header({set, states, actions}: RowProps & {set: RowSet}) {
  const styles = useStyles();
  const named = ({field}: FieldState) => {
    const label =
      set.columnLabels[set.rows[0]?.findIndex(it => it.topic === field.topic) ?? 0] ?? '';
    return {label, about: {...field, label: `${set.noun} ${label.toLowerCase()}`}};
  };
  const role = states.find(({field}) => field.kind === 'choice');
  return (
    <View style={styles.header}>
      {role && <HelpButton about={named(role).about} onHelp={actions.help} />}
      {states.map(state => {
        const {field, unit} = state;
        const {label, about} = named(state);
        return (
          field.kind === 'number' &&
          !field.shown && (
            <View key={field.topic} style={styles.column}>
              <HelpLabel
                label={label}
                testID={`help-${field.key}`}
                onPress={() => actions.help?.([about])}
              />
              <UnitTag field={{...field, label}} unit={unit} onPick={actions.pickUnit} />
            </View>
          )
        );
      })}
    </View>
  );
});

interface MarkProps {
  readonly set: RowSet;
  readonly mark: NonNullable<List['mark']>;
  readonly values: Inputs;
  readonly actions: FieldActions;
}

/** A switch for each row of another list that can take this one's mark. */
function Marks({set, mark, values, actions}: MarkProps) {
  const styles = useStyles();
  const rows = shownRows(set, values).map((_, index) => cellsAt(set, values, index));
  return (
    <View>
      <Hint>{mark.label}</Hint>
      <Row>
        {rows.map((row, index) => {
          const isOn = row[set.roleColumn] === mark.on;
          const value = isOn ? mark.off : mark.on;
          const role = set.rows[index]?.[set.columns.indexOf(set.roleColumn)];
          return (
            (isOn || mark.may(row, rows)) && (
              <Tap
                key={index}
                role="checkbox"
                aria-checked={isOn}
                aria-label={`${mark.label}: ${set.noun} ${index + 1}`}
                testID={`option-${role?.key}-${mark.on}`}
                onPress={() => actions.dispatch({type: 'markRow', index, value})}
                style={[styles.mark, isOn && styles.marked]}
              >
                <Text tone={isOn ? 'onAccent' : 'ink'}>{`${set.noun} ${index + 1}`}</Text>
              </Tap>
            )
          );
        })}
      </Row>
    </View>
  );
}

interface Props extends RowProps {
  readonly set: RowSet;
  readonly section: string;
  readonly list: List;
  readonly values: Inputs;
}

/** A repeated group of fields, such as the leaves of a pack. */
export function RowList({set, section, list, values, states, actions}: Props) {
  const styles = useStyles();
  const {indexes, menu, refill, mark} = list;
  const count = shownRows(set, values).length;
  const byKey = new Map(states.map(state => [state.field.key, state]));
  const rowAt = (index: number) => set.rows[index]?.flatMap(({key}) => byKey.get(key) ?? []) ?? [];
  const [first] = indexes;
  return (
    <View style={styles.list}>
      {first !== undefined && <Header set={set} states={rowAt(first)} actions={actions} />}
      {indexes.map(index => (
        <RowItem
          key={index}
          {...{index, menu, actions}}
          name={`${set.noun} ${index + 1}`}
          states={rowAt(index)}
          isOnly={count === 1}
        />
      ))}
      <Row style={styles.buttons}>
        <Button
          label={list.addLabel}
          testID="add-row"
          disabled={count === set.rows.length}
          onPress={() => actions.dispatch({type: 'addRow', section})}
        />
        {refill && (
          <Button
            label={refill.label}
            testID="refill-rows"
            disabled={indexes.length === 1}
            onPress={() => actions.dispatch({type: 'refillRows'})}
          />
        )}
      </Row>
      {mark && <Marks {...{set, mark, values, actions}} />}
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  list: {gap: SPACE.tight},
  header: {
    flexDirection: 'row',
    gap: SPACE.tight,
    marginVertical: -SPACE.tight,
  },
  column: {flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
  buttons: {marginVertical: SPACE.tight},
  mark: {
    minWidth: 1.6 * TOUCH_SIZE,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  marked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
