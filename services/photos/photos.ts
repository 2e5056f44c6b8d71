import { randomUUID } from 'expo-crypto';
import { UserError } from '@/utils/errors';
import type { OnProgress } from '@/utils/progress';
import type { Vault } from '../storage/vault';
import { toPlainJpeg, type Original } from './picker';

/** The photos of catches. They are readable only in memory. */
export class Photos {
  /** Added since the launch, and perhaps still waiting in a form. */
  private readonly fresh = new Set<string>();

  constructor(private readonly vault: Vault) {}

  /** Stores a photo from the picker, and gives its id. */
  async add(original: Original): Promise<string> {
    const id = randomUUID();
    await this.putMany([[id, () => toPlainJpeg(original)]]);
    return id;
  }

  /** Stores all of them, reading one at a time, or none. */
  async putMany(
    photos: [id: string, jpeg: () => Promise<Uint8Array>][],
    onProgress?: OnProgress,
  ): Promise<void> {
    const ids = photos.map(([id]) => id);
    this.spare(ids);
    try {
      for (const [done, [id, jpeg]] of photos.entries()) {
        onProgress?.({ done, total: photos.length });
        await this.vault.photoFiles.write(id, await jpeg());
      }
    } catch (error) {
      await this.release(...ids);
      throw error;
    }
  }

  /** An address that holds the picture itself. */
  async dataUri(id: string): Promise<string> {
    const base64 = await this.vault.photoFiles.readBase64(id);
    if (!base64) throw new UserError('The photo is missing or damaged.');
    return `data:image/jpeg;base64,${base64}`;
  }

  /** Keeps photos that no catch has yet from being swept up. */
  spare(ids: string[]): void {
    ids.forEach((id) => this.fresh.add(id));
  }

  /**
   * Deletes those that no catch has, once every save under way is done. It never rejects: what it
   * cannot delete is swept up at a later launch.
   */
  async release(...ids: string[]): Promise<void> {
    const { catches, photoFiles } = this.vault;
    try {
      await this.vault.commit([catches], () => []);
      const unused = new Set(ids);
      for (const { photoUri } of catches.get().items) if (photoUri) unused.delete(photoUri);
      for (const id of unused) await photoFiles.remove(id);
    } catch {}
  }

  /** Deletes what a kill left without a catch, unless a damaged catch might own it. */
  async sweep(): Promise<void> {
    const stored = await this.vault.photoFiles.list().catch(() => []);
    if (this.vault.catches.isWhole && stored.length > 0)
      await this.release(...stored.filter((id) => !this.fresh.has(id)));
  }
}
