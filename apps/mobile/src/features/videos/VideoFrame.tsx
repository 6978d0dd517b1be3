import { findActiveCue } from '@steadykin/domain/videos';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services';
import { useAppSelector } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { createStyles, useTheme } from '../../ui/theme';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { getSoundSetting } from './player-settings-slice';
import type { PlayerProps } from './use-playback';

const INLINE_CAPTION_LINE_COUNT = 3;

/** Fills its parent. A tap plays or pauses. */
export function VideoPicture({ video, playback }: PlayerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoSurface } = useServices();
  const settings = useAppSelector(state => state.playerSettings);
  const [isBuffering, setIsBuffering] = useState(false);
  const isPlaying = playback.status === 'playing';
  return (
    <View style={styles.picture}>
      <VideoSurface
        ref={playback.surfaceRef}
        url={video.url}
        startPositionSec={playback.positionSec}
        isPlaying={isPlaying}
        isMuted={!settings[getSoundSetting(video)]}
        rate={settings.rate}
        onProgress={playback.handleProgress}
        onBufferingChange={setIsBuffering}
        onInterruption={playback.pause}
        onEnd={playback.handleEnd}
        onError={playback.handleError}
      />
      {playback.status === 'ready' && video.posterUrl && (
        <Image
          source={video.posterUrl}
          alt=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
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
  );
}

interface CaptionProps extends PlayerProps {
  /** The lines to reserve, so that nothing moves when a caption is longer. */
  lineCount: number;
}

/** Belongs below the picture, where it covers no slide and follows the text size. */
export function Caption({ video, playback, lineCount }: CaptionProps): ReactElement | null {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const showsCaptions = useAppSelector(state => state.playerSettings.showsCaptions);
  if (!showsCaptions || video.cues.length === 0) return null;
  const { status, positionSec } = playback;
  const cue = status === 'ended' ? video.cues.at(-1) : findActiveCue(video.cues, positionSec);
  const minHeight = lineCount * TYPOGRAPHY.body.lineHeight * fontScale + 2 * SPACING.sm;
  return (
    <View style={[styles.caption, { minHeight }]}>
      {cue && (
        <AppText testID="caption" isCentered direction={getTextDirection(cue.text)}>
          {cue.text}
        </AppText>
      )}
    </View>
  );
}

export function VideoFrame(player: PlayerProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush>
      <View style={styles.frame}>
        <VideoPicture {...player} />
      </View>
      <Caption {...player} lineCount={INLINE_CAPTION_LINE_COUNT} />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  frame: { aspectRatio: 16 / 9, backgroundColor: colors.surfaceVariant },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: SPACING.sm, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  caption: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
