import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../i18n/error-text';
import { toApiFailure } from '../sync/http';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column } from './layout';
import { createStyles } from './theme';
import { RADIUS } from './tokens';

const SKELETON_LINE_WIDTHS = ['45%', '95%', '70%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} testID="skeleton">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {SKELETON_LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isNetworkFailure = toApiFailure(error).kind === 'network';
  return (
    <EmptyState
      icon={isNetworkFailure ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('loadFailed')}
      text={getErrorText(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export interface QueryResult<Data> {
  /** The data of the current arguments, so that one record never shows under another's route. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Renders a query's loading, error and content states. Cached data outlives a retryable failure. */
export function QueryView<Data>({
  query,
  skeletonCardCount,
  children,
}: {
  query: QueryResult<Data>;
  skeletonCardCount?: number;
  children(data: Data): ReactNode;
}): ReactElement {
  const { currentData, error, isFetching } = query;
  const isRefused = error !== undefined && !toApiFailure(error).isRetryable;
  if (currentData !== undefined && !isRefused) return <>{children(currentData)}</>;
  if (error === undefined || isFetching) return <Skeleton cardCount={skeletonCardCount} />;
  return <ErrorState error={error} onRetry={() => void query.refetch()} />;
}

const useStyles = createStyles(colors => ({
  line: { height: 16, borderRadius: RADIUS.round, backgroundColor: colors.surfaceVariant },
}));
