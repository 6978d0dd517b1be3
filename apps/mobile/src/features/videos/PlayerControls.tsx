import type { VideoDetail } from '@steadykin/domain/videos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_TARGET } from '../../ui/tokens';
import {
  getSoundSetting,
  playerSettingsChanged,
  type PlayerSettings,
} from './player-settings-slice';
import { SeekBar, SKIP_SEC } from './SeekBar';
import type { Playback, PlayerProps } from './use-playback';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];
const PLAY_BUTTON_SIZE = 64;

function SettingChips({ video }: { video: VideoDetail }): ReactElement {
  const { t } = useTranslation('videos');
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.playerSettings);
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);
  const soundSetting = getSoundSetting(video);
  const isSoundOn = settings[soundSetting];
  const changeSettings = (change: Partial<PlayerSettings>): void =>
    void dispatch(playerSettingsChanged(change));
  const formatRate = (rate: number): string => t('player.rate', { rate: formatNumber(rate, 2) });

  return (
    <Row wraps gap="xs" style={styles.centered}>
      <Chip
        label={t(video.isModelWritten ? 'player.narration' : 'player.sound')}
        icon={isSoundOn ? 'volume-high' : 'volume-off'}
        isSelected={isSoundOn}
        onPress={() => changeSettings({ [soundSetting]: !isSoundOn })}
      />
      {video.cues.length > 0 && (
        <Chip
          label={t('player.captions')}
          icon={settings.showsCaptions ? 'closed-caption' : 'closed-caption-outline'}
          isSelected={settings.showsCaptions}
          onPress={() => changeSettings({ showsCaptions: !settings.showsCaptions })}
        />
      )}
      <Chip label={formatRate(settings.rate)} hasMenu onPress={() => setIsRateSheetOpen(true)} />
      {isRateSheetOpen && (
        <OptionSheet
          title={t('player.speed')}
          options={PLAYBACK_RATES.map(value => ({ value, label: formatRate(value) }))}
          value={settings.rate}
          onChange={rate => changeSettings({ rate })}
          onClose={() => setIsRateSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function PlayButton({
  playback,
  size,
}: {
  playback: Playback;
  size?: number;
}): ReactElement {
  const { t } = useTranslation('videos');
  const { status } = playback;
  const action = status === 'playing' ? 'pause' : status === 'ended' ? 'replay' : 'play';
  return (
    <IconButton
      variant="filled"
      size={size}
      icon={action}
      label={t(`player.${action}`)}
      onPress={action === 'pause' ? playback.pause : playback.play}
    />
  );
}

interface PlayerControlsProps extends PlayerProps {
  onEnterFullScreen(): void;
}

export function PlayerControls({
  video,
  playback,
  onEnterFullScreen,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation('videos');
  const { isRtl } = useTheme();
  const { positionSec, seekTo } = playback;
  return (
    <Column gap="xs">
      <SeekBar positionSec={positionSec} durationSec={video.durationSec} onSeek={seekTo} />
      <Row isSpaced>
        <View style={styles.spacer} />
        <IconButton
          icon={isRtl ? 'fast-forward-10' : 'rewind-10'}
          color="text"
          label={t('player.rewind')}
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <PlayButton playback={playback} size={PLAY_BUTTON_SIZE} />
        <IconButton
          icon={isRtl ? 'rewind-10' : 'fast-forward-10'}
          color="text"
          label={t('player.forward')}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
        <IconButton
          icon="fullscreen"
          color="text"
          label={t('player.enterFullScreen')}
          onPress={onEnterFullScreen}
        />
      </Row>
      <SettingChips video={video} />
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  // Balances the full-screen button, so that Play stays in the center.
  spacer: { width: MIN_TOUCH_TARGET },
});
