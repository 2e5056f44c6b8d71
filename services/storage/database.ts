import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { causeOf } from '@/utils/errors';
import { claimDatabases } from './databaseFiles';

export type Job<T> = (sql: SQLiteDatabase) => Promise<T>;

export const isDamage = (error: unknown): boolean => causeOf(error) === 'damage';

/** For a `catch`: damage gives the fallback, and any other failure stays one. */
export const onDamage =
  <T>(fallback: T) =>
  (error: unknown): T => {
    if (isDamage(error)) return fallback;
    throw error;
  };

const SETTINGS = 'PRAGMA secure_delete = ON; PRAGMA synchronous = FULL';

const IDLE_MS = 30;

/**
 * One connection, used by one job at a time: expo-sqlite's transactions let other queries in, and
 * its exclusive ones are missing on web.
 */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(private readonly sql: SQLiteDatabase) {}

  static async open(name: string): Promise<Database> {
    await claimDatabases();
    const sql = await openDatabaseAsync(name);
    try {
      if (await sql.execAsync(SETTINGS).catch(onDamage(true))) {
        // This lets SQLite read on past a table that it cannot make out, or a file cut short.
        await sql.execAsync(`PRAGMA writable_schema = ON; ${SETTINGS}`);
      }
      return new Database(sql);
    } catch (error) {
      await sql.closeAsync();
      throw error;
    }
  }

  run<T>(job: Job<T>): Promise<T> {
    if (this.closed) return Promise.reject(new Error('The database is closed.'));
    const result = this.queue.then(() => job(this.sql));
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** For a job that nobody is waiting for. It lets all others go first, and their results be drawn. */
  async runWhenIdle<T>(job: Job<T>): Promise<T> {
    let last: Promise<unknown>;
    do {
      last = this.queue;
      await last;
      await new Promise((resolve) => setTimeout(resolve, IDLE_MS));
    } while (last !== this.queue);
    return this.run(job);
  }

  /** Lets queued jobs finish, and refuses any more. */
  async close(): Promise<void> {
    if (this.closed) return;
    this.closed = true;
    await this.queue;
    await this.sql.closeAsync();
  }
}

/** When this resolves, all of the work is on disk. When it rejects, none is. */
export async function inTransaction(sql: SQLiteDatabase, work: () => Promise<void>): Promise<void> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // After some failures, a full disk among them, SQLite has already rolled back.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
