import { useEffect } from 'react';

/** The screen stays on while this holds anything. */
export const wakeLocks = new Set();

export function useKeepAwake() {
  useEffect(() => {
    const lock = {};
    wakeLocks.add(lock);
    return () => void wakeLocks.delete(lock);
  }, []);
}
