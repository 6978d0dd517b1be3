import { findActiveCue, type VideoDetail } from '@steadykin/domain/videos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { toApiFailure } from '../../sync/http';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useGetVideoQuery } from './endpoints';
import { PlayerControls } from './PlayerControls';
import { Transcript } from './Transcript';
import { usePlayback } from './use-playback';
import { VideoFrame } from './VideoFrame';
import { formatPresenter } from './VideoRow';

function VideoDescription({
  video,
  isEnded,
}: {
  video: VideoDetail;
  isEnded: boolean;
}): ReactElement {
  const { t } = useTranslation('videos');
  const language = useLanguage();
  const presenter = formatPresenter(video);
  const notes = [
    video.isModelWritten && t('modelWritten'),
    video.isModelWritten && language !== 'en' && t('englishSlides'),
    video.cues.length > 0 && video.captionLanguage !== language && t('englishCaptions'),
  ].filter(Boolean);
  return (
    <Column gap="sm">
      <Row wraps isSpaced>
        <AppText variant="title" direction={getTextDirection(video.title)}>
          {video.title}
        </AppText>
        {(video.completed || isEnded) && <Tag label={t('completed')} tone="correct" icon="check" />}
      </Row>
      {presenter ? <AppText variant="bodyStrong">{t('presenter', { presenter })}</AppText> : null}
      {video.summary ? (
        <AppText direction={getTextDirection(video.summary)}>{video.summary}</AppText>
      ) : null}
      {notes.length > 0 && (
        <AppText variant="caption" color="muted">
          {notes.join(' ')}
        </AppText>
      )}
    </Column>
  );
}

interface VideoPlayerProps {
  video: VideoDetail;
  isRefetching: boolean;
  refetchVideo(): Promise<unknown>;
}

function VideoPlayer({ video, isRefetching, refetchVideo }: VideoPlayerProps): ReactElement {
  const { t } = useTranslation('videos');
  const playback = usePlayback(video);
  const hasTranscript = video.cues.length > 0;
  return (
    <>
      {playback.status === 'failed' ? (
        <Notice
          tone="urgent"
          icon="video-off-outline"
          text={t(hasTranscript ? 'failedWithTranscript' : 'failed')}
        >
          <Button
            label={t('retry', { ns: 'common' })}
            isBusy={isRefetching}
            // The signed URL may have expired, so a new one is fetched first.
            onPress={() => void refetchVideo().then(playback.play)}
          />
        </Notice>
      ) : (
        <Column gap="none">
          <VideoFrame video={video} playback={playback} />
          <PlayerControls video={video} playback={playback} />
        </Column>
      )}
      <VideoDescription video={video} isEnded={playback.status === 'ended'} />
      {hasTranscript && (
        <Transcript
          cues={video.cues}
          activeCue={findActiveCue(video.cues, playback.positionSec)}
          onSeek={playback.seekTo}
        />
      )}
    </>
  );
}

export function VideoScreen(): ReactElement {
  const { t } = useTranslation('videos');
  const { navigate } = useNavigator();
  const { id } = useRouteParams<'Video'>();
  const query = useGetVideoQuery(id);
  const isLocked = query.isError && toApiFailure(query.error).code === 'premium_required';
  return (
    <Screen title={t('lesson')}>
      {isLocked ? (
        <EmptyState
          icon="lock-outline"
          title={t('lockedTitle')}
          action={{ label: t('seePlans'), onPress: () => navigate('Paywall', { reason: 'video' }) }}
        />
      ) : (
        <QueryView query={query}>
          {video => (
            <VideoPlayer
              key={video.id}
              video={video}
              isRefetching={query.isFetching}
              refetchVideo={query.refetch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
