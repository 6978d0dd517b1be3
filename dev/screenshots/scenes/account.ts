import type { Scene, SceneTools } from '../scene';

async function completeIdentityStep({ page, getText, pressControl }: SceneTools): Promise<void> {
  await page.getByLabel(getText('account:displayName')).fill('Sam');
  await pressControl('common:roles.caregiver');
  await pressControl('common:continue');
}

export const scenes: Scene[] = [
  { name: 'account-welcome', user: null, path: 'welcome' },
  {
    name: 'account-code',
    user: null,
    path: 'welcome',
    async interact({ page, getText, pressControl }) {
      await page
        .getByLabel(getText('account:providers.email.label'))
        .fill(`sam${Date.now()}@example.com`);
      await pressControl('account:welcome.sendCode');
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
      await tools.pressControl('common:continue');
      await tools.pressControl('common:interests.sleep');
    },
  },
];
