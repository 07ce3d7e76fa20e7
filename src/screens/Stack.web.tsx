// A browser has no native stack. The library's imitation of one brings code for animation, colors
// and search bars that this app never uses, and all of it would run at launch.
import type {
  ParamListBase,
  StackActionHelpers,
  StackNavigationState,
  StackRouterOptions,
} from '@react-navigation/native';
import {createNavigatorFactory, StackRouter, useNavigationBuilder} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../component/controls/Button';
import {Text} from '../component/controls/Text';
import {themed} from '../component/theme';
import {SPACE} from '../component/theme/tokens';

interface HeaderProps {
  readonly options: NativeStackNavigationOptions;
  readonly onBack?: () => void;
}

function Header({options: {title, headerTitleStyle, headerRight}, onBack}: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="left" tone="ink" label="Go back" onPress={onBack} />}
      <Text role="heading" aria-level={1} style={[styles.title, headerTitleStyle]}>
        {title}
      </Text>
      {headerRight?.({})}
    </View>
  );
}

function BrowserStack(props: NativeStackNavigatorProps) {
  const styles = useStyles();
  const {state, descriptors, render} = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const screens = state.routes.flatMap(({key}) => descriptors[key] ?? []);
  const isSheet = screens.map(({options}) => options.presentation === 'transparentModal');
  const lowestInSight = isSheet.lastIndexOf(false);

  return render(
    <View style={styles.fill}>
      {screens.map(({route, options, navigation, render: renderScreen}, index) => (
        <View
          key={route.key}
          aria-hidden={index !== state.index}
          style={[
            StyleSheet.absoluteFill,
            !isSheet[index] && styles.opaque,
            index < lowestInSight && styles.covered,
          ]}
        >
          {options.headerShown !== false && (
            <Header options={options} onBack={index > 0 ? navigation.goBack : undefined} />
          )}
          <View style={styles.fill}>{renderScreen()}</View>
        </View>
      ))}
    </View>,
  );
}

export const Stack = createNavigatorFactory(BrowserStack)();

const useStyles = themed(({colors}) => ({
  fill: {flex: 1},
  opaque: {backgroundColor: colors.ground},
  covered: {display: 'none'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: SPACE.tight,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  title: {flex: 1, marginLeft: SPACE.medium},
}));
