import type { Role } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const HEROES = {
  caregiver: { key: 'call', icon: 'phone', route: 'VoiceCall' },
  other: { key: 'call', icon: 'phone', route: 'VoiceCall' },
  specialist: { key: 'ask', icon: 'chat-processing', route: 'Conversation' },
  rbt_applicant: { key: 'study', icon: 'school', route: 'RbtStudy' },
} as const;

/** The role's main action. */
export function HeroCard({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { navigate } = useNavigator();
  const { key, icon, route } = HEROES[role];
  const title = t(`hero.${key}.title`);
  const text = t(`hero.${key}.text`);
  return (
    <Touchable label={`${title} ${text}`} onPress={() => navigate(route)} style={styles.card}>
      <Column gap="xs" grows>
        <AppText variant="heading" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {text}
        </AppText>
      </Column>
      <View style={styles.iconCircle}>
        <Icon name={icon} color="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  iconCircle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.onPrimary,
  },
}));
