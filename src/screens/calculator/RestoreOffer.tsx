import {useState} from 'react';
import {Banner} from '../../component/controls/Banner';
import {Button, IconButton} from '../../component/controls/Button';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {useNotation} from '../../component/theme';
import {sameEntries, selectRestorable} from '../../store/draftActions';
import {useAppSelector} from '../../store/hooks';
import type {Entries} from '../../types/records';
import {resultLine} from '../../utils/units/resultText';
import type {Workbench} from './useWorkbench';

/** A Quick calc opens on examples, and offers what was typed in it before. It keeps its place. */
export function RestoreOffer({bench: {calculator, session, units}}: {bench: Workbench}) {
  const {draftId, entries, edits, resolve} = session;
  const notation = useNotation();
  const stored = useAppSelector(state => selectRestorable(state, draftId));
  const sets = stored.filter(set => !sameEntries(set, entries));
  const [wasOffered] = useState(sets.length > 0);
  const [hasRestored, setRestored] = useState(false);
  const [isListing, setListing] = useState(false);
  if (!wasOffered) return null;

  function restore(set: Entries | undefined) {
    setListing(false);
    setRestored(true);
    if (set) edits.replace('Earlier numbers restored', set);
  }

  function option(set: Entries, value: number) {
    const [headline] = calculator.results;
    const figure = calculator.outcome(resolve(set).inputs).raw[headline.key];
    const label = `${headline.label} ${resultLine(headline, figure, units.unitOf(headline), notation)}`;
    return {value, label, detail: value === 0 ? 'The latest' : undefined};
  }

  const buttons = sets.length > 0 && (
    <>
      <Button kind="bare" label="Restore" testID="restore" onPress={() => restore(sets[0])} />
      {sets.length > 1 && (
        <IconButton
          icon="dots"
          label="All earlier numbers"
          testID="restore-earlier"
          onPress={() => setListing(true)}
        />
      )}
    </>
  );
  const offer = hasRestored ? 'Numbers you typed before' : 'Your numbers from last time';
  return (
    <>
      <Banner action={buttons}>{buttons ? offer : 'These are your numbers from last time'}</Banner>
      {isListing && (
        <Dialog title="Restore earlier numbers" onCancel={() => setListing(false)}>
          <OptionList options={sets.map(option)} onChoose={index => restore(sets[index])} />
        </Dialog>
      )}
    </>
  );
}
