import type { Plan } from '@/utils/plans/plan';
import { useRecords, type Records } from './useRecords';
import { useServices } from './useServices';

export const usePlans = (): Records<Plan> => useRecords(useServices().vault.plans);
