import { getPlaybackProgress, type Video, type VideoProgress } from '@steadykin/domain/videos';
import { toApiFailure } from '../../sync/http';
import { defineOutboxWrite, outboxEntryRemoved } from '../../sync/outbox';
import { useAppSelector, type AppThunk } from '../../sync/store-types';
import { videosApi } from './endpoints';

interface ProgressUpdate extends Pick<Video, 'category' | 'durationSec' | 'positionSec'> {
  videoId: string;
  recordedAtMs: number;
  /** True when playback has stopped, so that Home is refetched. */
  isFinal: boolean;
}

export const progressWrite = defineOutboxWrite<ProgressUpdate, VideoProgress | undefined>({
  kind: 'videos/progress',
  async send({ videoId, positionSec, recordedAtMs }, sendRequest) {
    const ageSec = Math.max(0, Math.floor((Date.now() - recordedAtMs) / 1000));
    try {
      return await sendRequest<VideoProgress>({
        method: 'put',
        url: `/videos/${videoId}/progress`,
        data: { positionSec, ageSec },
      });
    } catch (error) {
      // The video was deleted or locked in the meantime, so its position has no use.
      if (['not_found', 'premium_required'].includes(toApiFailure(error).code)) return undefined;
      throw error;
    }
  },
  onSent({ category, isFinal }, progress, { dispatch }) {
    if (!progress) return;
    const { videoId, ...fields } = progress;
    dispatch(
      videosApi.util.updateQueryData('listVideos', category, ({ pages }) => {
        const video = pages.flatMap(page => page.items).find(({ id }) => id === videoId);
        if (video) Object.assign(video, fields);
      })
    );
    if (isFinal) dispatch(videosApi.util.invalidateTags(['Home']));
  },
});

function isCompletion({ positionSec, durationSec }: ProgressUpdate): boolean {
  return getPlaybackProgress(positionSec, durationSec).completed;
}

/** Replaces the video's unsent position, unless that one completed the video. */
export function saveProgress(video: Video, positionSec: number, isFinal: boolean): AppThunk<void> {
  return (dispatch, getState) => {
    const { id: videoId, category, durationSec } = video;
    const update = { videoId, category, durationSec, positionSec, isFinal };
    const supersededEntries = progressWrite
      .selectEntries(getState())
      .filter(({ payload }) => payload.videoId === videoId && !isCompletion(payload));
    dispatch(progressWrite.enqueue({ ...update, recordedAtMs: Date.now() }));
    for (const { id } of supersededEntries) dispatch(outboxEntryRemoved(id));
  };
}

/** Returns `video` with the progress that still waits in the outbox. */
export function useUnsentProgress<Item extends Video>(video: Item): Item {
  const updates = useAppSelector(progressWrite.selectEntries)
    .map(entry => entry.payload)
    .filter(update => update.videoId === video.id);
  const latestUpdate = updates.at(-1);
  if (!latestUpdate) return video;
  return {
    ...video,
    positionSec: getPlaybackProgress(latestUpdate.positionSec, video.durationSec).positionSec,
    completed: video.completed || updates.some(isCompletion),
  };
}
