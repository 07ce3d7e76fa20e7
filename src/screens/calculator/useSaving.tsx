import {useMemo, useState} from 'react';
import {HelpButton} from '../../component/controls/HelpButton';
import {MEND_FIRST} from '../../component/controls/SaveError';
import {saveConfiguration} from '../../store/garageActions';
import type {Calculator} from '../../types/calculator';
import {ABOUT} from '../../utils/help/topics';
import {useHeaderSave} from '../hooks/useHeaderSave';
import {useHelp} from '../hooks/useHelp';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';
import type {Session} from './useSession';

/** Save, in the header beside the calculator's help, and Save as. */
export function useSaving(
  {navigation, route}: ScreenProps<'Calculator'>,
  calculator: Calculator,
  session: Session,
) {
  const {configuration, own, examples, inputs} = session;
  const {write, error} = useWrite();
  const [refused, setRefused] = useState<typeof inputs>();
  const help = useHelp(calculator.id);

  const whenValid = (go: () => void) => () =>
    calculator.evaluate(inputs).status === 'invalid' ? setRefused(inputs) : go();

  const saveAs = whenValid(() =>
    navigation.navigate('SaveAs', {...route.params, entries: {inputs: own, examples}}),
  );

  const saveOver = whenValid(() => {
    if (configuration) void write(saveConfiguration(configuration.id, {inputs: own, examples}));
  });

  const helpButton = useMemo(
    () => <HelpButton about={{key: ABOUT, label: calculator.title}} onHelp={help} />,
    [calculator, help],
  );
  useHeaderSave(configuration ? saveOver : saveAs, helpButton);

  return {saveAs, error: refused === inputs ? MEND_FIRST : error};
}
