import { useIsFocused } from '@react-navigation/native';
import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import { usePreferences } from '@/context/usePreferences';
import { hasMapProvider } from '@/services/mapProvider';

export type SurfaceChoice = {
  provider: boolean;
  /** Why the grid stands in for the map that the user chose. */
  fallback: string | null;
  onLoaded: () => void;
  retry: () => void;
};

const LOAD_LIMIT_MS = 10_000;

/** The provider reports no errors, so a refusal is known only by the map never loading. */
export function useSurfaceChoice(): SurfaceChoice {
  const { mapStyle } = usePreferences();
  const { isConnected, isInternetReachable } = useNetworkState();
  const focused = useIsFocused();
  const wanted = hasMapProvider() && mapStyle !== 'grid';
  const offline = isConnected === false || isInternetReachable === false;
  const possible = wanted && !offline;

  // Coming back online, or back from the grid, is a new attempt.
  const [attempt, setAttempt] = useState({ possible, status: 'loading' });
  if (attempt.possible !== possible) setAttempt({ possible, status: 'loading' });

  const waiting = possible && focused && attempt.status === 'loading';
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setAttempt({ possible: true, status: 'failed' }), LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  const provider = possible && attempt.status !== 'failed';
  return {
    provider,
    fallback:
      !wanted || provider
        ? null
        : offline
          ? 'Offline: showing the grid'
          : 'The map did not load: showing the grid',
    onLoaded: () => setAttempt({ possible, status: 'loaded' }),
    retry: () =>
      setAttempt((last) => (last.status === 'failed' ? { possible, status: 'loading' } : last)),
  };
}
