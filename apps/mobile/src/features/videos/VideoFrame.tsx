import { findActiveCue, type VideoDetail } from '@steadykin/domain/videos';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services';
import { useAppSelector } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { createStyles, useTheme } from '../../ui/theme';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { getSoundSetting } from './PlayerControls';
import type { Playback } from './use-playback';

// Reserved, so that the controls do not move when a caption is longer.
const CAPTION_LINE_COUNT = 3;

interface VideoFrameProps {
  video: VideoDetail;
  playback: Playback;
}

/** The picture, with the caption below it, where it covers no slide and follows the text size. */
export function VideoFrame({ video, playback }: VideoFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { VideoSurface } = useServices();
  const settings = useAppSelector(state => state.playerSettings);
  const [isBuffering, setIsBuffering] = useState(false);
  const { status, positionSec } = playback;
  const isPlaying = status === 'playing';
  const cue = status === 'ended' ? video.cues.at(-1) : findActiveCue(video.cues, positionSec);
  const captionHeight = CAPTION_LINE_COUNT * TYPOGRAPHY.body.lineHeight * fontScale;

  return (
    <Card isFlush>
      <View style={styles.picture}>
        <VideoSurface
          ref={playback.surfaceRef}
          url={video.url}
          startPositionSec={positionSec}
          isPlaying={isPlaying}
          isMuted={!settings[getSoundSetting(video)]}
          rate={settings.rate}
          onProgress={playback.handleProgress}
          onBufferingChange={setIsBuffering}
          onInterruption={playback.pause}
          onEnd={playback.handleEnd}
          onError={playback.handleError}
        />
        {status === 'ready' && video.posterUrl && (
          <Image source={video.posterUrl} alt="" style={StyleSheet.absoluteFill} />
        )}
        {isPlaying && isBuffering && (
          <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
        )}
        {/* Duplicates the Play button, so it is hidden from screen readers. */}
        <Pressable
          aria-hidden
          onPress={isPlaying ? playback.pause : playback.play}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {settings.showsCaptions && video.cues.length > 0 && (
        <View style={[styles.caption, { minHeight: captionHeight + 2 * SPACING.sm }]}>
          {cue && (
            <AppText testID="caption" isCentered direction={getTextDirection(cue.text)}>
              {cue.text}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  picture: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  spinner: { padding: SPACING.sm, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  caption: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
