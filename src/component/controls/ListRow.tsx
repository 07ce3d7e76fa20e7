import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themed} from '../theme';
import {SPACE} from '../theme/tokens';
import type {IconName} from './Icon';
import {Icon} from './Icon';
import {Hint, Spread} from './layout';
import type {TapProps} from './Tap';
import {steady, Tap} from './Tap';
import {Text} from './Text';

interface Props extends TapProps {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: IconName;
  readonly picture?: ReactNode;
  /** A control of its own, after the part that is tapped. */
  readonly end?: ReactNode;
}

export const ListRow = steady(function ListRow({
  title,
  detail,
  icon,
  picture,
  end,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Spread end={end}>
        <Tap {...props} style={styles.tap}>
          <Spread end={icon && <Icon name={icon} />}>
            <View style={styles.content}>
              {picture}
              <View style={styles.words}>
                <Text variant="strong">{title}</Text>
                <Hint>{detail}</Hint>
              </View>
            </View>
          </Spread>
        </Tap>
      </Spread>
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  row: {borderBottomWidth: 1, borderColor: colors.rule},
  content: {flexDirection: 'row', alignItems: 'center', gap: SPACE.medium},
  words: {flex: 1},
  tap: {minHeight: 52, paddingVertical: SPACE.small},
}));
