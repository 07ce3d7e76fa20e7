import {SafeAreaView} from 'react-native-safe-area-context';
import {Banner} from '../../component/controls/Banner';
import {Button, IconButton} from '../../component/controls/Button';
import {themed} from '../../component/theme';
import type {Session} from './useSession';

/** Under the page, and so in sight from anywhere on it. Each tap goes back one more step. */
export function UndoBar({undoable}: Pick<Session, 'undoable'>) {
  const styles = useStyles();
  if (!undoable) return null;
  const buttons = (
    <>
      <Button kind="bare" label="Undo" testID="undo" onPress={undoable.undo} />
      <IconButton icon="close" label="Dismiss" testID="dismiss-undo" onPress={undoable.dismiss} />
    </>
  );
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Banner testID="undo-message" action={buttons}>
        {undoable.message}
      </Banner>
    </SafeAreaView>
  );
}

const useStyles = themed(({colors}) => ({
  bar: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
