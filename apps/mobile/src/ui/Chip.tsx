import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { TONE_COLORS, type Tone } from './palette';
import { createStyles, useTheme } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a list of options. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  const leadingIcon = icon ?? (isSelected && !hasMenu ? 'check' : undefined);
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {hasMenu && <Icon name="menu-down" size={18} color={color} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges, or wraps where the content ends before them. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // A phone on its side is as wide, but has no height for a second line.
  if (Math.min(width, height) > MAX_CONTENT_WIDTH)
    return (
      <Row wraps style={styles.wrappedBar}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** A status label that is not a control. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText variant="label" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChip: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  wrappedBar: { rowGap: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
  },
}));
