import type { AppServices } from '@steadykin/mobile/src/platform/services';
import { DemoSignIn } from './DemoSignIn';
import { createFakeMapServices } from './maps';
import { createFakeNotificationServices } from './notifications';
import { createFakePaymentServices } from './payments';

export const API_PORT = process.env.EXPO_PUBLIC_API_PORT || '3000';

export function injectFakeServices(services: AppServices): AppServices {
  return {
    ...services,
    ...createFakeMapServices(),
    ...createFakeNotificationServices(services.apiUrl),
    ...createFakePaymentServices(services.apiUrl),
    WelcomeFooter: DemoSignIn,
  };
}
