import { useMemo } from 'react';
import type { Point } from '@/utils/geography';
import type { Spot } from '@/utils/records';
import { sortSpots } from '@/utils/spotList';
import { useSpots } from './logbook';

/** Memoised by hand, since the compiler would sort again on every keystroke of a search. */
export function useSortedSpots(from: Point | null): Spot[] {
  const { items } = useSpots();
  return useMemo(() => sortSpots(items, from), [items, from]);
}
