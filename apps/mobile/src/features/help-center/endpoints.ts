import type { Language } from '@steadykin/domain';
import type {
  CreateFeedbackRequest,
  Feedback,
  LegalDocument,
  LegalDocumentName,
} from '@steadykin/domain/help-center';
import { api } from '../../sync/api';

const helpCenterApi = api.injectEndpoints({
  endpoints: build => ({
    sendFeedback: build.mutation<Feedback, CreateFeedbackRequest>({
      query: data => ({ method: 'post', url: '/feedback', data }),
    }),
    getLegalDocument: build.query<
      LegalDocument,
      { document: LegalDocumentName; language: Language }
    >({
      query: ({ document, language }) => ({ url: `/legal/${document}`, params: { language } }),
    }),
  }),
});

export const { useSendFeedbackMutation, useGetLegalDocumentQuery } = helpCenterApi;
