import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import type { ScheduleWithPhotos } from './endpoints';
import { StepPicture } from './StepPicture';
import { getStepMarker } from './templates';

const VISIBLE_STEP_COUNT = 5;

interface StepStripProps {
  schedule: ScheduleWithPhotos;
  currentIndex: number;
}

/** The steps around the current one, so that the child sees what is done and what comes next. */
export function StepStrip({ schedule, currentIndex }: StepStripProps): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const styles = useStyles();
  const { kind, steps, photos } = schedule;
  const isBoard = kind === 'first_then';
  const firstIndex = Math.max(0, Math.min(currentIndex - 1, steps.length - VISIBLE_STEP_COUNT));
  return (
    <Row
      accessible
      aria-label={t('player.progress', { done: currentIndex, total: steps.length })}
      gap={isBoard ? 'xl' : 'xs'}
      style={styles.strip}
    >
      {[...steps.entries()]
        .slice(firstIndex, firstIndex + VISIBLE_STEP_COUNT)
        .map(([index, step]) => (
          <Column key={step.id} gap="xs" align="center">
            {isBoard && (
              <AppText variant="heading" role={undefined} maxFontSizeMultiplier={1.4}>
                {getStepMarker(kind, index, t)}
              </AppText>
            )}
            <View style={[styles.frame, index === currentIndex && styles.currentFrame]}>
              <StepPicture step={step} photos={photos} size={isBoard ? 96 : 46} />
              {index < currentIndex && (
                <View style={styles.checkMark}>
                  <Icon name="check-circle" size={24} color="correct" />
                </View>
              )}
            </View>
          </Column>
        ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  strip: { justifyContent: 'center' },
  frame: { borderWidth: 3, borderColor: colors.hairline, borderRadius: RADIUS.card },
  currentFrame: { borderColor: colors.primary },
  checkMark: {
    position: 'absolute',
    end: -SPACING.xs,
    bottom: -SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
}));
