import type { AppFeature } from '../../ui/feature';

export const tipsFeature: AppFeature = {};
