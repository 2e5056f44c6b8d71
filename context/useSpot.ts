import type { Spot } from '@/utils/spots/spot';
import { useRecord } from './useRecord';
import { useServices } from './useServices';

export const useSpot = (id: string | null | undefined): Spot | null =>
  useRecord(useServices().spots, id);
