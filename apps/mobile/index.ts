import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/platform/device-services';
import { createApp } from './src/shell/create-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');

registerRootComponent(createApp(createDeviceServices(apiUrl)));
