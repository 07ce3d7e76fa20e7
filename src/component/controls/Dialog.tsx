import type {PropsWithChildren} from 'react';
import {useState} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {InputValue, Option} from '../../types/field';
import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import {Button} from './Button';
import {lastTapY, TapShield} from './doubleTap';
import {ErrorText} from './ErrorText';
import {Row, Stack} from './layout';
import {ListRow} from './ListRow';
import {Backdrop} from './Tap';
import {Text} from './Text';

interface Props {
  readonly title: string;
  readonly onCancel: () => void;
  readonly confirm?: {label: string; kind: 'primary' | 'danger'; onPress: () => void};
  readonly error?: string;
}

/** A button that destroys opens in the half of the window that the finger is not in. */
function usePlace(isDangerous: boolean) {
  const [opened, setOpened] = useState({isDangerous, y: lastTapY()});
  if (opened.isDangerous !== isDangerous) setOpened({isDangerous, y: lastTapY()});
  const isLow = opened.y > useWindowDimensions().height / 2;
  return isDangerous ? (isLow ? 'flex-start' : 'flex-end') : 'center';
}

/** The app's one dialog. It is open for as long as it is rendered. */
export function Dialog({title, onCancel, confirm, error, children}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const justifyContent = usePlace(confirm?.kind === 'danger');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Backdrop onPress={onCancel} />
        <SafeAreaView style={[styles.middle, {justifyContent}]}>
          <Stack style={styles.card}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <Stack>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {children}
                <ErrorText testID="error-dialog">{error}</ErrorText>
              </Stack>
            </ScrollView>
            <Row>
              <Button label="Cancel" testID="cancel" onPress={onCancel} />
              {confirm && <Button {...confirm} testID="confirm" />}
            </Row>
          </Stack>
        </SafeAreaView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

interface ListProps<Value extends InputValue> {
  readonly options: readonly (Option<Value> & {readonly detail?: string})[];
  readonly value?: Value;
  readonly onChoose: (value: Value) => void;
  /** Each option's test id is this, a dash and its value. */
  readonly testID?: string;
}

export function OptionList<Value extends InputValue>(props: ListProps<Value>) {
  const {options, value, onChoose, testID = 'choose'} = props;
  return (
    <View>
      {options.map(option => (
        <ListRow
          key={option.value}
          title={option.label}
          detail={option.detail}
          icon={option.value === value ? 'check' : undefined}
          aria-label={option.value === value ? `${option.label}, chosen` : undefined}
          testID={`${testID}-${option.value}`}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  middle: {
    flex: 1,
    padding: SPACE.edge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    padding: SPACE.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
