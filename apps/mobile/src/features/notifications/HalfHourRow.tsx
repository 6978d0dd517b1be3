import { TIME_STEP_MINUTES, MINUTES_PER_DAY } from '@steadykin/domain/notifications';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { Row, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DAY_PERIODS = ['morning', 'afternoon', 'evening', 'night'] as const;
const PERIOD_MINUTES = MINUTES_PER_DAY / DAY_PERIODS.length;
const MIN_FOUR_COLUMN_WIDTH = 340;
const MORNING_START_MINUTE = 6 * 60;

function listPeriodMinutes(periodIndex: number): number[] {
  const startMinute = (MORNING_START_MINUTE + periodIndex * PERIOD_MINUTES) % MINUTES_PER_DAY;
  return Array.from(
    { length: PERIOD_MINUTES / TIME_STEP_MINUTES },
    (_, stepIndex) => startMinute + stepIndex * TIME_STEP_MINUTES
  );
}

interface HalfHourRowProps {
  title: string;
  /** Minutes after midnight. */
  minute: number;
  note?: string;
  onChange(minute: number): void;
}

/** A row that shows a time of day and opens a choice of half hours. */
export function HalfHourRow({ title, minute, note, onChange }: HalfHourRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const locale = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '48%' : '23%';
  const [isOpen, setIsOpen] = useState(false);
  const formatMinute = (value: number): string =>
    DateTime.fromMillis(value * 60_000, { zone: 'utc', locale }).toLocaleString(
      DateTime.TIME_SIMPLE
    );

  function selectMinute(value: number): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow
        title={title}
        description={note ? `${formatMinute(minute)} · ${note}` : formatMinute(minute)}
        icon="clock-outline"
        tone="neutral"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {DAY_PERIODS.map((period, periodIndex) => (
            <Section key={period} title={t(`periods.${period}`)}>
              <Row wraps gap="xs">
                {listPeriodMinutes(periodIndex).map(value => (
                  <Touchable
                    key={value}
                    role="radio"
                    label={formatMinute(value)}
                    aria-checked={value === minute}
                    onPress={() => selectMinute(value)}
                    style={[
                      styles.option,
                      { flexBasis },
                      value === minute && styles.selectedOption,
                    ]}
                  >
                    <AppText
                      variant="label"
                      color={value === minute ? 'onPrimary' : 'text'}
                      isCentered
                    >
                      {formatMinute(value)}
                    </AppText>
                  </Touchable>
                ))}
              </Row>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
