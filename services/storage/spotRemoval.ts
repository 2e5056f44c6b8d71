import type { Spot } from '@/utils/spots/spot';
import type { Collection, Stored } from './collection';
import { LINKED_TABLES } from './migrations';
import type { Vault } from './vault';

/** All that it takes to undo a deletion. It is held in memory only. */
export type RemovedSpot = { spot: Spot; catches: string[]; plans: string[] };

type Ids = { id: string }[];

function relink<T extends Stored>(
  collection: Collection<T>,
  ids: string[],
  spotId: string | null,
): void {
  collection.remember(
    ids.flatMap((id) => collection.peek(id) ?? []).map((record) => ({ ...record, spotId })),
  );
}

function relinkAll(vault: Vault, { catches, plans }: RemovedSpot, spotId: string | null): void {
  relink(vault.catches, catches, spotId);
  relink(vault.plans, plans, spotId);
}

export async function countLinks(
  vault: Vault,
  spotId: string,
): Promise<{ catches: number; plans: number }> {
  const [counts] = await vault.database.read((sql) =>
    sql.getAllAsync<{ catches: number; plans: number }>(
      'SELECT (SELECT count(*) FROM catches WHERE spot_id = ?) AS catches, (SELECT count(*) FROM plans WHERE spot_id = ?) AS plans',
      spotId,
      spotId,
    ),
  );
  return counts;
}

/** Deletes the spot. The foreign keys clear it from catches and plans in the same transaction. */
export async function removeSpot(vault: Vault, spot: Spot): Promise<RemovedSpot> {
  const removed: RemovedSpot = { spot, catches: [], plans: [] };
  await vault.database.write(async (sql) => {
    for (const table of LINKED_TABLES) {
      const rows: Ids = await sql.getAllAsync(`SELECT id FROM ${table} WHERE spot_id = ?`, spot.id);
      removed[table] = rows.map(({ id }) => id);
    }
    await vault.spots.deleteRow(sql, spot.id);
  });
  relinkAll(vault, removed, null);
  vault.spots.forget(spot.id);
  return removed;
}

/** Brings back the spot, and its links except those that were given another spot meanwhile. */
export async function restoreSpot(vault: Vault, removed: RemovedSpot): Promise<void> {
  const restored = { ...removed };
  await vault.database.write(async (sql) => {
    await vault.spots.writeRow(sql, removed.spot);
    for (const table of LINKED_TABLES) {
      const rows: Ids = await sql.getAllAsync(
        `UPDATE ${table} SET spot_id = ? WHERE spot_id IS NULL AND id IN (SELECT value FROM json_each(?)) RETURNING id`,
        removed.spot.id,
        JSON.stringify(removed[table]),
      );
      restored[table] = rows.map(({ id }) => id);
    }
  });
  vault.spots.remember([removed.spot]);
  relinkAll(vault, restored, removed.spot.id);
}
