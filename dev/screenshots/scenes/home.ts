import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'home-caregiver', user: 'caregiver', path: '' },
  { name: 'home-applicant', user: 'applicant', path: '' },
  { name: 'home-specialist', user: 'staff', path: '' },
  { name: 'home-learn', user: 'caregiver', path: 'learn' },
  { name: 'home-tools', user: 'caregiver', path: 'tools' },
];
