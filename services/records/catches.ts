import { CatchSchema, type Catch, type NewCatch } from '@/utils/catches/catch';
import type { Photos } from '../photos/photos';
import type { Vault } from '../storage/vault';
import { LinkedRecords } from './linkedRecords';

/** A record is written before its old photo goes, so a failure never leaves a catch without one. */
export class Catches extends LinkedRecords<Catch, NewCatch> {
  constructor(
    vault: Vault,
    private readonly photos: Photos,
  ) {
    super(vault, vault.catches, CatchSchema);
  }

  override update(id: string, changes: Partial<Catch>): Promise<void> {
    return this.releasingPhoto(id, () => super.update(id, changes));
  }

  override remove(id: string): Promise<void> {
    return this.releasingPhoto(id, () => super.remove(id));
  }

  private async releasingPhoto(id: string, write: () => Promise<void>): Promise<void> {
    if (!this.get().loaded) await this.collection.load();
    const photo = this.find(id)?.photoUri;
    await write();
    if (photo && photo !== this.find(id)?.photoUri) await this.photos.release(photo);
  }
}
