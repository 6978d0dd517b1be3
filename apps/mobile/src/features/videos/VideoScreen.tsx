import { findActiveCue, type VideoDetail } from '@steadykin/domain/videos';
import { useState, type ReactElement } from 'react';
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
import { ThemeProvider } from '../../ui/theme';
import { useGetVideoQuery } from './endpoints';
import { FullScreenPlayer } from './FullScreenPlayer';
import { PlayerControls } from './PlayerControls';
import { useUnsentProgress } from './progress-write';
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

function VideoPlayer({
  video: storedVideo,
  isRefetching,
  refetchVideo,
}: VideoPlayerProps): ReactElement {
  const { t } = useTranslation('videos');
  const video = useUnsentProgress(storedVideo);
  const playback = usePlayback(video);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const hasTranscript = video.cues.length > 0;
  if (isFullScreen && playback.status !== 'failed') {
    return (
      <ThemeProvider scheme="dark">
        <FullScreenPlayer video={video} playback={playback} onExit={() => setIsFullScreen(false)} />
      </ThemeProvider>
    );
  }
  return (
    <Screen title={t('lesson')}>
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
          <PlayerControls
            video={video}
            playback={playback}
            onEnterFullScreen={() => setIsFullScreen(true)}
          />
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
    </Screen>
  );
}

export function VideoScreen(): ReactElement {
  const { t } = useTranslation('videos');
  const { navigate } = useNavigator();
  const { id } = useRouteParams<'Video'>();
  const query = useGetVideoQuery(id);
  const failure = query.isError ? toApiFailure(query.error) : undefined;
  // A loaded video outlives a refetch that fails for lack of a connection.
  if (query.currentData && (!failure || failure.isRetryable)) {
    return (
      <VideoPlayer
        key={id}
        video={query.currentData}
        isRefetching={query.isFetching}
        refetchVideo={query.refetch}
      />
    );
  }
  return (
    <Screen title={t('lesson')}>
      {failure?.code === 'premium_required' ? (
        <EmptyState
          icon="lock-outline"
          title={t('lockedTitle')}
          action={{ label: t('seePlans'), onPress: () => navigate('Paywall', { reason: 'video' }) }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
