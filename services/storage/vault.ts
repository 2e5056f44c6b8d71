import { getRandomBytesAsync } from 'expo-crypto';
import type { Catch } from '@/utils/catches/catch';
import type { Plan } from '@/utils/plans/plan';
import type { Spot } from '@/utils/spots/spot';
import { Cipher, rowLabel } from './cipher';
import { Collection } from './collection';
import { Database, DATABASE_NAME } from './database';
import { removeDatabaseFiles } from './files';
import { destroyKey, readKey, storeKey } from './keystore';
import { TABLES } from './migrations';
import { PrivateValues, type SecretRow } from './privateValues';

export { randomUUID as newId } from 'expo-crypto';

export class KeyUnreadable extends Error {}

/** Everything that is stored encrypted. */
export type Vault = {
  database: Database;
  cipher: Cipher;
  spots: Collection<Spot>;
  /** Newest first. */
  catches: Collection<Catch>;
  plans: Collection<Plan>;
  /** By recipe id. */
  favourites: Collection<{ id: string }>;
  privateValues: PrivateValues;
  /** Closes the database, and drops the key and every record from memory. */
  close: () => Promise<void>;
};

const SAMPLE_ROWS = TABLES.map(
  (table) => `SELECT * FROM (SELECT '${table}' AS source, id, sealed FROM ${table} LIMIT 3)`,
).join(' UNION ALL ');

/** A new key is made only for an empty database: over data, it would bury that data for good. */
async function unlockRows(database: Database, stored: Promise<Uint8Array | null>): Promise<Cipher> {
  const sample = await database.read((sql) =>
    sql.getAllAsync<{ source: string; id: string; sealed: string }>(SAMPLE_ROWS),
  );
  const key = await stored;
  if (sample.length > 0) {
    const cipher = key && new Cipher(key);
    if (
      cipher &&
      sample.some(({ source, id, sealed }) => cipher.open(rowLabel(source, id), sealed))
    )
      return cipher;
    throw new KeyUnreadable();
  }
  const fresh = await getRandomBytesAsync(32);
  await storeKey(fresh);
  return new Cipher(fresh);
}

export async function openVault(): Promise<Vault> {
  // The keystore and the database are both slow to wake, so they do it side by side.
  const key = readKey().catch(() => null);
  const database = await Database.open();
  try {
    const cipher = await unlockRows(database, key);
    const secretRows = new Collection<SecretRow>(database, cipher, 'secrets');
    await secretRows.load();
    const { problem } = secretRows.get();
    if (problem) throw new Error(problem);
    const privateValues = new PrivateValues(secretRows);
    if (secretRows.get().items.length + secretRows.get().damaged === 0)
      await privateValues.write('keyCheck', true);

    const collections = {
      spots: new Collection<Spot>(database, cipher, 'spots'),
      catches: new Collection<Catch>(
        database,
        cipher,
        'catches',
        (a, b) => b.caughtAt - a.caughtAt,
      ),
      plans: new Collection<Plan>(database, cipher, 'plans'),
      favourites: new Collection<{ id: string }>(database, cipher, 'favourites'),
    };
    const close = async (): Promise<void> => {
      await database.close();
      cipher.forgetKey();
      [secretRows, ...Object.values(collections)].forEach((collection) => collection.forgetAll());
    };
    return { database, cipher, privateValues, ...collections, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** The vault must be closed. The key goes first, since without it the rest is noise. */
export async function destroyVault(): Promise<void> {
  await destroyKey();
  await removeDatabaseFiles(DATABASE_NAME);
}
