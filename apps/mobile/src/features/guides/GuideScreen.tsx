import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { EmptyState } from '../../ui/EmptyState';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { QueryView, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { getGuideQueryOptions, useListGuidesQuery } from './endpoints';
import { GuideArticle } from './GuideArticle';

const MAX_AGE_SEC = 60 * 60;

export function GuideScreen(): ReactElement {
  const { t } = useTranslation(['guides', 'common']);
  const { replace } = useNavigator();
  const { id } = useRouteParams<'Guide'>();
  const query = useListGuidesQuery(useLanguage(), getGuideQueryOptions(MAX_AGE_SEC));
  const guide = query.currentData?.items.find(item => item.id === id || item.slug === id);

  // A reply can cite a guide that is newer than the stored list.
  const isMissing = query.currentData !== undefined && !guide;
  const { refetch } = query;
  useEffect(() => {
    if (isMissing) void refetch();
  }, [isMissing, refetch]);

  const missingView = query.isFetching ? (
    <Skeleton />
  ) : (
    <EmptyState
      icon="book-search-outline"
      title={t('common:errors.not_found')}
      action={{ label: t('browse'), onPress: () => replace('Guides') }}
    />
  );
  return (
    <Screen key={id} title={guide ? t(`topics.${guide.topic}`) : t('title')} onRefresh={refetch}>
      <QueryView query={query}>
        {() => (guide ? <GuideArticle guide={guide} /> : missingView)}
      </QueryView>
    </Screen>
  );
}
