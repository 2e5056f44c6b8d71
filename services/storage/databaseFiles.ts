import { File, Paths } from 'expo-file-system';

/** On a phone, nothing else can have the app's databases open. */
export async function claimDatabases(): Promise<void> {}

/** expo-sqlite's own delete leaves journal files behind. */
export async function removeDatabase(name: string): Promise<void> {
  for (const ending of ['-journal', '-wal', '-shm', '']) {
    const file = new File(Paths.document, 'SQLite', name + ending);
    if (file.exists) file.delete();
  }
}
