import {useMemo, useState} from 'react';
import {HelpButton} from '../../component/controls/HelpButton';
import {MEND_FIRST} from '../../component/controls/SaveError';
import {newConfiguration, saveAs, saveConfiguration} from '../../store/garageActions';
import type {End} from '../../types/field';
import type {FormAction} from '../../types/form';
import type {Configuration, Entries} from '../../types/records';
import {END_KEY} from '../../utils/engine/fields';
import {answerOf} from '../../utils/form/answer';
import {withInputs} from '../../utils/form/entries';
import {ABOUT} from '../../utils/help/topics';
import {asksEnd, firstName, nameAtEnd} from '../../utils/vehicles/names';
import {useHeaderSave} from '../hooks/useHeaderSave';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';
import type {Workbench} from './useWorkbench';

/** Save, in the header beside the calculator's help, and Save as. */
export function useSaving(navigation: ScreenProps<'Calculator'>['navigation'], bench: Workbench) {
  const {address, calculator, configuration, sheet, saved, actions, goTo} = bench;
  const {entries, end, vehicleType} = sheet;
  const {write, error} = useWrite();
  const [refused, setRefused] = useState<Entries>();
  const [hasSaved, setSaved] = useState(false);
  const snapshot = {...address, entries};
  const isOtherEnd = asksEnd(calculator, vehicleType) && !!saved?.end && !!end && end !== saved.end;

  const whenValid = (go: () => void) => () => {
    const {status, trouble} = answerOf(sheet);
    if (status !== 'invalid') return go();
    setRefused(entries);
    goTo(trouble?.key);
  };

  function saveAsOtherEnd(original: Configuration, at: End) {
    const name = nameAtEnd(original.name, at) ?? firstName(calculator, at, vehicleType);
    const copy = newConfiguration({...original, name}, entries);
    void write(saveAs(copy, snapshot), () => navigation.setParams({configurationId: copy.id}));
  }

  function saveWith({id}: Configuration, now: Entries, then: FormAction) {
    void write(saveConfiguration(id, now), () => {
      actions.dispatch(then);
      setSaved(true);
    });
  }

  const openSaveAs = whenValid(() => navigation.navigate('SaveAs', snapshot));
  const save =
    configuration &&
    whenValid(() =>
      isOtherEnd
        ? saveAsOtherEnd(configuration, end)
        : saveWith(configuration, entries, {type: 'dropUndo'}),
    );

  /** Older work may have no end. It is asked for one once it has been saved. */
  const giveEnd = (value: End) =>
    configuration &&
    saveWith(configuration, withInputs(configuration, {[END_KEY]: value}), {
      type: 'choose',
      key: END_KEY,
      value,
    });

  const {help} = actions;
  const helpButton = useMemo(
    () => <HelpButton about={{key: ABOUT, label: calculator.title}} onHelp={help} />,
    [calculator, help],
  );
  useHeaderSave(save ?? openSaveAs, helpButton);

  const isRefused = refused === entries;
  return {
    openSaveAs,
    isOtherEnd,
    isRefused,
    giveEnd: hasSaved && !end && asksEnd(calculator, vehicleType) ? giveEnd : undefined,
    error: isRefused ? MEND_FIRST : error,
  };
}
