import AsyncStorage from '@react-native-async-storage/async-storage';
import { errorText, UserError } from '@/utils/errors';
import type { Lock } from './lock/lock';
import { removeAllPhotos } from './photos/folder';
import type { Preferences } from './preferences';
import { openServices, type Services } from './services';
import { NewerFormat } from './storage/database';
import { destroyVault, KeyUnreadable } from './storage/vault';
import { Store } from './store';

/** With neither a services nor a failure, the app is still opening. */
export type Launch = {
  services: Services | null;
  failure: { text: string; erasable: boolean } | null;
};

/** Set before an erase and cleared after it, so that an interrupted one finishes at the next start. */
const ERASING = 'erasing';

function failureText(error: unknown): string {
  if (error instanceof KeyUnreadable) {
    return 'Your data is here, but the key that opens it could not be read. This can pass after a restart of the phone. A key never moves to a new phone or back from a backup. Nothing has been changed.';
  }
  if (error instanceof NewerFormat) {
    return 'Your data was saved by a newer version of this app. Update the app to open it. Nothing has been changed.';
  }
  return `Your data could not be opened: ${errorText(error)}`;
}

/** Takes the app from nothing to open: settings, then the lock, and only then the key and the data. */
export class Startup extends Store<Launch> {
  constructor(
    private readonly preferences: Preferences,
    private readonly lock: Lock,
  ) {
    super({ services: null, failure: null });
  }

  async open(): Promise<void> {
    this.set({ services: null, failure: null });
    let admitted = false;
    try {
      if ((await AsyncStorage.getItem(ERASING)) === 'true') await this.finishErase();
      await this.preferences.load();
      await this.lock.requireUnlock();
      admitted = true;
      const services = await openServices();
      this.set({ services });
      if (this.preferences.get().onboarded) services.resume();
    } catch (error) {
      this.set({ failure: { text: failureText(error), erasable: admitted } });
    }
  }

  async erase(): Promise<void> {
    await AsyncStorage.setItem(ERASING, 'true');
    const { services } = this.get();
    this.set({ services: null, failure: null });
    // Even a database that will not close is deleted next.
    await services?.close().catch(() => undefined);
    await this.open();
  }

  private async finishErase(): Promise<void> {
    try {
      await destroyVault();
      await removeAllPhotos();
      await this.preferences.erase();
      await AsyncStorage.removeItem(ERASING);
    } catch (error) {
      throw new UserError(
        `An erase did not finish, and Retry will complete it. ${errorText(error)}`,
      );
    }
  }
}
