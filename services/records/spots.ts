import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import type { OnProgress } from '@/utils/progress';
import { SpotSchema, type NewSpot, type Spot } from '@/utils/spots/spot';
import type { Vault } from '../storage/vault';
import { linkedTo, relinking, unlinking, type Links } from './links';
import { Records, updating } from './records';

/** All that it takes to undo a deletion. It is held in memory only. */
export type RemovedSpots = { spots: Spot[]; catches: Links; plans: Links };

export class Spots extends Records<Spot> {
  constructor(private readonly vault: Vault) {
    super(vault.spots);
  }

  async add(fields: NewSpot): Promise<Spot> {
    return (await this.addMany([fields]))[0];
  }

  /** Saves all of them, or none. */
  async addMany(list: NewSpot[], onProgress?: OnProgress): Promise<Spot[]> {
    const now = Date.now();
    const put = list.map((fields) =>
      v.parse(SpotSchema, { ...fields, id: randomUUID(), createdAt: now, updatedAt: now }),
    );
    await this.vault.commit([this.collection], () => [this.collection.edit({ put })], onProgress);
    return put;
  }

  update(id: string, changes: Partial<NewSpot>): Promise<void> {
    return this.vault.commit([this.collection], () =>
      updating<Spot>(this.collection, id, changes, SpotSchema),
    );
  }

  /** How many catches and plans would lose their spot. */
  async countLinks(ids: string[]): Promise<{ catches: number; plans: number }> {
    const [{ catches, plans }, spotIds] = [this.vault, new Set(ids)];
    await Promise.all([catches.load(), plans.load()]);
    return { catches: linkedTo(catches, spotIds).length, plans: linkedTo(plans, spotIds).length };
  }

  /** Deletes the spots, and clears them from catches and plans in the same transaction. */
  async remove(ids: string[], onProgress?: OnProgress): Promise<RemovedSpots> {
    const [{ spots, catches, plans }, spotIds] = [this.vault, new Set(ids)];
    const removed: RemovedSpots = { spots: [], catches: new Map(), plans: new Map() };
    await this.vault.commit(
      [spots, catches, plans],
      () => {
        removed.spots = [...spotIds].flatMap((id) => spots.find(id) ?? []);
        return [
          unlinking(catches, spotIds, removed.catches),
          unlinking(plans, spotIds, removed.plans),
          spots.edit({ remove: ids }),
        ];
      },
      onProgress,
    );
    return removed;
  }

  restore(removed: RemovedSpots): Promise<void> {
    const { spots, catches, plans } = this.vault;
    return this.vault.commit([spots, catches, plans], () => [
      spots.edit({ put: removed.spots }),
      relinking(catches, removed.catches),
      relinking(plans, removed.plans),
    ]);
  }
}
