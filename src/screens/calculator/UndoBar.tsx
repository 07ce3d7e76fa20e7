import {SafeAreaView} from 'react-native-safe-area-context';
import {Banner} from '../../component/controls/Banner';
import {Button, IconButton} from '../../component/controls/Button';
import {themed} from '../../component/theme';
import type {Workbench} from './useWorkbench';

/** Under the page, and so in sight from anywhere on it. */
export function UndoBar({undo, actions: {dispatch}}: Pick<Workbench, 'undo' | 'actions'>) {
  const styles = useStyles();
  const last = undo[undo.length - 1];
  if (!last) return null;
  const buttons = (
    <>
      <Button
        kind="bare"
        label="Undo"
        testID="undo"
        repeats={undo.length > 1}
        onPress={() => dispatch({type: 'undo'})}
      />
      <IconButton
        icon="close"
        label="Dismiss"
        testID="dismiss-undo"
        onPress={() => dispatch({type: 'dropUndo'})}
      />
    </>
  );
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Banner testID="undo-message" action={buttons}>
        {last.message}
      </Banner>
    </SafeAreaView>
  );
}

const useStyles = themed(({colors}) => ({
  bar: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
