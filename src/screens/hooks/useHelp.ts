import type {NavigationProp} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {useNotation} from '../../component/theme';
import type {Calculator} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {Routes} from '../../types/routes';
import {helpText} from '../../utils/help/topics';

/** Opens the help for items as they are on screen, under their own label. */
export function useHelp(calculator: Calculator) {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const notation = useNotation();
  return useCallback(
    (items: readonly Measured[], title = items[0]?.label ?? '') => {
      Keyboard.dismiss();
      navigation.navigate('Help', {title, body: helpText(calculator, items, notation)});
    },
    [navigation, calculator, notation],
  );
}
