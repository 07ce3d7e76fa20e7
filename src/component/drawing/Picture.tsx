import type {PropsWithChildren, Ref} from 'react';
import {View} from 'react-native';
import {Row} from '../controls/layout';
import {Live} from '../controls/Live';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';

/** The card that an export captures. */
export function Picture({ref, children}: PropsWithChildren<{ref: Ref<View>}>) {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      {children}
    </View>
  );
}

/** Holds a drawing's place, so that the controls under it stay put. */
export function Vacancy({height, children}: {height: number; children: string | undefined}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.vacancy, {minHeight: height}]}>
      <Text role="status" variant="strong" testID="vacancy" style={styles.centered}>
        {children}
      </Text>
    </View>
  );
}

interface NamedValue {
  readonly label: string;
  readonly text: string;
}

/** The numbers that go with a drawing. */
export function Readings({readings, testID}: {readings: readonly NamedValue[]; testID: string}) {
  const styles = useStyles();
  return (
    <Live testID={testID} speech={readings.map(({label, text}) => `${label} ${text}`).join(', ')}>
      {readings.map(({label, text}, index) => (
        <Row key={index} style={styles.reading}>
          <Text style={styles.words}>{label}</Text>
          <Text variant="strong" style={styles.words}>
            {text}
          </Text>
        </Row>
      ))}
    </Live>
  );
}

const useStyles = themed(({colors}) => ({
  card: {
    padding: SPACE.small,
    gap: SPACE.tight,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  vacancy: {justifyContent: 'center'},
  centered: {textAlign: 'center'},
  reading: {justifyContent: 'space-between', rowGap: 0, paddingVertical: 2},
  words: {flexShrink: 1},
}));
