import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoSurfaceProps } from '.';

export function DeviceVideoSurface({
  ref,
  url,
  startPositionSec,
  isPlaying,
  isMuted,
  rate,
  onProgress,
  onBufferingChange,
  onInterruption,
  onEnd,
  onError,
}: VideoSurfaceProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const [source] = useState({ uri: url, startPosition: Math.round(startPositionSec * 1000) });
  useImperativeHandle(ref, () => ({ seekTo: positionSec => videoRef.current?.seek(positionSec) }));
  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      muted={isMuted}
      rate={rate}
      resizeMode="contain"
      // The user pressed Play, so the ring switch must not silence the presenter.
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onBuffer={({ isBuffering }) => onBufferingChange(isBuffering)}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) onInterruption();
      }}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
