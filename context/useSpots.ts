import type { Spot } from '@/utils/spots/spot';
import { useRecords, type Loaded } from './useRecords';
import { useServices } from './useServices';

export const useSpots = (): Loaded<Spot> => useRecords(useServices().spots);
