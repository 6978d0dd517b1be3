import type { Plan, SubscriptionState } from '@steadykin/domain/subscriptions';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn, instant } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: createOwnerColumn().primaryKey(),
    plan: text().$type<Plan>().notNull(),
    state: text().$type<SubscriptionState>().notNull(),
    expiresAt: instant().notNull(),
    willRenew: boolean().notNull().default(true),
    /** The receipt that the refresh job verifies again. */
    receipt: text(),
    verifiedAt: createTimestampColumn(),
  },
  table => [index().on(table.expiresAt)]
);

/** Binds each store purchase to one account, also after that account buys another. */
export const purchaseClaims = pgTable(
  'purchase_claims',
  { purchaseId: text().primaryKey(), userId: createOwnerColumn() },
  table => [index().on(table.userId)]
);

/** Premium access given by staff, independent of any store subscription. */
export const premiumGrants = pgTable('premium_grants', {
  userId: createOwnerColumn().primaryKey(),
  expiresAt: instant().notNull(),
});
