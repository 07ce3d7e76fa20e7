import {shallowEqual} from 'react-redux';
import type {KeyValueStorage} from '../types/device';
import type {Records} from '../types/records';
import type {RecordRules} from './recordRules';
import {readTableText, tableText} from './tableText';

export type Finding = 'unreadable' | 'damaged' | 'foreign';

/** A phone's store can refuse a write without saying so. */
function writeChecked(storage: KeyValueStorage, key: string, text: string | undefined) {
  if (text === undefined) storage.delete(key);
  else storage.set(key, text);
  if (storage.get(key) !== text) throw new Error(`Could not write "${key}"`);
}

/** Never over an earlier backup, and never the same text twice. */
async function backUp(storage: KeyValueStorage, key: string, text: string) {
  const prefix = `${key}.backup.`;
  const earlier = (await storage.keys()).filter(other => other.startsWith(prefix));
  if (earlier.some(other => storage.get(other) === text)) return;
  let number = 1;
  while (earlier.includes(prefix + number)) number++;
  writeChecked(storage, prefix + number, text);
}

/** A record as it is stored and, if this release can use it, in the present shape. */
interface Slot<Item> {
  readonly stored: unknown;
  readonly item?: Item;
}

/**
 * One table's key in the device's storage. It never writes over text that it has not kept. An older
 * record stays as it is stored until it is changed, so an upgrade needs no write and no room.
 */
export function tableStorage<Item extends {readonly id: string}>(
  storage: KeyValueStorage,
  name: string,
  rules: RecordRules<Item>,
) {
  const key = `suspension.${name}`;
  let isWritable = false;
  let needsRepair = false;
  /** The text that was last read or written, and every record in it. */
  let seen: {text?: string; slots: ReadonlyMap<string, Slot<Item>>} = {slots: new Map()};
  /** The store's records as of the last read or write. What differs from these is its own change. */
  let base: Records<Item> = {};

  function parse(text: string | undefined) {
    const {entries, isWhole} = readTableText(text ?? '{}');
    const slots = new Map<string, Slot<Item>>();
    for (const [id, stored] of entries) {
      const item = rules.load(stored);
      slots.set(id, {stored, item: item?.id === id ? item : undefined});
    }
    return {slots, isWhole};
  }

  /** Another window of the browser build may have written since. Its changes are kept. */
  function presentSlots() {
    if (!isWritable) throw new Error(`"${key}" was not read, so it cannot be written`);
    const text = storage.get(key);
    if (text !== seen.text) {
      const {slots, isWhole} = parse(text);
      if (!isWhole) throw new Error(`"${key}" is damaged and has no backup yet`);
      seen = {text, slots};
    }
    return seen.slots;
  }

  /** The present records with the store's own changes, but for those that it may not make. */
  function merged(own: Records<Item>) {
    const slots = new Map(presentSlots());
    const changed = Object.keys({...base, ...own}).filter(
      id => own[id] !== base[id] && !(own[id] && own[id] === slots.get(id)?.item),
    );
    const allowed = changed.filter(id => !slots.has(id) || slots.get(id)?.item);
    for (const id of allowed) {
      const item = own[id];
      if (item) slots.set(id, {stored: {...item, version: rules.version}, item});
      else slots.delete(id);
    }
    return {slots, isChanged: allowed.length > 0, isRefused: allowed.length < changed.length};
  }

  function write(own: Records<Item>) {
    if (own === base && !needsRepair) return;
    const {slots, isChanged, isRefused} = merged(own);
    if (isChanged || needsRepair) {
      const text =
        slots.size > 0 ? tableText([...slots].map(([id, {stored}]) => [id, stored])) : undefined;
      writeChecked(storage, key, text);
      seen = {text, slots};
      needsRepair = false;
    }
    if (isRefused) throw new Error(`A record in "${key}" is not this release's to change`);
    base = own;
  }

  async function read(): Promise<{records: Records<Item>; finding?: Finding}> {
    try {
      const text = storage.get(key);
      const {slots, isWhole} = parse(text);
      const records: Record<string, Item> = {};
      const found = slots.size;
      let hasForeign = false;
      slots.forEach(({item, stored}, id) => {
        if (item) records[id] = item;
        else if (rules.isForeign(stored)) hasForeign = true;
        else slots.delete(id);
      });
      seen = {text, slots};
      base = records;

      // Once it is backed up, a damaged table is written again without what could not be read.
      const isDamaged = !isWhole || slots.size < found;
      if (isDamaged) await backUp(storage, key, text ?? '');
      needsRepair = isDamaged;
      isWritable = true;
      return {records: base, finding: isDamaged ? 'damaged' : hasForeign ? 'foreign' : undefined};
    } catch {
      return {records: base, finding: 'unreadable'};
    }
  }

  /** The store's records with what other windows have written. A write reports what fails here. */
  function latest(own: Records<Item>): Records<Item> {
    try {
      const records: Record<string, Item> = {};
      for (const [id, slot] of merged(own).slots) {
        const item = slot.item ?? own[id];
        if (item) records[id] = item;
      }
      return shallowEqual(records, own) ? own : records;
    } catch {
      return own;
    }
  }

  const loaded = (id: string) => seen.slots.get(id)?.item;

  /** A record may be stored under this id although it was not loaded. */
  const mayHold = (id: string) => !isWritable || seen.slots.has(id);

  return {read, write, latest, loaded, mayHold};
}
