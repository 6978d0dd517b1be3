import { getEntryDate } from '@steadykin/domain/journal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ChildPicker } from '../child-profiles/ChildPicker';
import { RejectedWrites } from '../child-profiles/RejectedWrites';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { journalWriter } from './endpoints';
import { JournalEntryRow } from './JournalEntryRow';
import { QuickLog } from './QuickLog';
import { useJournal } from './use-journal';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation('journal');
  const { navigate } = useNavigator();
  const [child, selectChild] = useSelectedChild(undefined);
  const journal = useJournal(child?.id);
  const rows = journal.entries.map((entry, index, entries) => {
    const newerEntry = entries[index - 1];
    return { entry, isFirstOfDay: !newerEntry || getEntryDate(newerEntry) !== getEntryDate(entry) };
  });

  function renderEmptyList(): ReactElement {
    if (journal.isLoading) return <Skeleton cardCount={2} />;
    if (journal.error) return <ErrorState error={journal.error} onRetry={journal.refetch} />;
    return <EmptyState icon="notebook-outline" title={t('empty.title')} text={t('empty.text')} />;
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <List
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <JournalEntryRow {...item} />}
        pagination={journal.pagination}
        onRefresh={journal.refetch}
        ListEmptyComponent={renderEmptyList()}
        ListHeaderComponent={
          <Column>
            <ChildPicker value={child?.id} onChange={selectChild} />
            <AppText color="muted">{t('prompt')}</AppText>
            <QuickLog childId={child?.id} />
            <RejectedWrites
              selectEntries={journalWriter.selectEntries}
              getName={entry => t(`kinds.${entry.kind}`)}
            />
            {child && rows.length > 0 && (
              <RowGroup>
                <ListRow
                  icon="chart-bar"
                  title={t('patterns.title')}
                  description={t('patterns.description')}
                  onPress={() => navigate('JournalPatterns', { childId: child.id })}
                />
              </RowGroup>
            )}
          </Column>
        }
      />
    </Screen>
  );
}
