import type {KeyValueStorage} from '../types/device';
import type {Records} from '../types/records';
import type {RecordRules} from './schemas';
import {FORMAT_VERSION} from './schemas';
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

/** One table's key in the device's storage. It never writes over text that it has not kept. */
export function tableStorage<Item extends {readonly id: string}>(
  storage: KeyValueStorage,
  name: string,
  rules: RecordRules<Item>,
) {
  const key = `suspension.${name}`;
  const foreignIds = new Set<string>();
  let isWritable = false;
  let needsRepair = false;
  /** As of the last read or write: the text, every record in it, and the store's own records. */
  let last: {text?: string; all: Map<string, unknown>; own: Records<Item>} = {
    all: new Map(),
    own: {},
  };

  /** Another window of the browser build may have written since. Its changes are kept. */
  function presentRecords() {
    const text = storage.get(key);
    if (text === last.text) return new Map(last.all);
    const {entries, isWhole} = readTableText(text ?? '{}');
    if (!isWhole) throw new Error(`"${key}" is damaged and has no backup yet`);
    return new Map(entries);
  }

  function write(own: Records<Item>) {
    if (own === last.own && !needsRepair) return;
    if (!isWritable) throw new Error(`"${key}" was not read, so it cannot be written`);
    const all = presentRecords();
    const refused = Object.keys(own).some(id => foreignIds.has(id));
    for (const id of Object.keys({...last.own, ...own})) {
      if (foreignIds.has(id) || own[id] === last.own[id]) continue;
      if (own[id]) all.set(id, {...own[id], version: FORMAT_VERSION});
      else all.delete(id);
    }
    const text = all.size > 0 ? tableText([...all]) : undefined;
    writeChecked(storage, key, text);
    last = {text, all, own};
    needsRepair = false;
    if (refused) throw new Error(`A record in "${key}" belongs to a later release`);
  }

  async function read(): Promise<{records: Records<Item>; finding?: Finding}> {
    try {
      const text = storage.get(key);
      const {entries, isWhole} = readTableText(text ?? '{}');
      const own: [string, Item][] = [];
      for (const [id, record] of entries) {
        if (rules.isValid(record) && record.id === id) own.push([id, record]);
        else if (rules.isForeign(record)) foreignIds.add(id);
      }
      const all = new Map([...own, ...entries.filter(([id]) => foreignIds.has(id))]);
      last = {text, all, own: Object.fromEntries(own)};

      // Once it is backed up, a damaged table is written again without what could not be read.
      const isDamaged = !isWhole || all.size < entries.length;
      if (isDamaged) await backUp(storage, key, text ?? '');
      needsRepair = isDamaged;
      isWritable = true;
      return {
        records: last.own,
        finding: isDamaged ? 'damaged' : foreignIds.size > 0 ? 'foreign' : undefined,
      };
    } catch {
      return {records: last.own, finding: 'unreadable'};
    }
  }

  /** A record may be stored under this id although it was not loaded. */
  const mayHold = (id: string) => !isWritable || foreignIds.has(id);

  return {read, write, mayHold};
}
