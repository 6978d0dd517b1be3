import type { Resource } from '@steadykin/domain/resources';
import { defineOutboxWrite } from '../../sync/outbox';
import { resourcesApi } from './endpoints';

export interface SavedResourceChange {
  /** The whole record, so that a resource saved offline can be read before it is sent. */
  resource: Resource;
  isSaved: boolean;
}

export function applySavedResourceChange(
  savedResources: Resource[],
  { resource, isSaved }: SavedResourceChange
): Resource[] {
  const otherResources = savedResources.filter(({ id }) => id !== resource.id);
  return isSaved ? [resource, ...otherResources] : otherResources;
}

export const savedResourceWrite = defineOutboxWrite<SavedResourceChange>({
  kind: 'resources/setSaved',
  async send({ resource, isSaved }, sendRequest) {
    await sendRequest({
      method: isSaved ? 'put' : 'delete',
      url: `/saved-resources/${resource.id}`,
    });
  },
  onSent(change, _result, { dispatch }) {
    dispatch(
      resourcesApi.util.updateQueryData('listSavedResources', undefined, page => {
        page.items = applySavedResourceChange(page.items, change);
      })
    );
    // Invalidating a tag would drop the offline copy whenever no screen is subscribed to it.
    void dispatch(
      resourcesApi.endpoints.listSavedResources.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      })
    );
  },
});
