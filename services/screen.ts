import { PixelRatio, Platform } from 'react-native';

/** iPhones have 460 pixels to the inch at 3× and 326 at 2×. Android aims at 160 points. */
export function uncalibratedPxPerMm(): number {
  const iPhone = PixelRatio.get() >= 3 ? 460 / 3 : 326 / 2;
  return (Platform.OS === 'ios' ? iPhone : 160) / 25.4;
}
