import { useSyncExternalStore } from 'react';
import { useCoreServices } from './useCoreServices';

/** A key for views that have worked out local times, which go out of date when the zone changes. */
export function useZoneKey(): string {
  const { clock } = useCoreServices();
  return useSyncExternalStore(clock.subscribe, () => clock.get().zone);
}
