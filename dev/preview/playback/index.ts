import type { PlaybackServices } from '@steadykin/mobile/src/platform/playback';
import { BrowserVideoSurface } from './BrowserVideoSurface';
import { BrowserWebPageView } from './BrowserWebPageView';

export const browserPlaybackServices: PlaybackServices = {
  VideoSurface: BrowserVideoSurface,
  WebPageView: BrowserWebPageView,
};
