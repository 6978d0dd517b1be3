import type { AuthProvider } from '@steadykin/domain/account';
import type { AppFeature } from '../../ui/feature';
import { OnboardingScreen } from './OnboardingScreen';
import { onboardingSlice } from './onboarding-slice';
import { SignInCodeScreen } from './SignInCodeScreen';
import { UserSync } from './UserSync';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Welcome: undefined;
    SignInCode: { provider: AuthProvider; address: string; challengeId: string };
    Onboarding: undefined;
  }
}

export const accountFeature: AppFeature = {
  screens: {
    Welcome: { path: 'welcome', access: 'signedOut', getComponent: () => WelcomeScreen },
    SignInCode: {
      path: 'sign-in/:challengeId',
      access: 'signedOut',
      getComponent: () => SignInCodeScreen,
    },
    Onboarding: { path: 'onboarding', access: 'onboarding', getComponent: () => OnboardingScreen },
  },
  persistedSlices: [onboardingSlice],
  SessionEffects: UserSync,
};
