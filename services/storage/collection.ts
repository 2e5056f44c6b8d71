import type { SQLiteDatabase } from 'expo-sqlite';
import { errorText } from '@/utils/errors';
import { sortedBy, withChanges, type Rank } from '@/utils/sorted';
import { Store } from '../store';
import { commit, type Edit } from './commit';
import type { Database } from './database';
import { repack, type Change, type Page, type Stored } from './pages';
import { NEW_HEADER, type Contents, type Header, type PageTable, type Steps } from './pageTable';

export type Listing<T> = {
  items: T[];
  loaded: boolean;
  /** Some records could not be read, and the user has yet to dismiss that. They stay on disk. */
  damaged: boolean;
  problem: string | null;
};

/** Says where a record was last seen, so that it can be read without the others. */
export type Bookmark = { id: string; page?: number };

type Options<T> = { rank?: Rank<T>; recordsPerPage?: number };

const EMPTY = { items: [], loaded: false, damaged: false, problem: null };

/** The most that one bad byte in a page can cost. */
export const RECORDS_PER_PAGE = 50;

/** The records of one table, decrypted once and then served from memory. */
export class Collection<T extends Stored> extends Store<Listing<T>> {
  private header = NEW_HEADER;
  private pages: (Page<T> | null)[] = [];
  /** The index of each record's page. */
  private readonly homes = new Map<string, number>();
  private loading: Promise<void> | null = null;
  /** The reading that is under way. */
  private steps: Steps<T> | null = null;

  constructor(
    private readonly database: Database,
    private readonly table: PageTable<T>,
    private readonly options: Options<T> = {},
  ) {
    super(EMPTY);
  }

  /** Rejects if the records cannot be read just now. Another call tries again. */
  load(): Promise<void> {
    return (this.loading ??= this.database
      .run(async (sql) => {
        while (!this.get().loaded) await this.readOn(sql);
      })
      .catch((error: unknown) => {
        this.loading = null;
        this.set({ problem: errorText(error) });
        throw error;
      }));
  }

  /** Like `load`, for when nobody is waiting: any other job goes between two of its steps. */
  async preload(): Promise<void> {
    while (!this.get().loaded) await this.database.runWhenIdle((sql) => this.readOn(sql));
  }

  private async readOn(sql: SQLiteDatabase): Promise<void> {
    if (this.get().loaded) return;
    const steps = this.steps ?? this.table.readInSteps(sql, () => this.loading !== null);
    // A reading that fails is not taken up again.
    this.steps = null;
    const step = await steps.next();
    if (step.done) this.adopt(step.value);
    else this.steps = steps;
  }

  private adopt({ header, pages }: Contents<T>): void {
    this.header = header ?? { ...NEW_HEADER, lost: 1 };
    this.pages = [];
    pages.forEach((page, index) => this.place(index, page));
    const items = ([] as T[]).concat(...pages.map((page) => page?.records ?? []));
    const { rank } = this.options;
    this.publish(rank ? sortedBy(items, rank) : items);
  }

  /** Brings one record into memory, with as few of the others as can be. */
  async loadOne({ id, page }: Bookmark): Promise<void> {
    if (page !== undefined) {
      await this.database.run(async (sql) => {
        const records = this.get().loaded ? null : await this.table.readRow<T[]>(sql, page + 1);
        if (records) this.place(page, { records, size: 0 });
      });
    }
    if (!this.find(id)) await this.load();
  }

  bookmark(id: string): Bookmark {
    return { id, page: this.homes.get(id) };
  }

  /** A record that is in memory. */
  find(id: string): T | undefined {
    return this.pages[this.homes.get(id) ?? -1]?.records.find((record) => record.id === id);
  }

  /** Whether every record that was ever stored here is accounted for. */
  get isWhole(): boolean {
    return this.get().loaded && this.losses === 0;
  }

  save(...records: T[]): Promise<void> {
    return commit(this.database, [this], () => [this.edit({ put: records })]);
  }

  remove(...ids: string[]): Promise<void> {
    return commit(this.database, [this], () => [this.edit({ remove: ids })]);
  }

  dismissDamage(): Promise<void> {
    return commit(this.database, [this], () => [this.edit({}, { dismissed: this.losses })]);
  }

  /** A change, ready for `commit`. */
  edit(change: Change<T>, headerChange?: Partial<Header>): Edit {
    const { table, options } = this;
    const count = this.pages.length;
    const changed = repack(
      this.pages,
      this.homes,
      change,
      options.recordsPerPage ?? RECORDS_PER_PAGE,
    );
    const pages = Math.max(count - 1, ...changed.keys()) + 1;
    const header = { ...this.header, ...headerChange, pages };

    const writes: Edit['writes'] = [...changed].map(
      ([index, { records }]) =>
        (sql) =>
          table[index < count ? 'update' : 'insert'](sql, index + 1, records),
    );
    if (headerChange || pages !== this.header.pages)
      writes.push((sql) => table.update(sql, 0, header));
    return {
      writes,
      rebuild: async (sql) => {
        await table.setAside(sql);
        await table.create(sql, { ...this.header, pages: count }, this.pages);
      },
      apply: () => this.apply(change, changed, header),
    };
  }

  forgetAll(): void {
    this.steps = null;
    this.pages = [];
    this.homes.clear();
    this.set(EMPTY);
  }

  private apply(
    { put = [], remove = [] }: Change<T>,
    changed: Map<number, Page<T>>,
    header: Header,
  ): void {
    const gone = [...put.map(({ id }) => id), ...remove].flatMap((id) => this.find(id) ?? []);
    remove.forEach((id) => this.homes.delete(id));
    changed.forEach((page, index) => this.place(index, page));
    this.header = header;
    this.publish(withChanges(this.get().items, gone, put, this.options.rank));
  }

  private place(index: number, page: Page<T> | null): void {
    this.pages[index] = page;
    const { homes } = this;
    page?.records.forEach((record) => homes.set(record.id, index));
  }

  private get losses(): number {
    return this.header.lost + this.pages.filter((page) => page === null).length;
  }

  private publish(items: T[]): void {
    this.set({ items, loaded: true, damaged: this.losses > this.header.dismissed, problem: null });
  }
}
