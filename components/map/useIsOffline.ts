import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useState } from 'react';

/** Whether the phone is known to be offline. The network is watched only while that `matters`. */
export function useIsOffline(matters: boolean): boolean {
  const [offline, setOffline] = useState(false);
  useEffect(() => {
    if (!matters) return;
    const note = ({ isConnected, isInternetReachable }: NetworkState): void =>
      setOffline(isConnected === false || isInternetReachable === false);
    getNetworkStateAsync().then(note, () => undefined);
    const listener = addNetworkStateListener(note);
    return () => listener.remove();
  }, [matters]);
  return matters && offline;
}
