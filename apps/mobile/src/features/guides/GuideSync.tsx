import { useLanguage } from '../../i18n/language';
import { selectIsOnline } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { getGuideQueryOptions, useListGuidesQuery } from './endpoints';

const MAX_AGE_SEC = 24 * 60 * 60;

/** Downloads the guides before they are needed, so that they are readable offline. */
export function GuideSync(): null {
  useListGuidesQuery(useLanguage(), {
    ...getGuideQueryOptions(MAX_AGE_SEC),
    skip: !useAppSelector(selectIsOnline),
  });
  return null;
}
