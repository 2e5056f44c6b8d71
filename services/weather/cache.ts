import { randomUUID } from 'expo-crypto';
import { distanceM, type Point } from '@/utils/geography';
import { isUsable, weatherCell, type WeatherSnapshot } from '@/utils/weather/snapshot';
import type { CacheFile } from '../storage/cacheFile';

export interface SnapshotCache {
  /** The place's own usable snapshot; else the nearest usable within 25 km; else its own as it is. */
  find(point: Point, now: number): Promise<WeatherSnapshot | null>;
  put(snapshot: WeatherSnapshot): Promise<void>;
  markUsed(snapshot: WeatherSnapshot): Promise<void>;
}

const MOST_PLACES = 20;
const NEARBY_M = 25_000;

/** `row` is a random id, which gives nothing away. `passing` marks a position that was passed through. */
type Entry = Point & { row: string; id: string; fetchedAt: number; passing: boolean };

const INDEX = 'index';

/** An index lists the places, the last used first, so that a launch opens one snapshot and not 20. */
export class SealedCache implements SnapshotCache {
  private entries: Entry[] | undefined;

  constructor(private readonly file: CacheFile) {}

  private async index(): Promise<Entry[]> {
    const stored = this.entries ?? (await this.file.read<Entry[]>(INDEX));
    return (this.entries ??= stored ?? []);
  }

  private store(first: Entry, values: Record<string, WeatherSnapshot> = {}): Promise<void> {
    const others = (this.entries ?? []).filter(({ id }) => id !== first.id);
    this.entries = [first, ...others].slice(0, MOST_PLACES);
    return this.file.write(
      { ...values, [INDEX]: this.entries },
      this.entries.map(({ row }) => row),
    );
  }

  async find(point: Point, now: number): Promise<WeatherSnapshot | null> {
    const own = weatherCell(point).id;
    const candidates = (await this.index())
      .map((entry) => ({
        row: entry.row,
        distance: entry.id === own ? -1 : distanceM(point, entry),
      }))
      .filter(({ distance }) => distance <= NEARBY_M)
      .sort((a, b) => a.distance - b.distance);

    let unusable: WeatherSnapshot | null = null;
    for (const { row } of candidates) {
      const snapshot = await this.file.read<WeatherSnapshot>(row);
      if (snapshot && isUsable(snapshot, now)) return snapshot;
      if (snapshot?.id === own) unusable = snapshot;
    }
    return unusable;
  }

  async put(snapshot: WeatherSnapshot): Promise<void> {
    const { id, lat, lon, fetchedAt } = snapshot;
    const row = (await this.index()).find((entry) => entry.id === id)?.row ?? randomUUID();
    await this.store({ row, id, lat, lon, fetchedAt, passing: false }, { [row]: snapshot });
  }

  async markUsed(snapshot: WeatherSnapshot): Promise<void> {
    const entries = await this.index();
    const rank = entries.findIndex(({ id }) => id === snapshot.id);
    if (rank > 0) await this.store(entries[rank]);
  }
}

/** Sample weather must never enter the real cache, nor be mixed with it. */
export const NO_CACHE: SnapshotCache = {
  find: async () => null,
  put: async () => undefined,
  markUsed: async () => undefined,
};
