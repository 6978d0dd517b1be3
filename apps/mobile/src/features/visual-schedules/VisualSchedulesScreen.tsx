import {
  MAX_SCHEDULE_COUNT,
  SCHEDULE_TEMPLATE_IDS,
  type VisualSchedule,
} from '@steadykin/domain/visual-schedules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row, Section } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { ActionSheet } from '../../ui/OptionSheet';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { RejectedWrites } from '../child-profiles/RejectedWrites';
import { schedulesApi, scheduleWriter, selectSchedulePhotos, selectSchedules } from './endpoints';
import { PictureGrid } from './PictureGrid';
import { StepPicture } from './StepPicture';
import { findTemplateId, TEMPLATE_COVERS } from './templates';
import { ScheduleOverview } from './VisualScheduleScreen';

const PREVIEW_STEP_COUNT = 4;

function ScheduleCard({ schedule }: { schedule: VisualSchedule }): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const { navigate } = useNavigator();
  const photos = useAppSelector(state => selectSchedulePhotos(state, schedule.id));
  const description =
    schedule.kind === 'first_then'
      ? t('kinds.first_then')
      : t('stepCount', { count: schedule.steps.length });
  return (
    <Card
      label={`${schedule.title}, ${description}`}
      onPress={() => navigate('VisualSchedule', { id: schedule.id })}
    >
      <Row>
        <Column gap="none" grows>
          <AppText variant="bodyStrong">{schedule.title}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Row>
        {schedule.steps.slice(0, PREVIEW_STEP_COUNT).map(step => (
          <StepPicture key={step.id} step={step} photos={photos} size={52} />
        ))}
      </Row>
    </Card>
  );
}

function ScheduleLibrary(): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const { navigate } = useNavigator();
  const query = schedulesApi.useListVisualSchedulesQuery();
  const schedules = useAppSelector(selectSchedules);
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const isFull = schedules.length >= MAX_SCHEDULE_COUNT;

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        !isFull && (
          <Button icon="plus" label={t('create')} onPress={() => setIsChoosingKind(true)} />
        )
      }
    >
      <AppText color="muted">{t('intro')}</AppText>
      <RejectedWrites
        selectEntries={scheduleWriter.selectEntries}
        getName={schedule => schedule.title}
      />
      {isFull && <Notice tone="pending" text={t('errors.schedule_limit')} />}
      {schedules.length === 0 && query.isLoading && <Skeleton cardCount={1} />}
      {query.data === undefined && query.isError && (
        <ErrorState isInline error={query.error} onRetry={() => void query.refetch()} />
      )}
      {schedules.length > 0 && (
        <Section title={t('saved')}>
          {schedules.map(schedule => (
            <ScheduleCard key={schedule.id} schedule={schedule} />
          ))}
        </Section>
      )}
      <Section title={t('templatesTitle')}>
        <PictureGrid
          items={SCHEDULE_TEMPLATE_IDS.map(id => ({
            id,
            symbol: TEMPLATE_COVERS[id],
            label: t(`templates.${id}`),
          }))}
          onSelect={id => navigate('VisualSchedule', { id })}
        />
      </Section>
      {isChoosingKind && (
        <ActionSheet
          title={t('create')}
          onClose={() => setIsChoosingKind(false)}
          actions={[
            {
              label: t('kinds.sequence'),
              icon: 'format-list-numbered',
              onPress: () => navigate('VisualScheduleEditor', { kind: 'sequence' }),
            },
            {
              label: t('kinds.first_then'),
              icon: 'view-column-outline',
              onPress: () => navigate('VisualScheduleEditor', { kind: 'first_then' }),
            },
          ]}
        />
      )}
    </Screen>
  );
}

/** A guide's link names a template, which then opens in place of the library. */
export function VisualSchedulesScreen(): ReactElement {
  const templateId = findTemplateId(useRouteParams<'VisualSchedules'>()?.templateId);
  return templateId ? <ScheduleOverview id={templateId} /> : <ScheduleLibrary />;
}
