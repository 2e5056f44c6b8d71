import { buf as crc32 } from 'crc-32';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { UserError } from '../errors';
import { BAD_ARCHIVE, MOST_BYTES, NO_KML, TOO_LARGE } from './refusals';

/** Deflate packs about 1,000 to 1 at best, so one step cannot unpack to much over 4 MB. */
const STEP = 4096;

export const isArchive = (file: Uint8Array): boolean =>
  file[0] === 0x50 && file[1] === 0x4b && file[2] < 8;

/** The KML files that the archive lists, the main one first. Macs add shadows named "._". */
function listed(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      if (/\.kml$/i.test(entry.name) && !/(^|\/)\._/.test(entry.name)) entries.push(entry);
      return false;
    },
  });
  const rank = ({ name }: UnzipFileInfo): number =>
    name.toLowerCase() === 'doc.kml' ? 0 : name.split('/').length;
  return entries.sort((a, b) => rank(a) - rank(b));
}

/** How an entry of the archive's index begins, where its checksum is, and its least length. */
const ENTRY = { signature: 0x02014b50, checksumAt: 16, length: 46 };

/** fflate neither checks checksums nor tells them, so they are sought in the index, from the end. */
function matchesIndex(file: Uint8Array, archive: Uint8Array): boolean {
  const checksum = crc32(file);
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  for (let at = archive.length - ENTRY.length; at > 0; at = archive.lastIndexOf(0x50, at - 1)) {
    const isEntry = view.getInt32(at, true) === ENTRY.signature;
    if (isEntry && view.getInt32(at + ENTRY.checksumAt, true) === checksum) return true;
  }
  return false;
}

/** Unpacks in steps, and stops as soon as a file outgrows the size that the archive gave for it. */
function unpacked(archive: Uint8Array, entries: UnzipFileInfo[]): Uint8Array[] {
  const files = entries.map(({ originalSize }) => new Uint8Array(originalSize));
  const waiting = new Map(entries.map(({ name }, place) => [name, files[place]]));
  let left = entries.length;

  const unzip = new Unzip((entry) => {
    const file = waiting.get(entry.name);
    if (!file) return;
    waiting.delete(entry.name);
    let filled = 0;
    entry.ondata = (error, part, last) => {
      if (error) throw error;
      file.set(part, filled);
      filled += part.length;
      if (last && filled === file.length) left--;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; left > 0 && at < archive.length; at += STEP)
    unzip.push(archive.subarray(at, at + STEP));
  if (left > 0 || !files.every((file) => matchesIndex(file, archive)))
    throw new UserError(BAD_ARCHIVE);
  return files;
}

/** The KML files of a KMZ, the main one first. Its pictures are never unpacked. */
export function kmlFilesIn(archive: Uint8Array): Uint8Array[] {
  try {
    const entries = listed(archive);
    if (entries.length === 0) throw new UserError(NO_KML);
    if (entries.reduce((sum, { originalSize }) => sum + originalSize, 0) > MOST_BYTES)
      throw new UserError(TOO_LARGE);
    return unpacked(archive, entries);
  } catch (error) {
    throw error instanceof UserError ? error : new UserError(BAD_ARCHIVE);
  }
}
