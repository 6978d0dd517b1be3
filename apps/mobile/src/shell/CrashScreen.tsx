import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../ui/EmptyState';
import { useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView contentContainerStyle={{ padding: SPACING.lg, gap: SPACING.md }}>
        <EmptyState
          icon="restart"
          title={t('crash.title')}
          text={t('crash.text')}
          action={{ label: t('retry'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
