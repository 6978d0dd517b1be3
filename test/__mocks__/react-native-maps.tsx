import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="native-map" {...props} />;
}

export function Marker(props) {
  return <View testID="native-marker" {...props} />;
}

export function Circle(props) {
  return <View testID="native-circle" {...props} />;
}
