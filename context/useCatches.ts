import type { Catch } from '@/utils/catches/catch';
import { useRecords, type Records } from './useRecords';
import { useServices } from './useServices';

export const useCatches = (): Records<Catch> => useRecords(useServices().vault.catches);
