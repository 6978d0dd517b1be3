import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatClock } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout';
import { createStyles, useTheme } from '../../ui/theme';
import { MIN_TOUCH_TARGET, RADIUS } from '../../ui/tokens';

export const SKIP_SEC = 10;
const THUMB_SIZE = 16;
const DRAG_THRESHOLD_PX = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('videos');
  const styles = useStyles();
  const { isRtl } = useTheme();
  const [widthPx, setWidthPx] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = draggedSec ?? positionSec;

  function getPositionAt(x: number): number {
    const fraction = Math.min(Math.max(x / widthPx, 0), 1);
    return (isRtl ? 1 - fraction : fraction) * durationSec;
  }
  // A gesture that the system cancels also ends, without success.
  function handleGestureEnd({ x }: { x: number }, isSuccess: boolean): void {
    if (isSuccess) onSeek(getPositionAt(x));
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('seek-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
      .onUpdate(({ x }) => setDraggedSec(getPositionAt(x)))
      .onEnd(handleGestureEnd)
      .onFinalize(() => setDraggedSec(undefined)),
    Gesture.Tap().runOnJS(true).onEnd(handleGestureEnd)
  );

  return (
    <Row gap="md">
      <AppText variant="caption" color="muted" style={styles.time}>
        {formatClock(shownSec)}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={formatClock(shownSec)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
          }
          onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * shownSec) / durationSec}%` }]} />
            <View style={styles.thumb} />
          </View>
        </View>
      </GestureDetector>
      <AppText variant="caption" color="muted" style={styles.time}>
        {formatClock(durationSec)}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  time: { fontVariant: ['tabular-nums'] },
  target: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
