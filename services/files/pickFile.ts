import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { removeEntry } from './folder';

/** A file that the user chose. Nothing of it is read until asked for. */
export type PickedFile = {
  name: string;
  size: number;
  /** Gives fewer bytes where the file ends. */
  read: (start: number, length: number) => Promise<Uint8Array>;
  /** Lets go of the picker's copy. The user's own file is never touched. */
  discard: () => void;
};

/** Offers every file, since phones have no type for GPX. Null if the user backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  // iOS always hands over a copy. Asking for one there makes a second, and loses track of the first.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
  if (!assets?.[0]) return null;
  const copy = new File(assets[0].uri);
  try {
    const { size } = copy;
    const handle = copy.open(FileMode.ReadOnly);
    let open = true;
    return {
      name: assets[0].name,
      size,
      async read(start, length) {
        handle.offset = start;
        return handle.readBytes(length);
      },
      discard() {
        if (open) handle.close();
        open = false;
      },
    };
  } finally {
    // An open file outlives its name, so from here on not even a kill leaves the copy behind.
    removeEntry(copy);
  }
}
