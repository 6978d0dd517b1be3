import type { Video } from '@steadykin/domain/videos';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ProgressBar } from '../../ui/ProgressBar';
import { createStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useUnsentProgress } from './progress-write';

export function formatPresenter({ presenterName, presenterCredentials }: Video): string {
  return presenterName ? [presenterName, presenterCredentials].filter(Boolean).join(', ') : '';
}

export function VideoRow({ video: storedVideo }: { video: Video }): ReactElement {
  const video = useUnsentProgress(storedVideo);
  const { t } = useTranslation('videos');
  const styles = useStyles();
  const { navigate } = useNavigator();
  const { id, title, durationSec, positionSec, locked, premium, completed } = video;
  const isStarted = positionSec > 0 && !locked;
  const details = [
    isStarted
      ? t('timeLeft', { time: formatClock(durationSec - positionSec) })
      : formatClock(durationSec),
    video.isModelWritten ? t('modelWrittenShort') : formatPresenter(video),
  ].filter(Boolean);
  const premiumLabel = locked ? t('locked') : t('premium', { ns: 'common' });
  const label = [title, ...details, premium && premiumLabel, completed && t('completed')];

  return (
    <Card
      isFlush
      label={label.filter(Boolean).join(', ')}
      onPress={() =>
        locked ? navigate('Paywall', { reason: 'video' }) : navigate('Video', { id })
      }
      style={styles.card}
    >
      <View style={styles.poster}>
        <Icon name="play-circle-outline" size={48} color="primary" />
        {video.posterUrl && (
          <Image
            // The signature in the URL changes, and the file does not.
            source={{ uri: video.posterUrl, cacheKey: video.posterUrl.split('?')[0] }}
            recyclingKey={id}
            alt=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column gap="xs" style={styles.body}>
        <AppText variant="bodyStrong" direction={getTextDirection(title)}>
          {title}
        </AppText>
        <Row wraps isSpaced gap="xs">
          <AppText variant="caption" color="muted">
            {details.join(' · ')}
          </AppText>
          <Row wraps gap="xs">
            {premium && (
              <Tag
                label={t('premium', { ns: 'common' })}
                tone="pending"
                icon={locked ? 'lock-outline' : 'star-outline'}
              />
            )}
            {completed && <Tag label={t('completed')} tone="correct" icon="check" />}
          </Row>
        </Row>
        {isStarted && <ProgressBar fraction={positionSec / durationSec} label={t('progress')} />}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { flexGrow: 1, justifyContent: 'flex-start' },
  poster: {
    aspectRatio: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
