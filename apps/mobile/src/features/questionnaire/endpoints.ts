import type { Language, Page } from '@steadykin/domain';
import type {
  CreateResultRequest,
  Questionnaire,
  QuestionnaireResult,
} from '@steadykin/domain/questionnaire';
import { api, cursorPagination } from '../../sync/api';

const questionnaireApi = api
  .enhanceEndpoints({ addTagTypes: ['QuestionnaireResults'] })
  .injectEndpoints({
    endpoints: build => ({
      getQuestionnaire: build.query<Questionnaire, { ageMonths: number; language: Language }>({
        query: params => ({ url: '/questionnaire', params }),
        providesTags: ['Offline'],
      }),
      listQuestionnaireResults: build.infiniteQuery<Page<QuestionnaireResult>, void, string | null>(
        {
          infiniteQueryOptions: cursorPagination,
          query: ({ pageParam }) => ({
            url: '/questionnaire/results',
            params: { cursor: pageParam ?? undefined },
          }),
          providesTags: ['QuestionnaireResults', 'Offline'],
        }
      ),
      getQuestionnaireResult: build.query<QuestionnaireResult, { id: string; language: Language }>({
        query: ({ id, language }) => ({
          url: `/questionnaire/results/${id}`,
          params: { language },
        }),
        keepUnusedDataFor: 60,
      }),
      createQuestionnaireResult: build.mutation<QuestionnaireResult, CreateResultRequest>({
        query: data => ({ method: 'post', url: '/questionnaire/results', data }),
        invalidatesTags: result => (result ? ['QuestionnaireResults'] : []),
      }),
      deleteQuestionnaireResult: build.mutation<void, string>({
        query: id => ({ method: 'delete', url: `/questionnaire/results/${id}` }),
        invalidatesTags: ['QuestionnaireResults'],
      }),
    }),
  });

export const {
  useGetQuestionnaireQuery,
  useListQuestionnaireResultsInfiniteQuery,
  useGetQuestionnaireResultQuery,
  useCreateQuestionnaireResultMutation,
  useDeleteQuestionnaireResultMutation,
} = questionnaireApi;
