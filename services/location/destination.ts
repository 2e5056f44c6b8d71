import { Store } from '../store';

/** Each setting out is a new object, even for the same spot. */
export type Trip = { spotId: string };

/** The spot that the user is on the way to. It is held in memory only. */
export class Destination extends Store<{ trip: Trip | null }> {
  constructor() {
    super({ trip: null });
  }

  goTo(spotId: string): void {
    this.set({ trip: { spotId } });
  }

  stop(): void {
    this.set({ trip: null });
  }
}
