import { createCallSummary } from '@steadykin/assistant/call';
import type { JournalKind } from '@steadykin/domain/journal';
import type { Situation } from '@steadykin/domain/voice-call';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../i18n/format';
import { selectIsOnline } from '../../sync/connection';
import { outboxEntryRetried } from '../../sync/outbox';
import { selectIsSignedIn } from '../../sync/session';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { CrisisAlertCard } from '../crisis-support/CrisisAlertCard';
import type { CallController } from './call-controller';
import type { CallSnapshot } from './call-snapshot';
import { createCallRecord, saveCallWrite } from './call-writes';

interface CallEndedProps {
  call: CallController;
  snapshot: CallSnapshot;
  childId: string | undefined;
  onCallAgain(): void;
}

const JOURNAL_KINDS_BY_SITUATION: Partial<Record<Situation, JournalKind>> = {
  meltdown_home: 'meltdown',
  meltdown_public: 'meltdown',
  meltdown_car: 'meltdown',
  hitting: 'meltdown',
  self_injury: 'meltdown',
  shutdown: 'shutdown',
};

function SaveSummaryAction({ call }: { call: CallController }): ReactElement {
  const { t } = useTranslation(['voice-call', 'common']);
  const dispatch = useAppDispatch();
  const { replace } = useNavigator();
  const isOnline = useAppSelector(selectIsOnline);
  const [isRequested, setIsRequested] = useState(false);
  const unsentEntry = useAppSelector(saveCallWrite.selectEntries).find(
    ({ payload }) => payload.id === call.id && payload.outcome
  );

  function saveSummary(): void {
    const outcome = { state: call.getSnapshot().state, context: call.context };
    dispatch(saveCallWrite.enqueue({ ...createCallRecord(call), outcome }));
    setIsRequested(true);
  }

  if (unsentEntry?.rejection) {
    return (
      <>
        <ErrorNotice error={unsentEntry.rejection} />
        <Button
          label={t('common:retry')}
          onPress={() => dispatch(outboxEntryRetried(unsentEntry.id))}
        />
      </>
    );
  }
  if (unsentEntry && !isOnline)
    return <Notice tone="pending" icon="clock-outline" text={t('common:waitingToSend')} />;
  if (isRequested && !unsentEntry)
    return (
      <Button
        icon="check"
        label={t('ended.openSummary')}
        onPress={() => replace('Conversation', { id: call.id })}
      />
    );
  return (
    <Button
      icon="message-text-outline"
      label={t('ended.saveSummary')}
      isBusy={isRequested}
      onPress={saveSummary}
    />
  );
}

export function CallEnded({
  call,
  snapshot: { state, endReason },
  childId,
  onCallAgain,
}: CallEndedProps): ReactElement {
  const { t } = useTranslation(['voice-call', 'common']);
  const { navigate, goBack } = useNavigator();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { sections } = createCallSummary(state, call.context);

  function openJournal(): void {
    navigate('JournalEntryEditor', {
      childId,
      kind: JOURNAL_KINDS_BY_SITUATION[state.situation ?? 'other'],
      note: sections.map(({ heading, text }) => `${heading}: ${text}`).join('\n'),
    });
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {isSignedIn && <SaveSummaryAction call={call} />}
          <Button
            variant={isSignedIn ? 'text' : 'filled'}
            label={t('common:done')}
            onPress={goBack}
          />
        </>
      }
    >
      <Row gap="md">
        <IconTile name="hand-heart-outline" />
        <Column gap="none" grows>
          <AppText variant="title">{t('status.ended')}</AppText>
          <AppText color="muted">
            {t('ended.subtitle', { duration: formatClock(call.durationSec) })}
          </AppText>
        </Column>
      </Row>
      {endReason && <Notice text={t(`ended.${endReason}`)} />}
      {state.crisis && <CrisisAlertCard detection={state.crisis} />}
      <Card>
        <Column gap="lg">
          {sections.map(({ heading, text }) => (
            <Column key={heading} gap="xs">
              <AppText variant="label" color="primary">
                {heading}
              </AppText>
              <AppText>{text}</AppText>
            </Column>
          ))}
        </Column>
      </Card>
      {isSignedIn && (
        <Button
          variant="tonal"
          icon="notebook-edit-outline"
          label={t('ended.addToJournal')}
          onPress={openJournal}
        />
      )}
      <Button variant="outlined" icon="phone" label={t('ended.callAgain')} onPress={onCallAgain} />
      <AppText
        variant="caption"
        color="muted"
      >{`${t('ended.privacy')} ${t('common:modelWritten')}`}</AppText>
    </Screen>
  );
}
