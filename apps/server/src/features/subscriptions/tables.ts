import type { Plan, SubscriptionState } from '@steadykin/domain/subscriptions';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const subscriptions = pgTable('subscriptions', {
  userId: createOwnerColumn().primaryKey(),
  plan: text().$type<Plan>().notNull(),
  state: text().$type<SubscriptionState>().notNull(),
  expiresAt: instant().notNull(),
});
