import type { Scene } from '../scene';

export const scenes: Scene[] = [{ name: 'crisis-support', user: null, path: 'help-now' }];
