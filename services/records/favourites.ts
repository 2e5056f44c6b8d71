import type { Stored } from '../storage/pages';
import { Records } from './records';

/** Favourite recipes, by id. */
export class Favourites extends Records<Stored> {
  mark(id: string, favourite: boolean): Promise<void> {
    return favourite ? this.collection.save({ id }) : this.collection.remove(id);
  }
}
