/** The storage interface over a map, which tests may read, edit and carry to a next launch. */
export const memoryStorage = (map = new Map()) => ({
  map,
  get: key => map.get(key),
  set: (key, text) => void map.set(key, text),
  delete: key => void map.delete(key),
  keys: async () => [...map.keys()],
});
