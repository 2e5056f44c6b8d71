// AsyncStorage, in a file of the device's, so that it shares the disk's fate.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { device, onDevice } from './state';

const path = () => onDevice('settings.json');

const read = () => (existsSync(path()) ? JSON.parse(readFileSync(path(), 'utf8')) : {});

/** Android keeps it in SQLite, where even a removal needs room for a journal. */
function write(entries) {
  device.beforeFile?.('write', path());
  if (device.diskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  if (entries.length > 0) writeFileSync(path(), JSON.stringify(Object.fromEntries(entries)));
  else rmSync(path(), { force: true });
}

const AsyncStorage = {
  getItem: async (key) => read()[key] ?? null,
  getAllKeys: async () => Object.keys(read()),
  multiGet: async (keys) => keys.map((key) => [key, read()[key] ?? null]),
  setItem: (key, value) => AsyncStorage.multiSet([[key, value]]),
  async multiSet(pairs) {
    if (pairs.length === 0 || pairs.some(([, value]) => typeof value !== 'string'))
      throw new Error('[AsyncStorage] Expected an array of pairs of strings');
    write([...Object.entries(read()), ...pairs]);
  },
  removeItem: (key) => AsyncStorage.multiRemove([key]),
  multiRemove: async (keys) => write(Object.entries(read()).filter(([key]) => !keys.includes(key))),
};

export default AsyncStorage;
