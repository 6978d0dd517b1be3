import type { VideoCategory } from '@steadykin/domain/videos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { CategoryTabs } from './CategoryTabs';
import { useListVideosInfiniteQuery } from './endpoints';
import { VideoRow } from './VideoRow';

const MIN_COLUMN_WIDTH = 320;

export function VideosScreen(): ReactElement {
  const { t } = useTranslation('videos');
  const [category, setCategory] = useState<VideoCategory>('communication');
  const query = useListVideosInfiniteQuery(category);
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <CategoryTabs value={category} onChange={setCategory} />
      <PagedList
        key={`${columnCount} ${category}`}
        numColumns={columnCount}
        query={query}
        keyExtractor={video => video.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <VideoRow video={item} />
          </View>
        )}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.grid}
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

const styles = StyleSheet.create({
  grid: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
  cell: { flex: 1, padding: SPACING.xs },
});
