import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector, type AppState } from '../sync/store-types';
import type { ScreenAccess } from '../ui/feature';
import { isTabName } from '../ui/navigation';
import { renderInErrorBoundary } from './CrashScreen';
import { SCREENS } from './features';
import { useDeferredLink } from './linking';
import { SessionEffects } from './SessionEffects';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

type AccessLevel = Exclude<ScreenAccess, 'public'>;

// The first screen of the first entry is the initial route.
const AVAILABLE_SCREENS: Record<AccessLevel, ScreenAccess[]> = {
  signedOut: ['signedOut', 'public'],
  onboarding: ['onboarding', 'public'],
  member: ['member', 'public'],
  staff: ['member', 'staff', 'public'],
};

function selectAccessLevel({ session: { token, user } }: AppState): AccessLevel {
  if (!token || !user) return 'signedOut';
  if (!user.acceptedTerms) return 'onboarding';
  return user.isStaff ? 'staff' : 'member';
}

export function RootNavigator(): ReactElement {
  const accessLevel = useAppSelector(selectAccessLevel);
  const isMotionReduced = useReducedMotion();
  const isMember = accessLevel === 'member' || accessLevel === 'staff';
  useDeferredLink(isMember);
  const stackScreens = AVAILABLE_SCREENS[accessLevel].flatMap(access =>
    SCREENS.filter(([name, screen]) => (screen.access ?? 'member') === access && !isTabName(name))
  );

  return (
    <>
      <Stack.Navigator
        screenLayout={renderInErrorBoundary}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {isMember && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {stackScreens.map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen.getComponent}
            options={screen.options}
          />
        ))}
      </Stack.Navigator>
      {isMember && <SessionEffects />}
    </>
  );
}
