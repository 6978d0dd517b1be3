import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../AppText';
import type { ColorName } from '../palette';
import { useTheme } from '../theme';

const BASE_SIZE = 80;
const RING_RADIUS = 45;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MAX_FONT_SCALE = 1.4;

/** `text` is drawn in the center and is the ring's text equivalent. */
export function ProgressRing({
  fraction,
  text,
  color = 'primary',
}: {
  fraction: number;
  text: string;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  const size = BASE_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const ring = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 9 };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg viewBox="0 0 100 100" width={size} height={size}>
          <Circle {...ring} stroke={colors.surfaceVariant} />
          {fraction > 0 && (
            <Circle
              {...ring}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="heading" role={undefined} maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
