import { errorText } from '@/utils/errors';
import {
  isOlderThan,
  isUsable,
  REFRESH_AFTER,
  weatherCell,
  type WeatherSnapshot,
} from '@/utils/weather/snapshot';
import type { Place } from '../location/places';
import { Store } from '../store';
import type { SnapshotCache } from './cache';
import type { WeatherSource } from './source';

/** The place and its snapshot change together, so one place's weather never shows under another. */
export type Forecast = {
  place: Place | null;
  snapshot: WeatherSnapshot | null;
  refreshing: boolean;
  /** Why the last refresh for this place failed. */
  problem: string | null;
};

const cellOf = (place: Place | null): string | null => place && weatherCell(place).id;

/** Shows the cache at once, and refreshes behind it. */
export class Forecaster extends Store<Forecast> {
  private wanted: Place | null = null;
  private readonly requests = new Map<string, Promise<Partial<Forecast>>>();

  constructor(
    private readonly source: WeatherSource | null,
    private readonly cache: SnapshotCache,
  ) {
    super({ place: null, snapshot: null, refreshing: false, problem: null });
  }

  /** Resolves once the cached weather shows. */
  async show(place: Place | null): Promise<void> {
    this.wanted = place;
    if (cellOf(place) === cellOf(this.get().place)) return this.set({ place });
    const snapshot = place && (await this.cached(place));
    if (this.wanted !== place) return;
    this.set({ place, snapshot, refreshing: false, problem: null });
    void this.refreshIfDue();
    if (snapshot) this.cache.markUsed(snapshot).catch(() => undefined);
  }

  async refreshIfDue(): Promise<void> {
    const [{ place, snapshot }, now] = [this.get(), Date.now()];
    const current =
      snapshot?.id === cellOf(place) &&
      isUsable(snapshot, now) &&
      !isOlderThan(REFRESH_AFTER, snapshot, now);
    if (!current) await this.refresh();
  }

  async refresh(): Promise<void> {
    const { place } = this.get();
    if (!place || !this.source) return;
    const cell = weatherCell(place).id;
    const request =
      this.requests.get(cell) ??
      this.request(this.source, place).finally(() => this.requests.delete(cell));
    this.requests.set(cell, request);
    this.set({ refreshing: true });
    const outcome = await request;
    if (cell === cellOf(this.get().place)) this.set({ ...outcome, refreshing: false });
  }

  private async request(source: WeatherSource, place: Place): Promise<Partial<Forecast>> {
    try {
      const snapshot = await source.fetch(place.lat, place.lon);
      if (!isUsable(snapshot, Date.now())) {
        const kept = await this.cached(place);
        if (kept && isUsable(kept, Date.now()))
          return { snapshot: kept, problem: 'The weather reply had nothing for this hour.' };
      }
      const problem = await this.cache.put(snapshot).then(
        () => null,
        (error: unknown) => `This weather could not be kept for offline use. ${errorText(error)}`,
      );
      return { snapshot, problem };
    } catch (error) {
      // What is on screen may have run out since, while a neighbour's snapshot has not.
      const { snapshot: shown } = this.get();
      const spare = shown && isUsable(shown, Date.now()) ? null : await this.cached(place);
      return { problem: errorText(error), ...(spare && { snapshot: spare }) };
    }
  }

  /** Weather that is already here, with no request made. An unreadable cache is an empty one. */
  cached(place: Pick<Place, 'lat' | 'lon'>): Promise<WeatherSnapshot | null> {
    return this.cache.find(place, Date.now()).catch(() => null);
  }
}
