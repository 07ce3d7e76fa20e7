import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themed} from '../theme';
import {SPACE} from '../theme/tokens';
import {Spread} from './layout';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  readonly children: string;
  readonly action?: ReactNode;
  readonly isStrong?: boolean;
  readonly testID?: string;
}

/** Something to know that stops nothing. */
export function Banner({children, action, isStrong, testID}: Props) {
  const styles = useStyles();
  useAnnouncement(children);
  return (
    <View style={styles.banner}>
      <Spread end={action}>
        <Text
          role="status"
          variant={isStrong ? 'strong' : 'body'}
          aria-live="polite"
          testID={testID}
          style={styles.text}
        >
          {children}
        </Text>
      </Spread>
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  banner: {borderLeftWidth: 4, borderColor: colors.accent, backgroundColor: colors.surface},
  text: {padding: SPACE.small},
}));
