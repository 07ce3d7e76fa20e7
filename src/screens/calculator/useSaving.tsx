import {useMemo, useState} from 'react';
import {HelpButton} from '../../component/controls/HelpButton';
import {MEND_FIRST} from '../../component/controls/SaveError';
import {saveConfiguration} from '../../store/garageActions';
import {ABOUT} from '../../utils/help/topics';
import {useHeaderSave} from '../hooks/useHeaderSave';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';
import type {Workbench} from './useWorkbench';

/** Save, in the header beside the calculator's help, and Save as. */
export function useSaving(
  navigation: ScreenProps<'Calculator'>['navigation'],
  {subject, calculator, session, help}: Workbench,
) {
  const {configuration, entries, live} = session;
  const {write, error} = useWrite();
  const [refused, setRefused] = useState<typeof entries>();

  const whenValid = (go: () => void) => () =>
    calculator.evaluate(live.inputs).status === 'invalid' ? setRefused(entries) : go();
  const saveAs = whenValid(() => navigation.navigate('SaveAs', {...subject, entries}));
  const save =
    configuration && whenValid(() => write(saveConfiguration(configuration.id, entries)));

  const helpButton = useMemo(
    () => <HelpButton about={{key: ABOUT, label: calculator.title}} onHelp={help} />,
    [calculator, help],
  );
  useHeaderSave(save ?? saveAs, helpButton);

  return {saveAs, error: refused === entries ? MEND_FIRST : error};
}
