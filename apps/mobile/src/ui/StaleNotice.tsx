import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../sync/connection';
import { toApiFailure } from '../sync/http';
import { useAppSelector } from '../sync/store-types';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './layout';
import type { QueryResult } from './QueryView';

/** True when cached data outlives a failed refetch. Offline, `ConnectionBadge` says so instead. */
export function useIsStale({ currentData, error }: QueryResult<unknown>): boolean {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    isOnline && currentData !== undefined && error !== undefined && toApiFailure(error).isRetryable
  );
}

/** Offers a retry above cached data while the server is slow or failing. */
export function StaleNotice({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const isStale = useIsStale(query);
  if (!isStale) return null;
  return (
    <Row>
      <Column grows>
        <AppText variant="caption" color="muted">
          {t('stale')}
        </AppText>
      </Column>
      <Button
        variant="tonal"
        label={t('retry')}
        isBusy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Row>
  );
}
