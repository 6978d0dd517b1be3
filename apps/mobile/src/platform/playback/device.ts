import type { PlaybackServices } from '.';

export const devicePlaybackServices: PlaybackServices = {};
