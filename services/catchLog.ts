import type { Catch } from '@/utils/catches/catch';
import { listPhotos, removePhoto } from './photos/folder';
import type { Vault } from './storage/vault';

/** A photo that cannot be removed now is swept up at the next launch. */
export async function dropPhoto(name: string | null | undefined): Promise<void> {
  if (name) await removePhoto(name).catch(() => undefined);
}

/** The record is written first, so that a failure never leaves a catch without its photo. */
export async function saveCatch({ catches }: Vault, fish: Catch): Promise<void> {
  const replaced = catches.peek(fish.id)?.photoUri;
  await catches.save(fish);
  if (replaced !== fish.photoUri) await dropPhoto(replaced);
}

export async function removeCatch({ catches }: Vault, fish: Catch): Promise<void> {
  await catches.remove(fish.id);
  await dropPhoto(fish.photoUri);
}

/** Loads the spots and the catches, then removes photos that a kill left without a catch. */
export async function loadAndSweep({ spots, catches }: Vault): Promise<void> {
  // Listed first, so that a photo in a form that is open by now is not among them.
  const photos = await listPhotos().catch(() => []);
  await spots.load();
  await catches.load();
  const { items, loaded, damaged } = catches.get();
  if (!loaded || damaged > 0 || photos.length === 0) return;
  const used = new Set(items.map(({ photoUri }) => photoUri));
  await Promise.all(photos.filter((name) => !used.has(name)).map(dropPhoto));
}
