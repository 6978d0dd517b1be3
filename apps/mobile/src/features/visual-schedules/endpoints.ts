import { createSelector } from '@reduxjs/toolkit';
import type { Page } from '@steadykin/domain';
import type { SchedulePhotos, VisualSchedule } from '@steadykin/domain/visual-schedules';
import { api } from '../../sync/api';
import {
  applyWrites,
  defineRecordWriter,
  isRefetchNeeded,
  listWrites,
} from '../../sync/record-writes';
import type { AppState } from '../../sync/store-types';
import { toAppSelector } from '../../sync/to-app-selector';

export type ScheduleWithPhotos = VisualSchedule & { photos: SchedulePhotos };

export const schedulesApi = api
  .enhanceEndpoints({ addTagTypes: ['VisualSchedules'] })
  .injectEndpoints({
    endpoints: build => ({
      listVisualSchedules: build.query<VisualSchedule[], void>({
        query: () => ({ url: '/visual-schedules' }),
        transformResponse: (page: Page<VisualSchedule>) => page.items,
        providesTags: ['Offline', 'VisualSchedules'],
      }),
      // One cache entry for each schedule, so that an edit rewrites no other schedule's photos.
      getSchedulePhotos: build.query<SchedulePhotos, string>({
        query: id => ({ url: `/visual-schedules/${id}/photos` }),
        providesTags: ['Offline'],
      }),
    }),
  });

const selectSchedulesQuery = toAppSelector(schedulesApi.endpoints.listVisualSchedules.select());

export function selectCachedPhotos(
  state: AppState,
  scheduleId: string
): SchedulePhotos | undefined {
  return toAppSelector(schedulesApi.endpoints.getSchedulePhotos.select(scheduleId))(state).data;
}

export const scheduleWriter = defineRecordWriter<ScheduleWithPhotos>({
  kind: 'visual-schedules/write',
  getUrl: schedule => `/visual-schedules/${schedule.id}`,
  updateCache({ operation, record: { photos, ...record } }, { dispatch, getState }) {
    const { upsertQueryEntries, invalidateTags } = schedulesApi.util;
    const query = selectSchedulesQuery(getState());
    const value = applyWrites(query.data ?? [], [{ operation, record }]);
    dispatch(upsertQueryEntries([{ endpointName: 'listVisualSchedules', arg: undefined, value }]));
    if (Object.keys(photos).length > 0 || selectCachedPhotos(getState(), record.id))
      dispatch(
        upsertQueryEntries([{ endpointName: 'getSchedulePhotos', arg: record.id, value: photos }])
      );
    if (isRefetchNeeded(query)) dispatch(invalidateTags(['VisualSchedules']));
  },
});

export const selectSchedules = createSelector(
  [(state: AppState) => selectSchedulesQuery(state).data, scheduleWriter.selectEntries],
  (schedules, unsentEntries) =>
    applyWrites<VisualSchedule>(schedules ?? [], listWrites(unsentEntries))
);

const NO_PHOTOS: SchedulePhotos = {};

export function selectSchedulePhotos(state: AppState, scheduleId: string): SchedulePhotos {
  const lastWrite = listWrites(scheduleWriter.selectEntries(state))
    .filter(({ record }) => record.id === scheduleId)
    .at(-1);
  return lastWrite?.record.photos ?? selectCachedPhotos(state, scheduleId) ?? NO_PHOTOS;
}
