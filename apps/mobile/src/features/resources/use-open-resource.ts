import type { Resource } from '@steadykin/domain/resources';
import { useAppDispatch } from '../../sync/store-types';
import { useNavigator } from '../../ui/navigation';
import { resourcesApi } from './endpoints';

/** Caches the record first, so that its screen opens at once and without a connection. */
export function useOpenResource(): (resource: Resource) => void {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  return resource => {
    dispatch(
      resourcesApi.util.upsertQueryEntries([
        { endpointName: 'getResource', arg: resource.id, value: resource },
      ])
    );
    navigate('Resource', { id: resource.id });
  };
}
