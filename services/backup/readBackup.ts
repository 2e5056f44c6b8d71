import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import {
  countsOf,
  ManifestSchema,
  RECORD_SCHEMAS,
  type BackupRecords,
  type Counts,
  type Manifest,
} from '@/utils/backup/contents';
import { UserError } from '@/utils/errors';
import { step, type Control } from '../control';
import type { PickedFile } from '../files/pickFile';
import type { Aes } from '../storage/aes';
import {
  frameLabel,
  HEADER_BYTES,
  LENGTH_BYTES,
  NO_PHOTO,
  openEnvelope,
  readUint32,
  REFUSALS,
} from './envelope';

export type BackupFile = Pick<PickedFile, 'size' | 'read'>;

/** A backup that has been checked from end to end. Its photos stay in the file until asked for. */
export type Backup = {
  code: string;
  manifest: Manifest;
  records: BackupRecords;
  counts: Counts;
  photos: Map<string, () => Promise<Uint8Array>>;
};

/** Far more than the largest photo or frame of records. */
const MOST_FRAME_BYTES = 32_000_000;

type Frame = { index: number; start: number };

async function readFrame(
  file: BackupFile,
  aes: Aes,
  { index, start }: Frame,
): Promise<{ plain: Uint8Array; next: Frame }> {
  if (start + LENGTH_BYTES > file.size) throw new UserError(REFUSALS.cutOff);
  const length = readUint32(await file.read(start, LENGTH_BYTES));
  const end = start + LENGTH_BYTES + length;
  if (length > MOST_FRAME_BYTES) throw new UserError(REFUSALS.altered);
  if (end > file.size) throw new UserError(REFUSALS.cutOff);
  const sealed = await file.read(start + LENGTH_BYTES, length);
  const plain = await aes.openBytes(frameLabel(index), sealed).catch(() => {
    throw new UserError(REFUSALS.altered);
  });
  return { plain, next: { index: index + 1, start: end } };
}

function checked<T>(schema: v.GenericSchema<unknown, T>, plain: Uint8Array): T {
  try {
    return v.parse(schema, JSON.parse(utf8toString(plain)), { abortEarly: true });
  } catch {
    throw new UserError(REFUSALS.badRecord);
  }
}

/** Rejects, saying what is wrong, unless every byte and every record of the file is sound. */
export async function readBackup(
  file: BackupFile,
  code: string,
  control: Control = {},
): Promise<Backup> {
  const aes = await openEnvelope(await file.read(0, HEADER_BYTES), code);
  let frame: Frame = { index: 0, start: HEADER_BYTES };
  async function nextFrame(): Promise<Uint8Array> {
    step(control, frame.start, file.size);
    const { plain, next } = await readFrame(file, aes, frame);
    frame = next;
    return plain;
  }

  const manifest = checked(ManifestSchema, await nextFrame());
  const records: BackupRecords = { spots: [], catches: [], plans: [], favourites: [] };
  const seen = new Set<string>();
  for (const kind of manifest.recordFrames) {
    const list: { id: string }[] = records[kind];
    for (const record of checked<{ id: string }[]>(
      v.array(RECORD_SCHEMAS[kind]),
      await nextFrame(),
    )) {
      if (seen.has(`${kind} ${record.id}`)) throw new UserError(REFUSALS.badRecord);
      seen.add(`${kind} ${record.id}`);
      list.push(record);
    }
  }

  const photos: Backup['photos'] = new Map();
  for (const id of manifest.photos) {
    const at = frame;
    if ((await nextFrame()).length > NO_PHOTO.length)
      photos.set(id, async () => (await readFrame(file, aes, at)).plain);
  }
  if (frame.start !== file.size) throw new UserError(REFUSALS.altered);

  return { code, manifest, records, photos, counts: countsOf(records, photos.size) };
}
