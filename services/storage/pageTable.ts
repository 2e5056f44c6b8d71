import { randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Cipher } from './cipher';
import { onDamage } from './database';
import type { Page, Stored } from './pages';
import { salvageRows, type Numbered } from './salvage';

export const FORMAT = 2;

export const TABLES = {
  spots: 'spot_pages',
  catches: 'catch_pages',
  plans: 'plan_pages',
  favourites: 'favourite_pages',
  values: 'value_pages',
} as const;

export type TableName = (typeof TABLES)[keyof typeof TABLES];

/** Row 0. It counts the pages, so that one that has vanished is missed. */
export type Header = {
  format: number;
  pages: number;
  /** Losses that left no gap among the pages. */
  lost: number;
  /** How many losses there were when the user last dismissed the notice. */
  dismissed: number;
};

export const NEW_HEADER: Header = { format: FORMAT, pages: 0, lost: 0, dismissed: 0 };

/** The page at index n is row n + 1, and is null if it is damaged. */
export type Contents<T> = { header: Header | undefined; pages: (Page<T> | null)[] };

export type Steps<T> = AsyncGenerator<void, Contents<T>>;

type Row = Numbered & { sealed: string };

/** Decrypted side by side. More at once would hold the thread for longer. */
const BATCH = 12;
/** Fetched by one query. At leisure they are few enough to be opened between two frames. */
const [ROWS_AT_ONCE, ROWS_AT_LEISURE] = [2 * BATCH, 4];

/** A table of sealed pages: how it is read, as far as SQLite can, and written. */
export class PageTable<T extends Stored> {
  /** Columns are taken by position, so that damage to their names hides nothing. */
  private readonly select: string;

  constructor(
    private readonly cipher: Cipher,
    readonly name: TableName,
  ) {
    this.select = `WITH page (number, id, content) AS (SELECT rowid, * FROM ${name})
      SELECT number, CAST(content AS TEXT) AS sealed FROM page`;
  }

  async read(sql: SQLiteDatabase): Promise<Contents<T>> {
    const steps = this.readInSteps(sql, () => true);
    for (;;) {
      const step = await steps.next();
      if (step.done) return step.value;
    }
  }

  /**
   * Between its steps the database is free for anything but a write to this table. Once the records
   * are awaited, a step does all that is left.
   */
  async *readInSteps(sql: SQLiteDatabase, isAwaited: () => boolean): Steps<T> {
    const opened = new Map<number, Page<T>>();
    let header: Header | undefined;
    const openRow = async ({ number, sealed }: Row): Promise<void> => {
      const value = await this.cipher.open<unknown>(this.label(number), sealed);
      if (!value) return;
      if (number === 0) header = value as Header;
      else opened.set(number, { records: value as T[], size: 0.75 * sealed.length });
    };
    async function open(rows: Row[]): Promise<void> {
      for (let i = 0; i < rows.length; i += BATCH)
        await Promise.all(rows.slice(i, i + BATCH).map(openRow));
    }

    let next = 0;
    const openNext = (): Promise<void> => {
      const [first, count] = [next, isAwaited() ? ROWS_AT_ONCE : ROWS_AT_LEISURE];
      next += count;
      return this.withRows(sql, first, count, open);
    };
    // One row past the last page is asked for, so that a header that counts too few is found out.
    const isMore = (): boolean => header !== undefined && next <= header.pages + 1;

    await openNext().catch(onDamage(undefined));
    while (isMore()) {
      yield;
      const queries = [openNext()];
      // SQLite then fetches some rows while others are opened.
      while (isAwaited() && isMore()) queries.push(openNext());
      // Queries that run side by side can get each other's errors, so a failure is left to the salvage.
      await Promise.allSettled(queries);
    }
    if (opened.size !== header?.pages) {
      const found = await salvageRows<Row>(sql, this.select, header?.pages ?? 0);
      await open(found.filter(({ number }) => !opened.has(number)));
    }
    const length = Math.max(header?.pages ?? 0, ...opened.keys());
    return { header, pages: Array.from({ length }, (_, i) => opened.get(i + 1) ?? null) };
  }

  /** One row's value, if it can be read. */
  async readRow<Value extends Header | T[]>(
    sql: SQLiteDatabase,
    number: number,
  ): Promise<Value | undefined> {
    const [row] = await this.withRows(sql, number, 1, async (rows) => rows).catch(onDamage([]));
    return row && this.cipher.open<Value>(this.label(number), row.sealed);
  }

  async insert(sql: SQLiteDatabase, number: number, value: Header | T[]): Promise<void> {
    const sealed = await this.cipher.seal(this.label(number), value);
    await sql.runAsync(`INSERT INTO ${this.name} (id, sealed) VALUES (?, ?)`, number, sealed);
  }

  /** Not an upsert: in a damaged table that would leave the old row beside the new. */
  async update(sql: SQLiteDatabase, number: number, value: Header | T[]): Promise<void> {
    const sealed = await this.cipher.seal(this.label(number), value);
    const { changes } = await sql.runAsync(
      `UPDATE ${this.name} SET sealed = ? WHERE id = ?`,
      sealed,
      number,
    );
    if (changes !== 1) throw new Error(`${this.name} is corrupt.`);
  }

  async create(sql: SQLiteDatabase, header: Header, pages: (Page<T> | null)[]): Promise<void> {
    await sql.execAsync(`CREATE TABLE ${this.name} (id INTEGER PRIMARY KEY, sealed TEXT NOT NULL)`);
    await this.insert(sql, 0, header);
    for (const [index, page] of pages.entries())
      if (page) await this.insert(sql, index + 1, page.records);
  }

  /** Keeps a damaged table as it is, under another name. */
  setAside(sql: SQLiteDatabase): Promise<void> {
    const aside = `damaged_${randomUUID().slice(0, 8)}`;
    return sql.execAsync(`ALTER TABLE ${this.name} RENAME TO ${aside}`);
  }

  /** `take` has the rows before their statement is finalised, which waits for every other query. */
  private async withRows<Result>(
    sql: SQLiteDatabase,
    first: number,
    count: number,
    take: (rows: Row[]) => Promise<Result>,
  ): Promise<Result> {
    const statement = await sql.prepareAsync(`${this.select} WHERE number BETWEEN ? AND ?`);
    try {
      const found = await statement.executeAsync<Row>(first, first + count - 1);
      return await take(await found.getAllAsync());
    } finally {
      await statement.finalizeAsync();
    }
  }

  private label(number: number): string {
    return `${this.name}/${number}`;
  }
}
