import { Store } from './store';

/** Something that was just done, in words, and how to take it back. */
export type UndoOffer = {
  text: string;
  takeBack: () => Promise<unknown>;
  /** For an offer that lasts so long that it would be in the way. */
  dismissible?: boolean;
};

const UNDO_MS = 10_000;

/** What can still be undone. The newest is last. */
export class Undo extends Store<{ offers: UndoOffer[] }> {
  private readonly timers = new Map<UndoOffer, ReturnType<typeof setTimeout>>();

  constructor() {
    super({ offers: [] });
  }

  offer(offer: UndoOffer, lastsMs: number = UNDO_MS): void {
    this.timers.set(
      offer,
      setTimeout(() => this.drop(offer), lastsMs),
    );
    this.set({ offers: [...this.timers.keys()] });
  }

  /** If this fails the offer stays, with no time limit. */
  async accept(offer: UndoOffer): Promise<void> {
    clearTimeout(this.timers.get(offer));
    await offer.takeBack();
    this.drop(offer);
  }

  drop(offer: UndoOffer): void {
    clearTimeout(this.timers.get(offer));
    this.timers.delete(offer);
    this.set({ offers: [...this.timers.keys()] });
  }

  clear(): void {
    this.get().offers.forEach((offer) => this.drop(offer));
  }
}
