import * as LocalAuthentication from 'expo-local-authentication';
import type { AppStateStatus } from 'react-native';
import { errorText, UserError } from '@/utils/errors';
import { MINUTE } from '@/utils/time';
import type { Preferences } from '../preferences';
import { Store } from '../store';
import { hideInSwitcher } from './switcher';

export type LockState = {
  locked: boolean;
  /** Out of the foreground with the lock on: covered, but not yet asking. */
  away: boolean;
  /** Why the last attempt did not pass. */
  refusal: string | null;
  /** The lock is on, but the device has no screen lock left to ask with. */
  deviceLockLost: boolean;
};

export const hasDeviceLock = async (): Promise<boolean> =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

function refusalText(error: LocalAuthentication.LocalAuthenticationError): string {
  if (error === 'lockout')
    return 'Too many attempts. Wait a moment, or unlock your phone with its PIN, then try again.';
  return error.endsWith('cancel')
    ? 'The check was cancelled.'
    : 'Your phone could not confirm that it is you.';
}

/** The device's own lock, biometrics falling back to its PIN, in front of the app. */
export class Lock extends Store<LockState> {
  private leftAt: number | null = null;
  private asking = false;

  constructor(private readonly preferences: Preferences) {
    super({ locked: false, away: false, refusal: null, deviceLockLost: false });
  }

  /** Resolves when the app may open: at once without the lock, else when it has passed. */
  async requireUnlock(): Promise<void> {
    const { lockEnabled } = this.preferences.get();
    this.set({ locked: lockEnabled, deviceLockLost: false });
    // The cover that the app draws itself stays, should the system refuse this.
    hideInSwitcher(lockEnabled).catch(() => undefined);
    if (lockEnabled) void this.unlock();
    await this.opened();
  }

  opened(): Promise<void> {
    return new Promise((resolve) => {
      if (!this.get().locked) return resolve();
      const stop = this.subscribe(() => {
        if (this.get().locked) return;
        stop();
        resolve();
      });
    });
  }

  async unlock(): Promise<void> {
    if (this.asking) return;
    try {
      const deviceLockLost = !(await this.challenge('Unlock Fishing Assistant'));
      this.set({ locked: false, refusal: null, deviceLockLost });
    } catch (error) {
      this.set({ refusal: errorText(error) });
    }
  }

  /** With the lock on, rejects unless the device's lock passes. */
  async confirm(reason: string): Promise<void> {
    if (this.preferences.get().lockEnabled) await this.challenge(reason);
  }

  /** Rejects, changing nothing, unless the device's lock passes. */
  async turn(on: boolean): Promise<void> {
    const asked = await this.challenge(`Turn app lock ${on ? 'on' : 'off'}`);
    if (on && !asked) throw new UserError('This device has no screen lock to use.');
    await this.preferences.change({ lockEnabled: on });
    this.set({ deviceLockLost: false });
    await hideInSwitcher(on);
  }

  follow(status: AppStateStatus): void {
    if (status !== 'active') {
      if (status === 'background') this.leftAt ??= Date.now();
      return this.set({ away: this.preferences.get().lockEnabled });
    }
    const absence = this.leftAt === null ? 0 : Date.now() - this.leftAt;
    const due = this.preferences.get().lockEnabled && (absence >= MINUTE || absence < 0);
    this.leftAt = null;
    this.set({ away: false, locked: this.get().locked || due });
    if (due) void this.unlock();
  }

  /** True if it passed and false if the device has no lock. Otherwise it rejects with the reason. */
  private async challenge(promptMessage: string): Promise<boolean> {
    this.asking = true;
    try {
      if (!(await hasDeviceLock())) return false;
      const result = await LocalAuthentication.authenticateAsync({ promptMessage });
      if (!result.success) throw new UserError(refusalText(result.error));
      // Android's PIN screen is another activity, so answering it looked like leaving the app.
      this.leftAt = null;
      return true;
    } finally {
      this.asking = false;
    }
  }
}
