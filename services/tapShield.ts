import { Store } from './store';

/** A point in the window. */
export type Tap = { x: number; y: number };

class LastTap extends Store<{ tap: Tap | null }> {
  shield(tap: Tap): void {
    this.set({ tap });
  }

  lift(tap: Tap): void {
    if (this.get().tap === tap) this.set({ tap: null });
  }
}

/** The tap whose place is shielded from a second one. There is one for all of the app's windows. */
export const lastTap = new LastTap({ tap: null });
