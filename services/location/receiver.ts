import * as Location from 'expo-location';
import type { Fix } from '@/utils/geography';
import { toFix } from './toFix';

// On Android anything less than High leaves the GPS off, and there is no network on the water.
const OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/** Android stamps a fix with the satellites' time, and hands out none older than the interval. */
const MAY_BE_CACHED = process.env.EXPO_OS === 'ios';

/**
 * Dates the readings of one request. iOS may begin with a cached one of any age, which only its
 * stamp gives away. One with a later stamp was taken since then, whatever the clock says.
 */
function fixMaker(): (reading: Location.LocationObject) => Fix {
  let firstStamp: number | undefined;
  return ({ coords, timestamp }) => {
    firstStamp ??= timestamp;
    const isNew = !MAY_BE_CACHED || timestamp > firstStamp;
    return toFix(coords, isNew ? 0 : Math.abs(Date.now() - timestamp));
  };
}

export const takeFix = (): Promise<Fix> =>
  Location.getCurrentPositionAsync(OPTIONS).then(fixMaker());

/** Resolves to the function that stops the watch. */
export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const fixOf = fixMaker();
  const watch = await Location.watchPositionAsync(
    { ...OPTIONS, timeInterval: 1000, distanceInterval: 0 },
    (reading) => onFix(fixOf(reading)),
  );
  return () => watch.remove();
}

/** Where the top of the phone points, from true north. With no compass it reports nothing. */
export async function watchCompass(onTurn: (degrees: number | null) => void): Promise<() => void> {
  // −1 stands for unknown, but Android's true headings can be a little below 0 too.
  const watch = await Location.watchHeadingAsync(({ trueHeading }) =>
    onTurn(trueHeading === -1 ? null : trueHeading),
  );
  return () => watch.remove();
}
