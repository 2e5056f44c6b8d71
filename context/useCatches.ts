import type { Catch } from '@/utils/catches/catch';
import { useRecords, type Loaded } from './useRecords';
import { useServices } from './useServices';

export const useCatches = (): Loaded<Catch> => useRecords(useServices().catches);
