import {HelpSheet} from '../component/HelpSheet';
import {useNotation} from '../component/theme';
import {calculatorById} from '../utils/calculators';
import {helpTopic} from '../utils/help/topics';
import type {ScreenProps} from './routing';

export function HelpScreen({navigation, route: {params}}: ScreenProps<'Help'>) {
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <HelpSheet
      {...helpTopic(calculatorById(params.calculatorId), params.topic, useNotation())}
      onClose={close}
    />
  );
}
