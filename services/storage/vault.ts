import type { Catch } from '@/utils/catches/catch';
import type { Plan } from '@/utils/plans/plan';
import type { OnProgress } from '@/utils/progress';
import type { Spot } from '@/utils/spots/spot';
import { openFolder } from '../files/folder';
import { CacheFile } from './cacheFile';
import type { Cipher } from './cipher';
import { Collection } from './collection';
import { commit, type Edit } from './commit';
import { Database, isDamage } from './database';
import { removeDatabase } from './databaseFiles';
import { DataDamaged } from './failures';
import type { Stored } from './pages';
import { PageTable, TABLES } from './pageTable';
import { PhotoFiles } from './photoFiles';
import { PrivateValues, type ValueRow } from './privateValues';
import { SLOTS, type Slot } from './slots';
import { checkKey, readStoredKey, unlock, type OpenOptions } from './unlock';

/** Everything that is stored encrypted. Views reach it only through the services. */
export type Vault = {
  spots: Collection<Spot>;
  /** Newest first. */
  catches: Collection<Catch>;
  plans: Collection<Plan>;
  /** By recipe id. */
  favourites: Collection<Stored>;
  privateValues: PrivateValues;
  photoFiles: PhotoFiles;
  cacheFile: CacheFile;
  /** Makes all of some edits or none, as `commit` does. */
  commit: (
    needs: Parameters<typeof commit>[1],
    plan: () => Edit[],
    onProgress?: OnProgress,
  ) => Promise<void>;
  /** Closes the databases, and drops the key and every record from memory. */
  close: () => Promise<void>;
};

async function vaultOf(database: Database, cipher: Cipher, slot: Slot): Promise<Vault> {
  const table = <T extends Stored>(name: keyof typeof TABLES): PageTable<T> =>
    new PageTable(cipher, TABLES[name]);
  const values = new Collection<ValueRow>(database, table('values'), { recordsPerPage: 1 });
  await values.load();
  if (!values.isWhole) await database.run((sql) => checkKey(sql, cipher));

  const collections = {
    spots: new Collection<Spot>(database, table('spots')),
    catches: new Collection<Catch>(database, table('catches'), {
      rank: (fish) => -fish.caughtAt,
    }),
    plans: new Collection<Plan>(database, table('plans')),
    favourites: new Collection<Stored>(database, table('favourites')),
  };
  const cacheFile = new CacheFile(cipher);
  return {
    ...collections,
    privateValues: new PrivateValues(values),
    photoFiles: new PhotoFiles(cipher, slot),
    cacheFile,
    commit: (...edits) => commit(database, ...edits),
    async close() {
      await Promise.all([database.close(), cacheFile.close()]);
      cipher.forgetKey();
      [values, ...Object.values(collections)].forEach((collection) => collection.forgetAll());
    },
  };
}

export async function openVault({
  slot = SLOTS[0],
  ...options
}: Partial<OpenOptions> = {}): Promise<Vault> {
  // The keystore and the database are both slow to wake, so they do it side by side.
  const key = readStoredKey(slot);
  let database: Database | undefined;
  try {
    database = await Database.open(slot.database);
    const cipher = await database.run((sql) => unlock(sql, key, { ...options, slot }));
    return await vaultOf(database, cipher, slot);
  } catch (error) {
    await database?.close();
    throw isDamage(error) ? new DataDamaged() : error;
  }
}

/** Deleting needs no room, and makes some. The slot's vault must be closed. */
export async function destroyFiles({ database, photoFolders }: Slot): Promise<void> {
  await removeDatabase(database);
  for (const name of photoFolders) await openFolder(name).clear();
}
