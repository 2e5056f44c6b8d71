import { distanceM, type Point } from '@/utils/geography';
import { isUsable, weatherCell, type WeatherSnapshot } from '@/utils/weather/snapshot';
import { rowLabel } from '../storage/cipher';
import { newId, type Vault } from '../storage/vault';

export interface SnapshotCache {
  /** The place's own usable snapshot; else the nearest usable within 25 km; else its own as it is. */
  find(point: Point, now: number): Promise<WeatherSnapshot | null>;
  put(snapshot: WeatherSnapshot): Promise<void>;
  markUsed(snapshot: WeatherSnapshot): Promise<void>;
}

const MOST_PLACES = 20;
const NEARBY_M = 25_000;

/** A counter orders use, because the clock can be set back. */
const NEXT_USE = '(SELECT coalesce(max(used), 0) + 1 FROM weather)';

type Cell = Point & { id: string };

/** Rows have random ids, and their cell is sealed apart so that a launch opens one snapshot, not 20. */
export class SealedCache implements SnapshotCache {
  constructor(private readonly vault: Vault) {}

  private async cells(): Promise<{ row: string; cell: Cell }[]> {
    const rows = await this.vault.database.read((sql) =>
      sql.getAllAsync<{ id: string; sealed_cell: string }>(
        'SELECT id, sealed_cell FROM weather ORDER BY used DESC',
      ),
    );
    return rows.flatMap(({ id, sealed_cell }) => {
      const cell = this.vault.cipher.open<Cell>(rowLabel('weather-cell', id), sealed_cell);
      return cell ? [{ row: id, cell }] : [];
    });
  }

  async find(point: Point, now: number): Promise<WeatherSnapshot | null> {
    const own = weatherCell(point).id;
    const candidates = (await this.cells())
      .map(({ row, cell }) => ({ row, distance: cell.id === own ? -1 : distanceM(point, cell) }))
      .filter(({ distance }) => distance <= NEARBY_M)
      .sort((a, b) => a.distance - b.distance);

    let unusable: WeatherSnapshot | null = null;
    for (const { row } of candidates) {
      const [stored] = await this.vault.database.read((sql) =>
        sql.getAllAsync<{ sealed: string }>('SELECT sealed FROM weather WHERE id = ?', row),
      );
      const snapshot =
        stored && this.vault.cipher.open<WeatherSnapshot>(rowLabel('weather', row), stored.sealed);
      if (snapshot && isUsable(snapshot, now)) return snapshot;
      if (snapshot?.id === own) unusable = snapshot;
    }
    return unusable;
  }

  async put(snapshot: WeatherSnapshot): Promise<void> {
    const { cipher, database } = this.vault;
    const row = (await this.cells()).find(({ cell }) => cell.id === snapshot.id)?.row ?? newId();
    await database.write(async (sql) => {
      await sql.runAsync(
        `INSERT OR REPLACE INTO weather (id, used, sealed_cell, sealed) VALUES (?, ${NEXT_USE}, ?, ?)`,
        row,
        cipher.seal(rowLabel('weather-cell', row), weatherCell(snapshot)),
        cipher.seal(rowLabel('weather', row), snapshot),
      );
      await sql.runAsync(
        'DELETE FROM weather WHERE id NOT IN (SELECT id FROM weather ORDER BY used DESC LIMIT ?)',
        MOST_PLACES,
      );
    });
  }

  async markUsed(snapshot: WeatherSnapshot): Promise<void> {
    const cells = await this.cells();
    const rank = cells.findIndex(({ cell }) => cell.id === snapshot.id);
    if (rank < 1) return;
    await this.vault.database.write((sql) =>
      sql.runAsync(`UPDATE weather SET used = ${NEXT_USE} WHERE id = ?`, cells[rank].row),
    );
  }
}

/** Sample weather must never enter the real cache, nor be mixed with it. */
export const NO_CACHE: SnapshotCache = {
  find: async () => null,
  put: async () => undefined,
  markUsed: async () => undefined,
};
