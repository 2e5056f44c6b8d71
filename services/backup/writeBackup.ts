import * as v from 'valibot';
import { CarriedSettings, KINDS, type Manifest } from '@/utils/backup/contents';
import type { Settings } from '@/utils/settings';
import { step, type Control } from '../control';
import type { Stored } from '../storage/pages';
import type { Vault } from '../storage/vault';
import { frameLabel, newEnvelope, NO_PHOTO, uint32 } from './envelope';

const RECORDS_PER_FRAME = 100;
const FRAMES_AHEAD = 2;

/** `incomplete` is true if a photo or some records were too damaged to be included. */
export type Written = { madeAt: number; incomplete: boolean };

const jsonBytes = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value));

function chunks<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / RECORDS_PER_FRAME) }, (_, i) =>
    items.slice(i * RECORDS_PER_FRAME, (i + 1) * RECORDS_PER_FRAME),
  );
}

/** Hands the file to `write` piece by piece, with three photos in memory at most. */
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
  let incomplete = KINDS.some((kind) => !vault[kind].isWhole);
  const frames = [
    async () => jsonBytes(manifest),
    ...pages.map(
      ({ records }) =>
        async () =>
          jsonBytes(records),
    ),
    ...manifest.photos.map((id) => async () => {
      const jpeg = await vault.photoFiles.read(id);
      incomplete ||= !jpeg;
      return jpeg ?? NO_PHOTO;
    }),
  ];

  // The cipher runs off this thread, so the next frames are sealed while one is written.
  const sealing: Promise<Uint8Array>[] = [];
  function seal(index: number): void {
    const sealed = frames[index]?.().then((plain) => aes.sealBytes(frameLabel(index), plain));
    if (!sealed) return;
    // Its failure is reported when its turn comes, unless the backup has ended by then.
    sealed.catch(() => undefined);
    sealing.push(sealed);
  }
  for (let index = 0; index < FRAMES_AHEAD; index++) seal(index);
  for (let index = 0, next; (next = sealing.shift()); index++) {
    step(control, index, frames.length);
    seal(index + FRAMES_AHEAD);
    const sealed = await next;
    write(uint32(sealed.length));
    write(sealed);
  }
  return { madeAt: manifest.madeAt, incomplete };
}
