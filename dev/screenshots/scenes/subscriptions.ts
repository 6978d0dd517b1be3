import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'subscriptions-paywall', user: {}, path: 'premium' },
  { name: 'subscriptions-message-limit', user: {}, path: 'premium?reason=message_limit' },
  {
    name: 'subscriptions-refused',
    user: {},
    path: 'premium?reason=video',
    async interact({ page, pressControl, getText }) {
      await page.getByLabel('Refuse').click();
      await pressControl('subscriptions:subscribe');
      await page.getByText(getText('subscriptions:errors.purchase_declined')).waitFor();
      await page.getByText(getText('subscriptions:headlines.video')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'subscriptions-active',
    user: {},
    async path({ api, server }) {
      const { data: purchase } = await api.post(`${server.url}/dev/app-store/purchases`, {
        plan: 'yearly',
      });
      await api.post('/subscription', purchase);
      return 'premium';
    },
  },
];
