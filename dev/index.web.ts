import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { API_PORT, injectFakeServices } from './app/fake-services';
import { createBrowserServices } from './preview/browser-services';
import { injectFontScale, injectMissingApis } from './preview/phone-apis';
import { createPhoneFrame } from './preview/phone-frame';

const apiUrl = localStorage.getItem('preview/apiUrl') ?? `http://${location.hostname}:${API_PORT}`;

injectMissingApis();
injectFontScale(Number(localStorage.getItem('preview/fontScale') ?? 1));
registerRootComponent(createPhoneFrame(() => injectFakeServices(createBrowserServices(apiUrl))));
