import * as Location from 'expo-location';
import type { Fix } from '@/utils/geography';
import { toFix } from './toFix';

// On Android anything less than High leaves the GPS off, and there is no network on the water.
const OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export const takeFix = async (): Promise<Fix> =>
  toFix(await Location.getCurrentPositionAsync(OPTIONS));

/** Resolves to the function that stops the watch. */
export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const watch = await Location.watchPositionAsync(
    { ...OPTIONS, timeInterval: 2000, distanceInterval: 0 },
    (reading) => onFix(toFix(reading)),
  );
  return () => watch.remove();
}
