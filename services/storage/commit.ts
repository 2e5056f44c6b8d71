import type { OnProgress } from '@/utils/progress';
import { inTransaction, isDamage, type Database, type Job } from './database';

/** One collection's part in a transaction. */
export type Edit = {
  /** One statement each. */
  writes: Job<void>[];
  /** Replaces a table that is too damaged to write to with a sound one. */
  rebuild: Job<void>;
  /** Shows the change in memory, once it is on disk. */
  apply: () => void;
};

/**
 * Makes all of some edits, or none. `plan` runs when the collections that it needs are in memory and
 * every earlier write is done, so nothing can change between what it reads and what it writes.
 */
export async function commit(
  database: Database,
  needs: { load: () => Promise<void> }[],
  plan: () => Edit[],
  onProgress?: OnProgress,
): Promise<void> {
  // Not awaited before the job is queued, so that writes keep their order and a close waits for them.
  const loaded = Promise.all(needs.map((collection) => collection.load()));
  loaded.catch(() => undefined);
  await database.run(async (sql) => {
    await loaded;
    const edits = plan().filter(({ writes }) => writes.length > 0);
    const writes = edits.flatMap((edit) => edit.writes);
    if (writes.length === 0) return;

    async function writeAll(): Promise<void> {
      for (const [done, write] of writes.entries()) {
        onProgress?.({ done, total: writes.length });
        await write(sql);
      }
    }
    // One statement is a transaction by itself, and each call to SQLite can wait behind a frame.
    const written = writes.length === 1 ? writeAll() : inTransaction(sql, writeAll);
    await written.catch((error: unknown) => {
      if (!isDamage(error)) throw error;
      return inTransaction(sql, async () => {
        for (const edit of edits) await edit.rebuild(sql);
        await writeAll();
      });
    });
    edits.forEach((edit) => edit.apply());
  });
}
