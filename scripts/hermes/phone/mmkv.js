// The functions that MMKV's C++ gives its JavaScript. Like them, these answer undefined for a file
// that has not been opened, and null for a missing key.

/** By file, then by key. It outlives a launch. */
export const disk = SETUP.disk ?? {};

const opened = {};
const open = name => (opened[name] = disk[name] ??= {});

const inFile =
  act =>
  (...args) => {
    const file = opened[args.pop()];
    return file && act(file, ...args);
  };

/** While it is full, a write does nothing, and still answers true. */
export const room = {isFull: false};

const set = inFile((file, key, value) => {
  if (!room.isFull) file[key] = value;
  return true;
});

export function install() {
  open(SETUP.platform === 'ios' ? 'mmkvIdStore' : 'mmkvIDStore');
  Object.assign(globalThis, {
    setupMMKVInstance: name => Boolean(open(name)),
    setStringMMKV: set,
    setBoolMMKV: set,
    getStringMMKV: inFile((file, key) => file[key] ?? null),
    containsKeyMMKV: inFile((file, key) => key in file),
    removeValueMMKV: inFile((file, key) => delete file[key]),
    getAllKeysMMKV: inFile(Object.keys),
  });
  return true;
}
