import type {PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {FallbackProps} from 'react-error-boundary';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../component/controls/Button';
import {ErrorText} from '../component/controls/ErrorText';
import {Page} from '../component/controls/Page';
import {Text} from '../component/controls/Text';
import {themed} from '../component/theme';

interface Props {
  /** The way back. Without one, the way out is to draw the children afresh. */
  readonly onBack?: () => void;
  readonly onError?: () => void;
}

function Failure({onBack, resetErrorBoundary}: Props & FallbackProps) {
  const styles = useStyles();
  return (
    // Help has no header and no ground of its own.
    <SafeAreaView edges={['top']} testID="failure" style={styles.screen}>
      <Page>
        <ErrorText>This screen could not be shown.</ErrorText>
        <Text>Your saved vehicles and configurations have not changed.</Text>
        <Button
          kind="primary"
          label={onBack ? 'Go back' : 'Try again'}
          testID="leave-failure"
          onPress={() => (onBack ?? resetErrorBoundary)()}
        />
      </Page>
    </SafeAreaView>
  );
}

/** Shows a short message in place of children that throw. */
export const Boundary = ({onBack, onError, children}: PropsWithChildren<Props>) => (
  <ErrorBoundary onError={onError} fallbackRender={props => <Failure {...props} onBack={onBack} />}>
    {children}
  </ErrorBoundary>
);

const useStyles = themed(({colors}) => ({screen: {flex: 1, backgroundColor: colors.ground}}));
