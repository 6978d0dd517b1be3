import { arc } from 'd3-shape';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { formatClock } from '../../i18n/format';
import { selectIsForeground } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';

const TICK_INTERVAL_MS = 500;
const DIAL_SIZE = 96;
const DIAL_RADIUS = 44;
const FULL_TURN = 2 * Math.PI;

/** Reads the clock instead of counting ticks, because timers are suspended in the background. */
function useRemainingSec(durationSec: number): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [endTimeMs] = useState(() => Date.now() + durationSec * 1000);
  const [remainingSec, setRemainingSec] = useState(durationSec);
  const isRunning = isForeground && remainingSec > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const updateRemainingTime = (): void =>
      setRemainingSec(
        Math.min(durationSec, Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000)))
      );
    updateRemainingTime();
    const timer = setInterval(updateRemainingTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, endTimeMs, durationSec]);
  return remainingSec;
}

/** A disc that shrinks from the moment it mounts. It makes no sound and does not end the step. */
export function VisualTimer({ durationMin }: { durationMin: number }): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const { colors } = useTheme();
  const durationSec = durationMin * 60;
  const remainingSec = useRemainingSec(durationSec);
  const text = remainingSec > 0 ? formatClock(remainingSec) : t('player.timeUp');
  const sector = arc()({
    innerRadius: 0,
    outerRadius: DIAL_RADIUS,
    startAngle: FULL_TURN * (1 - remainingSec / durationSec),
    endAngle: FULL_TURN,
  });
  return (
    <Row gap="lg" accessible role="timer" aria-label={text} style={{ justifyContent: 'center' }}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-50 -50 100 100">
        <Circle r={DIAL_RADIUS + 4} fill={colors.surface} stroke={colors.outline} strokeWidth={2} />
        {remainingSec > 0 && <Path d={sector ?? ''} fill={colors.primary} />}
      </Svg>
      <AppText
        variant="display"
        role={undefined}
        maxFontSizeMultiplier={1.4}
        style={{ minWidth: 80, fontVariant: ['tabular-nums'] }}
      >
        {text}
      </AppText>
    </Row>
  );
}
