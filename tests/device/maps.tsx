import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { device } from './state';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => device.mapMoves.push(region) }));
  return <View {...props} />;
}

export const Marker = (props) => <View {...props} />;
export const Circle = (props) => <View testID="map-accuracy" {...props} />;
