import { useSyncExternalStore } from 'react';
import { device } from './state';

export function setOnline(online) {
  device.network.online = online;
  device.network.listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  device.network.listeners.add(listener);
  return () => device.network.listeners.delete(listener);
}

export function useNetworkState() {
  const online = useSyncExternalStore(subscribe, () => device.network.online);
  return { isConnected: online, isInternetReachable: online };
}
