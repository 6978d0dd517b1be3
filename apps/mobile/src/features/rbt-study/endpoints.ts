import type { Page } from '@steadykin/domain';
import type {
  ExamAttempt,
  ExamSummary,
  Flashcard,
  FlashcardState,
  StartExamRequest,
  StatesByCardId,
  StudyPlan,
  StudyProgress,
} from '@steadykin/domain/rbt-study';
import { api, cursorPagination } from '../../sync/api';
import type { AppDispatch } from '../../sync/store-types';
import { setServerClock } from './server-clock';
import { attemptReceived } from './slices';

const ATTEMPT_CACHE_SEC = 300;

async function storeAttempt(
  _argument: unknown,
  lifecycle: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: ExamAttempt }> }
): Promise<void> {
  // The hook that started the request reports its failure.
  const result = await lifecycle.queryFulfilled.catch(() => undefined);
  if (!result) return;
  lifecycle.dispatch(setServerClock(Date.parse(result.data.serverTime)));
  lifecycle.dispatch(attemptReceived(result.data));
}

export const studyApi = api
  .enhanceEndpoints({ addTagTypes: ['Exam', 'StudyProgress'] })
  .injectEndpoints({
    endpoints: build => ({
      getStudyProgress: build.query<StudyProgress, void>({
        query: () => ({ url: '/study/progress' }),
        providesTags: ['StudyProgress', 'Premium', 'Offline'],
      }),
      saveStudyPlan: build.mutation<void, StudyPlan>({
        query: data => ({ method: 'put', url: '/study/plan', data }),
        invalidatesTags: ['StudyProgress'],
      }),
      startExam: build.mutation<ExamAttempt, StartExamRequest>({
        query: data => ({ method: 'post', url: '/exams', data }),
        onQueryStarted: storeAttempt,
      }),
      // Omits a mock's keys, so that answers still unsent on any device can count.
      getExam: build.query<ExamAttempt, string>({
        query: id => ({ url: `/exams/${id}`, params: { keys: 'omit' } }),
        providesTags: ['Exam', 'Premium'],
        keepUnusedDataFor: ATTEMPT_CACHE_SEC,
        onQueryStarted: storeAttempt,
      }),
      getExamWithKeys: build.query<ExamAttempt, string>({
        query: id => ({ url: `/exams/${id}` }),
        providesTags: ['Premium'],
        keepUnusedDataFor: ATTEMPT_CACHE_SEC,
      }),
      listExams: build.infiniteQuery<Page<ExamSummary>, void, string | null>({
        infiniteQueryOptions: cursorPagination,
        query: ({ pageParam }) => ({ url: '/exams', params: { cursor: pageParam } }),
        providesTags: ['StudyProgress', 'Offline'],
      }),
      listFlashcards: build.query<Flashcard[], void>({
        query: () => ({ url: '/flashcards' }),
        transformResponse: (page: Page<Flashcard>) => page.items,
        providesTags: ['Offline'],
      }),
      getFlashcardStates: build.query<StatesByCardId, void>({
        query: () => ({ url: '/flashcards/states' }),
        transformResponse: (page: Page<FlashcardState>) =>
          Object.fromEntries(page.items.map(state => [state.cardId, state])),
        providesTags: ['Offline'],
      }),
    }),
  });

export const {
  useGetStudyProgressQuery,
  useSaveStudyPlanMutation,
  useStartExamMutation,
  useGetExamQuery,
  useGetExamWithKeysQuery,
  useListExamsInfiniteQuery,
  useListFlashcardsQuery,
  useGetFlashcardStatesQuery,
} = studyApi;
