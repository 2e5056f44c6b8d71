import { getRandomBytesAsync } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { OnProgress } from '@/utils/progress';
import { openFolder } from '../files/folder';
import { CacheFile } from './cacheFile';
import { Cipher } from './cipher';
import { inTransaction, onDamage } from './database';
import { DataDamaged, DataMissing, KeyUnreadable, NewerFormat } from './failures';
import { readKey, storeKey } from './keystore';
import { MIGRATIONS } from './migrations';
import { FORMAT, NEW_HEADER, PageTable, TABLES, type Header } from './pageTable';
import { PhotoFiles } from './photoFiles';
import type { Slot } from './slots';

export type OpenOptions = {
  slot: Slot;
  /** The app has been used, so an empty database is a loss, and not a new install. */
  expectData?: boolean;
  /** Told only while an older format is being upgraded. */
  onProgress?: OnProgress;
};

/** Null if there is no key, and undefined if the keystore would not say. */
export type StoredKey = Uint8Array | null | undefined;

export const readStoredKey = ({ key }: Slot): Promise<StoredKey> =>
  readKey(key).catch(() => undefined);

/** An iPhone keeps the key when the app is removed, so a new install may find one. It is used. */
async function createEmpty(
  sql: SQLiteDatabase,
  stored: StoredKey,
  { slot, expectData }: OpenOptions,
): Promise<Cipher> {
  if ((await sql.getAllAsync('SELECT 1 FROM sqlite_master')).length > 0) throw new DataDamaged();
  const photos = await Promise.all(slot.photoFolders.map((name) => openFolder(name).list()));
  if (expectData || photos.flat().length > 0) throw new DataMissing();
  if (stored === undefined) throw new KeyUnreadable();

  const key = stored ?? (await getRandomBytesAsync(32));
  if (!stored) await storeKey(slot.key, key);
  const cipher = await Cipher.of(key);
  await inTransaction(sql, async () => {
    for (const name of Object.values(TABLES))
      await new PageTable(cipher, name).create(sql, NEW_HEADER, []);
    await sql.execAsync(`PRAGMA user_version = ${FORMAT}`);
  });
  return cipher;
}

/** The first header that the key opens. */
async function anyHeader(sql: SQLiteDatabase, cipher: Cipher): Promise<Header | undefined> {
  for (const name of Object.values(TABLES)) {
    const header = await new PageTable(cipher, name).readRow<Header>(sql, 0);
    if (header) return header;
  }
}

/** Rejects, saying which is at fault, unless the key opens something in the database. */
export async function checkKey(sql: SQLiteDatabase, cipher: Cipher): Promise<void> {
  if (await anyHeader(sql, cipher)) return;
  const rows = await sql.getAllAsync(`SELECT 1 FROM ${TABLES.values} LIMIT 1`).catch(onDamage([]));
  throw rows.length > 0 ? new KeyUnreadable() : new DataDamaged();
}

/** The cipher for a database, which is created or upgraded if need be. No key is made over data. */
export async function unlock(
  sql: SQLiteDatabase,
  storedKey: Promise<StoredKey>,
  options: OpenOptions,
): Promise<Cipher> {
  const { slot, onProgress = () => undefined } = options;
  const [{ user_version: format }] = await sql.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const key = await storedKey;
  const cipher = key && (await Cipher.of(key).catch(() => null));
  if (cipher && format === FORMAT) return cipher;

  // A number that is one bit out, while the sealed headers name this format, has been damaged.
  const difference = format ^ FORMAT;
  const oneBitOut = (difference & (difference - 1)) === 0;
  if (cipher && oneBitOut && (await anyHeader(sql, cipher))?.format === FORMAT) return cipher;

  if (format > FORMAT) throw new NewerFormat();
  if (format <= 0) return createEmpty(sql, key, options);
  if (!cipher) throw new KeyUnreadable();

  const cacheFile = new CacheFile(cipher);
  const tools = {
    sql,
    key,
    cipher,
    cacheFile,
    photoFiles: new PhotoFiles(cipher, slot),
    onProgress,
  };
  try {
    for (let from = format; from < FORMAT; from++) await MIGRATIONS[from](tools);
  } finally {
    await cacheFile.close();
  }
  return cipher;
}
