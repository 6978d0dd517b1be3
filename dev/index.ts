import { createDeviceServices } from '@steadykin/mobile/src/platform/device-services';
import { createApp } from '@steadykin/mobile/src/shell/create-app';
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';
import { API_PORT, injectFakeServices } from './app/fake-services';

// The development server runs on the host that served this bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants() as { scriptURL: string };
const apiUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`;

registerRootComponent(createApp(injectFakeServices(createDeviceServices(apiUrl))));
