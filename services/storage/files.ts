import { Directory, Paths } from 'expo-file-system';

/** expo-sqlite's own delete leaves journal files behind, so its whole folder goes instead. */
export async function removeDatabaseFiles(_name: string): Promise<void> {
  const folder = new Directory(Paths.document, 'SQLite');
  if (folder.exists) folder.delete();
}
