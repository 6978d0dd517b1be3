import { createGuideSearch } from '@steadykin/assistant/guide-search';
import { GUIDE_TOPICS, type Guide, type GuideTopic } from '@steadykin/domain/guides';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/Card';
import { Chip, ChipBar } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { SPACING } from '../../ui/tokens';
import { getGuideQueryOptions, useListGuidesQuery } from './endpoints';
import { TOPIC_ICONS } from './topic-icons';

const MAX_AGE_SEC = 60 * 60;

function sortByTopic(guides: Guide[]): Guide[] {
  return GUIDE_TOPICS.flatMap(topic => guides.filter(guide => guide.topic === topic));
}

export function GuideListScreen(): ReactElement {
  const { t } = useTranslation(['guides', 'common']);
  const { navigate } = useNavigator();
  const query = useListGuidesQuery(useLanguage(), getGuideQueryOptions(MAX_AGE_SEC));
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState<GuideTopic>();
  const guides = query.currentData?.items;
  const isSearching = searchText !== '';
  const searchGuides = useMemo(
    () => (guides && isSearching ? createGuideSearch(guides) : undefined),
    [guides, isSearching]
  );
  const matches = searchGuides ? searchGuides(searchText) : sortByTopic(guides ?? []);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <Column gap="xs" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <DebouncedSearchField label={t('search')} onSearch={setSearchText} />
        <ChipBar>
          <Chip label={t('common:all')} isSelected={!topic} onPress={() => setTopic(undefined)} />
          {GUIDE_TOPICS.map(value => (
            <Chip
              key={value}
              label={t(`topics.${value}`)}
              isSelected={value === topic}
              onPress={() => setTopic(value)}
            />
          ))}
        </ChipBar>
      </Column>
      <List
        key={`${topic} ${searchText}`}
        data={matches.filter(guide => !topic || guide.topic === topic)}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        renderItem={({ item }) => (
          <Card isFlush>
            <ListRow
              icon={TOPIC_ICONS[item.topic]}
              title={item.title}
              description={t(`topics.${item.topic}`)}
              onPress={() => navigate('Guide', { id: item.id })}
            />
          </Card>
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="book-search-outline"
                title={t('common:noMatches')}
                action={{
                  label: t('askInstead'),
                  onPress: () => navigate('Conversation', { draft: searchText }),
                }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
