import {useState} from 'react';
import {Banner} from '../../component/controls/Banner';
import {Button, IconButton} from '../../component/controls/Button';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {selectRestorable} from '../../store/draftActions';
import {useAppSelector} from '../../store/hooks';
import type {Entries} from '../../types/records';
import {answerOf, answerText} from '../../utils/form/answer';
import {hasSameInputs} from '../../utils/form/sameWork';
import {valueText} from '../../utils/form/valueText';
import {worksheetOf} from '../../utils/form/worksheet';
import {typeLabel} from '../../utils/vehicles/vehicle';
import type {Workbench} from './useWorkbench';

const MOST_DIFFERENCES = 4;

/** Each set by its answer, and by the values that tell it from the others. */
function optionsOf({surroundings, reader}: Workbench, sets: readonly Entries[]) {
  const sheets = sets.map(set => worksheetOf(surroundings, set));
  return sheets.map((sheet, value) => {
    const {boxes, values, entries, vehicleType} = sheet;
    const own = boxes.filter(
      ({key}) =>
        key in entries.inputs && sheets.some(other => other.entries.inputs[key] !== values[key]),
    );
    // Those that fewest others share come first.
    const sharing = (key: string) =>
      sheets.filter(other => other.values[key] === values[key]).length;
    const detail = [
      value === 0 ? 'The latest' : `${value} before the latest`,
      sheets.some(other => other.vehicleType !== vehicleType) && typeLabel(vehicleType),
      ...own
        .sort((a, b) => sharing(a.key) - sharing(b.key))
        .slice(0, MOST_DIFFERENCES)
        .map(field => `${field.label} ${valueText(field, values[field.key], reader) || 'empty'}`),
    ];
    return {
      value,
      label: answerText(answerOf(sheet), reader),
      detail: detail.filter(Boolean).join(' · '),
    };
  });
}

/** A Quick calc opens on examples, and offers what was typed in it before. It keeps its place. */
export function RestoreOffer({bench}: {bench: Workbench}) {
  const {draftId, sheet, actions} = bench;
  const stored = useAppSelector(state => selectRestorable(state, draftId));
  const [wasOffered] = useState(stored.length > 0);
  const [hasRestored, setRestored] = useState(false);
  const [isListing, setListing] = useState(false);
  if (!wasOffered) return null;
  const sets = stored.filter(set => !hasSameInputs(set, sheet.entries));

  function restore(entries: Entries | undefined) {
    setListing(false);
    setRestored(true);
    if (entries) actions.dispatch({type: 'replace', entries, message: 'Earlier numbers restored'});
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
          <OptionList options={optionsOf(bench, sets)} onChoose={index => restore(sets[index])} />
        </Dialog>
      )}
    </>
  );
}
