import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** The spinner shows only for a pull, not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void runRefresh()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
