import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { CallStatus } from './call-snapshot';

const BREATH_DURATION_MS = { in: 4000, out: 6000 };
const BREATH_SCALE = { in: 1, out: 0.68 };
const RESTING_SCALE = 0.92;
const PULSE_DURATION_MS = 2200;
const MAX_CIRCLE_SIZE = 260;
/** With less room than this, a small circle sits beside the status instead of above it. */
const MIN_STACKED_CIRCLE_SIZE = 96;
const COMPACT_CIRCLE_SIZE = 56;
const MAX_STATUS_FONT_SCALE = 1.5;
const EASING = Easing.inOut(Easing.sin);

type Breath = 'in' | 'out';

interface CallIndicatorProps {
  status: CallStatus;
  isMuted: boolean;
  isBreathing: boolean;
  /** The height that the rest of the screen leaves for the circle. */
  freeHeight: number;
  onInterrupt(): void;
}

function useBreath(isBreathing: boolean): Breath | undefined {
  const [breath, setBreath] = useState<Breath>('in');
  useEffect(() => {
    if (!isBreathing) return setBreath('in');
    const timer = setTimeout(
      () => setBreath(breath === 'in' ? 'out' : 'in'),
      BREATH_DURATION_MS[breath]
    );
    return () => clearTimeout(timer);
  }, [isBreathing, breath]);
  return isBreathing ? breath : undefined;
}

function GlowingCircle({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Defs>
        <RadialGradient id="callGlow" cx="0" cy="0" r="62" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.onPrimaryContainer} />
          <Stop offset="0.4" stopColor={colors.primary} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.45} />
        </RadialGradient>
      </Defs>
      <Circle r={98} fill="none" stroke={colors.primary} strokeOpacity={0.14} strokeWidth={2} />
      <Circle r={80} fill="none" stroke={colors.primary} strokeOpacity={0.32} strokeWidth={2} />
      <Circle r={62} fill="url(#callGlow)" />
    </Svg>
  );
}

/** The circle and the word that say whose turn it is. The circle also paces breathing. */
export function CallIndicator({
  status,
  isMuted,
  isBreathing,
  freeHeight,
  onInterrupt,
}: CallIndicatorProps): ReactElement {
  const { t } = useTranslation('voice-call');
  const isMotionReduced = useReducedMotion();
  const breath = useBreath(isBreathing && status !== 'paused');
  const isActive = status === 'speaking' || status === 'listening' || status === 'thinking';
  const isPulsing = isActive && !breath;
  const scale = useSharedValue(RESTING_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    if (breath) {
      scale.set(
        withTiming(BREATH_SCALE[breath], { duration: BREATH_DURATION_MS[breath], easing: EASING })
      );
    } else if (isPulsing) {
      scale.set(RESTING_SCALE);
      scale.set(
        withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: EASING }), -1, true)
      );
    }
    return () => cancelAnimation(scale);
  }, [scale, breath, isPulsing, isMotionReduced]);

  const statusText = t(status === 'waiting' && isMuted ? 'status.muted' : `status.${status}`);
  const isSpeaking = status === 'speaking';
  const hintText = isSpeaking ? t('interrupt') : breath && statusText;
  const isCompact = freeHeight < MIN_STACKED_CIRCLE_SIZE;
  const Container = isCompact ? Row : Column;
  return (
    <Container gap={isCompact ? 'sm' : 'none'} align="center">
      <Animated.View
        aria-hidden
        style={[animatedStyle, !isActive && !breath && styles.inactiveCircle]}
      >
        <GlowingCircle
          size={isCompact ? COMPACT_CIRCLE_SIZE : Math.min(freeHeight, MAX_CIRCLE_SIZE)}
        />
      </Animated.View>
      <Column gap="none" grows={isCompact}>
        <AppText
          variant="title"
          isCentered={!isCompact}
          maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
        >
          {breath ? t(`breath.${breath}`) : statusText}
        </AppText>
        {(hintText || !isCompact) && (
          <AppText variant="caption" color="muted" isCentered={!isCompact} style={styles.hint}>
            {hintText ?? ''}
          </AppText>
        )}
      </Column>
      {isSpeaking && (
        <Touchable
          label={t('interrupt')}
          onPress={() => onInterrupt()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  inactiveCircle: { opacity: 0.5 },
  hint: { minHeight: 20 },
});
