import { device } from './state';

export const Accuracy = { High: 4 };

const onIos = () => process.env.EXPO_OS === 'ios';

/**
 * Set on `device.location`: `ageMs` ages the stamp, by a cache on iOS or a fast clock on Android;
 * `approximate` withholds the precise position.
 */
const reading = () => ({
  coords: { heading: onIos() ? -1 : 0, speed: onIos() ? -1 : 0, ...device.location.at },
  timestamp: Date.now() - device.location.ageMs,
});

export const hasServicesEnabledAsync = async () => device.location.enabled;

export async function getForegroundPermissionsAsync() {
  const { granted, approximate } = device.location;
  return onIos()
    ? { granted, ios: { accuracy: approximate ? 'reduced' : 'full' } }
    : { granted, android: { accuracy: granted ? (approximate ? 'coarse' : 'fine') : 'none' } };
}

export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const getCurrentPositionAsync = () =>
  new Promise((resolve) => device.location.silent || resolve(reading()));

function subscribe(listeners, listener) {
  if (!device.location.granted) throw new Error('Not authorized to use location services');
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const watchPositionAsync = async (_options, listener) =>
  subscribe(device.location.watchers, listener);

export const compassWatchers = new Set();

export const watchHeadingAsync = async (listener) => subscribe(compassWatchers, listener);

/** The receiver reports a new position, with a `speed` and `heading` if it is on the move. */
export function moveTo(at) {
  device.location.at = { accuracy: 8, ...at };
  device.location.watchers.forEach((listener) => listener(reading()));
}

/** `trueHeading` is −1 until the phone knows the declination. `accuracy` runs from 0 to 3. */
export const turnTo = (trueHeading, accuracy = 3) =>
  compassWatchers.forEach((listener) => listener({ trueHeading, magHeading: 0, accuracy }));
