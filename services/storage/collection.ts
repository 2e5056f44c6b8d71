import type { SQLiteDatabase } from 'expo-sqlite';
import { errorText } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { Store } from '../store';
import { rowLabel, type Cipher } from './cipher';
import type { Database } from './database';
import { LINKED_TABLES, type Table } from './migrations';

/** A link to a spot lives in a column, where SQLite can clear it. Everything else is sealed. */
export type Stored = { id: string; spotId?: string | null };

export type Listing<T> = {
  items: T[];
  loaded: boolean;
  /** Rows that could not be opened. They stay in the database untouched. */
  damaged: number;
  problem: string | null;
};

type Row = [position: number, id: string, sealed: string, spotId?: string | null];

const EMPTY = { items: [], loaded: false, damaged: 0, problem: null };

/** How long one page of decryption may hold the thread. */
const PAGE_MS = 32;

/**
 * A table of sealed records, decrypted once and then served from memory. Pages and writes share
 * the database's queue, so a save made during loading can be neither lost nor overwritten.
 */
export class Collection<T extends Stored> extends Store<Listing<T>> {
  private readonly records = new Map<string, T>();
  private loading: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly cipher: Cipher,
    readonly table: Table,
    private readonly order?: (a: T, b: T) => number,
  ) {
    super(EMPTY);
  }

  /** Never rejects: a failure shows in `problem`, and another call tries again. */
  readonly load = (): Promise<void> =>
    (this.loading ??= this.readPages().catch((error: unknown) => {
      this.loading = null;
      this.set({ problem: errorText(error) });
    }));

  private async readPages(): Promise<void> {
    let [after, size, damaged] = [0, 100, 0];
    for (;;) {
      const page = await this.select('rowid > ? ORDER BY rowid LIMIT ?', after, size);
      const started = performance.now();
      const rows: Row[] = JSON.parse(page);
      for (const row of rows) if (!this.admit(row)) damaged++;
      if (rows.length < size) break;
      after = Math.max(...rows.map(([position]) => position));
      size = clamp(Math.round((size * PAGE_MS) / (performance.now() - started + 1)), 20, 2 * size);
    }
    this.publish({ loaded: true, damaged, problem: null });
  }

  /** Rows as one JSON text, which crosses from SQLite faster than an object each. */
  private async select(where: string, ...values: (string | number)[]): Promise<string> {
    const link = LINKED_TABLES.some((table) => table === this.table) ? ', spot_id' : '';
    const [{ page }] = await this.database.read((sql) =>
      sql.getAllAsync<{ page: string }>(
        `SELECT json_group_array(json_array(position, id, CAST(sealed AS TEXT)${link})) AS page
         FROM (SELECT rowid AS position, * FROM ${this.table} WHERE ${where})`,
        ...values,
      ),
    );
    return page;
  }

  private admit([, id, sealed, spotId]: Row): boolean {
    const record = this.cipher.open<T>(rowLabel(this.table, id), sealed);
    if (!record) return false;
    record.id = id;
    if (spotId !== undefined) record.spotId = spotId;
    this.records.set(id, record);
    return true;
  }

  private publish(change?: Partial<Listing<T>>): void {
    const items = [...this.records.values()];
    this.set({ ...change, items: this.order ? items.sort(this.order) : items });
  }

  /** A record that is in memory. */
  peek(id: string): T | undefined {
    return this.records.get(id);
  }

  /** Brings one record into memory without waiting for the rest. */
  async loadOne(id: string): Promise<void> {
    const rows: Row[] = JSON.parse(await this.select('id = ?', id));
    rows.forEach((row) => this.admit(row));
  }

  async save(record: T): Promise<void> {
    await this.database.write((sql) => this.writeRow(sql, record));
    this.remember([record]);
  }

  async remove(id: string): Promise<void> {
    await this.database.write((sql) => this.deleteRow(sql, id));
    this.forget(id);
  }

  // The halves of `save` and `remove`, for a transaction that spans tables.

  async writeRow(sql: SQLiteDatabase, { id, spotId, ...fields }: T): Promise<void> {
    const sealed = this.cipher.seal(rowLabel(this.table, id), fields);
    // Not INSERT OR REPLACE: that deletes first, which would clear every link to a spot.
    await sql.runAsync(
      `INSERT INTO ${this.table} (id, sealed) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET sealed = excluded.sealed`,
      id,
      sealed,
    );
    if (spotId !== undefined)
      await sql.runAsync(`UPDATE ${this.table} SET spot_id = ? WHERE id = ?`, spotId, id);
  }

  async deleteRow(sql: SQLiteDatabase, id: string): Promise<void> {
    await sql.runAsync(`DELETE FROM ${this.table} WHERE id = ?`, id);
  }

  remember(records: T[]): void {
    records.forEach((record) => this.records.set(record.id, record));
    if (records.length > 0) this.publish();
  }

  forget(id: string): void {
    this.records.delete(id);
    this.publish();
  }

  forgetAll(): void {
    this.records.clear();
    this.set(EMPTY);
  }
}
