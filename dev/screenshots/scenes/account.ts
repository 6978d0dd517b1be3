import type { Scene, SceneTools } from '../scene';

async function completeIdentityStep({ page, getText, press }: SceneTools): Promise<void> {
  await page.getByLabel(getText('account:displayName')).fill('Sam');
  await press('common:roles.caregiver');
  await press('common:continue');
}

export const scenes: Scene[] = [
  { name: 'account-welcome', user: null, path: 'welcome' },
  {
    name: 'account-code',
    user: null,
    path: 'welcome',
    async interact({ page, getText, press }) {
      await page
        .getByLabel(getText('account:providers.email.label'))
        .fill(`sam${Date.now()}@example.com`);
      await press('account:welcome.sendCode');
      await page.getByLabel(getText('account:code.label')).waitFor();
    },
  },
  { name: 'account-onboarding-identity', user: { termsAcceptedAt: null }, path: 'onboarding' },
  {
    name: 'account-onboarding-area',
    user: { termsAcceptedAt: null },
    path: 'onboarding',
    interact: completeIdentityStep,
  },
  {
    name: 'account-onboarding-preferences',
    user: { termsAcceptedAt: null },
    path: 'onboarding',
    async interact(tools) {
      await completeIdentityStep(tools);
      await tools.press('common:continue');
      await tools.press('common:interests.sleep');
    },
  },
];
