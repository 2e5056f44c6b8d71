import type { SQLiteDatabase } from 'expo-sqlite';
import type { OnProgress } from '@/utils/progress';
import type { CacheFile } from '../cacheFile';
import type { Cipher } from '../cipher';
import type { PhotoFiles } from '../photoFiles';
import { toFormat2 } from './toFormat2';

/** A migration has the key, so it can change what is inside sealed records and photos. */
export type MigrationTools = {
  sql: SQLiteDatabase;
  key: Uint8Array;
  cipher: Cipher;
  photoFiles: PhotoFiles;
  cacheFile: CacheFile;
  onProgress: OnProgress;
};

/**
 * By the format that each starts from. A step can be run again after a kill at any point, and sets
 * `user_version` in the transaction that completes it. A released step never changes: add another.
 */
export const MIGRATIONS: Record<number, (tools: MigrationTools) => Promise<void>> = {
  1: (tools) => toFormat2(tools),
};
