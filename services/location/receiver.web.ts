import type { Fix } from '@/utils/geography';
import { toFix } from './toFix';

// expo-location's web side accepts a cached position of any age, and mixes up its watch ids.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 10_000 };

export const takeFix = (): Promise<Fix> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((reading) => resolve(toFix(reading)), reject, OPTIONS),
  );

export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const watch = navigator.geolocation.watchPosition(
    (reading) => onFix(toFix(reading)),
    null,
    OPTIONS,
  );
  return () => navigator.geolocation.clearWatch(watch);
}
