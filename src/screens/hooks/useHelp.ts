import type {NavigationProp} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import type {Routes} from '../../types/routes';

export function useHelp(calculatorId: string) {
  const navigation = useNavigation<NavigationProp<Routes>>();
  return useCallback(
    (topic: string) => {
      Keyboard.dismiss();
      navigation.navigate('Help', {calculatorId, topic});
    },
    [navigation, calculatorId],
  );
}
