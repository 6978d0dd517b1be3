import { calculateTotalMinor, type Order, type Product } from '@steadykin/domain/commerce';
import type { Scene, SceneTools } from '../scene';

async function listProducts({ api }: SceneTools): Promise<Product[]> {
  return (await api.get('/products')).data.items;
}

async function placeOrder(tools: SceneTools, paymentToken: string): Promise<Order> {
  const { data: settings } = await tools.api.get('/store');
  const items = (await listProducts(tools))
    .slice(0, 2)
    .map(({ id, priceMinor }) => ({ productId: id, qty: 1, priceMinor }));
  const { data } = await tools.api.post('/orders', {
    items,
    totalMinor: calculateTotalMinor(items, settings.shippingFeeMinor),
    currency: 'USD',
    shippingAddress: {
      recipientName: 'Sam Lee',
      line1: '12 Oak Street',
      city: 'Raleigh',
      region: 'NC',
      postalCode: '27601',
      country: 'US',
    },
    paymentToken,
  });
  return data;
}

async function openFilledCart({ page, pressControl }: SceneTools): Promise<void> {
  await page.getByLabel('Visual timer').click();
  await pressControl('commerce:cart.add');
  await pressControl('common:back');
  await page.getByLabel('First and then board').click();
  await pressControl('commerce:cart.add');
  await pressControl('commerce:cart.view');
}

async function openCheckout(tools: SceneTools): Promise<void> {
  await openFilledCart(tools);
  await tools.pressControl('commerce:checkout.open');
}

export const scenes: Scene[] = [
  { name: 'commerce-store', user: {}, path: 'store' },
  {
    name: 'commerce-product',
    user: {},
    path: async tools => `products/${(await listProducts(tools))[2]?.id}`,
  },
  { name: 'commerce-cart-empty', user: {}, path: 'cart' },
  { name: 'commerce-cart', user: {}, path: 'store', interact: openFilledCart },
  { name: 'commerce-checkout', user: {}, path: 'store', interact: openCheckout },
  {
    name: 'commerce-checkout-declined',
    user: {},
    path: 'store',
    async interact(tools) {
      const { page, getText, pressControl } = tools;
      await openCheckout(tools);
      const address = {
        recipientName: 'Sam Lee',
        line1: '12 Oak Street',
        city: 'Raleigh',
        region: 'NC',
        postalCode: '27601',
      };
      for (const [field, value] of Object.entries(address)) {
        await page.getByLabel(getText(`commerce:address.${field}`), { exact: true }).fill(value);
      }
      await page.getByLabel('Card that declines').click();
      await pressControl('commerce:checkout.pay');
      await page.getByText(getText('commerce:errors.card_declined')).waitFor();
    },
  },
  {
    name: 'commerce-order',
    user: {},
    path: async tools => `orders/${(await placeOrder(tools, 'tok_succeeds')).id}`,
  },
  {
    name: 'commerce-orders',
    user: {},
    async path(tools) {
      for (const token of ['tok_declines', 'tok_succeeds', 'tok_never_confirms'])
        await placeOrder(tools, token);
      return 'orders';
    },
  },
];
