import { listPhotoIds } from '@steadykin/domain/visual-schedules';
import { useEffect } from 'react';
import { useAppStore } from '../../sync/store-types';
import { schedulesApi, selectCachedPhotos } from './endpoints';

/** Stores the schedules for offline use, and after each refresh fetches the photos that the device lacks. */
export function VisualSchedulesSync(): null {
  const store = useAppStore();
  const { data: schedules, fulfilledTimeStamp } = schedulesApi.useListVisualSchedulesQuery();
  useEffect(() => {
    for (const { id, steps } of schedules ?? []) {
      const photos = selectCachedPhotos(store.getState(), id);
      if (listPhotoIds(steps).every(photoId => photos?.[photoId])) continue;
      void store.dispatch(
        schedulesApi.endpoints.getSchedulePhotos.initiate(id, {
          subscribe: false,
          forceRefetch: true,
        })
      );
    }
  }, [schedules, fulfilledTimeStamp, store]);
  return null;
}
