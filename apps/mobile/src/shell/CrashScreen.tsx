import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmergencyCallCard } from '../features/crisis-support/EmergencyCallCard';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';

function CrashContent({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="restart"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
      <EmergencyCallCard />
    </>
  );
}

/** Replaces the whole navigator, so it uses no route. */
export function AppCrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView contentContainerStyle={{ padding: SPACING.lg, gap: SPACING.md }}>
        <CrashContent onRetry={resetErrorBoundary} />
      </ScrollView>
    </SafeAreaView>
  );
}

function RouteCrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Steadykin">
      <CrashContent onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a render error stays in its screen, so Back and the tabs still work. */
export function renderInErrorBoundary({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={RouteCrashScreen}>{children}</ErrorBoundary>;
}
