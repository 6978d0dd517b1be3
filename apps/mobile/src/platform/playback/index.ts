import type { ComponentType, Ref } from 'react';

export interface VideoSurfaceHandle {
  seekTo(positionSec: number): void;
}

/** A video without controls that fills its parent. */
export interface VideoSurfaceProps {
  ref: Ref<VideoSurfaceHandle>;
  /** Read once, with `startPositionSec`. Remount the surface to load another. */
  url: string;
  startPositionSec: number;
  isPlaying: boolean;
  isMuted: boolean;
  rate: number;
  onProgress(positionSec: number): void;
  onBufferingChange(isBuffering: boolean): void;
  /** The system needs playback to pause, as when headphones are unplugged. */
  onInterruption(): void;
  onEnd(): void;
  onError(): void;
}

/** A third party's web page, with no access to the app, that fills its parent. */
export interface WebPageViewProps {
  url: string;
  title: string;
  onLoad(): void;
  onError(): void;
}

export interface PlaybackServices {
  VideoSurface: ComponentType<VideoSurfaceProps>;
  WebPageView: ComponentType<WebPageViewProps>;
}
