// What a configuration takes from its vehicle.
import type {End, Inputs} from '../../types/field';
import type {Surroundings, Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';
import {END_KEY} from '../engine/fields';
import {blanks, changed, withInputs} from '../form/entries';
import {refitted} from '../form/examples';
import {reduce} from '../form/reducer';
import {followedName, worksheetOf} from '../form/worksheet';
import {vehicleValues} from './vehicle';

/** The fallbacks brought up to date with the vehicle, with all that these entries' form follows. */
export function fallbacksFor(surroundings: Surroundings, entries: Entries): Inputs {
  const {vehicle, fallbacks = {}} = surroundings;
  const known = vehicle ? vehicleValues(vehicle) : {};
  const {fields, end} = worksheetOf({...surroundings, follow: undefined}, entries);
  const names = fields.flatMap(field =>
    field.key in entries.inputs ? [] : (followedName(field, end) ?? []),
  );
  const present = [...Object.keys(fallbacks), ...names].map(name => [name, known[name]]);
  return changed(fallbacks, changed({}, Object.fromEntries(present)));
}

/** A form's entries for this end, which is then the user's own choice. */
export function atEnd(surroundings: Surroundings, sheet: Worksheet, end: End | undefined): Entries {
  const {entries} = sheet;
  if (!end || typeof sheet.calculator.end === 'string') return entries;
  // Saying which end it has always been for changes no other choice.
  if (end === (sheet.end ?? end)) return withInputs(entries, {[END_KEY]: end});
  return reduce(surroundings, {entries, undo: []}, {type: 'choose', key: END_KEY, value: end})
    .entries;
}

/** A Quick calc on a vehicle. What was typed overrides it where it differs, and examples fit it. */
export function adopted(surroundings: Surroundings, quick: Entries): Entries {
  const {leads} = worksheetOf(surroundings, quick);
  const same = Object.keys(leads).filter(key => quick.inputs[key] === leads[key]?.value);
  return refitted(surroundings, {...withInputs(quick, blanks(same)), vehicleType: undefined});
}
