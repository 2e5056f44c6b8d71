import { useMemo } from 'react';
import type { Point } from '@/utils/geography';
import { filterSpots, sortSpots, type SpotFilter } from '@/utils/spots/list';
import type { Spot } from '@/utils/spots/spot';
import { useSpots } from './useSpots';

/** The spots that pass the filter, nearest first. */
export function useSortedSpots(from: Point | null, { query, bottom }: SpotFilter): Spot[] {
  const { items } = useSpots();
  return useMemo(
    () => filterSpots(sortSpots(items, from), query, bottom),
    [items, from, query, bottom],
  );
}
