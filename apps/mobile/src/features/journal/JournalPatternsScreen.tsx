import {
  computeJournalPatterns,
  createRangeOfWeeks,
  JOURNAL_KINDS,
  MIN_PATTERN_ENTRY_COUNT,
  type JournalKind,
} from '@steadykin/domain/journal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { getDeviceDate } from '../../platform/device-locale';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import { Chip, ChipBar } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ChildPicker } from '../child-profiles/ChildPicker';
import { childProfileWriter } from '../child-profiles/endpoints';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { createPatternCharts } from './journal-text';
import { useJournal } from './use-journal';

const PERIODS = [
  { name: 'short', weekCount: 4 },
  { name: 'medium', weekCount: 12 },
  { name: 'long', weekCount: 26 },
] as const;

export function JournalPatternsScreen(): ReactElement {
  const { t } = useTranslation('journal');
  const { t: tProfiles } = useTranslation('child-profiles');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const [child, selectChild] = useSelectedChild(useRouteParams<'JournalPatterns'>()?.childId);
  const [weekCount, setWeekCount] = useState<number>(PERIODS[0].weekCount);
  const [chosenKind, setChosenKind] = useState<JournalKind>();
  const range = createRangeOfWeeks(getDeviceDate(), weekCount);
  const { entries, isLoading, isComplete, error, refetch } = useJournal(child?.id, range.fromDate);
  const kind =
    chosenKind ??
    JOURNAL_KINDS.find(option => entries.some(entry => entry.kind === option)) ??
    'meltdown';
  const patterns = computeJournalPatterns(entries, kind, range);

  function renderCharts(): ReactElement {
    if (isLoading) return <Skeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!patterns.hasEnoughEntries) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t('patterns.tooFew.title')}
          text={t('patterns.tooFew.text', {
            total: patterns.totalCount,
            minimum: MIN_PATTERN_ENTRY_COUNT,
          })}
        />
      );
    }
    return (
      <>
        {createPatternCharts(patterns, kind, t, language).map(
          ({ id, title, sentence, data, isHorizontal }) => (
            <Card key={id}>
              <AppText variant="heading">{title}</AppText>
              <AppText>{sentence}</AppText>
              {data.length > 0 && (
                <BarChart title={title} data={data} isHorizontal={isHorizontal} />
              )}
            </Card>
          )
        )}
        <Notice tone="neutral" text={t('patterns.disclaimer')} />
      </>
    );
  }

  return (
    <Screen
      title={t('patterns.title')}
      onRefresh={refetch}
      footer={
        child && (
          <Button
            icon="file-document-outline"
            label={t('report.action')}
            onPress={() => navigate('JournalReport', { childId: child.id })}
          />
        )
      }
    >
      <ChildPicker value={child?.id} onChange={selectChild} />
      <SegmentedControl
        options={PERIODS.map(period => ({
          value: period.weekCount as number,
          label: t(`patterns.periods.${period.name}`),
        }))}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ChipBar>
        {JOURNAL_KINDS.map(option => (
          <Chip
            key={option}
            label={t(`kinds.${option}`)}
            isSelected={option === kind}
            onPress={() => setChosenKind(option)}
          />
        ))}
      </ChipBar>
      {!isComplete && !isLoading && !error && (
        <Notice tone="pending" icon="cloud-off-outline" text={t('incomplete')} />
      )}
      {renderCharts()}
      {child?.isSharedWithAssistant && (
        <RowGroup>
          <ChoiceRow
            role="switch"
            title={tProfiles('sharePatterns.title')}
            description={tProfiles('sharePatterns.description')}
            isChecked={child.sharesPatternsWithAssistant}
            onChange={sharesPatternsWithAssistant =>
              dispatch(childProfileWriter.saveRecord({ ...child, sharesPatternsWithAssistant }))
            }
          />
        </RowGroup>
      )}
    </Screen>
  );
}
