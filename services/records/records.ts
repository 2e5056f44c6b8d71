import * as v from 'valibot';
import { UserError } from '@/utils/errors';
import type { Collection, Listing } from '../storage/collection';
import type { Edit } from '../storage/commit';
import type { Stored } from '../storage/pages';
import type { Readable } from '../store';

export type { Listing };

/** What views can read of one kind of record. Each kind's service adds its writes. */
export class Records<T extends Stored> implements Readable<Listing<T>> {
  readonly get: () => Listing<T>;
  readonly subscribe: Readable<Listing<T>>['subscribe'];

  constructor(protected readonly collection: Collection<T>) {
    this.get = collection.get;
    this.subscribe = collection.subscribe;
  }

  /** Never rejects: a failure shows in the listing, and another call tries again. */
  readonly load = (): Promise<void> => this.collection.load().catch(() => undefined);

  /** A load that holds up no save and no other load. A failure is left for `load` to meet. */
  readonly preload = (): Promise<void> => this.collection.preload().catch(() => undefined);

  readonly dismissDamage = (): Promise<void> => this.collection.dismissDamage();

  /** A record that has been loaded. */
  find(id: string): T | undefined {
    return this.collection.find(id);
  }
}

/** Changes the named fields and keeps all others. If none differs, nothing is written. */
export function updating<T extends Stored & { updatedAt: number }>(
  collection: Collection<T>,
  id: string,
  changes: Partial<T>,
  schema: v.GenericSchema<unknown, T>,
): Edit[] {
  const old = collection.find(id);
  if (!old) throw new UserError('It has been deleted in the meantime.');
  const record = { ...old, ...changes };
  if (JSON.stringify(record) === JSON.stringify(old)) return [];
  // Only checked, since the schema's output would drop any field that it does not know.
  v.assert(schema, record);
  // An edit is later than the one before it, even if the clock has been set back.
  const updatedAt = Math.max(Date.now(), old.updatedAt + 1);
  return [collection.edit({ put: [{ ...record, updatedAt }] })];
}
