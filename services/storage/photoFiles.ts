import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { openFolder, type Folder } from '../files/folder';
import type { Cipher } from './cipher';
import type { Slot } from './slots';

const label = (id: string): string => `photo/${id}`;

/** An id may have come from a backup, so it is never a path itself. */
const fileName = (id: string): string => toHex(new TextEncoder().encode(id));

/** JPEG photos, each sealed whole in a file of its own. One that is missing or damaged is null. */
export class PhotoFiles {
  private readonly folder: Folder;

  constructor(
    private readonly cipher: Cipher,
    slot: Slot,
  ) {
    this.folder = openFolder(slot.photoFolders[0]);
  }

  async list(): Promise<string[]> {
    const names = (await this.folder.list()).filter((name) => /^([\da-f]{2})+$/.test(name));
    return names.map((name) => String.fromCharCode(...fromHex(name)));
  }

  async write(id: string, jpeg: Uint8Array): Promise<void> {
    await this.folder.write(fileName(id), await this.cipher.aes.sealBytes(label(id), jpeg));
  }

  async read(id: string): Promise<Uint8Array | null> {
    const sealed = await this.folder.read(fileName(id));
    return sealed && this.cipher.aes.openBytes(label(id), sealed).catch(() => null);
  }

  async readBase64(id: string): Promise<string | null> {
    const sealed = await this.folder.read(fileName(id));
    return sealed && this.cipher.aes.openToBase64(label(id), sealed).catch(() => null);
  }

  remove(id: string): Promise<void> {
    return this.folder.remove(fileName(id));
  }
}
