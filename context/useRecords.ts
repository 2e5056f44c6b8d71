import { useEffect } from 'react';
import type { Listing, Records } from '@/services/records/records';
import { useStore } from './useStore';

export type Loaded<T> = Listing<T> & { retry: () => void; dismissDamage: () => Promise<void> };

export function useRecords<T extends { id: string }>(records: Records<T>): Loaded<T> {
  useEffect(() => void records.load(), [records]);
  return { ...useStore(records), retry: records.load, dismissDamage: records.dismissDamage };
}
