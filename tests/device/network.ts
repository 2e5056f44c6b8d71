import { device } from './state';

const state = () => ({
  isConnected: device.network.online,
  isInternetReachable: device.network.online,
});

export function setOnline(online) {
  device.network.online = online;
  device.network.listeners.forEach((listener) => listener(state()));
}

export const getNetworkStateAsync = async () => state();

export function addNetworkStateListener(listener) {
  device.network.listeners.add(listener);
  return { remove: () => void device.network.listeners.delete(listener) };
}
