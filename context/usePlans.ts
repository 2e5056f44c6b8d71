import type { Plan } from '@/utils/plans/plan';
import { useRecords, type Loaded } from './useRecords';
import { useServices } from './useServices';

export const usePlans = (): Loaded<Plan> => useRecords(useServices().plans);
