import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const animateToRegion = jest.fn();

export function Marker(props) {
  return <View testID="marker" {...props} />;
}

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}
