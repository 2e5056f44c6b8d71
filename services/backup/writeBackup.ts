import * as v from 'valibot';
import { CarriedSettings, KINDS, type Manifest } from '@/utils/backup/contents';
import type { Settings } from '@/utils/settings';
import { step, type Control } from '../control';
import type { Stored } from '../storage/pages';
import type { Vault } from '../storage/vault';
import { frameLabel, newEnvelope, NO_PHOTO, uint32 } from './envelope';

const RECORDS_PER_FRAME = 100;

/** `incomplete` is true if a photo or some records were too damaged to be included. */
export type Written = { madeAt: number; incomplete: boolean };

const jsonBytes = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value));

function chunks<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / RECORDS_PER_FRAME) }, (_, i) =>
    items.slice(i * RECORDS_PER_FRAME, (i + 1) * RECORDS_PER_FRAME),
  );
}

/** Hands the file to `write` piece by piece, with one photo in memory at a time. */
export async function writeBackup(
  vault: Vault,
  settings: Settings,
  code: string,
  write: (bytes: Uint8Array) => void,
  control: Control = {},
): Promise<Written> {
  await Promise.all(KINDS.map((kind) => vault[kind].load()));
  const pages = KINDS.flatMap((kind) =>
    chunks<Stored>(vault[kind].get().items).map((records) => ({ kind, records })),
  );
  const photos = new Set<string>();
  for (const { photoUri } of vault.catches.get().items) if (photoUri) photos.add(photoUri);
  const point = vault.privateValues.read('manualPoint');
  const manifest: Manifest = {
    madeAt: Date.now(),
    settings: v.parse(CarriedSettings, settings),
    pickedPoint: point
      ? { ...point, updatedAt: vault.privateValues.updatedAt('manualPoint') }
      : null,
    recordFrames: pages.map(({ kind }) => kind),
    photos: [...photos],
  };

  const { header, aes } = await newEnvelope(code);
  write(header);
  let index = 0;
  async function writeFrame(plain: Uint8Array): Promise<void> {
    step(control, index, 1 + pages.length + photos.size);
    const sealed = await aes.sealBytes(frameLabel(index++), plain);
    write(uint32(sealed.length));
    write(sealed);
  }

  let incomplete = KINDS.some((kind) => !vault[kind].isWhole);
  await writeFrame(jsonBytes(manifest));
  for (const { records } of pages) await writeFrame(jsonBytes(records));
  for (const id of photos) {
    const jpeg = await vault.photoFiles.read(id);
    incomplete ||= !jpeg;
    await writeFrame(jpeg ?? NO_PHOTO);
  }
  return { madeAt: manifest.madeAt, incomplete };
}
