import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'fishing.db';

export type Job<T> = (sql: SQLiteDatabase) => Promise<T>;

export class NewerFormat extends Error {}

/**
 * One connection, used by one job at a time: expo-sqlite's transactions let other queries in, and
 * its exclusive ones are missing on web.
 */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(private readonly sql: SQLiteDatabase) {}

  static async open(): Promise<Database> {
    const database = new Database(await openDatabaseAsync(DATABASE_NAME));
    try {
      await database.migrate();
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  private async migrate(): Promise<void> {
    await this.sql.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA synchronous = FULL',
    );
    const [{ user_version: format }] = await this.sql.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (format > MIGRATIONS.length) throw new NewerFormat();
    for (let step = format; step < MIGRATIONS.length; step++) {
      await this.write((sql) =>
        sql.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`),
      );
    }
  }

  read<T>(job: Job<T>): Promise<T> {
    if (this.closed) return Promise.reject(new Error('The database is closed.'));
    const result = this.queue.then(() => job(this.sql));
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Runs the job in a transaction. When this resolves, the change is on disk. */
  write<T>(job: Job<T>): Promise<T> {
    return this.read(async (sql) => {
      try {
        await sql.execAsync('BEGIN IMMEDIATE');
        const result = await job(sql);
        await sql.execAsync('COMMIT');
        return result;
      } catch (error) {
        // After some failures, a full disk among them, SQLite has already rolled back.
        await sql.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Lets queued jobs finish, and refuses any more. */
  async close(): Promise<void> {
    if (this.closed) return;
    this.closed = true;
    await this.queue;
    await this.sql.closeAsync();
  }
}
