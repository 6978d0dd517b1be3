import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ar,
  DatePickerModal,
  en,
  es,
  fr,
  pt,
  registerTranslation,
  zh,
} from 'react-native-paper-dates';
import { useFormatters } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { ListRow } from './ListRow';
import { useTheme } from './theme';
import { TimeSheet } from './TimeSheet';

for (const [language, translation] of Object.entries({ en, es, pt, fr, ar, zh }))
  registerTranslation(language, translation);

const FIRST_SELECTABLE_YEAR = 2000;

interface PickerRowProps {
  title: string;
  value: string;
  onChange(value: string): void;
}

interface DateRowProps extends Omit<PickerRowProps, 'value'> {
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  minDate?: string;
}

/** Shows a YYYY-MM-DD date and opens a calendar. */
export function DateRow({
  title,
  value,
  placeholder,
  minDate,
  onChange,
}: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLanguage();
  const { formatDate } = useFormatters();
  const { isRtl } = useTheme();
  // State keeps the selection's identity stable; the calendar resets when that changes.
  const [openedDates, setOpenedDates] = useState<[Date]>();

  function confirmDate(date: Date | undefined): void {
    setOpenedDates(undefined);
    const isoDate = date && DateTime.fromJSDate(date).toISODate();
    if (isoDate) onChange(isoDate);
  }

  const calendarProps = {
    visible: true,
    locale,
    label: title,
    saveLabel: t('done'),
    startYear: FIRST_SELECTABLE_YEAR,
    validRange: minDate ? { startDate: DateTime.fromISO(minDate).toJSDate() } : undefined,
    onDismiss: () => setOpenedDates(undefined),
  };
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        description={value ? formatDate(value) : placeholder}
        onPress={() => setOpenedDates([value ? DateTime.fromISO(value).toJSDate() : new Date()])}
      />
      {openedDates && !isRtl && (
        <DatePickerModal
          {...calendarProps}
          mode="single"
          date={openedDates[0]}
          onConfirm={({ date }) => confirmDate(date)}
        />
      )}
      {/* Mode "single" pages by x offsets that Android does not mirror; "multiple" scrolls vertically. */}
      {openedDates && isRtl && (
        <DatePickerModal
          {...calendarProps}
          mode="multiple"
          dates={openedDates}
          onChange={({ datePressed }) => confirmDate(datePressed)}
          onConfirm={({ dates }) => confirmDate(dates[0])}
        />
      )}
    </>
  );
}

/** Shows an HH:mm:ss wall-clock time and opens a clock. */
export function TimeRow({ title, value, onChange }: PickerRowProps): ReactElement {
  const locale = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const time = DateTime.fromISO(value, { zone: 'utc', locale });
  return (
    <>
      <ListRow
        icon="clock-outline"
        title={title}
        description={time.toLocaleString(DateTime.TIME_SIMPLE)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeSheet
          title={title}
          initialTime={{ hours: time.hour, minutes: time.minute }}
          onClose={() => setIsOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setIsOpen(false);
            onChange(
              `${[hours % 24, minutes].map(part => String(part).padStart(2, '0')).join(':')}:00`
            );
          }}
        />
      )}
    </>
  );
}
