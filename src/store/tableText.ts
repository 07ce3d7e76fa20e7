// A table is one JSON object, keyed by id, with one record on each line.

type Entry = readonly [id: string, record: unknown];

export const tableText = (entries: readonly Entry[]) =>
  `{\n${entries.map(([id, record]) => `${JSON.stringify(id)}:${JSON.stringify(record)}`).join(',\n')}\n}`;

function entriesOf(json: string): Entry[] | undefined {
  try {
    const parsed: unknown = JSON.parse(json);
    const isMap = typeof parsed === 'object' && parsed !== null && !Array.isArray(parsed);
    return isMap ? Object.entries(parsed) : undefined;
  } catch {
    return undefined;
  }
}

/** Where the text as a whole is not JSON, every line that is still whole gives its record. */
export function readTableText(text: string): {entries: Entry[]; isWhole: boolean} {
  const entries = entriesOf(text);
  if (entries) return {entries, isWhole: true};
  const salvaged = text.split('\n').flatMap(line => entriesOf(`{${line.replace(/,$/, '')}}`) ?? []);
  return {entries: salvaged, isWhole: false};
}
