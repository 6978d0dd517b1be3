import { DeviceEventEmitter } from 'react-native';

let isOnline = true;
DeviceEventEmitter.addListener('networkChange', value => (isOnline = value));

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    const notifyListener = () => listener({ isConnected: isOnline, isInternetReachable: isOnline });
    notifyListener();
    const subscription = DeviceEventEmitter.addListener('networkChange', notifyListener);
    return () => subscription.remove();
  },
};
