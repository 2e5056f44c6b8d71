import { useEffect, useSyncExternalStore } from 'react';
import type { Spot } from '@/utils/spots/spot';
import { useServices } from './useServices';

/** One spot, or null once it is deleted. */
export function useSpot(id: string | null): Spot | null {
  const { spots } = useServices().vault;
  useEffect(() => void spots.load(), [spots]);
  return useSyncExternalStore(spots.subscribe, () => (id && spots.peek(id)) || null);
}
