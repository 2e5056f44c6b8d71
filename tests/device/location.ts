import { device } from './state';

export const Accuracy = { High: 4 };

const reading = () => ({
  coords: device.location.at,
  timestamp: Date.now() - device.location.ageMs,
});

export const hasServicesEnabledAsync = async () => device.location.enabled;
export const getForegroundPermissionsAsync = async () => ({ granted: device.location.granted });
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const getCurrentPositionAsync = () =>
  new Promise((resolve) => device.location.silent || resolve(reading()));

export async function watchPositionAsync(_options, listener) {
  const { watchers } = device.location;
  watchers.add(listener);
  return { remove: () => watchers.delete(listener) };
}
