import type { PlaybackServices } from '@steadykin/mobile/src/platform/playback';

export const browserPlaybackServices: PlaybackServices = {};
