import type {Worksheet} from '../../types/form';
import {valueText} from '../form/valueText';
import type {Reader} from '../units/messages';

const AT_HITCH =
  'This was for the front, which on a trailer is the hitch. It is saved for the axle.';

/** A sentence for each value on screen that is not the vehicle's, saying which of the two is saved. */
export function differences(onScreen: Worksheet, saved: Worksheet, reader: Reader): string[] {
  const sentences = saved.boxes.flatMap(field => {
    const {key, label} = field;
    const lead = saved.leads[key];
    if (!lead || lead.source || !(key in onScreen.origins)) return [];
    const [own, theirs] = [onScreen.values[key], lead.value].map(
      value => valueText(field, value, reader) || 'empty',
    );
    const isOwn = key in saved.entries.inputs;
    if (own === theirs || (onScreen.values[key] === '' && !isOwn)) return [];
    return isOwn
      ? `${label} stays ${own}. The vehicle has ${theirs}.`
      : `${label} becomes the vehicle’s ${theirs}, not ${own}.`;
  });
  const leavesHitch =
    saved.vehicleType === 'boat' && onScreen.end === 'front' && saved.end === 'rear';
  return leavesHitch ? [AT_HITCH, ...sentences] : sentences;
}
