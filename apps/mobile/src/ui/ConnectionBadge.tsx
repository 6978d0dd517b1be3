import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectIsOnline } from '../sync/connection';
import { useAppSelector } from '../sync/store-types';
import { AppText } from './AppText';
import { Row } from './layout';
import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

export function ConnectionBadge(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const hasStorageFailure = useAppSelector(state => state.connection.hasStorageFailure);
  if (isOnline && !hasStorageFailure) return null;
  return (
    <Row style={styles.badge}>
      <View style={styles.dot} />
      <AppText variant="label" aria-live="polite">
        {t(hasStorageFailure ? 'storageFull' : 'offline')}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
}));
