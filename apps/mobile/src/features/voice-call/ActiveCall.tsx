import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { formatClock } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PermissionNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/use-android-back';
import { CrisisAlertCard } from '../crisis-support/CrisisAlertCard';
import { EmergencyCallButton } from '../crisis-support/EmergencyCallButton';
import type { CallController } from './call-controller';
import type { CallSnapshot } from './call-snapshot';
import { CallControls } from './CallControls';
import { CallIndicator } from './CallIndicator';
import { CallerLine, ExchangeLines } from './CallTranscript';
import { LanguagePackOffer } from './LanguagePackOffer';
import { ReplyButtons } from './ReplyButtons';

/** The height of everything but the circle, on a turn with one row of replies. */
const CONTENT_HEIGHT = 660;
const LARGE_FONT_SCALE = 1.5;

interface ActiveCallProps {
  call: CallController;
  snapshot: CallSnapshot;
  childPicker: ReactNode;
}

function CallClock({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const [nowMs, setNowMs] = useState(startedAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3} style={styles.clock}>
      {formatClock((nowMs - startedAtMs) / 1000)}
    </AppText>
  );
}

function SpeechProblemNotice({
  call,
  snapshot,
}: Omit<ActiveCallProps, 'childPicker'>): ReactElement {
  const { t } = useTranslation('voice-call');
  const { speechProblem, exchanges } = snapshot;
  // A caller who has replied without speech needs the room more than a way to fix it.
  const offersFix = exchanges.length <= 1;
  if (offersFix && speechProblem === 'permission_denied')
    return <PermissionNotice text={t('permissionDenied')} />;
  if (offersFix && speechProblem === 'missing_language')
    return <LanguagePackOffer onInstalled={() => void call.refreshSpeechInput()} />;
  return (
    <AppText variant="caption" color="muted" isCentered>
      {t(speechProblem ? 'speechUnavailable' : 'disclaimer')}
    </AppText>
  );
}

export function ActiveCall({ call, snapshot, childPicker }: ActiveCallProps): ReactElement {
  const { t } = useTranslation('voice-call');
  const { height, fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const scrollView = useRef<ScrollView>(null);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const { status, state, exchanges, partialText, isMuted } = snapshot;
  // The caller's choice holds until the phase changes; the steadying phase breathes by default.
  const [breathingChoice, setBreathingChoice] = useState<{ phase: string; isOn: boolean }>();
  const isBreathing =
    breathingChoice?.phase === state.phase ? breathingChoice.isOn : state.phase === 'steady';
  const visibleExchanges = isTranscriptOpen ? exchanges : exchanges.slice(-1);
  const needsRoom = isTranscriptOpen || state.phase === 'situation' || state.phase === 'emergency';
  const freeHeight = needsRoom && !isBreathing ? 0 : height - CONTENT_HEIGHT * fontScale;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack(isFocused ? () => call.endCall() : undefined);
  useEffect(() => {
    if (isTranscriptOpen) scrollView.current?.scrollToEnd({ animated: false });
    else scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [exchanges.length, isTranscriptOpen]);

  function toggleBreathing(): void {
    setBreathingChoice({ phase: state.phase, isOn: !isBreathing });
    if (!isBreathing && state.phase !== 'emergency')
      call.submitInput({ source: 'tap', choice: 'breathe' });
  }

  return (
    <Screen
      title={t('title')}
      onBack={null}
      isScrollable={false}
      showsConnectionBadge={false}
      headerAction={
        <>
          <CallClock startedAtMs={call.startedAtMs} />
          <IconButton
            icon="text-long"
            label={t('transcript')}
            isSelected={isTranscriptOpen}
            color={isTranscriptOpen ? 'primary' : 'muted'}
            onPress={() => setIsTranscriptOpen(!isTranscriptOpen)}
          />
        </>
      }
      footer={
        <>
          <EmergencyCallButton />
          <CallControls
            call={call}
            isMuted={isMuted}
            isBreathing={isBreathing}
            onToggleBreathing={toggleBreathing}
          />
        </>
      }
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <CallIndicator
          status={status}
          isMuted={isMuted}
          isBreathing={isBreathing}
          freeHeight={freeHeight}
          onInterrupt={() => call.interruptSpeech()}
        />
        {status === 'paused' && (
          <Button icon="play" label={t('resume')} onPress={() => call.resumeCall()} />
        )}
        <Card>
          {visibleExchanges.map((exchange, index) => (
            <ExchangeLines
              key={index}
              exchange={exchange}
              isCompact={!isTranscriptOpen && fontScale >= LARGE_FONT_SCALE}
            />
          ))}
          {partialText ? <CallerLine text={partialText} /> : null}
        </Card>
        <ReplyButtons
          state={state}
          onSelect={choice => call.submitInput({ source: 'tap', choice })}
        />
        {state.crisis && <CrisisAlertCard detection={state.crisis} />}
        {(state.phase === 'pain' || state.phase === 'step') && childPicker}
        <SpeechProblemNotice call={call} snapshot={snapshot} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clock: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
