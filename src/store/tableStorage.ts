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
  const foreign = new Map<string, unknown>();
  let isWritable = false;
  let stored: Records<Item> | undefined;

  function write(records: Records<Item>) {
    if (records === stored) return;
    if (!isWritable) throw new Error(`"${key}" was not read, so it cannot be written`);
    const own = Object.entries(records).filter(([id]) => !foreign.has(id));
    const entries = own.map(([id, record]): [string, unknown] => [
      id,
      {...record, version: FORMAT_VERSION},
    ]);
    entries.push(...foreign);
    writeChecked(storage, key, entries.length > 0 ? tableText(entries) : undefined);
    stored = own.length === Object.keys(records).length ? records : undefined;
    if (!stored) throw new Error(`A record in "${key}" belongs to a later release`);
  }

  async function read(): Promise<{records: Records<Item>; finding?: Finding}> {
    const good: [string, Item][] = [];
    let finding: Finding | undefined;
    try {
      const text = storage.get(key) ?? '{}';
      const {entries, isWhole} = readTableText(text);
      for (const [id, record] of entries) {
        if (rules.isValid(record) && record.id === id) good.push([id, record]);
        else if (rules.isForeign(record)) foreign.set(id, record);
      }
      const isDamaged = !isWhole || good.length + foreign.size < entries.length;
      if (isDamaged) await backUp(storage, key, text);
      finding = isDamaged ? 'damaged' : foreign.size > 0 ? 'foreign' : undefined;
      isWritable = true;
    } catch {
      finding = 'unreadable';
    }
    const records = Object.fromEntries(good);
    // A damaged table is written again at once, now without what could not be read.
    stored = finding === 'damaged' ? undefined : records;
    return {records, finding};
  }

  /** A record may be stored under this id although it was not loaded. */
  const mayHold = (id: string) => !isWritable || foreign.has(id);

  return {read, write, mayHold};
}
