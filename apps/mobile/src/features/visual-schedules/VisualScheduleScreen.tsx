import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { ChoiceRow, ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { PrintActions } from '../child-profiles/PrintActions';
import { createCardsDocument } from './cards-document';
import { scheduleWriter, type ScheduleWithPhotos } from './endpoints';
import { speechToggled } from './player-slice';
import { StepPicture } from './StepPicture';
import { findTemplateId, getStepMarker } from './templates';
import { MissingScheduleScreen, useSchedule } from './use-schedule';

export function ScheduleOverview({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { navigate, goBack } = useNavigator();
  const isSpeechEnabled = useAppSelector(state => state.schedulePlayer.isSpeechEnabled);
  const schedule = useSchedule(id);
  if (!schedule) return <MissingScheduleScreen />;
  const isTemplate = findTemplateId(id) !== undefined;

  async function deleteSchedule(record: ScheduleWithPhotos): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: record.title }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    dispatch(scheduleWriter.deleteRecord({ ...record, photos: {} }));
  }

  return (
    <Screen
      title={schedule.title}
      footer={
        <Button
          icon="play"
          label={t('start')}
          onPress={() => navigate('VisualSchedulePlayer', { id })}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t(isTemplate ? 'customize' : 'editor.editTitle')}
          onPress={() => navigate('VisualScheduleEditor', { id })}
        />
        <ChoiceRow
          role="switch"
          icon="volume-high"
          title={t('speech')}
          isChecked={isSpeechEnabled}
          onChange={isChecked => dispatch(speechToggled(isChecked))}
        />
      </RowGroup>
      <RowGroup>
        {schedule.steps.map((step, index) => (
          <Row key={step.id} gap="md" accessible style={styles.step}>
            <AppText variant="bodyStrong" color="muted" style={styles.marker}>
              {getStepMarker(schedule.kind, index, t)}
            </AppText>
            <StepPicture step={step} photos={schedule.photos} size={60} />
            <Column gap="none" grows>
              <AppText variant="bodyStrong">{step.label}</AppText>
              {step.durationMin !== null && (
                <AppText variant="caption" color="muted">
                  {t('timerLength', { minutes: step.durationMin })}
                </AppText>
              )}
            </Column>
          </Row>
        ))}
      </RowGroup>
      <PrintActions isSecondary createDocument={() => createCardsDocument(schedule, t, language)} />
      {!isTemplate && (
        <Button
          variant="urgentText"
          icon="trash-can-outline"
          label={t('delete.action')}
          onPress={() => void deleteSchedule(schedule)}
        />
      )}
    </Screen>
  );
}

export function VisualScheduleScreen(): ReactElement {
  return <ScheduleOverview id={useRouteParams<'VisualSchedule'>().id} />;
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  marker: { minWidth: SPACING.lg, flexShrink: 0 },
});
