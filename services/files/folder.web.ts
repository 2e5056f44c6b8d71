import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { Folder } from './folder';

export function openFolder(folderName: string): Folder {
  const store = createStore(folderName, folderName);
  return {
    list: () => keys<string>(store),
    async read(name) {
      const file = await get<Blob>(name, store);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    write: (name, bytes) => set(name, new Blob([bytes as BlobPart]), store),
    remove: (name) => del(name, store),
    clear: () => clear(store),
  };
}
