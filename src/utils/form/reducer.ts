// Every change of a form. An action changes the boxes that it names, and may reveal or hide others.
import type {Inputs} from '../../types/field';
import type {FormAction, FormState, Loan, Surroundings, Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';
import {END_KEY} from '../engine/fields';
import {MORE} from '../engine/sections';
import {changed, entriesOf, withInputs, without} from './entries';
import {withExamples, writtenDown} from './examples';
import {withMeaningsNoted, withMeaningsTidied} from './meanings';
import {examplesBehind, worksheetWith} from './reliance';
import {
  withListCleared,
  withRole,
  withRowAdded,
  withRowsRefilled,
  withRowsRemoved,
  withRowsSwitched,
} from './rowEdits';
import {worksheetOf} from './worksheet';

/** With a message it can be undone. Undefined changes nothing. */
type Edit = {readonly entries: Entries; readonly message?: string} | undefined;

const named = ({fields}: Worksheet, ...keys: string[]) =>
  fields
    .filter(({key}) => keys.includes(key))
    .map(({label}) => `“${label}”`)
    .join(' and ');

const exampleIf = (isExample: boolean) => (isExample ? 'example' : undefined);

/** Choosing what the vehicle has hands the choice back to it. */
function chosen(sheet: Worksheet, entries: Entries, key: string, value: Inputs[string]) {
  const implied = sheet.calculator.implied({[key]: value}, sheet.values, sheet.vehicleType);
  const open = Object.entries(implied).filter(([other]) => !(other in sheet.known));
  const own = value === sheet.leads[key]?.value ? undefined : value;
  return withInputs(entries, {...Object.fromEntries(open), [key]: own});
}

/** A number that moves to another box stays what it was. Any other comes from the box at `key`. */
function corrected(sheet: Worksheet, entries: Entries, key: string, sets: Inputs) {
  return Object.entries(sets).reduce((now, [target, value]) => {
    const from = [key, ...Object.keys(sets)].find(other => sheet.values[other] === value) ?? key;
    const isExample = typeof value === 'number' && sheet.origins[from] === 'example';
    return withInputs(now, {[target]: value}, exampleIf(isExample));
  }, entries);
}

/** A saved configuration's number is followed, and a Quick calc's is copied. */
function taken(sheet: Worksheet, entries: Entries, key: string, loan: Loan): Edit {
  const {id, result, name, value, isExample} = loan;
  const field = sheet.boxes.find(box => box.key === key);
  const includes = (field?.kind === 'number' && field.includes) || [];
  const zeroed = includes.filter(other => sheet.values[other] !== 0);
  const cleared = withInputs(entries, Object.fromEntries(zeroed.map(other => [other, 0])));
  const source = id === undefined ? undefined : {id, result, name, value, isExample};
  const filled = withInputs(cleared, {[key]: source ? undefined : value}, exampleIf(isExample));
  const also = zeroed.length > 0 ? `, and ${named(sheet, ...zeroed)} set to 0` : '';
  return {
    entries: {...filled, sources: changed(entries.sources, {[key]: source})},
    message: `${named(sheet, key)} taken from ${name}${loan.end ? ` (${loan.end})` : ''}${also}`,
  };
}

function sectionEdit(sheet: Worksheet, entries: Entries, type: string, id: string): Edit {
  const {rowSet, either} = sheet.calculator;
  const section = sheet.sections.find(other => other.id === id);
  if (!section) return undefined;
  const {list, opens = {}, title} = section;
  if (type === 'addRow') {
    if (!rowSet || !list) return undefined;
    return {entries: withRowAdded(rowSet, sheet, entries, list), message: `${rowSet.noun} added`};
  }
  if (type === 'open') {
    if (section === sheet.sections[0] || id === MORE) return undefined;
    // A known rate serves the question that was asked, unless that was left unanswered.
    if (section.readout.length === 0) {
      return sheet.question.need && {entries: {...entries, question: sheet.sections[0].id}};
    }
    const isSet = Object.keys(opens).every(key => sheet.values[key] === opens[key]);
    if (isSet && sheet.question === section) return undefined;
    return {entries: {...withInputs(entries, opens), question: id}};
  }
  const keys = section.keys.filter(key => key !== END_KEY);
  const ways = either.filter(({ways}) => ways.some(({key}) => keys.includes(key)));
  const cleared = without(entries, [...keys, ...ways.map(({by}) => by), ...Object.keys(opens)]);
  const question = entries.question === id ? sheet.sections[0].id : entries.question;
  return {
    entries: {
      ...(rowSet && list ? withListCleared(rowSet, sheet, cleared, list) : cleared),
      question,
    },
    message: `“${title}” cleared`,
  };
}

function rowEdit(sheet: Worksheet, entries: Entries, action: FormAction): Edit {
  const set = sheet.calculator.rowSet;
  const {list} = sheet.sections[0];
  if (!set || !list) return undefined;
  if (action.type === 'removeRow') {
    return {
      entries: withRowsRemoved(set, sheet, entries, [action.index]),
      message: `${set.noun} ${action.index + 1} removed`,
    };
  }
  if (action.type === 'markRow') {
    return {
      entries: withRole(set, entries, action.index, action.value),
      message: `${set.noun} ${action.index + 1} marked ${action.value}`,
    };
  }
  return {entries: withRowsRefilled(set, sheet, entries, list), message: list.refill?.done};
}

function editOf(sheet: Worksheet, entries: Entries, action: FormAction): Edit {
  switch (action.type) {
    case 'type':
      return {entries: withInputs(entries, {...action.way, [action.key]: action.value})};
    case 'choose':
      return {entries: chosen(sheet, entries, action.key, action.value)};
    case 'accept': {
      const {key} = action;
      // A box that follows an example is mended where that example is.
      const isFollowing = key in sheet.leads && !(key in entries.inputs);
      if (sheet.origins[key] !== 'example' || isFollowing) return undefined;
      return {entries: withInputs(entries, {[key]: sheet.values[key]})};
    }
    case 'handBack':
      return {
        entries: withInputs(entries, {[action.key]: undefined}),
        message: `${named(sheet, action.key)} handed back`,
      };
    case 'preset':
      return {
        entries: withInputs(entries, {[action.key]: action.value}),
        message: `${named(sheet, action.key)} changed`,
      };
    case 'correct':
      return {
        entries: corrected(sheet, entries, action.key, action.sets),
        message: `${named(sheet, action.key, ...Object.keys(action.sets))} corrected`,
      };
    case 'apply': {
      const {key, value, result} = action;
      const isExample = examplesBehind(worksheetWith(sheet, key, value), [result]).length > 0;
      return {
        entries: withInputs(entries, {[key]: value}, exampleIf(isExample)),
        message: `${named(sheet, key)} set by Solve`,
      };
    }
    case 'take':
      return taken(sheet, entries, action.key, action.loan);
    case 'open':
    case 'clear':
    case 'addRow':
      return sectionEdit(sheet, entries, action.type, action.section);
    default:
      return rowEdit(sheet, entries, action);
  }
}

export function reduce(
  surroundings: Surroundings,
  state: FormState,
  action: FormAction,
): FormState {
  const {entries, undo} = state;
  if (action.type === 'dropUndo') return undo.length > 0 ? {entries, undo: []} : state;
  if (action.type === 'undo') {
    return {entries: undo[undo.length - 1]?.entries ?? entries, undo: undo.slice(0, -1)};
  }
  const isRemoval = action.type === 'removeRow';
  const stacked = undo.filter(done => isRemoval && done.isRemoval);
  const undoable = (message: string | undefined) =>
    message === undefined ? [] : [...stacked, {message, entries, isRemoval}];
  if (action.type === 'replace') {
    return {entries: entriesOf(action.entries), undo: undoable(action.message)};
  }

  const before = worksheetOf(surroundings, entries);
  const edit = editOf(before, withMeaningsNoted(before, writtenDown(before)), action);
  if (!edit) return state;
  const after = withExamples(surroundings, withRowsSwitched(before, edit.entries), before);
  return {entries: entriesOf(withMeaningsTidied(after)), undo: undoable(edit.message)};
}
