import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  ar,
  DatePickerModal,
  en,
  es,
  fr,
  pt,
  registerTranslation,
  TimePickerModal,
  zh,
} from 'react-native-paper-dates';
import { useFormatters } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { ListRow } from './ListRow';

for (const [language, translation] of Object.entries({ en, es, pt, fr, ar, zh }))
  registerTranslation(language, translation);

// The time picker's own values.
const TIME_DIGIT_FONT_SIZE = 57;
const MAX_TIME_DIGIT_SCALE = 1.5;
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
  // State keeps the Date's identity stable; the calendar resets its selection when that changes.
  const [openedDate, setOpenedDate] = useState<Date>();
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        description={value ? formatDate(value) : placeholder}
        onPress={() => setOpenedDate(value ? DateTime.fromISO(value).toJSDate() : new Date())}
      />
      {openedDate && (
        <DatePickerModal
          visible
          mode="single"
          locale={locale}
          label={title}
          saveLabel={t('done')}
          date={openedDate}
          startYear={FIRST_SELECTABLE_YEAR}
          validRange={minDate ? { startDate: DateTime.fromISO(minDate).toJSDate() } : undefined}
          onDismiss={() => setOpenedDate(undefined)}
          onConfirm={({ date }) => {
            setOpenedDate(undefined);
            const isoDate = date && DateTime.fromJSDate(date).toISODate();
            if (isoDate) onChange(isoDate);
          }}
        />
      )}
    </>
  );
}

/** Shows an HH:mm:ss wall-clock time and opens a clock. */
export function TimeRow({ title, value, onChange }: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLanguage();
  const { fontScale } = useWindowDimensions();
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
        <TimePickerModal
          visible
          locale={locale}
          label={title}
          cancelLabel={t('cancel')}
          confirmLabel={t('done')}
          // The picker has no translation of AM and PM.
          use24HourClock={locale !== 'en'}
          // The digits already fill their fixed boxes, so the font scale is cancelled.
          inputFontSize={TIME_DIGIT_FONT_SIZE / Math.min(fontScale, MAX_TIME_DIGIT_SCALE)}
          hours={time.hour}
          minutes={time.minute}
          onDismiss={() => setIsOpen(false)}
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
