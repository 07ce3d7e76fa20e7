import {useState} from 'react';
import type {Measured} from '../../types/field';
import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import {Dialog, OptionList} from './Dialog';
import {Icon} from './Icon';
import {Hint, Spread} from './layout';
import type {TapProps} from './Tap';
import {Tap} from './Tap';
import {Text} from './Text';

interface Props<Item extends Measured> {
  readonly label: string;
  readonly items: readonly Item[];
  readonly chosen: Item;
  readonly onChoose: (item: Item) => void;
  readonly testID: string;
  readonly style?: TapProps['style'];
}

/** One of a calculator's fields or results, chosen from a list. */
export function Select<Item extends Measured>({
  label,
  items,
  chosen,
  onChoose,
  testID,
  style,
}: Props<Item>) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const choose = (key: string) => {
    setOpen(false);
    onChoose(items.find(item => item.key === key) ?? chosen);
  };
  return (
    <>
      <Tap testID={testID} onPress={() => setOpen(true)} style={[styles.box, style]}>
        <Spread end={<Icon name="down" />}>
          <Hint>{label}</Hint>
          <Text variant="strong">{chosen.label}</Text>
        </Spread>
      </Tap>
      {isOpen && (
        <Dialog title={label} onCancel={() => setOpen(false)}>
          <OptionList
            options={items.map(item => ({value: item.key, label: item.label}))}
            value={chosen.key}
            onChoose={choose}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themed(({colors}) => ({
  box: {
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tight + 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
