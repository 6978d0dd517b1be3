import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'guides-list', user: 'caregiver', path: 'guides' },
  { name: 'guides-article', user: 'caregiver', path: 'guides/during-a-meltdown' },
];
