import {HelpSheet} from '../component/HelpSheet';
import type {ScreenProps} from './routing';

export function HelpScreen({navigation, route: {params}}: ScreenProps<'Help'>) {
  return <HelpSheet {...params} onClose={() => navigation.isFocused() && navigation.goBack()} />;
}
