import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const seek = jest.fn();

/** Exposes its props, so that a test can read them and fire the player's events. */
export default function Video({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ seek }));
  return <View testID="native-video" {...props} />;
}
