import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './palette';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

const BAR_HEIGHT = 6;

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: {
  fraction: number;
  label: string;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: BAR_HEIGHT,
        borderRadius: RADIUS.round,
        backgroundColor: colors.surfaceVariant,
      }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: BAR_HEIGHT,
          borderRadius: RADIUS.round,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
