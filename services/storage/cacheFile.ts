import type { Cipher } from './cipher';
import { Database, inTransaction, isDamage, type Job } from './database';
import { removeDatabase } from './databaseFiles';

export const CACHE_NAME = 'weather.db';

const label = (id: string): string => `cache/${id}`;

/** Sealed values that can be fetched again. They have a database of their own, which damage drops. */
export class CacheFile {
  private database: Database | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(private readonly cipher: Cipher) {}

  read<T>(id: string): Promise<T | undefined> {
    return this.run(async (sql) => {
      const [row] = await sql.getAllAsync<{ sealed: string }>(
        'SELECT CAST(sealed AS TEXT) AS sealed FROM cache WHERE id = ?',
        id,
      );
      return row && this.cipher.open<T>(label(id), row.sealed);
    });
  }

  /** Stores values by id, and deletes every other that is not to be kept. */
  write(values: Record<string, unknown>, keep: string[]): Promise<void> {
    return this.run((sql) =>
      inTransaction(sql, async () => {
        await sql.runAsync(
          'DELETE FROM cache WHERE id NOT IN (SELECT value FROM json_each(?))',
          JSON.stringify(keep),
        );
        for (const [id, value] of Object.entries(values)) {
          const sealed = await this.cipher.seal(label(id), value);
          await sql.runAsync('INSERT OR REPLACE INTO cache (id, sealed) VALUES (?, ?)', id, sealed);
        }
      }),
    );
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.queue;
    await this.database?.close();
  }

  private run<T>(job: Job<T>): Promise<T> {
    if (this.closed) return Promise.reject(new Error('The cache is closed.'));
    const result = this.queue
      .then(() => this.attempt(job))
      .catch(async (error: unknown) => {
        if (!isDamage(error)) throw error;
        await this.database?.close();
        this.database = null;
        await removeDatabase(CACHE_NAME);
        return this.attempt(job);
      });
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async attempt<T>(job: Job<T>): Promise<T> {
    if (!this.database) {
      this.database = await Database.open(CACHE_NAME);
      await this.database.run((sql) =>
        sql.execAsync(
          'CREATE TABLE IF NOT EXISTS cache (id TEXT PRIMARY KEY, sealed TEXT NOT NULL)',
        ),
      );
    }
    return this.database.run(job);
  }
}
