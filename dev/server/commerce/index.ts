import { join } from 'node:path';
import type { ProductCategory } from '@steadykin/domain/commerce';
import type { Plan } from '@steadykin/domain/subscriptions';
import { products } from '@steadykin/server/src/features/commerce/tables';
import type { ServerContext } from '@steadykin/server/src/platform/context';
import type { Database } from '@steadykin/server/src/platform/database/connection';
import { claimUnseededItems } from '@steadykin/server/src/platform/database/seeding';
import { Hono } from 'hono';
import sharp from 'sharp';
import type { DevModule } from '../dev-module';
import { DEMO_PRODUCTS, type DemoProduct } from './demo-products';
import { FakeAppStore, type StoreEvent } from './fake-app-store';
import { FakeCardProcessor } from './fake-card-processor';

const LATE_CONFIRMATION_DELAY_MS = 5000;

const BACKGROUND_COLORS: Record<ProductCategory, string> = {
  tools: '#D5EEF2',
  visual_supports: '#FFF1D1',
  sensory_kits: '#E4E2F5',
  toys: '#DDF3E6',
  educational: '#FBE3DC',
};

function renderProductImage({ category, drawing }: DemoProduct): Promise<Buffer> {
  const background = `<rect width="120" height="120" fill="${BACKGROUND_COLORS[category]}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 120 120">${background}${drawing}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedProducts({ media }: ServerContext, transaction: Database): Promise<void> {
  const newProducts = await claimUnseededItems(transaction, 'demo_product', DEMO_PRODUCTS);
  const nowMs = Date.now();
  const rows = await Promise.all(
    newProducts.map(async (product, index) => ({
      name: { en: product.name },
      description: { en: product.description },
      category: product.category,
      priceMinor: product.priceMinor,
      currency: 'USD',
      stock: product.stock,
      imageKey: await media.saveFile(await renderProductImage(product), 'png'),
      createdAt: new Date(nowMs - index * 1000).toISOString(),
    }))
  );
  if (rows.length > 0) await transaction.insert(products).values(rows);
}

function createAppStoreRoutes(appStore: FakeAppStore): Hono {
  return new Hono()
    .get('/dev/app-store/settings', http =>
      http.text(
        'A real app store shows its subscription settings here. Use the development panel on the Premium screen instead.'
      )
    )
    .post('/dev/app-store/purchases', async http => {
      const { plan } = await http.req.json<{ plan: Plan }>();
      return http.json(appStore.createPurchase(plan));
    })
    .post('/dev/app-store/events', async http => {
      const { receipt, event } = await http.req.json<{ receipt: string; event: StoreEvent }>();
      appStore.applyEvent(receipt, event);
      return http.body(null, 204);
    });
}

export async function startCommerceModule(): Promise<DevModule> {
  const appStore = new FakeAppStore();
  const cardProcessor = new FakeCardProcessor();
  const timers: NodeJS.Timeout[] = [];

  return {
    environment: { STEADYKIN_SHIPPING_COUNTRIES: 'US,CA', STEADYKIN_SHIPPING_FEE_MINOR: '495' },
    services: { receiptVerifier: appStore, cardProcessor },
    createFeature(context) {
      appStore.persistTo(join(context.media.directory, 'fake-app-store', 'purchases.json'));
      cardProcessor.onCharge = ({ orderId, paymentToken }) => {
        if (paymentToken !== 'tok_confirms_late' && paymentToken !== 'tok_times_out') return;
        const confirmPayment = (): void =>
          void cardProcessor
            .sendWebhook(context.config.STEADYKIN_PUBLIC_URL, cardProcessor.settlePayment(orderId))
            .catch((error: unknown) => context.logger.warn({ error }, 'fake webhook failed'));
        timers.push(setTimeout(confirmPayment, LATE_CONFIRMATION_DELAY_MS));
      };
      return {
        pages: createAppStoreRoutes(appStore),
        seedContent: transaction => seedProducts(context, transaction),
      };
    },
    close: async () => timers.forEach(clearTimeout),
  };
}
