import { useEffect } from 'react';
import type { Listing, Records } from '@/services/records/records';
import { useStore } from './useStore';

export type Loaded<T> = Listing<T> & { retry: () => void; dismissDamage: () => Promise<void> };

/** For what a screen can do without at first: reading these holds up no save. */
export function useRecordsAtLeisure<T extends { id: string }>(records: Records<T>): Listing<T> {
  useEffect(() => void records.preload(), [records]);
  return useStore(records);
}

export function useRecords<T extends { id: string }>(records: Records<T>): Loaded<T> {
  useEffect(() => void records.load(), [records]);
  return { ...useStore(records), retry: records.load, dismissDamage: records.dismissDamage };
}
