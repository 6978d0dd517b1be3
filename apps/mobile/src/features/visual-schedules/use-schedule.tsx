import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import {
  schedulesApi,
  selectSchedulePhotos,
  selectSchedules,
  type ScheduleWithPhotos,
} from './endpoints';
import { createTemplateSchedule, findTemplateId } from './templates';

/** `id` is the id of a saved schedule or of a template. */
export function useSchedule(id: string): ScheduleWithPhotos | undefined {
  const { t } = useTranslation('visual-schedules');
  const savedSchedule = useAppSelector(selectSchedules).find(schedule => schedule.id === id);
  const photos = useAppSelector(state => selectSchedulePhotos(state, id));
  return useMemo(() => {
    const templateId = findTemplateId(id);
    const schedule = templateId ? createTemplateSchedule(templateId, t) : savedSchedule;
    return schedule && { ...schedule, photos };
  }, [id, savedSchedule, photos, t]);
}

/** The screen for a schedule that is still loading, failed to load or does not exist. */
export function MissingScheduleScreen(): ReactElement {
  const { t } = useTranslation(['visual-schedules', 'common']);
  return (
    <Screen title={t('title')}>
      <QueryView query={schedulesApi.useListVisualSchedulesQuery()}>
        {() => <EmptyState icon="image-off-outline" title={t('common:errors.not_found')} />}
      </QueryView>
    </Screen>
  );
}
