import type { NewsItem } from '@steadykin/domain/news';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useServices } from '../../platform/services';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { createStyles, useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../../ui/use-open-url';
import { newsApi, useGetNewsItemQuery } from './endpoints';
import { Byline } from './NewsRow';

function ArticleActions({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const { sharing } = useServices();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const shareArticle = (): void =>
    void sharing.shareText(`${item.title}\n${item.url}`).catch(() => showToast(t('shareFailed')));
  return (
    <Row>
      <Button
        variant="tonal"
        icon="open-in-new"
        label={t('openInBrowser')}
        onPress={() => openUrl(item.url)}
        style={{ flex: 1 }}
      />
      <IconButton
        variant="tonal"
        icon="share-variant-outline"
        label={t('share', { ns: 'common' })}
        onPress={shareArticle}
      />
    </Row>
  );
}

function ArticleSummary({ item, onRetry }: { item: NewsItem; onRetry(): void }): ReactElement {
  const { t } = useTranslation('news');
  const { formatDate } = useFormatters();
  return (
    <>
      <AppText variant="title" direction={getTextDirection(item.title)}>
        {item.title}
      </AppText>
      <Byline sourceName={item.sourceName} dateText={formatDate(item.publishedAt)} />
      {item.summary ? (
        <AppText variant="bodyLarge" direction={getTextDirection(item.summary)}>
          {item.summary}
        </AppText>
      ) : null}
      <Notice text={t('pageUnavailable')}>
        <Button variant="outlined" label={t('retry', { ns: 'common' })} onPress={onRetry} />
      </Notice>
    </>
  );
}

function ArticleReader({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { WebPageView } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const hasFailed = status === 'failed';
  return (
    <Screen
      title={item.sourceName}
      isScrollable={hasFailed}
      footer={<ArticleActions item={item} />}
    >
      {hasFailed ? (
        <ArticleSummary item={item} onRetry={() => setStatus('loading')} />
      ) : (
        <View style={styles.page}>
          <WebPageView
            url={item.url}
            title={item.title}
            // An HTTP error page also reports that it loaded.
            onLoad={() => setStatus(current => (current === 'failed' ? current : 'loaded'))}
            onError={() => setStatus('failed')}
          />
          {status === 'loading' && (
            <ActivityIndicator
              aria-label={t('loading')}
              color={colors.primary}
              style={styles.spinner}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

export function NewsItemScreen(): ReactElement {
  const { t } = useTranslation('news');
  const { id } = useRouteParams<'NewsItem'>();
  const query = useGetNewsItemQuery(id);
  // The saved list gives the summary at once, and offline.
  const { data: list } = newsApi.endpoints.listNews.useInfiniteQueryState();
  const item =
    query.currentData ?? list?.pages.flatMap(page => page.items).find(saved => saved.id === id);
  if (item) return <ArticleReader key={id} item={item} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  spinner: {
    position: 'absolute',
    top: SPACING.lg,
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
}));
