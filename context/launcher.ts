import { createContext, use, useSyncExternalStore } from 'react';
import type { Launcher } from '@/services/launcher';
import type { LockState } from '@/services/lock/lock';
import type { Choices } from '@/services/preferences';
import type { Store } from '@/services/store';

export const LauncherContext = createContext<Launcher | null>(null);

export function useLauncher(): Launcher {
  const launcher = use(LauncherContext);
  if (!launcher) throw new Error('useLauncher needs a LauncherContext above it.');
  return launcher;
}

export const useStore = <State extends object>(store: Store<State>): State =>
  useSyncExternalStore(store.subscribe, store.get);

export const usePreferences = (): Choices & { damaged: boolean } =>
  useStore(useLauncher().preferences);

export const useLockState = (): LockState => useStore(useLauncher().lock);

/** The time, renewed each minute and when the clock or the zone is changed. */
export const useNow = (): number => useStore(useLauncher().clock).now;

/** A key for views that have worked out local times, which go out of date when the zone changes. */
export function useZoneKey(): number {
  const { clock } = useLauncher();
  return useSyncExternalStore(clock.subscribe, () => clock.get().utcOffset);
}
