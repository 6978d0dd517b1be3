import { View } from 'react-native';

export function WebView(props) {
  return <View testID="native-web-view" {...props} />;
}
