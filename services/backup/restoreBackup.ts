import { countsOf, KINDS, type BackupRecords, type Counts } from '@/utils/backup/contents';
import { settingsToRestore, winners } from '@/utils/backup/merge';
import { step, type Control } from '../control';
import type { Photos } from '../photos/photos';
import type { Preferences } from '../preferences';
import { withLiveSpot } from '../records/links';
import type { Edit } from '../storage/commit';
import type { Vault } from '../storage/vault';
import type { Backup } from './readBackup';
import { hasUnsaved } from './unsaved';

function changesFrom({ records }: Backup, vault: Vault): BackupRecords {
  const spotIds = new Set(records.spots.map(({ id }) => id));
  const linked = <T extends { spotId: string | null }>(list: T[]): T[] =>
    list.map((record) =>
      !record.spotId || spotIds.has(record.spotId) ? record : withLiveSpot(vault, record),
    );
  return {
    spots: winners(records.spots, (id) => vault.spots.find(id)),
    catches: winners(linked(records.catches), (id) => vault.catches.find(id)),
    plans: winners(linked(records.plans), (id) => vault.plans.find(id)),
    favourites: winners(records.favourites, (id) => vault.favourites.find(id)),
  };
}

/** The backup's photos that a catch will have, and that are missing or damaged here. */
async function photosNeeded(backup: Backup, vault: Vault): Promise<Backup['photos']> {
  const changed = new Map(changesFrom(backup, vault).catches.map((fish) => [fish.id, fish]));
  const needed: Backup['photos'] = new Map();
  for (const { id } of backup.records.catches) {
    const photo = (changed.get(id) ?? vault.catches.find(id))?.photoUri;
    const jpeg = photo && backup.photos.get(photo);
    if (jpeg && !(await vault.photoFiles.read(photo))) needed.set(photo, jpeg);
  }
  return needed;
}

/**
 * Merges a backup into the vault, and gives how much was added or changed. Photos are stored first,
 * where nothing shows them. One transaction then makes the whole restore count, settings included:
 * those wait in the vault until `applyRestoredSettings`.
 */
export async function restoreBackup(
  backup: Backup,
  { vault, photos, preferences }: { vault: Vault; photos: Photos; preferences: Preferences },
  control: Control = {},
): Promise<Counts> {
  const { privateValues } = vault;
  const collections = KINDS.map((kind) => vault[kind]);
  await Promise.all(collections.map((collection) => collection.load()));
  const needed = [...(await photosNeeded(backup, vault))];
  const touched = needed.map(([id]) => id);
  const { madeAt, pickedPoint, settings } = backup.manifest;

  let counts = countsOf({ spots: [], catches: [], plans: [], favourites: [] }, 0);
  function plan(): Edit[] {
    const changes = changesFrom(backup, vault);
    counts = countsOf(changes, needed.length);
    touched.push(...changes.catches.flatMap(({ id }) => vault.catches.find(id)?.photoUri ?? []));
    const here = preferences.get();
    const lastAt = privateValues.read('lastBackupAt');
    const values = privateValues.edit(
      {
        restoredSettings: {
          units: here.units,
          ...settingsToRestore(settings, here, preferences.initial),
          onboarded: true,
        },
        recoveryCode: privateValues.read('recoveryCode') ?? backup.code,
        // Records here that no backup holds must not come to look as if this one did.
        ...(!hasUnsaved(vault, 1, lastAt) && { lastBackupAt: Math.max(lastAt ?? 0, madeAt) }),
        ...(pickedPoint &&
          pickedPoint.updatedAt > privateValues.updatedAt('manualPoint') && {
            manualPoint: { lat: pickedPoint.lat, lon: pickedPoint.lon },
          }),
      },
      { manualPoint: pickedPoint?.updatedAt },
    );
    return [
      vault.spots.edit({ put: changes.spots }),
      vault.catches.edit({ put: changes.catches }),
      vault.plans.edit({ put: changes.plans }),
      vault.favourites.edit({ put: changes.favourites }),
      values,
    ];
  }

  // Photos count for nine tenths of the progress, if there are any.
  const share = needed.length > 0 ? 0.9 : 0;
  try {
    await photos.putMany(needed, ({ done, total }) => step(control, (share * done) / total, 1));
    await vault.commit(collections, plan, ({ done, total }) =>
      step(control, share + ((1 - share) * done) / total, 1),
    );
  } finally {
    // Either the photos that were replaced, or those that were stored in vain.
    await photos.release(...touched);
  }
  return counts;
}
