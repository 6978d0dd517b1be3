import { useListSavedResourcesQuery } from './endpoints';

/** Downloads the saved resources for offline use, including those saved on another device. */
export function SavedResourcesSync(): null {
  useListSavedResourcesQuery();
  return null;
}
