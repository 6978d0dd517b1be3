import type { PaymentServices } from '@steadykin/mobile/src/platform/payments';

export function createFakePaymentServices(_apiUrl: string): PaymentServices {
  return {};
}
