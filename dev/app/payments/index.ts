import type { PaymentServices } from '@steadykin/mobile/src/platform/payments';
import { createElement } from 'react';
import { BillingPanel } from './BillingPanel';
import { FakeBilling } from './fake-billing';
import { FakeCardField } from './FakeCardField';

export function createFakePaymentServices(apiUrl: string): PaymentServices {
  const billing = new FakeBilling(apiUrl);
  billing.PaywallFooter = () => createElement(BillingPanel, { billing });
  return { billing, CardField: FakeCardField };
}
