import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileButton } from '../features/account/ProfileButton';
import { InboxButton } from '../features/notifications/InboxButton';
import { AppText } from '../ui/AppText';
import { TabHeaderActionsContext } from '../ui/Header';
import { Icon, type IconName } from '../ui/Icon';
import { TAB_NAMES, type TabName } from '../ui/navigation';
import { createStyles } from '../ui/theme';
import { RADIUS, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { renderInErrorBoundary } from './CrashScreen';
import { SCREENS } from './features';

const Tab = createBottomTabNavigator();

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Chat: { active: 'chat-processing', inactive: 'chat-processing-outline' },
  Learn: { active: 'school', inactive: 'school-outline' },
  Community: { active: 'account-group', inactive: 'account-group-outline' },
  Resources: { active: 'map-marker', inactive: 'map-marker-outline' },
};

const HEADER_ACTIONS = (
  <>
    <InboxButton />
    <ProfileButton />
  </>
);

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="tab-bar" role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon
                name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                color={isActive ? 'onPrimaryContainer' : 'muted'}
              />
            </View>
            <AppText
              variant="small"
              color={isActive ? 'text' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const screensByName = new Map(SCREENS);
  return (
    <TabHeaderActionsContext value={HEADER_ACTIONS}>
      <Tab.Navigator
        screenLayout={renderInErrorBoundary}
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {TAB_NAMES.map(name => {
          const screen = screensByName.get(name);
          return screen && <Tab.Screen key={name} name={name} getComponent={screen.getComponent} />;
        })}
      </Tab.Navigator>
    </TabHeaderActionsContext>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, maxWidth: 144, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
}));
