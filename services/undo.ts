import type { Spot } from '@/utils/spots/spot';
import { removeSpot, restoreSpot, type RemovedSpot } from './storage/spotRemoval';
import type { Vault } from './storage/vault';
import { Store } from './store';

const UNDO_MS = 10_000;

/** Deletes spots at once, and remembers each for ten seconds. The newest is last. */
export class SpotUndo extends Store<{ removed: RemovedSpot[] }> {
  private readonly timers = new Map<RemovedSpot, ReturnType<typeof setTimeout>>();

  constructor(private readonly vault: Vault) {
    super({ removed: [] });
  }

  async remove(spot: Spot): Promise<void> {
    const removed = await removeSpot(this.vault, spot);
    this.timers.set(
      removed,
      setTimeout(() => this.drop(removed), UNDO_MS),
    );
    this.set({ removed: [...this.timers.keys()] });
  }

  /** If this fails the offer stays, with no time limit. */
  async restore(removed: RemovedSpot): Promise<void> {
    clearTimeout(this.timers.get(removed));
    await restoreSpot(this.vault, removed);
    this.drop(removed);
  }

  clear(): void {
    this.get().removed.forEach((removed) => this.drop(removed));
  }

  private drop(removed: RemovedSpot): void {
    clearTimeout(this.timers.get(removed));
    this.timers.delete(removed);
    this.set({ removed: [...this.timers.keys()] });
  }
}
