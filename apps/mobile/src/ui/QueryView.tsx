import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../i18n/error-text';
import { toApiFailure } from '../sync/http';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { IconTile } from './Icon';
import { Column, Row } from './layout';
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

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  /** Shows a small card, for a failed part of a screen whose other parts still work. */
  isInline?: boolean;
}

export function ErrorState({ error, onRetry, isInline }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isNetworkFailure = toApiFailure(error).kind === 'network';
  const icon = isNetworkFailure ? 'cloud-off-outline' : 'alert-circle-outline';
  if (isInline) {
    return (
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile name={icon} tone="neutral" />
          <Column gap="none" grows>
            <AppText variant="bodyStrong">{t('loadFailed')}</AppText>
            <AppText variant="caption" color="muted">
              {getErrorText(error)}
            </AppText>
          </Column>
        </Row>
        <Button variant="tonal" label={t('retry')} onPress={onRetry} />
      </Card>
    );
  }
  return (
    <EmptyState
      icon={icon}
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
  isInline,
  children,
}: {
  query: QueryResult<Data>;
  /** Keeps the loading and error states to one card, for a query that fills part of a screen. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}): ReactElement {
  const { currentData, error, isFetching } = query;
  const isRefused = error !== undefined && !toApiFailure(error).isRetryable;
  if (currentData !== undefined && !isRefused) return <>{children(currentData)}</>;
  if (error === undefined || isFetching) return <Skeleton cardCount={isInline ? 1 : undefined} />;
  return <ErrorState error={error} isInline={isInline} onRetry={() => void query.refetch()} />;
}

const useStyles = createStyles(colors => ({
  line: { height: 16, borderRadius: RADIUS.round, backgroundColor: colors.surfaceVariant },
}));
