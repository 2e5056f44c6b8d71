import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { device } from './state';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => device.mapMoves.push(region) }));
  return <View {...props} />;
}

export const Marker = (props) => <View {...props} />;
export const Circle = (props) => <View testID="map-accuracy" {...props} />;
export const Polyline = (props) => <View testID="goto-line" {...props} />;

const toY = (degrees) => Math.asinh(Math.tan((degrees * Math.PI) / 180));
const toDegrees = (y) => (Math.atan(Math.sinh(y)) * 180) / Math.PI;

/**
 * The region that a map of 390 by 660 points reports with this point in the middle of the screen.
 * Android gives the centre of the visible bounds (OnRegionChangeEvent.java), and iOS the point.
 */
export function regionAround({ lat, lon }, zoom) {
  const world = 256 * 2 ** zoom;
  const [north, south] = [1, -1].map((side) =>
    toDegrees(toY(lat) + (side * 660 * Math.PI) / world),
  );
  return {
    latitude: Platform.OS === 'android' ? (north + south) / 2 : lat,
    longitude: lon,
    latitudeDelta: north - south,
    longitudeDelta: (360 * 390) / world,
  };
}

/** What is in the middle of the screen once the map shows a region. Android fits its bounds. */
export function middleOf({ latitude, longitude, latitudeDelta }) {
  const fitted = toDegrees(
    (toY(latitude + latitudeDelta / 2) + toY(latitude - latitudeDelta / 2)) / 2,
  );
  return { lat: Platform.OS === 'android' ? fitted : latitude, lon: longitude };
}
