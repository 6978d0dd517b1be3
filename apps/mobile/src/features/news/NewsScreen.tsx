import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { useNavigator } from '../../ui/navigation';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useListNewsInfiniteQuery } from './endpoints';
import { NewsRow } from './NewsRow';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation('news');
  const { navigate } = useNavigator();
  const query = useListNewsInfiniteQuery();
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        query={query}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <Card isFlush>
            <NewsRow item={item} showsSummary />
          </Card>
        )}
        ListHeaderComponent={
          items.length > 0 ? (
            <AppText variant="caption" color="muted">
              {t('disclaimer')}
            </AppText>
          ) : null
        }
        emptyState={{
          icon: 'newspaper-variant-outline',
          title: t('empty.title'),
          text: t('empty.text'),
          action: { label: t('empty.action'), onPress: () => navigate('Videos') },
        }}
      />
    </Screen>
  );
}
