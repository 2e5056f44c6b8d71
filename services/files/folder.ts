import { Directory, File, Paths } from 'expo-file-system';

/** Files that the app keeps, by name. A browser keeps them in IndexedDB. */
export type Folder = {
  list: () => Promise<string[]>;
  /** Null if there is no such file. */
  read: (name: string) => Promise<Uint8Array | null>;
  write: (name: string, bytes: Uint8Array) => Promise<void>;
  remove: (name: string) => Promise<void>;
  clear: () => Promise<void>;
};

export function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openFolder(folderName: string): Folder {
  const directory = new Directory(Paths.document, folderName);
  return {
    list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async read(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      file.write(bytes);
      // Android writes what fits, and does not say that the rest did not.
      if (file.size !== bytes.length) throw new Error('ENOSPC');
    },
    remove: async (name) => removeEntry(new File(directory, name)),
    clear: async () => removeEntry(directory),
  };
}
