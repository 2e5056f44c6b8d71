import type { Collection } from '../storage/collection';
import type { Edit } from '../storage/commit';
import type { Vault } from '../storage/vault';

// Catches and plans link to a spot by its id.

type Linked = { id: string; spotId: string | null };

/** The spot of each record that has lost it, by the record's id. */
export type Links = Map<string, string | null>;

/** The record, without its link if that spot has been deleted meanwhile. Spots must be loaded. */
export const withLiveSpot = <T extends Partial<Linked>>({ spots }: Vault, record: T): T =>
  record.spotId && spots.isWhole && !spots.find(record.spotId)
    ? { ...record, spotId: null }
    : record;

export const linkedTo = <T extends Linked>(collection: Collection<T>, spotIds: Set<string>): T[] =>
  collection.get().items.filter(({ spotId }) => spotId !== null && spotIds.has(spotId));

/** Clears the links to some spots, and notes them in `links`. */
export function unlinking<T extends Linked>(
  collection: Collection<T>,
  spotIds: Set<string>,
  links: Links,
): Edit {
  const linked = linkedTo(collection, spotIds);
  linked.forEach(({ id, spotId }) => links.set(id, spotId));
  return collection.edit({ put: linked.map((record) => ({ ...record, spotId: null })) });
}

/** Brings links back, except to records that were given another spot meanwhile. */
export function relinking<T extends Linked>(collection: Collection<T>, links: Links): Edit {
  const put = [...links].flatMap(([id, spotId]) => {
    const record = collection.find(id);
    return record?.spotId === null ? [{ ...record, spotId }] : [];
  });
  return collection.edit({ put });
}
