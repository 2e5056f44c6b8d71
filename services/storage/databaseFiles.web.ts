import { deleteDatabaseAsync } from 'expo-sqlite';
import { OTHER_TAB, UserError } from '@/utils/errors';

/** A page that is being reloaded takes a moment to let go. */
const PATIENCE_MS = 1500;

let claim: Promise<void> | undefined;

/** One tab can have the databases. expo-sqlite never recovers from finding them taken. */
export const claimDatabases = (): Promise<void> =>
  (claim ??= new Promise((granted, refused) => {
    const holdForGood = (): Promise<never> => new Promise(() => granted());
    navigator.locks
      .request('databases', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdForGood)
      .catch(() => {
        claim = undefined;
        refused(new UserError(OTHER_TAB));
      });
  }));

export async function removeDatabase(name: string): Promise<void> {
  await claimDatabases();
  await deleteDatabaseAsync(`${name}-journal`);
  await deleteDatabaseAsync(name);
}
