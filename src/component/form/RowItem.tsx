import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Option} from '../../types/field';
import {IconButton} from '../controls/Button';
import {Dialog, OptionList} from '../controls/Dialog';
import {ErrorText} from '../controls/ErrorText';
import {Icon} from '../controls/Icon';
import {Hint} from '../controls/layout';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {SPACE, TOUCH_SIZE} from '../theme/tokens';
import {FieldRow} from './FieldRow';
import type {RowProps} from './steadyRow';
import {steadyRow} from './steadyRow';
import {Under} from './Under';
import {useBoxes} from './useBoxes';

interface Props extends RowProps {
  readonly name: string;
  readonly index: number;
  readonly menu?: readonly Option[];
  readonly isOnly: boolean;
}

/** Its number, which opens its menu, and its boxes. A box that its role reveals has a full row. */
export const RowItem = steadyRow(function RowItem(props: Props) {
  const {name, index, menu, isOnly, states, actions} = props;
  const [isOpen, setOpen] = useState(false);
  const {rowRef, cells} = useBoxes(
    states.filter(({field}) => !field.shown),
    actions,
  );
  const role = states.find(({field}) => field.kind === 'choice');
  const options = role?.field.kind === 'choice' ? role.field.options : [];
  const roleName = options.find(({value}) => value === role?.value)?.label;
  const number = <Text variant="strong">{index + 1}</Text>;
  return (
    <View ref={rowRef} collapsable={false} style={styles.item}>
      <View style={styles.line}>
        {menu ? (
          <Tap
            aria-label={`${name}: ${roleName}. Change its role`}
            testID={`row-menu-${index}`}
            onPress={() => setOpen(true)}
            style={styles.number}
          >
            {number}
            <Icon name="down" size={14} />
          </Tap>
        ) : (
          <View style={styles.number}>{number}</View>
        )}
        {cells.map(({box, draw}) => (
          <View key={box.name} style={styles.cell}>
            {draw()}
          </View>
        ))}
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          testID={`remove-row-${index}`}
          disabled={isOnly}
          onPress={() => actions.dispatch({type: 'removeRow', index})}
        />
      </View>
      {menu && role?.value !== role?.field.default && (
        <View style={styles.role}>
          <Hint testID={`role-${index}`}>{roleName}</Hint>
        </View>
      )}
      <Under cells={cells} actions={actions} />
      <ErrorText isSmall testID={`error-${role?.field.key}`}>
        {role?.error}
      </ErrorText>
      {states.map(
        state =>
          state.field.shown && (
            <FieldRow key={state.field.key} states={[state]} actions={actions} />
          ),
      )}
      {isOpen && menu && role && (
        <Dialog title={name} onCancel={() => setOpen(false)}>
          <OptionList
            options={menu}
            value={role.value}
            testID={`option-${role.field.key}`}
            onChoose={value => {
              setOpen(false);
              actions.dispatch({type: 'markRow', index, value});
            }}
          />
        </Dialog>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: {gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACE.tight},
  number: {
    width: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  cell: {flex: 1},
  role: {marginLeft: TOUCH_SIZE + SPACE.tight},
});
