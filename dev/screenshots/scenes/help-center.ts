import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'help-center-faq',
    user: {},
    path: 'help-center',
    interact: ({ pressControl }) => pressControl('help-center:faq.emergency.question'),
  },
  { name: 'help-center-contact', user: 'caregiver', path: 'contact' },
  {
    name: 'help-center-feedback',
    user: {},
    path: 'feedback',
    interact: ({ page }) => page.getByRole('radio').nth(3).click(),
  },
  { name: 'help-center-privacy', user: null, path: 'legal/privacy' },
];
