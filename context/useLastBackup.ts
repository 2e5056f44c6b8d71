import { useSyncExternalStore } from 'react';
import { momentText } from '@/utils/time';
import { useFormats } from './useFormats';
import { useServices } from './useServices';

/** When the last backup was made, in words. */
export function useLastBackup(): string {
  const { backups } = useServices();
  const madeAt = useSyncExternalStore(backups.subscribe, backups.lastMadeAt);
  const formats = useFormats();
  return madeAt === undefined ? 'Never' : momentText(madeAt, formats);
}
