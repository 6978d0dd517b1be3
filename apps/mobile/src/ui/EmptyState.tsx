import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { useTheme } from './theme';
import { SPACING } from './tokens';

/** A short line is easier to read when centered. */
const MAX_TEXT_WIDTH = 288;

export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox="0 0 180 132" style={StyleSheet.absoluteFill}>
        <Path
          d="M34 72C28 38 56 12 92 13s62 24 56 58-30 46-60 45-48-12-54-44Z"
          fill={colors.primaryContainer}
        />
        <Circle cx={146} cy={26} r={15} fill={colors.pendingContainer} />
        <Path
          d="M24 120c-14-12-14-30-8-40 12 8 17 24 8 40Zm2 0c2-12 10-20 22-21-1 12-9 20-22 21Z"
          fill={colors.correctContainer}
          stroke={colors.correct}
          strokeWidth={1.5}
        />
        <Path
          d="M10 122h132m10 0h16"
          stroke={colors.outline}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View>
        <Icon name={icon} size={52} color="primary" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column align="center" style={styles.container}>
      <Illustration icon={icon} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {text ? (
        <AppText color="muted" isCentered style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
          {text}
        </AppText>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
  action: { minWidth: 140, marginTop: SPACING.xs },
  illustration: { width: 180, height: 132, alignItems: 'center', justifyContent: 'center' },
});
