import type { Language, Page } from '@steadykin/domain';
import type { Guide } from '@steadykin/domain/guides';
import { api } from '../../sync/api';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export const { useListGuidesQuery } = api.injectEndpoints({
  endpoints: build => ({
    listGuides: build.query<Page<Guide>, Language>({
      query: language => ({ url: '/guides', params: { language }, timeout: DOWNLOAD_TIMEOUT_MS }),
      providesTags: ['Offline'],
    }),
  }),
});

/** All guides come in one response, which is too large to fetch at every focus or reconnection. */
export function getGuideQueryOptions(maxAgeSec: number) {
  return { refetchOnMountOrArgChange: maxAgeSec, refetchOnFocus: false, refetchOnReconnect: false };
}
