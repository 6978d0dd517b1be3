import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS, type Tone } from './palette';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  tone?: Tone;
  /** Removes the padding and gap, for rows that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
} & (
  | { onPress?: undefined; label?: undefined }
  // A screen reader treats a pressable card as one control, so it must contain no other.
  | { onPress(): void; label: string }
);

export function Card({ children, tone, isFlush, style, onPress, label }: CardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[tone ? TONE_COLORS[tone].container : 'surface'];
  const cardStyle: StyleProp<ViewStyle> = [
    {
      backgroundColor,
      borderColor: tone ? backgroundColor : colors.hairline,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    isFlush ? styles.flush : styles.padded,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flush: { overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
