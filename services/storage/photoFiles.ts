import { openFolder } from '../files/folder';
import type { Cipher } from './cipher';

export const PHOTO_FOLDER = 'sealed-photos';
/** Where storage format 1 kept them, unencrypted. */
export const OLD_PHOTO_FOLDER = 'photos';

const label = (id: string): string => `photo/${id}`;

/** JPEG photos, each sealed whole in a file named by its id. One that is missing or damaged is null. */
export class PhotoFiles {
  private readonly folder = openFolder(PHOTO_FOLDER);

  readonly list = this.folder.list;
  readonly remove = this.folder.remove;

  constructor(private readonly cipher: Cipher) {}

  async write(id: string, jpeg: Uint8Array): Promise<void> {
    await this.folder.write(id, await this.cipher.aes.sealBytes(label(id), jpeg));
  }

  async read(id: string): Promise<Uint8Array | null> {
    const sealed = await this.folder.read(id);
    return sealed && this.cipher.aes.openBytes(label(id), sealed).catch(() => null);
  }

  async readBase64(id: string): Promise<string | null> {
    const sealed = await this.folder.read(id);
    return sealed && this.cipher.aes.openToBase64(label(id), sealed).catch(() => null);
  }
}
