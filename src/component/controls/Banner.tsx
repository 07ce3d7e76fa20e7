import type {ReactNode} from 'react';
import {themed} from '../theme';
import {SPACE, TOUCH_SIZE} from '../theme/tokens';
import {Spread} from './layout';
import {Live} from './Live';
import {Text} from './Text';

interface Props {
  readonly children: string;
  readonly action?: ReactNode;
  readonly isStrong?: boolean;
  readonly testID?: string;
}

/** Something to know that stops nothing. */
export function Banner({children, action, isStrong, testID}: Props) {
  const styles = useStyles();
  return (
    <Live speech={children} style={styles.banner}>
      <Spread end={action}>
        <Text
          role="status"
          variant={isStrong ? 'strong' : 'body'}
          testID={testID}
          style={styles.text}
        >
          {children}
        </Text>
      </Spread>
    </Live>
  );
}

const useStyles = themed(({colors}) => ({
  banner: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderLeftWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  text: {padding: SPACE.small},
}));
