import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {calculatorById} from '../utils/calculators';

/** Names a screen after its calculator. The navigator cannot, without loading them all at launch. */
export function CalculatorTitle({id, suffix}: {id: string; suffix: string}) {
  const navigation = useNavigation();
  const title = calculatorById(id).title + suffix;
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  return null;
}
