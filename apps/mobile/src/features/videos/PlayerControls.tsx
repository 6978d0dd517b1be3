import type { VideoDetail } from '@steadykin/domain/videos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { useTheme } from '../../ui/theme';
import { playerSettingsChanged, type PlayerSettings } from './player-settings-slice';
import { SeekBar, SKIP_SEC } from './SeekBar';
import type { Playback } from './use-playback';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];
const PLAY_BUTTON_SIZE = 64;

export function getSoundSetting(video: VideoDetail): 'hasNarration' | 'hasSound' {
  return video.isModelWritten ? 'hasNarration' : 'hasSound';
}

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

interface PlayerControlsProps {
  video: VideoDetail;
  playback: Playback;
}

export function PlayerControls({ video, playback }: PlayerControlsProps): ReactElement {
  const { t } = useTranslation('videos');
  const { isRtl } = useTheme();
  const { status, positionSec, seekTo } = playback;
  const action = status === 'playing' ? 'pause' : status === 'ended' ? 'replay' : 'play';
  return (
    <Column gap="xs">
      <SeekBar positionSec={positionSec} durationSec={video.durationSec} onSeek={seekTo} />
      <Row gap="xl" style={styles.centered}>
        <IconButton
          icon={isRtl ? 'fast-forward-10' : 'rewind-10'}
          color="text"
          label={t('player.rewind')}
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <IconButton
          variant="filled"
          size={PLAY_BUTTON_SIZE}
          icon={action}
          label={t(`player.${action}`)}
          onPress={action === 'pause' ? playback.pause : playback.play}
        />
        <IconButton
          icon={isRtl ? 'rewind-10' : 'fast-forward-10'}
          color="text"
          label={t('player.forward')}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
      </Row>
      <SettingChips video={video} />
    </Column>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
