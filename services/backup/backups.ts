import { format } from 'date-fns/format';
import { getRandomValues } from 'expo-crypto';
import type { Counts } from '@/utils/backup/contents';
import { newRecoveryCode } from '@/utils/backup/recoveryCode';
import type { Control } from '../control';
import { saveFile } from '../files/saveFile';
import type { Photos } from '../photos/photos';
import type { Preferences } from '../preferences';
import type { Vault } from '../storage/vault';
import type { Backup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { hasUnsaved } from './unsaved';
import { writeBackup, type Written } from './writeBackup';

const REMIND_FROM = 10;

/** Making and restoring backups. */
export class Backups {
  /** Tells of a change to when the last backup was made, or to the reminder. */
  readonly subscribe: (listener: () => void) => () => void;

  constructor(
    private readonly vault: Vault,
    private readonly photos: Photos,
    private readonly preferences: Preferences,
  ) {
    this.subscribe = (listener) => {
      const stores = [vault.privateValues.rows, vault.spots, vault.catches, vault.plans];
      const stops = stores.map((store) => store.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    };
  }

  readonly lastMadeAt = (): number | undefined => this.vault.privateValues.read('lastBackupAt');

  /** Whether ten records are in no backup. Once dismissed, it takes ten more. */
  readonly isReminderDue = (): boolean => {
    const dismissedAt = this.vault.privateValues.read('backupReminderAt');
    const since = Math.max(this.lastMadeAt() ?? -Infinity, dismissedAt ?? -Infinity);
    return hasUnsaved(this.vault, REMIND_FROM, since);
  };

  dismissReminder(): Promise<void> {
    return this.vault.privateValues.write('backupReminderAt', Date.now());
  }

  /** Made when it is first asked for, and the same from then on. */
  async recoveryCode(): Promise<string> {
    const { privateValues } = this.vault;
    const fresh = newRecoveryCode((count) => getRandomValues(new Uint8Array(count)));
    await this.vault.commit([], () =>
      privateValues.read('recoveryCode') ? [] : [privateValues.edit({ recoveryCode: fresh })],
    );
    return privateValues.read('recoveryCode') ?? fresh;
  }

  /** Writes a backup to where the user chooses. Rejects with `Cancelled` if they back out. */
  async save(control: Control = {}): Promise<Written> {
    const code = await this.recoveryCode();
    const written = await saveFile(
      `fishing-${format(Date.now(), 'yyyy-MM-dd-HHmmss')}.fishbackup`,
      (write) => writeBackup(this.vault, this.preferences.get(), code, write, control),
      control.signal,
    );
    // The backup is made, even if there is no room to note that.
    await this.vault.privateValues.write('lastBackupAt', written.madeAt).catch(() => undefined);
    return written;
  }

  restore(backup: Backup, control?: Control): Promise<Counts> {
    const { vault, photos, preferences } = this;
    return restoreBackup(backup, { vault, photos, preferences }, control);
  }

  /** Ends a restore, or one that a kill interrupted at this step. If it fails, the next launch does. */
  async applyRestoredSettings(): Promise<void> {
    const { privateValues } = this.vault;
    const settings = privateValues.read('restoredSettings');
    if (!settings) return;
    await this.preferences.store(settings);
    await privateValues.write('restoredSettings', null);
  }
}
