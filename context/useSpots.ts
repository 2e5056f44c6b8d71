import type { Spot } from '@/utils/spots/spot';
import { useRecords, type Records } from './useRecords';
import { useServices } from './useServices';

export const useSpots = (): Records<Spot> => useRecords(useServices().vault.spots);
