// A number that a choice gives another meaning is an example, until its own meaning comes back.
import type {Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';
import {numberFields} from '../engine/form';
import {blanks, changed} from './entries';

/** Before an edit: notes what each of the user's numbers means. */
export function withMeaningsNoted({boxes}: Worksheet, entries: Entries): Entries {
  const present = numberFields(boxes)
    .filter(({key}) => key in entries.inputs || entries.sources?.[key])
    .map(({key, meaning}) => [key, meaning]);
  return {...entries, meanings: changed(Object.fromEntries(present), entries.meanings ?? {})};
}

/** After it: drops each note that says only what the box says. */
export function withMeaningsTidied({boxes, entries}: Worksheet): Entries {
  const plain = numberFields(boxes)
    .filter(({key, meaning}) => meaning === entries.meanings?.[key])
    .map(({key}) => key);
  return {...entries, meanings: changed(entries.meanings, blanks(plain))};
}
