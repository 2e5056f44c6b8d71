import type { Fix } from '@/utils/geography';

type Coordinates = {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  heading: number | null;
  speed: number | null;
};

/** A slow walk. Below it, the course that a receiver reports is mostly noise. */
const MOVING_M_PER_S = 0.8;

/** A missing course or speed is null in a browser, −1 on iOS and 0 on Android. */
export function toFix(coords: Coordinates, ageMs = 0): Fix {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  const moving = (speed ?? 0) >= MOVING_M_PER_S && heading !== null && heading >= 0;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    takenAt: Date.now() - ageMs,
    ...(moving && { courseDeg: heading }),
  };
}
