import type { VideoCategory } from '@steadykin/domain/videos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { CategoryTabs } from './CategoryTabs';
import { useListVideosInfiniteQuery } from './endpoints';
import { VideoRow } from './VideoRow';

export function VideosScreen(): ReactElement {
  const { t } = useTranslation('videos');
  const [category, setCategory] = useState<VideoCategory>('communication');
  const query = useListVideosInfiniteQuery(category);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <CategoryTabs value={category} onChange={setCategory} />
      <PagedList
        key={category}
        query={query}
        keyExtractor={video => video.id}
        renderItem={({ item }) => <VideoRow video={item} />}
        contentContainerStyle={{ paddingTop: SPACING.md }}
        emptyState={{
          icon: 'play-circle-outline',
          title: t('empty.title'),
          text: t('empty.text'),
          action: { label: t('empty.action'), onPress: () => void query.refetch() },
        }}
      />
    </Screen>
  );
}
