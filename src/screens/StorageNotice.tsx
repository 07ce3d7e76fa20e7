import {SafeAreaView} from 'react-native-safe-area-context';
import {Banner} from '../component/controls/Banner';
import {IconButton} from '../component/controls/Button';
import {health} from '../store/health';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectFinding, selectHasUnwritten} from '../store/selectors';

const UNWRITTEN = 'Your latest changes could not be stored, and will be lost if the app closes.';

/** One line, under every screen, when the device's storage has let the user down. */
export function StorageNotice() {
  const dispatch = useAppDispatch();
  const finding = useAppSelector(selectFinding);
  const hasUnwritten = useAppSelector(selectHasUnwritten);
  const message = finding ?? (hasUnwritten ? UNWRITTEN : undefined);
  if (!message) return null;
  const dismiss = (
    <IconButton icon="close" label="Dismiss" onPress={() => dispatch(health.actions.dismissed())} />
  );
  return (
    <SafeAreaView edges={['bottom']}>
      <Banner testID="storage-notice" action={finding && dismiss}>
        {message}
      </Banner>
    </SafeAreaView>
  );
}
