import { useCoreServices } from './useCoreServices';
import { useStore } from './useStore';

/** The time, renewed each minute and when the clock or the zone is changed. */
export const useNow = (): number => useStore(useCoreServices().clock).now;
