import type { Localized } from '@steadykin/domain';
import type {
  CloseReason,
  OrderItem,
  OrderState,
  PaymentState,
  ProductCategory,
} from '@steadykin/domain/commerce';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';
import { users } from '../account/tables';

export const PRODUCT_TITLE = sql<string>`name ->> 'en'`;

export const products = pgTable(
  'products',
  {
    id: createIdColumn(),
    name: jsonb().$type<Localized<string>>().notNull(),
    description: jsonb().$type<Localized<string>>().notNull(),
    category: text().$type<ProductCategory>().notNull(),
    priceMinor: integer().notNull(),
    currency: text().notNull(),
    stock: integer().notNull(),
    imageKey: text(),
    isPublished: boolean().notNull().default(true),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.createdAt, table.id),
    index().on(table.category, table.createdAt, table.id),
    check('products_stock_not_negative', sql`${table.stock} >= 0`),
    ...createTitleIndexes('products', PRODUCT_TITLE),
  ]
);

/** An order outlives its account, because it is an accounting record. */
export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    orderNumber: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    /** A snapshot, so that editing or deleting a product changes no order. */
    items: jsonb().$type<OrderItem[]>().notNull(),
    shippingFeeMinor: integer().notNull(),
    totalMinor: integer().notNull(),
    currency: text().notNull(),
    state: text().$type<OrderState>().notNull().default('pending'),
    paymentState: text().$type<PaymentState>().notNull().default('unconfirmed'),
    paymentId: text(),
    closeReason: text().$type<CloseReason>(),
    shippingAddressText: text(),
    shippingCountry: text().notNull(),
    trackingNumber: text(),
    reservedUntil: instant().notNull(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.orderNumber),
    index().on(table.state, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
  ]
);
