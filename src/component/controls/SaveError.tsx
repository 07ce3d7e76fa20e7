import {StyleSheet, View} from 'react-native';
import {SPACE} from '../theme/tokens';
import {ErrorText} from './ErrorText';

export const MEND_FIRST = 'Not saved: mend the marked boxes first.';

/** Why a save did not happen, pinned above the page so that it is seen from anywhere on it. */
export const SaveError = ({children}: {children: string | undefined}) =>
  children ? (
    <View style={styles.strip}>
      <ErrorText testID="error-save">{children}</ErrorText>
    </View>
  ) : null;

const styles = StyleSheet.create({
  strip: {paddingHorizontal: SPACE.edge, paddingVertical: SPACE.small},
});
