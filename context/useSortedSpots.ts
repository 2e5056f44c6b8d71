import { useMemo } from 'react';
import type { Point } from '@/utils/geography';
import { sortSpots } from '@/utils/spots/list';
import type { Spot } from '@/utils/spots/spot';
import { useSpots } from './useSpots';

/** Memoised by hand, since the compiler would sort again on every keystroke of a search. */
export function useSortedSpots(from: Point | null): Spot[] {
  const { items } = useSpots();
  return useMemo(() => sortSpots(items, from), [items, from]);
}
