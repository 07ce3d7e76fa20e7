/** The storage interface over a map, which tests may read, edit and carry to a next launch. */
export const memoryStorage = (map = new Map()) => ({
  map,
  get: key => map.get(key),
  set: (key, text) => void map.set(key, text),
  delete: key => void map.delete(key),
  keys: async () => [...map.keys()],
});

export const refuse = () => {
  throw new Error('refused');
};

/** From now on it is full, as a browser's is: it refuses whatever takes more room than it has now. */
export function fill(storage) {
  const sizeOf = map => [...map].flat().join('').length;
  const {map, set} = storage;
  const quota = sizeOf(map);
  storage.set = (key, text) =>
    sizeOf(new Map([...map, [key, text]])) > quota ? refuse() : set(key, text);
  return storage;
}
