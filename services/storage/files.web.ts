import { deleteDatabaseAsync } from 'expo-sqlite';

export async function removeDatabaseFiles(name: string): Promise<void> {
  await deleteDatabaseAsync(name);
  await deleteDatabaseAsync(`${name}-journal`);
}
