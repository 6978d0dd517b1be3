export interface PlaybackServices {}
