import type { Position } from '@/services/location/locator';
import { useServices } from './useServices';
import { useStore } from './useStore';

export const usePosition = (): Position => useStore(useServices().locator);
