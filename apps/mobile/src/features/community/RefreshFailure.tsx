import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import type { QueryResult } from '../../ui/QueryView';

/** Offers Retry above saved posts or comments when the latest request failed. */
export function RefreshFailure({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation(['community', 'common']);
  if (!query.error || query.isFetching) return null;
  return (
    <Notice tone="neutral" icon="cloud-off-outline" text={t('feed.refreshFailed')}>
      <Button label={t('common:retry')} variant="outlined" onPress={() => void query.refetch()} />
    </Notice>
  );
}
