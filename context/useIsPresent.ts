import { useSyncExternalStore } from 'react';
import { isPresent, type Fix } from '@/utils/geography';
import { SECOND } from '@/utils/time';

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

/** Whether a fix is under a minute old. The app's clock ticks too seldom to tell. */
export const useIsPresent = (fix: Fix | null): boolean =>
  useSyncExternalStore(everySecond, () => fix !== null && isPresent(fix, Date.now()));
