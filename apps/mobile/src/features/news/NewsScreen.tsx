import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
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
      <List
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <Card isFlush>
            <NewsRow item={item} showsSummary />
          </Card>
        )}
        pagination={query}
        onRefresh={query.refetch}
        ListHeaderComponent={
          items.length > 0 ? (
            <AppText variant="caption" color="muted">
              {t('disclaimer')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="newspaper-variant-outline"
                title={t('empty.title')}
                text={t('empty.text')}
                action={{ label: t('empty.action'), onPress: () => navigate('Videos') }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
