import { useIsFocused } from '@react-navigation/native';
import type { VideoDetail } from '@steadykin/domain/videos';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { VideoSurfaceHandle } from '../../platform/playback';
import { selectIsForeground } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { saveProgress } from './progress-write';

const SAVE_INTERVAL_MS = 10_000;

type PlaybackStatus = 'ready' | 'playing' | 'paused' | 'ended' | 'failed';

export interface Playback {
  surfaceRef: RefObject<VideoSurfaceHandle | null>;
  status: PlaybackStatus;
  positionSec: number;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  handleProgress(positionSec: number): void;
  handleEnd(): void;
  handleError(): void;
}

export interface PlayerProps {
  video: VideoDetail;
  playback: Playback;
}

/** Saves the position at intervals while playing, and whenever playback stops or the screen closes. */
function useProgressSaving(video: VideoDetail, positionSec: number, isPlaying: boolean): void {
  const dispatch = useAppDispatch();
  // Merely opening a video must not overwrite a later position from another device.
  const finalPositionSec = useRef<number | undefined>(video.positionSec);

  const savePosition = useEffectEvent((isFinal: boolean) => {
    const wholeSec = Math.floor(positionSec);
    if (wholeSec === finalPositionSec.current) return;
    finalPositionSec.current = isFinal ? wholeSec : undefined;
    dispatch(saveProgress(video, wholeSec, isFinal));
  });

  useEffect(() => {
    if (!isPlaying) {
      savePosition(true);
      return undefined;
    }
    const timer = setInterval(() => savePosition(false), SAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);
  useEffect(() => () => savePosition(true), []);
}

export function usePlayback(video: VideoDetail): Playback {
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const [status, setStatus] = useState<PlaybackStatus>('ready');
  const [positionSec, setPositionSec] = useState(video.positionSec);
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  if (status === 'playing' && !isVisible) setStatus('paused');
  useProgressSaving(video, positionSec, status === 'playing');

  const seekTo = useCallback(
    (targetSec: number) => {
      const clampedSec = Math.min(Math.max(targetSec, 0), video.durationSec);
      surfaceRef.current?.seekTo(clampedSec);
      setPositionSec(clampedSec);
      setStatus(current => (current === 'ready' || current === 'ended' ? 'paused' : current));
    },
    [video.durationSec]
  );

  return {
    surfaceRef,
    status,
    positionSec,
    seekTo,
    play() {
      if (status === 'ended') seekTo(0);
      setStatus('playing');
    },
    pause: () => setStatus(current => (current === 'playing' ? 'paused' : current)),
    handleProgress(reportedSec) {
      // While it loads, a player can report 0 before it reaches the start position.
      if (status === 'playing' && reportedSec > 0)
        setPositionSec(Math.min(reportedSec, video.durationSec));
    },
    handleEnd() {
      setPositionSec(video.durationSec);
      setStatus('ended');
    },
    handleError: () => setStatus('failed'),
  };
}
