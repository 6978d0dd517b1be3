import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button';
import { CrisisSupportButton, Header } from '../../ui/Header';
import { Row } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/use-android-back';
import { PlayButton } from './PlayerControls';
import { SeekBar } from './SeekBar';
import type { PlayerProps } from './use-playback';
import { Caption, VideoPicture } from './VideoFrame';

function useLandscapeOrientation(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ orientation: 'landscape', gestureEnabled: false });
    return () => navigation.setOptions({ orientation: 'default', gestureEnabled: true });
  }, [navigation]);
}

interface FullScreenPlayerProps extends PlayerProps {
  onExit(): void;
}

/**
 * The app's own layout, because nothing can be drawn over the native full-screen player. During
 * landscape playback the header gives its height to the picture, and its Help now joins the controls.
 */
export function FullScreenPlayer({ video, playback, onExit }: FullScreenPlayerProps): ReactElement {
  const { t } = useTranslation('videos');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  // A tablet or a split screen can ignore the requested orientation.
  const showsHeader = playback.status !== 'playing' || height > width;
  useLandscapeOrientation();
  useAndroidBack(isFocused ? onExit : undefined);
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.screen, padding]}>
      {isFocused && <StatusBar hidden />}
      {showsHeader && <Header title={video.title} onBack={onExit} />}
      <VideoPicture video={video} playback={playback} />
      <Caption video={video} playback={playback} lineCount={1} />
      <Row style={styles.controls}>
        <PlayButton playback={playback} />
        <View style={styles.seekBar}>
          <SeekBar
            positionSec={playback.positionSec}
            durationSec={video.durationSec}
            onSeek={playback.seekTo}
          />
        </View>
        {!showsHeader && <CrisisSupportButton />}
        <IconButton
          icon="fullscreen-exit"
          color="text"
          label={t('player.exitFullScreen')}
          onPress={onExit}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  seekBar: { flex: 1 },
}));
