// A made-up table in its third version: a size in inches, then in mm, then with a note.
import * as v from 'valibot';
import {recordRules} from './recordRules';
import {tableStorage} from './tableStorage';
import {tableText} from './tableText';
import {fill, memoryStorage, refuse} from './testing/memoryStorage';

const KEY = 'suspension.parts';
const RULES = recordRules(v.object({id: v.string(), mm: v.number(), note: v.string()}), [
  ({inches, ...part}) => ({...part, mm: inches && inches * 25.4}),
  part => ({...part, note: 'none'}),
]);
const PARTS = [
  {id: 'a', version: 1, inches: 2, maker: 'kept'},
  {id: 'b', version: 2, mm: 30},
  {id: 'c', version: 3, mm: 40, note: 'new'},
];

const textOf = parts => tableText(parts.map(part => [part.id, part]));
const holding = parts => memoryStorage(new Map([[KEY, textOf(parts)]]));

async function open(storage) {
  const table = tableStorage(storage, 'parts', RULES);
  return {...(await table.read()), write: table.write};
}

test('each record takes the steps from its own version, and opening writes nothing', async () => {
  const {records, finding, write} = await open({...holding(PARTS), set: refuse, delete: refuse});
  write(records);
  expect(finding).toBeUndefined();
  expect(records).toMatchObject({
    a: {mm: 50.8, note: 'none', maker: 'kept'},
    b: {mm: 30, note: 'none'},
    c: {mm: 40, note: 'new'},
  });
});

test('only a changed record is stored in the present version, and it is not upgraded twice', async () => {
  const storage = holding(PARTS);
  const {records, write} = await open(storage);
  write({...records, a: {...records.a, note: 'bent'}});
  expect(Object.values(JSON.parse(storage.get(KEY)))).toEqual([
    {id: 'a', version: 3, mm: 50.8, note: 'bent', maker: 'kept'},
    ...PARTS.slice(1),
  ]);
  expect((await open(storage)).records.a).toMatchObject({mm: 50.8, note: 'bent'});
});

test('with storage full, a change leaves the old records whole, and one can be deleted', async () => {
  const storage = fill(holding(PARTS));
  const {records, write} = await open(storage);
  expect(() => write({...records, b: {...records.b}})).toThrow();
  expect(storage.get(KEY)).toBe(textOf(PARTS));
  write({a: records.a, c: records.c});
  expect(storage.get(KEY)).toBe(textOf([PARTS[0], PARTS[2]]));
});

test.each([
  [{version: 1}, 'damaged'],
  [{version: 0, inches: 1}, 'damaged'],
  [{version: '1', inches: 1}, 'damaged'],
  [{version: 4, mm: 1, note: ''}, 'foreign'],
])('a record with %j is %s, and its text is kept', async (part, expected) => {
  const parts = [...PARTS, {id: 'd', ...part}];
  const storage = holding(parts);
  const {records, finding, write} = await open(storage);
  write(records);
  expect([Object.keys(records), finding]).toEqual([['a', 'b', 'c'], expected]);
  expect([...storage.map.values()]).toContain(textOf(parts));
});
