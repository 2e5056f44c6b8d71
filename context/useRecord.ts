import { useEffect, useSyncExternalStore } from 'react';
import type { Records } from '@/services/records/records';

/** One record, or null until it is loaded and once it is deleted. */
export function useRecord<T extends { id: string }>(
  records: Records<T>,
  id: string | null | undefined,
): T | null {
  useEffect(() => void records.load(), [records]);
  return useSyncExternalStore(records.subscribe, () => (id && records.find(id)) || null);
}
