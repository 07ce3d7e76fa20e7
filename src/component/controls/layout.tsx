import type {PropsWithChildren, Ref} from 'react';
import type {ViewProps} from 'react-native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../theme/tokens';
import {Text} from './Text';

/** For any scrolling view: its last line clears the home bar, and taps work with the keyboard up. */
export function useScrolling() {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.large;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {padding: SPACE.edge, paddingBottom},
  } as const;
}

export const Stack = (props: ViewProps & {ref?: Ref<View>}) => (
  <View {...props} style={[styles.stack, props.style]} />
);

/** Side by side, and onto further lines when text is large. */
export const Row = (props: ViewProps) => <View {...props} style={[styles.row, props.style]} />;

/** One line whose first part takes the room that the rest leaves. */
export function Spread({children, end}: PropsWithChildren<{end?: React.ReactNode}>) {
  return (
    <View style={styles.spread}>
      <View style={styles.rest}>{children}</View>
      {end}
    </View>
  );
}

export const Heading = ({children}: {children: string}) => (
  <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
    {children}
  </Text>
);

export const Hint = ({children, testID}: PropsWithChildren<{testID?: string}>) =>
  children ? (
    <Text variant="small" tone="muted" testID={testID}>
      {children}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  stack: {gap: SPACE.medium},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.small},

  spread: {flexDirection: 'row', alignItems: 'center'},
  rest: {flex: 1},
  heading: {marginTop: SPACE.small, marginBottom: SPACE.tight},
});
