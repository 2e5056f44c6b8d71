import { errorText } from '@/utils/errors';
import type { Progress } from '@/utils/progress';
import { eraseEverything, noteErasing, wasErasing } from './erase';
import type { Lock } from './lock/lock';
import type { Preferences } from './preferences';
import { openServices, type Services } from './services';
import { Unreadable } from './storage/failures';
import { Store } from './store';

export type StartupFailure = {
  text: string;
  /** The data may never open again, so that starting anew is a way out. */
  hopeless: boolean;
  /** How many times in a row opening has failed. */
  attempts: number;
};

/** With none of them, the app is still opening. */
export type StartupState = {
  services: Services | null;
  upgrade: Progress | null;
  failure: StartupFailure | null;
};

const OPENING: StartupState = { services: null, upgrade: null, failure: null };

/** Takes the app from nothing to open: settings, then the lock, and only then the key and the data. */
export class Startup extends Store<StartupState> {
  private erasing = false;

  constructor(
    private readonly preferences: Preferences,
    private readonly lock: Lock,
  ) {
    super(OPENING);
  }

  /** An earlier failure stays on screen until this one has its outcome. */
  async open(): Promise<void> {
    try {
      if (this.erasing || (await wasErasing())) await eraseEverything(this.preferences);
      this.erasing = false;
      await this.preferences.load();
      await this.lock.requireUnlock();
      const { onboarded } = this.preferences.get();
      const services = await openServices({
        expectData: onboarded,
        onProgress: (upgrade) => this.set({ upgrade }),
      });
      this.set({ ...OPENING, services });
      if (onboarded) services.resume();
    } catch (error) {
      const attempts = (this.get().failure?.attempts ?? 0) + 1;
      const failure = { text: errorText(error), hopeless: error instanceof Unreadable, attempts };
      this.set({ ...OPENING, failure });
    }
  }

  async erase(): Promise<void> {
    this.erasing = true;
    await noteErasing();
    const { services } = this.get();
    this.set(OPENING);
    // Even a database that will not close is deleted next.
    await services?.close().catch(() => undefined);
    await this.open();
  }
}
