import { useEffect } from 'react';
import type { Collection, Listing, Stored } from '@/services/storage/collection';
import { useStore } from './useStore';

export type Records<T> = Listing<T> & { retry: () => void };

export function useRecords<T extends Stored>(collection: Collection<T>): Records<T> {
  useEffect(() => void collection.load(), [collection]);
  return { ...useStore(collection), retry: collection.load };
}
