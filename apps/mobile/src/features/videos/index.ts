import type { AppFeature } from '../../ui/feature';
import { playerSettingsSlice } from './player-settings-slice';
import { progressWrite } from './progress-write';
import { VideoScreen } from './VideoScreen';
import { VideosScreen } from './VideosScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Videos: undefined;
    Video: { id: string };
  }
}

export const videosFeature: AppFeature = {
  screens: {
    Videos: { path: 'videos', getComponent: () => VideosScreen },
    Video: { path: 'videos/:id', getComponent: () => VideoScreen },
  },
  persistedSlices: [playerSettingsSlice],
  getOutboxHandlers: () => [progressWrite],
};
