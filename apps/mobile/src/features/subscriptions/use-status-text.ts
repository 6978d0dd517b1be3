import type { PremiumStatus } from '@steadykin/domain/subscriptions';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';

/** Returns a function that describes the account's plan in one sentence. */
export function useStatusText(): (status: PremiumStatus) => string {
  const { t } = useTranslation('subscriptions');
  const { formatDate } = useFormatters();
  return ({ state, expiresAt, willRenew, grantedUntil }) => {
    const date = expiresAt && formatDate(expiresAt);
    if (state === 'active') return t(willRenew ? 'status.renews' : 'status.ends', { date });
    if (state === 'grace') return t('status.grace', { date });
    if (grantedUntil) return t('status.granted', { date: formatDate(grantedUntil) });
    return t(state ? 'status.ended' : 'status.free');
  };
}
