import { addDays } from '@steadykin/domain';
import {
  createRangeOfWeeks,
  getEntryDate,
  isDateInRange,
  JOURNAL_KINDS,
  MAX_REPORT_DAY_COUNT,
  type DateRange,
} from '@steadykin/domain/journal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { getDeviceDate } from '../../platform/device-locale';
import { AppText } from '../../ui/AppText';
import { Tag } from '../../ui/Chip';
import { DateRow } from '../../ui/date-time-rows';
import { Row, Section } from '../../ui/layout';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { ChildPicker } from '../child-profiles/ChildPicker';
import { PrintActions } from '../child-profiles/PrintActions';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { KIND_STYLES } from './journal-entry';
import { createReportDocument } from './report-document';
import { useJournal } from './use-journal';

const DEFAULT_WEEK_COUNT = 4;

function findRangeError({
  fromDate,
  toDate,
}: DateRange): 'future' | 'reversed' | 'tooLong' | undefined {
  if (toDate > getDeviceDate()) return 'future';
  if (fromDate > toDate) return 'reversed';
  return addDays(fromDate, MAX_REPORT_DAY_COUNT) <= toDate ? 'tooLong' : undefined;
}

export function JournalReportScreen(): ReactElement {
  const { t } = useTranslation('journal');
  const language = useLanguage();
  const [child, selectChild] = useSelectedChild(useRouteParams<'JournalReport'>()?.childId);
  const [range, setRange] = useState(() => createRangeOfWeeks(getDeviceDate(), DEFAULT_WEEK_COUNT));
  const [includesNotes, setIncludesNotes] = useState(true);
  const rangeError = findRangeError(range);
  const journal = useJournal(child?.id, rangeError ? undefined : range.fromDate);
  const { isLoading } = journal;
  const entries = journal.entries
    .filter(entry => isDateInRange(getEntryDate(entry), range))
    .reverse();
  const report = {
    nickname: child?.nickname ?? '',
    range,
    entries,
    includesNotes,
    isComplete: journal.isComplete,
  };

  function renderCounts(): ReactElement {
    if (isLoading) return <Skeleton cardCount={1} />;
    if (journal.error)
      return <ErrorState isInline error={journal.error} onRetry={journal.refetch} />;
    if (entries.length === 0) return <AppText color="muted">{t('report.noEntries')}</AppText>;
    return (
      <Row wraps>
        {JOURNAL_KINDS.map(kind => {
          const entryCount = entries.filter(entry => entry.kind === kind).length;
          return (
            entryCount > 0 && (
              <Tag
                key={kind}
                {...KIND_STYLES[kind]}
                label={`${t(`kinds.${kind}`)} · ${entryCount}`}
              />
            )
          );
        })}
      </Row>
    );
  }

  return (
    <Screen
      title={t('report.title')}
      footer={
        <PrintActions
          isDisabled={rangeError !== undefined || isLoading || entries.length === 0}
          createDocument={() => createReportDocument(report, t, language)}
        />
      }
    >
      <ChildPicker value={child?.id} onChange={selectChild} />
      <AppText color="muted">{t('report.intro')}</AppText>
      <RowGroup>
        <DateRow
          title={t('report.from')}
          value={range.fromDate}
          onChange={fromDate => setRange({ ...range, fromDate })}
        />
        <DateRow
          title={t('report.to')}
          value={range.toDate}
          onChange={toDate => setRange({ ...range, toDate })}
        />
      </RowGroup>
      {rangeError && <FieldError text={t(`report.rangeErrors.${rangeError}`)} />}
      <RowGroup>
        <ChoiceRow
          role="switch"
          title={t('report.includeNotes')}
          isChecked={includesNotes}
          onChange={setIncludesNotes}
        />
      </RowGroup>
      {!journal.isComplete && !isLoading && (
        <Notice tone="pending" icon="cloud-off-outline" text={t('incomplete')} />
      )}
      {!rangeError && <Section title={t('report.contents')}>{renderCounts()}</Section>}
    </Screen>
  );
}
