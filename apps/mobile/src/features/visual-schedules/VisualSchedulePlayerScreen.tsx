import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n/language';
import { playSelectionHaptic } from '../../platform/haptics';
import { useServices } from '../../platform/services';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAndroidBack } from '../../ui/use-android-back';
import type { ScheduleWithPhotos } from './endpoints';
import { HoldToLeaveButton } from './HoldToLeaveButton';
import { StepPicture } from './StepPicture';
import { StepStrip } from './StepStrip';
import { getStepMarker } from './templates';
import { MissingScheduleScreen, useSchedule } from './use-schedule';
import { VisualTimer } from './VisualTimer';

// A quicker second tap is taken as part of the first, so it skips no step.
const MIN_STEP_INTERVAL_MS = 700;
const INITIAL_PICTURE_SIZE = 160;
const MAX_FONT_SCALE = 1.4;

/** Speaks `text` whenever it or `stepIndex` changes, if the user has turned speech on. */
function useStepSpeech(text: string, stepIndex: number): void {
  const { textToSpeech } = useServices();
  const language = useLanguage();
  const isSpeechEnabled = useAppSelector(state => state.schedulePlayer.isSpeechEnabled);
  useEffect(() => {
    if (!isSpeechEnabled) return undefined;
    void textToSpeech.speakText(text, language);
    return () => void textToSpeech.stopSpeaking();
  }, [isSpeechEnabled, text, stepIndex, language, textToSpeech]);
}

function SchedulePlayer({ schedule }: { schedule: ScheduleWithPhotos }): ReactElement {
  const { t } = useTranslation(['visual-schedules', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack, navigate } = useNavigator();
  const [stepIndex, setStepIndex] = useState(0);
  const [pictureSize, setPictureSize] = useState(INITIAL_PICTURE_SIZE);
  const lastAdvanceMs = useRef(0);
  const step = schedule.steps[stepIndex];
  const label = step?.label ?? t('player.finished');
  const isBoardStep = step && schedule.kind === 'first_then';

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack(useIsFocused() ? () => undefined : undefined);
  useStepSpeech(
    isBoardStep ? `${getStepMarker(schedule.kind, stepIndex, t)}, ${label}` : label,
    stepIndex
  );

  function completeStep(): void {
    if (Math.abs(Date.now() - lastAdvanceMs.current) < MIN_STEP_INTERVAL_MS) return;
    lastAdvanceMs.current = Date.now();
    playSelectionHaptic();
    setStepIndex(stepIndex + 1);
  }

  const cardContent = (
    <>
      <View
        style={styles.pictureArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setPictureSize(Math.min(layout.width, layout.height))
        }
      >
        <View style={styles.picture}>
          <StepPicture
            step={step ?? { symbol: 'reward' }}
            photos={schedule.photos}
            size={pictureSize}
          />
        </View>
      </View>
      <AppText variant="display" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </>
  );

  return (
    <Column
      grows
      style={[
        styles.screen,
        {
          paddingTop: insets.top + SPACING.sm,
          paddingBottom: insets.bottom + SPACING.lg,
          paddingHorizontal: Math.max(insets.left, insets.right, SPACING.lg),
        },
      ]}
    >
      <Row isSpaced>
        <IconButton
          icon="undo"
          label={t('player.previous')}
          isDisabled={stepIndex === 0}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
        <Row style={styles.adultControls}>
          {/* Muted and without text, so that it does not draw the child's attention. */}
          <IconButton
            icon="lifebuoy"
            label={t('common:helpNow')}
            onPress={() => navigate('CrisisSupport')}
          />
          <HoldToLeaveButton onLeave={goBack} />
        </Row>
      </Row>
      <StepStrip schedule={schedule} currentIndex={stepIndex} />
      {step?.durationMin ? <VisualTimer key={step.id} durationMin={step.durationMin} /> : null}
      {step ? (
        <Touchable
          label={t('player.markDone', { step: label })}
          onPress={completeStep}
          style={styles.card}
        >
          {cardContent}
          <Row style={styles.donePill}>
            <Icon name="check-bold" size={28} color="onPrimary" />
            <AppText
              variant="title"
              role={undefined}
              color="onPrimary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t('player.done')}
            </AppText>
          </Row>
        </Touchable>
      ) : (
        <View style={[styles.card, styles.finishedCard]}>{cardContent}</View>
      )}
    </Column>
  );
}

export function VisualSchedulePlayerScreen(): ReactElement {
  const schedule = useSchedule(useRouteParams<'VisualSchedulePlayer'>().id);
  return schedule ? (
    <SchedulePlayer key={schedule.id} schedule={schedule} />
  ) : (
    <MissingScheduleScreen />
  );
}

const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.background },
  adultControls: { flexShrink: 1 },
  card: {
    flex: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  finishedCard: { paddingBottom: SPACING.xxl, backgroundColor: colors.correctContainer },
  pictureArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the picture's size does not change the area that it is measured from.
  picture: { position: 'absolute' },
  donePill: {
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
