import type { Fix } from '@/utils/geography';
import { toFix } from './toFix';

// expo-location's web side accepts a cached position of any age, and mixes up its watch ids.
// The browser holds to this age, so a reading's stamp, which may be another clock's, is not needed.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 10_000 };

export const takeFix = (): Promise<Fix> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(toFix(coords)),
      reject,
      OPTIONS,
    ),
  );

export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onFix(toFix(coords)),
    null,
    OPTIONS,
  );
  return () => navigator.geolocation.clearWatch(watch);
}

/** No browser gives a heading from true north. */
export async function watchCompass(_onTurn: (degrees: number | null) => void): Promise<() => void> {
  return () => undefined;
}
