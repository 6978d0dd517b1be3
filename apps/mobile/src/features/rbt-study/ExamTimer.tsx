import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../i18n/format';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { getServerMs } from './server-clock';

const TICK_INTERVAL_MS = 1000;
const WARNING_SEC = 5 * 60;

interface ExamTimerProps {
  endsAt: string;
  /** Can be called with false after true, when the server corrects the clock. */
  onTimeUpChange(isTimeUp: boolean): void;
}

/** Holds the ticking state itself, so that a tick renders nothing else. */
export function ExamTimer({ endsAt, onTimeUpChange }: ExamTimerProps): ReactElement {
  const { t } = useTranslation('rbt-study');
  const reading = useAppSelector(state => state.serverClock);
  const [serverMs, setServerMs] = useState(() => getServerMs(reading));
  const remainingSec = Math.max(0, Math.ceil((Date.parse(endsAt) - serverMs) / 1000));
  const isTimeUp = remainingSec === 0;
  const color = remainingSec <= WARNING_SEC ? 'urgent' : 'text';

  useEffect(() => {
    const updateTime = (): void => setServerMs(getServerMs(reading));
    updateTime();
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reading]);
  useEffect(() => onTimeUpChange(isTimeUp), [isTimeUp, onTimeUpChange]);

  return (
    <Row
      accessible
      role="timer"
      gap="xs"
      aria-label={t('mock.timeLeft', { time: formatClock(remainingSec) })}
    >
      <Icon name="timer-outline" size={20} color={color} />
      <AppText variant="bodyStrong" color={color} style={{ fontVariant: ['tabular-nums'] }}>
        {formatClock(remainingSec)}
      </AppText>
    </Row>
  );
}
