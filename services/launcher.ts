import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { causeOf } from '@/utils/text';
import { Clock } from './clock';
import { Lock } from './lock/lock';
import { openLogbook, type Logbook } from './logbook';
import { removeAllPhotos } from './photos/folder';
import { Preferences } from './preferences';
import { NewerFormat } from './storage/database';
import { destroyVault, KeyUnreadable } from './storage/vault';
import { Store } from './store';

/** With neither a logbook nor a failure, the app is still opening. */
export type Launch = {
  logbook: Logbook | null;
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
  return `Your data could not be opened: ${causeOf(error)}`;
}

/** Takes the app from nothing to open: settings, then the lock, and only then the key and the data. */
export class Launcher extends Store<Launch> {
  readonly clock = new Clock();
  readonly preferences = new Preferences();
  readonly lock = new Lock(this.preferences);

  constructor() {
    super({ logbook: null, failure: null });
  }

  /** Opens the app and follows the device, until the returned function is called. */
  start(): () => Promise<void> {
    void this.open();
    const stopClock = this.clock.run();
    const foreground = AppState.addEventListener('change', (status) => {
      this.lock.follow(status);
      if (status === 'active') void this.lock.opened().then(() => this.get().logbook?.resume());
    });
    return async () => {
      stopClock();
      foreground.remove();
      await this.get().logbook?.close();
    };
  }

  async open(): Promise<void> {
    this.set({ logbook: null, failure: null });
    let admitted = false;
    try {
      if ((await AsyncStorage.getItem(ERASING)) === 'true') await this.finishErase();
      await this.preferences.load();
      await this.lock.admit();
      admitted = true;
      const logbook = await openLogbook();
      this.set({ logbook });
      if (this.preferences.get().onboarded) logbook.resume();
    } catch (error) {
      this.set({ failure: { text: failureText(error), erasable: admitted } });
    }
  }

  async erase(): Promise<void> {
    await AsyncStorage.setItem(ERASING, 'true');
    const { logbook } = this.get();
    this.set({ logbook: null, failure: null });
    // Even a database that will not close is deleted next.
    await logbook?.close().catch(() => undefined);
    await this.open();
  }

  private async finishErase(): Promise<void> {
    try {
      await destroyVault();
      await removeAllPhotos();
      await this.preferences.erase();
      await AsyncStorage.removeItem(ERASING);
    } catch (error) {
      throw new Error(`An erase did not finish, and Retry will complete it. ${causeOf(error)}`);
    }
  }
}
