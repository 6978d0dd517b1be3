import { addDays } from '@steadykin/domain';
import { getEntryDate, type JournalEntry } from '@steadykin/domain/journal';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { getDeviceDate } from '../../platform/device-locale';
import { selectIsOnline } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { SPACING } from '../../ui/tokens';
import { journalWriter } from './endpoints';
import { KIND_STYLES } from './journal-entry';
import { describeEntry, formatWallClock } from './journal-text';
import { UNASSIGNED_CHILD_ID } from './unassigned-entries-slice';

interface JournalEntryRowProps {
  entry: JournalEntry;
  isFirstOfDay: boolean;
}

export function JournalEntryRow({ entry, isFirstOfDay }: JournalEntryRowProps): ReactElement {
  const { t } = useTranslation('journal');
  const { t: tCommon } = useTranslation();
  const locale = useLanguage();
  const { navigate } = useNavigator();
  const isWaiting = useAppSelector(
    state =>
      entry.childId === UNASSIGNED_CHILD_ID ||
      (!selectIsOnline(state) &&
        journalWriter.selectEntries(state).some(({ payload }) => payload.record.id === entry.id))
  );
  const date = getEntryDate(entry);
  const today = getDeviceDate();
  const relativeDays = { [today]: t('today'), [addDays(today, -1)]: tCommon('time.yesterday') };
  const dayText =
    relativeDays[date] ?? formatWallClock(date, locale, DateTime.DATE_MED_WITH_WEEKDAY);
  const kindText = t(`kinds.${entry.kind}`);
  const timeText = formatWallClock(entry.localDateTime, locale, DateTime.TIME_SIMPLE);
  const detailLines = describeEntry(entry, t);

  return (
    <Column gap="sm">
      {isFirstOfDay && (
        <AppText variant="label" color="muted" role="heading" style={{ marginTop: SPACING.sm }}>
          {dayText}
        </AppText>
      )}
      <Card
        label={[kindText, dayText, timeText, ...detailLines, entry.note].filter(Boolean).join(', ')}
        onPress={() => navigate('JournalEntryEditor', { id: entry.id, childId: entry.childId })}
      >
        <Row gap="md" align={detailLines.length > 0 || entry.note ? 'flex-start' : 'center'}>
          <IconTile name={KIND_STYLES[entry.kind].icon} tone={KIND_STYLES[entry.kind].tone} />
          <Column gap="xs" grows>
            <Row isSpaced wraps gap="xs">
              <AppText variant="bodyStrong">{kindText}</AppText>
              <AppText variant="caption" color="muted">
                {timeText}
              </AppText>
            </Row>
            {detailLines.map(line => (
              <AppText key={line} variant="caption" color="muted">
                {line}
              </AppText>
            ))}
            {entry.note ? (
              <AppText numberOfLines={3} direction={getTextDirection(entry.note)}>
                {entry.note}
              </AppText>
            ) : null}
            {isWaiting && (
              <Row>
                <Tag tone="pending" icon="clock-outline" label={tCommon('waitingToSend')} />
              </Row>
            )}
          </Column>
        </Row>
      </Card>
    </Column>
  );
}
