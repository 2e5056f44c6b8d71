import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import type { Collection } from '../storage/collection';
import type { Vault } from '../storage/vault';
import { withLiveSpot } from './links';
import { Records, updating } from './records';

type Linked = { id: string; spotId: string | null; updatedAt: number };

/** The writes that catches and plans share. `New` is what it takes to make one. */
export class LinkedRecords<T extends Linked, New> extends Records<T> {
  constructor(
    protected readonly vault: Vault,
    collection: Collection<T>,
    private readonly schema: v.GenericSchema<unknown, T>,
  ) {
    super(collection);
  }

  async add(fields: New): Promise<T> {
    return (await this.addMany([fields]))[0];
  }

  /** Saves all of them, or none. */
  async addMany(list: New[]): Promise<T[]> {
    const { vault, collection } = this;
    let put = list.map((fields) =>
      v.parse(this.schema, { ...fields, id: randomUUID(), updatedAt: Date.now() }),
    );
    await vault.commit(this.needsOf(put), () => {
      put = put.map((record) => withLiveSpot(vault, record));
      return [collection.edit({ put })];
    });
    return put;
  }

  update(id: string, changes: Partial<T>): Promise<void> {
    const { vault, collection } = this;
    return vault.commit(this.needsOf([changes]), () =>
      updating(collection, id, withLiveSpot(vault, changes), this.schema),
    );
  }

  remove(id: string): Promise<void> {
    return this.collection.remove(id);
  }

  /** Only a link to a spot has to wait for the spots. */
  private needsOf(records: Partial<Linked>[]): Parameters<Vault['commit']>[0] {
    const linked = records.some(({ spotId }) => spotId);
    return linked ? [this.collection, this.vault.spots] : [this.collection];
  }
}
