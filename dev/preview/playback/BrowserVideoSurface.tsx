import type { VideoSurfaceProps } from '@steadykin/mobile/src/platform/playback';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';

export function BrowserVideoSurface({
  ref,
  url,
  startPositionSec,
  isPlaying,
  isMuted,
  rate,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}: VideoSurfaceProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [source] = useState(`${url}#t=${startPositionSec}`);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (videoRef.current) videoRef.current.currentTime = positionSec;
    },
  }));
  useEffect(() => {
    if (videoRef.current) videoRef.current.playbackRate = rate;
  }, [rate]);
  useEffect(() => {
    // `play` rejects when a pause interrupts it; a media failure arrives as an `error` event.
    if (isPlaying) videoRef.current?.play().catch(() => undefined);
    else videoRef.current?.pause();
  }, [isPlaying]);

  return (
    <video
      ref={videoRef}
      src={source}
      muted={isMuted}
      playsInline
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onWaiting={() => onBufferingChange(true)}
      onCanPlay={() => onBufferingChange(false)}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
