import { MAX_UNREAD_COUNT } from '@steadykin/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { useNavigator } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { notificationsApi } from './endpoints';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { navigate } = useNavigator();
  // NotificationEffects holds the subscription, so that each tab does not send a request.
  const { data } = notificationsApi.endpoints.getInboxSummary.useQueryState();
  const unreadCount = data?.unreadCount ?? 0;
  const countText = unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        color="text"
        label={unreadCount > 0 ? t('buttonWithUnread', { total: countText }) : t('title')}
        onPress={() => navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="small" color="onPrimary" maxFontSizeMultiplier={1.3} isCentered>
            {countText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.xs,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
